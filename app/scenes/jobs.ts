import {z} from 'zod';

import type {ApiClient} from '@veduta/app/network/apiClient';
import {hasErrorCode} from '@veduta/app/network/requestError';
import {tolerantSceneSchema, type SceneJob} from '@veduta/app/scenes/schemas';
import type {SceneState} from '@veduta/app/scenes/state';
import type {Logger} from '@veduta/app/services/logger';
import type {Scene} from '@veduta/domain/scene';
import type {SceneRequest} from '@veduta/domain/sceneRequest';

/** A cancellation that takes longer is repeated by the next sync, so the user need not wait for it. */
const CANCEL_TIMEOUT_MS = 5000;

/** The response has no body when the server never received the job. */
const cancelResponseSchema = z.preprocess(body => body || null, tolerantSceneSchema.nullable());

export interface JobDependencies {
  api: ApiClient;
  logger: Logger;
  state: SceneState;
}

export interface JobSubmission {
  request: SceneRequest;
  /** Describes the job on screen until the server confirms it. */
  summary: Pick<SceneJob, 'place' | 'style' | 'quality' | 'weather' | 'recapForm'> & Partial<Pick<SceneJob, 'view' | 'landmarkIds' | 'recap'>>;
}

/**
 * `tooLate`: the scene was done, and its credits are spent. `failed`: it had failed, and was refunded for that.
 * `notCharged`: the server never received the job. `pending`: the server did not answer, and each sync tries again.
 */
export type CancelOutcome = 'refunded' | 'tooLate' | 'failed' | 'notCharged' | 'pending';

function buildSendingJob({request, summary: {place, style, view, quality, landmarkIds, weather, recap = null, recapForm}}: JobSubmission): SceneJob {
  return {
    id: request.id,
    kind: request.kind,
    status: 'sending',
    costCredits: request.expectedCost,
    parentSceneId: request.kind === 'video' ? request.parentSceneId : null,
    view: (request.kind === 'image' ? request.view : view) ?? 'town',
    landmarkIds: (request.kind === 'image' ? request.landmarkIds : landmarkIds) ?? [],
    frameCount: request.kind === 'recap' ? request.frames.length : null,
    place,
    style,
    quality,
    weather,
    recap,
    recapForm,
  };
}

function findJob(state: SceneState, jobId: string): SceneJob | undefined {
  return state.jobs.getState().jobs.find(job => job.id === jobId);
}

/** True if the server may or may not have acted on the request that failed with `error`. */
function isOutcomeUnknown(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'internal_error', 'invalid_response');
}

/** Saves the job, then posts it. Rejects if the server refuses it. If the outcome is unknown, the job stays unconfirmed until the next sync. */
export async function submitJob({api, logger, state}: JobDependencies, submission: JobSubmission): Promise<void> {
  const {request} = submission;
  // The feed may have reported a later state of the job, or the user may have deleted it.
  const commitIfSending = (storeOutcome: () => Promise<void>) => state.commitCommand(async () => (findJob(state, request.id)?.status === 'sending' ? storeOutcome() : undefined));

  let scene: Scene;
  try {
    await state.jobs.updateState(({jobs}) => ({jobs: [buildSendingJob(submission), ...jobs]}));
    scene = await api.sendRequest({method: 'POST', path: '/scenes', body: request, schema: tolerantSceneSchema});
  } catch (error) {
    if (!isOutcomeUnknown(error)) {
      await state.removeJobs([request.id]);
      throw error;
    }
    logger.warn(`The outcome of posting scene ${request.id} is unknown`, error);
    return commitIfSending(() => state.setJobStatus([request.id], 'unconfirmed'));
  }
  await commitIfSending(() => state.storeScenes([scene]));
}

function requestCancel(api: ApiClient, jobId: string): Promise<Scene | null> {
  return api.sendRequest({method: 'POST', path: `/scenes/${jobId}/cancel`, body: {}, schema: cancelResponseSchema, timeoutMs: CANCEL_TIMEOUT_MS});
}

function getCancelOutcome(scene: Scene | null): CancelOutcome {
  if (!scene) {
    return 'notCharged';
  }
  if (scene.status === 'done') {
    return 'tooLate';
  }
  return scene.failureReason === 'cancelled' ? 'refunded' : 'failed';
}

/** Sends the cancellation at once, whatever other requests are in flight. */
export async function cancelJob({api, logger, state}: JobDependencies, jobId: string): Promise<CancelOutcome> {
  let scene: Scene | null;
  try {
    scene = await requestCancel(api, jobId);
  } catch (error) {
    if (!isOutcomeUnknown(error)) {
      throw error;
    }
    logger.warn(`The outcome of cancelling scene ${jobId} is unknown`, error);
    await state.commitCommand(async () => {
      await state.sync.updateState(({pendingCancelIds}) => ({pendingCancelIds: [...pendingCancelIds, jobId]}));
      await state.removeJobs([jobId]);
    });
    return 'pending';
  }
  await state.commitCommand(() => (scene && findJob(state, jobId) ? state.storeScenes([scene]) : state.removeJobs([jobId])));
  return getCancelOutcome(scene);
}

/** Resolves to null for a job of a wallet that has signed this phone out. */
async function cancelInBackground(api: ApiClient, jobId: string): Promise<CancelOutcome | null> {
  try {
    return getCancelOutcome(await requestCancel(api, jobId));
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

export async function sendPendingCancels({api, state}: JobDependencies): Promise<void> {
  for (const jobId of state.sync.getState().pendingCancelIds) {
    const outcome = await cancelInBackground(api, jobId);
    await state.sync.updateState(({pendingCancelIds}) => ({pendingCancelIds: pendingCancelIds.filter(id => id !== jobId)}));
    if (outcome) {
      await state.addNotice(outcome === 'tooLate' ? 'cancelTooLate' : 'cancelConfirmed');
    }
  }
}

/** Call it once the feed has not listed `jobs`. Cancelling blocks their ids, so that a delayed request cannot hold credits. */
export async function blockUnconfirmedJobs({api, state}: JobDependencies, jobs: SceneJob[]): Promise<void> {
  for (const {id} of jobs) {
    const outcome = await cancelInBackground(api, id);
    if (outcome === null) {
      await state.removeJobs([id]);
    } else if (outcome === 'notCharged') {
      await state.setJobStatus([id], 'undelivered');
    }
  }
}
