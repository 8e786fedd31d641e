import {focusManager, onlineManager} from '@tanstack/react-query';

import type {City} from '@veduta/app/cities/city';
import {translateCity} from '@veduta/app/cities/translateCity';
import type {Runtime} from '@veduta/app/runtime/runtime';

type RefreshDependencies = Pick<Runtime, 'api' | 'cities' | 'preferences' | 'services' | 'weather'>;

/**
 * Updates the stale snapshots of `dueCities`, and any name that is in another language.
 * It never rejects: a city that fails keeps its stored data. It does not read the location, so it also works in the background.
 */
export async function refreshWeather({api, cities, preferences, services, weather}: RefreshDependencies, dueCities: City[] = cities.getState().cities): Promise<void> {
  const {language} = preferences.getState();
  await Promise.all([
    ...dueCities.map(city => weather.refreshCityIfStale(city)),
    ...dueCities.map(city => translateCity({api, cities}, city, language).catch(error => services.logger.warn('Translating a city name failed', error))),
  ]);
}

/** Updates the location and the weather at launch, on returning to the app, on reconnecting and after a change of language. */
export function startWeatherRefresh(dependencies: RefreshDependencies & Pick<Runtime, 'currentLocation'>): () => void {
  const {currentLocation, preferences, services} = dependencies;

  async function refreshLocationAndWeather(): Promise<void> {
    if (!preferences.getState().hasOnboarded) return;
    await currentLocation.updateCurrentCity().catch(error => services.logger.warn('Updating the current location failed', error));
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
