import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {CircleButton} from '@veduta/app/components/content';
import {SceneAction} from '@veduta/app/components/scenes/detail/SceneAction';
import {useConfirm} from '@veduta/app/hooks/useConfirm';
import {useOpenSettings} from '@veduta/app/hooks/useOpenSettings';
import {useSceneExport} from '@veduta/app/hooks/useSceneExport';
import {useServices} from '@veduta/app/hooks/useServices';
import {useToast} from '@veduta/app/hooks/useToast';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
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

const DENIAL_MESSAGES = defineMessages({
  title: {defaultMessage: 'Allow adding to Photos', description: 'Title of the dialog shown when access to Photos is denied'},
  message: {
    defaultMessage: 'In Settings, let Veduta add to Photos, then save again. Veduta never reads your photos.',
    description: 'Message of the dialog shown when access to Photos is denied',
  },
});

interface SaveActionProps {
  scene: SavedScene;
  /** `original` is a button over the art; the others belong in the row of actions. */
  output: keyof typeof LABELS;
}

export function SaveAction({scene, output}: SaveActionProps): ReactElement {
  const intl = useIntl();
  const {mediaExporter, system} = useServices();
  const {showToast} = useToast();
  const confirm = useConfirm();
  const openSettings = useOpenSettings();
  const label = intl.formatMessage(LABELS[output]);

  async function offerSettings(): Promise<void> {
    const isAccepted = await confirm({
      title: intl.formatMessage(DENIAL_MESSAGES.title),
      message: intl.formatMessage(DENIAL_MESSAGES.message),
      confirmLabel: intl.formatMessage(COMMON_MESSAGES.openSettings),
      cancelLabel: intl.formatMessage(COMMON_MESSAGES.notNow),
    });
    if (isAccepted) {
      openSettings();
    }
  }

  const {startExport, isExporting} = useSceneExport(scene, async (originalUri, mediaType) => {
    const fileUri = output === 'wallpaper' ? await createWallpaper(originalUri, system.getScreenSize(), scene.crops.wallpaper) : originalUri;
    if ((await mediaExporter.saveToPhotos(fileUri, mediaType)) === 'saved') {
      showToast({tone: 'success', message: intl.formatMessage(CONFIRMATIONS[output])});
    } else {
      await offerSettings();
    }
  });

  if (output === 'original') {
    return <CircleButton label={label} icon="download-outline" overlay={scene.inks.weather.color} isDisabled={isExporting} onPress={startExport} />;
  }
  return <SceneAction label={label} icon={output === 'wallpaper' ? 'phone-portrait-outline' : 'download-outline'} isBusy={isExporting} onPress={startExport} />;
}
