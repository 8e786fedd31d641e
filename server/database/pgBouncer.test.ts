import {expect, it, onTestFinished} from 'vitest';

import {createDatabase, dropDatabase, generateDatabaseUrl} from '@veduta/dev/server/provision';
import {createFundedDevice, startServerForTest} from '@veduta/server/testing/sceneFixtures';
import {createScene} from '@veduta/server/testing/sceneRequests';

/** The `host:port` of a PgBouncer in session mode that forwards every database to the test server. */
const {TEST_PGBOUNCER_ADDRESS} = process.env;

it.runIf(TEST_PGBOUNCER_ADDRESS)('paints a scene on a new database behind PgBouncer', async () => {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const pooledUrl = new URL(databaseUrl);
  pooledUrl.host = TEST_PGBOUNCER_ADDRESS;

  const server = await startServerForTest({settings: {DATABASE_URL: pooledUrl.href}});

  expect((await createScene(await createFundedDevice(server))).status).toBe('done');
});
