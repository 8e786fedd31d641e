import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/**
 * A value that runs linearly from 0 to 1 and repeats. It pauses while the screen lacks focus, and stays at `reducedMotionValue` with Reduce Motion.
 * The native driver sets the views' properties directly, whereas Reanimated would commit the shadow tree on every frame.
 */
export function useLoopProgress(durationMs: number, reducedMotionValue = 0): Animated.Value {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? reducedMotionValue : 0));

  useEffect(() => {
    if (!isFocused || isMotionReduced) return;
    progress.setValue(0);
    const loop = Animated.loop(Animated.timing(progress, {toValue: 1, duration: durationMs, easing: Easing.linear, useNativeDriver: true}));
    loop.start();
    return () => loop.stop();
  }, [durationMs, isFocused, isMotionReduced, progress]);

  return progress;
}
