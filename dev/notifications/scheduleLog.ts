import {compareAsc} from 'date-fns';

import type {NotificationCenter, ScheduledNotification} from '@veduta/app/services/notificationCenter';
import {useNotificationState} from '@veduta/dev/notifications/notificationState';

function listScheduledExcept(id: string): ScheduledNotification[] {
  return useNotificationState.getState().scheduled.filter(notification => notification.id !== id);
}

/** Copies the scheduled notifications to the dev panel, which can then deliver one early. */
export function addScheduleLog(notificationCenter: NotificationCenter): NotificationCenter {
  return {
    ...notificationCenter,
    scheduleNotification(notification) {
      useNotificationState.setState({scheduled: [...listScheduledExcept(notification.id), notification].sort((first, second) => compareAsc(first.date, second.date))});
      return notificationCenter.scheduleNotification(notification);
    },
    cancelNotification(id) {
      useNotificationState.setState({scheduled: listScheduledExcept(id)});
      return notificationCenter.cancelNotification(id);
    },
  };
}
