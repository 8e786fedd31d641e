import {ApiError} from '@veduta/domain/apiError';
import type {ProductId} from '@veduta/domain/purchase';

/** What the store says will happen after a subscription period. */
export interface RenewalReport {
  signedAt: Date;
  willRenew: boolean;
  graceEnd: Date | null;
  isTerminated: boolean;
}

/** A pack or a subscription period. The store's ids are unique across stores and their environments. */
export interface VerifiedPurchase {
  id: string;
  productId: ProductId;
  quantity: number;
  /** The wallet id that the app gave the store. Null for a purchase made outside the app. */
  purchaseUserId: string | null;
  storeAccountId: string | null;
  /** App Review buys in the sandbox, at no cost. */
  isSandbox: boolean;
  /** Bought by another member of the user's family group. */
  isFamilyShared: boolean;
  purchasedAt: Date;
  signedAt: Date;
  /** From 0, not refunded, to 1, refunded in full. */
  refundedFraction: number;
  /** Constant across renewals. This field and `expiresAt` are null for a pack. */
  subscriptionId: string | null;
  expiresAt: Date | null;
  /** Present only in notifications. */
  renewal?: RenewalReport;
}

/** Checks one store's signatures. Each method rejects with `invalid_proof` unless the store signed the payload for this app. */
export interface PurchaseVerifier {
  /** The `store` of the proofs that this verifier accepts. */
  readonly store: string;
  verifyTransaction(payload: string): Promise<VerifiedPurchase>;
  /** Resolves to the `storeAccountId`. */
  verifyAccount(payload: string): Promise<string>;
  /** Resolves to null for a notification that changes no purchase. */
  verifyNotification(payload: string): Promise<VerifiedPurchase | null>;
}

export function getVerifier(verifiers: readonly PurchaseVerifier[], store: string): PurchaseVerifier {
  const verifier = verifiers.find(candidate => candidate.store === store);
  if (!verifier) {
    throw new ApiError('unsupported_store', `This server has no verifier for the store "${store}".`);
  }
  return verifier;
}
