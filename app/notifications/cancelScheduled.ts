import type {NotificationCenter} from '@veduta/app/services/notificationCenter';

/** Cancels the scheduled notifications whose id starts with `idPrefix`, except `retainedIds`. */
export async function cancelScheduled(notificationCenter: NotificationCenter, idPrefix: string, retainedIds: string[] = []): Promise<void> {
  const scheduledIds = await notificationCenter.listScheduledIds();
  await Promise.all(scheduledIds.filter(id => id.startsWith(idPrefix) && !retainedIds.includes(id)).map(id => notificationCenter.cancelNotification(id)));
}
