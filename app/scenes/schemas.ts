import {z} from 'zod';

import {recapFormSchema} from '@veduta/app/scenes/rules/recap';
import {COSTS, getJobType} from '@veduta/domain/credits';
import {sceneCropsSchema, sceneTextOverlaysSchema} from '@veduta/domain/framing';
import {sceneSchema} from '@veduta/domain/scene';

const {shape} = sceneSchema;

/** A scene as the app reads it. These fields fall back when a newer server sends an unknown value, or an older record lacks them. */
export const tolerantSceneSchema = sceneSchema.extend({
  failureReason: shape.failureReason.catch('painter_error'),
  view: shape.view.catch('town'),
  landmarkIds: shape.landmarkIds.catch([]),
  parentCreatedAt: shape.parentCreatedAt.catch(null),
  recap: shape.recap.catch(null),
  event: shape.event.catch(null),
  isFavorite: shape.isFavorite.catch(false),
});

const sceneSummarySchema = tolerantSceneSchema.pick({
  id: true,
  kind: true,
  parentSceneId: true,
  place: true,
  style: true,
  view: true,
  quality: true,
  landmarkIds: true,
  weather: true,
  frameCount: true,
  recap: true,
});

/** A done scene as the phone stores it. File links are left out because they expire. */
export const savedSceneSchema = sceneSummarySchema.extend({
  ...tolerantSceneSchema.pick({event: true, isFavorite: true, landmarks: true, createdAt: true, parentCreatedAt: true, durationSeconds: true}).shape,
  inks: sceneTextOverlaysSchema,
  crops: sceneCropsSchema,
  originalByteCount: z.int(),
  /** The server does not list the scene, although nobody deleted it. The phone's files may be the only copies. */
  isLocalOnly: z.boolean().default(false),
});
export type SavedScene = z.infer<typeof savedSceneSchema>;

/** A scene that is not done. A failed job stays until the user has seen it. */
export const sceneJobSchema = sceneSummarySchema.extend({
  /**
   * `sending`: the request is in flight.
   * `unconfirmed`: the request had no response, so the server may or may not have it.
   * `undelivered`: the server has confirmed that the request holds no credits.
   */
  status: z.enum(['sending', 'unconfirmed', 'queued', 'running', 'failed', 'undelivered']),
  costCredits: shape.costCredits,
  expectedWaitSeconds: shape.expectedWaitSeconds.optional(),
  /** What the user chose for a recap, so that Try again can restore it. */
  recapForm: recapFormSchema.optional(),
});
export type SceneJob = z.infer<typeof sceneJobSchema>;

export function isJobOpen(job: SceneJob): boolean {
  return job.status !== 'failed' && job.status !== 'undelivered';
}

/** True while the server is known to hold credits for the job. */
export function isJobHeld(job: SceneJob): boolean {
  return job.status === 'queued' || job.status === 'running';
}

export function usesProOffer(job: SceneJob): boolean {
  return getJobType(job) === 'pro' && job.costCredits < COSTS.pro;
}

/** Returns when the weather that `scene` shows was observed. A video shows its parent's. */
export function getWeatherTime(scene: SavedScene): SavedScene['createdAt'] {
  return scene.parentCreatedAt ?? scene.createdAt;
}
