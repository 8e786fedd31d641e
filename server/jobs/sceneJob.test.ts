import {eq} from 'drizzle-orm';
import {afterAll, beforeAll, describe, expect, it, vi} from 'vitest';

import {failOverdueJobs} from '@veduta/server/jobs/maintenance';
import {scenes} from '@veduta/server/scenes/tables';
import {waitForAbort} from '@veduta/server/testing/mockPainter';
import {createFundedDevice, listStoredSceneIds, startPausedJob, startPeerServer, startServerForTest, waitForEmptyQueue} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, buildVideoRequest, createScene, getCredits, waitForSceneStatus, waitUntil} from '@veduta/server/testing/sceneRequests';
import {startTestServer, type TestServer} from '@veduta/server/testing/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it('refunds a painter error and raises the Pro offer', async () => {
  const device = await createFundedDevice(server);
  server.painter.paintImage.mockRejectedValueOnce(new Error('Blank picture'));
  expect(await createScene(device, buildImageRequest(), 'failed')).toMatchObject({failureReason: 'painter_error', files: null});
  expect(await getCredits(device)).toEqual({total: 20, pendingProOffer: true});
});

it('refunds a job and deletes its partial files when the file store refuses a write', async () => {
  const device = await createFundedDevice(server);
  const {writeFile} = server.context.fileStore;
  vi.spyOn(server.context.fileStore, 'writeFile').mockImplementationOnce(writeFile).mockRejectedValueOnce(new Error('No space left on device'));
  const scene = await createScene(device, buildImageRequest(), 'failed');
  await waitForEmptyQueue(server);
  expect((await getCredits(device)).total).toBe(20);
  expect(await listStoredSceneIds(server)).not.toContain(scene.id);
});

it('paints an image while a video is running', async () => {
  const device = await createFundedDevice(server);
  const parent = await createScene(device);
  await startPausedJob(server, device, buildVideoRequest(parent.id));
  expect((await createScene(device)).status).toBe('done');
});

it('renews the heartbeat of a running job', async () => {
  const job = await startPausedJob(server, await createFundedDevice(server));
  async function readHeartbeatMs() {
    const [scene] = await server.database.select().from(scenes).where(eq(scenes.id, job.id));
    return scene.heartbeatAt.getTime();
  }
  const firstHeartbeatMs = await readHeartbeatMs();
  await waitUntil(async () => expect(await readHeartbeatMs()).toBeGreaterThan(firstHeartbeatMs + 500));
});

describe('the deadline', () => {
  it('has not passed after 179 s', async () => {
    const device = await createFundedDevice(server);
    const job = await startPausedJob(server, device);
    server.clock.advanceSeconds(179);
    await failOverdueJobs(server.context);
    expect((await device.client.get(`/scenes/${job.id}`)).data.status).toBe('running');
  });

  it('is enforced by the API after 180 s, for running and queued jobs', async () => {
    const api = await startServerForTest({settings: {ROLE: 'api'}});
    const worker = await startPeerServer(api, {ROLE: 'worker'});
    const device = await createFundedDevice(api);
    const jobs = [await startPausedJob(worker, device), await createScene(device, buildImageRequest(), 'queued')];
    api.clock.advanceSeconds(180);
    for (const job of jobs) {
      expect((await waitForSceneStatus(device, job.id, 'failed')).failureReason).toBe('timeout');
    }
    expect(await getCredits(device)).toEqual({total: 20, pendingProOffer: true});
  });

  it('frees the runner of a painter that hangs', async () => {
    const device = await createFundedDevice(server);
    server.painter.paintImage.mockImplementationOnce(waitForAbort);
    await createScene(device, buildImageRequest(), 'running');
    server.clock.advanceSeconds(180);
    expect((await createScene(device)).status).toBe('done');
  });
});

it('times out a frozen painter before the deadline', async () => {
  const server = await startServerForTest({settings: {IMAGE_TIMEOUT_SECONDS: 1}});
  server.painter.paintImage.mockImplementationOnce(waitForAbort);
  expect((await createScene(await createFundedDevice(server), buildImageRequest(), 'failed')).failureReason).toBe('timeout');
});
