import {z} from 'zod';

import {formatDistinctPlaceName} from '@veduta/app/cities/placeNames';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import {buildAlertLink} from '@veduta/app/links';
import {cancelScheduled} from '@veduta/app/notifications/cancelScheduled';
import type {Push, PushDependencies} from '@veduta/app/notifications/push';
import {buildReminders, REMINDER_ID_PREFIX} from '@veduta/app/notifications/reminders';
import {formatAlertTiming} from '@veduta/app/weather/alertFormat';

/** A `Push` that raises its notifications on the phone, so it needs no push provider. */
export function createLocalPush({api, cities, clock, locale, notificationCenter, weather}: PushDependencies): Push {
  return {
    async register(pushToken, language) {
      await api.sendRequest({method: 'PUT', path: '/devices/me/push', body: {language, pushToken}, schema: z.unknown()});
    },

    async schedule(time, widgetCityId) {
      const reminders = buildReminders({clock, locale, weather}, time, getWidgetCity(cities.getState(), widgetCityId));
      const reminderIds = reminders.map(reminder => reminder.id);
      await cancelScheduled(notificationCenter, REMINDER_ID_PREFIX, reminderIds);
      const futureReminders = reminders.filter(reminder => reminder.date > clock.now());
      await Promise.all(futureReminders.map(reminder => notificationCenter.scheduleNotification(reminder)));
    },

    cancel: () => cancelScheduled(notificationCenter, REMINDER_ID_PREFIX),

    announceAlert(alert, city) {
      const intl = locale.getIntl();
      const places = cities.getState().cities.map(({place}) => place);
      const timing = formatAlertTiming({intl, formatter: locale.getFormatter()}, alert, city.place.name, clock.now());
      const body = [formatDistinctPlaceName(intl, city.place, places), timing, alert.source].filter(Boolean).join(' · ');
      return notificationCenter.showNotification({id: `alert-${alert.id}`, channel: 'alerts', title: alert.title, body, url: buildAlertLink(city.id, alert.id)});
    },
  };
}
