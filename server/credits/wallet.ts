import {eq} from 'drizzle-orm';

import {applyLapse} from '@veduta/server/credits/expiry';
import type {LockedWallet} from '@veduta/server/credits/lockedWallet';
import type {Transaction} from '@veduta/server/database/database';
import {wallets} from '@veduta/server/devices/tables';

export type {LockedWallet};

/**
 * Locks a wallet until `transaction` ends, and applies a lapse that has become due, so that no timer has to.
 * If a Restore has merged `walletId` into another wallet, the result is that other wallet.
 * Call it before locking any scene or device of the wallet.
 */
export async function lockWallet(transaction: Transaction, walletId: string, now: Date): Promise<LockedWallet> {
  const [row] = await transaction.select().from(wallets).where(eq(wallets.id, walletId)).for('no key update');
  if (row.mergedIntoId) {
    return lockWallet(transaction, row.mergedIntoId, now);
  }
  const balance = {subscription: row.subscriptionCredits, pack: row.packCredits};
  const wallet = {id: row.id, transaction, now, balance, proOffer: row.proOffer, coverageEnd: row.coverageEnd};
  await applyLapse(wallet);
  return wallet;
}
