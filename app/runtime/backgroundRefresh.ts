import {millisecondsInHour} from 'date-fns/constants';

import type {City} from '@veduta/app/cities/city';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import {refreshWeather} from '@veduta/app/runtime/refreshWeather';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {updateSystemSurfaces} from '@veduta/app/runtime/systemSurfaces';
import {getSnapshotAgeMs} from '@veduta/domain/weather/snapshot';

/** Until this age the widgets follow the stored hourly forecast. */
const WIDGET_SNAPSHOT_MAX_AGE_MS = 2 * millisecondsInHour;

/** The provider meters calls, so only alerts justify fetching every city on every run. */
function listDueCities({cities, preferences, services, weather}: Pick<Runtime, 'cities' | 'preferences' | 'services' | 'weather'>): City[] {
  const {areAlertsOn, widgetCityId} = preferences.getState();
  if (areAlertsOn) return cities.getState().cities;

  const widgetCity = getWidgetCity(cities.getState(), widgetCityId);
  if (!widgetCity) return [];
  const snapshot = weather.findSnapshot(widgetCity);
  return snapshot && getSnapshotAgeMs(snapshot, services.clock.now()) < WIDGET_SNAPSHOT_MAX_AGE_MS ? [] : [widgetCity];
}

/** The entry point of the background task. The system may suspend the app once it resolves. */
export async function refreshWeatherInBackground(runtime: Runtime): Promise<void> {
  await refreshWeather(runtime, listDueCities(runtime));
  await updateSystemSurfaces(runtime);
  // It comes last, so that a slow painter delays no warning.
  await runtime.dailyScene.paintIfDue();
  await runtime.widgets.updateWidgets();
}
