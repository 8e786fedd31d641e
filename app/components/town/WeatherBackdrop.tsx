import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Box} from '@veduta/app/components/core';
import {LoopingVideo} from '@veduta/app/components/scenes/LoopingVideo';
import {SceneBackdrop} from '@veduta/app/components/scenes/SceneBackdrop';
import {LiveSky} from '@veduta/app/components/town/LiveSky';
import {UnpaintedTown} from '@veduta/app/components/town/UnpaintedTown';
import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import type {WeatherArt} from '@veduta/app/hooks/useWeatherArt';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {RADII} from '@veduta/app/theme';

/** The header and the current conditions, in points below the status bar. */
const TEXT_HEIGHT = 144;
const TOWN_BOTTOM_INSET = RADII.sheet + 24;

interface WeatherBackdropProps {
  art: WeatherArt;
  /** Where the forecast sheet starts. */
  sheetTop: number;
  /** False for a city that is mounted off screen. */
  isActive?: boolean;
}

function BackdropVideo({video}: {video: SavedScene}): ReactElement | null {
  const {uri} = useSceneFile(video, 'original');
  return uri === null ? null : <LoopingVideo uri={uri} />;
}

/** The art behind a city's forecast: its latest scene, or else the live sky. */
export function WeatherBackdrop({art: {city, phrase, isOutdated, scene, video, change}, sheetTop, isActive = true}: WeatherBackdropProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const skyProps = {phrase, isBlank: isOutdated, topInset: useSafeAreaInsets().top + TEXT_HEIGHT, bottomInset: TOWN_BOTTOM_INSET};

  if (scene && change !== 'precipitation') {
    return <SceneBackdrop scene={scene}>{video && isActive && !isMotionReduced && <BackdropVideo video={video} />}</SceneBackdrop>;
  }
  return <Box height={sheetTop + RADII.sheet}>{scene ? <LiveSky {...skyProps} /> : <UnpaintedTown placeId={city.place.id} {...skyProps} />}</Box>;
}
