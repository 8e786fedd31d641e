import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Button, Dialog} from '@veduta/app/components/content';
import {SceneAction} from '@veduta/app/components/scenes/detail/SceneAction';
import {useDisclosure} from '@veduta/app/hooks/useDisclosure';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import type {SavedScene} from '@veduta/app/scenes/schemas';

interface DeleteActionProps {
  scene: SavedScene;
}

export function DeleteAction({scene: {id, kind}}: DeleteActionProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {scenes} = useRuntime();
  const {showError} = useToast();
  const {isOpen, open, close} = useDisclosure();

  const deleteScene = useCallback(() => {
    close();
    navigation.goBack();
    scenes.deleteScene(id).catch(showError);
  }, [close, navigation, scenes, id, showError]);

  const title = intl.formatMessage(
    {defaultMessage: '{kind, select, video {Delete this video?} recap {Delete this recap?} other {Delete this scene?}}', description: 'Title of the delete confirmation'},
    {kind},
  );
  const message = intl.formatMessage(
    {
      defaultMessage:
        'It will be removed from this phone and our server for good. {kind, select, video {The scene it was made from stays.} recap {The scenes in it stay.} other {Videos and recaps made from it stay.}}',
      description: 'Message of the delete confirmation',
    },
    {kind},
  );
  const confirmLabel = intl.formatMessage(
    {defaultMessage: '{kind, select, video {Delete video} recap {Delete recap} other {Delete scene}}', description: 'Button that confirms a deletion'},
    {kind},
  );
  return (
    <>
      <SceneAction label={intl.formatMessage({defaultMessage: 'Delete', description: 'Action that deletes a scene'})} icon="trash-outline" color="danger" onPress={open} />
      <Dialog isOpen={isOpen} title={title} message={message} onDismiss={close}>
        <Button label={confirmLabel} variant="danger" onPress={deleteScene} />
        <Button label={intl.formatMessage({defaultMessage: 'Keep it', description: 'Button that declines to delete a scene or video'})} variant="outline" onPress={close} />
      </Dialog>
    </>
  );
}
