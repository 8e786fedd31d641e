import {randomUUID} from 'node:crypto';

import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createFundedDevice, dumpDatabase, listStoredSceneIds, startPausedJob} from '@veduta/server/testing/sceneFixtures';
import {buildRecapRequest, buildVideoRequest, createScene, getCredits, joinWallet, waitUntil} from '@veduta/server/testing/sceneRequests';
import {startTestServer, type TestServer} from '@veduta/server/testing/testServer';

let server: TestServer;

const purgeWallet = (device, body = {}) => device.client.post('/purge', {id: randomUUID(), ...body});
const listSceneIds = async device => (await device.client.get('/scenes')).data.scenes.map(scene => scene.id);
const getChanges = async (device, params = {}) => (await device.client.get('/scenes/changes', {params})).data;

function useOwnServer() {
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());
}

describe('a purged wallet', () => {
  useOwnServer();

  /** Purges a wallet that has a push token, a deleted scene and an open recap. Returns the ids of all its scenes. */
  async function purgeBusyWallet() {
    const device = await createFundedDevice(server);
    await device.client.put('/devices/me/push', {language: 'fr', pushToken: 'push-token'});
    const images = [await createScene(device), await createScene(device)];
    const video = await createScene(device, buildVideoRequest(images[0].id));
    const recap = await startPausedJob(server, device, buildRecapRequest(images.map(image => image.id)));
    await device.client.delete(`/scenes/${images[1].id}`);
    await purgeWallet(device);
    return [...images, video, recap].map(scene => scene.id);
  }

  it('leaves no place, caption or push token in the database', async () => {
    await purgeBusyWallet();
    expect(await dumpDatabase(server)).not.toMatch(/Paris|April|push-token/);
  });

  it("leaves a scene's id in one row", async () => {
    const sceneIds = await purgeBusyWallet();
    const dump = await dumpDatabase(server);
    expect(sceneIds.map(id => dump.match(new RegExp(id, 'g')).length)).toEqual([1, 1, 1, 1]);
  });

  it('leaves no tombstone that names the wallet', async () => {
    await purgeBusyWallet();
    const {rows} = await server.database.$client.query('select distinct wallet_id from deleted_scenes');
    expect(rows).toEqual([{wallet_id: null}]);
  });

  it('leaves no files', async () => {
    await purgeBusyWallet();
    await waitUntil(async () => expect(await listStoredSceneIds(server)).toEqual([]));
  });
});

describe('POST /purge', () => {
  useOwnServer();

  it("leaves other wallets' scenes", async () => {
    const otherDevice = await createFundedDevice(server);
    const scene = await createScene(otherDevice);
    await purgeWallet(await server.createDevice());
    expect((await server.client.get(scene.files.original)).status).toBe(200);
  });

  it('runs although another device has used the same id', async () => {
    const id = randomUUID();
    await purgeWallet(await server.createDevice(), {id});
    const device = await createFundedDevice(server);
    await createScene(device);
    await purgeWallet(device, {id});
    expect(await listSceneIds(device)).toEqual([]);
  });

  it('runs once per id', async () => {
    const device = await createFundedDevice(server);
    const id = randomUUID();
    await purgeWallet(device, {id});
    const laterScene = await createScene(device);
    await purgeWallet(device, {id});
    expect(await listSceneIds(device)).toEqual([laterScene.id]);
  });

  it('spares only the scenes made after it was ordered', async () => {
    const device = await createFundedDevice(server);
    await createScene(device);
    server.clock.advanceSeconds(60);
    const laterScene = await createScene(device);
    await purgeWallet(device, {elapsedSeconds: 30});
    expect(await listSceneIds(device)).toEqual([laterScene.id]);
  });

  it('spares older scenes that a restore brought in after it was ordered', async () => {
    const [device, joiningDevice] = [await server.createDevice(), await createFundedDevice(server)];
    const scene = await createScene(joiningDevice);
    server.clock.advanceSeconds(60);
    await joinWallet(joiningDevice, device);
    await purgeWallet(device, {elapsedSeconds: 30});
    expect(await listSceneIds(joiningDevice)).toEqual([scene.id]);
  });

  it('leaves the hold of a spared job refundable', async () => {
    const device = await createFundedDevice(server);
    const job = await startPausedJob(server, device);
    await purgeWallet(device, {elapsedSeconds: 30});
    expect((await getCredits(device)).total).toBe(19);
    await device.client.post(`/scenes/${job.id}/cancel`);
    expect((await getCredits(device)).total).toBe(20);
  });

  it("marks the time of the order in another device's change feed", async () => {
    const [device, otherDevice] = [await server.createDevice(), await server.createDevice()];
    await joinWallet(otherDevice, device);
    const {cursor} = await getChanges(otherDevice);
    const purgedBefore = server.clock.now().toISOString();
    server.clock.advanceSeconds(30);
    await purgeWallet(device, {elapsedSeconds: 30});
    expect(await getChanges(otherDevice, {cursor})).toMatchObject({isReset: true, purgedBefore});
  });

  it('marks nothing for a device that joins afterwards', async () => {
    const [device, laterDevice] = [await server.createDevice(), await server.createDevice()];
    await purgeWallet(device);
    await joinWallet(laterDevice, device);
    expect(await getChanges(laterDevice)).not.toHaveProperty('purgedBefore');
  });

  it.each([-1, 1e300, 'soon'])('refuses elapsedSeconds %s', async elapsedSeconds => {
    expect(await purgeWallet(await server.createDevice(), {elapsedSeconds})).toMatchObject({status: 400, data: {code: 'invalid_request'}});
  });
});
