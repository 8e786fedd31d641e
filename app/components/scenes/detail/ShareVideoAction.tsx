import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {SceneAction} from '@veduta/app/components/scenes/detail/SceneAction';
import {useSceneExport} from '@veduta/app/hooks/useSceneExport';
import {useServices} from '@veduta/app/hooks/useServices';
import type {SavedScene} from '@veduta/app/scenes/schemas';

interface ShareVideoActionProps {
  scene: SavedScene;
}

export function ShareVideoAction({scene}: ShareVideoActionProps): ReactElement {
  const intl = useIntl();
  const {mediaExporter} = useServices();
  const {startExport, isExporting} = useSceneExport(scene, (originalUri, mediaType) => mediaExporter.shareFile(originalUri, mediaType));
  const label = intl.formatMessage({defaultMessage: 'Share video', description: 'Action that opens the share sheet for a video'});
  return <SceneAction label={label} icon="share-outline" variant="primary" isBusy={isExporting} onPress={startExport} />;
}
