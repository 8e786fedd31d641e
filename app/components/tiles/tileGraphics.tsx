import {scaleLinear} from 'd3-scale';
import type {ReactElement} from 'react';
import {Circle, G, Line, Path} from 'react-native-svg';

import {useTheme} from '@veduta/app/theme';
import {MIN_UV_INDEX} from '@veduta/app/weather/metrics';

const RADIUS = 23;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** A dial reaches this far to either side of 12 o'clock. */
const DIAL_HALF_DEGREES = 135;
const TICK_STEP_DEGREES = 15;
const DROP_PATH = 'M0-10C3-5 7-1.5 7 3A7 7 0 0 1-7 3C-7-1.5-3-5 0-10Z';
const TREND_PATHS = {rising: 'M0 9V-9M-7-2l7-7 7 7', steady: 'M-8-4H8M-8 4H8', falling: 'M0-9V9M-7 2l7 7 7-7'};
/** Points down, which is where a wind from bearing 0 blows. */
export const WIND_ARROW_PATH = 'M0 15L-10-11 0-6 10-11Z';

const getPressureDegrees = scaleLinear([973, 1053], [-DIAL_HALF_DEGREES, DIAL_HALF_DEGREES]).clamp(true);

function DialTicks({halfDegrees}: {halfDegrees: number}): ReactElement {
  const {colors} = useTheme();
  const angles = Array.from({length: (2 * halfDegrees) / TICK_STEP_DEGREES + 1}, (_, index) => index * TICK_STEP_DEGREES - halfDegrees);
  return (
    <G stroke={colors.mutedMark} strokeWidth={1.2} strokeLinecap="round">
      {angles.map(angle => (
        <Line key={angle} y1={1 - RADIUS} y2={-2 - RADIUS} transform={`rotate(${angle})`} />
      ))}
    </G>
  );
}

/** `bearing` is where the wind comes from, in degrees. */
export function CompassGraphic({bearing}: {bearing: number | null}): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      <DialTicks halfDegrees={180} />
      {bearing !== null && <Path d={WIND_ARROW_PATH} transform={`rotate(${bearing})`} fill={colors.accent} />}
    </>
  );
}

export function HumidityGraphic({fraction}: {fraction: number}): ReactElement {
  const {colors} = useTheme();
  const arcLength = (CIRCUMFERENCE * DIAL_HALF_DEGREES) / 180;
  return (
    <>
      <G fill="none" strokeWidth={5} strokeLinecap="round" transform={`rotate(${-90 - DIAL_HALF_DEGREES})`}>
        <Circle r={RADIUS} stroke={colors.accentMuted} strokeDasharray={[arcLength, CIRCUMFERENCE]} />
        <Circle r={RADIUS} stroke={colors.accent} strokeDasharray={[arcLength * fraction, 2 * CIRCUMFERENCE]} />
      </G>
      <Path d={DROP_PATH} fill={colors.accent} />
    </>
  );
}

export function PressureGraphic({pressureHpa, trend}: {pressureHpa: number; trend: keyof typeof TREND_PATHS | null}): ReactElement {
  const {colors} = useTheme();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <DialTicks halfDegrees={DIAL_HALF_DEGREES} />
      <Line y1={5 - RADIUS} y2={-2 - RADIUS} transform={`rotate(${getPressureDegrees(pressureHpa)})`} stroke={colors.text} strokeWidth={3} />
      {trend && <Path d={TREND_PATHS[trend]} stroke={colors.accent} strokeWidth={2.5} />}
    </G>
  );
}

const UV_BAR = {pitch: 7.5, width: 5, baselineY: 19, maxHeight: 38};

/** One bar per value of `uvIndexes`. */
export function UvGraphic({uvIndexes, currentIndex}: {uvIndexes: number[]; currentIndex: number}): ReactElement {
  const {colors} = useTheme();
  const getHeight = scaleLinear([0, Math.max(MIN_UV_INDEX.high, ...uvIndexes)], [1, UV_BAR.maxHeight]);
  return (
    <G strokeWidth={UV_BAR.width} strokeLinecap="round">
      {uvIndexes.map((uvIndex, index) => {
        const x = (index - (uvIndexes.length - 1) / 2) * UV_BAR.pitch;
        return <Path key={x} d={`M${x} ${UV_BAR.baselineY}v${-getHeight(uvIndex)}`} stroke={index === currentIndex ? colors.sun : colors.mutedMark} />;
      })}
    </G>
  );
}

/** From near to far. */
const VISIBILITY_BARS = [
  {y: 18, halfWidth: 22},
  {y: 9, halfWidth: 17.5},
  {y: 0, halfWidth: 13},
  {y: -9, halfWidth: 8.5},
  {y: -18, halfWidth: 4},
];

export function VisibilityGraphic({litBarCount}: {litBarCount: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <G strokeWidth={4} strokeLinecap="round">
      {VISIBILITY_BARS.map((bar, index) => (
        <Line key={bar.y} x1={-bar.halfWidth} x2={bar.halfWidth} y1={bar.y} y2={bar.y} stroke={index < litBarCount ? colors.accent : colors.accentMuted} />
      ))}
    </G>
  );
}

/** Keeps the lit side distinct from a light tile. */
const MOON_RIM_WIDTH = 2;
const MOON_CRATERS = [
  {cx: 7, cy: -9, r: 5},
  {cx: 13, cy: 4, r: 3},
  {cx: 2, cy: 11, r: 4},
  {cx: -11, cy: -3, r: 5.5},
];

export function MoonGraphic({litFraction, isLitOnRight}: {litFraction: number; isLitOnRight: boolean}): ReactElement {
  const {colors} = useTheme();
  const limb = `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}`;
  const terminator = `A${RADIUS * Math.abs(2 * litFraction - 1)} ${RADIUS} 0 0 ${litFraction > 0.5 ? 1 : 0} 0 ${-RADIUS}`;
  return (
    <>
      <Circle r={RADIUS + MOON_RIM_WIDTH} fill={colors.onLightArt} />
      <Path d={limb + terminator} transform={isLitOnRight ? undefined : 'scale(-1 1)'} fill={colors.onBrand} />
      {MOON_CRATERS.map(crater => (
        <Circle key={crater.cx} {...crater} fill={colors.mutedMark} fillOpacity={0.28} />
      ))}
    </>
  );
}
