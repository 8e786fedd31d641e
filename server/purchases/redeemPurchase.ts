import {eq} from 'drizzle-orm';

import type {PurchaseResponse} from '@veduta/domain/purchase';
import {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {lockWallet} from '@veduta/server/credits/wallet';
import {type Database, runTransaction} from '@veduta/server/database/database';
import {summarizeCredits} from '@veduta/server/purchases/creditSummary';
import {findOwnerWalletId, isPurchaseStored, lockPurchases, savePurchase, updatePurchase} from '@veduta/server/purchases/purchaseStore';
import type {VerifiedPurchase} from '@veduta/server/purchases/purchaseVerifier';
import {findCurrentCoverage, isInEffect, settlePurchases} from '@veduta/server/purchases/settlement';
import {type PurchaseRow, purchases} from '@veduta/server/purchases/tables';
import {transferUnconfirmedPurchases} from '@veduta/server/purchases/transferPurchases';

async function settleInWallet(owner: LockedWallet, row: PurchaseRow, isReportedByOwner: boolean): Promise<void> {
  await updatePurchase(owner.transaction, row, {walletId: owner.id, isConfirmed: row.isConfirmed || isReportedByOwner});
  await settlePurchases(owner);
}

/** Stores and settles a purchase whose proof a device of `reporter` has sent. The caller holds `lockPurchases`. */
export async function applyReportedPurchase(reporter: LockedWallet, purchase: VerifiedPurchase): Promise<void> {
  const {transaction, now} = reporter;
  const row = await savePurchase(transaction, purchase);
  // A period is settled beside the earlier ones first, so that it can reverse their lapse.
  const subscriberWalletId = purchase.subscriptionId ? await findOwnerWalletId(transaction, purchase) : null;
  const owner = await lockWallet(transaction, row.walletId ?? subscriberWalletId ?? reporter.id, now);
  await settleInWallet(owner, row, owner === reporter);
  await transferUnconfirmedPurchases(reporter, {purchases: [purchase], storeAccountIds: []});
}

async function getOutcome(reporter: LockedWallet, purchaseId: string): Promise<PurchaseResponse['outcome']> {
  const [row] = await reporter.transaction.select().from(purchases).where(eq(purchases.id, purchaseId));
  if (row.refundedFraction > 0) {
    return 'refunded';
  }
  if (row.walletId !== reporter.id) {
    return 'other_wallet';
  }
  if (!isInEffect(row, await findCurrentCoverage(reporter))) {
    return 'expired';
  }
  return row.grantedCredits === null ? 'sandbox_limit' : 'granted';
}

/** Applies a purchase that a device of `walletId` has reported. */
export function redeemPurchase(database: Database, purchase: VerifiedPurchase, walletId: string, now: Date): Promise<PurchaseResponse> {
  return runTransaction(database, async transaction => {
    await lockPurchases(transaction);
    const reporter = await lockWallet(transaction, walletId, now);
    if (purchase.isFamilyShared) {
      return {outcome: 'family_shared', credits: await summarizeCredits(reporter)};
    }
    await applyReportedPurchase(reporter, purchase);
    return {outcome: await getOutcome(reporter, purchase.id), credits: await summarizeCredits(reporter)};
  });
}

/** Applies a purchase that the store has reported in a server notification. */
export async function applyNotification(database: Database, purchase: VerifiedPurchase, now: Date): Promise<void> {
  await runTransaction(database, async transaction => {
    await lockPurchases(transaction);
    // A family-shared purchase is never stored, but one that release 1.0 stored can still be revoked.
    if (purchase.isFamilyShared && !(await isPurchaseStored(transaction, purchase))) {
      return;
    }
    const row = await savePurchase(transaction, purchase);
    const ownerWalletId = row.walletId ?? (await findOwnerWalletId(transaction, purchase));
    if (ownerWalletId) {
      await settleInWallet(await lockWallet(transaction, ownerWalletId, now), row, false);
    }
  });
}
