import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {SelectionAction, type SelectionActionProps} from '@veduta/app/components/gallery/selection/SelectionAction';
import {useSceneActions} from '@veduta/app/hooks/useScenes';
import {useToast} from '@veduta/app/hooks/useToast';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';

/** Removes the hearts instead when every selected scene has one. */
export function FavoriteSelectionAction({scenes, onDone}: SelectionActionProps): ReactElement {
  const intl = useIntl();
  const sceneActions = useSceneActions();
  const {showError} = useToast();
  const areAllFavorites = scenes.length > 0 && scenes.every(scene => scene.isFavorite);
  const toggleFavorites = useCallback(() => {
    const sceneIds = scenes.map(scene => scene.id);
    sceneActions.setFavorites(sceneIds, !areAllFavorites).then(onDone, showError);
  }, [sceneActions, scenes, areAllFavorites, onDone, showError]);

  const label = areAllFavorites
    ? intl.formatMessage({defaultMessage: 'Unfavorite', description: 'Action that removes the hearts of the selected scenes; about 12 characters fit'})
    : intl.formatMessage(SCENE_MESSAGES.favorite);
  return <SelectionAction label={label} icon={areAllFavorites ? 'heart-dislike-outline' : 'heart-outline'} isDisabled={scenes.length === 0} onPress={toggleFavorites} />;
}
