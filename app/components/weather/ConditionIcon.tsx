import type {ReactElement} from 'react';

import {Icon} from '@veduta/app/components/core';
import {ConditionOutline} from '@veduta/app/components/weather/ConditionOutline';
import {ICON_SIZES, useTheme} from '@veduta/app/theme';
import {CONDITION_ICON_COLORS, getConditionIconName} from '@veduta/app/weather/conditionIcons';

interface ConditionIconProps {
  conditionCode: string;
  isDaylight: boolean;
  size?: number;
}

export function ConditionIcon({conditionCode, isDaylight, size = ICON_SIZES.regular}: ConditionIconProps): ReactElement {
  const {colors} = useTheme();
  const name = getConditionIconName(conditionCode, isDaylight);
  const color = CONDITION_ICON_COLORS[name];

  // Ionicons lacks these three.
  if (name === 'fog' || name === 'haze' || name === 'wind') {
    return <ConditionOutline name={name} size={size} color={colors[color]} />;
  }
  return <Icon name={`${name}-outline`} color={color} size={size} />;
}
