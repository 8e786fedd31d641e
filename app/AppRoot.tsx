import Ionicons from '@expo/vector-icons/Ionicons';
import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {type ComponentType, type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useState} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {RawIntlProvider} from 'react-intl';
import {useColorScheme} from 'react-native';

import {AppProviders} from '@veduta/app/AppProviders';
import {AppFailure} from '@veduta/app/components/content/AppFailure';
import {Box} from '@veduta/app/components/core';
import {AppNavigation} from '@veduta/app/components/navigation/AppNavigation';
import {useHasEnteredForeground} from '@veduta/app/hooks/useHasEnteredForeground';
import {createAppIntl} from '@veduta/app/lang/intl';
import type {Runtime} from '@veduta/app/runtime/runtime';
import type {Logger} from '@veduta/app/services/logger';
import {getPhoneLanguage} from '@veduta/app/storage/preferences';
import {ColorSchemeContext, FONT_ASSETS} from '@veduta/app/theme';

interface LoadedAppProps {
  getRuntime: () => Promise<Runtime>;
  /** Rendered around the screens, inside the providers. */
  Wrapper: ComponentType<{children: ReactNode}>;
}

function LoadedApp({getRuntime, Wrapper}: LoadedAppProps): ReactElement | null {
  const {showBoundary} = useErrorBoundary();
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => void getRuntime().then(setRuntime, showBoundary), [getRuntime, showBoundary]);
  if (!runtime) return null;

  return (
    <AppProviders runtime={runtime}>
      <Wrapper>
        <AppNavigation onReady={SplashScreen.hide} />
      </Wrapper>
    </AppProviders>
  );
}

export function AppRoot({logger, ...appProps}: LoadedAppProps & {logger: Logger}): ReactElement | null {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // The failure screen uses the phone's language, because the stored one may be unreadable.
  const phoneIntl = useMemo(() => createAppIntl(getPhoneLanguage(), logger), [logger]);
  const logError = useCallback((error: unknown) => logger.error('The root error boundary caught an error', error), [logger]);
  // After a font error the app still opens, in the system font.
  const [areFontsLoaded, fontError] = useFonts({...FONT_ASSETS, ...Ionicons.font});
  // iOS may also mount the root component when it launches the app for a background task.
  const hasEnteredForeground = useHasEnteredForeground();
  if (!hasEnteredForeground || (!areFontsLoaded && !fontError)) return null;

  return (
    <ColorSchemeContext value={colorScheme}>
      <RawIntlProvider value={phoneIntl}>
        <Box flex={1} background="page">
          <ErrorBoundary FallbackComponent={AppFailure} onError={logError}>
            <LoadedApp {...appProps} />
          </ErrorBoundary>
        </Box>
      </RawIntlProvider>
    </ColorSchemeContext>
  );
}
