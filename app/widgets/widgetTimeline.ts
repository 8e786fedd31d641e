import type {City} from '@veduta/app/cities/city';
import type {CityStore} from '@veduta/app/cities/cityStore';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import type {Locale} from '@veduta/app/lang/locale';
import {type PreviewStore, requestCityModelUri} from '@veduta/app/previews/previewStore';
import type {SceneLibrary} from '@veduta/app/scenes/library';
import {findLatestScene} from '@veduta/app/scenes/rules/gallery';
import type {Services} from '@veduta/app/services/services';
import type {PreferenceStore} from '@veduta/app/storage/preferences';
import type {WeatherStore} from '@veduta/app/weather/weatherStore';
import type {WidgetPictures} from '@veduta/app/widgets/widgetArt';
import {getWidgetContent, type WidgetContent, type WidgetInputs} from '@veduta/app/widgets/widgetContent';
import {getAlertStart} from '@veduta/domain/weather/alerts';
import {getForecast, listForecastChanges} from '@veduta/domain/weather/forecast';
import {findImminentStart} from '@veduta/domain/weather/precipitation';
import type {WeatherSnapshot} from '@veduta/domain/weather/snapshot';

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

async function loadLatestScene({logger, scenes}: WidgetSources, city: City): Promise<WidgetPictures['scene']> {
  const scene = findLatestScene(await scenes.records.waitUntilLoaded(), city.place.id);
  try {
    return scene && {...scene, uri: await scenes.loadFileUri(scene, 'preview')};
  } catch (error) {
    logger.warn('Loading the scene of the widgets failed', error);
    return null;
  }
}

async function loadPictures(sources: WidgetSources, city: City | null): Promise<WidgetPictures> {
  const scene = city && (await loadLatestScene(sources, city));
  return {scene, modelUri: city && !scene ? requestCityModelUri(sources.previews, city) : null};
}

/** Lists the moments after `now` at which the forecast changes, precipitation starts, or an alert starts or ends. */
function listContentChanges(snapshot: WeatherSnapshot, now: Date): Date[] {
  const forecastChangesMs = listForecastChanges(snapshot, now).map(date => date.getTime());
  const precipitationStart = findImminentStart(getForecast(snapshot, now).minutes);
  const eventTimes = [precipitationStart, ...snapshot.alerts.flatMap(alert => [getAlertStart(alert), alert.expires])].filter(time => time !== null);
  const eventChangesMs = eventTimes.map(time => Date.parse(time)).filter(changeMs => changeMs > now.getTime() && changeMs < Math.max(...forecastChangesMs));
  return [...new Set([...forecastChangesMs, ...eventChangesMs])].sort((first, second) => first - second).map(changeMs => new Date(changeMs));
}

/** Lists what the widgets show now and at each change of the stored forecast. The last entry asks the user to open the app. */
export async function loadWidgetTimeline(sources: WidgetSources): Promise<WidgetEntry[]> {
  const {cities, clock, locale, preferences, weather} = sources;
  const city = getWidgetCity(cities.getState(), preferences.getState().widgetCityId);
  const inputs: WidgetInputs = {city, pictures: await loadPictures(sources, city), intl: locale.getIntl(), formatter: locale.getFormatter()};
  const snapshot = city && weather.findSnapshot(city);
  const now = clock.now();
  if (!snapshot) {
    return [{date: now, content: getWidgetContent(inputs, null)}];
  }
  return [now, ...listContentChanges(snapshot, now)].map(date => ({date, content: getWidgetContent(inputs, getForecast(snapshot, date))}));
}
