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
