import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {RawIntlProvider} from 'react-intl';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {RuntimeContext} from '@veduta/app/hooks/useRuntime';
import {startForegroundTasks} from '@veduta/app/runtime/foregroundTasks';
import type {Runtime} from '@veduta/app/runtime/runtime';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({runtime, children}: AppProvidersProps): ReactElement {
  const intl = useStore(runtime.preferences, () => runtime.locale.getIntl());
  useEffect(() => startForegroundTasks(runtime), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <RawIntlProvider value={intl}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
          </GestureHandlerRootView>
        </RawIntlProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
