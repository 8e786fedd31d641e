import {Image} from 'expo-image';
import type {ReactElement} from 'react';

import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import {useSceneLabel} from '@veduta/app/hooks/useSceneLabel';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {SCENE_FADE_MS} from '@veduta/app/theme';
import {SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

interface ScenePictureProps {
  scene: SavedScene;
  /** Decodes every pixel instead of only as many as the view shows. */
  isZoomable?: boolean;
}

/** A whole image scene at full width. Its preview shows while the full-size file is missing. */
export function ScenePicture({scene, isZoomable = false}: ScenePictureProps): ReactElement {
  const {uri: originalUri} = useSceneFile(scene, 'original');
  const {uri: previewUri} = useSceneFile(scene, 'preview');
  return (
    <Image
      source={originalUri ?? previewUri}
      accessible
      accessibilityLabel={useSceneLabel(scene)}
      allowDownscaling={!isZoomable}
      enforceEarlyResizing={!isZoomable}
      cachePolicy="memory"
      transition={SCENE_FADE_MS}
      style={{width: '100%', aspectRatio: SCENE_ASPECT_RATIO}}
    />
  );
}
