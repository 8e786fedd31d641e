import {addDays} from 'date-fns';
import {secondsInDay} from 'date-fns/constants';
import {describe, expect, it, onTestFinished} from 'vitest';

import {getClientAddress} from '@veduta/server/limits/clientAddress';
import {createRateLimit} from '@veduta/server/limits/rateLimit';
import {rateLimits} from '@veduta/server/limits/tables';
import {createHttpClient} from '@veduta/server/testing/httpClient';
import {startPeerServer, startServerForTest} from '@veduta/server/testing/sceneFixtures';
import {createTestDatabase} from '@veduta/server/testing/testDatabase';

const postDevice = (server, forwardedFor?) => server.client.post('/devices', {}, {headers: {'x-forwarded-for': forwardedFor}});

async function countAcceptedRequests(attemptCount, sendRequest) {
  let acceptedCount = 0;
  for (let index = 0; index < attemptCount; index++) {
    acceptedCount += (await sendRequest(index)).status === 429 ? 0 : 1;
  }
  return acceptedCount;
}

describe('the limit on new devices', () => {
  const settings = {ROLE: 'api', MAX_NEW_DEVICES_PER_ADDRESS_PER_HOUR: 1} as const;

  it('is shared by all APIs, and says when to retry', async () => {
    const server = await startServerForTest({settings});
    await postDevice(server);
    const response = await postDevice(await startPeerServer(server));
    expect(response).toMatchObject({status: 429, data: {code: 'rate_limited'}});
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(3400);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const server = await startServerForTest({settings});
    expect(await countAcceptedRequests(3, index => postDevice(server, `203.0.113.${index}`))).toBe(1);
  });

  it('counts each client of a trusted proxy separately', async () => {
    const server = await startServerForTest({settings: {...settings, TRUSTED_PROXIES: ['127.0.0.0/8']}});
    expect(await countAcceptedRequests(3, index => postDevice(server, `203.0.113.${index}`))).toBe(3);
  });

  it("ignores addresses that a client sends ahead of the trusted proxy's", async () => {
    const server = await startServerForTest({settings: {...settings, TRUSTED_PROXIES: ['127.0.0.1']}});
    expect(await countAcceptedRequests(3, index => postDevice(server, `198.51.100.${index}, 203.0.113.7`))).toBe(1);
  });
});

describe('the limits on requests', () => {
  it('stop a device within one batch per API of its limit', async () => {
    const server = await startServerForTest({settings: {ROLE: 'api', MAX_REQUESTS_PER_DEVICE_PER_MINUTE: 60}});
    const device = await server.createDevice();
    const clients = [device.client, createHttpClient((await startPeerServer(server)).url, device.token)];
    const acceptedCount = await countAcceptedRequests(90, index => clients[index % 2].get('/scenes'));
    expect(acceptedCount).toBeGreaterThanOrEqual(60);
    expect(acceptedCount).toBeLessThanOrEqual(66);
  });

  it('count each device separately', async () => {
    const server = await startServerForTest({settings: {ROLE: 'api', MAX_REQUESTS_PER_DEVICE_PER_MINUTE: 1}});
    const devices = [await server.createDevice(), await server.createDevice()];
    expect(await countAcceptedRequests(4, index => devices[index % 2].client.get('/scenes'))).toBe(2);
  });

  it('count unauthenticated requests toward the address', async () => {
    const server = await startServerForTest({settings: {ROLE: 'api', MAX_REQUESTS_PER_ADDRESS_PER_MINUTE: 3}});
    expect(await countAcceptedRequests(5, () => server.client.get('/scenes'))).toBe(3);
  });
});

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['fe80::1%eth0.1', 'fe80::'],
  ['x'.repeat(300), 'x'.repeat(64)],
])('counts the address %s as %s', (ip, expectedAddress) => {
  expect(getClientAddress({ip})).toBe(expectedAddress);
});

it.each([
  [undefined, 1],
  [['127.0.0.1'], 0],
])('with TRUSTED_PROXIES %o, logs %i warning about forwarded requests', async (TRUSTED_PROXIES, expectedCount) => {
  const server = await startServerForTest({settings: {ROLE: 'api', TRUSTED_PROXIES}});
  await countAcceptedRequests(2, index => postDevice(server, `203.0.113.${index}`));
  expect(server.logLines.filter(line => line.includes('TRUSTED_PROXIES'))).toHaveLength(expectedCount);
});

it('restarts a window that was opened while the clock was ahead', async () => {
  const {database, drop} = await createTestDatabase();
  onTestFinished(drop);
  await database.insert(rateLimits).values({key: 'calls:total', points: 10, expire: addDays(new Date(), 41).getTime()});
  expect(await createRateLimit(database, {name: 'calls', limit: 10, windowSeconds: secondsInDay}).consumePoints('total')).toBe(1);
});
