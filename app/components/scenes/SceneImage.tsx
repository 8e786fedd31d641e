import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import type {SavedScene} from '@veduta/app/scenes/schemas';

const FADE_MS = 120;

interface SceneImageProps {
  scene: SavedScene;
  fileName: 'preview' | 'thumbnail';
  /** The part that a wider parent shows, from 0 for the top to 1 for the bottom. */
  verticalPosition?: number;
}

/** A small picture of a scene that fills its parent. It is decorative: the parent carries the label. */
export function SceneImage({scene, fileName, verticalPosition = 0.5}: SceneImageProps): ReactElement {
  const {uri} = useSceneFile(scene, fileName);
  // expo-image's disk cache would keep a copy of a deleted scene.
  return (
    <Image
      source={uri}
      contentPosition={{left: '50%', top: `${100 * verticalPosition}%`}}
      recyclingKey={scene.id}
      cachePolicy="memory"
      transition={FADE_MS}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
