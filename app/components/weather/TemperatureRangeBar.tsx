import {scaleLinear} from 'd3-scale';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';

import {Box} from '@veduta/app/components/core';
import {RADII, useTheme} from '@veduta/app/theme';
import {getTemperatureColor} from '@veduta/app/theme/temperatureColors';

const BAR_HEIGHT = 6;
const MARKER_SIZE = 12;

export interface TemperatureRange {
  low: number;
  high: number;
}

interface TemperatureRangeBarProps {
  range: TemperatureRange;
  /** The range of all days, which the whole track represents. */
  overallRange: TemperatureRange;
  /** Marked with a dot. */
  currentTemp?: number;
}

export function TemperatureRangeBar({range, overallRange, currentTemp}: TemperatureRangeBarProps): ReactElement {
  const {colors} = useTheme();
  const getPercent = scaleLinear([overallRange.low, overallRange.high], [0, 100]).clamp(true);
  const startPercent = getPercent(range.low);
  const endPercent = getPercent(range.high);

  return (
    <Box flex={1} height={BAR_HEIGHT} justify="center" radius="full" background="divider">
      <LinearGradient
        colors={[getTemperatureColor(range.low), getTemperatureColor((range.low + range.high) / 2), getTemperatureColor(range.high)]}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 0}}
        style={{left: `${startPercent}%`, width: `${endPercent - startPercent}%`, minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADII.full}}
      />
      {currentTemp !== undefined && (
        <Box
          width={MARKER_SIZE}
          height={MARKER_SIZE}
          radius="full"
          background="text"
          style={{position: 'absolute', left: `${getPercent(currentTemp)}%`, marginLeft: -MARKER_SIZE / 2, borderWidth: 2, borderColor: colors.surface}}
        />
      )}
    </Box>
  );
}
