import type {City} from '@veduta/app/cities/city';
import type {CityStore} from '@veduta/app/cities/cityStore';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import type {Locale} from '@veduta/app/lang/locale';
import type {PreviewStore} from '@veduta/app/previews/previewStore';
import type {SceneLibrary} from '@veduta/app/scenes/library';
import {findLatestScene} from '@veduta/app/scenes/rules/gallery';
import type {Services} from '@veduta/app/services/services';
import type {PreferenceStore} from '@veduta/app/storage/preferences';
import type {WeatherStore} from '@veduta/app/weather/weatherStore';
import {getWidgetContent, type WidgetContent, type WidgetInputs} from '@veduta/app/widgets/widgetContent';
import {buildScenePicture, type WidgetPicture} from '@veduta/app/widgets/widgetPicture';
import {getForecast, listForecastChanges} from '@veduta/domain/weather/forecast';

export interface WidgetEntry {
  /** When `content` starts to apply. */
  date: Date;
  content: WidgetContent;
}

export interface WidgetSources extends Pick<Services, 'clock' | 'logger'> {
  cities: CityStore;
  locale: Locale;
  preferences: PreferenceStore;
  previews: PreviewStore;
  scenes: SceneLibrary;
  weather: WeatherStore;
}

async function loadScenePicture({logger, scenes}: WidgetSources, city: City): Promise<WidgetPicture | null> {
  const scene = findLatestScene(await scenes.records.waitUntilLoaded(), city.place.id);
  try {
    return scene && buildScenePicture(await scenes.loadFileUri(scene, 'preview'), scene.crops, scene.inks.smallWidget);
  } catch (error) {
    logger.warn('Loading the scene of the widgets failed', error);
    return null;
  }
}

/** Lists what the widgets show now and at each change of the stored forecast. The last entry asks the user to open the app. */
export async function loadWidgetTimeline(sources: WidgetSources): Promise<WidgetEntry[]> {
  const {cities, clock, locale, preferences, weather} = sources;
  const city = getWidgetCity(cities.getState(), preferences.getState().widgetCityId);
  const inputs: WidgetInputs = {city, scenePicture: city && (await loadScenePicture(sources, city)), intl: locale.getIntl(), formatter: locale.getFormatter()};
  const snapshot = city && weather.findSnapshot(city);
  const now = clock.now();
  if (!snapshot) {
    return [{date: now, content: getWidgetContent(inputs, null)}];
  }
  return [now, ...listForecastChanges(snapshot, now)].map(date => ({date, content: getWidgetContent(inputs, getForecast(snapshot, date))}));
}
