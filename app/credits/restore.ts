import {setCredits} from '@veduta/app/credits/queries';
import type {Runtime} from '@veduta/app/runtime/runtime';
import type {Billing} from '@veduta/app/services/billing';
import {type RestoreRequest, type RestoreResponse, restoreResponseSchema} from '@veduta/domain/purchase';

export type RestoreSource = {billing: Billing} | {recoveryCode: string};

/** Merges this phone's wallet with the one that the store account or the code proves, and fetches its scenes. */
export async function restoreWallet(runtime: Runtime, source: RestoreSource): Promise<RestoreResponse['outcome']> {
  // A purge that reached the server after the merge would also delete the restored scenes.
  await runtime.scenes.completePendingPurge();
  const body: RestoreRequest = 'billing' in source ? {proofs: await source.billing.restore()} : source;
  const {outcome, credits} = await runtime.api.sendRequest({method: 'POST', path: '/purchases/restore', body, schema: restoreResponseSchema});
  await setCredits(runtime, credits);
  runtime.scenes.syncScenes().catch((error: unknown) => runtime.logger.warn('The scene sync after a restore failed', error));
  return outcome;
}
