import Ionicons from '@expo/vector-icons/Ionicons';
import {registerRootComponent} from 'expo';
import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {Fragment, use, type ComponentType, type ReactElement, type ReactNode} from 'react';

import {AppProviders} from '@veduta/app/AppProviders';
import {AppNavigation} from '@veduta/app/components/navigation/AppNavigation';
import {refreshWeatherInBackground} from '@veduta/app/runtime/backgroundRefresh';
import {type AppServices, loadRuntime} from '@veduta/app/runtime/runtime';
import {FONT_ASSETS} from '@veduta/app/theme';

/** Builds the app's one runtime from `services` and registers the root component and the background handlers. `Wrapper` is rendered around the screens, inside the providers. */
export function registerApp(services: AppServices, Wrapper: ComponentType<{children: ReactNode}> = Fragment): void {
  void SplashScreen.preventAutoHideAsync();
  const runtimePromise = loadRuntime(services);
  services.backgroundScheduler
    .registerRefreshTask(() => runtimePromise.then(refreshWeatherInBackground))
    .catch(error => services.logger.warn('Registering the background task failed', error));
  services.widgetHost.registerTimelineLoader?.(() => runtimePromise.then(({widgets}) => widgets.loadTimeline()));

  function App(): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts({...FONT_ASSETS, ...Ionicons.font});
    // After a font error the app still opens, in the system font.
    if (!areFontsLoaded && !fontError) {
      return null;
    }
    return (
      <AppProviders runtime={use(runtimePromise)}>
        <Wrapper>
          <AppNavigation onReady={SplashScreen.hide} />
        </Wrapper>
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
