import type {Size} from '@veduta/domain/framing';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null for a dialog that only informs. */
  cancelLabel: string | null;
  isDestructive?: boolean;
}

/** The parts of the user interface that the operating system presents. */
export interface SystemUi {
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** Shows the platform's alert. Resolves to true only if the user presses the confirming button. */
  showDialog(options: DialogOptions): Promise<boolean>;
  /** Has the screen reader say `text` after its current speech. */
  announceText(text: string): void;
  /** Returns, once, the last link that the running app received. After a background launch, one arrives before navigation mounts. */
  consumeReceivedUrl(): string | null;
  /** The whole screen, in points. */
  getScreenSize(): Size;
}
