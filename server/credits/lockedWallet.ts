import {and, eq, isNull} from 'drizzle-orm';

import type {Balance, ProOfferState} from '@veduta/domain/credits';
import {wallets} from '@veduta/server/credits/tables';
import type {Transaction} from '@veduta/server/database/database';

interface WalletState {
  balance: Readonly<Balance>;
  proOffer: ProOfferState;
  /** When the subscription bucket expires. Null if the wallet has never subscribed. */
  coverageEnd: Date | null;
}

/**
 * A wallet whose row `transaction` has locked. Every ledger function takes one, so none can run without the lock.
 * A transaction has one instance per wallet, so every reference to it sees every update.
 */
export class LockedWallet {
  private static readonly instancesByTransaction = new WeakMap<Transaction, Map<string, LockedWallet>>();

  private constructor(
    readonly id: string,
    readonly transaction: Transaction,
    readonly now: Date,
    private state: WalletState,
  ) {}

  /** Returns null for a merged wallet, because locking it while holding its target would deadlock with a caller that starts from it. */
  static async lockRow(transaction: Transaction, walletId: string, now: Date): Promise<LockedWallet | null> {
    const [row] = await transaction
      .select()
      .from(wallets)
      .where(and(eq(wallets.id, walletId), isNull(wallets.mergedIntoId)))
      .for('no key update');
    if (!row) {
      return null;
    }
    const state = {balance: {subscription: row.subscriptionCredits, pack: row.packCredits}, proOffer: row.proOffer, coverageEnd: row.coverageEnd};
    const instances = LockedWallet.instancesByTransaction.get(transaction) ?? new Map<string, LockedWallet>();
    const wallet = instances.get(row.id) ?? new LockedWallet(row.id, transaction, now, state);
    instances.set(row.id, wallet);
    LockedWallet.instancesByTransaction.set(transaction, instances);
    return wallet;
  }

  get balance(): Readonly<Balance> {
    return this.state.balance;
  }

  get proOffer(): ProOfferState {
    return this.state.proOffer;
  }

  get coverageEnd(): Date | null {
    return this.state.coverageEnd;
  }

  async updateState(changes: Partial<WalletState>): Promise<void> {
    this.state = {...this.state, ...changes};
    const {balance, proOffer, coverageEnd} = this.state;
    await this.transaction.update(wallets).set({subscriptionCredits: balance.subscription, packCredits: balance.pack, proOffer, coverageEnd}).where(eq(wallets.id, this.id));
  }
}
