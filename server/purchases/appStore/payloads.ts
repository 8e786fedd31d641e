import {
  type AppTransaction,
  AutoRenewStatus,
  Environment,
  InAppOwnershipType,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  Status,
} from '@apple/app-store-server-library';
import {z} from 'zod';

import {APP_STORE, PRODUCT_IDS} from '@veduta/domain/purchase';
import type {RenewalReport, VerifiedPurchase} from '@veduta/server/purchases/purchaseVerifier';

/** `revocationPercentage` is in thousandths of a percent. */
const FULL_REVOCATION_PERCENTAGE = 100_000;

const timestampSchema = z.number().transform(milliseconds => new Date(milliseconds));

const baseTransactionSchema = z.object({
  environment: z.string(),
  transactionId: z.string(),
  appAccountToken: z.guid().optional(),
  appTransactionId: z.string().optional(),
  quantity: z.int().positive().default(1),
  purchaseDate: timestampSchema,
  signedDate: timestampSchema,
  revocationDate: timestampSchema.optional(),
  revocationPercentage: z.number().min(0).max(FULL_REVOCATION_PERCENTAGE).default(FULL_REVOCATION_PERCENTAGE),
});

const transactionSchema = z.discriminatedUnion('productId', [
  baseTransactionSchema.extend({productId: z.literal(PRODUCT_IDS.pack)}),
  baseTransactionSchema.extend({productId: z.literal(PRODUCT_IDS.subscription), originalTransactionId: z.string(), webOrderLineItemId: z.string(), expiresDate: timestampSchema}),
]);

const appTransactionSchema = z.object({receiptType: z.string(), appTransactionId: z.string()});
const renewalInfoSchema = z.object({signedDate: timestampSchema, autoRenewStatus: z.enum(AutoRenewStatus), gracePeriodExpiresDate: timestampSchema.optional()});

/** Apple's ids are unique only within one environment. */
function qualifyId(environment: string, id: string): string {
  return `${APP_STORE}:${environment}:${id}`;
}

export function parseTransaction(payload: JWSTransactionDecodedPayload): VerifiedPurchase {
  const transaction = transactionSchema.parse(payload);
  const {environment} = transaction;
  const purchase = {
    productId: transaction.productId,
    quantity: transaction.quantity,
    purchaseUserId: transaction.appAccountToken ?? null,
    storeAccountId: transaction.appTransactionId ? qualifyId(environment, transaction.appTransactionId) : null,
    isSandbox: payload.environment === Environment.SANDBOX,
    isFamilyShared: payload.inAppOwnershipType === InAppOwnershipType.FAMILY_SHARED,
    purchasedAt: transaction.purchaseDate,
    signedAt: transaction.signedDate,
    refundedFraction: transaction.revocationDate ? transaction.revocationPercentage / FULL_REVOCATION_PERCENTAGE : 0,
  };
  if (transaction.productId === PRODUCT_IDS.pack) {
    return {...purchase, id: qualifyId(environment, transaction.transactionId), subscriptionId: null, expiresAt: null};
  }
  // One period can have several transaction ids across devices, but only one `webOrderLineItemId`.
  const id = qualifyId(environment, `period:${transaction.webOrderLineItemId}`);
  return {...purchase, id, subscriptionId: qualifyId(environment, transaction.originalTransactionId), expiresAt: transaction.expiresDate};
}

export function parseStoreAccountId(payload: AppTransaction): string {
  const {receiptType, appTransactionId} = appTransactionSchema.parse(payload);
  return qualifyId(receiptType, appTransactionId);
}

export function parseRenewalReport(payload: JWSRenewalInfoDecodedPayload, subscriptionStatus: number | undefined): RenewalReport {
  const renewalInfo = renewalInfoSchema.parse(payload);
  const status = z.enum(Status).parse(subscriptionStatus);
  return {
    signedAt: renewalInfo.signedDate,
    willRenew: renewalInfo.autoRenewStatus === AutoRenewStatus.ON,
    graceEnd: status === Status.ACTIVE ? null : (renewalInfo.gracePeriodExpiresDate ?? null),
    isTerminated: status === Status.EXPIRED || status === Status.BILLING_RETRY,
  };
}
