import type {ReactElement} from 'react';

import {Box} from '@veduta/app/components/core';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {THUMBNAIL_REGION} from '@veduta/domain/framing';

interface ThumbnailFallbackProps {
  scene: SavedScene;
}

/** While an evicted preview cannot be downloaded, shows the thumbnail at its position in the 9:16 parent. */
export function ThumbnailFallback({scene}: ThumbnailFallbackProps): ReactElement | null {
  const {data: previewUri, failureCount} = useSceneFile(scene, 'preview');
  if (previewUri !== undefined || failureCount === 0) {
    return null;
  }
  return (
    <Box width="100%" height={`${100 * THUMBNAIL_REGION.height}%`} style={{position: 'absolute', top: `${100 * THUMBNAIL_REGION.top}%`}}>
      <SceneImage scene={scene} fileName="thumbnail" />
    </Box>
  );
}
