import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {type LocalNotification, NOTIFICATION_CHANNELS, type NotificationCenter, type ScheduledNotification} from '@veduta/app/services/notificationCenter';

const CHANNEL_IMPORTANCE = {reminders: Notifications.AndroidImportance.DEFAULT, rain: Notifications.AndroidImportance.HIGH, alerts: Notifications.AndroidImportance.HIGH};

/** On Android `granted` ignores the app-wide notification switch, and `status` does not. */
function isGranted({status}: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

async function submitNotification({id, title, body, url}: LocalNotification, trigger: Notifications.NotificationTriggerInput): Promise<void> {
  await Notifications.scheduleNotificationAsync({identifier: id, content: {title, body, sound: true, data: {url}}, trigger});
}

function getTrigger({channel, date, followsWallClock}: ScheduledNotification): Notifications.NotificationTriggerInput {
  const {CALENDAR, DATE, YEARLY} = Notifications.SchedulableTriggerInputTypes;
  if (!followsWallClock) return {type: DATE, date, channelId: channel};

  const dayAndTime = {day: date.getDate(), hour: date.getHours(), minute: date.getMinutes()};
  // A calendar trigger without `timezone` fires in whichever zone the phone is in by then.
  if (Platform.OS === 'ios') return {type: CALENDAR, year: date.getFullYear(), month: date.getMonth() + 1, ...dayAndTime};
  // Android has no calendar trigger. The receiver of `withTimeZoneReceiver` resolves a yearly one again in each new zone.
  return {type: YEARLY, month: date.getMonth(), ...dayAndTime, channelId: channel};
}

/** Clears the stored response, which would otherwise open its link again whenever Android recreates the activity. */
function consumeUrl(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

export function createPhoneNotificationCenter(): NotificationCenter {
  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({handleNotification: () => Promise.resolve({shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false})});

  return {
    hasPermission: () => Notifications.getPermissionsAsync().then(isGranted),
    requestPermission: () => Notifications.requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}, android: {}}).then(isGranted),
    async setChannelNames(names) {
      if (Platform.OS !== 'android') return;
      for (const channel of NOTIFICATION_CHANNELS) {
        await Notifications.setNotificationChannelAsync(channel, {name: names[channel], importance: CHANNEL_IMPORTANCE[channel]});
      }
    },
    // Android issues a token only through Firebase.
    getPushToken: async () => (Platform.OS === 'ios' ? String((await Notifications.getDevicePushTokenAsync()).data) : null),

    showNotification: notification => submitNotification(notification, {channelId: notification.channel}),
    scheduleNotification: notification => submitNotification(notification, getTrigger(notification)),
    listScheduledIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(request => request.identifier),
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    dismissShownNotifications: Notifications.dismissAllNotificationsAsync,

    consumeLaunchUrl: () => consumeUrl(Notifications.getLastNotificationResponse()),
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(response => {
        const url = consumeUrl(response);
        if (url !== null) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
