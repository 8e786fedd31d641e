import type {NotificationCenter} from '@veduta/app/services/notificationCenter';
import {useNotificationState} from '@veduta/dev/notifications/notificationState';
import {usePreviewSettings} from '@veduta/dev/previewSettings';

const hasPermission = (): Promise<boolean> => Promise.resolve(!usePreviewSettings.getState().areNotificationsDenied);

/** Delivers to the dev panel. The panel's mirror is its only schedule, and a tap there loads the link's page. */
export const browserNotificationCenter: NotificationCenter = {
  hasPermission,
  requestPermission: hasPermission,
  setChannelNames: () => Promise.resolve(),
  getPushToken: () => Promise.resolve(null),
  showNotification: notification =>
    Promise.resolve(useNotificationState.setState(({delivered}) => ({delivered: [notification, ...delivered.filter(({id}) => id !== notification.id)]}))),
  scheduleNotification: () => Promise.resolve(),
  listScheduledIds: () => Promise.resolve(useNotificationState.getState().scheduled.map(({id}) => id)),
  cancelNotification: () => Promise.resolve(),
  dismissShownNotifications: () => Promise.resolve(useNotificationState.setState({delivered: []})),
  consumeLaunchUrl: () => null,
  subscribeToTaps: () => () => undefined,
};
