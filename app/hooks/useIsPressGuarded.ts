import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

/** Longer than a double tap, and than the time to stop a tap once its target has gone. */
const PRESS_GUARD_MS = 500;

/** True just after the component has appeared. A control that spends or cancels ignores presses then, because they were aimed at what it replaced. */
export function useIsPressGuarded(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsGuarded(false), PRESS_GUARD_MS);
      return () => {
        clearTimeout(timer);
        setIsGuarded(true);
      };
    }, []),
  );
  return isGuarded;
}
