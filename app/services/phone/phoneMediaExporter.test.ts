import {NativeModules} from 'react-native';

import {replaceNativeModule, setPlatform} from '@veduta/app/testing/nativeModules';

const FILE_URI = 'file:///cache/wallpaper.jpg';
const CAPTURE_URI = '/tmp/ReactNative/capture.png';
const VIEW_REF = {current: 42};

class NativeAsset {
  static create = jest.fn(async () => ({id: 'asset-1'}));
}

const mediaLibrary = replaceNativeModule('ExpoMediaLibraryNext', {Asset: NativeAsset, Album: class {}, Query: class {}, requestPermissionsAsync: jest.fn()});
const sharing = replaceNativeModule('ExpoSharing', {shareAsync: jest.fn()});
const viewShot = Object.assign(NativeModules.RNViewShot, {captureRef: jest.fn(async () => CAPTURE_URI), releaseCapture: jest.fn()});

const {phoneFileStore} = require('@veduta/app/services/phone/phoneFileStore');
const {phoneMediaExporter} = require('@veduta/app/services/phone/phoneMediaExporter');

beforeEach(() => {
  jest.clearAllMocks();
  mediaLibrary.requestPermissionsAsync.mockResolvedValue({granted: true});
});

describe('saving to Photos', () => {
  const savePicture = () => phoneMediaExporter.saveToPhotos(FILE_URI, 'image/jpeg');

  test('creates an asset from the file', async () => {
    await savePicture();
    expect(NativeAsset.create.mock.calls.map(([uri]) => uri)).toEqual([FILE_URI]);
  });

  test('asks iOS for add-only access', async () => {
    await savePicture();
    expect(mediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  test.each([
    ['ios', 26, 'denied'],
    ['android', 29, 'denied'],
    ['android', 30, 'saved'],
  ])('without the permission, on %s %d the result is %s', async (platform, version, expectedResult) => {
    setPlatform(platform, version);
    mediaLibrary.requestPermissionsAsync.mockResolvedValue({granted: false});
    expect(await savePicture()).toBe(expectedResult);
  });

  test('shows no prompt on Android 11', async () => {
    setPlatform('android', 30);
    await savePicture();
    expect(mediaLibrary.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('rejects when the library is full', async () => {
    NativeAsset.create.mockRejectedValueOnce(new Error('Not enough space'));
    await expect(savePicture()).rejects.toThrow('Not enough space');
  });
});

describe('sharing', () => {
  test('opens the sheet with the file’s type', async () => {
    await phoneMediaExporter.shareFile(FILE_URI, 'image/jpeg');
    expect(sharing.shareAsync).toHaveBeenCalledWith(FILE_URI, {mimeType: 'image/jpeg'});
  });

  test('rejects while Android has another sheet open', async () => {
    sharing.shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now'));
    await expect(phoneMediaExporter.shareFile(FILE_URI, 'image/jpeg')).rejects.toThrow('Another share request');
  });
});

describe('a capture', () => {
  test('is a PNG file of the view', async () => {
    await phoneMediaExporter.captureView(VIEW_REF, async () => {});
    expect(viewShot.captureRef).toHaveBeenCalledWith(VIEW_REF.current, expect.objectContaining({format: 'png', result: 'tmpfile'}));
  });

  test('is kept while it is being read', async () => {
    const releaseCountDuringRead = await phoneMediaExporter.captureView(VIEW_REF, async () => {
      await new Promise(resolve => setTimeout(resolve));
      return viewShot.releaseCapture.mock.calls.length;
    });
    expect(releaseCountDuringRead).toBe(0);
  });

  test.each([
    ['succeeds', () => Promise.resolve()],
    ['fails', () => Promise.reject(new Error('Decoding failed'))],
  ])('is released after a read that %s', async (_outcome, readCapture) => {
    await Promise.allSettled([phoneMediaExporter.captureView(VIEW_REF, readCapture)]);
    expect(viewShot.releaseCapture).toHaveBeenCalledWith(CAPTURE_URI);
  });

  test('rejects when the view cannot be drawn', async () => {
    viewShot.captureRef.mockRejectedValueOnce(new Error('The view cannot be captured'));
    await expect(phoneMediaExporter.captureView(VIEW_REF, jest.fn())).rejects.toThrow('cannot be captured');
  });
});

test('deleting temporary files removes exported pictures', async () => {
  await phoneFileStore.writeText('cache/ImageManipulator/card.jpg', 'content');
  await phoneMediaExporter.deleteTemporaryFiles();
  expect(phoneFileStore.findFileUri('cache/ImageManipulator/card.jpg')).toBeNull();
});
