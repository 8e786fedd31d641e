import type {ReactElement} from 'react';
import {Path, Svg} from 'react-native-svg';

import {Icon} from '@veduta/app/components/core';
import {ICON_SIZES, useTheme} from '@veduta/app/theme';
import {CONDITION_ICON_COLORS, getConditionIconName} from '@veduta/app/weather/conditionIcons';

/** The icons that Ionicons lacks, with its stroke width on a 24-unit grid. */
const CUSTOM_ICON_PATHS = {
  fog: 'M6.2 13.5a3.6 3.6 0 0 1 .5-7.1 5.4 5.4 0 0 1 10.4 .6 3.3 3.3 0 0 1 .8 6.5ZM3 17.3h18M6.5 21h11',
  haze: 'M7.5 13a4.5 4.5 0 0 1 9 0M12 3.5v2M5.2 6.3l1.4 1.4M18.8 6.3l-1.4 1.4M2.5 13h2M19.5 13h2M3 16.8h11M17.5 16.8h3.5M6 20.5h2M11.5 20.5h6.5',
  wind: 'M2.5 8.5h9a2.6 2.6 0 1 0-2.4-3.6M2.5 12.2h16.2a3 3 0 1 0-2.8-4.1M2.5 15.9h11a2.6 2.6 0 1 1-2.4 3.6',
};

interface ConditionIconProps {
  conditionCode: string;
  isDaylight: boolean;
  size?: number;
}

export function ConditionIcon({conditionCode, isDaylight, size = ICON_SIZES.regular}: ConditionIconProps): ReactElement {
  const {colors} = useTheme();
  const name = getConditionIconName(conditionCode, isDaylight);
  const color = CONDITION_ICON_COLORS[name];

  if (name === 'fog' || name === 'haze' || name === 'wind') {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path d={CUSTOM_ICON_PATHS[name]} fill="none" stroke={colors[color]} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    );
  }
  return <Icon name={`${name}-outline`} color={color} size={size} />;
}
