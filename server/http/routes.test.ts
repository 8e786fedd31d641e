import swagger from '@fastify/swagger';
import {createJsonSchemaTransform, createJsonSchemaTransformObject} from 'fastify-type-provider-zod';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {z} from 'zod';

import {errorResponseSchema} from '@veduta/domain/apiError';
import {creditsSchema} from '@veduta/domain/credits';
import {textOverlayStyleSchema} from '@veduta/domain/framing';
import {placeSchema} from '@veduta/domain/place';
import {sceneSchema} from '@veduta/domain/scene';
import {offsetTimeSchema} from '@veduta/domain/time';
import {weatherPhraseSchema} from '@veduta/domain/weatherPhrase';
import manifest from '@veduta/server/package.json';
import {startTestServer, type TestServer} from '@veduta/server/testing/testServer';

const NAMED_SCHEMAS = {
  Credits: creditsSchema,
  Error: errorResponseSchema,
  Ink: textOverlayStyleSchema,
  OffsetTime: offsetTimeSchema,
  Place: placeSchema,
  Scene: sceneSchema,
  WeatherPhrase: weatherPhraseSchema,
};

function registerOpenApi(api) {
  const schemaRegistry = z.registry<{id: string}>();
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) {
    schemaRegistry.add(schema, {id});
  }
  const transformRoute = createJsonSchemaTransform({schemaRegistry});
  return api.register(swagger, {
    openapi: {openapi: '3.1.0', info: {title: 'Veduta API', version: manifest.version}, components: {securitySchemes: {deviceToken: {type: 'http', scheme: 'bearer'}}}},
    transform(document) {
      const {schema, route} = document;
      const security = route.config?.isPublic ? [] : [{deviceToken: []}];
      return transformRoute({...document, schema: {...schema, security, response: {...schema.response, default: errorResponseSchema}}});
    },
    transformObject: createJsonSchemaTransformObject({schemaRegistry}),
  });
}

let server: TestServer;
let openApiDocument;
beforeAll(async () => {
  server = await startTestServer({
    async extendApi(api) {
      await registerOpenApi(api);
      api.addHook('onReady', async () => {
        openApiDocument = api.swagger();
      });
    },
  });
});
afterAll(() => server.stop());

it('matches docs/openapi.json, which "npm run docs:openapi" rewrites', async () => {
  await expect(`${JSON.stringify(openApiDocument, null, 2)}\n`).toMatchFileSnapshot('../../docs/openapi.json');
});

it('requires a bearer token on every path except the intended public ones', () => {
  const publicPaths = Object.keys(openApiDocument.paths).filter(path => Object.values(openApiDocument.paths[path]).some(operation => operation.security.length === 0));
  expect(publicPaths.sort()).toEqual(['/devices', '/files/{sceneId}/{fileName}', '/health', '/purchases/notifications/{store}']);
});
