import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Circle, G, Path, Svg} from 'react-native-svg';

import {Box} from '@veduta/app/components/core';
import {CaptionText, HeadingText, SmallText} from '@veduta/app/components/text';
import {type ColorName, useTheme} from '@veduta/app/theme';

const DIAL_SIZE = 80;
const RADIUS = 33;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** The arc leaves a quarter of the circle open at the bottom. */
const ARC_LENGTH = 0.75 * CIRCUMFERENCE;
const ARC_START_DEGREES = 135;
const COMPASS_TICK_COUNT = 32;
/** At the top of the dial, pointing at its centre. */
const COMPASS_POINTER_PATH = 'M0-24l-7-15 7 3 7-3Z';

export function ArcDial({fraction, color}: {fraction: number; color: ColorName}): ReactElement {
  const {colors} = useTheme();
  return (
    <G fill="none" strokeWidth={6} strokeLinecap="round" transform={`rotate(${ARC_START_DEGREES})`}>
      <Circle r={RADIUS} stroke={colors.divider} strokeDasharray={[ARC_LENGTH, CIRCUMFERENCE]} />
      <Circle r={RADIUS} stroke={colors[color]} strokeDasharray={[ARC_LENGTH * Math.min(fraction, 1), 2 * CIRCUMFERENCE]} />
    </G>
  );
}

/** `bearing` is where the wind comes from, in degrees. */
export function CompassDial({bearing}: {bearing: number | null}): ReactElement {
  const {colors} = useTheme();
  return (
    <G>
      <Circle r={RADIUS} fill="none" stroke={colors.divider} strokeWidth={6} strokeDasharray={[2, CIRCUMFERENCE / COMPASS_TICK_COUNT - 2]} strokeDashoffset={1} />
      <Circle r={RADIUS} fill="none" stroke={colors.mutedMark} strokeWidth={6} strokeDasharray={[2, CIRCUMFERENCE / 4 - 2]} strokeDashoffset={1} />
      {bearing !== null && <Path d={COMPASS_POINTER_PATH} transform={`rotate(${bearing})`} fill={colors.accent} stroke={colors.surface} strokeLinejoin="round" />}
    </G>
  );
}

interface GaugeProps {
  title: string;
  value: string;
  unit?: string;
  caption: string;
  /** An `ArcDial` or a `CompassDial`. */
  children: ReactNode;
}

export function Gauge({title, value, unit, caption, children}: GaugeProps): ReactElement {
  return (
    <Box role="group" accessible aria-label={[title, value, unit, caption].filter(Boolean).join(' ')} flex={1} align="center">
      <Box width={DIAL_SIZE} height={DIAL_SIZE} align="center" justify="center">
        <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={`${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`} style={StyleSheet.absoluteFill} aria-hidden>
          {children}
        </Svg>
        <HeadingText allowFontScaling={false}>{value}</HeadingText>
        {unit !== undefined && (
          <CaptionText color="textSecondary" allowFontScaling={false} style={{marginTop: -5}}>
            {unit}
          </CaptionText>
        )}
      </Box>
      <SmallText weight="bold" align="center">
        {title}
      </SmallText>
      <CaptionText color="textSecondary" align="center">
        {caption}
      </CaptionText>
    </Box>
  );
}
