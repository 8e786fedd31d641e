import type {ProductId} from '@veduta/domain/purchase';
import type {TransactionRecord} from '@veduta/dev/store/storeRecords';

/** `interrupted` takes the payment and never answers, as if the app had stopped at that moment. */
export type CheckoutResult = 'paid' | 'refused' | 'cancelled' | 'pending' | 'interrupted';

/** One customer of the fake store. It outlives an install, as a real store account does. */
export interface StoreAccount {
  id: string;
  /** Oldest first. */
  transactions: TransactionRecord[];
  unfinishedIds: string[];
  pendingPurchase: {productId: ProductId; purchaseUserId: string} | null;
  checkoutResult: CheckoutResult;
}

export function createStoreAccount(id: string): StoreAccount {
  return {id, transactions: [], unfinishedIds: [], pendingPurchase: null, checkoutResult: 'paid'};
}

export function findLatestPeriod({transactions}: StoreAccount): TransactionRecord | undefined {
  return transactions.findLast(({expiresDate}) => expiresDate !== undefined);
}

export function findCurrentPeriod(account: StoreAccount, now: Date): TransactionRecord | undefined {
  const period = findLatestPeriod(account);
  return period?.expiresDate && period.expiresDate > now.getTime() && !period.revocationDate ? period : undefined;
}
