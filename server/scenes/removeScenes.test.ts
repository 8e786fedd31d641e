import {randomUUID} from 'node:crypto';

import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createFundedDevice, listStoredSceneIds, startPausedJob, waitForEmptyQueue} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, buildRecapRequest, buildVideoRequest, createScene, getCredits, waitForSceneStatus, waitUntil} from '@veduta/server/testing/sceneRequests';
import {startTestServer, type TestServer} from '@veduta/server/testing/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const cancelScene = (device, sceneId) => device.client.post(`/scenes/${sceneId}/cancel`);
const deleteScene = (device, sceneId) => device.client.delete(`/scenes/${sceneId}`);
const purgeWallet = device => device.client.post('/purge', {id: randomUUID()});
const getScene = (device, sceneId) => device.client.get(`/scenes/${sceneId}`);

describe.each([
  ['cancel', cancelScene],
  ['delete', deleteScene],
  ['purge', purgeWallet],
])('%s of a running job', (_name, removeScene) => {
  async function removeRunningJob() {
    const device = await createFundedDevice(server);
    const job = await startPausedJob(server, device);
    await removeScene(device, job.id);
    job.resumePainter();
    await waitForEmptyQueue(server);
    return {device, job};
  }

  it('refunds without the Pro offer, although the painter finishes', async () => {
    const {device} = await removeRunningJob();
    expect(await getCredits(device)).toEqual({total: 20, pendingProOffer: false});
  });

  it('leaves no files', async () => {
    const {job} = await removeRunningJob();
    expect(await listStoredSceneIds(server)).not.toContain(job.id);
  });

  it('keeps a repeated request from holding again', async () => {
    const {device, job} = await removeRunningJob();
    await device.client.post('/scenes', buildImageRequest({id: job.id}));
    expect((await getCredits(device)).total).toBe(20);
  });
});

it.each([
  ['get', getScene],
  ['cancel', cancelScene],
  ['delete', deleteScene],
])("%s of another wallet's scene is a 404 and changes nothing", async (_name, sendRequest) => {
  const owner = await createFundedDevice(server);
  const job = await startPausedJob(server, owner);
  expect((await sendRequest(await server.createDevice(), job.id)).status).toBe(404);
  expect((await getScene(owner, job.id)).data.status).toBe('running');
});

describe('cancel', () => {
  it('aborts the painter', async () => {
    const device = await createFundedDevice(server);
    const job = await startPausedJob(server, device);
    expect((await cancelScene(device, job.id)).data).toMatchObject({status: 'failed', failureReason: 'cancelled'});
    await waitUntil(() => expect(job.signal.aborted).toBe(true));
  });

  it('keeps a queued job from being painted', async () => {
    const device = await createFundedDevice(server);
    const runningJob = await startPausedJob(server, device);
    const queuedScene = await createScene(device, buildImageRequest(), 'queued');
    await cancelScene(device, queuedScene.id);
    server.painter.paintImage.mockClear();
    runningJob.resumePainter();
    await waitForEmptyQueue(server);
    expect(server.painter.paintImage).not.toHaveBeenCalled();
  });

  it('leaves a done scene, its files and its cost', async () => {
    const device = await createFundedDevice(server);
    const scene = await createScene(device);
    expect((await cancelScene(device, scene.id)).data).toEqual(scene);
    expect(await listStoredSceneIds(server)).toContain(scene.id);
    expect((await getCredits(device)).total).toBe(19);
  });

  it('blocks an id whose request arrives later', async () => {
    const device = await createFundedDevice(server);
    const request = buildImageRequest();
    expect((await cancelScene(device, request.id)).status).toBe(204);
    expect(await device.client.post('/scenes', request)).toMatchObject({status: 410, data: {code: 'scene_deleted'}});
  });
});

describe('delete', () => {
  it('removes a done scene and its files, without a refund', async () => {
    const device = await createFundedDevice(server);
    const scene = await createScene(device);
    await deleteScene(device, scene.id);
    expect((await getScene(device, scene.id)).status).toBe(404);
    expect((await server.client.get(scene.files.original)).status).toBe(404);
    expect((await getCredits(device)).total).toBe(19);
  });

  it('succeeds when repeated', async () => {
    const device = await createFundedDevice(server);
    const scene = await createScene(device);
    await deleteScene(device, scene.id);
    expect((await deleteScene(device, scene.id)).status).toBe(204);
  });

  it("lets a video of the scene finish, from the video's own copy", async () => {
    const device = await createFundedDevice(server);
    const parent = await createScene(device);
    const runningVideo = await startPausedJob(server, device, buildVideoRequest(parent.id));
    const queuedVideo = await createScene(device, buildVideoRequest(parent.id), 'queued');
    await deleteScene(device, parent.id);
    runningVideo.resumePainter();
    expect(await waitForSceneStatus(device, queuedVideo.id, 'done')).toMatchObject({parentSceneId: parent.id});
  });

  it("keeps the scene's files until an open recap has used them", async () => {
    const device = await createFundedDevice(server);
    const [first, second] = [await createScene(device), await createScene(device)];
    const recap = await startPausedJob(server, device, buildRecapRequest([first.id, second.id]));
    await deleteScene(device, first.id);
    recap.resumePainter();
    await waitForEmptyQueue(server);
    expect((await getScene(device, recap.id)).data.status).toBe('done');
    const storedIds = await listStoredSceneIds(server);
    expect([first, second, recap].map(scene => storedIds.includes(scene.id))).toEqual([false, true, true]);
  });
});
