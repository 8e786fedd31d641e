import {z} from 'zod';

import {MAX_SEARCH_QUERY_LENGTH, neighborhoodNameSchema, placeDetailsSchema, placeSearchSchema} from '@veduta/domain/place';
import {sceneChoicesSchema} from '@veduta/domain/sceneRotation';
import type {Api} from '@veduta/server/http/api';
import type {ApiContext} from '@veduta/server/http/apiContext';
import {languageParameterSchema, placeQuerySchema, resolvePlace, resolveSceneChoices, singleParameterSchema} from '@veduta/server/places/placeQuery';

const searchQuerySchema = z.object({
  q: singleParameterSchema.max(MAX_SEARCH_QUERY_LENGTH, `must have at most ${MAX_SEARCH_QUERY_LENGTH} characters`).default(''),
  language: languageParameterSchema,
});

const sceneChoicesQuerySchema = placeQuerySchema.extend({useNearbyCity: z.stringbool().optional(), neighborhood: neighborhoodNameSchema.optional()});

const config = {worksWithoutDatabase: true};

export function registerPlaceRoutes(api: Api, {atlas}: ApiContext): void {
  api.get(
    '/places',
    {config, schema: {operationId: 'searchPlaces', summary: 'Search towns by name', tags: ['places'], querystring: searchQuerySchema, response: {200: placeSearchSchema}}},
    ({query}) => ({places: atlas.searchPlaces(query.q, query.language)}),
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
