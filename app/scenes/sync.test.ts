import AsyncStorage from '@react-native-async-storage/async-storage';

import {buildSubmission, listJobStatuses, listNotices, listSceneIds, loadSceneRuntime, stallNextRequest, waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {addToDate} from '@veduta/app/utils/calendar';
import {ApiError} from '@veduta/domain/apiError';
import {buildScene, buildSceneOn} from '@veduta/domain/testing/buildScene';

const [newerScene, olderScene] = ['2027-04-03', '2027-04-01'].map(date => buildSceneOn(date));

const listLocalOnlyIds = library => library.records.getState().scenes.flatMap(scene => (scene.isLocalOnly ? scene.id : []));

describe('a job that finished while the app was closed', () => {
  const submission = buildSubmission();

  async function restartAfterJob() {
    const {library, sceneApi, restartLibrary} = await loadSceneRuntime();
    await library.submitJob(submission);
    sceneApi.updateScene(submission.request.id, {status: 'done'});
    const restartedLibrary = await restartLibrary();
    await restartedLibrary.syncScenes();
    return restartedLibrary;
  }

  test('becomes a scene', async () => {
    expect(listSceneIds(await restartAfterJob())).toEqual([submission.request.id]);
  });

  test('is no longer a job', async () => {
    expect(listJobStatuses(await restartAfterJob())).toEqual([]);
  });
});

describe('a feed that restarts', () => {
  test('keeps the scenes that it does not list, as local-only', async () => {
    const {library, sceneApi} = await loadSceneRuntime([newerScene, olderScene]);
    sceneApi.replaceScenes([olderScene]);

    await library.syncScenes();

    expect(listLocalOnlyIds(library)).toEqual([newerScene.id]);
  });

  test('makes a scene ordinary again when the server has it back', async () => {
    const {library, sceneApi} = await loadSceneRuntime([olderScene]);
    sceneApi.replaceScenes([]);
    await library.syncScenes();

    sceneApi.replaceScenes([olderScene]);
    await library.syncScenes();

    expect(library.records.getState().scenes).toMatchObject([{id: olderScene.id, isLocalOnly: false}]);
  });

  test('ends a job that it does not list', async () => {
    const {library, sceneApi} = await loadSceneRuntime([buildScene({status: 'running'})]);
    sceneApi.replaceScenes([]);

    await library.syncScenes();

    expect(listJobStatuses(library)).toEqual(['undelivered']);
  });

  test('deletes the unlisted scenes from before a purge', async () => {
    const {library, sceneApi} = await loadSceneRuntime([newerScene, olderScene]);
    sceneApi.replaceScenes([], {purgedBefore: '2027-04-02T00:00:00Z'});

    await library.syncScenes();

    expect(listSceneIds(library)).toEqual([newerScene.id]);
  });

  test('applies a purge only once', async () => {
    const {library, sceneApi} = await loadSceneRuntime();
    const marks = {purgedBefore: '2027-04-02T00:00:00Z'};
    sceneApi.replaceScenes([olderScene], marks);
    await library.syncScenes();

    sceneApi.replaceScenes([], marks);
    await library.syncScenes();

    expect(listSceneIds(library)).toEqual([olderScene.id]);
  });

  test('reports a sign-out only once', async () => {
    const {library, sceneApi} = await loadSceneRuntime();
    const marks = {signedOutAt: '2027-04-02T00:00:00Z'};
    sceneApi.replaceScenes([], marks);
    await library.syncScenes();
    expect(listNotices(library)).toEqual(['signedOut']);
    library.dismissNotice('signedOut');

    sceneApi.replaceScenes([], marks);
    await library.syncScenes();

    expect(listNotices(library)).toEqual([]);
  });
});

describe('a value from a newer server', () => {
  test.each([{style: 'mosaic'}, {kind: 'hologram'}, {status: 'archived'}])('%j costs only its own scene', async changes => {
    const {library} = await loadSceneRuntime([buildScene(changes), olderScene]);
    expect(listSceneIds(library)).toEqual([olderScene.id]);
  });

  test('is read again at the next launch, when the app may know it', async () => {
    const {sceneApi, restartLibrary} = await loadSceneRuntime([{...olderScene, style: 'mosaic'}]);
    sceneApi.scenes.set(olderScene.id, olderScene);

    const restartedLibrary = await restartLibrary();
    await restartedLibrary.syncScenes();

    expect(listSceneIds(restartedLibrary)).toEqual([olderScene.id]);
  });

  test('as a failure reason still fails the job', async () => {
    const job = buildScene({status: 'running'});
    const {library, sceneApi} = await loadSceneRuntime([job]);
    sceneApi.updateScene(job.id, {status: 'failed', failureReason: 'moderated'});

    await library.syncScenes();

    expect(listJobStatuses(library)).toEqual(['failed']);
  });
});

test('continues from its cursor after a restart', async () => {
  const {network, restartLibrary} = await loadSceneRuntime([olderScene]);
  await (await restartLibrary()).syncScenes();
  expect(network.getRequests('GET /scenes/changes').at(-1).query.cursor).toBe('1.1');
});

test('ignores failures that this phone was not following', async () => {
  const {library} = await loadSceneRuntime([buildScene({status: 'failed', failureReason: 'timeout'})]);
  expect(listJobStatuses(library)).toEqual([]);
});

test('removes a scene that another device deleted', async () => {
  const {library, sceneApi} = await loadSceneRuntime([olderScene]);
  sceneApi.deleteScene(olderScene.id);

  await library.syncScenes();

  expect(listSceneIds(library)).toEqual([]);
});

test('reads the feed although a pending deletion fails', async () => {
  const {library, network, sceneApi} = await loadSceneRuntime([olderScene]);
  network.setHandler('DELETE /scenes/:id', () => Promise.reject(new ApiError('internal_error', 'Failed')));
  await library.deleteScenes([olderScene.id]);
  sceneApi.putScene(newerScene);

  await library.syncScenes();

  expect(listSceneIds(library)).toEqual([newerScene.id]);
});

test('discards a response from before all data was deleted', async () => {
  const {library, network, sceneApi} = await loadSceneRuntime();
  sceneApi.putScene(newerScene);
  const sendResponse = stallNextRequest(network, 'GET /scenes/changes');
  const sync = library.syncScenes();
  await waitForBackgroundWork();

  await library.deleteAllScenes('everywhere');
  sendResponse();
  await sync;

  expect(listSceneIds(library)).toEqual([]);
});

test('fetches the records of a corrupt file again', async () => {
  const {files, restartLibrary} = await loadSceneRuntime([olderScene]);
  await files.writeText('documents/scenes/records/2027-04.json', '{"version":1,"data":[{');

  const restartedLibrary = await restartLibrary();
  await restartedLibrary.syncScenes();

  expect(listSceneIds(restartedLibrary)).toEqual([olderScene.id]);
});

test('does not open on records that it failed to read', async () => {
  const {files, restartLibrary} = await loadSceneRuntime([olderScene]);
  jest.spyOn(files, 'readText').mockRejectedValueOnce(new Error('I/O error'));

  await expect(restartLibrary()).rejects.toThrow('I/O error');
});

test('does not advance past a scene that it failed to store', async () => {
  const {library, files, sceneApi} = await loadSceneRuntime();
  const scene = sceneApi.putScene(buildScene());
  jest.spyOn(files, 'writeText').mockRejectedValueOnce(new Error('No space left'));
  await expect(library.syncScenes()).rejects.toThrow('No space left');

  await library.syncScenes();

  expect(listSceneIds(library)).toEqual([scene.id]);
});

test('keeps 5,000 records across a restart, outside AsyncStorage', async () => {
  const scenes = Array.from({length: 5000}, (_, index) => buildSceneOn(addToDate('2027-04-14', {days: -index})));
  const {restartLibrary} = await loadSceneRuntime(scenes);

  expect(listSceneIds(await restartLibrary())).toEqual(scenes.map(scene => scene.id));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).length).toBeLessThan(1000);
});
