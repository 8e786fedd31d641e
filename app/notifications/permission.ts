import {CHANNEL_MESSAGES} from '@veduta/app/notifications/messages';
import type {CoreRuntime} from '@veduta/app/runtime/coreRuntime';

export function updateChannelNames({getIntl, notificationCenter}: CoreRuntime): Promise<void> {
  const intl = getIntl();
  return notificationCenter.setChannelNames({reminders: intl.formatMessage(CHANNEL_MESSAGES.reminders), alerts: intl.formatMessage(CHANNEL_MESSAGES.alerts)});
}

export async function requestNotificationPermission(runtime: CoreRuntime): Promise<boolean> {
  await updateChannelNames(runtime);
  return runtime.notificationCenter.requestPermission();
}
