import {focusManager} from '@tanstack/react-query';
import {startOfMinute} from 'date-fns/startOfMinute';
import {useMemo, useSyncExternalStore} from 'react';

import {useServices} from '@veduta/app/hooks/useServices';

const POLL_INTERVAL_MS = 5000;

function subscribeToTime(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  // Timers do not run while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** The start of the current minute. The component renders again when it changes. */
export function useCurrentMinute(): Date {
  const {clock} = useServices();
  const minuteStartMs = useSyncExternalStore(subscribeToTime, () => startOfMinute(clock.now()).getTime());
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}
