import {addSeconds} from 'date-fns/addSeconds';

import type {Atlas} from '@veduta/atlas/atlas';
import {ApiError} from '@veduta/domain/apiError';
import type {SceneRequest} from '@veduta/domain/sceneRequest';
import type {ServerContext} from '@veduta/server/context';
import {holdCredits} from '@veduta/server/credits/holds';
import {type LockedWallet, runWalletTransaction} from '@veduta/server/credits/wallet';
import {type Admission, admitJob} from '@veduta/server/jobs/capacity';
import {enqueueJob} from '@veduta/server/jobs/queue';
import {buildSceneDraft} from '@veduta/server/scenes/sceneDrafts';
import {isSceneDeleted, lockScene, type SceneSummary, SUMMARY_COLUMNS} from '@veduta/server/scenes/sceneStore';
import {type SceneDraft, type SceneRow, scenes} from '@veduta/server/scenes/tables';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';

/** Inserts a scene together with its job. */
export async function enqueueScene(
  {id: walletId, transaction}: LockedWallet,
  draft: SceneDraft & Pick<SceneRow, 'costCredits' | 'createdAt' | 'deadline'>,
  {expectedWaitSeconds, walletJobCount}: Admission,
): Promise<SceneSummary> {
  const [scene] = await transaction
    .insert(scenes)
    .values({...draft, walletId, expectedWaitSeconds, localTime: draft.localTime ?? formatOffsetTime(draft.createdAt, draft.place.timezone)})
    .returning(SUMMARY_COLUMNS);
  await enqueueJob(transaction, scene, walletJobCount);
  return scene;
}

/** Writes the scene, its hold and its job in one transaction. A known `request.id` is answered before any other check, and never holds again. */
export function acceptScene(context: ServerContext & {atlas: Atlas}, walletId: string, request: SceneRequest): Promise<{scene: SceneSummary; isNew: boolean}> {
  return runWalletTransaction(context, walletId, async wallet => {
    const knownScene = await lockScene(wallet, request.id);
    if (knownScene) {
      return {scene: knownScene, isNew: false};
    }
    if (await isSceneDeleted(wallet.transaction, request.id)) {
      throw new ApiError('scene_deleted', `The scene with id ${request.id} was cancelled or deleted.`);
    }

    const draft = await buildSceneDraft(wallet, request, context.atlas);
    const admission = await admitJob(wallet, request, context.settings);
    const costCredits = await holdCredits(wallet, request);
    const deadline = addSeconds(wallet.now, context.settings.JOB_TIMEOUT_SECONDS);
    return {scene: await enqueueScene(wallet, {...draft, costCredits, createdAt: wallet.now, deadline}, admission), isNew: true};
  });
}
