import type {ReactElement} from 'react';

import {Box} from '@veduta/app/components/core';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {ScenePicture} from '@veduta/app/components/scenes/ScenePicture';
import {ScenePlayer} from '@veduta/app/components/scenes/ScenePlayer';
import {ThumbnailFallback} from '@veduta/app/components/scenes/ThumbnailFallback';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

interface SceneArtProps {
  scene: SavedScene;
  /** False shows the preview alone, and downloads no original. */
  isActive?: boolean;
  isZoomable?: boolean;
}

/** A whole picture or video at its parent's width, over whichever of its smaller files the phone has. */
export function SceneArt({scene, isActive = true, isZoomable = false}: SceneArtProps): ReactElement {
  return (
    <Box width="100%" style={{aspectRatio: SCENE_ASPECT_RATIO}}>
      <ThumbnailFallback scene={scene} />
      <SceneImage scene={scene} fileName="preview" />
      {isActive && (scene.kind === 'image' ? <ScenePicture scene={scene} isZoomable={isZoomable} /> : <ScenePlayer scene={scene} />)}
    </Box>
  );
}
