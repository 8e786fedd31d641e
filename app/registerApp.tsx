import {registerRootComponent} from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import {Fragment, type ComponentType, type ReactNode} from 'react';

import {AppRoot} from '@veduta/app/AppRoot';
import {refreshWeatherInBackground} from '@veduta/app/runtime/backgroundRefresh';
import {type AppServices, createRuntimeLoader} from '@veduta/app/runtime/runtime';

/** Builds the app's one runtime from `services` and registers the root component and the background handlers. `Wrapper` is rendered around the screens, inside the providers. */
export function registerApp(services: AppServices, Wrapper: ComponentType<{children: ReactNode}> = Fragment): void {
  const {backgroundScheduler, logger, widgetHost} = services;
  const getRuntime = createRuntimeLoader(services);
  void SplashScreen.preventAutoHideAsync();
  // Storage is read while the fonts load.
  void getRuntime();

  backgroundScheduler.registerRefreshTask(() => getRuntime().then(refreshWeatherInBackground)).catch(error => logger.warn('Registering the background task failed', error));
  widgetHost.registerTimelineLoader?.(() => getRuntime().then(({widgets}) => widgets.loadTimeline()));
  registerRootComponent(() => <AppRoot getRuntime={getRuntime} logger={logger} Wrapper={Wrapper} />);
}
