import {announceNewAlerts} from '@veduta/app/notifications/announceAlerts';
import {updateChannelNames} from '@veduta/app/notifications/permission';
import type {Runtime} from '@veduta/app/runtime/runtime';

/** Announces new alerts and rebuilds the reminders, from the stored weather and preferences. */
export async function updateNotifications(runtime: Runtime): Promise<void> {
  const {notificationCenter, preferences, push} = runtime;
  if (!(await notificationCenter.hasPermission())) {
    return push.cancel();
  }
  await updateChannelNames(runtime);

  const {areAlertsOn, isReminderOn, reminderTime, widgetCityId} = preferences.getState();
  if (areAlertsOn) {
    await announceNewAlerts(runtime);
  }
  await (isReminderOn ? push.schedule(reminderTime, widgetCityId) : push.cancel());
}
