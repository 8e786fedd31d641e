import {MutationObserver} from '@tanstack/react-query';

import {setCredits} from '@veduta/app/credits/queries';
import {isTransientError} from '@veduta/app/network/requestError';
import type {CoreRuntime} from '@veduta/app/runtime/coreRuntime';
import type {Billing, StoreTransaction} from '@veduta/app/services/billing';
import {creditsSchema} from '@veduta/domain/credits';
import {type ProductId, type PurchaseResponse, purchaseResponseSchema} from '@veduta/domain/purchase';

/** `undelivered`: the store took the payment, but the server has not granted it yet. */
export type PurchaseOutcome = PurchaseResponse['outcome'] | 'pending' | 'cancelled' | 'refused' | 'undelivered';

/** Finishes the transaction only after the server has stored it, so the store delivers it again if the app stops in between. */
async function redeemTransaction(runtime: CoreRuntime, transaction: StoreTransaction): Promise<PurchaseResponse['outcome']> {
  const {outcome, credits} = await runtime.api.sendRequest({method: 'POST', path: '/purchases', body: {proof: transaction.proof}, schema: purchaseResponseSchema});
  await setCredits(runtime, credits);
  if (outcome === 'granted' && runtime.preferences.getState().recoveryCodeOffer === 'never') {
    await runtime.preferences.updateState({recoveryCodeOffer: 'pending'});
  }
  await transaction.finish();
  return outcome;
}

/** Waits for a connection, and retries with backoff for as long as the failure is transient. */
function redeemInBackground(runtime: CoreRuntime, transaction: StoreTransaction): void {
  const redemption = new MutationObserver(runtime.queryClient, {
    mutationFn: () => redeemTransaction(runtime, transaction),
    networkMode: 'online',
    retry: (_failureCount, error) => isTransientError(error),
  });
  redemption.mutate().catch((error: unknown) => runtime.logger.error(`A transaction for ${transaction.productId} stays unfinished until the next launch`, error));
}

/** Redeems renewals, approved purchases and purchases that an earlier launch left unfinished. Returns a function that stops it. */
export function watchEntitlements(runtime: CoreRuntime): () => void {
  const unsubscribe = runtime.billing?.onEntitlementChange(transaction => redeemInBackground(runtime, transaction));
  return () => unsubscribe?.();
}

export async function buyProduct(runtime: CoreRuntime, billing: Billing, productId: ProductId): Promise<PurchaseOutcome> {
  // Bypassing the cache ensures that nobody pays while the server is unreachable, or for an outdated wallet id.
  const {purchaseUserId} = await runtime.api.sendRequest({path: '/credits', schema: creditsSchema});
  const result = await billing.purchase(productId, purchaseUserId);
  if (result.status !== 'purchased') {
    return result.status;
  }
  try {
    return await redeemTransaction(runtime, result.transaction);
  } catch (error) {
    runtime.logger.warn(`Redeeming a purchase of ${productId} failed`, error);
    redeemInBackground(runtime, result.transaction);
    return 'undelivered';
  }
}
