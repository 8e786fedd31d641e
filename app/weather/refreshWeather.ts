import {focusManager, onlineManager} from '@tanstack/react-query';

import {type City, getCityParams} from '@veduta/app/cities/city';
import {findCity} from '@veduta/app/cities/cityStore';
import {updateCurrentCity} from '@veduta/app/cities/currentLocation';
import {fetchPlaceDetails} from '@veduta/app/cities/placeRequests';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {getWeatherQuery} from '@veduta/app/weather/weatherQuery';
import type {Language} from '@veduta/domain/language';

async function translateCity({api, cities}: Runtime, city: City, language: Language): Promise<void> {
  if (city.language === language) return;
  const {place} = await fetchPlaceDetails(api, getCityParams(city), language);
  const isUnchanged = findCity(cities.getState(), city.id) === city;
  if (isUnchanged) await cities.saveCity({...city, place, language});
}

/**
 * Updates the stale snapshots of `cities` and any name that is in another language, and then the widgets and notifications.
 * It never rejects: a city that fails keeps its stored data. It does not read the location, so it also works in the background.
 */
export async function refreshWeather(runtime: Runtime, cities: City[] = runtime.cities.getState().cities): Promise<void> {
  const {language} = runtime.preferences.getState();
  await Promise.all([
    ...cities.map(city => runtime.queryClient.prefetchQuery(getWeatherQuery(runtime, city, language))),
    ...cities.map(city => translateCity(runtime, city, language).catch(error => runtime.logger.warn('Translating a city name failed', error))),
  ]);
  await Promise.all([runtime.updateWidgets(), runtime.updateNotifications()]);
}

/** Updates the location and the weather at launch, on returning to the app, on reconnecting and after a change of language. */
export function startWeatherRefresh(runtime: Runtime): () => void {
  const {logger, preferences} = runtime;

  async function refreshLocationAndWeather(): Promise<void> {
    if (!preferences.getState().hasOnboarded) return;
    await updateCurrentCity(runtime).catch(error => logger.warn('Updating the current location failed', error));
    await refreshWeather(runtime);
  }

  function refreshIf(isDue: boolean): void {
    if (isDue) void refreshLocationAndWeather();
  }

  const unsubscribeCallbacks = [
    focusManager.subscribe(refreshIf),
    onlineManager.subscribe(refreshIf),
    preferences.subscribe((state, previous) => refreshIf(state.language !== previous.language)),
  ];
  void refreshLocationAndWeather();
  return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
}
