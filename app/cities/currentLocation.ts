import {CURRENT_CITY_ID} from '@veduta/app/cities/city';
import {findCity} from '@veduta/app/cities/cityStore';
import {fetchPlaceDetails} from '@veduta/app/cities/placeRequests';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {type Coordinates, roundCoordinates} from '@veduta/domain/place';

const FIX_TIMEOUT_MS = 10_000;

export type LocationResult = 'located' | 'denied' | 'noFix';

/** Resolves to null when location services are off or there is no fix within the timeout. */
function readRoundedCoordinates({location}: Runtime): Promise<Coordinates | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    location
      .getCoordinates()
      .then(coordinates => resolve(roundCoordinates(coordinates)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Moves the current-location city to the user's position. It never prompts, and it rejects when the place lookup fails. */
export async function updateCurrentCity(runtime: Runtime): Promise<LocationResult> {
  const {api, cities, location, preferences} = runtime;
  const {hasOnboarded} = preferences.getState();
  if ((await location.getPermission()) !== 'granted') {
    await cities.detachCurrentCity();
    return 'denied';
  }

  const coordinates = await readRoundedCoordinates(runtime);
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

/** Like `updateCurrentCity`, but first asks for the permission unless the user has already answered. */
export async function requestCurrentCity(runtime: Runtime): Promise<LocationResult> {
  if ((await runtime.location.getPermission()) === 'undetermined') {
    await runtime.location.requestPermission();
  }
  return updateCurrentCity(runtime);
}
