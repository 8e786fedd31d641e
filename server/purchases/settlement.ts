import {type Bucket, MONTHLY_CREDITS, PACK_CREDITS} from '@veduta/domain/credits';
import {PRODUCT_IDS, type ProductId} from '@veduta/domain/purchase';
import {type Coverage, findLatestCoverage, isCovered} from '@veduta/domain/subscription';
import {applyLapse, reverseLapses} from '@veduta/server/credits/expiry';
import {grantCredits, reinstateCredits, revokeCredits} from '@veduta/server/credits/grants';
import type {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {listBillingPeriods, listPurchases, updatePurchase} from '@veduta/server/purchases/purchaseStore';
import type {PurchaseRow} from '@veduta/server/purchases/tables';

const PRODUCT_GRANTS: Record<ProductId, {bucket: Bucket; credits: number}> = {
  [PRODUCT_IDS.pack]: {bucket: 'pack', credits: PACK_CREDITS},
  [PRODUCT_IDS.subscription]: {bucket: 'subscription', credits: MONTHLY_CREDITS},
};

async function settlePurchase(wallet: LockedWallet, row: PurchaseRow): Promise<void> {
  const {bucket, credits} = PRODUCT_GRANTS[row.productId];
  const isRefunded = row.refundedFraction > 0;
  let {grantedCredits, revokedCredits} = row;

  if (grantedCredits === null && row.refundedFraction < 1) {
    grantedCredits = await grantCredits(wallet, bucket, credits * row.quantity);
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
 * Brings the ledger in line with the wallet's stored purchases. It is idempotent, which makes repeated and reordered proofs harmless.
 * A period outside the current coverage is skipped, because its credits would have lapsed; a proof that closes the gap settles it.
 */
export async function settlePurchases(wallet: LockedWallet): Promise<void> {
  const coverage = await settleCoverage(wallet);
  for (const row of await listPurchases(wallet.transaction, wallet.id)) {
    if (row.productId === PRODUCT_IDS.pack || (coverage && row.purchasedAt >= coverage.start)) {
      await settlePurchase(wallet, row);
    }
  }
}
