import {eq} from 'drizzle-orm';

import {getTotalCredits, mergeProOffers} from '@veduta/domain/credits';
import type {RestoreResponse} from '@veduta/domain/purchase';
import type {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {findWalletIdByRecoveryCode} from '@veduta/server/credits/recoveryCodes';
import {ledgerEvents, wallets} from '@veduta/server/credits/tables';
import {lockWallet} from '@veduta/server/credits/wallet';
import type {Database} from '@veduta/server/database/database';
import {moveDevices} from '@veduta/server/devices/deviceStore';
import {summarizeCredits} from '@veduta/server/purchases/creditSummary';
import {listProvenWalletIds, lockPurchases, type StoreClaim} from '@veduta/server/purchases/purchaseStore';
import {applyReportedPurchase} from '@veduta/server/purchases/redeemPurchase';
import {settlePurchases} from '@veduta/server/purchases/settlement';
import {purchases} from '@veduta/server/purchases/tables';
import {transferUnconfirmedPurchases} from '@veduta/server/purchases/transferPurchases';
import {moveScenes} from '@veduta/server/scenes/moveScenes';

export type OwnershipClaim = {recoveryCode: string} | StoreClaim;

/** Moves everything that `source` owns into `target`. The id of `source` and its recovery codes remain as aliases. */
async function mergeWallets(source: LockedWallet, target: LockedWallet): Promise<void> {
  const {transaction} = target;
  for (const table of [ledgerEvents, purchases]) {
    await transaction.update(table).set({walletId: target.id}).where(eq(table.walletId, source.id));
  }
  await moveDevices(transaction, source.id, target.id);
  await moveScenes(transaction, source.id, target.id, target.now);
  await target.updateState({
    balance: {subscription: target.balance.subscription + source.balance.subscription, pack: target.balance.pack + source.balance.pack},
    proOffer: mergeProOffers(source.proOffer, target.proOffer),
  });
  await transaction.update(wallets).set({mergedIntoId: target.id, subscriptionCredits: 0, packCredits: 0}).where(eq(wallets.id, source.id));
  await settlePurchases(target);
}

/** Lists the wallets that `claim` proves. It first applies the claim's purchases, since the server may not have seen them. */
async function resolveClaim(caller: LockedWallet, claim: OwnershipClaim): Promise<string[]> {
  if ('recoveryCode' in claim) {
    const walletId = await findWalletIdByRecoveryCode(caller.transaction, claim.recoveryCode);
    return walletId ? [walletId] : [];
  }
  const ownClaim = {...claim, purchases: claim.purchases.filter(purchase => !purchase.isFamilyShared)};
  for (const purchase of ownClaim.purchases) {
    await applyReportedPurchase(caller, purchase);
  }
  await transferUnconfirmedPurchases(caller, ownClaim);
  return listProvenWalletIds(caller.transaction, ownClaim);
}

/** Merges the caller's wallet, and every other wallet that `claim` proves, into the oldest proven wallet. */
export function restoreWallet(database: Database, claim: OwnershipClaim, walletId: string, now: Date): Promise<RestoreResponse> {
  return database.transaction(async transaction => {
    await lockPurchases(transaction);
    const caller = await lockWallet(transaction, walletId, now);
    const previousCredits = getTotalCredits(caller.balance);
    const [targetId, ...otherProvenIds] = await resolveClaim(caller, claim);
    if (!targetId) {
      return {outcome: 'nothing_found', credits: await summarizeCredits(caller)};
    }

    const target = await lockWallet(transaction, targetId, now);
    const sourceIds = [...new Set([caller.id, ...otherProvenIds])].filter(id => id !== target.id);
    for (const sourceId of sourceIds) {
      await mergeWallets(await lockWallet(transaction, sourceId, now), target);
    }
    const isRestored = sourceIds.length > 0 || getTotalCredits(target.balance) > previousCredits;
    return {outcome: isRestored ? 'restored' : 'unchanged', credits: await summarizeCredits(target)};
  });
}
