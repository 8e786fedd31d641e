import {z} from 'zod';

import {sceneTextOverlaysSchema} from '@veduta/domain/framing';
import {sceneSchema} from '@veduta/domain/scene';

/** A done scene as the phone stores it. File links are left out because they expire. */
export const savedSceneSchema = sceneSchema
  .pick({
    id: true,
    kind: true,
    parentSceneId: true,
    place: true,
    style: true,
    quality: true,
    weather: true,
    landmarks: true,
    frameCount: true,
    createdAt: true,
    durationSeconds: true,
  })
  .extend({inks: sceneTextOverlaysSchema, originalByteCount: z.int()});
export type SavedScene = z.infer<typeof savedSceneSchema>;

const jobSummarySchema = sceneSchema.pick({id: true, kind: true, parentSceneId: true, place: true, style: true, quality: true, weather: true, frameCount: true, costCredits: true});

/** A scene that is not done. A failed job stays until the user has seen it. */
export const sceneJobSchema = jobSummarySchema.extend({
  /**
   * `unconfirmed`: the request has had no response, so the server may or may not have it.
   * `undelivered`: the server has confirmed that it never received the request.
   */
  status: z.enum(['unconfirmed', 'queued', 'running', 'failed', 'undelivered']),
});
export type SceneJob = z.infer<typeof sceneJobSchema>;

export function isJobOpen(job: SceneJob): boolean {
  return job.status !== 'failed' && job.status !== 'undelivered';
}
