import Ionicons from '@expo/vector-icons/Ionicons';
import type {ReactElement} from 'react';

import {ICON_SIZES, useTheme, type ColorName} from '@veduta/app/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: screen readers skip it, so the text or control around it carries the meaning. */
export function Icon({name, color = 'text', size = ICON_SIZES.regular}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
