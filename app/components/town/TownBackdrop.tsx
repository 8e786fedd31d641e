import {scaleLinear} from 'd3-scale';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement, ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';

import {Precipitation} from '@veduta/app/components/town/Precipitation';
import {Clouds, Mist, MoonAndStars, Sun} from '@veduta/app/components/town/SkyShapes';
import {Town} from '@veduta/app/components/town/Town';
import {TownLayer} from '@veduta/app/components/town/TownLayer';
import {useLoopProgress} from '@veduta/app/hooks/useLoopProgress';
import {getSkyTheme, isSkyCovered} from '@veduta/app/theme/skyThemes';
import type {Size} from '@veduta/domain/framing';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

const TOWN_SIDE_MARGIN = 28;
const MASK_FADE_HEIGHT = 24;
const MASK_OPACITY = 0.8;
const DRIFT_DISTANCE = 8;
const DRIFT_STEP_COUNT = 24;
const DRIFT_PHASES = Array.from({length: DRIFT_STEP_COUNT + 1}, (_, index) => index / DRIFT_STEP_COUNT);
const DRIFT_CURVE = {inputRange: DRIFT_PHASES, outputRange: DRIFT_PHASES.map(phase => DRIFT_DISTANCE * Math.sin(2 * Math.PI * phase))};
const DRIFT_PERIODS_MS: Record<WeatherPhrase['wind'], number> = {calm: 24_000, breezy: 14_000, gale: 7000};

function DriftingLayer({wind, children}: {wind: WeatherPhrase['wind']; children: ReactNode}): ReactElement {
  const progress = useLoopProgress(DRIFT_PERIODS_MS[wind]);
  const driftStyle = {transform: [{translateX: progress.interpolate(DRIFT_CURVE)}]};
  return (
    <Animated.View style={[StyleSheet.absoluteFill, driftStyle]}>
      <TownLayer>{children}</TownLayer>
    </Animated.View>
  );
}

/** The vertical span that the town is fitted into. */
export interface TownFrame {
  top: number;
  height: number;
}

interface TownBackdropProps {
  phrase: WeatherPhrase;
  size: Size;
  townFrame: TownFrame;
}

/** Repaints the sky over the precipitation above and below the town, where a snowflake could pass for part of the text. */
function PrecipitationMask({phrase, size, townFrame: {top, height}}: TownBackdropProps): ReactElement {
  const getSkyColor = scaleLinear([0, 1 / 3, 2 / 3, 1], getSkyTheme(phrase).gradient);
  const getPosition = scaleLinear([0, size.height], [0, 1]).clamp(true);
  const getMaskColor = (y: number, opacity: number) => scaleLinear(['transparent', getSkyColor(getPosition(y))])(opacity);
  const fadeInTop = top - MASK_FADE_HEIGHT;
  const fadeOutBottom = top + height + MASK_FADE_HEIGHT;

  return (
    <LinearGradient
      colors={[
        getMaskColor(0, 1),
        getMaskColor(fadeInTop, MASK_OPACITY),
        getMaskColor(top, 0),
        getMaskColor(top + height, 0),
        getMaskColor(fadeOutBottom, MASK_OPACITY),
        getMaskColor(size.height, MASK_OPACITY),
      ]}
      locations={[0, getPosition(fadeInTop), getPosition(top), getPosition(top + height), getPosition(fadeOutBottom), 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The vector town under a sky that follows the weather. It is decorative. */
export function TownBackdrop({phrase, size, townFrame}: TownBackdropProps): ReactElement {
  const theme = getSkyTheme(phrase);
  const isMisty = phrase.sky === 'fog' || phrase.sky === 'haze';
  const LightSource = phrase.time === 'night' ? MoonAndStars : Sun;

  return (
    <LinearGradient colors={theme.gradient} style={[size, {overflow: 'hidden'}]}>
      <View style={[townFrame, {position: 'absolute', left: TOWN_SIDE_MARGIN, right: TOWN_SIDE_MARGIN}]}>
        {!isSkyCovered(phrase) && (
          <TownLayer>
            <LightSource phrase={phrase} theme={theme} />
          </TownLayer>
        )}
        {!isMisty && (
          <DriftingLayer wind={phrase.wind}>
            <Clouds phrase={phrase} theme={theme} />
          </DriftingLayer>
        )}
        <TownLayer>
          <Town palette={theme.town} />
        </TownLayer>
        {isMisty && (
          <DriftingLayer wind={phrase.wind}>
            <Mist phrase={phrase} theme={theme} />
          </DriftingLayer>
        )}
      </View>
      <Precipitation kind={phrase.precipitation} size={size} />
      {phrase.precipitation !== 'none' && <PrecipitationMask phrase={phrase} size={size} townFrame={townFrame} />}
    </LinearGradient>
  );
}
