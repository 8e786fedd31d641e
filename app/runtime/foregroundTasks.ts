import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

import {watchEntitlements} from '@veduta/app/credits/purchases';
import {startWeatherRefresh} from '@veduta/app/runtime/refreshWeather';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {watchSystemSurfaces} from '@veduta/app/runtime/systemSurfaces';

/** Building the widgets' timeline would delay the first screen, and a launch changes several of its inputs in quick succession. */
const SYSTEM_SURFACES_DELAY_MS = 1000;

/** Calls `startTask` after `delayMs`. Returns the function that stops the task, or keeps it from starting. */
function startAfterDelay(startTask: () => () => void, delayMs: number): () => void {
  let stopTask: (() => void) | undefined;
  const timer = setTimeout(() => (stopTask = startTask()), delayMs);
  return () => {
    clearTimeout(timer);
    stopTask?.();
  };
}

function watchAppState(): () => void {
  // When Android recreates the activity, `active` is emitted before the root component mounts again.
  focusManager.setFocused(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
  return () => subscription.remove();
}

/** Starts the work that runs while the app's screens are mounted. Returns the function that stops it. */
export function startForegroundTasks(runtime: Runtime): () => void {
  const {api, credits, dailyScene, notifications, preferences, scenes} = runtime;
  const {billing, logger, network} = runtime.services;
  preferences.updateState(({launchCount}) => ({launchCount: launchCount + 1})).catch(error => logger.warn('Storing launchCount failed', error));
  void notifications.updatePushRegistration();

  const stopCallbacks = [
    network.subscribeToConnectivity(isOnline => onlineManager.setOnline(isOnline)),
    watchAppState(),
    watchEntitlements({api, credits, logger, preferences}, billing),
    scenes.watchScenes(),
    startWeatherRefresh(runtime),
    dailyScene.watchDueTime(),
    startAfterDelay(() => watchSystemSurfaces(runtime), SYSTEM_SURFACES_DELAY_MS),
    preferences.subscribe(() => void notifications.updatePushRegistration()),
  ];
  return () => stopCallbacks.forEach(stopTask => stopTask());
}
