import {randomUUID} from 'node:crypto';

import fc from 'fast-check';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {MAX_LIMIT} from '@veduta/server/settings';
import {createFundedDevice, startPausedJob} from '@veduta/server/testing/sceneFixtures';
import {createScene, joinWallet, waitForSceneStatus} from '@veduta/server/testing/sceneRequests';
import {startTestServer, type TestServer} from '@veduta/server/testing/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({settings: {MAX_RESTORES_PER_ADDRESS_PER_HOUR: MAX_LIMIT, MAX_NEW_DEVICES_PER_ADDRESS_PER_HOUR: MAX_LIMIT}});
});
afterAll(() => server.stop());

const getPage = async (device, params = {}) => (await device.client.get('/scenes', {params})).data;
const getChanges = async (device, params = {}) => (await device.client.get('/scenes/changes', {params})).data;
const listIds = scenes => scenes.map(scene => scene.id);

describe('GET /scenes', () => {
  it('pages newest first, also through scenes of the same instant', async () => {
    const device = await createFundedDevice(server);
    const olderScenes = [await createScene(device), await createScene(device), await createScene(device)];
    server.clock.advanceSeconds(1);
    const newestScene = await createScene(device);

    const firstPage = await getPage(device, {limit: 2});
    const secondPage = await getPage(device, {limit: 2, cursor: firstPage.nextCursor});
    expect(listIds([...firstPage.scenes, ...secondPage.scenes])).toEqual(listIds([newestScene, ...olderScenes.reverse()]));
    expect(secondPage.nextCursor).toBeNull();
  });

  it("continues after the cursor's scene is deleted", async () => {
    const device = await createFundedDevice(server);
    const [older, newer] = [await createScene(device), await createScene(device)];
    const {nextCursor} = await getPage(device, {limit: 1});
    await device.client.delete(`/scenes/${newer.id}`);
    expect(listIds((await getPage(device, {cursor: nextCursor})).scenes)).toEqual([older.id]);
  });
});

describe.each(['/scenes', '/scenes/changes'])('GET %s', path => {
  it("omits other wallets' scenes", async () => {
    await createScene(await createFundedDevice(server));
    const device = await server.createDevice();
    expect((await device.client.get(path)).data.scenes).toEqual([]);
  });

  it.each([{cursor: "1'; select"}, {cursor: `${'9'.repeat(30)}.1`}, {limit: 0}, {limit: 501}])('refuses the query %j', async params => {
    const device = await server.createDevice();
    expect(await device.client.get(path, {params})).toMatchObject({status: 400, data: {code: 'invalid_request'}});
  });
});

describe('GET /scenes/changes', () => {
  it('is empty when nothing has changed', async () => {
    const device = await createFundedDevice(server);
    await createScene(device);
    const {cursor} = await getChanges(device);
    expect(await getChanges(device, {cursor})).toEqual({scenes: [], deletedIds: [], isReset: false, hasMore: false, cursor});
  });

  it('lists a job that finished after the cursor', async () => {
    const device = await createFundedDevice(server);
    const job = await startPausedJob(server, device);
    const {cursor} = await getChanges(device);
    job.resumePainter();
    const doneScene = await waitForSceneStatus(device, job.id, 'done');
    expect((await getChanges(device, {cursor})).scenes).toEqual([doneScene]);
  });

  /** Applies one page of the feed to a client's copy of the gallery. */
  async function syncPage(device, replica) {
    const changes = await getChanges(device, {cursor: replica.cursor, limit: 2});
    const keptIds = changes.isReset ? [] : replica.ids.filter(id => !changes.deletedIds.includes(id));
    Object.assign(replica, {cursor: changes.cursor, ids: [...new Set([...keptIds, ...listIds(changes.scenes)])], hasMore: changes.hasMore});
  }

  const OPERATIONS = {
    create: device => createScene(device),
    deleteOldest: async device => device.client.delete(`/scenes/${(await getPage(device)).scenes.at(-1)?.id}`),
    purge: device => device.client.post('/purge', {id: randomUUID()}),
    syncPage: (device, _otherDevice, replica) => syncPage(device, replica),
    restoreOtherWallet: (device, otherDevice) => joinWallet(device, otherDevice),
    receiveOtherWallet: (device, otherDevice) => joinWallet(otherDevice, device),
  };

  it('brings a client to the same scenes as the list, after any operations', async () => {
    const operationNames = fc.array(fc.constantFrom('create', 'create', 'syncPage', ...Object.keys(OPERATIONS)), {minLength: 6, maxLength: 14});
    const property = fc.asyncProperty(operationNames, async names => {
      const [device, otherDevice] = [await createFundedDevice(server), await createFundedDevice(server)];
      await createScene(otherDevice);
      const replica = {ids: [], cursor: undefined, hasMore: false};
      for (const name of names) {
        await OPERATIONS[name](device, otherDevice, replica);
      }
      do {
        await syncPage(device, replica);
      } while (replica.hasMore);
      expect(replica.ids.sort()).toEqual(listIds((await getPage(device)).scenes).sort());
    });
    await fc.assert(property, {numRuns: 15});
  });
});
