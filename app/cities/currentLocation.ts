import {type City, CURRENT_CITY_ID, isLastKnownLocation} from '@veduta/app/cities/city';
import {type CityStore, findCity} from '@veduta/app/cities/cityStore';
import {fetchPlaceDetails} from '@veduta/app/cities/placeDetails';
import type {ApiClient} from '@veduta/app/network/apiClient';
import type {LocationFix, LocationService} from '@veduta/app/services/location';
import type {PreferenceStore} from '@veduta/app/storage/preferences';
import {roundCoordinates} from '@veduta/domain/place';

const FIX_TIMEOUT_MS = 10_000;
/** A less accurate fix may lie in another neighborhood. Android's approximate location reports 2,000 m. */
const MAX_PRECISE_ACCURACY_METERS = 1200;

export type LocationResult = 'located' | 'denied' | 'noFix';

/** Moves the current-location city to the user's position. Both functions reject when the place lookup fails. */
export interface CurrentLocation {
  /** Never prompts. */
  updateCurrentCity: () => Promise<LocationResult>;
  /** First asks for the permission, if the system would still prompt, and for location services, if they are off. */
  requestCurrentCity: () => Promise<LocationResult>;
}

interface CurrentLocationDependencies {
  api: ApiClient;
  cities: CityStore;
  location: LocationService;
  preferences: PreferenceStore;
}

/** Resolves to null when location services are off or there is no fix within the timeout. */
function readFix(location: LocationService): Promise<LocationFix | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    location
      .getFix()
      .then(resolve)
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export function createCurrentLocation({api, cities, location, preferences}: CurrentLocationDependencies): CurrentLocation {
  async function markPositionLost(): Promise<void> {
    const city = findCity(cities.getState(), CURRENT_CITY_ID);
    if (city && !isLastKnownLocation(city)) await cities.saveCity({...city, fixLimitation: 'lost'});
  }

  /** Looks the place up only if the position has changed. */
  async function locateCity(fix: LocationFix): Promise<City> {
    const coordinates = roundCoordinates(fix.coordinates);
    const fixLimitation = fix.accuracyMeters > MAX_PRECISE_ACCURACY_METERS ? 'coarse' : undefined;
    const previousCity = findCity(cities.getState(), CURRENT_CITY_ID);
    if (previousCity?.coordinates.lat === coordinates.lat && previousCity.coordinates.lon === coordinates.lon) {
      return previousCity.fixLimitation === fixLimitation ? previousCity : {...previousCity, fixLimitation};
    }
    const {language} = preferences.getState();
    const {place} = await fetchPlaceDetails(api, coordinates, language);
    return {id: CURRENT_CITY_ID, place, language, coordinates, isCurrentLocation: true, fixLimitation};
  }

  async function updateCurrentCity(): Promise<LocationResult> {
    const {hasOnboarded} = preferences.getState();
    const permission = await location.getPermission();
    if (permission !== 'granted') {
      await (permission === 'denied' ? cities.detachCurrentCity() : cities.expireCurrentCity());
      return 'denied';
    }

    const fix = await readFix(location);
    if (!fix) {
      await markPositionLost();
      return 'noFix';
    }
    const city = await locateCity(fix).catch(async (error: unknown) => {
      await markPositionLost();
      throw error;
    });
    // "Delete all my data" may have reset the app while the fix was pending.
    if (hasOnboarded && !preferences.getState().hasOnboarded) return 'noFix';
    if (city !== findCity(cities.getState(), CURRENT_CITY_ID)) await cities.saveCity(city);
    return 'located';
  }

  async function requestCurrentCity(): Promise<LocationResult> {
    if ((await location.getPermission()) === 'undetermined') {
      await location.requestPermission();
    }
    if ((await location.getPermission()) === 'granted') {
      await location.requestLocationServices();
    }
    return updateCurrentCity();
  }

  return {updateCurrentCity, requestCurrentCity};
}
