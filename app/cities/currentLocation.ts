import {CURRENT_CITY_ID} from '@veduta/app/cities/city';
import {type CityStore, findCity} from '@veduta/app/cities/cityStore';
import {fetchPlaceDetails} from '@veduta/app/cities/placeRequests';
import type {ApiClient} from '@veduta/app/network/apiClient';
import type {LocationService} from '@veduta/app/services/location';
import type {PreferenceStore} from '@veduta/app/storage/preferences';
import {type Coordinates, roundCoordinates} from '@veduta/domain/place';

const FIX_TIMEOUT_MS = 10_000;

export type LocationResult = 'located' | 'denied' | 'noFix';

/** Moves the current-location city to the user's position. Both functions reject when the place lookup fails. */
export interface CurrentLocation {
  /** Never prompts. */
  updateCurrentCity: () => Promise<LocationResult>;
  /** First asks for the permission, unless the user has already answered. */
  requestCurrentCity: () => Promise<LocationResult>;
}

interface CurrentLocationDependencies {
  api: ApiClient;
  cities: CityStore;
  location: LocationService;
  preferences: PreferenceStore;
}

/** Resolves to null when location services are off or there is no fix within the timeout. */
function readRoundedCoordinates(location: LocationService): Promise<Coordinates | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    location
      .getCoordinates()
      .then(coordinates => resolve(roundCoordinates(coordinates)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export function createCurrentLocation({api, cities, location, preferences}: CurrentLocationDependencies): CurrentLocation {
  async function updateCurrentCity(): Promise<LocationResult> {
    const {hasOnboarded} = preferences.getState();
    if ((await location.getPermission()) !== 'granted') {
      await cities.detachCurrentCity();
      return 'denied';
    }

    const coordinates = await readRoundedCoordinates(location);
    if (!coordinates) return 'noFix';

    const previousCoordinates = findCity(cities.getState(), CURRENT_CITY_ID)?.coordinates;
    if (previousCoordinates?.lat !== coordinates.lat || previousCoordinates.lon !== coordinates.lon) {
      const {language} = preferences.getState();
      const {place} = await fetchPlaceDetails(api, coordinates, language);
      // "Delete all my data" may have reset the app while the fix was pending.
      if (hasOnboarded && !preferences.getState().hasOnboarded) return 'noFix';
      await cities.saveCity({id: CURRENT_CITY_ID, place, language, coordinates, isCurrentLocation: true});
    }
    return 'located';
  }

  async function requestCurrentCity(): Promise<LocationResult> {
    if ((await location.getPermission()) === 'undetermined') {
      await location.requestPermission();
    }
    return updateCurrentCity();
  }

  return {updateCurrentCity, requestCurrentCity};
}
