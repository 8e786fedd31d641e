import {sql} from 'drizzle-orm';
import {beforeEach, describe, expect, it, vi} from 'vitest';

import {runTransaction} from '@veduta/server/database/database';
import {readJobDurations} from '@veduta/server/jobs/jobDurations';
import {countLiveRunners} from '@veduta/server/jobs/runnerRegistry';
import {jobDurations, runners} from '@veduta/server/jobs/tables';
import {createMockPainter, waitForAbort} from '@veduta/server/testing/mockPainter';
import {createFundedDevice, startPausedJob, startPeerServer, startServerForTest, waitForEmptyQueue} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, buildRecapRequest, buildVideoRequest, createScene, getCredits, waitUntil} from '@veduta/server/testing/sceneRequests';
import {startTestServer} from '@veduta/server/testing/testServer';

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

describe('a queue of Standard images that take 30 s each', () => {
  let server, firstDevice;
  beforeEach(async () => {
    server = await startTestServer();
    await server.database.insert(jobDurations).values({type: 'standard', seconds: 30});
    firstDevice = await createFundedDevice(server);
    server.painter.paintImage.mockImplementation(waitForAbort);
    await createScene(firstDevice, buildImageRequest(), 'running');
    return () => {
      server.clock.advanceSeconds(180);
      return server.stop();
    };
  });

  async function postFromNewWallets(walletCount) {
    const responses = [];
    for (let index = 0; index < walletCount; index++) {
      responses.push(await (await createFundedDevice(server)).client.post('/scenes', buildImageRequest()));
    }
    return responses;
  }

  it('reports the expected wait of each job', async () => {
    expect((await postFromNewWallets(3)).map(({data}) => data.expectedWaitSeconds)).toEqual([30, 60, 90]);
  });

  it('says when to retry a job that could miss its deadline', async () => {
    expect((await postFromNewWallets(4)).at(-1)).toMatchObject({data: {code: 'queue_full'}, headers: {'retry-after': '13'}});
  });

  it('keeps its second half for wallets without a job', async () => {
    await createScene(firstDevice, buildImageRequest(), 'queued');
    const responses = [await firstDevice.client.post('/scenes', buildImageRequest()), ...(await postFromNewWallets(1))];
    expect(responses.map(({status}) => status)).toEqual([503, 201]);
  });
});

it("runs a wallet's first job before another wallet's second", async () => {
  const server = await startServerForTest();
  const busyDevice = await createFundedDevice(server);
  const otherDevice = await createFundedDevice(server);
  const {resumePainter} = await startPausedJob(server, busyDevice);
  await busyDevice.client.post('/scenes', buildImageRequest({style: 'pixel'}));
  await otherDevice.client.post('/scenes', buildImageRequest({style: 'papercut'}));
  resumePainter();
  await waitForEmptyQueue(server);
  expect(server.painter.paintImage.mock.calls.map(([brief]) => brief.style)).toEqual(['miniature', 'papercut', 'pixel']);
});

it('moves an estimate toward the measured time', async () => {
  const server = await startServerForTest();
  await server.database.insert(jobDurations).values({type: 'standard', seconds: 1000});
  await createScene(await createFundedDevice(server));
  expect((await readJobDurations(server.database)).standard).toBeCloseTo(750, -2);
});

it("refuses a job while another process holds the queue's lock", async () => {
  const server = await startServerForTest();
  const device = await createFundedDevice(server);
  const response = await runTransaction(server.database, async transaction => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('queue:image'))`);
    return device.client.post('/scenes', buildImageRequest());
  });
  expect(response.data.code).toBe('queue_full');
});

describe('with a full file store', () => {
  async function startWithFullStore() {
    const server = await startServerForTest();
    vi.spyOn(server.context.fileStore, 'canWrite').mockResolvedValue(false);
    return server;
  }

  it('a worker adds no capacity', async () => {
    const server = await startWithFullStore();
    await waitUntil(async () => expect(await countLiveRunners(server.database, 'image')).toBe(0));
  });

  it('the health check fails', async () => {
    const server = await startWithFullStore();
    expect((await server.client.get('/health')).data.message).toBe('The file store is full or unreachable.');
  });
});
