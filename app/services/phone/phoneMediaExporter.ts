import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {shareAsync} from 'expo-sharing';
import {captureRef} from 'react-native-view-shot';

import type {MediaExporter} from '@veduta/app/services/mediaExporter';
import {phoneFileStore} from '@veduta/app/services/phone/phoneFileStore';

const IS_WRITE_ONLY = true;
/** Where expo-image-manipulator saves its results. */
const MANIPULATOR_DIRECTORY = 'cache/ImageManipulator';

export const phoneMediaExporter: MediaExporter = {
  captureView: view => captureRef(view, {format: 'png', result: 'tmpfile'}),
  async saveToPhotos(fileUri) {
    const permission = await requestPermissionsAsync(IS_WRITE_ONLY, []);
    if (!permission.granted) {
      return 'denied';
    }
    await Asset.create(fileUri);
    return 'saved';
  },
  shareFile: (fileUri, mimeType) => shareAsync(fileUri, {mimeType}),
  deleteTemporaryFiles: () => phoneFileStore.deleteDirectory(MANIPULATOR_DIRECTORY),
};
