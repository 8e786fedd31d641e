import type {ReactElement} from 'react';

import {Box} from '@veduta/app/components/core';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import type {SavedScene} from '@veduta/app/scenes/schemas';

interface SceneThumbnailProps {
  scene: SavedScene;
  size: number;
}

export function SceneThumbnail({scene, size}: SceneThumbnailProps): ReactElement {
  return (
    <Box width={size} height={size} radius="thumbnail" overflow="hidden" background="tint" aria-hidden>
      <SceneImage scene={scene} fileName="thumbnail" />
    </Box>
  );
}
