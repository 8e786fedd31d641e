import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Box, Row} from '@veduta/app/components/core';
import {SceneAction} from '@veduta/app/components/scenes/detail/SceneAction';
import {ShareStoryAction} from '@veduta/app/components/scenes/detail/ShareStoryAction';
import {ShareVideoAction} from '@veduta/app/components/scenes/detail/ShareVideoAction';
import {VideoAction} from '@veduta/app/components/scenes/detail/VideoAction';
import {LocalOnlyNote} from '@veduta/app/components/scenes/LocalOnlyNote';
import {useDeleteScene} from '@veduta/app/hooks/useDeleteScene';
import {useSaveScene} from '@veduta/app/hooks/useSaveScene';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import type {SavedScene} from '@veduta/app/scenes/schemas';

interface SceneActionsProps {
  scene: SavedScene;
}

export function SceneActions({scene}: SceneActionsProps): ReactElement {
  const intl = useIntl();
  const isImage = scene.kind === 'image';
  const {label: saveLabel, startExport, isExporting} = useSaveScene(scene, isImage ? 'wallpaper' : 'video');
  const deleteScene = useDeleteScene(scene);
  return (
    <Box gap={12}>
      {isImage && scene.isLocalOnly && <LocalOnlyNote />}
      <Row wrap align="flex-start" style={{rowGap: 12, marginHorizontal: -12}}>
        {isImage ? <ShareStoryAction scene={scene} /> : <ShareVideoAction scene={scene} />}
        <SceneAction label={saveLabel} icon={isImage ? 'phone-portrait-outline' : 'download-outline'} isBusy={isExporting} onPress={startExport} />
        <VideoAction scene={scene} />
        <SceneAction label={intl.formatMessage(SCENE_MESSAGES.delete)} icon="trash-outline" onPress={deleteScene} />
      </Row>
    </Box>
  );
}
