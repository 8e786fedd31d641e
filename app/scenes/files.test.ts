import {getFilePath} from '@veduta/app/scenes/paths';
import {MAX_RETAINED_BYTE_COUNT} from '@veduta/app/scenes/rules/fileRetention';
import {loadSceneRuntime, waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {buildScene, buildSceneOn} from '@veduta/domain/testing/buildScene';

const scene = buildScene({originalByteCount: MAX_RETAINED_BYTE_COUNT});
const originalPath = getFilePath(scene, 'original');

async function loadWithoutOriginal() {
  const fixture = await loadSceneRuntime([scene]);
  await fixture.files.deleteFile(originalPath);
  return fixture;
}

test('opens a synced scene offline', async () => {
  const {files, network, restartLibrary} = await loadSceneRuntime([scene]);
  network.setOnline(false);
  jest.spyOn(files, 'downloadFile').mockRejectedValue(new Error('Offline'));

  const restartedLibrary = await restartLibrary();

  await expect(restartedLibrary.loadFileUri(scene, 'original')).resolves.toBe(`file:///${originalPath}`);
});

test('downloads a missing file once for concurrent readers', async () => {
  const {library, files} = await loadWithoutOriginal();
  const downloadFile = jest.spyOn(files, 'downloadFile');

  await Promise.all([library.loadFileUri(scene, 'original'), library.loadFileUri(scene, 'original')]);

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('requests a new link when the cached one has expired', async () => {
  const {library, files, sceneApi} = await loadWithoutOriginal();
  sceneApi.updateScene(scene.id, {files: {...scene.files, original: '/files/renewed'}});
  jest.spyOn(files, 'downloadFile').mockRejectedValueOnce(new Error('Status 403'));

  await library.loadFileUri(scene, 'original');

  expect(files.contents.get(originalPath)).toBe('https://api.test/files/renewed');
});

test('leaves no file when the scene is deleted during its download', async () => {
  const {library, files} = await loadWithoutOriginal();
  jest.spyOn(files, 'downloadFile').mockImplementationOnce(async (url, path) => {
    await library.deleteScene(scene.id);
    files.contents.set(path, url);
  });

  await expect(library.loadFileUri(scene, 'original')).rejects.toThrow('deleted');

  expect([...files.contents.keys()]).toEqual([]);
});

test('keeps only the thumbnail of a scene past the storage limit', async () => {
  const {library, files, sceneApi} = await loadSceneRuntime([scene]);
  sceneApi.putScene(buildSceneOn('2027-04-15'));

  await library.syncScenes();
  await waitForBackgroundWork();

  expect([...files.contents.keys()].filter(path => path.includes(scene.id))).toEqual([getFilePath(scene, 'thumbnail')]);
});
