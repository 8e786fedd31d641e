import {type AlertDependencies, announceNewAlerts} from '@veduta/app/notifications/announceAlerts';
import {CHANNEL_MESSAGES} from '@veduta/app/notifications/messages';
import {type RegistrationDependencies, updatePushRegistration} from '@veduta/app/notifications/pushRegistration';
import {cancelRainWarnings, type RainWarningDependencies, updateRainWarnings} from '@veduta/app/notifications/rainWarnings';
import {createSerialTask} from '@veduta/app/utils/serialTask';

/** Both updates log a failure instead of rejecting. */
export interface Notifications {
  /** Announces new alerts and rebuilds the rain warnings and reminders, from the stored weather and preferences. */
  updateNotifications: () => Promise<void>;
  updatePushRegistration: () => Promise<void>;
  requestPermission: () => Promise<boolean>;
}

type NotificationsDependencies = AlertDependencies & RainWarningDependencies & RegistrationDependencies;

export function createNotifications(dependencies: NotificationsDependencies): Notifications {
  const {locale, logger, notificationCenter, preferences, push} = dependencies;

  function updateChannelNames(): Promise<void> {
    const intl = locale.getIntl();
    return notificationCenter.setChannelNames({
      reminders: intl.formatMessage(CHANNEL_MESSAGES.reminders),
      rain: intl.formatMessage(CHANNEL_MESSAGES.rain),
      alerts: intl.formatMessage(CHANNEL_MESSAGES.alerts),
    });
  }

  function logFailure(error: unknown): void {
    logger.warn('Updating the notifications failed', error);
  }

  async function updateNotifications(): Promise<void> {
    if (!(await notificationCenter.hasPermission())) {
      await cancelRainWarnings(dependencies);
      return push.cancel();
    }
    await updateChannelNames();

    // A failure of one kind must not leave the others outdated.
    await announceNewAlerts(dependencies).catch(logFailure);
    await updateRainWarnings(dependencies).catch(logFailure);
    const {isReminderOn, reminderTime, widgetCityId} = preferences.getState();
    await (isReminderOn ? push.schedule(reminderTime, widgetCityId) : push.cancel());
  }

  return {
    updateNotifications: createSerialTask(() => updateNotifications().catch(logFailure)),
    updatePushRegistration: createSerialTask(() => updatePushRegistration(dependencies).catch(error => logger.warn('Updating the push registration failed', error))),
    async requestPermission() {
      await updateChannelNames();
      return notificationCenter.requestPermission();
    },
  };
}
