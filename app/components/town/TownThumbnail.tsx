import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {Svg} from 'react-native-svg';

import {Town} from '@veduta/app/components/town/Town';
import {TOWN_VIEW_BOX} from '@veduta/app/components/town/townGeometry';
import {RADII} from '@veduta/app/theme';
import {getSkyTheme} from '@veduta/app/theme/skyThemes';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

interface TownThumbnailProps {
  phrase: WeatherPhrase;
  size: number;
}

export function TownThumbnail({phrase, size}: TownThumbnailProps): ReactElement {
  const {gradient, town} = getSkyTheme(phrase);
  return (
    <LinearGradient colors={gradient} style={{width: size, height: size, padding: 4, borderRadius: RADII.thumbnail}}>
      <Svg width="100%" height="100%" viewBox={TOWN_VIEW_BOX}>
        <Town palette={town} />
      </Svg>
    </LinearGradient>
  );
}
