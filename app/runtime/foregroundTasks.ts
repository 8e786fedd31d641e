import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

import {watchEntitlements} from '@veduta/app/credits/purchases';
import {watchNotifications, watchPushRegistration} from '@veduta/app/notifications/watchNotifications';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {watchScenes} from '@veduta/app/scenes/watchScenes';
import {startWeatherRefresh} from '@veduta/app/weather/refreshWeather';
import {watchWidgets} from '@veduta/app/widgets/watchWidgets';

/** Work that runs while the app's screens are mounted. It returns the function that stops it. */
type ForegroundTask = (runtime: Runtime) => () => void;

function watchConnectivity({network}: Runtime): () => void {
  return network.subscribeToConnectivity(isOnline => onlineManager.setOnline(isOnline));
}

function watchAppState(): () => void {
  const subscription = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
  return () => subscription.remove();
}

const FOREGROUND_TASKS: ForegroundTask[] = [
  watchConnectivity,
  watchAppState,
  watchEntitlements,
  watchScenes,
  startWeatherRefresh,
  watchWidgets,
  watchNotifications,
  watchPushRegistration,
];

function countLaunch({logger, preferences}: Runtime): void {
  preferences.updateState(({launchCount}) => ({launchCount: launchCount + 1})).catch(error => logger.warn('Storing launchCount failed', error));
}

export function startForegroundTasks(runtime: Runtime): () => void {
  countLaunch(runtime);
  const stopCallbacks = FOREGROUND_TASKS.map(startTask => startTask(runtime));
  return () => stopCallbacks.forEach(stopTask => stopTask());
}
