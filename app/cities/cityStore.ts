import {z} from 'zod';

import {type City, citySchema, createSavedCity, CURRENT_CITY_ID} from '@veduta/app/cities/city';
import type {ReadonlyStore, Storage} from '@veduta/app/storage/storage';
import {roundCoordinates} from '@veduta/domain/place';

/** Each city's snapshot takes about 100 kB of storage, and one weather call per refresh. */
export const MAX_SAVED_CITIES = 20;

const citiesStateSchema = z.object({
  /** The current location first, then the saved cities in the user's order. */
  cities: z.array(citySchema),
  selectedCityId: z.string().nullable(),
});
export type CitiesState = z.infer<typeof citiesStateSchema>;

/** Every change applies at once, and its promise resolves when it is on disk. */
export interface CityStore extends ReadonlyStore<CitiesState> {
  /** Adds `city`, or replaces the one with its id. */
  saveCity(city: City): Promise<void>;
  selectCity(cityId: string): Promise<void>;
  removeCity(cityId: string): Promise<void>;
  /** `newIndex` counts the saved cities only. */
  moveSavedCity(cityId: string, newIndex: number): Promise<void>;
  /** Drops the user's position from the current location, which keeps its town and its id. */
  expireCurrentCity(): Promise<void>;
  /** Turns the current location into a saved city, which no longer holds the user's position. */
  detachCurrentCity(): Promise<void>;
}

export function findCity({cities}: CitiesState, cityId: string | null | undefined): City | null {
  return cities.find(city => city.id === cityId) ?? null;
}

export function getSelectedCity(state: CitiesState): City | null {
  return findCity(state, state.selectedCityId) ?? state.cities.at(0) ?? null;
}

export function canSaveCity(state: CitiesState, cityId: string): boolean {
  return findCity(state, cityId) !== null || state.cities.filter(city => !city.isCurrentLocation).length < MAX_SAVED_CITIES;
}

function upsertCity(cities: City[], newCity: City): City[] {
  if (cities.some(city => city.id === newCity.id)) {
    return cities.map(city => (city.id === newCity.id ? newCity : city));
  }
  return newCity.isCurrentLocation ? [newCity, ...cities] : [...cities, newCity];
}

function moveSavedCity(cities: City[], cityId: string, newIndex: number): City[] {
  const currentCities = cities.filter(city => city.isCurrentLocation);
  const movedCities = cities.filter(city => !city.isCurrentLocation && city.id === cityId);
  const otherCities = cities.filter(city => !city.isCurrentLocation && city.id !== cityId);
  return [...currentCities, ...otherCities.slice(0, newIndex), ...movedCities, ...otherCities.slice(newIndex)];
}

export async function openCityStore(storage: Storage): Promise<CityStore> {
  const store = await storage.openStore<CitiesState>({key: 'cities', version: 1, schema: citiesStateSchema, initialState: {cities: [], selectedCityId: null}});

  return {
    ...store,
    saveCity: city => store.updateState(({cities}) => ({cities: upsertCity(cities, city)})),
    selectCity: cityId => store.updateState({selectedCityId: cityId}),
    removeCity: cityId => store.updateState(({cities}) => ({cities: cities.filter(city => city.id !== cityId)})),
    moveSavedCity: (cityId, newIndex) => store.updateState(({cities}) => ({cities: moveSavedCity(cities, cityId, newIndex)})),
    async expireCurrentCity() {
      const currentCity = findCity(store.getState(), CURRENT_CITY_ID);
      if (!currentCity || currentCity.fixLimitation === 'expired') return;
      const expiredCity: City = {...currentCity, coordinates: roundCoordinates(currentCity.place), fixLimitation: 'expired'};
      await store.updateState(({cities}) => ({cities: upsertCity(cities, expiredCity)}));
    },
    async detachCurrentCity() {
      const currentCity = findCity(store.getState(), CURRENT_CITY_ID);
      if (!currentCity) return;
      const savedCity = createSavedCity({...currentCity.place, isNear: undefined}, currentCity.language);
      await store.updateState(({cities, selectedCityId}) => ({
        // It stays first, which is the city that the widgets and the reminder fall back to.
        cities: [savedCity, ...cities.filter(city => !city.isCurrentLocation && city.id !== savedCity.id)],
        selectedCityId: selectedCityId === CURRENT_CITY_ID ? savedCity.id : selectedCityId,
      }));
    },
  };
}
