import {randomUUID} from 'node:crypto';

import {and, eq, sql} from 'drizzle-orm';

import type {ServerContext} from '@veduta/server/context';
import {refundHold, unlinkScenes} from '@veduta/server/credits/holds';
import {wallets} from '@veduta/server/credits/tables';
import {runWalletTransaction} from '@veduta/server/credits/wallet';
import {clearPushRegistrations, getWalletId} from '@veduta/server/devices/deviceStore';
import {cleanSceneFiles, listReferencedSceneIds} from '@veduta/server/scenes/fileCleaner';
import {isSceneDeleted, lockScene, SceneNotFoundError} from '@veduta/server/scenes/sceneStore';
import {deletedScenes, HAS_OPEN_JOB, purges, scenes} from '@veduta/server/scenes/tables';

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

/** Removes everything of the device's wallet except its credits, once per `purgeId`. */
export async function purgeWallet(context: ServerContext, deviceId: string, purgeId: string): Promise<void> {
  const walletId = await getWalletId(context.database, deviceId);
  const releasedScenes = await runWalletTransaction(context, walletId, async wallet => {
    const {transaction} = wallet;
    const {rowCount} = await transaction.insert(purges).values({deviceId, id: purgeId}).onConflictDoNothing();
    if (rowCount === 0) {
      return [];
    }

    const isInWallet = eq(scenes.walletId, wallet.id);
    for (const openScene of await transaction.select({id: scenes.id}).from(scenes).where(and(isInWallet, HAS_OPEN_JOB))) {
      await refundHold(wallet, openScene.id, 'cancelled');
    }
    await unlinkScenes(wallet);
    await clearPushRegistrations(transaction, wallet.id);
    await transaction.update(wallets).set({galleryEpoch: randomUUID()}).where(eq(wallets.id, wallet.id));

    await transaction.execute(sql`insert into ${deletedScenes} (id, wallet_id) select id, wallet_id from ${scenes} where ${isInWallet} on conflict do nothing`);
    await transaction.delete(scenes).where(isInWallet);
    // This includes scenes deleted earlier, whose files an open recap may have kept until now.
    return transaction.update(deletedScenes).set({walletId: null}).where(eq(deletedScenes.walletId, wallet.id)).returning({id: deletedScenes.id});
  });
  const releasedSceneIds = releasedScenes.map(scene => scene.id);
  await cleanSceneFiles(context, releasedSceneIds);
}
