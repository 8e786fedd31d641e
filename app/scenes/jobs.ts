import {z} from 'zod';

import {hasErrorCode} from '@veduta/app/network/requestError';
import {applyScenes, removeLocalScenes} from '@veduta/app/scenes/applyChanges';
import type {SceneContext} from '@veduta/app/scenes/sceneContext';
import type {SceneJob} from '@veduta/app/scenes/schemas';
import {sceneSchema, type Scene} from '@veduta/domain/scene';
import type {SceneRequest} from '@veduta/domain/sceneRequest';

/** The response has no body when the server never received the job. */
const cancelResponseSchema = z.preprocess(body => body || null, sceneSchema.nullable());

export interface JobSubmission {
  request: SceneRequest;
  /** Describes the job on screen until the server confirms it. */
  subject: Pick<Scene, 'place' | 'style' | 'quality' | 'weather'>;
}

function buildUnconfirmedJob({request, subject: {place, style, quality, weather}}: JobSubmission): SceneJob {
  return {
    id: request.id,
    kind: request.kind,
    status: 'unconfirmed',
    costCredits: request.expectedCost,
    parentSceneId: request.kind === 'video' ? request.parentSceneId : null,
    frameCount: request.kind === 'recap' ? request.frames.length : null,
    place,
    style,
    quality,
    weather,
  };
}

/** Saves the job, then posts it. Rejects if the server refuses it. If the outcome is unknown, the job stays unconfirmed until the next sync. */
export async function submitJob(context: SceneContext, submission: JobSubmission): Promise<void> {
  const {request} = submission;
  await context.stores.jobs.updateState(({jobs}) => ({jobs: [buildUnconfirmedJob(submission), ...jobs]}));
  let scene: Scene;
  try {
    scene = await context.api.sendRequest({method: 'POST', path: '/scenes', body: request, schema: sceneSchema});
  } catch (error) {
    if (hasErrorCode(error, 'unreachable', 'internal_error', 'invalid_response')) {
      context.logger.warn(`The outcome of posting scene ${request.id} is unknown`, error);
      return;
    }
    await removeLocalScenes(context, [request.id]);
    throw error;
  }
  await applyScenes(context, [scene]);
}

/** Resolves to false if the job had already ended or never arrived. */
export async function cancelJob(context: SceneContext, jobId: string): Promise<boolean> {
  const scene = await context.api.sendRequest({method: 'POST', path: `/scenes/${jobId}/cancel`, body: {}, schema: cancelResponseSchema});
  if (!scene) {
    await context.stores.jobs.updateState(({jobs}) => ({jobs: jobs.map(job => (job.id === jobId ? {...job, status: 'undelivered'} : job))}));
    return false;
  }
  await applyScenes(context, [scene]);
  return scene.failureReason === 'cancelled';
}
