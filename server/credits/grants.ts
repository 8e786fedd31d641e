import type {Bucket} from '@veduta/domain/credits';
import {applyCap, expireReturnedCredits} from '@veduta/server/credits/expiry';
import {recordEvent} from '@veduta/server/credits/ledger';
import type {LockedWallet} from '@veduta/server/credits/lockedWallet';

/** Adds purchased credits, and returns how many of them the bucket kept after the cap. */
export async function grantCredits(wallet: LockedWallet, bucket: Bucket, credits: number): Promise<number> {
  const previousCredits = wallet.balance[bucket];
  if (bucket === 'pack') {
    await recordEvent(wallet, {type: 'pack'}, [{bucket, reason: 'purchase', delta: credits}]);
  } else {
    await recordEvent(wallet, {type: 'renewal'}, [{bucket, reason: 'grant', delta: credits}]);
    await applyCap(wallet);
  }
  return Math.max(0, wallet.balance[bucket] - previousCredits);
}

/** Takes back credits that the store has refunded, stopping at zero, and returns how many it took. */
export async function revokeCredits(wallet: LockedWallet, bucket: Bucket, credits: number): Promise<number> {
  const revokedCredits = Math.min(credits, wallet.balance[bucket]);
  if (revokedCredits > 0) {
    await recordEvent(wallet, {type: 'revocation'}, [{bucket, reason: 'refund', delta: -revokedCredits}]);
  }
  return revokedCredits;
}

/** Undoes `revokeCredits` after the store has reversed its refund. */
export async function reinstateCredits(wallet: LockedWallet, bucket: Bucket, credits: number): Promise<void> {
  if (credits === 0) {
    return;
  }
  await recordEvent(wallet, {type: 'revocation_reversal'}, [{bucket, reason: 'refund', delta: credits}]);
  if (bucket === 'subscription') {
    await expireReturnedCredits(wallet, credits);
  }
}
