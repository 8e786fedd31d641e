import {connect} from 'node:net';
import {text as readText} from 'node:stream/consumers';

import {sql} from 'drizzle-orm';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createHttpClient} from '@veduta/server/testing/httpClient';
import {createFundedDevice} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, waitUntil} from '@veduta/server/testing/sceneRequests';
import {startTestServer, type TestDevice, type TestServer} from '@veduta/server/testing/testServer';

const LATITUDE = '48.8867';

let server: TestServer;
let device: TestDevice;
beforeAll(async () => {
  server = await startTestServer({
    extendApi(api, {database}) {
      api.get('/failing-query', request => database.execute(sql`select ${request.query.lat}::uuid`));
      api.get('/failing-call', request => createHttpClient(server.url, device.token).get(`/missing/${request.query.lat}`, {validateStatus: () => false}));
      api.get('/double-reply', (_request, reply) => void reply.send('first').send('second'));
    },
  });
  device = await server.createDevice();
});
afterAll(() => server.stop());

function postText(path, body, contentType) {
  return device.client.post(path, body, {headers: {'content-type': contentType}, transformRequest: [text => text]});
}

describe('an error response', () => {
  it.each([
    ['malformed JSON', () => postText('/scenes', '{"id":', 'application/json'), 400, 'invalid_request'],
    ['a missing body', () => postText('/scenes', '', 'application/json'), 400, 'invalid_request'],
    ['an unsupported media type', () => postText('/scenes', '<scene/>', 'text/xml'), 400, 'invalid_request'],
    ['a malformed path', () => device.client.get('/scenes/%E0%A4%A'), 400, 'invalid_request'],
    ['an oversized URL', () => device.client.get(`/scenes?unused=${'a'.repeat(2048)}`), 400, 'invalid_request'],
    ["a URL beyond the HTTP parser's limit", () => device.client.get(`/places?q=${'a'.repeat(20_000)}`), 400, 'invalid_request'],
    ['an oversized body', () => device.client.post('/scenes', buildImageRequest({unused: 'a'.repeat(256 * 1024)})), 413, 'payload_too_large'],
    ['an unknown route', () => server.client.get('/missing'), 404, 'not_found'],
  ])('for %s has a code and a message', async (_name, sendRequest, expectedStatus, expectedCode) => {
    const {status, data} = await sendRequest();
    expect({status, data}).toEqual({status: expectedStatus, data: {code: expectedCode, message: expect.any(String)}});
  });

  it('for a form body names the expected media type', async () => {
    expect((await postText('/purge', '{}', 'application/x-www-form-urlencoded')).data.message).toContain('application/json');
  });

  it('for a URL that is not percent-encoded says so', async () => {
    const {hostname, port} = new URL(server.url);
    const socket = connect(Number(port), hostname);
    socket.write('GET /places?q=München HTTP/1.1\r\nHost: localhost\r\n\r\n');
    expect(await readText(socket)).toContain('must be percent-encoded');
  });

  it('hides the details of an unexpected error', async () => {
    expect((await device.client.get('/failing-query?lat=1')).data).toEqual({code: 'internal_error', message: 'The server failed to handle the request.'});
  });
});

it.each(['application/json', 'application/x-www-form-urlencoded'])('accepts an empty body labelled %s where none is needed', async contentType => {
  expect((await postText('/devices', '', contentType)).status).toBe(201);
});

it.each(['/scenes?cursor=&limit=', '/scenes/changes?cursor=&limit=', '/credits/ledger?cursor=&limit=', '/places/at?lat=48.86&lon=2.35&placeId=&language='])(
  'treats the empty parameters of %s as absent',
  async path => {
    expect((await device.client.get(path)).status).toBe(200);
  },
);

it('treats null fields of a body as absent', async () => {
  const {client} = await createFundedDevice(server);
  expect(await client.post('/scenes', buildImageRequest({placeId: null, useNearbyCity: null, language: null}))).toMatchObject({status: 201, data: {place: {name: 'Paris'}}});
});

describe('the log', () => {
  it('has the route pattern and error code of a request', async () => {
    await device.client.get(`/scenes/${crypto.randomUUID()}`);
    await waitUntil(() => expect(JSON.parse(server.logLines.at(-1))).toMatchObject({method: 'GET', route: '/scenes/:id', status: 404, errorCode: 'not_found'}));
  });

  it("has a failed query's error code", async () => {
    await device.client.get('/failing-query?lat=1');
    expect(server.logLines.join()).toContain('"code":"22P02"');
  });

  it.each(['/places/at', '/missing', '/failing-query', '/failing-call', '/double-reply', '/%E0%A4%A'])('has no coordinates or token after a request to %s', async path => {
    await device.client.get(`${path}?lat=${LATITUDE}&lon=2.34`);
    await server.client.get('/health');
    expect(server.logLines.join()).not.toContain(LATITUDE);
    expect(server.logLines.join()).not.toContain(device.token);
  });
});
