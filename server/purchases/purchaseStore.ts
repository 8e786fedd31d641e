import {and, desc, eq, inArray, isNotNull, isNull, or, sql, type SQL, sum} from 'drizzle-orm';

import type {BillingPeriod} from '@veduta/domain/subscription';
import {wallets} from '@veduta/server/credits/tables';
import type {Queryable, Transaction} from '@veduta/server/database/database';
import type {RenewalReport, VerifiedPurchase} from '@veduta/server/purchases/purchaseVerifier';
import {type PurchaseRow, purchases} from '@veduta/server/purchases/tables';

/** Serializes changes to purchases until `transaction` ends. Take it before any wallet lock. */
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
export async function savePurchase(transaction: Transaction, {isFamilyShared: _isFamilyShared, renewal, ...statement}: VerifiedPurchase): Promise<PurchaseRow> {
  await transaction.insert(purchases).values(statement).onConflictDoNothing();
  let [row] = await transaction.select().from(purchases).where(eq(purchases.id, statement.id));
  const {signedAt, expiresAt, refundedFraction, purchaseUserId} = statement;
  if (signedAt > row.signedAt) {
    row = await updatePurchase(transaction, row, {signedAt, expiresAt, refundedFraction, purchaseUserId});
  }
  return renewal ? saveRenewalReport(transaction, row, renewal) : row;
}

async function findLatestOwnedPeriod(database: Queryable, subscriptionId: string): Promise<PurchaseRow | undefined> {
  const periods = await database
    .select()
    .from(purchases)
    .where(and(eq(purchases.subscriptionId, subscriptionId), isNotNull(purchases.walletId)))
    .orderBy(desc(purchases.purchasedAt))
    .limit(1);
  return periods.at(0);
}

/** A renewal belongs to the wallet of the period before it. Any other purchase belongs to the wallet that the app named when buying. */
export async function findOwnerWalletId(database: Queryable, {purchaseUserId, subscriptionId}: VerifiedPurchase): Promise<string | null> {
  const latestPeriod = subscriptionId ? await findLatestOwnedPeriod(database, subscriptionId) : undefined;
  const namesNewWallet = purchaseUserId && purchaseUserId !== latestPeriod?.purchaseUserId;
  if (namesNewWallet && (await database.$count(wallets, eq(wallets.id, purchaseUserId))) > 0) {
    return purchaseUserId;
  }
  return latestPeriod?.walletId ?? null;
}

/** The contents of verified store proofs. */
export interface StoreClaim {
  purchases: VerifiedPurchase[];
  storeAccountIds: string[];
}

export function listOwnPurchases(claim: StoreClaim): VerifiedPurchase[] {
  return claim.purchases.filter(purchase => !purchase.isFamilyShared);
}

/** Matches the claim's purchases, every period of their subscriptions, and every purchase of its store accounts. */
export function matchClaimedPurchases(claim: StoreClaim): SQL | undefined {
  const purchaseIds = listOwnPurchases(claim).map(({id}) => id);
  const subscriptionIds = listOwnPurchases(claim).flatMap(({subscriptionId}) => subscriptionId ?? []);
  return or(inArray(purchases.id, purchaseIds), inArray(purchases.subscriptionId, subscriptionIds), inArray(purchases.storeAccountId, claim.storeAccountIds));
}

/**
 * Lists the wallets that `claim` proves, oldest first. Unconfirmed purchases prove none:
 * otherwise anyone who learned a wallet's id could buy a pack in its name and then restore it.
 */
export async function listProvenWalletIds(database: Queryable, claim: StoreClaim): Promise<string[]> {
  const rows = await database
    .selectDistinct({id: wallets.id, createdAt: wallets.createdAt})
    .from(purchases)
    .innerJoin(wallets, eq(wallets.id, purchases.walletId))
    .where(and(eq(purchases.isConfirmed, true), matchClaimedPurchases(claim)))
    .orderBy(wallets.createdAt);
  return rows.map(({id}) => id);
}

/** Compares `subscriptionId` too, because a family member's copy of a period has its own. */
export async function isPurchaseStored(database: Queryable, {id, subscriptionId}: VerifiedPurchase): Promise<boolean> {
  const rows = await database.select().from(purchases).where(eq(purchases.id, id));
  return rows.at(0)?.subscriptionId === subscriptionId;
}

/** Sums the sandbox grants of a store account. Purchases whose proof names no account share one sum. */
export async function sumSandboxCredits(database: Queryable, storeAccountId: string | null): Promise<number> {
  const [{credits}] = await database
    .select({credits: sum(purchases.grantedCredits)})
    .from(purchases)
    .where(and(eq(purchases.isSandbox, true), storeAccountId ? eq(purchases.storeAccountId, storeAccountId) : isNull(purchases.storeAccountId)));
  return Number(credits);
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
