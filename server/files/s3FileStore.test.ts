import {randomUUID} from 'node:crypto';

import {expect, it, onTestFinished} from 'vitest';

import {cleanFileStore} from '@veduta/server/scenes/fileCleaner';
import {createFundedDevice, startPausedJob, startPeerServer, startServerForTest, waitForEmptyQueue} from '@veduta/server/testing/sceneFixtures';
import {buildRecapRequest, createScene, waitForSceneStatus} from '@veduta/server/testing/sceneRequests';
import {createTestBucket, TEST_S3_URL} from '@veduta/server/testing/testBucket';

it('lets two APIs and two workers share one S3 bucket', async ({skip}) => {
  skip(!TEST_S3_URL, 'TEST_S3_URL is not set');
  const bucket = await createTestBucket(TEST_S3_URL);
  onTestFinished(bucket.deleteBucket);
  const firstApi = await startServerForTest({settings: {...bucket.settings, ROLE: 'api'}});
  const secondApi = await startPeerServer(firstApi);
  const device = await createFundedDevice(firstApi);

  // The first worker is busy when the second starts, so each paints one image.
  const pausedJob = await startPausedJob(await startPeerServer(firstApi, {ROLE: 'worker'}), device);
  await startPeerServer(firstApi, {ROLE: 'worker'});
  const image = await createScene(device);
  pausedJob.resumePainter();
  await waitForSceneStatus(device, pausedJob.id, 'done');
  const recap = await createScene(device, buildRecapRequest([pausedJob.id, image.id]));

  expect(await bucket.listKeys()).toHaveLength(9);
  expect((await secondApi.client.get(recap.files.original)).data).toMatch(/^April\nDay 1: image \d+\nDay 2: image \d+$/);
  expect(await secondApi.client.get(recap.files.original, {headers: {range: 'bytes=1-4'}})).toMatchObject({status: 206, data: 'pril'});

  await device.client.post('/purge', {id: randomUUID()});
  await waitForEmptyQueue(firstApi);
  expect((await secondApi.client.get(recap.files.original)).status).toBe(404);
  await firstApi.context.fileStore.writeFile(`${image.id}/preview.jpg`, Buffer.from('late write'));
  await cleanFileStore(secondApi.context);
  expect(await bucket.listKeys()).toEqual([]);
});
