import {type Bucket, MONTHLY_CREDITS, PACK_CREDITS} from '@veduta/domain/credits';
import {PRODUCT_IDS, type ProductId} from '@veduta/domain/purchase';
import {type Coverage, findLatestCoverage, isCovered} from '@veduta/domain/subscription';
import {applyLapse, reverseLapses} from '@veduta/server/credits/expiry';
import {grantCredits, reinstateCredits, revokeCredits} from '@veduta/server/credits/grants';
import type {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {listBillingPeriods, listPurchases, sumSandboxCredits, updatePurchase} from '@veduta/server/purchases/purchaseStore';
import type {PurchaseRow} from '@veduta/server/purchases/tables';

/** Sandbox purchases are free. This covers App Review: every renewal of a test subscription, and several packs. */
export const MAX_SANDBOX_CREDITS_PER_ACCOUNT = 2500;

export const PRODUCT_GRANTS: Record<ProductId, {bucket: Bucket; credits: number}> = {
  [PRODUCT_IDS.pack]: {bucket: 'pack', credits: PACK_CREDITS},
  [PRODUCT_IDS.subscription]: {bucket: 'subscription', credits: MONTHLY_CREDITS},
};

async function exceedsSandboxLimit({transaction}: LockedWallet, row: PurchaseRow, credits: number): Promise<boolean> {
  return row.isSandbox && (await sumSandboxCredits(transaction, row.storeAccountId)) + credits > MAX_SANDBOX_CREDITS_PER_ACCOUNT;
}

async function settlePurchase(wallet: LockedWallet, row: PurchaseRow): Promise<void> {
  const {bucket, credits} = PRODUCT_GRANTS[row.productId];
  const purchasedCredits = credits * row.quantity;
  const isRefunded = row.refundedFraction > 0;
  let {grantedCredits, revokedCredits} = row;

  if (grantedCredits === null && row.refundedFraction < 1 && !(await exceedsSandboxLimit(wallet, row, purchasedCredits))) {
    grantedCredits = await grantCredits(wallet, bucket, purchasedCredits);
  }
  if (isRefunded && grantedCredits !== null && revokedCredits === null) {
    revokedCredits = await revokeCredits(wallet, bucket, Math.round(grantedCredits * row.refundedFraction));
  }
  if (!isRefunded && revokedCredits !== null) {
    await reinstateCredits(wallet, bucket, revokedCredits);
    revokedCredits = null;
  }
  if (grantedCredits !== row.grantedCredits || revokedCredits !== row.revokedCredits) {
    await updatePurchase(wallet.transaction, row, {grantedCredits, revokedCredits});
  }
}

export async function findCurrentCoverage(wallet: LockedWallet): Promise<Coverage | null> {
  const coverage = findLatestCoverage(await listBillingPeriods(wallet.transaction, wallet.id));
  return coverage && isCovered(coverage.end, wallet.now) ? coverage : null;
}

/** A pack is always in effect, and a period while it is part of `currentCoverage`. */
export function isInEffect(row: PurchaseRow, currentCoverage: Coverage | null): boolean {
  return row.productId === PRODUCT_IDS.pack || (currentCoverage !== null && row.purchasedAt >= currentCoverage.start);
}

/** Applies or reverses lapses to match the wallet's billing periods. Returns the coverage in effect, if any. */
async function settleCoverage(wallet: LockedWallet): Promise<Coverage | null> {
  const coverage = findLatestCoverage(await listBillingPeriods(wallet.transaction, wallet.id));
  await wallet.updateState({coverageEnd: coverage?.end ?? null});
  if (!coverage || !isCovered(coverage.end, wallet.now)) {
    await applyLapse(wallet);
    return null;
  }
  await reverseLapses(wallet, coverage.start);
  return coverage;
}

/**
 * Reconciles the ledger with the wallet's stored purchases. It is idempotent, which makes repeated and reordered proofs harmless.
 * A period outside the current coverage is skipped, because its credits would have lapsed; a proof that closes the gap settles it.
 */
export async function settlePurchases(wallet: LockedWallet): Promise<void> {
  const coverage = await settleCoverage(wallet);
  for (const row of await listPurchases(wallet.transaction, wallet.id)) {
    if (isInEffect(row, coverage)) {
      await settlePurchase(wallet, row);
    }
  }
}
