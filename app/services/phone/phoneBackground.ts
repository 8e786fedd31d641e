import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {Platform} from 'react-native';

import type {Background} from '@veduta/app/services/background';
import {registerAndroidWidgetHandler} from '@veduta/app/widgets/android/androidWidgetHost';

const REFRESH_TASK_NAME = 'refreshWeather';
/** A lower bound: the system picks the actual times. A task that is already registered keeps its old interval. */
const REFRESH_INTERVAL_MINUTES = 30;

export const phoneBackground: Background = {
  registerHandlers({refreshWeather, loadWidgetTimeline}) {
    if (Platform.OS === 'android') {
      registerAndroidWidgetHandler(loadWidgetTimeline);
    }
    defineTask(REFRESH_TASK_NAME, async () => {
      await refreshWeather();
      return BackgroundTaskResult.Success;
    });
    return registerTaskAsync(REFRESH_TASK_NAME, {minimumInterval: REFRESH_INTERVAL_MINUTES});
  },
};
