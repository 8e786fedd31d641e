import {type ChildProcess, type ChildProcessWithoutNullStreams, spawn} from 'node:child_process';
import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';

import {createDatabase, dropDatabase, generateDatabaseUrl} from '@veduta/dev/server/provision';
import {addPackCredits} from '@veduta/server/credits/testing/addPackCredits';
import {openDatabase} from '@veduta/server/database/database';
import {getWalletId} from '@veduta/server/devices/deviceStore';
import {createLogger} from '@veduta/server/logger';
import {MAX_LIMIT} from '@veduta/server/settings';
import {createHttpClient} from '@veduta/server/testing/httpClient';

export const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../server/dist');

/** The release server requires these settings. A check that requests weather replaces them, so the address is never contacted. */
const WEATHERKIT_SETTINGS = {
  WEATHERKIT_URL: 'https://weatherkit.invalid',
  WEATHERKIT_TEAM_ID: 'TEAM',
  WEATHERKIT_SERVICE_ID: 'service',
  WEATHERKIT_KEY_ID: 'KEY',
  WEATHERKIT_PRIVATE_KEY: generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey.export({format: 'pem', type: 'pkcs8'}).toString(),
};

export interface ServerProcess {
  url: string;
  child: ChildProcess;
}

/** Sends `signal` to a process that a deployment started, and returns its exit code. */
export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals) {
  if (child.kill(signal)) {
    await once(child, 'exit');
  }
  return child.exitCode;
}

/** Resolves to the server's URL once it logs that it is ready. Rejects with its standard error if it exits first. */
function waitForReadiness(child: ChildProcessWithoutNullStreams) {
  return new Promise<string>((resolve, reject) => {
    let errorOutput = '';
    child.stderr.on('data', chunk => (errorOutput += chunk));
    child.on('close', exitCode => reject(new Error(`Exit code ${exitCode}: ${errorOutput}`)));
    createInterface(child.stdout).on('line', line => {
      const {msg, url} = JSON.parse(line);
      if (msg === 'Server ready') {
        resolve(url);
      } else if (msg === 'Uncaught exception') {
        process.stderr.write(`${line}\n`);
      }
    });
  });
}

/** An empty database and a temporary directory, on which release server processes run over loopback. */
export async function createDeployment(releaseDirectory = BUILD_DIRECTORY) {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl);
  const database = openDatabase({DATABASE_TIMEOUT_SECONDS: 600, DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: 4}, createLogger('silent'));
  const directory = await mkdtemp(path.join(tmpdir(), 'veduta-'));
  const filesDirectory = path.join(directory, 'files');
  const children: ChildProcess[] = [];

  const {PATH, HOME, CHROMIUM_PATH, PGPASSWORD} = process.env;
  const environment = {
    ...WEATHERKIT_SETTINGS,
    PATH,
    HOME,
    CHROMIUM_PATH,
    PGPASSWORD,
    // Chromium's profile goes here, so that its processes have this directory in their command lines.
    TMPDIR: directory,
    DATABASE_URL: databaseUrl,
    FILES_DIR: filesDirectory,
    PORT: '0',
    MAX_WEATHER_FETCHES_PER_ADDRESS_PER_DAY: String(MAX_LIMIT),
    MAX_REQUESTS_PER_DEVICE_PER_MINUTE: String(MAX_LIMIT),
    MAX_REQUESTS_PER_ADDRESS_PER_MINUTE: String(MAX_LIMIT),
  };

  return {
    database,
    databaseUrl,
    directory,
    filesDirectory,

    async startProcess(settings: Record<string, string> = {}): Promise<ServerProcess> {
      const child = spawn(process.execPath, ['lib/main.js'], {cwd: releaseDirectory, env: {...environment, ...settings}});
      children.push(child);
      return {child, url: await waitForReadiness(child)};
    },

    async createFundedDevice(apiUrl: string, credits: number) {
      const {id, token} = (await createHttpClient(apiUrl).post<{id: string; token: string}>('/devices', {})).data;
      await addPackCredits(database, await getWalletId(database, id), credits);
      return {client: createHttpClient(apiUrl, token)};
    },

    async deleteDeployment() {
      await Promise.all(children.map(child => stopProcess(child, 'SIGTERM')));
      await database.$client.end();
      await dropDatabase(databaseUrl);
      await rm(directory, {recursive: true, force: true, maxRetries: 5});
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
