import {afterEach, beforeEach, describe, expect, it} from 'vitest';

import {dropDatabase} from '@veduta/dev/server/provision';
import {createHttpClient} from '@veduta/server/testing/httpClient';
import responses from '@veduta/server/testing/release1/responses.json';
import {restoreRelease1Dump} from '@veduta/server/testing/release1/restoreDump';
import {buildVideoRequest, createScene, getCredits} from '@veduta/server/testing/sceneRequests';
import {startTestServer} from '@veduta/server/testing/testServer';

describe('a database of release 1.0', () => {
  let databaseUrl, server, device;
  beforeEach(async () => {
    databaseUrl = await restoreRelease1Dump();
    server = await startTestServer({settings: {DATABASE_URL: databaseUrl}});
    server.clock.setTime(responses.time);
    device = {client: createHttpClient(server.url, responses.token)};
  });
  afterEach(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });

  it.each([
    ['/credits', responses.credits],
    ['/credits/ledger', responses.ledger],
    ['/scenes', {scenes: responses.scenes}],
  ])('answers GET %s with every value that release 1.0 returned', async (path, expectedBody) => {
    expect((await device.client.get(path)).data).toMatchObject(expectedBody);
  });

  it('keeps a restored device in its wallet', async () => {
    const {data} = await createHttpClient(server.url, responses.restoredDeviceToken).get('/credits');
    expect(data.purchaseUserId).toBe(responses.credits.purchaseUserId);
  });

  it('continues the change feed from a stored cursor', async () => {
    const {data} = await device.client.get('/scenes/changes', {params: {cursor: responses.changeCursor}});
    expect(data).toMatchObject({scenes: [], deletedIds: [], isReset: false});
  });

  it('keeps its tombstones', async () => {
    expect((await device.client.get('/scenes/changes')).data.deletedIds).toEqual([responses.deletedSceneId]);
  });

  it('accepts its recovery codes', async () => {
    const {client} = await server.createDevice();
    const {data} = await client.post('/purchases/restore', {recoveryCode: responses.recoveryCode});
    expect(data).toMatchObject({outcome: 'restored', credits: responses.credits});
  });

  it('shows a device the same recovery code', async () => {
    expect((await device.client.post('/credits/recovery-code', {})).data.recoveryCode).toBe(responses.recoveryCode);
  });

  it("gives a stored video its parent's time", async () => {
    const video = responses.scenes.find(({kind}) => kind === 'video');
    const parent = responses.scenes.find(({id}) => id === video.parentSceneId);
    expect((await device.client.get(`/scenes/${video.id}`)).data.parentCreatedAt).toBe(parent.createdAt);
  });

  it('does not repeat a completed purge', async () => {
    const purgedDevice = {client: createHttpClient(server.url, responses.purge.token)};
    const scene = await createScene(purgedDevice);
    await purgedDevice.client.post('/purge', {id: responses.purge.id});
    expect((await purgedDevice.client.get(`/scenes/${scene.id}`)).status).toBe(200);
  });

  it('charges a new scene to the stored balance', async () => {
    const {subscription, pack} = responses.credits.balance;
    await createScene(device);
    expect((await getCredits(device)).total).toBe(subscription + pack - 1);
  });

  it('animates a stored image', async () => {
    const image = responses.scenes.find(({kind, status}) => kind === 'image' && status === 'done');
    await createScene(device, buildVideoRequest(image.id));
    expect(server.painter.paintVideo.mock.lastCall[0].brief).toMatchObject({style: image.style, place: {id: image.place.id}});
  });
});
