import type {City} from '@veduta/app/cities/city';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {findLatestScene} from '@veduta/app/scenes/rules/gallery';
import {getWidgetContent, type WidgetContent, type WidgetInputs} from '@veduta/app/widgets/widgetContent';
import {buildScenePicture, type WidgetPicture} from '@veduta/app/widgets/widgetPicture';
import {getForecast, listForecastChanges} from '@veduta/domain/weather/forecast';

export interface WidgetEntry {
  /** When `content` starts to apply. */
  date: Date;
  content: WidgetContent;
}

async function loadScenePicture({logger, scenes}: Runtime, city: City): Promise<WidgetPicture | null> {
  const scene = findLatestScene(await scenes.records.waitUntilLoaded(), city.place.id);
  try {
    return scene && buildScenePicture(await scenes.loadFileUri(scene, 'preview'), scene.inks.smallWidget);
  } catch (error) {
    logger.warn('Loading the scene of the widgets failed', error);
    return null;
  }
}

/** Lists what the widgets show now and at each change of the stored forecast. The last entry asks the user to open the app. */
export async function loadWidgetTimeline(runtime: Runtime): Promise<WidgetEntry[]> {
  const {cities, clock, preferences, snapshots} = runtime;
  const city = getWidgetCity(cities.getState(), preferences.getState().widgetCityId);
  const inputs: WidgetInputs = {city, scenePicture: city && (await loadScenePicture(runtime, city)), intl: runtime.getIntl(), formatter: runtime.getFormatter()};
  const snapshot = city && snapshots.findSnapshot(city);
  const now = clock.now();
  if (!snapshot) {
    return [{date: now, content: getWidgetContent(inputs, null)}];
  }
  return [now, ...listForecastChanges(snapshot, now)].map(date => ({date, content: getWidgetContent(inputs, getForecast(snapshot, date))}));
}
