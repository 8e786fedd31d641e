import {grantCredits} from '@veduta/server/credits/grants';
import {lockWallet} from '@veduta/server/credits/wallet';
import type {Database} from '@veduta/server/database/database';

export async function addPackCredits(database: Database, walletId: string, credits: number) {
  await database.transaction(async transaction => grantCredits(await lockWallet(transaction, walletId, new Date()), 'pack', credits));
}
