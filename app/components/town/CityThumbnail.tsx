import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';

import type {City} from '@veduta/app/cities/city';
import {Box} from '@veduta/app/components/core';
import {SceneThumbnail} from '@veduta/app/components/scenes/SceneThumbnail';
import {PreviewImage, THUMBNAIL_POSITION} from '@veduta/app/components/town/PreviewImage';
import {usePreviewUri} from '@veduta/app/hooks/usePreview';
import {useLatestScene} from '@veduta/app/hooks/useScenes';
import {useStoredWeather} from '@veduta/app/hooks/useWeather';
import {TOWN_MODEL} from '@veduta/app/previews/townModel';
import {RADII} from '@veduta/app/theme';
import {FALLBACK_PHRASE, getSkyTheme} from '@veduta/app/theme/skyThemes';

interface CityThumbnailProps {
  city: City;
  size: number;
}

function ModelThumbnail({city, size}: CityThumbnailProps): ReactElement {
  const phrase = useStoredWeather(city).forecast?.phrase ?? FALLBACK_PHRASE;
  const uri = usePreviewUri({...TOWN_MODEL, placeId: city.place.id, time: phrase.time}, {isThumbnail: true});
  return (
    <Box aria-hidden>
      <LinearGradient colors={getSkyTheme(phrase).gradient} style={{width: size, height: size, borderRadius: RADII.thumbnail, overflow: 'hidden'}}>
        <PreviewImage source={uri} contentPosition={THUMBNAIL_POSITION} recyclingKey={city.place.id} />
      </LinearGradient>
    </Box>
  );
}

/** The city's latest scene, or else its unpainted model under the sky of its stored weather. It is decorative. */
export function CityThumbnail({city, size}: CityThumbnailProps): ReactElement {
  const scene = useLatestScene(city.place.id);
  return scene ? <SceneThumbnail scene={scene} size={size} /> : <ModelThumbnail city={city} size={size} />;
}
