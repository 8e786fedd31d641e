import type {Runtime} from '@veduta/app/runtime/runtime';

/**
 * "Delete all my data": removes scenes, cities, preferences, widget content and notifications from the phone, and has the server purge the wallet's scenes.
 * Offline, the purge is sent on reconnecting. The device token stays, so the credits do too.
 */
export async function deleteAllData({mediaExporter, notificationCenter, queryClient, scenes, storage, updateNotifications, updateWidgets}: Runtime): Promise<void> {
  await scenes.purgeScenes();
  await queryClient.cancelQueries();
  await storage.clearUserData();
  void queryClient.resetQueries();
  await Promise.all([updateWidgets(), updateNotifications()]);
  await Promise.all([notificationCenter.dismissShownNotifications(), mediaExporter.deleteTemporaryFiles()]);
}
