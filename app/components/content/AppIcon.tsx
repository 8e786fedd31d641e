import type {ReactElement} from 'react';
import {Image} from 'react-native';

import iconImage from '@veduta/app/assets/icon-small.png';

const CORNER_RADIUS_FRACTION = 0.225;

interface AppIconProps {
  size: number;
}

export function AppIcon({size}: AppIconProps): ReactElement {
  return <Image source={iconImage} fadeDuration={0} aria-hidden style={{width: size, height: size, borderRadius: size * CORNER_RADIUS_FRACTION}} />;
}
