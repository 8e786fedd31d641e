import swagger from '@fastify/swagger';
import {createJsonSchemaTransform, createJsonSchemaTransformObject} from 'fastify-type-provider-zod';
import {z} from 'zod';

import {errorResponseSchema} from '@veduta/domain/apiError';
import {creditsSchema} from '@veduta/domain/credits';
import {textOverlayStyleSchema} from '@veduta/domain/framing';
import {placeSchema} from '@veduta/domain/place';
import {sceneSchema} from '@veduta/domain/scene';
import {offsetTimeSchema} from '@veduta/domain/time';
import {weatherPhraseSchema} from '@veduta/domain/weatherPhrase';
import type {Api} from '@veduta/server/http/api';
import manifest from '@veduta/server/package.json';

const NAMED_SCHEMAS = {
  Credits: creditsSchema,
  Error: errorResponseSchema,
  Ink: textOverlayStyleSchema,
  OffsetTime: offsetTimeSchema,
  Place: placeSchema,
  Scene: sceneSchema,
  WeatherPhrase: weatherPhraseSchema,
};

/** Adds `api.swagger()`, which describes the routes that are registered afterwards. */
export async function registerOpenApi(api: Api): Promise<void> {
  const schemaRegistry = z.registry<{id: string}>();
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) {
    schemaRegistry.add(schema, {id});
  }
  const transformRoute = createJsonSchemaTransform({schemaRegistry});
  await api.register(swagger, {
    openapi: {openapi: '3.1.0', info: {title: 'Veduta API', version: manifest.version}, components: {securitySchemes: {deviceToken: {type: 'http', scheme: 'bearer'}}}},
    transform(document) {
      const {schema, route} = document;
      const security = route.config?.isPublic ? [] : [{deviceToken: []}];
      return transformRoute({...document, schema: {...schema, security, response: {...(schema.response as object), default: errorResponseSchema}}});
    },
    transformObject: createJsonSchemaTransformObject({schemaRegistry}),
  });
}
