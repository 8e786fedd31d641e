import {roundToNearestMinutes} from 'date-fns';
import {z} from 'zod';

import type {City} from '@veduta/app/cities/city';
import type {CityStore} from '@veduta/app/cities/cityStore';
import {formatPlaceLocative} from '@veduta/app/cities/placeNames';
import type {Locale} from '@veduta/app/lang/locale';
import {buildWeatherLink} from '@veduta/app/links';
import {cancelScheduled} from '@veduta/app/notifications/cancelScheduled';
import {getRainWarningCity} from '@veduta/app/notifications/notificationCities';
import {planRainWarnings, type RainWarning, showerRecordSchema} from '@veduta/app/notifications/rainWarningPlan';
import {isSameShower, listShowers} from '@veduta/app/notifications/showers';
import type {ScheduledNotification} from '@veduta/app/services/notificationCenter';
import type {Services} from '@veduta/app/services/services';
import type {PreferenceStore} from '@veduta/app/storage/preferences';
import type {Storage} from '@veduta/app/storage/storage';
import {FORM_MESSAGES} from '@veduta/app/weather/formatOutlook';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {WeatherStore} from '@veduta/app/weather/weatherStore';
import {hasDeviceOffset, toOffsetOf} from '@veduta/domain/time';
import {type Forecast, getForecast} from '@veduta/domain/weather/forecast';
import {findHourAt} from '@veduta/domain/weather/timeSeries';

const ID_PREFIX = 'rain-';
const STORAGE_KEY = 'rainWarnings';
const STORAGE_FORMAT = {version: 1, schema: z.object({cityId: z.string(), records: z.array(showerRecordSchema)})};
const START_ROUNDING_MINUTES = 5;

export interface RainWarningDependencies extends Pick<Services, 'clock' | 'notificationCenter'> {
  cities: CityStore;
  locale: Locale;
  preferences: PreferenceStore;
  storage: Storage;
  weather: WeatherStore;
}

/** It names a clock time instead of a delay, because the system may deliver it late. */
function buildNotification(locale: Locale, city: City, forecast: Forecast, {shower, date}: RainWarning): ScheduledNotification {
  const intl = locale.getIntl();
  const startDate = roundToNearestMinutes(shower.startMs, {nearestTo: START_ROUNDING_MINUTES});
  const start = toOffsetOf(startDate, findHourAt(forecast.hourly, startDate)?.time ?? forecast.localTime);
  const clockTime = locale.getFormatter().formatHour(start);
  const time = hasDeviceOffset(start) ? clockTime : `${clockTime} (${intl.formatMessage(WEATHER_MESSAGES.cityTime, {city: city.place.name})})`;
  const {certainty} = shower;

  const title = intl.formatMessage(
    {
      defaultMessage: '{certainty, select, definite {{form} soon {place}} likely {{form} likely {place}} other {{form} possible {place}}}',
      description: 'Title of a rain warning. The form is a condition, such as Rain, and the place is “in Paris”',
    },
    {certainty, form: intl.formatMessage(FORM_MESSAGES[shower.form]), place: formatPlaceLocative(intl, city.place)},
  );
  const body = intl.formatMessage(
    {defaultMessage: '{certainty, select, definite {Starting around {time}} other {The hourly forecast shows it from about {time}}}', description: 'Text of a rain warning'},
    {certainty, time},
  );
  return {id: `${ID_PREFIX}${date.getTime()}`, channel: 'rain', title, body, url: buildWeatherLink(city.id), date};
}

export async function cancelRainWarnings({clock, notificationCenter, storage}: RainWarningDependencies): Promise<void> {
  await cancelScheduled(notificationCenter, ID_PREFIX);
  const state = await storage.readValue(STORAGE_KEY, STORAGE_FORMAT);
  if (state) await storage.writeValue(STORAGE_KEY, STORAGE_FORMAT, {...state, records: state.records.filter(record => record.knownAtMs <= clock.now().getTime())});
}

/** Schedules, moves and cancels the rain warnings to match the stored forecast. */
export async function updateRainWarnings(dependencies: RainWarningDependencies): Promise<void> {
  const {cities, clock, locale, notificationCenter, preferences, storage, weather} = dependencies;
  const state = await storage.readValue(STORAGE_KEY, STORAGE_FORMAT);
  const {isRainWarningOn, quietHours, widgetCityId} = preferences.getState();
  const city = getRainWarningCity(cities.getState(), widgetCityId);
  const snapshot = city && weather.findSnapshot(city);
  if (!isRainWarningOn || !snapshot) return cancelRainWarnings(dependencies);

  const now = clock.now();
  const forecast = getForecast(snapshot, now);
  const showers = listShowers(forecast);
  const {warnings, records} = planRainWarnings(showers, state?.cityId === city.id ? state.records : [], quietHours, now);

  // This also retains a warning that the system is late in delivering, while its shower is still forecast.
  const retainedIds = records.filter(record => showers.some(shower => isSameShower(record, shower))).map(record => `${ID_PREFIX}${record.knownAtMs}`);
  await cancelScheduled(notificationCenter, ID_PREFIX, retainedIds);
  for (const warning of warnings) {
    const notification = buildNotification(locale, city, forecast, warning);
    await (warning.date > clock.now() ? notificationCenter.scheduleNotification(notification) : notificationCenter.showNotification(notification));
  }
  await storage.writeValue(STORAGE_KEY, STORAGE_FORMAT, {cityId: city.id, records});
}
