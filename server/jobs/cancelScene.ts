import type {ServerContext} from '@veduta/server/context';
import {runWalletTransaction} from '@veduta/server/credits/wallet';
import {failJob} from '@veduta/server/jobs/jobState';
import {cleanSceneFiles, listReferencedSceneIds} from '@veduta/server/scenes/fileCleaner';
import {lockScene} from '@veduta/server/scenes/sceneStore';
import {deletedScenes} from '@veduta/server/scenes/tables';

/** Refunds the scene's job if it is open. Returns false if no scene has the id, which is then blocked in case its request is still in transit. */
export async function cancelScene(context: ServerContext, walletId: string, sceneId: string): Promise<boolean> {
  const scene = await runWalletTransaction(context, walletId, async wallet => {
    const knownScene = await lockScene(wallet, sceneId);
    if (!knownScene) {
      await wallet.transaction.insert(deletedScenes).values({id: sceneId}).onConflictDoNothing();
    }
    return knownScene;
  });
  if (!scene) {
    return false;
  }
  await failJob(context, scene, 'cancelled');
  await cleanSceneFiles(context, listReferencedSceneIds(scene));
  return true;
}
