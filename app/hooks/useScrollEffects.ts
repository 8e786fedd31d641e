import {useState} from 'react';
import type {ViewStyle} from 'react-native';
import {type AnimatedStyle, clamp, type SharedValue, useAnimatedReaction, useAnimatedStyle} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** The scroll offsets at which a view is fully transparent and fully opaque, in either order. */
export interface FadeRange {
  hiddenAt: number;
  visibleAt: number;
}

export function useScrollFade(scrollOffset: SharedValue<number>, {hiddenAt, visibleAt}: FadeRange): AnimatedStyle<ViewStyle> {
  return useAnimatedStyle(() => ({opacity: clamp((scrollOffset.get() - hiddenAt) / (visibleAt - hiddenAt), 0, 1)}));
}

/** The component renders again only when the offset crosses `threshold`. */
export function useIsScrolledPast(scrollOffset: SharedValue<number>, threshold: number): boolean {
  const [isPast, setIsPast] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.get() >= threshold,
    (isPastNow, wasPast) => {
      if (isPastNow !== wasPast) scheduleOnRN(setIsPast, isPastNow);
    },
  );
  return isPast;
}
