import {restoreWallet} from '@veduta/app/credits/restore';
import {deleteAllData} from '@veduta/app/runtime/deleteAllData';
import {buildSubmission, listNotices, listSceneIds, loadSceneRuntime, stallNextRequest, waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {TEST_NOW} from '@veduta/app/testing/testServices';
import {addTestCity} from '@veduta/app/weather/testing/cities';
import {ApiError} from '@veduta/domain/apiError';
import {buildScene} from '@veduta/domain/testing/buildScene';

const scene = buildScene();

describe('deleteScene', () => {
  test('keeps the file of a video that was made from the scene', async () => {
    const video = buildScene({kind: 'video', parentSceneId: scene.id});
    const {library, files} = await loadSceneRuntime([scene, video]);

    await library.deleteScenes([scene.id]);
    await waitForBackgroundWork();

    expect(await files.listFileNames('cache/scenes/original')).toEqual([`${video.id}.mp4`]);
  });

  test('sends an offline deletion after a restart', async () => {
    const {library, network, sceneApi, restartLibrary} = await loadSceneRuntime([scene]);
    network.setOnline(false);
    await library.deleteScenes([scene.id]);
    const restartedLibrary = await restartLibrary();

    network.setOnline(true);
    await restartedLibrary.syncScenes();

    expect(sceneApi.scenes.size).toBe(0);
  });
});

async function deleteOffline(scope) {
  const fixture = await loadSceneRuntime([scene]);
  await addTestCity(fixture.runtime);
  await fixture.files.writeText('documents/device-token', 'token-1');
  fixture.network.setOnline(false);
  await deleteAllData(fixture.runtime, scope);
  await waitForBackgroundWork();
  return fixture;
}

describe.each(['everywhere', 'thisPhone'])('deleting all data offline, with the scope %s,', scope => {
  test('removes the scenes', async () => {
    const {library} = await deleteOffline(scope);
    expect(listSceneIds(library)).toEqual([]);
  });

  test('removes the cities', async () => {
    const {runtime} = await deleteOffline(scope);
    expect(runtime.cities.getState().cities).toEqual([]);
  });

  test("leaves only the file that holds Android's device token", async () => {
    const {files} = await deleteOffline(scope);
    expect([...files.contents.keys()]).toEqual(['documents/device-token']);
  });

  test('removes the temporary files of exports', async () => {
    const {mediaExporter} = await deleteOffline(scope);
    expect(mediaExporter.deleteTemporaryFiles).toHaveBeenCalled();
  });

  test('does not report success', async () => {
    const {library} = await deleteOffline(scope);
    expect(listNotices(library)).toEqual([]);
  });
});

describe('a purge', () => {
  async function failPurge() {
    const fixture = await loadSceneRuntime([scene]);
    fixture.network.setHandler('POST /purge', () => Promise.reject(new Error('Connection reset')));
    await deleteAllData(fixture.runtime, 'everywhere');
    await waitForBackgroundWork();
    return fixture;
  }

  test('clears the phone without waiting for a stalled sync', async () => {
    const {runtime, library, network} = await loadSceneRuntime([scene]);
    stallNextRequest(network, 'GET /scenes/changes');
    void library.syncScenes();
    await waitForBackgroundWork();

    await deleteAllData(runtime, 'everywhere');

    expect(listSceneIds(library)).toEqual([]);
  });

  test('tells the server how long ago it was ordered', async () => {
    const {library, network, clock} = await deleteOffline('everywhere');
    clock.now = () => new Date(TEST_NOW.getTime() + 90_000);

    network.setOnline(true);
    await library.syncScenes();

    expect(network.getRequests('POST /purge')).toMatchObject([{body: {elapsedSeconds: 90}}]);
  });

  test('is repeated under the same id after a restart', async () => {
    const {network, restartLibrary} = await failPurge();

    await expect((await restartLibrary()).syncScenes()).rejects.toThrow();

    const [firstRequest, secondRequest] = network.getRequests('POST /purge');
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });

  test('holds back a job until it is confirmed', async () => {
    const {library, network} = await failPurge();
    await expect(library.submitJob(buildSubmission())).rejects.toMatchObject({code: 'unreachable'});
    expect(network.getRequests('POST /scenes')).toEqual([]);
  });

  test('holds back a Restore until it is confirmed', async () => {
    const {runtime, network} = await failPurge();
    await expect(restoreWallet(runtime, {recoveryCode: '0'.repeat(20)})).rejects.toMatchObject({code: 'unreachable'});
    expect(network.getRequests('POST /purchases/restore')).toEqual([]);
  });
});

describe('removing the phone', () => {
  test('is sent after a restart', async () => {
    const {network, restartLibrary} = await deleteOffline('thisPhone');
    network.setOnline(true);

    await (await restartLibrary()).syncScenes();

    expect(network.getRequests('DELETE /devices/me')).toHaveLength(1);
  });

  test("keeps the phone's next owner from purging the wallet", async () => {
    const {runtime, library, network} = await deleteOffline('thisPhone');
    network.setOnline(true);

    await deleteAllData(runtime, 'everywhere');
    await library.syncScenes();

    expect(network.getRequests('POST /purge')).toEqual([]);
  });

  test('reports that the server refused to remove the last phone', async () => {
    const {library, network} = await deleteOffline('thisPhone');
    network.setHandler('DELETE /devices/me', () => Promise.reject(new ApiError('last_device', 'The only device')));
    network.setOnline(true);

    await library.syncScenes();

    expect(listNotices(library)).toEqual(['removalRefused']);
  });
});
