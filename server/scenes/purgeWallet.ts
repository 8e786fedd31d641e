import {randomUUID} from 'node:crypto';

import {subSeconds} from 'date-fns/subSeconds';
import {and, eq, type SQL, sql} from 'drizzle-orm';

import type {PurgeRequest} from '@veduta/domain/sceneRequest';
import type {ServerContext} from '@veduta/server/context';
import {switchOffDailyScene} from '@veduta/server/credits/dailyScene';
import {refundHold, unlinkScenes} from '@veduta/server/credits/holds';
import {wallets} from '@veduta/server/credits/tables';
import {markDevicesPurged} from '@veduta/server/devices/deviceStore';
import {runDeviceTransaction} from '@veduta/server/devices/deviceWallet';
import {enqueueFileCleanup} from '@veduta/server/scenes/fileCleaner';
import {deletedScenes, HAS_OPEN_JOB, purges, scenes} from '@veduta/server/scenes/tables';

/** Matches the scenes that the wallet had at `time`. */
function matchScenesOwnedAt(walletId: string, time: Date): SQL | undefined {
  return and(eq(scenes.walletId, walletId), sql`coalesce(${scenes.movedAt}, ${scenes.createdAt}) <= ${time.toISOString()}`);
}

/** Removes all that the device's wallet had when the user ordered the purge, except its credits. It runs once per `id`. */
export async function purgeWallet(context: ServerContext, deviceId: string, {id, elapsedSeconds = 0}: PurgeRequest): Promise<void> {
  await runDeviceTransaction(context, deviceId, async wallet => {
    const {transaction} = wallet;
    const {rowCount} = await transaction.insert(purges).values({deviceId, id}).onConflictDoNothing();
    if (rowCount === 0) {
      return;
    }

    const orderedAt = subSeconds(wallet.now, elapsedSeconds);
    const isPurged = matchScenesOwnedAt(wallet.id, orderedAt);
    for (const openScene of await transaction.select({id: scenes.id}).from(scenes).where(and(isPurged, HAS_OPEN_JOB))) {
      await refundHold(wallet, openScene.id, 'cancelled');
    }
    await transaction.execute(sql`insert into ${deletedScenes} (id, wallet_id) select id, wallet_id from ${scenes} where ${isPurged} on conflict do nothing`);
    await transaction.delete(scenes).where(isPurged);
    const sparedScenes = await transaction.select({id: scenes.id}).from(scenes).where(eq(scenes.walletId, wallet.id));
    const sparedSceneIds = sparedScenes.map(scene => scene.id);
    await unlinkScenes(wallet, sparedSceneIds);
    await switchOffDailyScene(wallet);
    await markDevicesPurged(transaction, wallet.id, orderedAt);
    await transaction.update(wallets).set({galleryEpoch: randomUUID()}).where(eq(wallets.id, wallet.id));

    // This includes scenes deleted earlier, whose files an open recap may have kept until now.
    const tombstones = await transaction.update(deletedScenes).set({walletId: null}).where(eq(deletedScenes.walletId, wallet.id)).returning({id: deletedScenes.id});
    const releasedSceneIds = tombstones.map(tombstone => tombstone.id);
    await enqueueFileCleanup(transaction, releasedSceneIds);
  });
}
