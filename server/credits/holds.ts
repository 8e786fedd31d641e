import {and, eq, isNotNull, notInArray} from 'drizzle-orm';

import {ApiError} from '@veduta/domain/apiError';
import {type Balance, BUCKETS, getCost, getJobType, getShortfall, getTotalCredits, isProOfferApplied, type PricedJob, splitCost} from '@veduta/domain/credits';
import type {HoldStatus} from '@veduta/domain/ledger';
import type {FailureReason} from '@veduta/domain/scene';
import {claimDailyScene} from '@veduta/server/credits/dailyScene';
import {expireReturnedCredits} from '@veduta/server/credits/expiry';
import {appendEntries, type NewEntry, recordEvent} from '@veduta/server/credits/ledger';
import type {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {ledgerEntries, ledgerEvents} from '@veduta/server/credits/tables';

/** A hold takes the credits, so its capture moves none and its refund returns them. */
const DELTA_SIGNS = {hold: -1, capture: 0, refund: 1};

function buildEntries(reason: keyof typeof DELTA_SIGNS, heldCredits: Balance): NewEntry[] {
  return BUCKETS.filter(bucket => heldCredits[bucket] > 0).map(bucket => ({bucket, reason, delta: DELTA_SIGNS[reason] * heldCredits[bucket]}));
}

/** Takes the cost of the scene `request.id` from the balance, and returns that cost. */
export async function holdCredits(wallet: LockedWallet, request: PricedJob & {id: string; expectedCost: number; isDaily?: boolean}): Promise<number> {
  if (request.isDaily) {
    await claimDailyScene(wallet, request);
  }
  const pendingProOffer = wallet.proOffer === 'pending';
  const cost = getCost(request, pendingProOffer);
  if (cost > request.expectedCost) {
    throw new ApiError('cost_changed', `The cost is ${cost}, which exceeds expectedCost ${request.expectedCost}.`);
  }
  if (getShortfall(wallet.balance, cost) > 0) {
    throw new ApiError('insufficient_credits', `The cost is ${cost}, but the balance is ${getTotalCredits(wallet.balance)}.`);
  }
  await recordEvent(
    wallet,
    {type: request.isDaily ? 'daily' : getJobType(request), holdStatus: 'open', sceneId: request.id},
    buildEntries('hold', splitCost(wallet.balance, cost)),
  );
  if (isProOfferApplied(request, pendingProOffer)) {
    await wallet.updateState({proOffer: 'used'});
  }
  return cost;
}

/** Returns null if the scene has no open hold, which is how a hold ends exactly once. */
async function closeHold({id: walletId, transaction}: LockedWallet, sceneId: string, holdStatus: HoldStatus): Promise<{eventId: number; heldCredits: Balance} | null> {
  const [event] = await transaction
    .update(ledgerEvents)
    .set({holdStatus})
    .where(and(eq(ledgerEvents.walletId, walletId), eq(ledgerEvents.sceneId, sceneId), eq(ledgerEvents.holdStatus, 'open')))
    .returning({id: ledgerEvents.id});
  if (!event) {
    return null;
  }
  const heldCredits = {subscription: 0, pack: 0};
  for (const {bucket, delta} of await transaction.select().from(ledgerEntries).where(eq(ledgerEntries.eventId, event.id))) {
    heldCredits[bucket] = -delta;
  }
  return {eventId: event.id, heldCredits};
}

export async function captureHold(wallet: LockedWallet, sceneId: string): Promise<void> {
  const hold = await closeHold(wallet, sceneId, 'captured');
  if (hold) {
    await appendEntries(wallet, hold.eventId, buildEntries('capture', hold.heldCredits));
  }
}

/** Returns held credits to their buckets. The wallet's first failure on our side also raises the Pro offer. */
export async function refundHold(wallet: LockedWallet, sceneId: string, reason: FailureReason): Promise<void> {
  const isCancelled = reason === 'cancelled';
  const hold = await closeHold(wallet, sceneId, isCancelled ? 'cancelled' : 'failed');
  if (!hold) {
    return;
  }
  await appendEntries(wallet, hold.eventId, buildEntries('refund', hold.heldCredits));
  await expireReturnedCredits(wallet, hold.heldCredits.subscription);
  if (!isCancelled && wallet.proOffer === 'never') {
    await wallet.updateState({proOffer: 'pending'});
  }
}

/** Removes the ledger's links to all scenes but `retainedSceneIds`. Refund their open holds first, because those are found by scene id. */
export async function unlinkScenes(wallet: LockedWallet, retainedSceneIds: string[] = []): Promise<void> {
  await wallet.transaction
    .update(ledgerEvents)
    .set({sceneId: null})
    .where(and(eq(ledgerEvents.walletId, wallet.id), isNotNull(ledgerEvents.sceneId), notInArray(ledgerEvents.sceneId, retainedSceneIds)));
}
