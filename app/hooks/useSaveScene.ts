import {defineMessages, useIntl} from 'react-intl';

import {usePhotosAccessOffer} from '@veduta/app/hooks/usePhotosAccessOffer';
import {type SceneExport, useSceneExport} from '@veduta/app/hooks/useSceneExport';
import {useServices} from '@veduta/app/hooks/useServices';
import {useToast} from '@veduta/app/hooks/useToast';
import {createWallpaper} from '@veduta/app/scenes/export';
import type {SavedScene} from '@veduta/app/scenes/schemas';

const LABELS = defineMessages({
  wallpaper: {defaultMessage: 'Save as wallpaper', description: 'Action that saves a phone-sized crop of a scene to Photos'},
  original: {defaultMessage: 'Save full-size picture', description: 'Action that saves the uncropped scene to Photos'},
  video: {defaultMessage: 'Save video', description: 'Action that saves a video to Photos'},
});

const CONFIRMATIONS = defineMessages({
  wallpaper: {defaultMessage: 'Wallpaper saved to Photos', description: 'Toast after saving a wallpaper'},
  original: {defaultMessage: 'Full-size picture saved to Photos', description: 'Toast after saving an uncropped scene'},
  video: {defaultMessage: 'Video saved to Photos', description: 'Toast after saving a video'},
});

/** Saves one form of a scene to Photos. */
export function useSaveScene(scene: SavedScene, output: keyof typeof LABELS): SceneExport & {label: string} {
  const intl = useIntl();
  const {mediaExporter, system} = useServices();
  const {showToast} = useToast();
  const offerSettings = usePhotosAccessOffer();

  const sceneExport = useSceneExport(scene, async (originalUri, mediaType) => {
    const fileUri = output === 'wallpaper' ? await createWallpaper(originalUri, system.getScreenSize(), scene.crops.wallpaper) : originalUri;
    if ((await mediaExporter.saveToPhotos(fileUri, mediaType)) === 'saved') {
      showToast({tone: 'success', message: intl.formatMessage(CONFIRMATIONS[output])});
    } else {
      await offerSettings();
    }
  });
  return {...sceneExport, label: intl.formatMessage(LABELS[output])};
}
