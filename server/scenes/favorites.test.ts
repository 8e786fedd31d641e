import {afterAll, expect, it} from 'vitest';

import {createFundedDevice} from '@veduta/server/testing/sceneFixtures';
import {createScene} from '@veduta/server/testing/sceneRequests';
import {startTestServer} from '@veduta/server/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

it('reports a favorite in the change feed', async () => {
  const device = await createFundedDevice(server);
  const {id} = await createScene(device);
  const {cursor} = (await device.client.get('/scenes/changes')).data;
  await device.client.put(`/scenes/${id}/favorite`, {isFavorite: true});
  expect((await device.client.get('/scenes/changes', {params: {cursor}})).data.scenes).toMatchObject([{id, isFavorite: true}]);
});

it("refuses to mark another wallet's scene", async () => {
  const {id} = await createScene(await createFundedDevice(server));
  const {client} = await server.createDevice();
  expect((await client.put(`/scenes/${id}/favorite`, {isFavorite: true})).status).toBe(404);
});
