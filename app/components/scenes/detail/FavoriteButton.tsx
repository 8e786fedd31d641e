import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Box, Icon, Touchable} from '@veduta/app/components/core';
import {useSceneActions} from '@veduta/app/hooks/useScenes';
import {useToast} from '@veduta/app/hooks/useToast';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {MIN_TARGET_SIZE} from '@veduta/app/theme';

const HEART_SIZE = 28;

interface FavoriteButtonProps {
  scene: SavedScene;
}

export function FavoriteButton({scene: {id, isFavorite}}: FavoriteButtonProps): ReactElement {
  const intl = useIntl();
  const sceneActions = useSceneActions();
  const {showError} = useToast();
  const toggleFavorite = useCallback(() => void sceneActions.setFavorites([id], !isFavorite).catch(showError), [sceneActions, id, isFavorite, showError]);
  return (
    <Touchable label={intl.formatMessage(SCENE_MESSAGES.favorite)} role="checkbox" aria-checked={isFavorite} onPress={toggleFavorite}>
      <Box width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} align="flex-end" justify="center">
        <Icon name={isFavorite ? 'heart' : 'heart-outline'} color="accent" size={HEART_SIZE} />
      </Box>
    </Touchable>
  );
}
