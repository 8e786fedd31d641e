import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';
import Animated from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';

import {Chip} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {MaxFontScaleContext} from '@veduta/app/components/text';
import {FramedScene} from '@veduta/app/components/town/FramedScene';
import {JobChip} from '@veduta/app/components/town/JobChip';
import {RepaintChip} from '@veduta/app/components/town/RepaintChip';
import {SceneTimeChip} from '@veduta/app/components/weather/SceneTimeChip';
import {getTimeChipOffset} from '@veduta/app/components/weather/sheetLayout';
import {useSceneJobs} from '@veduta/app/hooks/useScenes';
import {useIsScrolledPast, useScrollFade} from '@veduta/app/hooks/useScrollEffects';
import type {WeatherArt} from '@veduta/app/hooks/useWeatherArt';
import {ColorSchemeContext, GUTTER, MAX_FONT_SCALES, MIN_TARGET_SIZE} from '@veduta/app/theme';
import type {Size} from '@veduta/domain/framing';

const FADE = {visibleAt: 40, hiddenAt: 160};

interface WeatherArtControlsProps {
  art: WeatherArt;
  /** The screen above the tab bar. */
  size: Size;
  sheetTop: number;
  scrollOffset: SharedValue<number>;
}

function PaintItChip(): ReactElement {
  const navigation = useNavigation();
  const openCreate = useCallback(() => navigation.navigate('Tabs', {screen: 'Create'}), [navigation]);
  const label = useIntl().formatMessage({defaultMessage: 'Paint it', description: 'Button beside the unpainted model of a town, which opens Create'});
  return <Chip label={label} icon="color-wand-outline" size="medium" overlay="navy" onPress={openCreate} />;
}

function Controls({art: {city, scene, change}, size, sheetTop}: Omit<WeatherArtControlsProps, 'scrollOffset'>): ReactElement {
  const job = useSceneJobs().find(({kind, place}) => kind === 'image' && place.id === city.place.id);

  if (!scene) {
    return (
      <Box flex={1} align="flex-end" justify="flex-end" paddingX={GUTTER} paddingBottom={12}>
        {job ? <JobChip job={job} /> : <PaintItChip />}
      </Box>
    );
  }

  const repaintChip = change && <RepaintChip city={city} change={change} job={job} />;
  if (change === 'precipitation') {
    return (
      <Box flex={1} gap={16} paddingX={GUTTER} paddingBottom={20}>
        <FramedScene scene={scene} />
        <Box minHeight={MIN_TARGET_SIZE} align="center">
          {repaintChip}
        </Box>
      </Box>
    );
  }
  // The chip lies in the sky, where it covers neither the town nor its name.
  return (
    <Box flex={1} justify="space-between" paddingBottom={getTimeChipOffset(size, sheetTop, scene.crops.name)}>
      <Box align="flex-start" paddingX={GUTTER}>
        {repaintChip}
      </Box>
      <SceneTimeChip scene={scene} />
    </Box>
  );
}

/** Fills the space between the current conditions and the forecast sheet. */
export function WeatherArtControls({scrollOffset, ...props}: WeatherArtControlsProps): ReactElement {
  const fadeStyle = useScrollFade(scrollOffset, FADE);
  const isHidden = useIsScrolledPast(scrollOffset, FADE.hiddenAt);
  return (
    <Animated.View style={[fadeStyle, {flex: 1, pointerEvents: isHidden ? 'none' : 'auto'}]}>
      {/* The art does not follow the app's color scheme. */}
      <ColorSchemeContext value="light">
        <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
          <Controls {...props} />
        </MaxFontScaleContext>
      </ColorSchemeContext>
    </Animated.View>
  );
}
