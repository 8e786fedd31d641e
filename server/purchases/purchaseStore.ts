import {and, desc, eq, inArray, isNotNull, or, sql} from 'drizzle-orm';

import type {BillingPeriod} from '@veduta/domain/subscription';
import {wallets} from '@veduta/server/credits/tables';
import type {Queryable, Transaction} from '@veduta/server/database/database';
import type {RenewalReport, VerifiedPurchase} from '@veduta/server/purchases/purchaseVerifier';
import {type PurchaseRow, purchases} from '@veduta/server/purchases/tables';

/**
 * Serializes purchases and restores until `transaction` ends. Take it before any wallet lock.
 * They are the only transactions that lock more than one wallet, so they cannot deadlock.
 */
export async function lockPurchases(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('purchases'))`);
}

export async function updatePurchase(transaction: Transaction, row: PurchaseRow, changes: Partial<PurchaseRow>): Promise<PurchaseRow> {
  await transaction.update(purchases).set(changes).where(eq(purchases.id, row.id));
  return {...row, ...changes};
}

async function saveRenewalReport(transaction: Transaction, row: PurchaseRow, report: RenewalReport): Promise<PurchaseRow> {
  // Grace that was once granted stays part of the coverage, even if its report arrives after a newer one.
  const graceEnd = report.graceEnd ?? row.graceEnd;
  if (row.renewalSignedAt && row.renewalSignedAt >= report.signedAt) {
    return updatePurchase(transaction, row, {graceEnd});
  }
  return updatePurchase(transaction, row, {graceEnd, renewalSignedAt: report.signedAt, willRenew: report.willRenew, terminatedAt: report.isTerminated ? report.signedAt : null});
}

/** Stores what the store says about a purchase. The most recently signed statement wins, in any order of arrival. */
export async function savePurchase(transaction: Transaction, {purchaseUserId: _purchaseUserId, renewal, ...statement}: VerifiedPurchase): Promise<PurchaseRow> {
  await transaction.insert(purchases).values(statement).onConflictDoNothing();
  let [row] = await transaction.select().from(purchases).where(eq(purchases.id, statement.id));
  if (statement.signedAt > row.signedAt) {
    row = await updatePurchase(transaction, row, {signedAt: statement.signedAt, expiresAt: statement.expiresAt, refundedFraction: statement.refundedFraction});
  }
  return renewal ? saveRenewalReport(transaction, row, renewal) : row;
}

/** Finds the wallet that the app named when buying, else the wallet of the subscription's latest period. */
export async function findOwnerWalletId(database: Queryable, {purchaseUserId, subscriptionId}: VerifiedPurchase): Promise<string | null> {
  if (purchaseUserId && (await database.$count(wallets, eq(wallets.id, purchaseUserId))) > 0) {
    return purchaseUserId;
  }
  if (!subscriptionId) {
    return null;
  }
  const periods = await database
    .select({walletId: purchases.walletId})
    .from(purchases)
    .where(and(eq(purchases.subscriptionId, subscriptionId), isNotNull(purchases.walletId)))
    .orderBy(desc(purchases.purchasedAt))
    .limit(1);
  return periods.at(0)?.walletId ?? null;
}

/**
 * Lists the wallets that these purchases and store accounts prove, oldest first. Unconfirmed purchases prove none:
 * otherwise anyone who learned a wallet's id could buy a pack in its name and then restore it.
 */
export async function listProvenWalletIds(database: Queryable, provenPurchases: VerifiedPurchase[], storeAccountIds: string[]): Promise<string[]> {
  const purchaseIds = provenPurchases.map(({id}) => id);
  const subscriptionIds = provenPurchases.flatMap(({subscriptionId}) => subscriptionId ?? []);
  const isProven = or(inArray(purchases.id, purchaseIds), inArray(purchases.subscriptionId, subscriptionIds), inArray(purchases.storeAccountId, storeAccountIds));
  const rows = await database
    .selectDistinct({id: wallets.id, createdAt: wallets.createdAt})
    .from(purchases)
    .innerJoin(wallets, eq(wallets.id, purchases.walletId))
    .where(and(eq(purchases.isConfirmed, true), isProven))
    .orderBy(wallets.createdAt);
  return rows.map(({id}) => id);
}

export function listPurchases(database: Queryable, walletId: string): Promise<PurchaseRow[]> {
  return database.select().from(purchases).where(eq(purchases.walletId, walletId)).orderBy(purchases.purchasedAt);
}

export async function listBillingPeriods(database: Queryable, walletId: string): Promise<BillingPeriod[]> {
  const rows = await listPurchases(database, walletId);
  return rows.flatMap(({subscriptionId, productId, purchasedAt, expiresAt, graceEnd, terminatedAt, willRenew, refundedFraction}) =>
    subscriptionId && expiresAt ? {subscriptionId, productId, start: purchasedAt, end: expiresAt, graceEnd, terminatedAt, willRenew, isRefunded: refundedFraction > 0} : [],
  );
}
