import type {Runtime} from '@veduta/app/runtime/runtime';
import {updateSystemSurfaces} from '@veduta/app/runtime/systemSurfaces';

/**
 * "Delete all my data": removes scenes, cities, preferences, widget content and notifications from the phone, and has the server purge the wallet's scenes.
 * Offline, the purge is sent on reconnecting. The device token stays, so the credits do too.
 */
export async function deleteAllData({notifications, queryClient, scenes, services, storage, widgets}: Runtime): Promise<void> {
  await scenes.purgeScenes();
  await queryClient.cancelQueries();
  await storage.clearUserData();
  void queryClient.resetQueries();
  await updateSystemSurfaces({notifications, widgets});
  await Promise.all([services.notificationCenter.dismissShownNotifications(), services.mediaExporter.deleteTemporaryFiles()]);
}
