import {deleteAllData} from '@veduta/app/runtime/deleteAllData';
import {buildSubmission, listSceneIds, loadSceneRuntime, waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {addTestCity} from '@veduta/app/weather/testing/cities';
import {buildScene} from '@veduta/domain/testing/buildScene';

const scene = buildScene();

describe('deleteScene', () => {
  test('keeps a video that was made from the scene', async () => {
    const video = buildScene({kind: 'video', parentSceneId: scene.id});
    const {library, files} = await loadSceneRuntime([scene, video]);

    await library.deleteScene(scene.id);

    expect([listSceneIds(library), await files.listFileNames('documents/scenes/original')]).toEqual([[video.id], [`${video.id}.mp4`]]);
  });

  test('sends an offline deletion after a restart', async () => {
    const {library, network, sceneApi, restartLibrary} = await loadSceneRuntime([scene]);
    network.setOnline(false);
    await library.deleteScene(scene.id);
    const restartedLibrary = await restartLibrary();

    network.setOnline(true);
    await restartedLibrary.syncScenes();

    expect(sceneApi.scenes.size).toBe(0);
  });
});

describe('deleteAllData', () => {
  test('removes scenes, files and cities from the phone while offline', async () => {
    const {runtime, library, files, network} = await loadSceneRuntime([scene]);
    await addTestCity(runtime);
    network.setOnline(false);

    await deleteAllData(runtime);

    expect([listSceneIds(library), [...files.contents.keys()], runtime.cities.getState().cities]).toEqual([[], [], []]);
  });

  test('removes the temporary files of exports', async () => {
    const {runtime, mediaExporter} = await loadSceneRuntime([scene]);
    await deleteAllData(runtime);
    expect(mediaExporter.deleteTemporaryFiles).toHaveBeenCalled();
  });

  test('keeps the device token', async () => {
    const {runtime, secrets} = await loadSceneRuntime([scene]);
    await deleteAllData(runtime);
    expect(await secrets.readDeviceToken()).toBe('token-1');
  });

  test('repeats an unconfirmed purge under the same id after a restart', async () => {
    const {runtime, network, restartLibrary} = await loadSceneRuntime([scene]);
    network.setHandler('POST /purge', jest.fn().mockRejectedValueOnce(new Error('Connection reset')));
    await deleteAllData(runtime);

    const restartedLibrary = await restartLibrary();
    await restartedLibrary.syncScenes();

    const [firstRequest, secondRequest] = network.getRequests('POST /purge');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('posts no job until the purge is confirmed', async () => {
    const {runtime, library, network} = await loadSceneRuntime([scene]);
    network.setHandler('POST /purge', () => Promise.reject(new Error('Connection reset')));
    await deleteAllData(runtime);
    await waitForBackgroundWork();

    await expect(library.submitJob(buildSubmission())).rejects.toMatchObject({code: 'unreachable'});

    expect(network.getRequests('POST /scenes')).toEqual([]);
  });
});
