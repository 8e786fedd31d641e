import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Chip} from '@veduta/app/components/content';
import {Row} from '@veduta/app/components/core';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {formatTimeMade} from '@veduta/app/scenes/messages';
import type {SavedScene} from '@veduta/app/scenes/schemas';

/** Says when the scene behind the weather was made, and opens it. */
export function SceneTimeChip({scene}: {scene: SavedScene}): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {formatRecentTime} = useFormatter();
  const openScene = useCallback(() => navigation.navigate('Scene', {sceneId: scene.id}), [navigation, scene.id]);
  const label = formatTimeMade(intl, formatRecentTime(scene.createdAt));

  return (
    <Row justify="flex-end" paddingX={12} paddingY={10}>
      <Chip label={label} size="small" overlay="white" trailingIcon="chevron-forward" onPress={openScene} />
    </Row>
  );
}
