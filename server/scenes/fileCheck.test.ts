import {afterAll, expect, it} from 'vitest';

import {createFundedDevice} from '@veduta/server/testing/sceneFixtures';
import {createScene} from '@veduta/server/testing/sceneRequests';
import {startTestServer} from '@veduta/server/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

async function createDoneScene() {
  const device = await createFundedDevice(server);
  const {id} = await createScene(device);
  return {device, id};
}

const fetchIntactIds = async ({client}, id) => (await client.post('/scenes/file-check', {sceneIds: [id]})).data.intactIds;

it('confirms a stored original', async () => {
  const {device, id} = await createDoneScene();
  expect(await fetchIntactIds(device, id)).toEqual([id]);
});

it('omits a scene whose original is missing', async () => {
  const {device, id} = await createDoneScene();
  await server.context.fileStore.deleteSceneFiles([id]);
  expect(await fetchIntactIds(device, id)).toEqual([]);
});

it('omits a scene whose original is truncated', async () => {
  const {device, id} = await createDoneScene();
  await server.context.fileStore.writeFile(`${id}/original.jpg`, Buffer.from('x'));
  expect(await fetchIntactIds(device, id)).toEqual([]);
});

it("omits another wallet's scene", async () => {
  const {id} = await createDoneScene();
  expect(await fetchIntactIds(await server.createDevice(), id)).toEqual([]);
});
