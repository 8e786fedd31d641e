import {type ReactElement, useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {SelectionAction, type SelectionActionProps} from '@veduta/app/components/gallery/selection/SelectionAction';
import {useConfirm} from '@veduta/app/hooks/useConfirm';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useSceneActions} from '@veduta/app/hooks/useScenes';
import {useToast} from '@veduta/app/hooks/useToast';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';

const MESSAGES = defineMessages<Record<'title' | 'message' | 'confirmLabel' | 'deleted' | 'deletedOffline', {count: number}>>({
  title: {defaultMessage: '{count, plural, one {Delete # scene?} other {Delete # scenes?}}', description: 'Title of the confirmation for deleting selected scenes'},
  message: {
    defaultMessage: '{count, plural, one {It} other {They}} will be removed from this phone and our server for good. Videos and recaps that you didn’t select stay.',
    description: 'Message of the confirmation for deleting selected scenes',
  },
  confirmLabel: {defaultMessage: '{count, plural, one {Delete # scene} other {Delete # scenes}}', description: 'Button that confirms deleting selected scenes'},
  deleted: {defaultMessage: '{count, plural, one {# scene} other {# scenes}} deleted', description: 'Toast after deleting selected scenes'},
  deletedOffline: {
    defaultMessage: '{count, plural, one {# scene} other {# scenes}} deleted from this phone. Our server follows once you’re online.',
    description: 'Toast after deleting selected scenes while offline',
  },
});

export function DeleteSelectionAction({scenes, onDone}: SelectionActionProps): ReactElement {
  const intl = useIntl();
  const confirm = useConfirm();
  const sceneActions = useSceneActions();
  const isOnline = useIsOnline();
  const {showError, showToast} = useToast();

  const deleteSelection = useCallback(async () => {
    const formatText = (name: keyof typeof MESSAGES) => intl.formatMessage(MESSAGES[name], {count: scenes.length});
    if (await confirm({title: formatText('title'), message: formatText('message'), confirmLabel: formatText('confirmLabel'), isDestructive: true})) {
      await sceneActions.deleteScenes(scenes.map(scene => scene.id));
      showToast({tone: 'success', message: formatText(isOnline ? 'deleted' : 'deletedOffline')});
      onDone();
    }
  }, [confirm, intl, isOnline, onDone, sceneActions, scenes, showToast]);
  const handlePress = useCallback(() => void deleteSelection().catch(showError), [deleteSelection, showError]);

  return <SelectionAction label={intl.formatMessage(SCENE_MESSAGES.delete)} icon="trash-outline" isDisabled={scenes.length === 0} onPress={handlePress} />;
}
