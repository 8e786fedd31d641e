import {refreshWeather} from '@veduta/app/runtime/refreshWeather';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {updateSystemSurfaces} from '@veduta/app/runtime/systemSurfaces';

/** The entry point of the background task. The system may suspend the app once it resolves. */
export async function refreshWeatherInBackground(runtime: Runtime): Promise<void> {
  await refreshWeather(runtime, 'background');
  await updateSystemSurfaces(runtime);
  // It comes last, so that a slow painter delays no warning.
  await runtime.dailyScene.paintIfDue();
  await runtime.widgets.updateWidgets();
}
