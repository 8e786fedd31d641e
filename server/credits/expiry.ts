import {and, eq, gte, lt, sum} from 'drizzle-orm';

import {getCapExcess} from '@veduta/domain/credits';
import {isCovered} from '@veduta/domain/subscription';
import {recordEvent} from '@veduta/server/credits/ledger';
import type {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {ledgerEntries, ledgerEvents} from '@veduta/server/credits/tables';

/** Zeroes the subscription bucket if coverage has ended. The event is dated at that end, however late it is written. */
export async function applyLapse(wallet: LockedWallet): Promise<void> {
  if (wallet.balance.subscription === 0 || isCovered(wallet.coverageEnd, wallet.now)) {
    return;
  }
  const lapsedAt = wallet.coverageEnd ?? wallet.now;
  await recordEvent(wallet, {type: 'lapse', lapsedAt, createdAt: lapsedAt}, [{bucket: 'subscription', reason: 'expire', delta: -wallet.balance.subscription}]);
}

/** Expires the subscription credits above the cap, but no more than `maxCredits` of them. */
export async function applyCap(wallet: LockedWallet, maxCredits = Infinity): Promise<void> {
  const excess = Math.min(getCapExcess(wallet.balance.subscription), maxCredits);
  if (excess > 0) {
    await recordEvent(wallet, {type: 'cap_expiry'}, [{bucket: 'subscription', reason: 'expire', delta: -excess}]);
  }
}

/** Expires what it must of credits just returned to the subscription bucket. An excess left by a merge waits for the next renewal. */
export async function expireReturnedCredits(wallet: LockedWallet, returnedCredits: number): Promise<void> {
  await applyLapse(wallet);
  await applyCap(wallet, returnedCredits);
}

/** Returns the credits of each lapse since `coverageStart`, once proofs have shown that coverage had no gap. */
export async function reverseLapses(wallet: LockedWallet, coverageStart: Date): Promise<void> {
  const netDelta = sum(ledgerEntries.delta).mapWith(Number);
  const unreversedLapses = await wallet.transaction
    .select({lapsedAt: ledgerEvents.lapsedAt, netDelta})
    .from(ledgerEvents)
    .innerJoin(ledgerEntries, eq(ledgerEntries.eventId, ledgerEvents.id))
    .where(and(eq(ledgerEvents.walletId, wallet.id), gte(ledgerEvents.lapsedAt, coverageStart)))
    .groupBy(ledgerEvents.lapsedAt)
    .having(lt(netDelta, 0));
  for (const lapse of unreversedLapses) {
    const credits = -lapse.netDelta;
    await recordEvent(wallet, {type: 'lapse_reversal', lapsedAt: lapse.lapsedAt}, [{bucket: 'subscription', reason: 'refund', delta: credits}]);
    await expireReturnedCredits(wallet, credits);
  }
}

/** Returns the credits of a lapse that was written while the clock was ahead. */
export async function reversePrematureLapse(wallet: LockedWallet): Promise<void> {
  if (wallet.balance.subscription === 0 && wallet.coverageEnd && isCovered(wallet.coverageEnd, wallet.now)) {
    await reverseLapses(wallet, wallet.coverageEnd);
  }
}
