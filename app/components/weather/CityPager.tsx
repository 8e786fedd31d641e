import {createContext, type ReactElement, type ReactNode, use, useCallback, useLayoutEffect, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, Easing, type SharedValue, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {City} from '@veduta/app/cities/city';
import {Box} from '@veduta/app/components/core';

const SWIPE_ACTIVATION_DISTANCE = 12;
/** A release counts as if the finger had kept its velocity for this long. */
const FLING_SECONDS = 0.25;
const SNAP_TIMING = {duration: 260, easing: Easing.out(Easing.cubic)};

interface PageState {
  index: number;
  pageCount: number;
  width: number;
  /** The index of the page on screen. It is fractional during a swipe. */
  position: SharedValue<number>;
  onSelectPage: (index: number) => void;
}

const PageContext = createContext<PageState | null>(null);

function usePageState(): PageState {
  const state = use(PageContext);
  if (!state) throw new Error('usePageState was called outside a CityPager.');
  return state;
}

/** The part of a page that a horizontal swipe drags. The rest is left to the page's own horizontal lists. */
export function PageSwipeArea({children}: {children: ReactNode}): ReactElement {
  const {index, pageCount, width, position, onSelectPage} = usePageState();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`citySwipe-${index}`)
        .enabled(pageCount > 1)
        .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .onUpdate(({translationX}) => position.set(clamp(index - clamp(translationX / width, -1, 1), 0, pageCount - 1)))
        .onEnd(({velocityX}) => {
          const releasePosition = position.get();
          const flingPosition = releasePosition - (velocityX * FLING_SECONDS) / width;
          const targetIndex = clamp(Math.round(flingPosition), Math.floor(releasePosition), Math.ceil(releasePosition));
          position.set(withTiming(targetIndex, SNAP_TIMING));
          scheduleOnRN(onSelectPage, targetIndex);
        }),
    [index, onSelectPage, pageCount, position, width],
  );
  return (
    <GestureDetector gesture={gesture}>
      <Box testID="citySwipeArea">{children}</Box>
    </GestureDetector>
  );
}

/** Stays in place while its page slides, so that the page's edge wipes from one header to the next. */
export function StationaryView({children}: {children: ReactNode}): ReactElement {
  const {index, width, position} = usePageState();
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateX: (position.get() - index) * width}]}));
  return <Animated.View style={offsetStyle}>{children}</Animated.View>;
}

function Page({isActive, children, ...state}: PageState & {isActive: boolean; children: ReactNode}): ReactElement {
  const {index, width, position} = state;
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateX: (index - position.get()) * width}]}));
  return (
    <Animated.View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, {overflow: 'hidden'}, offsetStyle]}>
      <PageContext value={state}>{children}</PageContext>
    </Animated.View>
  );
}

interface CityPagerProps {
  cities: City[];
  selectedIndex: number;
  width: number;
  onSelectCity: (cityId: string) => void;
  renderPage: (city: City, isActive: boolean) => ReactNode;
}

/** One page per city. Only the selected page is mounted at first, and its two neighbors once `width` is known. */
export function CityPager({cities, selectedIndex, width, onSelectCity, renderPage}: CityPagerProps): ReactElement {
  const position = useSharedValue(selectedIndex);
  useLayoutEffect(() => {
    // A swipe ends less than one page from the page that it selects, and animates the rest itself.
    if (Math.abs(position.get() - selectedIndex) >= 1) position.set(selectedIndex);
  }, [position, selectedIndex]);
  const selectPage = useCallback((index: number) => onSelectCity(cities[index].id), [cities, onSelectCity]);
  const maxPageDistance = width > 0 ? 1 : 0;

  return (
    <Box flex={1} overflow="hidden">
      {cities.map(
        (city, index) =>
          Math.abs(index - selectedIndex) <= maxPageDistance && (
            <Page key={city.id} index={index} pageCount={cities.length} width={width} position={position} isActive={index === selectedIndex} onSelectPage={selectPage}>
              {renderPage(city, index === selectedIndex)}
            </Page>
          ),
      )}
    </Box>
  );
}
