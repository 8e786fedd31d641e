import {randomUUID} from 'node:crypto';

import {afterAll, beforeAll, expect, it, vi} from 'vitest';

import {cleanFileStore} from '@veduta/server/scenes/fileCleaner';
import {createFundedDevice, listStoredSceneIds, startPausedJob, startPeerServer, startServerForTest} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, createScene, waitUntil} from '@veduta/server/testing/sceneRequests';
import {startTestServer, type TestServer} from '@veduta/server/testing/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({settings: {CLEANUP_INTERVAL_SECONDS: 1}});
});
afterAll(() => server.stop());

const writePreview = prefix => server.context.fileStore.writeFile(`${prefix}/preview.jpg`, Buffer.from('preview'));

it('retries on its timer a deletion that the file store refused', async () => {
  const device = await createFundedDevice(server);
  const scene = await createScene(device);
  const deletion = vi.spyOn(server.context.fileStore, 'deleteSceneFiles').mockRejectedValue(new Error('Read-only file system'));
  expect((await device.client.delete(`/scenes/${scene.id}`)).status).toBe(204);
  expect(await listStoredSceneIds(server)).toContain(scene.id);
  deletion.mockRestore();
  await waitUntil(async () => expect(await listStoredSceneIds(server)).not.toContain(scene.id));
});

it('deletes a file that was written after its job failed', async () => {
  server.painter.paintImage.mockRejectedValueOnce(new Error('Blank picture'));
  const scene = await createScene(await createFundedDevice(server), buildImageRequest(), 'failed');
  await waitUntil(() => writePreview(scene.id));
  await cleanFileStore(server.context);
  expect(await listStoredSceneIds(server)).not.toContain(scene.id);
});

it.each([
  ['a done scene', async () => (await createScene(await createFundedDevice(server))).id],
  ['a running job', async () => (await startPausedJob(server, await createFundedDevice(server))).id],
  ['an id that the database has never seen', async () => randomUUID()],
  ['another program', async () => 'lost+found'],
])('keeps the files of %s', async (_name, createPrefix) => {
  const prefix = await createPrefix();
  await writePreview(prefix);
  await cleanFileStore(server.context);
  expect(await listStoredSceneIds(server)).toContain(prefix);
});

it('queues one storage cleanup for two APIs', async () => {
  const api = await startServerForTest({settings: {ROLE: 'api'}});
  await startPeerServer(api);
  const {rows} = await api.database.$client.query('select task_identifier from graphile_worker.jobs');
  expect(rows).toEqual([{task_identifier: 'cleanStorage'}]);
});
