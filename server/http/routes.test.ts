import {afterAll, beforeAll, expect, it} from 'vitest';

import {registerOpenApi} from '@veduta/server/http/openApi';
import {startTestServer, type TestServer} from '@veduta/server/testing/testServer';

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

it('refuses a request without a bearer token on every route except the public ones', async () => {
  const acceptingRoutes = [];
  for (const [path, operations] of Object.entries(openApiDocument.paths)) {
    for (const method of Object.keys(operations)) {
      const {status} = await server.client.request({method, url: path.replaceAll(/[{}]/g, '')});
      if (status !== 401) {
        acceptingRoutes.push(`${method.toUpperCase()} ${path}`);
      }
    }
  }
  expect(acceptingRoutes.sort()).toEqual([
    'GET /files/{sceneId}/{fileName}',
    'GET /health',
    'GET /health/live',
    'HEAD /files/{sceneId}/{fileName}',
    'POST /devices',
    'POST /purchases/notifications/{store}',
  ]);
});

it.each(['/credits', '/places/at?lat=48.86&lon=2.35', '/unknown'])('forbids caching the response to GET %s', async path => {
  const {client} = await server.createDevice();
  expect((await client.get(path)).headers['cache-control']).toBe('no-store');
});
