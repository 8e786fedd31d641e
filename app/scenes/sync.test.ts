import AsyncStorage from '@react-native-async-storage/async-storage';

import {buildSubmission, listJobStatuses, listSceneIds, loadSceneRuntime} from '@veduta/app/scenes/testing/sceneRuntime';
import {addToDate} from '@veduta/app/utils/calendar';
import {buildScene, buildSceneOn} from '@veduta/domain/testing/buildScene';

test('turns a job that finished while the app was closed into a scene', async () => {
  const {library, sceneApi, restartLibrary} = await loadSceneRuntime();
  const submission = buildSubmission();
  await library.submitJob(submission);
  sceneApi.updateScene(submission.request.id, {status: 'done'});

  const restartedLibrary = await restartLibrary();
  await restartedLibrary.syncScenes();

  expect([listSceneIds(restartedLibrary), listJobStatuses(restartedLibrary)]).toEqual([[submission.request.id], []]);
});

test('replaces the gallery when the feed restarts', async () => {
  const [kept, purged, restored] = ['2027-04-03', '2027-04-02', '2026-01-01'].map(date => buildSceneOn(date));
  const {library, sceneApi} = await loadSceneRuntime([kept, purged]);
  sceneApi.replaceScenes([restored, kept]);

  await library.syncScenes();

  expect(listSceneIds(library)).toEqual([kept.id, restored.id]);
});

test('ignores failures that this phone was not following', async () => {
  const {library} = await loadSceneRuntime([buildScene({status: 'failed', failureReason: 'timeout'})]);
  expect(listJobStatuses(library)).toEqual([]);
});

test('removes a scene that another device deleted', async () => {
  const scene = buildScene();
  const {library, sceneApi} = await loadSceneRuntime([scene]);
  sceneApi.deleteScene(scene.id);

  await library.syncScenes();

  expect(listSceneIds(library)).toEqual([]);
});

test('fetches the records of a corrupt file again', async () => {
  const scene = buildScene();
  const {files, restartLibrary} = await loadSceneRuntime([scene]);
  await files.writeText('documents/scenes/records/2027-04.json', '{"version":1,"data":[{');

  const restartedLibrary = await restartLibrary();
  await restartedLibrary.syncScenes();

  expect(listSceneIds(restartedLibrary)).toEqual([scene.id]);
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
