import type {PurchaseResponse} from '@veduta/domain/purchase';
import {lockWallet} from '@veduta/server/credits/wallet';
import type {Database, Transaction} from '@veduta/server/database/database';
import {summarizeCredits} from '@veduta/server/purchases/creditSummary';
import {findOwnerWalletId, lockPurchases, savePurchase, updatePurchase} from '@veduta/server/purchases/purchaseStore';
import type {VerifiedPurchase} from '@veduta/server/purchases/purchaseVerifier';
import {settlePurchases} from '@veduta/server/purchases/settlement';
import type {PurchaseRow} from '@veduta/server/purchases/tables';

/**
 * Stores a purchase and settles the wallet that owns it. The caller holds `lockPurchases`.
 * `reporterWalletId` is the unmerged wallet of the device that sent the proof, or null if the store sent it.
 * It receives the purchase only if no other wallet owns it.
 */
export async function applyPurchase(transaction: Transaction, purchase: VerifiedPurchase, reporterWalletId: string | null, now: Date): Promise<PurchaseRow> {
  const row = await savePurchase(transaction, purchase);
  const ownerWalletId = row.walletId ?? (await findOwnerWalletId(transaction, purchase)) ?? reporterWalletId;
  if (!ownerWalletId) {
    return row;
  }
  const owner = await lockWallet(transaction, ownerWalletId, now);
  const ownedRow = await updatePurchase(transaction, row, {walletId: owner.id, isConfirmed: row.isConfirmed || owner.id === reporterWalletId});
  await settlePurchases(owner);
  return ownedRow;
}

function getOutcome(row: PurchaseRow, reporterWalletId: string): PurchaseResponse['outcome'] {
  if (row.refundedFraction > 0) {
    return 'refunded';
  }
  return row.walletId === reporterWalletId ? 'granted' : 'other_wallet';
}

/** Applies a purchase that a device of `walletId` has reported. */
export function redeemPurchase(database: Database, purchase: VerifiedPurchase, walletId: string, now: Date): Promise<PurchaseResponse> {
  return database.transaction(async transaction => {
    await lockPurchases(transaction);
    const reporter = await lockWallet(transaction, walletId, now);
    const row = await applyPurchase(transaction, purchase, reporter.id, now);
    return {outcome: getOutcome(row, reporter.id), credits: await summarizeCredits(reporter)};
  });
}

/** Applies a purchase that the store has reported in a server notification. */
export async function applyNotification(database: Database, purchase: VerifiedPurchase, now: Date): Promise<void> {
  await database.transaction(async transaction => {
    await lockPurchases(transaction);
    await applyPurchase(transaction, purchase, null, now);
  });
}
