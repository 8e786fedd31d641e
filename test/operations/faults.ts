import {mkdir, rename, symlink, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

import {systemClock} from '@veduta/domain/time';
import {startDatabaseProxy} from '@veduta/server/testing/databaseProxy';
import {startFakeWeatherKit} from '@veduta/server/weather/testing/fakeWeatherKit';
import {type Deployment, type ServerProcess, stopProcess} from '@veduta/test/operations/deployment';
import {listProcessTree} from '@veduta/test/operations/processTable';

const WORKER_COUNT = 2;
const OUTAGE_MS = 4000;
/** Command-line markers of Chromium's browser, GPU and renderer processes. */
const CHROMIUM_PROCESS_MARKERS = ['--remote-debugging-pipe', '--type=gpu-process', '--type=renderer'];

/** Starts two APIs and two workers, and returns the faults that can be injected into them. A fault touches nothing outside `deployment`. */
export async function startFaultyCluster(deployment: Deployment) {
  const storedFilesDirectory = path.join(deployment.directory, 'stored');
  const regularFilePath = path.join(deployment.directory, 'regular-file');
  await mkdir(storedFilesDirectory);
  await writeFile(regularFilePath, '');

  /** FILES_DIR is a symbolic link. Pointing it at a regular file makes writes fail even for root, which ignores permissions. */
  async function linkFilesDirectory(target: string) {
    await symlink(target, `${deployment.filesDirectory}.next`);
    await rename(`${deployment.filesDirectory}.next`, deployment.filesDirectory);
  }
  await linkFilesDirectory(storedFilesDirectory);

  const databaseProxy = await startDatabaseProxy(deployment.databaseUrl);
  const weatherKit = await startFakeWeatherKit(systemClock);
  const sharedSettings = {...weatherKit.environment, DATABASE_URL: databaseProxy.url, DATABASE_TIMEOUT_SECONDS: '5', CLEANUP_INTERVAL_SECONDS: '20'};
  const startProcess = settings => deployment.startProcess({...sharedSettings, ...settings});
  const startWorker = () => startProcess({ROLE: 'worker'});
  const workers: ServerProcess[] = await Promise.all(Array.from({length: WORKER_COUNT}, startWorker));
  let api = await startProcess({ROLE: 'api'});
  const healthyApi = await startProcess({ROLE: 'api'});

  async function killServer({child}: ServerProcess) {
    if (child.exitCode !== null) {
      throw new Error(`Process ${child.pid} exited by itself with code ${child.exitCode}.`);
    }
    await stopProcess(child, 'SIGKILL');
  }

  async function signalChromium(round: number, signal: NodeJS.Signals) {
    const marker = CHROMIUM_PROCESS_MARKERS[round % CHROMIUM_PROCESS_MARKERS.length];
    const workerTree = await listProcessTree(workers[round % WORKER_COUNT].child.pid);
    for (const {id} of workerTree.filter(entry => entry.command.includes(marker))) {
      try {
        process.kill(id, signal);
      } catch (error) {
        if (error.code !== 'ESRCH') throw error;
      }
    }
  }

  const faults = {
    async killWorker(round: number) {
      await killServer(workers[round % WORKER_COUNT]);
      workers[round % WORKER_COUNT] = await startWorker();
    },

    killChromium: (round: number) => signalChromium(round, 'SIGKILL'),

    freezeChromium: (round: number) => signalChromium(round + 1, 'SIGSTOP'),

    async freezeApi() {
      api.child.kill('SIGSTOP');
      await setTimeout(OUTAGE_MS);
      api.child.kill('SIGCONT');
    },

    silenceDatabaseConnections: databaseProxy.silenceConnections,

    async freezeDatabase() {
      databaseProxy.freezeProxy();
      await setTimeout(OUTAGE_MS);
      databaseProxy.resumeProxy();
    },

    async refuseWeatherCalls() {
      weatherKit.state.failures.weather = reply => reply.code(429).header('retry-after', 2).send();
      await setTimeout(OUTAGE_MS);
      weatherKit.reset();
    },

    async killApi() {
      await killServer(api);
      api = await startProcess({ROLE: 'api', PORT: new URL(api.url).port});
    },

    async terminateDatabaseConnections() {
      await deployment.database.$client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
      );
    },

    async refuseFileWrites() {
      await linkFilesDirectory(regularFilePath);
      await setTimeout(OUTAGE_MS);
      await linkFilesDirectory(storedFilesDirectory);
    },
  };

  return {
    apiUrl: api.url,
    /** This API is never killed or frozen. */
    healthyApiUrl: healthyApi.url,
    faults,
    async stopServers() {
      const exitCodes = await Promise.all([api, healthyApi, ...workers].map(({child}) => stopProcess(child, 'SIGTERM')));
      databaseProxy.stopProxy();
      await weatherKit.stop();
      return exitCodes;
    },
  };
}
