import {getFilePath} from '@veduta/app/scenes/files';
import {MAX_RETAINED_BYTE_COUNT} from '@veduta/app/scenes/rules/fileRetention';
import {loadSceneRuntime, syncCompletely} from '@veduta/app/scenes/testing/sceneRuntime';
import {ApiError} from '@veduta/domain/apiError';
import {buildScene, buildSceneOn} from '@veduta/domain/testing/buildScene';

const scene = buildScene({originalByteCount: MAX_RETAINED_BYTE_COUNT});
const backupPath = getFilePath(scene, 'original', 'documents');

const listOriginalPaths = files => [...files.contents.keys()].filter(path => path.includes(`original/${scene.id}`));

/** The next sync brings a newer scene, which puts `scene` past the storage limit. */
async function loadAtStorageLimit() {
  const fixture = await loadSceneRuntime([scene]);
  fixture.sceneApi.putScene(buildSceneOn('2027-04-15'));
  return fixture;
}

test('backs up an original that the server has lost instead of evicting it', async () => {
  const {library, files, sceneApi} = await loadAtStorageLimit();
  sceneApi.lostFileIds.add(scene.id);

  await syncCompletely(library);

  expect(listOriginalPaths(files)).toEqual([backupPath]);
});

test('keeps an original when the file check fails', async () => {
  const {library, files, network} = await loadAtStorageLimit();
  network.setHandler('POST /scenes/file-check', () => Promise.reject(new ApiError('internal_error', 'Failed')));

  await syncCompletely(library);

  expect(listOriginalPaths(files)).toEqual([backupPath]);
});

test('leaves in the backup an original of release 1.0 that the server has lost', async () => {
  const {library, files, sceneApi} = await loadSceneRuntime([scene]);
  await files.moveFile(getFilePath(scene, 'original'), backupPath);
  sceneApi.lostFileIds.add(scene.id);

  await syncCompletely(library);

  expect(listOriginalPaths(files)).toEqual([backupPath]);
});

test('checks a lost original once per launch', async () => {
  const {library, network, sceneApi} = await loadAtStorageLimit();
  sceneApi.lostFileIds.add(scene.id);
  await syncCompletely(library);

  await syncCompletely(library);

  expect(network.getRequests('POST /scenes/file-check')).toHaveLength(1);
});

test('evicts a backed-up original once the server has it again', async () => {
  const {library, files, sceneApi, restartLibrary} = await loadAtStorageLimit();
  sceneApi.lostFileIds.add(scene.id);
  await syncCompletely(library);
  sceneApi.lostFileIds.clear();

  await syncCompletely(await restartLibrary());

  expect(listOriginalPaths(files)).toEqual([]);
});
