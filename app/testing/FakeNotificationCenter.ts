import type {LocalNotification, NotificationCenter, ScheduledNotification} from '@veduta/app/services/notificationCenter';

export class FakeNotificationCenter implements NotificationCenter {
  isGranted = false;
  /** How the user answers the system prompt. */
  promptAnswer = true;
  promptCount = 0;
  channelNames = {};
  launchUrl: string | null = null;
  shown: LocalNotification[] = [];
  /** Earliest first. */
  scheduled: ScheduledNotification[] = [];
  private readonly tapListeners = new Set<(url: string) => void>();

  hasPermission = async () => this.isGranted;
  setChannelNames = async names => void (this.channelNames = names);
  getPushToken = async () => 'push-token';
  showNotification = async notification => void this.shown.push(notification);
  listScheduledIds = async () => this.scheduled.map(({id}) => id);
  cancelNotification = async cancelledId => void (this.scheduled = this.scheduled.filter(({id}) => id !== cancelledId));
  dismissShownNotifications = async () => void (this.shown = []);
  consumeLaunchUrl = () => this.launchUrl;

  async requestPermission() {
    this.promptCount += 1;
    this.isGranted = this.promptAnswer;
    return this.isGranted;
  }

  async scheduleNotification(notification: ScheduledNotification) {
    const others = this.scheduled.filter(({id}) => id !== notification.id);
    this.scheduled = [...others, notification].sort((first, second) => first.date.getTime() - second.date.getTime());
  }

  subscribeToTaps(listener: (url: string) => void) {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  tapNotification({url}: {url: string}) {
    this.tapListeners.forEach(listener => listener(url));
  }
}
