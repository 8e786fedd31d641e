import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

const isInForeground = () => AppState.currentState !== 'background';

/** False from a background launch until the user opens the app, and true from then on. */
export function useHasEnteredForeground(): boolean {
  const [hasEntered, setHasEntered] = useState(isInForeground);
  useEffect(() => {
    function checkAppState(): void {
      if (isInForeground()) setHasEntered(true);
    }
    checkAppState();
    const subscription = AppState.addEventListener('change', checkAppState);
    return () => subscription.remove();
  }, []);
  return hasEntered;
}
