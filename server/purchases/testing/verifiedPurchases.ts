import {randomUUID} from 'node:crypto';

import {addHours} from 'date-fns';

import {PRODUCT_IDS} from '@veduta/domain/purchase';
import type {VerifiedPurchase} from '@veduta/server/purchases/purchaseVerifier';

export const PERIOD_DAYS = 30;

/** Tests count time in days from the start of the first period. */
export function getDayStart(day: number) {
  return addHours(new Date('2027-01-01T00:00:00Z'), 24 * day);
}

export function buildPack(overrides: Partial<VerifiedPurchase> = {}): VerifiedPurchase {
  return {
    id: randomUUID(),
    productId: PRODUCT_IDS.pack,
    quantity: 1,
    purchaseUserId: null,
    storeAccountId: null,
    isSandbox: false,
    isFamilyShared: false,
    purchasedAt: getDayStart(0),
    signedAt: getDayStart(0),
    refundedFraction: 0,
    subscriptionId: null,
    expiresAt: null,
    ...overrides,
  };
}

/** Period `index` of the subscription that `walletId` bought. Each period starts when the previous one ends. */
export function buildPeriod(walletId: string, index: number, overrides: Partial<VerifiedPurchase> = {}): VerifiedPurchase {
  const start = getDayStart(index * PERIOD_DAYS);
  return buildPack({
    id: `${walletId}:${index}`,
    productId: PRODUCT_IDS.subscription,
    purchaseUserId: walletId,
    subscriptionId: walletId,
    purchasedAt: start,
    signedAt: start,
    expiresAt: getDayStart((index + 1) * PERIOD_DAYS),
    ...overrides,
  });
}
