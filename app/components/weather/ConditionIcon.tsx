import {memo, type ReactElement} from 'react';
import {Path, Svg} from 'react-native-svg';

import {type ColorName, ICON_SIZES, useTheme} from '@veduta/app/theme';
import {ICON_STROKE_WIDTH, WEATHER_ICON_LAYERS, type WeatherIconName} from '@veduta/app/weather/conditionIconLayers';
import {getConditionIconName} from '@veduta/app/weather/conditionIcons';

interface WeatherIconProps {
  name: WeatherIconName;
  size?: number;
  /** Draws the icon in one color, for a background that its own colors would not stand out from. */
  monochrome?: {color: ColorName; background: ColorName};
}

export const WeatherIcon = memo(function WeatherIcon({name, size = ICON_SIZES.regular, monochrome}: WeatherIconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{flexShrink: 0}} aria-hidden>
      {WEATHER_ICON_LAYERS[name].map(({path, fill, stroke}) => (
        <Path
          key={path}
          d={path}
          fill={colors[monochrome?.background ?? fill]}
          stroke={colors[monochrome?.color ?? stroke]}
          strokeWidth={ICON_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});

interface ConditionIconProps {
  conditionCode: string;
  isDaylight: boolean;
  size?: number;
}

export function ConditionIcon({conditionCode, isDaylight, size}: ConditionIconProps): ReactElement {
  return <WeatherIcon name={getConditionIconName(conditionCode, isDaylight)} size={size} />;
}
