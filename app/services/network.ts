import type {AxiosAdapter} from 'axios';

export interface Network {
  httpAdapter: AxiosAdapter;
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
}
