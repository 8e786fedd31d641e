import {scaleLinear} from 'd3-scale';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement, ReactNode} from 'react';
import {Animated, StyleSheet} from 'react-native';
import Svg from 'react-native-svg';

import {Box} from '@veduta/app/components/core';
import {getContainedFrame, type VerticalInsets} from '@veduta/app/components/town/pictureFrame';
import {Precipitation} from '@veduta/app/components/town/Precipitation';
import {Clouds, Mist, MoonAndStars, SKY_VIEW_BOX, Sun} from '@veduta/app/components/town/SkyShapes';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useLoopProgress} from '@veduta/app/hooks/useLoopProgress';
import {getSkyTheme, isSkyCovered, type SkyTheme} from '@veduta/app/theme/skyThemes';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

const MASK_FADE_HEIGHT = 48;
const MASK_OPACITY = 0.8;

const DRIFT_DISTANCE = 8;
const DRIFT_STEP_COUNT = 24;
const DRIFT_PHASES = Array.from({length: DRIFT_STEP_COUNT + 1}, (_, index) => index / DRIFT_STEP_COUNT);
const DRIFT_CURVE = {inputRange: DRIFT_PHASES, outputRange: DRIFT_PHASES.map(phase => DRIFT_DISTANCE * Math.sin(2 * Math.PI * phase))};
const DRIFT_PERIODS_MS: Record<WeatherPhrase['wind'], number> = {calm: 24_000, breezy: 14_000, gale: 7000};

function SkyLayer({children}: {children: ReactNode}): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={SKY_VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

function DriftingLayer({wind, children}: {wind: WeatherPhrase['wind']; children: ReactNode}): ReactElement {
  const progress = useLoopProgress(DRIFT_PERIODS_MS[wind]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, {transform: [{translateX: progress.interpolate(DRIFT_CURVE)}]}]}>
      <SkyLayer>{children}</SkyLayer>
    </Animated.View>
  );
}

/** Repaints the sky over the precipitation down to `textBottom`, where a snowflake could pass for part of the text. */
function PrecipitationMask({theme, skyHeight, textBottom}: {theme: SkyTheme; skyHeight: number; textBottom: number}): ReactElement {
  const height = textBottom + MASK_FADE_HEIGHT;
  const getSkyColor = scaleLinear([0, 1 / 3, 2 / 3, 1], theme.gradient).clamp(true);
  const getMaskColor = (y: number, opacity: number) => scaleLinear(['transparent', getSkyColor(y / skyHeight)])(opacity);
  return <LinearGradient colors={[getMaskColor(0, 1), getMaskColor(textBottom, MASK_OPACITY), getMaskColor(height, 0)]} locations={[0, textBottom / height, 1]} style={{height}} />;
}

export interface LiveSkyProps extends VerticalInsets {
  phrase: WeatherPhrase;
  /** Omits the sun, the moon and the clouds. */
  isBlank?: boolean;
  /** A 9:16 picture, drawn before the clouds and behind mist and precipitation. */
  children?: ReactNode;
}

/** Fills its parent with a sky that follows the weather, and keeps the insets clear for text. It is decorative. */
export function LiveSky({phrase, isBlank = false, topInset = 0, bottomInset, children}: LiveSkyProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const theme = getSkyTheme(phrase);
  const isMisty = phrase.sky === 'fog' || phrase.sky === 'haze';
  const LightSource = phrase.time === 'night' ? MoonAndStars : Sun;

  return (
    <Box aria-hidden overflow="hidden" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <LinearGradient colors={theme.gradient} style={StyleSheet.absoluteFill} />
      <Box style={getContainedFrame(size, {topInset, bottomInset})}>
        {!isBlank && !isSkyCovered(phrase) && (
          <SkyLayer>
            <LightSource phrase={phrase} theme={theme} />
          </SkyLayer>
        )}
        {!isBlank && !isMisty && (
          <DriftingLayer wind={phrase.wind}>
            <Clouds phrase={phrase} theme={theme} />
          </DriftingLayer>
        )}
        {children}
        {isMisty && (
          <DriftingLayer wind={phrase.wind}>
            <Mist phrase={phrase} theme={theme} />
          </DriftingLayer>
        )}
      </Box>
      {phrase.precipitation !== 'none' && size.height > 0 && (
        <>
          <Precipitation kind={phrase.precipitation} size={size} />
          <PrecipitationMask theme={theme} skyHeight={size.height} textBottom={topInset} />
        </>
      )}
    </Box>
  );
}
