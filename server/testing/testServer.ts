import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {loadAtlas} from '@veduta/atlas/loadAtlas';
import {dropDatabase} from '@veduta/dev/server/provision';
import {getWalletId} from '@veduta/server/devices/deviceStore';
import type {ApiServices} from '@veduta/server/http/apiContext';
import {createLogger} from '@veduta/server/logger';
import {parseSettings, type Settings} from '@veduta/server/settings';
import {type ServerOptions, type ServerServices, startServer} from '@veduta/server/startServer';
import {createHttpClient} from '@veduta/server/testing/httpClient';
import {createMockPainter} from '@veduta/server/testing/mockPainter';
import {createTestClock} from '@veduta/server/testing/testClock';
import {cloneTemplateDatabase} from '@veduta/server/testing/testDatabase';

const atlas = await loadAtlas();

interface TestServerOptions {
  /** With the `DATABASE_URL` and `FILES_DIR` of another test server, the two form one deployment. */
  settings?: Partial<Settings>;
  services?: Partial<ServerServices>;
  apiServices?: Partial<ApiServices>;
  extendApi?: ServerOptions['extendApi'];
}

/** Starts the API and the job runners on a free port, with a database and a file directory of their own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = options.settings?.DATABASE_URL ?? (await cloneTemplateDatabase());
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'veduta-files-'));
  const clock = createTestClock();
  const painter = createMockPainter();
  const logLines: string[] = [];

  async function deleteStorage() {
    await rm(filesDirectory, {recursive: true, force: true});
    if (!options.settings?.DATABASE_URL) {
      await dropDatabase(databaseUrl);
    }
  }

  const server = await startServer({
    settings: {...parseSettings({DATABASE_URL: databaseUrl, FILES_DIR: filesDirectory, PORT: '0', DATABASE_POOL_SIZE: '9', IMAGE_TIMEOUT_SECONDS: '120'}), ...options.settings},
    services: {
      clock,
      createApiServices: async () => ({atlas, purchaseVerifiers: [], ...options.apiServices}),
      createPainter: async () => painter,
      ...options.services,
    },
    logger: createLogger('info', {write: line => logLines.push(line)}),
    extendApi: options.extendApi,
  }).catch(async error => {
    await deleteStorage();
    throw error;
  });
  const client = createHttpClient(server.url);

  return {
    url: server.url,
    context: server.context,
    database: server.context.database,
    /** Sends no bearer token. */
    client,
    clock,
    painter,
    logLines,
    async createDevice() {
      const {id, token} = (await client.post('/devices', {})).data;
      return {id, token, walletId: await getWalletId(server.context.database, id), client: createHttpClient(server.url, token)};
    },
    async stop() {
      await server.stop();
      await deleteStorage();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestDevice = Awaited<ReturnType<TestServer['createDevice']>>;
