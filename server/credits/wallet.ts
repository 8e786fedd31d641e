import {eq} from 'drizzle-orm';

import type {ServerContext} from '@veduta/server/context';
import {applyLapse, reversePrematureLapse} from '@veduta/server/credits/expiry';
import {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {wallets} from '@veduta/server/credits/tables';
import {runTransaction, type Transaction} from '@veduta/server/database/database';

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
  const wallet = await LockedWallet.lockRow(transaction, walletId, now);
  if (!wallet) {
    return lockWallet(transaction, await getMergeTargetId(transaction, walletId), now);
  }
  await applyLapse(wallet);
  await reversePrematureLapse(wallet);
  return wallet;
}

/** Runs `runQueries` in a transaction that holds the wallet's lock. Every change to credits or to a scene's status happens inside one. */
export function runWalletTransaction<Result>({database, clock}: ServerContext, walletId: string, runQueries: (wallet: LockedWallet) => Promise<Result>): Promise<Result> {
  return runTransaction(database, async transaction => runQueries(await lockWallet(transaction, walletId, clock.now())));
}
