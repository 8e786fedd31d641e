import type {ReactElement} from 'react';
import {Path, Svg} from 'react-native-svg';

import {CONDITION_ICON_PATHS} from '@veduta/app/weather/conditionIconPaths';
import type {ConditionIconName} from '@veduta/app/weather/conditionIcons';

interface ConditionOutlineProps {
  name: ConditionIconName;
  size: number;
  color: string;
}

export function ConditionOutline({name, size, color}: ConditionOutlineProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{flexShrink: 0}} aria-hidden>
      <Path d={CONDITION_ICON_PATHS[name]} fill="none" stroke={color} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
