import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {RawIntlProvider} from 'react-intl';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {useHasEnteredForeground} from '@veduta/app/hooks/useHasEnteredForeground';
import {RuntimeContext} from '@veduta/app/hooks/useRuntime';
import {startForegroundTasks} from '@veduta/app/runtime/foregroundTasks';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {ColorSchemeContext} from '@veduta/app/theme';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({runtime, children}: AppProvidersProps): ReactElement | null {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const intl = useStore(runtime.preferences, () => runtime.locale.getIntl());

  // iOS also mounts the root component when it launches the app for a background task.
  const hasEnteredForeground = useHasEnteredForeground();
  useEffect(() => (hasEnteredForeground ? startForegroundTasks(runtime) : undefined), [hasEnteredForeground, runtime]);
  if (!hasEnteredForeground) {
    return null;
  }

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <RawIntlProvider value={intl}>
          <ColorSchemeContext value={colorScheme}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
            </GestureHandlerRootView>
          </ColorSchemeContext>
        </RawIntlProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
