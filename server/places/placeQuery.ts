import {z} from 'zod';

import type {Atlas, PlaceQuery, SceneQuery} from '@veduta/atlas/atlas';
import {isSameName} from '@veduta/atlas/locate/neighborhoods';
import {ApiError} from '@veduta/domain/apiError';
import {DEFAULT_LANGUAGE, languageTagSchema} from '@veduta/domain/language';
import {coordinatesSchema, type PlaceDetails, placeIdSchema, roundCoordinates} from '@veduta/domain/place';
import type {View} from '@veduta/domain/sceneOptions';
import type {SceneChoices} from '@veduta/domain/sceneRotation';

/** A repeated parameter is parsed as an array. */
export const singleParameterSchema = z.string('must be given exactly once');

/** `z.coerce.number()` would read a space as 0. The trim removes a leading plus sign, which a query string decodes as a space. */
const decimalSchema = singleParameterSchema
  .trim()
  .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)([eE][+-]?\d+)?$/, 'must be a decimal number')
  .transform(Number);

export const languageParameterSchema = languageTagSchema.default(DEFAULT_LANGUAGE);

/** The query string of the routes that take a point. */
export const placeQuerySchema = z.object({
  lat: decimalSchema.pipe(coordinatesSchema.shape.lat),
  lon: decimalSchema.pipe(coordinatesSchema.shape.lon),
  placeId: placeIdSchema.optional(),
  language: languageParameterSchema,
});

export class PlaceNotFoundError extends ApiError {
  constructor({placeId}: Pick<PlaceQuery, 'placeId'>) {
    super('place_not_found', placeId === undefined ? 'No town is near lat and lon.' : `No town has the placeId ${placeId}.`);
  }
}

/** Throws `place_not_found` for an unknown `placeId` or a point far from every town. */
export function resolvePlace(atlas: Atlas, query: PlaceQuery): PlaceDetails {
  const details = atlas.locatePlace({...query, ...roundCoordinates(query)});
  if (!details) {
    throw new PlaceNotFoundError(query);
  }
  return details;
}

export class UnavailableViewError extends ApiError {
  constructor(view: View, availableViews: View[]) {
    super('invalid_request', `view: ${view} is unavailable for this place, style and quality; use one of ${availableViews.join(', ')}.`);
  }
}

/** Throws like `resolvePlace`, and `invalid_request` for a `neighborhood` that the place lacks. */
export function resolveSceneChoices(atlas: Atlas, query: SceneQuery): SceneChoices {
  const choices = atlas.getSceneChoices({...query, ...roundCoordinates(query)});
  if (!choices) {
    throw new PlaceNotFoundError(query);
  }
  if (query.neighborhood && !isSameName(query.neighborhood, choices.neighborhood ?? '')) {
    throw new ApiError('invalid_request', 'neighborhood: must be one of the neighborhoods that GET /places/scene-choices lists for this place.');
  }
  return choices;
}
