import type {Runtime} from '@veduta/app/runtime/runtime';
import {updateSystemSurfaces} from '@veduta/app/runtime/systemSurfaces';
import type {DeletionScope} from '@veduta/app/scenes/deletion';

/**
 * "Delete all my data": removes scenes, previews, cities, preferences, widget content and notifications from the phone.
 * It does not wait for the server, which a sync tells to apply `scope`. The device token stays.
 */
export async function deleteAllData({draft, notifications, previews, queryClient, scenes, services, storage, widgets}: Runtime, scope: DeletionScope): Promise<void> {
  await scenes.deleteAllScenes(scope);
  await queryClient.cancelQueries();
  await storage.clearUserData();
  await previews.deleteAllPreviews();
  draft.setState(draft.getInitialState(), true);
  void queryClient.resetQueries();
  await updateSystemSurfaces({notifications, widgets});
  await Promise.all([services.notificationCenter.dismissShownNotifications(), services.mediaExporter.deleteTemporaryFiles()]);
}
