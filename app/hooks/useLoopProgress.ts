import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {cancelAnimation, Easing, type SharedValue, useReducedMotion, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';

/** A value that runs linearly from 0 to 1 and repeats. It rests while the screen lacks focus, and with Reduce Motion. */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isFocused || isMotionReduced) return;
    progress.set(0);
    progress.set(withRepeat(withTiming(1, {duration: durationMs, easing: Easing.linear}), -1));
    return () => cancelAnimation(progress);
  }, [durationMs, isFocused, isMotionReduced, progress]);

  return progress;
}
