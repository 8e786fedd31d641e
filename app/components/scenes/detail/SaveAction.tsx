import {useCallback, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button, Dialog, CircleButton} from '@veduta/app/components/content';
import {SceneAction} from '@veduta/app/components/scenes/detail/SceneAction';
import {useDisclosure, type Disclosure} from '@veduta/app/hooks/useDisclosure';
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

function PhotosDeniedDialog({isOpen, close}: Disclosure): ReactElement {
  const intl = useIntl();
  const openSystemSettings = useOpenSettings();
  const openSettings = useCallback(() => {
    close();
    openSystemSettings();
  }, [close, openSystemSettings]);
  return (
    <Dialog
      isOpen={isOpen}
      onDismiss={close}
      title={intl.formatMessage({defaultMessage: 'Allow adding to Photos', description: 'Title of the dialog shown when access to Photos is denied'})}
      message={intl.formatMessage({
        defaultMessage: 'In Settings, let Veduta add to Photos, then save again. Veduta never reads your photos.',
        description: 'Message of the dialog shown when access to Photos is denied',
      })}>
      <Button label={intl.formatMessage(COMMON_MESSAGES.openSettings)} onPress={openSettings} />
      <Button label={intl.formatMessage(COMMON_MESSAGES.notNow)} variant="outline" onPress={close} />
    </Dialog>
  );
}

interface SaveActionProps {
  scene: SavedScene;
  /** `original` is a button over the art; the others belong in the row of actions. */
  output: keyof typeof LABELS;
}

export function SaveAction({scene, output}: SaveActionProps): ReactElement {
  const intl = useIntl();
  const {mediaExporter, system} = useServices();
  const {showToast} = useToast();
  const deniedDialog = useDisclosure();
  const label = intl.formatMessage(LABELS[output]);

  const {startExport, isExporting} = useSceneExport(scene, async (originalUri, mediaType) => {
    const fileUri = output === 'wallpaper' ? await createWallpaper(originalUri, system.getScreenSize()) : originalUri;
    if ((await mediaExporter.saveToPhotos(fileUri, mediaType)) === 'saved') {
      showToast({tone: 'success', message: intl.formatMessage(CONFIRMATIONS[output])});
    } else {
      deniedDialog.open();
    }
  });

  return (
    <>
      {output === 'original' ? (
        <CircleButton label={label} icon="download-outline" ink={scene.inks.weather.color} isDisabled={isExporting} onPress={startExport} />
      ) : (
        <SceneAction label={label} icon={output === 'wallpaper' ? 'phone-portrait-outline' : 'download-outline'} isBusy={isExporting} onPress={startExport} />
      )}
      <PhotosDeniedDialog {...deniedDialog} />
    </>
  );
}
