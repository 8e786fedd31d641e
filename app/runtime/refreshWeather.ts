import {focusManager, onlineManager} from '@tanstack/react-query';

import type {City} from '@veduta/app/cities/city';
import {findCity} from '@veduta/app/cities/cityStore';
import {translateCity} from '@veduta/app/cities/translateCity';
import {getRefreshAgeMs, type RefreshContext} from '@veduta/app/runtime/refreshRules';
import type {Runtime} from '@veduta/app/runtime/runtime';

type RefreshDependencies = Pick<Runtime, 'api' | 'cities' | 'currentLocation' | 'preferences' | 'services' | 'weather'>;

async function updateLocation({currentLocation, services}: RefreshDependencies): Promise<void> {
  await currentLocation.updateCurrentCity().catch(error => services.logger.warn('Updating the current location failed', error));
}

/**
 * Updates the snapshots that are due in `context`, and any name that is in another language.
 * It never rejects: a city that fails keeps its stored data. It does not read the location, so it also works in the background.
 */
export async function refreshWeather(dependencies: RefreshDependencies, context: RefreshContext = 'foreground'): Promise<void> {
  const {api, cities, preferences, services, weather} = dependencies;

  async function refreshIfDue(city: City): Promise<void> {
    const minAgeMs = getRefreshAgeMs(dependencies, city, context);
    if (minAgeMs === null) return;
    await Promise.all([
      weather.refreshCityIfStale(city, context === 'background' ? {minAgeMs, isBackground: true} : {minAgeMs}),
      translateCity({api, cities}, city, preferences.getState().language).catch(error => services.logger.warn('Translating a city name failed', error)),
    ]);
  }

  await Promise.all(cities.getState().cities.map(refreshIfDue));
}

/** The user's own refresh: it fetches whatever the snapshot's age, and rereads the position of the current location. It never rejects. */
export async function refreshCityOnDemand(dependencies: RefreshDependencies, city: City): Promise<void> {
  const {cities, weather} = dependencies;

  async function followPosition(): Promise<void> {
    await updateLocation(dependencies);
    const movedCity = findCity(cities.getState(), city.id);
    if (movedCity && movedCity.coordinates !== city.coordinates) await weather.refreshCityIfStale(movedCity);
  }

  // A fix can take 10 s, so the weather does not wait for it.
  await Promise.all([weather.refreshCity(city), city.isCurrentLocation && followPosition()]);
}

/** Updates the location and the weather at launch, on returning to the app, on reconnecting and after a change of language. */
export function startWeatherRefresh(dependencies: RefreshDependencies): () => void {
  const {preferences} = dependencies;

  async function refreshLocationAndWeather(): Promise<void> {
    if (!preferences.getState().hasOnboarded) return;
    await updateLocation(dependencies);
    await refreshWeather(dependencies);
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
