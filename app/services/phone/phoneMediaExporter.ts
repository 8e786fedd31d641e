import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';

import type {MediaExporter} from '@veduta/app/services/mediaExporter';
import {phoneFileStore} from '@veduta/app/services/phone/phoneFileStore';

const IS_WRITE_ONLY = true;
/** Where expo-image-manipulator saves its results. */
const MANIPULATOR_DIRECTORY = 'cache/ImageManipulator';
const ANDROID_11_API_LEVEL = 30;

async function requestPhotosAccess(): Promise<boolean> {
  // Android 11 and later save without a permission, although the library would prompt on 11 and 12.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  return (await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted;
}

export const phoneMediaExporter: MediaExporter = {
  async captureView(view, readCapture) {
    const captureUri = await captureRef(view, {format: 'png', result: 'tmpfile'});
    return readCapture(captureUri).finally(() => releaseCapture(captureUri));
  },
  async saveToPhotos(fileUri) {
    if (!(await requestPhotosAccess())) {
      return 'denied';
    }
    await Asset.create(fileUri);
    return 'saved';
  },
  shareFile: (fileUri, mimeType) => shareAsync(fileUri, {mimeType}),
  deleteTemporaryFiles: () => phoneFileStore.deleteDirectory(MANIPULATOR_DIRECTORY),
};
