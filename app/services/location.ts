import type {Coordinates} from '@veduta/domain/place';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's "while using" prompt. */
  requestPermission(): Promise<LocationPermission>;
  /** The coordinates are not rounded, and the promise stays pending while there is no fix. */
  getCoordinates(): Promise<Coordinates>;
}
