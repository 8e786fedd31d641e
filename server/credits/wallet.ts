import {and, eq, isNull} from 'drizzle-orm';

import type {ServerContext} from '@veduta/server/context';
import {applyLapse} from '@veduta/server/credits/expiry';
import type {LockedWallet} from '@veduta/server/credits/lockedWallet';
import type {Transaction} from '@veduta/server/database/database';
import {wallets} from '@veduta/server/devices/tables';

export type {LockedWallet};

async function getMergeTargetId(transaction: Transaction, walletId: string): Promise<string> {
  const [row] = await transaction.select({mergedIntoId: wallets.mergedIntoId}).from(wallets).where(eq(wallets.id, walletId));
  if (!row?.mergedIntoId) {
    throw new Error(`No wallet has the id ${walletId}.`);
  }
  return row.mergedIntoId;
}

/**
 * Locks a wallet until `transaction` ends, and applies a lapse that has become due, so that no timer has to.
 * If a Restore has merged `walletId` into another wallet, the result is that other wallet.
 * Call it before locking any scene or device of the wallet.
 */
export async function lockWallet(transaction: Transaction, walletId: string, now: Date): Promise<LockedWallet> {
  // A merged wallet is skipped, because locking it while holding its target would deadlock with a caller that starts from it.
  const [row] = await transaction
    .select()
    .from(wallets)
    .where(and(eq(wallets.id, walletId), isNull(wallets.mergedIntoId)))
    .for('no key update');
  if (!row) {
    return lockWallet(transaction, await getMergeTargetId(transaction, walletId), now);
  }
  const balance = {subscription: row.subscriptionCredits, pack: row.packCredits};
  const wallet = {id: row.id, transaction, now, balance, proOffer: row.proOffer, coverageEnd: row.coverageEnd};
  await applyLapse(wallet);
  return wallet;
}

/** Runs `runQueries` in a transaction that holds the wallet's lock. Every change to credits or to a scene's status happens inside one. */
export function runWalletTransaction<Result>({database, clock}: ServerContext, walletId: string, runQueries: (wallet: LockedWallet) => Promise<Result>): Promise<Result> {
  return database.transaction(async transaction => runQueries(await lockWallet(transaction, walletId, clock.now())));
}
