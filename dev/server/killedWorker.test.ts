import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

import {expect, it, onTestFinished} from 'vitest';

import {expectConsistentLedger} from '@veduta/server/credits/testing/ledgerAssertions';
import {createFundedDevice, startServerForTest} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, createScene, getCredits, waitForSceneStatus} from '@veduta/server/testing/sceneRequests';

it('refunds a job whose worker process is killed', async () => {
  const api = await startServerForTest({settings: {ROLE: 'api'}});
  const {DATABASE_URL, FILES_DIR, JOB_TIMEOUT_SECONDS} = api.context.settings;
  api.clock.setTime(new Date());
  const worker = spawn(process.execPath, ['--import', 'tsx', path.join(import.meta.dirname, 'main.ts'), '--painter', 'hang'], {
    env: {...process.env, DATABASE_URL, FILES_DIR, ROLE: 'worker', PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void worker.kill('SIGKILL'));
  // The worker prints its address once it has started.
  await once(worker.stdout, 'data');
  const device = await createFundedDevice(api, 5);
  const scene = await createScene(device, buildImageRequest(), 'running');

  worker.kill('SIGKILL');
  await once(worker, 'exit');
  api.clock.advanceSeconds(JOB_TIMEOUT_SECONDS);

  expect(await waitForSceneStatus(device, scene.id, 'failed')).toMatchObject({failureReason: 'timeout'});
  expect(await getCredits(device)).toEqual({total: 5, pendingProOffer: true});
  await expectConsistentLedger(api.database);
});
