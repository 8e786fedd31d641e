import {millisecondsInHour} from 'date-fns/constants';

import type {City} from '@veduta/app/cities/city';
import {getSelectedCity} from '@veduta/app/cities/cityStore';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import {getRainWarningCity, isAlertCity} from '@veduta/app/notifications/notificationCities';
import {listShowers} from '@veduta/app/notifications/showers';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {getForecast} from '@veduta/domain/weather/forecast';
import type {WeatherSnapshot} from '@veduta/domain/weather/snapshot';

/** The provider meters calls, so a snapshot is kept until it is this old for its most demanding use. 0 means "as soon as it is stale". */
const MIN_AGES_MS = {
  screen: 0,
  alerts: 0,
  approachingShower: 0,
  rainWarning: 3 * millisecondsInHour,
  /** Meanwhile the widgets follow the stored hourly forecast. */
  widget: 6 * millisecondsInHour,
  /** Below the 48 hours after which a city has no current conditions to show offline. */
  offline: 36 * millisecondsInHour,
};

/** From this long before a shower, each refresh can sharpen its start or cancel its warning. */
const SHOWER_APPROACH_MS = 2 * millisecondsInHour;

export type RefreshContext = 'foreground' | 'background';

function isShowerApproaching(snapshot: WeatherSnapshot, now: Date): boolean {
  const delaysMs = listShowers(getForecast(snapshot, now)).map(shower => shower.startMs - now.getTime());
  return delaysMs.some(delayMs => delayMs > 0 && delayMs <= SHOWER_APPROACH_MS);
}

/** Returns the `minAgeMs` of a refresh of `city`, or null if `context` does not refresh it. */
export function getRefreshAgeMs(
  {cities, preferences, services, weather}: Pick<Runtime, 'cities' | 'preferences' | 'services' | 'weather'>,
  city: City,
  context: RefreshContext,
): number | null {
  const citiesState = cities.getState();
  const {isRainWarningOn, widgetCityId} = preferences.getState();
  const snapshot = weather.findSnapshot(city);

  if (context === 'foreground' && city === getSelectedCity(citiesState)) return MIN_AGES_MS.screen;
  if (isAlertCity(preferences.getState(), city) && snapshot?.alertsStatus !== 'unsupported') return MIN_AGES_MS.alerts;
  if (isRainWarningOn && city === getRainWarningCity(citiesState, widgetCityId)) {
    return snapshot && isShowerApproaching(snapshot, services.clock.now()) ? MIN_AGES_MS.approachingShower : MIN_AGES_MS.rainWarning;
  }
  if (city === getWidgetCity(citiesState, widgetCityId)) return MIN_AGES_MS.widget;
  return context === 'foreground' ? MIN_AGES_MS.offline : null;
}
