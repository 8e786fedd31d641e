import {describe, expect, it, onTestFinished} from 'vitest';

import {dropDatabase} from '@veduta/dev/server/provision';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';
import {openDatabase, runTransaction} from '@veduta/server/database/database';
import {createLogger} from '@veduta/server/logger';
import {startDatabaseProxy} from '@veduta/server/testing/databaseProxy';
import {createHttpClient} from '@veduta/server/testing/httpClient';
import {createFundedDevice} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, waitUntil} from '@veduta/server/testing/sceneRequests';
import {cloneTemplateDatabase, createTestDatabase} from '@veduta/server/testing/testDatabase';
import {startTestServer} from '@veduta/server/testing/testServer';

const WEATHER_PATH = '/weather?lat=48.86&lon=2.35';

async function startProxy() {
  const databaseUrl = await cloneTemplateDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return startDatabaseProxy(databaseUrl);
}

async function startProxiedServer(settings = {}) {
  const proxy = await startProxy();
  const weatherProvider = {fetchSnapshot: async () => buildSnapshot()};
  const server = await startTestServer({settings: {DATABASE_URL: proxy.url, ...settings}, apiServices: {weatherProvider}});
  onTestFinished(async () => {
    proxy.stopProxy();
    await server.stop();
  });
  return {proxy, server, device: await createFundedDevice(server)};
}

describe.each([
  ['stopped', 'stopProxy'],
  ['frozen', 'freezeProxy'],
])('with PostgreSQL %s', (_state, causeFault) => {
  async function startOutage(settings) {
    const {proxy, device} = await startProxiedServer({ROLE: 'api', ...settings});
    proxy[causeFault]();
    return device.client;
  }

  it.each([WEATHER_PATH, '/places?q=Lyon', '/health/live'])('GET %s succeeds for an uncached token', async path => {
    const client = await startOutage();
    expect((await client.get(path)).status).toBe(200);
  });

  it('GET /health reports the outage', async () => {
    const client = await startOutage({DATABASE_TIMEOUT_SECONDS: 3600});
    expect((await client.get('/health')).data).toEqual({code: 'not_ready', message: 'The database is unreachable.'});
  });

  it('requests are limited in memory', async () => {
    const client = await startOutage({MAX_REQUESTS_PER_ADDRESS_PER_MINUTE: 2});
    await client.get(WEATHER_PATH);
    expect((await client.get(WEATHER_PATH)).data.code).toBe('rate_limited');
  });
});

describe('after its connections have gone silent', () => {
  const settings = {DATABASE_TIMEOUT_SECONDS: 3};

  it('the server paints again', async () => {
    const {proxy, device} = await startProxiedServer(settings);
    proxy.silenceConnections();
    await waitUntil(async () => {
      await device.client.post('/scenes', buildImageRequest());
      expect((await device.client.get('/scenes')).data.scenes).toContainEqual(expect.objectContaining({status: 'done'}));
    });
  });

  it('a transaction does not return its connection to the pool', async () => {
    const proxy = await startProxy();
    const database = openDatabase({DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: 1, ...settings}, createLogger('silent'));
    onTestFinished(proxy.stopProxy);
    await database.execute('select');
    proxy.silenceConnections();
    await expect(runTransaction(database, transaction => transaction.execute('select'))).rejects.toThrow('begin');
    expect(database.$client.totalCount).toBe(0);
  });
});

it('refuses an unknown token on a weather route while the database is reachable', async () => {
  const {server} = await startProxiedServer({ROLE: 'api'});
  await waitUntil(async () => expect((await createHttpClient(server.url, 'unknown').get(WEATHER_PATH)).status).toBe(401));
});

it('repeats a transaction that a deadlock has ended', async () => {
  const {database, drop} = await createTestDatabase();
  onTestFinished(drop);
  const lockInOrder = (first, second) =>
    runTransaction(database, transaction => transaction.execute(`select pg_advisory_xact_lock(${first}), pg_sleep(0.5), pg_advisory_xact_lock(${second})`));
  await expect(Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)])).resolves.toHaveLength(2);
});
