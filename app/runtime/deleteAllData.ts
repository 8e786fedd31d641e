import type {Runtime} from '@veduta/app/runtime/runtime';

/**
 * "Delete all my data": removes scenes, cities and preferences from the phone, and has the server purge the wallet's scenes.
 * Offline, the purge is sent on reconnecting. The device token stays, so the credits do too.
 */
export async function deleteAllData({queryClient, scenes, storage}: Runtime): Promise<void> {
  await scenes.purgeScenes();
  await queryClient.cancelQueries();
  await storage.clearUserData();
  void queryClient.resetQueries();
}
