import {eq} from 'drizzle-orm';

import type {ServerContext} from '@veduta/server/context';
import {refundHold} from '@veduta/server/credits/holds';
import {runWalletTransaction} from '@veduta/server/credits/wallet';
import {cleanSceneFiles, listReferencedSceneIds} from '@veduta/server/scenes/fileCleaner';
import {isSceneDeleted, lockScene, SceneNotFoundError} from '@veduta/server/scenes/sceneStore';
import {deletedScenes, scenes} from '@veduta/server/scenes/tables';

/** Removes a scene and its files, and refunds its job if that is open. Deleting it again changes nothing. */
export async function deleteScene(context: ServerContext, walletId: string, sceneId: string): Promise<void> {
  const releasedSceneIds = await runWalletTransaction(context, walletId, async wallet => {
    const {transaction} = wallet;
    const scene = await lockScene(wallet, sceneId);
    if (!scene) {
      if (await isSceneDeleted(transaction, sceneId)) {
        return [sceneId];
      }
      throw new SceneNotFoundError(sceneId);
    }
    await refundHold(wallet, sceneId, 'cancelled');
    await transaction.delete(scenes).where(eq(scenes.id, sceneId));
    await transaction.insert(deletedScenes).values({id: sceneId, walletId: wallet.id}).onConflictDoNothing();
    return listReferencedSceneIds(scene);
  });
  await cleanSceneFiles(context, releasedSceneIds);
}
