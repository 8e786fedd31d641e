import {DOWNLOAD_STALL_TIMEOUT_MS, getFilePath} from '@veduta/app/scenes/files';
import {MAX_RETAINED_BYTE_COUNT} from '@veduta/app/scenes/rules/fileRetention';
import {loadSceneRuntime, syncCompletely, waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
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
    await library.deleteScenes([scene.id]);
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

describe('a slow download', () => {
  afterEach(() => jest.useRealTimers());

  async function startSlowDownload() {
    const {library, files} = await loadWithoutOriginal();
    const downloadFile = jest.spyOn(files, 'downloadFile').mockReturnValue(new Promise(() => undefined));
    jest.useFakeTimers();
    void library.loadFileUri(scene, 'original');
    jest.advanceTimersByTime(DOWNLOAD_STALL_TIMEOUT_MS - 1);
    const [, , options] = downloadFile.mock.lastCall;
    return options;
  }

  test('is aborted when it stalls', async () => {
    const {signal} = await startSlowDownload();
    jest.advanceTimersByTime(1);
    expect(signal.aborted).toBe(true);
  });

  test('goes on while it receives data', async () => {
    const {signal, onProgress} = await startSlowDownload();
    onProgress();
    jest.advanceTimersByTime(DOWNLOAD_STALL_TIMEOUT_MS - 1);
    expect(signal.aborted).toBe(false);
  });
});

describe('after a sync', () => {
  test('a scene that the server lost keeps its original in the backup, past the storage limit', async () => {
    const {library, files, sceneApi} = await loadSceneRuntime([scene]);
    sceneApi.replaceScenes([buildSceneOn('2027-04-15', {originalByteCount: MAX_RETAINED_BYTE_COUNT})]);

    await syncCompletely(library);

    expect(await files.listFileNames('documents/scenes/original')).toEqual([`${scene.id}.jpg`]);
  });

  test('a file that can be downloaded again has left the backup', async () => {
    const {library, files} = await loadWithoutOriginal();
    await files.writeText(getFilePath(scene, 'original', 'documents'), 'stored by release 1.0');

    await syncCompletely(library);

    expect([...files.contents].filter(([path]) => path.includes('original'))).toEqual([[originalPath, 'stored by release 1.0']]);
  });

  test('a file that the server lacks has stopped no other download', async () => {
    const {library, files, sceneApi} = await loadSceneRuntime();
    const [brokenScene, intactScene] = ['2027-04-02', '2027-04-01'].map(date => sceneApi.putScene(buildSceneOn(date)));
    jest.spyOn(files, 'downloadFile').mockImplementation((url, path) => (url.includes(brokenScene.id) ? Promise.reject(new Error('Status 404')) : files.writeText(path, url)));

    await syncCompletely(library);

    expect([...files.contents.keys()].filter(path => path.includes(intactScene.id))).toHaveLength(3);
  });

  test('a download that failed before has been tried again', async () => {
    const {library, files} = await loadWithoutOriginal();
    const downloadFile = jest.spyOn(files, 'downloadFile').mockRejectedValue(new Error('Status 500'));
    await syncCompletely(library);
    downloadFile.mockRestore();

    await syncCompletely(library);

    expect(files.contents.has(originalPath)).toBe(true);
  });

  test('a picture is on the phone although a video job is open', async () => {
    const {library, files, sceneApi} = await loadSceneRuntime([buildScene({kind: 'video', status: 'running'})]);
    sceneApi.putScene(scene);

    await syncCompletely(library);

    expect(files.contents.has(originalPath)).toBe(true);
  });
});
