import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import type {BackgroundScheduler} from '@veduta/app/services/backgroundScheduler';

const REFRESH_TASK_NAME = 'refreshWeather';
/** A lower bound: the system picks the actual times. A task that is already registered keeps its old interval. */
const REFRESH_INTERVAL_MINUTES = 30;

export const phoneBackgroundScheduler: BackgroundScheduler = {
  registerRefreshTask(runRefresh) {
    defineTask(REFRESH_TASK_NAME, async () => {
      await runRefresh();
      return BackgroundTaskResult.Success;
    });
    return registerTaskAsync(REFRESH_TASK_NAME, {minimumInterval: REFRESH_INTERVAL_MINUTES});
  },
};
