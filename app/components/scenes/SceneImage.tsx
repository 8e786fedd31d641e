import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import type {SavedScene} from '@veduta/app/scenes/schemas';

const FADE_MS = 120;

interface SceneImageProps {
  scene: SavedScene;
  fileName: 'preview' | 'thumbnail';
}

/** A small picture of a scene that fills its parent. It is decorative: the parent carries the label. */
export function SceneImage({scene, fileName}: SceneImageProps): ReactElement {
  const {uri} = useSceneFile(scene, fileName);
  // expo-image's disk cache would keep a copy of a deleted scene.
  return <Image source={uri} recyclingKey={scene.id} cachePolicy="memory" transition={FADE_MS} accessibilityLabel="" style={StyleSheet.absoluteFill} />;
}
