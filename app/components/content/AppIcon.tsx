import {Image, type ImageProps} from 'expo-image';
import type {ReactElement} from 'react';

import iconImage from '@veduta/app/assets/icon-small.png';

const CORNER_RADIUS_FRACTION = 0.225;

interface AppIconProps extends Pick<ImageProps, 'onDisplay' | 'onError'> {
  size: number;
}

export function AppIcon({size, ...imageProps}: AppIconProps): ReactElement {
  return <Image source={iconImage} accessibilityLabel="" {...imageProps} style={{width: size, height: size, borderRadius: size * CORNER_RADIUS_FRACTION}} />;
}
