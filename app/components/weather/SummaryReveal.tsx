import {type ReactElement, type ReactNode, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {interpolate, type SharedValue, useAnimatedStyle} from 'react-native-reanimated';

import {Box, Separator} from '@veduta/app/components/core';
import {HeadingText} from '@veduta/app/components/text';
import {getUpcomingHoursHeight, UpcomingHours} from '@veduta/app/components/weather/UpcomingHours';
import {useSummaryFormat} from '@veduta/app/hooks/useForecastLabels';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useScrollFade} from '@veduta/app/hooks/useScrollEffects';
import {GUTTER} from '@veduta/app/theme';
import type {Forecast} from '@veduta/domain/weather/forecast';
import {listNextHours} from '@veduta/domain/weather/hours';
import {summarizeNextHours} from '@veduta/domain/weather/summary';

const HOURS_FADE = {visibleAt: 8, hiddenAt: 44};
const SENTENCE_FADE = {hiddenAt: 36, visibleAt: 80};

interface SummaryRevealProps {
  forecast: Forecast;
  scrollOffset: SharedValue<number>;
  /** False when a banner takes the first row. */
  showsHours: boolean;
  /** The rest of the sheet. */
  children: ReactNode;
}

/** Scrolling replaces the sheet's row of hours with the summary sentence. `children` make room by a transform, which needs no layout pass. */
export function SummaryReveal({forecast, scrollOffset, showsHours, children}: SummaryRevealProps): ReactElement {
  const summary = useMemo(() => summarizeNextHours(forecast), [forecast]);
  const sentence = useSummaryFormat().formatSentence(summary);
  const comingHours = useMemo(() => listNextHours(forecast).slice(1), [forecast]);
  const collapsedHeight = showsHours && comingHours.length > 0 ? getUpcomingHoursHeight() : 0;

  const [{height}, handleLayout] = useLayoutSize();
  const hiddenHeight = Math.max(height - collapsedHeight, 0);
  const hoursStyle = useScrollFade(scrollOffset, HOURS_FADE);
  const sentenceStyle = useScrollFade(scrollOffset, SENTENCE_FADE);
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateY: interpolate(scrollOffset.get(), [0, SENTENCE_FADE.visibleAt], [-hiddenHeight, 0], 'clamp')}]}));

  return (
    <>
      <Box background="surface" minHeight={collapsedHeight} onLayout={handleLayout}>
        {sentence !== null && (
          <Animated.View style={[{padding: GUTTER}, sentenceStyle]}>
            <HeadingText>{sentence}</HeadingText>
          </Animated.View>
        )}
        {collapsedHeight > 0 && (
          <Animated.View style={[StyleSheet.absoluteFill, hoursStyle]}>
            <UpcomingHours hours={comingHours} />
          </Animated.View>
        )}
      </Box>
      <Animated.View style={offsetStyle}>
        <Box background="surface" paddingX={GUTTER}>
          <Separator />
        </Box>
        {children}
      </Animated.View>
    </>
  );
}
