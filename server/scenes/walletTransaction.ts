import type {ServerContext} from '@veduta/server/context';
import {type LockedWallet, lockWallet} from '@veduta/server/credits/wallet';

/** Runs `runQueries` in a transaction that holds the wallet's lock. Every write to a scene happens inside one. */
export function runWalletTransaction<Result>({database, clock}: ServerContext, walletId: string, runQueries: (wallet: LockedWallet) => Promise<Result>): Promise<Result> {
  return database.transaction(async transaction => runQueries(await lockWallet(transaction, walletId, clock.now())));
}
