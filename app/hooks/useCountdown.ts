import {millisecondsInSecond} from 'date-fns/constants';
import {useEffect, useState} from 'react';

/** Returns the seconds that remain, and the function that starts counting down from a number of seconds. */
export function useCountdown(): [number, (seconds: number) => void] {
  const [remainingSeconds, setRemainingSeconds] = useState(0);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), millisecondsInSecond);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return [remainingSeconds, setRemainingSeconds];
}
