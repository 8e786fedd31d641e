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
  /** Rounded: the user's position for the current location, and otherwise the town's centre. */
  coordinates: coordinatesSchema,
  isCurrentLocation: z.boolean(),
});
export type City = z.infer<typeof citySchema>;

export function createSavedCity(place: Place, language: Language): City {
  return {id: place.id, place, language, coordinates: roundCoordinates(place), isCurrentLocation: false};
}

export type CityParams = Coordinates & {placeId?: string};

/** How a request identifies `city`. A saved city adds `placeId`, so that it stays itself whatever lies nearest. */
export function getCityParams({coordinates, isCurrentLocation, place}: City): CityParams {
  return isCurrentLocation ? coordinates : {...coordinates, placeId: place.id};
}
