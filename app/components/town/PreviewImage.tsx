import {Image, type ImageProps} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {SCENE_FADE_MS} from '@veduta/app/theme';
import {THUMBNAIL_REGION} from '@veduta/domain/framing';

/** A decorative picture that fills its parent and cross-fades when `source` changes. */
export function PreviewImage(imageProps: Pick<ImageProps, 'source' | 'contentFit' | 'contentPosition' | 'recyclingKey'>): ReactElement {
  // expo-image's disk cache would keep a copy after the user has deleted all data.
  return <Image {...imageProps} cachePolicy="memory" transition={SCENE_FADE_MS} accessibilityLabel="" style={StyleSheet.absoluteFill} />;
}

/** Shows the thumbnail region of a 9:16 picture in a square parent. */
export const THUMBNAIL_POSITION = {left: '50%', top: `${(100 * THUMBNAIL_REGION.top) / (1 - THUMBNAIL_REGION.height)}%`};
