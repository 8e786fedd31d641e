import {and, ne} from 'drizzle-orm';

import {type Balance, BUCKETS} from '@veduta/domain/credits';
import {recordEvent} from '@veduta/server/credits/ledger';
import {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {lockWallet} from '@veduta/server/credits/wallet';
import {listPurchases, matchClaimedPurchases, type StoreClaim, updatePurchase} from '@veduta/server/purchases/purchaseStore';
import {PRODUCT_GRANTS, settlePurchases} from '@veduta/server/purchases/settlement';
import {type PurchaseRow, purchases} from '@veduta/server/purchases/tables';

/** Counts the credits of `transferredRows` that `wallet` still has. The oldest purchase of a bucket is spent first. */
async function countUnspentCredits(wallet: LockedWallet, transferredRows: PurchaseRow[]): Promise<Balance> {
  const unassigned = {...wallet.balance};
  const unspent = {subscription: 0, pack: 0};
  for (const row of (await listPurchases(wallet.transaction, wallet.id)).reverse()) {
    const {bucket} = PRODUCT_GRANTS[row.productId];
    const credits = Math.min(unassigned[bucket], (row.grantedCredits ?? 0) - (row.revokedCredits ?? 0));
    unassigned[bucket] -= credits;
    if (transferredRows.some(({id}) => id === row.id)) {
      unspent[bucket] += credits;
    }
  }
  return unspent;
}

async function transferPurchases(rows: PurchaseRow[], source: LockedWallet, target: LockedWallet): Promise<void> {
  const unspent = await countUnspentCredits(source, rows);
  for (const bucket of BUCKETS.filter(name => unspent[name] > 0)) {
    await recordEvent(source, {type: 'transfer'}, [{bucket, reason: 'purchase', delta: -unspent[bucket]}]);
    await recordEvent(target, {type: 'transfer'}, [{bucket, reason: 'purchase', delta: unspent[bucket]}]);
  }
  for (const row of rows) {
    await updatePurchase(target.transaction, row, {walletId: target.id, isConfirmed: true});
  }
  await settlePurchases(source);
  await settlePurchases(target);
}

/** One confirmed period confirms the other periods of its subscription in the same wallet. */
function isConfirmedInWallet(row: PurchaseRow, walletRows: PurchaseRow[]): boolean {
  return row.subscriptionId ? walletRows.some(period => period.isConfirmed && period.subscriptionId === row.subscriptionId) : row.isConfirmed;
}

/**
 * Gives `claimant` the purchases of `claim` that no device of their wallet has reported, with their unspent credits and nothing else of that wallet.
 * The caller holds `lockPurchases`.
 */
export async function transferUnconfirmedPurchases(claimant: LockedWallet, claim: StoreClaim): Promise<void> {
  const {transaction, now} = claimant;
  const claimedRows = await transaction
    .select()
    .from(purchases)
    .where(and(matchClaimedPurchases(claim), ne(purchases.walletId, claimant.id)));

  for (const sourceId of new Set(claimedRows.flatMap(row => row.walletId ?? []))) {
    const walletRows = claimedRows.filter(row => row.walletId === sourceId);
    const unconfirmedRows = walletRows.filter(row => !isConfirmedInWallet(row, walletRows));
    await transferPurchases(unconfirmedRows, await lockWallet(transaction, sourceId, now), claimant);
  }
}
