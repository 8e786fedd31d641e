import {getNativeModule} from '@veduta/app/testing/nativeModules';

const {phoneFileStore: files} = require('@veduta/app/services/phone/phoneFileStore');

const nativeFileSystem = getNativeModule('FileSystem');
const NativeFile = nativeFileSystem.FileSystemFile;
const {moveSync, write} = NativeFile.prototype;

const DIRECTORY = 'documents/scenes/records';
const PATH = `${DIRECTORY}/2027-04.json`;
const URL = 'https://api.test/files/1';

const listCacheEntries = () => new nativeFileSystem.FileSystemDirectory(nativeFileSystem.cacheDirectory).listAsRecords();

/** As on Android, the bytes that have arrived stay in the destination. */
function failNextDownload() {
  nativeFileSystem.downloadFileAsync.mockImplementationOnce(async (_url, destination) => {
    destination.write('partial');
    throw new Error('Connection reset');
  });
}

beforeEach(() => {
  nativeFileSystem.__resetMockFileSystem();
  Object.assign(NativeFile.prototype, {moveSync, write});
});

test.each([
  ['documents/scenes/a.jpg', `${nativeFileSystem.documentDirectory}scenes/a.jpg`],
  ['cache/scenes/a.jpg', `${nativeFileSystem.cacheDirectory}scenes/a.jpg`],
])('stores %s at %s', async (path, expectedUri) => {
  await files.writeText(path, 'content');
  expect(files.findFileUri(path)).toBe(expectedUri);
});

test('replaces a file’s text', async () => {
  await files.writeText(PATH, 'old');
  await files.writeText(PATH, 'São Paulo');
  expect(await files.readText(PATH)).toBe('São Paulo');
});

describe('a missing path', () => {
  test('has no URI', () => {
    expect(files.findFileUri(PATH)).toBeNull();
  });

  test('lists no files', async () => {
    expect(await files.listFileNames(DIRECTORY)).toEqual([]);
  });

  test('rejects a read', async () => {
    await expect(files.readText(PATH)).rejects.toThrow();
  });

  test.each(['deleteFile', 'deleteDirectory'])('is ignored by %s', async methodName => {
    await expect(files[methodName](PATH)).resolves.toBeUndefined();
  });
});

describe('a replacement that stops before its last move', () => {
  beforeEach(async () => {
    await files.writeText(PATH, 'old');
    NativeFile.prototype.moveSync = jest
      .fn(moveSync)
      .mockImplementationOnce(moveSync)
      .mockImplementationOnce(() => {
        throw new Error('Killed');
      });
    await expect(files.writeText(PATH, 'new')).rejects.toThrow('Killed');
  });

  test('keeps the previous text', async () => {
    expect(await files.readText(PATH)).toBe('old');
  });

  test('keeps the file listed', async () => {
    expect(await files.listFileNames(DIRECTORY)).toEqual(['2027-04.json']);
  });

  test('does not bring the file back after a deletion', async () => {
    await files.deleteFile(PATH);
    expect(files.findFileUri(PATH)).toBeNull();
  });
});

test('a write to a full disk keeps the previous text', async () => {
  await files.writeText(PATH, 'old');
  NativeFile.prototype.write = () => {
    throw new Error('No space left on device');
  };
  await expect(files.writeText(PATH, 'new')).rejects.toThrow('No space');
  expect(await files.readText(PATH)).toBe('old');
});

describe('a download', () => {
  test('stores the response', async () => {
    await files.downloadFile(URL, PATH);
    expect(await files.readText(PATH)).toContain(URL);
  });

  test('reports progress', async () => {
    const onProgress = jest.fn();
    nativeFileSystem.downloadFileAsync.mockImplementationOnce(async (_url, destination) => {
      destination.write('content');
      return destination.uri;
    });
    await files.downloadFile(URL, PATH, {onProgress});
    expect(onProgress).toHaveBeenCalled();
  });

  test('rejects when its signal has aborted', async () => {
    await expect(files.downloadFile(URL, PATH, {signal: AbortSignal.abort()})).rejects.toMatchObject({name: 'AbortError'});
  });

  test('that fails leaves no file at its path', async () => {
    failNextDownload();
    await expect(files.downloadFile(URL, PATH)).rejects.toThrow('Connection reset');
    expect(files.findFileUri(PATH)).toBeNull();
  });

  test('that fails leaves no temporary file', async () => {
    failNextDownload();
    await expect(files.downloadFile(URL, PATH)).rejects.toThrow('Connection reset');
    expect(listCacheEntries()).toEqual([]);
  });
});

describe('a move', () => {
  test('takes a file from the cache to the documents', async () => {
    await files.writeText('cache/a.json', 'content');
    await files.moveFile('cache/a.json', PATH);
    expect(await files.readText(PATH)).toBe('content');
  });

  test('of a missing file keeps the destination', async () => {
    await files.writeText(PATH, 'old');
    await expect(files.moveFile('cache/a.json', PATH)).rejects.toThrow();
    expect(await files.readText(PATH)).toBe('old');
  });
});

test('deleting a directory deletes its nested files', async () => {
  await files.writeText(PATH, 'content');
  await files.deleteDirectory('documents/scenes');
  expect(files.findFileUri(PATH)).toBeNull();
});
