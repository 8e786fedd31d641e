import {eq} from 'drizzle-orm';

import type {Transaction} from '@veduta/server/database/database';
import {deletedScenes, NEXT_REVISION, scenes} from '@veduta/server/scenes/tables';

/** Moves scenes for a restore. `transaction` must hold both wallets' locks. New revisions put the scenes in the target's change feed. */
export async function moveScenes(transaction: Transaction, sourceWalletId: string, targetWalletId: string, now: Date): Promise<void> {
  await transaction.update(scenes).set({walletId: targetWalletId, movedAt: now, revision: NEXT_REVISION}).where(eq(scenes.walletId, sourceWalletId));
  await transaction.update(deletedScenes).set({walletId: targetWalletId}).where(eq(deletedScenes.walletId, sourceWalletId));
}
