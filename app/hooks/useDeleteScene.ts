import {useCallback} from 'react';
import {useIntl} from 'react-intl';

import {useConfirm} from '@veduta/app/hooks/useConfirm';
import {useSceneNavigation} from '@veduta/app/hooks/useSceneNavigation';
import {useSceneActions} from '@veduta/app/hooks/useScenes';
import {useToast} from '@veduta/app/hooks/useToast';
import type {SavedScene} from '@veduta/app/scenes/schemas';

/** Returns a function that asks for confirmation, then closes the scene's screen and deletes it. */
export function useDeleteScene({id, kind}: SavedScene): () => void {
  const intl = useIntl();
  const confirm = useConfirm();
  const sceneActions = useSceneActions();
  const {closeScene} = useSceneNavigation();
  const {showError} = useToast();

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
  const cancelLabel = intl.formatMessage({defaultMessage: 'Keep it', description: 'Button that declines to delete a scene or video'});

  return useCallback(() => {
    void confirm({title, message, confirmLabel, cancelLabel, isDestructive: true}).then(isConfirmed => {
      if (isConfirmed) {
        closeScene(id);
        sceneActions.deleteScenes([id]).catch(showError);
      }
    });
  }, [confirm, title, message, confirmLabel, cancelLabel, closeScene, sceneActions, id, showError]);
}
