import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {Agent} from 'node:http';
import {createServer} from 'node:net';

import {sql} from 'drizzle-orm';
import {describe, expect, it, onTestFinished, vi} from 'vitest';

import {createDatabase, dropDatabase, generateDatabaseUrl, getDatabaseName, runMaintenance} from '@veduta/dev/server/provision';
import {runTransaction} from '@veduta/server/database/database';
import {migrateDatabase} from '@veduta/server/database/migrate';
import {countLiveRunners} from '@veduta/server/jobs/runnerRegistry';
import {createLogger} from '@veduta/server/logger';
import {createFundedDevice, startPausedJob, startServerForTest} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, createScene, waitForSceneStatus, waitUntil} from '@veduta/server/testing/sceneRequests';
import {createTestDatabase} from '@veduta/server/testing/testDatabase';
import {startTestServer} from '@veduta/server/testing/testServer';

it('migrates an empty database from several processes at once', async () => {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const results = await Promise.allSettled(Array.from({length: 4}, () => migrateDatabase(databaseUrl, createLogger('silent'))));
  expect(results.filter(result => result.status === 'rejected')).toEqual([]);
});

it('serves only the health route in the worker role', async () => {
  const worker = await startServerForTest({settings: {ROLE: 'worker'}});
  expect([(await worker.client.get('/health')).status, (await worker.client.post('/devices', {})).status]).toEqual([200, 404]);
});

it.each([
  ['worker', 'createApiServices'],
  ['api', 'createPainter'],
])('starts in the %s role without calling %s', async (role, factoryName) => {
  const factory = vi.fn();
  await startServerForTest({settings: {ROLE: role}, services: {[factoryName]: factory}});
  expect(factory).not.toHaveBeenCalled();
});

it('finishes the running job on stop, and leaves queued jobs to other workers', async () => {
  const api = await startServerForTest({settings: {ROLE: 'api'}});
  const worker = await startTestServer({settings: {...api.context.settings, ROLE: 'worker'}});
  const device = await createFundedDevice(api);
  const runningJob = await startPausedJob(worker, device);
  await createScene(device, buildImageRequest(), 'queued');

  const stopped = worker.stop();
  await waitUntil(async () => expect(await countLiveRunners(api.database, 'image')).toBe(0));
  runningJob.resumePainter();
  await stopped;

  const {scenes} = (await device.client.get('/scenes')).data;
  expect(scenes.map(scene => scene.status)).toEqual(['queued', 'done']);
});

it('answers a request in progress on stop, and then closes its connection', async () => {
  let stopped;
  const server = await startTestServer({
    settings: {ROLE: 'api'},
    extendApi(api) {
      api.server.keepAliveTimeout = 3_600_000;
      api.get('/slow', {config: {isPublic: true}}, async () => {
        stopped = server.stop();
        await waitUntil(() => expect(api.server.listening).toBe(false));
        return 'finished';
      });
    },
  });
  const response = await server.client.get('/slow', {httpAgent: new Agent({keepAlive: true})});
  expect(response.data).toBe('finished');
  await stopped;
});

describe('a database outage', () => {
  function setDatabaseAvailability(server, isAvailable) {
    const {DATABASE_URL} = server.context.settings;
    const name = getDatabaseName(DATABASE_URL);
    return runMaintenance(DATABASE_URL, async client => {
      await client.query(`alter database ${name} allow_connections ${isAvailable}`);
      if (!isAvailable) {
        await client.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = current_user', [name]);
      }
    });
  }

  it('fails the health check', async () => {
    const server = await startServerForTest({settings: {ROLE: 'api'}});
    await setDatabaseAvailability(server, false);
    expect(await server.client.get('/health')).toMatchObject({status: 503, data: {code: 'not_ready'}});
  });

  it('interrupts neither a running job nor later ones', async () => {
    const server = await startServerForTest();
    const device = await createFundedDevice(server);
    const job = await startPausedJob(server, device);
    await setDatabaseAvailability(server, false);
    await setDatabaseAvailability(server, true);
    job.resumePainter();
    await waitForSceneStatus(device, job.id, 'done');
    expect((await createScene(device)).status).toBe('done');
  });

  describe('at the end of a job', () => {
    async function finishJobDuringOutage() {
      const server = await startServerForTest();
      const device = await createFundedDevice(server);
      const job = await startPausedJob(server, device);
      await setDatabaseAvailability(server, false);
      job.resumePainter();
      await waitUntil(() => expect(server.logLines.join()).toContain('Failed to complete jobs'));
      await setDatabaseAvailability(server, true);
      return {server, device};
    }

    it('does not stop later jobs', async () => {
      const {device} = await finishJobDuringOutage();
      expect((await createScene(device)).status).toBe('done');
    });

    it('logs no query parameters', async () => {
      const {server, device} = await finishJobDuringOutage();
      expect(server.logLines.join()).not.toContain(device.walletId);
    });
  });

  it('leaks no pooled connection that is lost just before a transaction', async () => {
    const {database, drop} = await createTestDatabase();
    onTestFinished(drop);
    await database.execute(sql`select 1`);
    database.$client.once('acquire', client => client.connection.stream.destroy());
    await expect(runTransaction(database, transaction => transaction.execute(sql`select 1`))).rejects.toThrow('begin');
    expect(database.$client.totalCount).toBe(0);
  });
});

describe('a start-up error states the fix', () => {
  async function openDroppingPort() {
    const listener = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => void listener.close());
    return listener.address().port;
  }

  it('for a port in use', async () => {
    const port = await openDroppingPort();
    await expect(startTestServer({settings: {PORT: port}})).rejects.toThrow(`Port ${port} is in use. Stop the program that uses it, or set PORT to a free port.`);
  });

  it('for an unreachable PostgreSQL', async () => {
    const DATABASE_URL = `postgres://veduta@127.0.0.1:${await openDroppingPort()}/veduta`;
    await expect(startTestServer({settings: {DATABASE_URL}})).rejects.toThrow(/^PostgreSQL is unreachable at 127\.0\.0\.1:\d+ .* Start it, or set DATABASE_URL/);
  });

  it('for a refused login', async () => {
    const url = new URL(generateDatabaseUrl());
    url.username = `unknown-${randomUUID()}`;
    await expect(startTestServer({settings: {DATABASE_URL: url.href}})).rejects.toThrow(`PostgreSQL refused the login of "${url.username}". Set DATABASE_URL`);
  });

  it('for a missing database', async () => {
    await expect(startTestServer({settings: {DATABASE_URL: generateDatabaseUrl()}})).rejects.toThrow('Run "createdb veduta_temporary_');
  });

  it('for a missing FILES_DIR without S3', async () => {
    await expect(startTestServer({settings: {FILES_DIR: undefined}})).rejects.toThrow('FILES_DIR is required without the S3 settings.');
  });

  it('for a FILES_DIR that is a file', async () => {
    await expect(startTestServer({settings: {FILES_DIR: import.meta.filename}})).rejects.toThrow('Set FILES_DIR to a writable directory.');
  });

  it('for an unreachable S3 store', async () => {
    const settings = {S3_ENDPOINT: `http://127.0.0.1:${await openDroppingPort()}`, S3_BUCKET: 'scenes', S3_ACCESS_KEY_ID: 'key', S3_SECRET_ACCESS_KEY: 'secret'};
    await expect(startTestServer({settings})).rejects.toThrow('Create it, or check S3_ENDPOINT, S3_BUCKET and the access key.');
  });
});
