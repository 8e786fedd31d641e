import {sql} from 'drizzle-orm';
import {expect, it} from 'vitest';

import {runners} from '@veduta/server/jobs/tables';
import {createMockPainter} from '@veduta/server/testing/mockPainter';
import {createFundedDevice, startPausedJob, startPeerServer, startServerForTest} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, buildRecapRequest, buildVideoRequest, createScene, getCredits} from '@veduta/server/testing/sceneRequests';

it("refuses a job past the wallet's limit of open jobs, before any hold", async () => {
  const server = await startServerForTest({settings: {MAX_OPEN_JOBS_PER_WALLET: 1}});
  const device = await createFundedDevice(server);
  await startPausedJob(server, device);
  expect(await device.client.post('/scenes', buildImageRequest())).toMatchObject({status: 429, data: {code: 'too_many_jobs'}});
  expect((await getCredits(device)).total).toBe(19);
});

it('fills the queue exactly when many wallets post at once, and holds nothing for the rest', async () => {
  const server = await startServerForTest({settings: {MAX_IMAGE_JOBS_PER_WORKER: 3}});
  await startPausedJob(server, await createFundedDevice(server));
  const devices = await Promise.all(Array.from({length: 5}, () => createFundedDevice(server)));
  const outcomes = await Promise.all(
    devices.map(async device => {
      const {data} = await device.client.post('/scenes', buildImageRequest());
      return `${data.code ?? data.status} ${(await getCredits(device)).total}`;
    }),
  );
  expect(outcomes.sort()).toEqual(['queue_full 20', 'queue_full 20', 'queue_full 20', 'queued 19', 'queued 19']);
});

it('gains capacity from a second worker', async () => {
  const server = await startServerForTest({settings: {MAX_IMAGE_JOBS_PER_WORKER: 1}});
  const device = await createFundedDevice(server);
  await startPausedJob(server, device);
  await startPeerServer(server, {ROLE: 'worker'});
  expect((await createScene(device)).status).toBe('done');
});

it('gains no capacity from a worker whose heartbeat has stopped', async () => {
  const server = await startServerForTest({settings: {ROLE: 'api'}});
  const device = await createFundedDevice(server);
  await server.database.insert(runners).values({id: crypto.randomUUID(), queueName: 'image', heartbeatAt: sql`now() - interval '31 seconds'`});
  expect(await device.client.post('/scenes', buildImageRequest())).toMatchObject({status: 503, data: {code: 'queue_full'}});
});

it('paints images but refuses videos and recaps, before any hold, without an H.264 encoder', async () => {
  const painter = createMockPainter();
  painter.canEncodeVideo.mockResolvedValue(false);
  const server = await startServerForTest({services: {createPainter: async () => painter}});
  const device = await createFundedDevice(server);
  const [first, second] = [await createScene(device), await createScene(device)];
  for (const request of [buildVideoRequest(first.id), buildRecapRequest([first.id, second.id])]) {
    expect(await device.client.post('/scenes', request)).toMatchObject({status: 503, data: {code: 'video_unavailable'}});
  }
  expect(await getCredits(device)).toEqual({total: 18, pendingProOffer: false});
});
