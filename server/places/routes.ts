import {z} from 'zod';

import {hasPostcode} from '@veduta/atlas/search/postcodes';
import {MAX_SEARCH_QUERY_LENGTH, nameRequestSchema, nameResponseSchema, neighborhoodNameSchema, placeDetailsSchema, placeSearchSchema} from '@veduta/domain/place';
import {sceneChoicesSchema} from '@veduta/domain/sceneRotation';
import type {Api} from '@veduta/server/http/api';
import type {ApiContext} from '@veduta/server/http/apiContext';
import {languageParameterSchema, placeQuerySchema, resolvePlace, resolveSceneChoices, singleParameterSchema} from '@veduta/server/places/placeQuery';

const suggestionQuerySchema = z.object({
  language: languageParameterSchema,
  /** The phone's region. One that is not a country, such as `419`, matches no place. */
  region: singleParameterSchema.max(3).toUpperCase().optional(),
});

const searchQuerySchema = suggestionQuerySchema.extend({
  q: singleParameterSchema.max(MAX_SEARCH_QUERY_LENGTH, `must have at most ${MAX_SEARCH_QUERY_LENGTH} characters`).default(''),
});

const sceneChoicesQuerySchema = placeQuerySchema.extend({useNearbyCity: z.stringbool().optional(), neighborhood: neighborhoodNameSchema.optional()});

const config = {worksWithoutDatabase: true};

export function registerPlaceRoutes(api: Api, {atlas}: ApiContext): void {
  api.get(
    '/places',
    {
      config,
      schema: {
        operationId: 'searchPlaces',
        summary: 'Search places by name, airport code or postcode',
        tags: ['places'],
        querystring: searchQuerySchema,
        response: {200: placeSearchSchema},
      },
    },
    ({query}) => {
      const places = atlas.searchPlaces(query.q, query.language, query.region);
      return places.length === 0 && hasPostcode(query.q) ? {places, isUnknownPostcode: true} : {places};
    },
  );

  api.get(
    '/places/suggestions',
    {
      config,
      schema: {
        operationId: 'suggestPlaces',
        summary: 'List cities with landmarks for an empty search',
        tags: ['places'],
        querystring: suggestionQuerySchema,
        response: {200: placeSearchSchema},
      },
    },
    ({query}) => ({places: atlas.suggestPlaces(query.language, query.region)}),
  );

  api.post(
    '/places/names',
    {
      config,
      schema: {operationId: 'translateNames', summary: 'Name places and landmarks in a language', tags: ['places'], body: nameRequestSchema, response: {200: nameResponseSchema}},
    },
    ({body: {landmarkIds, language, placeIds}}) => ({
      places: placeIds.flatMap(id => atlas.getPlace(id, language) ?? []),
      landmarks: landmarkIds.flatMap(id => atlas.listLandmarkNames([id], language).map(name => ({id, name}))),
    }),
  );

  api.get(
    '/places/at',
    {
      config,
      schema: {
        operationId: 'locatePlace',
        summary: 'Get the town, neighborhood and landmarks at a point',
        tags: ['places'],
        querystring: placeQuerySchema,
        response: {200: placeDetailsSchema},
      },
    },
    ({query}) => resolvePlace(atlas, query),
  );

  api.get(
    '/places/scene-choices',
    {
      config,
      schema: {
        operationId: 'getSceneChoices',
        summary: 'List the landmarks and neighborhoods that an image of a point can show',
        tags: ['places'],
        querystring: sceneChoicesQuerySchema,
        response: {200: sceneChoicesSchema},
      },
    },
    ({query}) => resolveSceneChoices(atlas, query),
  );
}
