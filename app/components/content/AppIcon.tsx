import type {ReactElement} from 'react';
import {Image, type ImageProps} from 'react-native';

import iconImage from '@veduta/app/assets/icon-small.png';

const CORNER_RADIUS_FRACTION = 0.225;

interface AppIconProps extends Pick<ImageProps, 'onLoad' | 'onError'> {
  size: number;
}

export function AppIcon({size, ...imageProps}: AppIconProps): ReactElement {
  return <Image source={iconImage} accessibilityLabel="" fadeDuration={0} {...imageProps} style={{width: size, height: size, borderRadius: size * CORNER_RADIUS_FRACTION}} />;
}
