import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';

import {Box} from '@veduta/app/components/core';
import {Clouds} from '@veduta/app/components/town/SkyShapes';
import {Town} from '@veduta/app/components/town/Town';
import {TownLayer} from '@veduta/app/components/town/TownLayer';
import {useTheme} from '@veduta/app/theme';
import {FALLBACK_PHRASE, SKY_THEMES} from '@veduta/app/theme/skyThemes';

const THEME = {...SKY_THEMES.day, clouds: {near: '#B5C7E8', far: 'none'}};
const RAINDROP_POSITIONS = ['90 -100', '112 -106', '132 -100', '100 -80', '122 -78', '-130 -78', '-112 -74', '-94 -78'];
const RAIN_PATH = RAINDROP_POSITIONS.map(position => `M${position}l-4 12`).join('');
const MAX_HEIGHT = 300;

/** The illustration of a failed job. It takes the height that its siblings leave. */
export function UnpaintedTown(): ReactElement {
  const {colors} = useTheme();
  return (
    <Box minHeight={80} aria-hidden style={{flexGrow: 1, maxHeight: MAX_HEIGHT}}>
      <TownLayer>
        <Clouds phrase={{...FALLBACK_PHRASE, sky: 'partlyCloudy'}} theme={THEME} />
        <Path d={RAIN_PATH} stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
        <Town palette={THEME.town} />
      </TownLayer>
    </Box>
  );
}
