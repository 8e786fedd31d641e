import {scaleLinear} from 'd3-scale';
import {line} from 'd3-shape';
import {millisecondsInDay} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {Circle, Line, Path, Svg} from 'react-native-svg';

import {useTheme} from '@veduta/app/theme';
import type {OffsetTime} from '@veduta/domain/time';

const SIZE = {width: 164, height: 72};
const MARGIN = 7;
const SAMPLE_COUNT = 32;

/** Positions along the curve, which runs from one solar midnight (0) to the next (1). It is a diagram, so daytime has a fixed share. */
const SUNRISE_POSITION = 0.2;
const SUNSET_POSITION = 0.8;

const getX = scaleLinear([0, 1], [MARGIN, SIZE.width - MARGIN]);

function getY(position: number): number {
  return SIZE.height / 2 + (SIZE.height / 2 - MARGIN) * Math.cos(2 * Math.PI * position);
}

function getCurvePath(start: number, end: number): string {
  const positions = Array.from({length: SAMPLE_COUNT + 1}, (_, index) => start + ((end - start) * index) / SAMPLE_COUNT);
  return line<number>(getX, getY)(positions) ?? '';
}

const DAY_PATH = getCurvePath(SUNRISE_POSITION, SUNSET_POSITION);
const NIGHT_PATH = getCurvePath(SUNRISE_POSITION, 0) + getCurvePath(SUNSET_POSITION, 1);

type SunPathProps = Record<'sunrise' | 'sunset' | 'localTime', OffsetTime>;

function getSunPosition({sunrise, sunset, localTime}: SunPathProps): number {
  // Measured from sunrise modulo one day, because at high latitudes a date's sunset can precede its sunrise.
  const getMsSinceSunrise = (time: OffsetTime) => (Date.parse(time) - Date.parse(sunrise) + millisecondsInDay) % millisecondsInDay;
  const getPosition = scaleLinear([0, getMsSinceSunrise(sunset), millisecondsInDay], [SUNRISE_POSITION, SUNSET_POSITION, 1 + SUNRISE_POSITION]);
  return getPosition(getMsSinceSunrise(localTime)) % 1;
}

export function SunPath(props: SunPathProps): ReactElement {
  const {colors} = useTheme();
  const position = getSunPosition(props);
  const isSunUp = position >= SUNRISE_POSITION && position <= SUNSET_POSITION;
  const horizonY = getY(SUNRISE_POSITION);

  return (
    <Svg width="100%" height={SIZE.height} viewBox={`0 0 ${SIZE.width} ${SIZE.height}`} aria-hidden>
      <Line x1={MARGIN} x2={SIZE.width - MARGIN} y1={horizonY} y2={horizonY} stroke={colors.divider} />
      <Path d={NIGHT_PATH} fill="none" stroke={colors.mutedMark} strokeWidth={2} strokeDasharray="1 5" strokeLinecap="round" />
      <Path d={DAY_PATH} fill={colors.onBrandAccent} fillOpacity={0.25} stroke={colors.sun} strokeWidth={2} strokeLinecap="round" />
      <Circle cx={getX(position)} cy={getY(position)} r={5.5} fill={isSunUp ? colors.sun : colors.text} stroke={colors.surface} strokeWidth={2} />
    </Svg>
  );
}
