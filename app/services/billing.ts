import type {ProductId, StoreProof} from '@veduta/domain/purchase';

export interface Product {
  id: ProductId;
  /** Formatted by the store in the user's currency, such as "€3.99". */
  displayPrice: string;
  /** With it, Credits also shows the price of one scene. `currencyCode` is ISO 4217. */
  price?: {amount: number; currencyCode: string};
}

/** A paid purchase or renewal. The store delivers it again at every launch until it is finished. */
export interface StoreTransaction {
  productId: ProductId;
  proof: StoreProof;
  /** Call it only after the server has stored the purchase. Calling it again has no effect. */
  finish(): Promise<void>;
}

/** A `pending` purchase awaits approval or payment, and arrives through `onEntitlementChange` if it is paid. */
export type PurchaseResult = {status: 'purchased'; transaction: StoreTransaction} | {status: 'pending' | 'cancelled' | 'refused'};

/** An app store's billing. It supplies proofs; only the server grants credits. */
export interface Billing {
  /** The `store` of its proofs. */
  readonly store: string;
  getProducts(): Promise<Product[]>;
  /** The store attaches `purchaseUserId` to the purchase and its renewals. */
  purchase(productId: ProductId, purchaseUserId: string): Promise<PurchaseResult>;
  /** Resolves to at most `MAX_RESTORE_PROOFS` proofs: the store account and its current subscription. It charges nothing. */
  restore(): Promise<StoreProof[]>;
  /** Calls `listener` with each unfinished transaction, and then with each one made or changed outside `purchase`. Returns a function that unsubscribes. */
  onEntitlementChange(listener: (transaction: StoreTransaction) => void): () => void;
}
