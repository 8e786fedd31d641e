import {grantCredits} from '@veduta/server/credits/grants';
import {lockWallet} from '@veduta/server/credits/wallet';
import {type Database, runTransaction} from '@veduta/server/database/database';

export async function addPackCredits(database: Database, walletId: string, credits: number) {
  await runTransaction(database, async transaction => grantCredits(await lockWallet(transaction, walletId, new Date()), 'pack', credits));
}
