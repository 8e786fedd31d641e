import type {ReactElement, ReactNode} from 'react';

import {Box} from '@veduta/app/components/core';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {ScenePicture} from '@veduta/app/components/scenes/ScenePicture';
import {ScenePlayer} from '@veduta/app/components/scenes/ScenePlayer';
import {Scrim} from '@veduta/app/components/scenes/Scrim';
import {ThumbnailFallback} from '@veduta/app/components/scenes/ThumbnailFallback';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {OVERLAY_STYLES, RADII} from '@veduta/app/theme';

const SCRIM_EXTENT = {holdEnd: 0.275, fadeEnd: 0.52};

interface SceneBackdropProps {
  scene: SavedScene;
  /** A layer between the scene and the scrim. */
  children?: ReactNode;
}

/** A scene at the top of a screen, with the scrim that keeps text in `scene.inks.weather` readable. */
export function SceneBackdrop({scene, children}: SceneBackdropProps): ReactElement {
  const overlay = scene.inks.weather;
  return (
    <Box paddingBottom={RADII.sheet} background={OVERLAY_STYLES[overlay.color].placeholder}>
      {/* Fills the padding, which lies behind the rounded corners of a sheet that covers none of the scene. */}
      <SceneImage scene={scene} fileName="preview" />
      <Box background={OVERLAY_STYLES[overlay.color].placeholder}>
        <ThumbnailFallback scene={scene} />
        {scene.kind === 'image' ? <ScenePicture scene={scene} /> : <ScenePlayer scene={scene} />}
        {children}
        <Scrim overlay={overlay} {...SCRIM_EXTENT} />
      </Box>
    </Box>
  );
}
