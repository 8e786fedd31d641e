import type {ReactElement} from 'react';

import {Box} from '@veduta/app/components/core';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import type {SavedScene} from '@veduta/app/scenes/schemas';

interface ThumbnailFallbackProps {
  scene: SavedScene;
}

/** While the phone has no preview of the scene, shows the thumbnail at its position in the 9:16 parent. */
export function ThumbnailFallback({scene}: ThumbnailFallbackProps): ReactElement | null {
  const {uri: previewUri} = useSceneFile(scene, 'preview');
  if (previewUri !== null) {
    return null;
  }
  const {top, height} = scene.crops.thumbnail;
  return (
    <Box width="100%" height={`${100 * height}%`} style={{position: 'absolute', top: `${100 * top}%`}}>
      <SceneImage scene={scene} fileName="thumbnail" />
    </Box>
  );
}
