import type {Size} from '@veduta/domain/framing';

/** `light` means light text, for a dark background. */
export type StatusBarStyle = 'light' | 'dark';

export interface System {
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  setStatusBarStyle(style: StatusBarStyle): void;
  /** The whole screen, in points. */
  getScreenSize(): Size;
}
