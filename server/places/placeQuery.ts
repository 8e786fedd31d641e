import {z} from 'zod';

import type {Atlas, PlaceQuery} from '@veduta/atlas/atlas';
import {ApiError} from '@veduta/domain/apiError';
import {DEFAULT_LANGUAGE, languageSchema} from '@veduta/domain/language';
import {coordinatesSchema, type PlaceDetails, placeIdSchema, roundCoordinates} from '@veduta/domain/place';

/** `z.coerce.number()` would read an empty parameter as 0. */
const decimalSchema = z
  .string('is required')
  .regex(/^-?\d+(\.\d+)?$/, 'must be a decimal number')
  .transform(Number);

export const languageParameterSchema = languageSchema.default(DEFAULT_LANGUAGE);

/** The query string of the routes that take a point. */
export const placeQuerySchema = z.object({
  lat: decimalSchema.pipe(coordinatesSchema.shape.lat),
  lon: decimalSchema.pipe(coordinatesSchema.shape.lon),
  placeId: placeIdSchema.optional(),
  language: languageParameterSchema,
});

/** Throws `place_not_found` for an unknown `placeId` or a point far from every town. */
export function resolvePlace(atlas: Atlas, query: PlaceQuery): PlaceDetails {
  const details = atlas.locatePlace({...query, ...roundCoordinates(query)});
  if (!details) {
    throw new ApiError('place_not_found', query.placeId === undefined ? 'No town is near the coordinates.' : 'No town has this placeId.');
  }
  return details;
}
