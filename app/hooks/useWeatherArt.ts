import {useMemo} from 'react';

import type {City} from '@veduta/app/cities/city';
import {useLatestScene, useSavedScenes} from '@veduta/app/hooks/useScenes';
import {getWeatherChange, type WeatherChange} from '@veduta/app/scenes/rules/weatherChange';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {OverlayColor} from '@veduta/app/theme';
import {FALLBACK_PHRASE, getSkyTheme, OUTDATED_PHRASE} from '@veduta/app/theme/skyThemes';
import type {SceneCrops} from '@veduta/domain/framing';
import type {Forecast} from '@veduta/domain/weather/forecast';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

export interface WeatherArt {
  city: City;
  phrase: WeatherPhrase;
  /** True if the stored weather is too old to describe the sky. `phrase` then gives only neutral colors. */
  isOutdated: boolean;
  /** The city's latest scene, and the video that was made from it. */
  scene: SavedScene | null;
  video: SavedScene | null;
  /** How the weather has changed since `scene`. With `precipitation`, the scene hangs in a frame. */
  change: WeatherChange | null;
  /** The crops of the scene while it fills the background. */
  crops: SceneCrops | undefined;
  /** For text at the top of the art. */
  overlay: OverlayColor;
}

/** Decides what shows behind the forecast of `city`. */
export function useWeatherArt(city: City, forecast: Forecast | null): WeatherArt {
  const scene = useLatestScene(city.place.id);
  const scenes = useSavedScenes();
  const video = useMemo(() => (scene && scenes.find(({parentSceneId}) => parentSceneId === scene.id)) ?? null, [scene, scenes]);

  const isOutdated = forecast?.conditionsSource === 'outdated';
  const currentPhrase = forecast && !isOutdated ? forecast.phrase : null;
  const phrase = isOutdated ? {...OUTDATED_PHRASE, time: forecast.phrase.time} : (currentPhrase ?? FALLBACK_PHRASE);
  const change = scene && currentPhrase && getWeatherChange(scene.weather.phrase, currentPhrase);
  const backgroundScene = change === 'precipitation' ? null : scene;
  return {city, phrase, isOutdated, scene, video, change, crops: backgroundScene?.crops, overlay: backgroundScene?.inks.weather.color ?? getSkyTheme(phrase).topOverlay};
}
