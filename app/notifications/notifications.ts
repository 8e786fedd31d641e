import type {Locale} from '@veduta/app/lang/locale';
import {type AlertDependencies, announceNewAlerts} from '@veduta/app/notifications/announceAlerts';
import {CHANNEL_MESSAGES} from '@veduta/app/notifications/messages';
import {type RegistrationDependencies, updatePushRegistration} from '@veduta/app/notifications/pushRegistration';
import {createSerialTask} from '@veduta/app/utils/serialTask';

/** Both updates log a failure instead of rejecting. */
export interface Notifications {
  /** Announces new alerts and rebuilds the reminders, from the stored weather and preferences. */
  updateNotifications: () => Promise<void>;
  updatePushRegistration: () => Promise<void>;
  requestPermission: () => Promise<boolean>;
}

interface NotificationsDependencies extends AlertDependencies, RegistrationDependencies {
  locale: Locale;
}

export function createNotifications(dependencies: NotificationsDependencies): Notifications {
  const {locale, logger, notificationCenter, preferences, push} = dependencies;

  function updateChannelNames(): Promise<void> {
    const intl = locale.getIntl();
    return notificationCenter.setChannelNames({reminders: intl.formatMessage(CHANNEL_MESSAGES.reminders), alerts: intl.formatMessage(CHANNEL_MESSAGES.alerts)});
  }

  async function updateNotifications(): Promise<void> {
    if (!(await notificationCenter.hasPermission())) {
      return push.cancel();
    }
    await updateChannelNames();

    const {areAlertsOn, isReminderOn, reminderTime, widgetCityId} = preferences.getState();
    if (areAlertsOn) {
      await announceNewAlerts(dependencies);
    }
    await (isReminderOn ? push.schedule(reminderTime, widgetCityId) : push.cancel());
  }

  return {
    updateNotifications: createSerialTask(() => updateNotifications().catch(error => logger.warn('Updating the notifications failed', error))),
    updatePushRegistration: createSerialTask(() => updatePushRegistration(dependencies).catch(error => logger.warn('Updating the push registration failed', error))),
    async requestPermission() {
      await updateChannelNames();
      return notificationCenter.requestPermission();
    },
  };
}
