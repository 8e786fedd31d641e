import {millisecondsInHour} from 'date-fns/constants';

import type {City} from '@veduta/app/cities/city';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {refreshWeather} from '@veduta/app/weather/refreshWeather';
import {getSnapshotAgeMs} from '@veduta/domain/weather/snapshot';

/** Until this age the widgets follow the stored hourly forecast. */
const WIDGET_SNAPSHOT_MAX_AGE_MS = 2 * millisecondsInHour;

/** The provider meters calls, so only alerts justify fetching every city on every run. */
function listDueCities({cities, clock, preferences, snapshots}: Runtime): City[] {
  const {areAlertsOn, widgetCityId} = preferences.getState();
  if (areAlertsOn) return cities.getState().cities;

  const widgetCity = getWidgetCity(cities.getState(), widgetCityId);
  if (!widgetCity) return [];
  const snapshot = snapshots.findSnapshot(widgetCity);
  return snapshot && getSnapshotAgeMs(snapshot, clock.now()) < WIDGET_SNAPSHOT_MAX_AGE_MS ? [] : [widgetCity];
}

export function refreshWeatherInBackground(runtime: Runtime): Promise<void> {
  return refreshWeather(runtime, listDueCities(runtime));
}
