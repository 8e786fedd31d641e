import {eq} from 'drizzle-orm';

import type {Balance, ProOfferState} from '@veduta/domain/credits';
import type {Transaction} from '@veduta/server/database/database';
import {wallets} from '@veduta/server/devices/tables';

interface WalletState {
  balance: Balance;
  proOffer: ProOfferState;
  /** When the subscription bucket expires. Null if the wallet has never subscribed. */
  coverageEnd: Date | null;
}

/** A wallet whose row `transaction` has locked. Every ledger function takes one, so none can run without the lock. */
export interface LockedWallet extends Readonly<WalletState> {
  readonly id: string;
  readonly transaction: Transaction;
  readonly now: Date;
}

/** Applies `changes` both to the row and to `wallet`. */
export async function updateWallet(wallet: LockedWallet, changes: Partial<WalletState>): Promise<void> {
  Object.assign(wallet, changes);
  const {balance, proOffer, coverageEnd} = wallet;
  await wallet.transaction.update(wallets).set({subscriptionCredits: balance.subscription, packCredits: balance.pack, proOffer, coverageEnd}).where(eq(wallets.id, wallet.id));
}
