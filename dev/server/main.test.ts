import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {text} from 'node:stream/consumers';

import {expect, it, onTestFinished} from 'vitest';

import {dropDatabase, generateDatabaseUrl} from '@veduta/dev/server/provision';
import {createHttpClient} from '@veduta/server/testing/httpClient';
import {createFundedDevice, startServerForTest} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, createScene, getCredits, waitForSceneStatus} from '@veduta/server/testing/sceneRequests';

function spawnDevServer(cliArguments, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', path.join(import.meta.dirname, 'main.ts'), ...cliArguments], {env: {...process.env, PORT: '0', ...environment}});
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function readApiUrl(child) {
  const [output] = await once(child.stdout, 'data');
  return String(output).match(/^The API is at (\S+)/)[1];
}

it('creates a missing database, prints its address and stops on Ctrl-C', async () => {
  const FILES_DIR = await mkdtemp(path.join(tmpdir(), 'veduta-files-'));
  onTestFinished(() => rm(FILES_DIR, {recursive: true}));
  const DATABASE_URL = generateDatabaseUrl();
  onTestFinished(() => dropDatabase(DATABASE_URL));
  const child = spawnDevServer(['--painter', 'quick'], {DATABASE_URL, FILES_DIR});

  expect((await createHttpClient(await readApiUrl(child)).post('/devices', {})).status).toBe(201);
  child.kill('SIGINT');
  expect(await once(child, 'exit')).toEqual([0, null]);
});

it('prints one line with the fix when Chromium is missing', async () => {
  const child = spawnDevServer(['--storage', 'temporary'], {CHROMIUM_PATH: path.join(import.meta.dirname, 'missing')});
  expect(await text(child.stderr)).toMatch(/^CHROMIUM_PATH is .+\n$/);
});

it('refunds the job of a killed worker 30 s after its last heartbeat, while another worker paints the queued one', async () => {
  const api = await startServerForTest({settings: {ROLE: 'api'}});
  api.clock.setTime(new Date());
  const {DATABASE_URL, FILES_DIR} = api.context.settings;
  const worker = spawnDevServer(['--painter', 'hang'], {ROLE: 'worker', DATABASE_URL, FILES_DIR});
  await readApiUrl(worker);
  const device = await createFundedDevice(api);
  const runningScene = await createScene(device, buildImageRequest(), 'running');
  const queuedScene = await createScene(device, buildImageRequest(), 'queued');

  worker.kill('SIGKILL');
  await startServerForTest({settings: {ROLE: 'worker', DATABASE_URL, FILES_DIR}, services: {clock: api.clock}});
  await waitForSceneStatus(device, queuedScene.id, 'done');
  await api.database.$client.query("update scenes set heartbeat_at = heartbeat_at - interval '30 seconds'");

  await waitForSceneStatus(device, runningScene.id, 'failed');
  expect(await getCredits(device)).toEqual({total: 19, pendingProOffer: true});
});
