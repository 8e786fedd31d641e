import type {Coordinates} from '@veduta/domain/place';

/** `undetermined`: the system would prompt, because it never has or because a one-time grant has expired. */
export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationFix {
  /** Not rounded. */
  coordinates: Coordinates;
  /** The radius of uncertainty. */
  accuracyMeters: number;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's "while using" prompt. */
  requestPermission(): Promise<void>;
  /** Offers to turn on the phone's location services, if they are off and the system has such a prompt. */
  requestLocationServices(): Promise<void>;
  /** Never prompts. The promise stays pending while there is no fix. */
  getFix(): Promise<LocationFix>;
}
