import {randomBytes} from 'node:crypto';

import {eq} from 'drizzle-orm';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {devices} from '@veduta/server/devices/tables';
import {startTestServer, type TestServer} from '@veduta/server/testing/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function getDeviceRow(deviceId) {
  const [row] = await server.database.select().from(devices).where(eq(devices.id, deviceId));
  return row;
}

describe('POST /devices', () => {
  it('gives each device its own wallet', async () => {
    const [first, second] = await Promise.all([server.createDevice(), server.createDevice()]);
    expect(first.walletId).not.toBe(second.walletId);
  });

  it('does not store the token', async () => {
    const device = await server.createDevice();
    expect(JSON.stringify(await getDeviceRow(device.id))).not.toContain(device.token);
  });

  it('registers an unknown token that an install already has', async () => {
    const token = randomBytes(32).toString('base64url');
    await server.client.post('/devices', {token});
    expect((await server.client.get('/credits', {headers: {authorization: `Bearer ${token}`}})).status).toBe(200);
  });

  it('returns the existing device for a known token', async () => {
    const {id, token} = await server.createDevice();
    expect((await server.client.post('/devices', {token})).data).toEqual({id, token});
  });

  it('refuses a short token', async () => {
    expect(await server.client.post('/devices', {token: 'password'})).toMatchObject({status: 400, data: {code: 'invalid_request'}});
  });

  it('accepts a request without a body', async () => {
    expect((await fetch(`${server.client.defaults.baseURL}/devices`, {method: 'POST'})).status).toBe(201);
  });
});

describe('authentication', () => {
  it.each([undefined, 'Bearer', 'Bearer unknown-token', 'Basic dXNlcjpwYXNz'])('refuses the Authorization header %s', async authorization => {
    const response = await server.client.put('/devices/me/push', {language: 'en'}, {headers: {authorization}});
    expect(response).toMatchObject({status: 401, data: {code: 'unauthorized'}});
  });

  it('refuses the stored hash as a token', async () => {
    const {tokenHash} = await getDeviceRow((await server.createDevice()).id);
    const response = await server.client.put('/devices/me/push', {language: 'en'}, {headers: {authorization: `Bearer ${tokenHash}`}});
    expect(response.status).toBe(401);
  });
});

describe('PUT /devices/me/push', () => {
  it('stores the language and push token', async () => {
    const device = await server.createDevice();
    const response = await device.client.put('/devices/me/push', {language: 'es', pushToken: 'abc:123'});
    expect(response.status).toBe(204);
    expect(await getDeviceRow(device.id)).toMatchObject({language: 'es', pushToken: 'abc:123'});
  });

  it('clears the push token when the registration has none', async () => {
    const device = await server.createDevice();
    await device.client.put('/devices/me/push', {language: 'es', pushToken: 'abc:123'});
    await device.client.put('/devices/me/push', {language: 'de'});
    expect(await getDeviceRow(device.id)).toMatchObject({language: 'de', pushToken: null});
  });

  it.each([{language: 'xx'}, {language: 'en', pushToken: 'a\u0000b'}, {}])('refuses the body %j', async body => {
    const device = await server.createDevice();
    expect(await device.client.put('/devices/me/push', body)).toMatchObject({status: 400, data: {code: 'invalid_request'}});
  });
});

it('registers a token once when it arrives in simultaneous requests', async () => {
  const token = randomBytes(32).toString('base64url');
  const responses = await Promise.all([1, 2, 3].map(() => server.client.post('/devices', {token})));
  expect(responses.map(({data}) => data)).toEqual(Array(3).fill({id: responses[0].data.id, token}));
});
