import type {z} from 'zod';

import type {CreditsCache} from '@veduta/app/credits/creditsCache';
import {tolerantRestoreSchema} from '@veduta/app/credits/schemas';
import type {ApiClient} from '@veduta/app/network/apiClient';
import type {SceneLibrary} from '@veduta/app/scenes/library';
import type {Billing} from '@veduta/app/services/billing';
import type {Logger} from '@veduta/app/services/logger';
import type {RestoreRequest} from '@veduta/domain/purchase';

export type RestoreSource = {billing: Billing} | {recoveryCode: string};

/** `scenes_pending`: the wallet is restored, but its scenes have not loaded. */
export type RestoreOutcome = z.infer<typeof tolerantRestoreSchema>['outcome'] | 'scenes_pending';

interface RestoreDependencies {
  api: ApiClient;
  credits: CreditsCache;
  logger: Logger;
  scenes: SceneLibrary;
}

/** Merges this phone's wallet with the one that the store account or the code proves, and fetches its scenes. */
export async function restoreWallet({api, credits, logger, scenes}: RestoreDependencies, source: RestoreSource): Promise<RestoreOutcome> {
  // A purge that reached the server after the merge would also delete the restored scenes.
  await scenes.completePendingDeletion();
  const body: RestoreRequest = 'billing' in source ? {proofs: await source.billing.restore()} : source;
  const response = await api.sendRequest({method: 'POST', path: '/purchases/restore', body, schema: tolerantRestoreSchema});
  await credits.setCredits(response.credits);
  if (response.outcome === 'nothing_found') {
    return response.outcome;
  }
  try {
    await scenes.syncScenes();
    return response.outcome;
  } catch (error) {
    logger.warn('The scene sync after a restore failed', error);
    return 'scenes_pending';
  }
}
