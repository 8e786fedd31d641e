import {eq} from 'drizzle-orm';

import {getTotalCredits, mergeProOffers} from '@veduta/domain/credits';
import type {RestoreResponse} from '@veduta/domain/purchase';
import {switchOffDailyScene} from '@veduta/server/credits/dailyScene';
import type {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {findWalletIdByRecoveryCode} from '@veduta/server/credits/recoveryCodes';
import {ledgerEvents, wallets} from '@veduta/server/credits/tables';
import {lockWallet} from '@veduta/server/credits/wallet';
import {type Database, runTransaction, type Transaction} from '@veduta/server/database/database';
import {moveDevices} from '@veduta/server/devices/deviceStore';
import {summarizeCredits} from '@veduta/server/purchases/creditSummary';
import {listOwnPurchases, listProvenWalletIds, lockPurchases, type StoreClaim} from '@veduta/server/purchases/purchaseStore';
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
  await switchOffDailyScene(target);
  await settlePurchases(target);
}

/** Applies the purchases of `claim`, which the server may not have seen. Returns whether the wallet gained credits. */
function applyStoreClaim(database: Database, claim: StoreClaim, walletId: string, now: Date): Promise<boolean> {
  return runTransaction(database, async transaction => {
    await lockPurchases(transaction);
    const wallet = await lockWallet(transaction, walletId, now);
    const previousCredits = getTotalCredits(wallet.balance);
    for (const purchase of listOwnPurchases(claim)) {
      await applyReportedPurchase(wallet, purchase);
    }
    await transferUnconfirmedPurchases(wallet, claim);
    return getTotalCredits(wallet.balance) > previousCredits;
  });
}

async function listClaimedWalletIds(transaction: Transaction, claim: OwnershipClaim): Promise<string[]> {
  if ('recoveryCode' in claim) {
    const walletId = await findWalletIdByRecoveryCode(transaction, claim.recoveryCode);
    return walletId ? [walletId] : [];
  }
  return listProvenWalletIds(transaction, claim);
}

/** Merges the caller's wallet, and every other wallet that `claim` proves, into the oldest proven wallet. */
export async function restoreWallet(database: Database, claim: OwnershipClaim, walletId: string, now: Date): Promise<RestoreResponse> {
  const hasGainedCredits = 'purchases' in claim && (await applyStoreClaim(database, claim, walletId, now));

  // A large merge takes seconds, so it holds only its wallets' locks, and not `lockPurchases`.
  return runTransaction(database, async transaction => {
    for (const id of [walletId, ...(await listClaimedWalletIds(transaction, claim))].sort()) {
      await lockWallet(transaction, id, now);
    }
    // The code may have been revoked while this transaction waited for a lock.
    const [targetId, ...otherProvenIds] = await listClaimedWalletIds(transaction, claim);
    const caller = await lockWallet(transaction, walletId, now);
    if (!targetId) {
      return {outcome: 'nothing_found', credits: await summarizeCredits(caller)};
    }

    const target = await lockWallet(transaction, targetId, now);
    const sourceIds = [...new Set([caller.id, ...otherProvenIds])].filter(id => id !== target.id);
    for (const sourceId of sourceIds) {
      await mergeWallets(await lockWallet(transaction, sourceId, now), target);
    }
    return {outcome: sourceIds.length > 0 || hasGainedCredits ? 'restored' : 'unchanged', credits: await summarizeCredits(target)};
  });
}
