import {addSeconds} from 'date-fns/addSeconds';

import {ApiError} from '@veduta/domain/apiError';
import type {SceneRequest} from '@veduta/domain/sceneRequest';
import type {ApiContext} from '@veduta/server/context';
import {holdCredits} from '@veduta/server/credits/holds';
import {type LockedWallet, runWalletTransaction} from '@veduta/server/credits/wallet';
import {checkJobCapacity} from '@veduta/server/jobs/capacity';
import {enqueueJob} from '@veduta/server/jobs/queue';
import {buildSceneDraft, type SceneDraft} from '@veduta/server/scenes/sceneDrafts';
import {isSceneDeleted, lockScene, type SceneSummary, SUMMARY_COLUMNS} from '@veduta/server/scenes/sceneStore';
import {type SceneRow, scenes} from '@veduta/server/scenes/tables';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';

/** Inserts a scene, created at `wallet.now`, together with its job. */
export async function enqueueScene({id: walletId, transaction, now}: LockedWallet, draft: SceneDraft & Pick<SceneRow, 'costCredits' | 'deadline'>): Promise<SceneSummary> {
  const [scene] = await transaction
    .insert(scenes)
    .values({...draft, walletId, createdAt: now, localTime: formatOffsetTime(now, draft.place.timezone)})
    .returning(SUMMARY_COLUMNS);
  await enqueueJob(transaction, scene);
  return scene;
}

/** Writes the scene, its hold and its job in one transaction. A known `request.id` is answered before any other check, and never holds again. */
export function acceptScene(context: ApiContext, walletId: string, request: SceneRequest): Promise<{scene: SceneSummary; isNew: boolean}> {
  return runWalletTransaction(context, walletId, async wallet => {
    const knownScene = await lockScene(wallet, request.id);
    if (knownScene) {
      return {scene: knownScene, isNew: false};
    }
    if (await isSceneDeleted(wallet.transaction, request.id)) {
      throw new ApiError('scene_deleted', `The scene with id ${request.id} was cancelled or deleted.`);
    }

    const draft = await buildSceneDraft(wallet, request, context.atlas);
    await checkJobCapacity(wallet, request.kind, context.settings);
    const costCredits = await holdCredits(wallet, request);
    const deadline = addSeconds(wallet.now, context.settings.JOB_TIMEOUT_SECONDS);
    return {scene: await enqueueScene(wallet, {...draft, costCredits, deadline}), isNew: true};
  });
}
