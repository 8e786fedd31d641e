import type {z} from 'zod';

import type {CreditsCache} from '@veduta/app/credits/creditsCache';
import {tolerantPurchaseSchema} from '@veduta/app/credits/schemas';
import type {ApiClient} from '@veduta/app/network/apiClient';
import {retryRequest} from '@veduta/app/network/retryRequest';
import type {Billing, StoreTransaction} from '@veduta/app/services/billing';
import type {Logger} from '@veduta/app/services/logger';
import type {PreferenceStore} from '@veduta/app/storage/preferences';
import {type ProductId, supportedStoresSchema} from '@veduta/domain/purchase';

type RedemptionOutcome = z.infer<typeof tolerantPurchaseSchema>['outcome'];

/** `undelivered`: the store took the payment, but the server has not granted it yet. */
export type PurchaseOutcome = RedemptionOutcome | 'pending' | 'cancelled' | 'refused' | 'undelivered' | 'unavailable';

interface PurchaseDependencies {
  api: ApiClient;
  credits: CreditsCache;
  logger: Logger;
  preferences: PreferenceStore;
}

/** Finishes the transaction only after the server has stored it, so the store delivers it again if the app stops in between. */
async function redeemTransaction(dependencies: PurchaseDependencies, transaction: StoreTransaction): Promise<RedemptionOutcome> {
  const {outcome, credits} = await dependencies.api.sendRequest({
    method: 'POST',
    path: '/purchases',
    body: {proof: transaction.proof},
    schema: tolerantPurchaseSchema,
  });
  await dependencies.credits.setCredits(credits);
  if (outcome === 'granted' && dependencies.preferences.getState().recoveryCodeOffer === 'never') {
    await dependencies.preferences.updateState({recoveryCodeOffer: 'pending'});
  }
  await transaction.finish();
  return outcome;
}

function redeemInBackground(dependencies: PurchaseDependencies, transaction: StoreTransaction): void {
  const redemption = retryRequest(() => redeemTransaction(dependencies, transaction));
  redemption.catch((error: unknown) => dependencies.logger.error(`A transaction for ${transaction.productId} stays unfinished until the next launch`, error));
}

/** Redeems renewals, approved purchases and purchases that an earlier launch left unfinished. Returns a function that stops it. */
export function watchEntitlements(dependencies: PurchaseDependencies, billing: Billing | undefined): () => void {
  const unsubscribe = billing?.onEntitlementChange(transaction => redeemInBackground(dependencies, transaction));
  return () => unsubscribe?.();
}

export async function fetchIsStoreSupported(api: ApiClient, {store}: Billing): Promise<boolean> {
  const {stores} = await api.sendRequest({path: '/purchases/stores', schema: supportedStoresSchema});
  return stores.includes(store);
}

export async function buyProduct(dependencies: PurchaseDependencies, billing: Billing, productId: ProductId): Promise<PurchaseOutcome> {
  // Bypassing the cache ensures that nobody pays while the server cannot verify the payment, or for an outdated wallet id.
  if (!(await fetchIsStoreSupported(dependencies.api, billing))) {
    return 'unavailable';
  }
  const {purchaseUserId} = await dependencies.credits.fetchCredits();
  const result = await billing.purchase(productId, purchaseUserId);
  if (result.status !== 'purchased') {
    return result.status;
  }
  try {
    return await redeemTransaction(dependencies, result.transaction);
  } catch (error) {
    dependencies.logger.warn(`Redeeming a purchase of ${productId} failed`, error);
    redeemInBackground(dependencies, result.transaction);
    return 'undelivered';
  }
}
