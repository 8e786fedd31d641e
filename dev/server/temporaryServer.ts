import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createDatabase, dropDatabase, generateDatabaseUrl} from '@veduta/dev/server/provision';
import {type DevServerOptions, startDevServer} from '@veduta/dev/server/startDevServer';
import {MAX_LIMIT, settingsSchema} from '@veduta/server/settings';
import type {RunningServer} from '@veduta/server/startServer';

const USAGE_LIMIT_NAMES = Object.keys(settingsSchema.shape).filter(name => /^MAX_.+_PER_/.test(name));

/** Settings that lift every per-address, per-device, per-wallet and per-worker limit. */
const RAISED_LIMITS = Object.fromEntries(USAGE_LIMIT_NAMES.map(name => [name, String(MAX_LIMIT)]));
/** Tests and benchmarks share the machine, and their first real job also starts Chromium. */
export const RAISED_TIMEOUTS = {IMAGE_TIMEOUT_SECONDS: '180', VIDEO_TIMEOUT_SECONDS: '180'};

/** Starts the dev server on a free port with raised limits, and with a database and a file directory that `stop` deletes. */
export async function startTemporaryServer(options: Partial<DevServerOptions> = {}): Promise<RunningServer> {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl);
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'veduta-files-'));

  async function deleteStorage(): Promise<void> {
    await dropDatabase(databaseUrl);
    await rm(filesDirectory, {recursive: true, force: true});
  }

  try {
    const defaults = {...RAISED_LIMITS, ...RAISED_TIMEOUTS, PORT: '0', CHROMIUM_PATH: process.env.CHROMIUM_PATH};
    const server = await startDevServer({...options, environment: {...defaults, ...options.environment, DATABASE_URL: databaseUrl, FILES_DIR: filesDirectory}});
    return {...server, stop: () => server.stop().finally(deleteStorage)};
  } catch (error) {
    await deleteStorage();
    throw error;
  }
}
