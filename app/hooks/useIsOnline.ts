import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const subscribeToConnectivity = (listener: () => void) => onlineManager.subscribe(listener);
const isOnline = () => onlineManager.isOnline();

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, isOnline);
}
