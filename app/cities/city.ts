import {z} from 'zod';

import {type Language, languageSchema} from '@veduta/domain/language';
import {type Coordinates, coordinatesSchema, type Place, placeSchema, roundCoordinates} from '@veduta/domain/place';

/** The current-location city keeps this id as the user travels. A saved city has the id of its place. */
export const CURRENT_CITY_ID = 'current';

export const citySchema = z.object({
  id: z.string(),
  place: placeSchema,
  /** The language of the names in `place`. */
  language: languageSchema,
  /** Rounded: the user's position for the current location, and otherwise the town's center. */
  coordinates: coordinatesSchema,
  isCurrentLocation: z.boolean(),
  /**
   * Why the current location's neighborhood is unknown.
   * `coarse`: the fix is approximate. `expired`: a one-time permission has ended, and `coordinates` is the town's center.
   * `lost`: the latest attempt to locate the user failed, so they may be elsewhere.
   */
  fixLimitation: z.enum(['coarse', 'expired', 'lost']).optional(),
});
export type City = z.infer<typeof citySchema>;

export function createSavedCity(place: Place, language: Language): City {
  return {id: place.id, place, language, coordinates: roundCoordinates(place), isCurrentLocation: false};
}

/** True for a current location that the app can no longer confirm. */
export function isLastKnownLocation({fixLimitation}: City): boolean {
  return fixLimitation === 'expired' || fixLimitation === 'lost';
}

export function hasUserPosition(city: City): boolean {
  return city.isCurrentLocation && city.fixLimitation !== 'expired';
}

export type CityParams = Coordinates & {placeId?: string};

/** How a request identifies `city`. Unless the coordinates are the user's position, `placeId` overrides reverse geocoding. */
export function getCityParams(city: City): CityParams {
  return hasUserPosition(city) ? city.coordinates : {...city.coordinates, placeId: city.place.id};
}
