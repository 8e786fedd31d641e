export const NOTIFICATION_CHANNELS = ['reminders', 'rain', 'alerts'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface LocalNotification {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface ScheduledNotification extends LocalNotification {
  date: Date;
  /** Keeps the wall-clock time of `date` when the phone changes time zone. Android repeats such a notification after a year, so the caller must cancel it once it is past. */
  followsWallClock?: boolean;
}

/** The phone's local notifications. */
export interface NotificationCenter {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, if the system still allows it. */
  requestPermission(): Promise<boolean>;
  /** Creates or renames Android's channels. Android shows no permission prompt until one exists. */
  setChannelNames(names: Record<NotificationChannel, string>): Promise<void>;
  /** Resolves to null on a platform that issues no token. */
  getPushToken(): Promise<string | null>;

  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  dismissShownNotifications(): Promise<void>;

  /** Returns, once, the URL of the notification whose tap launched the app. */
  consumeLaunchUrl(): string | null;
  /** Returns the function that unsubscribes. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}
