import {z} from 'zod';

import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import {buildAlertLink} from '@veduta/app/links';
import type {Push, PushDependencies} from '@veduta/app/notifications/push';
import {buildReminders} from '@veduta/app/notifications/reminders';

/** A `Push` that raises its notifications on the phone, so it needs no push provider. */
export function createLocalPush({api, cities, clock, locale, notificationCenter, weather}: PushDependencies): Push {
  async function cancelRemindersExcept(retainedIds: string[]): Promise<void> {
    const scheduledIds = await notificationCenter.listScheduledIds();
    await Promise.all(scheduledIds.filter(id => !retainedIds.includes(id)).map(id => notificationCenter.cancelNotification(id)));
  }

  return {
    async register(pushToken, language) {
      await api.sendRequest({method: 'PUT', path: '/devices/me/push', body: {language, pushToken}, schema: z.unknown()});
    },

    async schedule(time, widgetCityId) {
      const reminders = buildReminders({clock, locale, weather}, time, getWidgetCity(cities.getState(), widgetCityId));
      await cancelRemindersExcept(reminders.map(reminder => reminder.id));
      const futureReminders = reminders.filter(reminder => reminder.date > clock.now());
      await Promise.all(futureReminders.map(reminder => notificationCenter.scheduleNotification(reminder)));
    },

    cancel: () => cancelRemindersExcept([]),

    announceAlert(alert, city) {
      const intl = locale.getIntl();
      const body = intl.formatMessage(
        {defaultMessage: '{city}, until {time}. Issued by {agency}.', description: 'Text of a weather alert notification. The time may include a date'},
        {city: city.place.name, time: locale.getFormatter().formatRecentTime(alert.expires), agency: alert.source},
      );
      return notificationCenter.showNotification({id: `alert-${alert.id}`, channel: 'alerts', title: alert.title, body, url: buildAlertLink(city.id, alert.id)});
    },
  };
}
