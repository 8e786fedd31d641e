import {z} from 'zod';

import {languageTagSchema} from '@veduta/domain/language';
import {coordinatesSchema, landmarkIdSchema, neighborhoodNameSchema, placeIdSchema} from '@veduta/domain/place';
import {sceneIdSchema, sceneWeatherSchema} from '@veduta/domain/scene';
import {qualitySchema, styleSchema, viewSchema} from '@veduta/domain/sceneOptions';
import {MAX_LANDMARKS_PER_SCENE} from '@veduta/domain/sceneRotation';

export const MIN_RECAP_FRAMES = 2;
export const MAX_RECAP_FRAMES = 60;
/** About a century. */
const MAX_ELAPSED_SECONDS = 3_200_000_000;

const captionSchema = z
  .string()
  .max(160)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'must not contain control characters');

/** The phone generates `id`, which makes the request idempotent. */
const baseRequestSchema = z.object({id: sceneIdSchema, expectedCost: z.int().min(0).max(1000), language: languageTagSchema.optional()});

const imageRequestSchema = baseRequestSchema.extend({
  kind: z.literal('image'),
  style: styleSchema,
  quality: qualitySchema,
  ...coordinatesSchema.shape,
  placeId: placeIdSchema.optional(),
  /** Draws the landmarks of the place's `nearbyCity`. The scene still belongs to the place itself. */
  useNearbyCity: z.boolean().optional(),
  /** Without these three, the server takes the next in the wallet's rotation, and the neighborhood at the point. */
  view: viewSchema.optional(),
  landmarkIds: z.array(landmarkIdSchema).max(MAX_LANDMARKS_PER_SCENE).optional(),
  neighborhood: neighborhoodNameSchema.optional(),
  weather: sceneWeatherSchema,
  /** Marks the wallet's Daily scene, which must be Standard. */
  isDaily: z.boolean().optional(),
});
export type ImageRequest = z.infer<typeof imageRequestSchema>;

const videoRequestSchema = baseRequestSchema.extend({kind: z.literal('video'), parentSceneId: sceneIdSchema});
export type VideoRequest = z.infer<typeof videoRequestSchema>;

export const recapRequestSchema = baseRequestSchema.extend({
  kind: z.literal('recap'),
  title: captionSchema,
  /** The phone's UTC offset, which dates a recap of several places. */
  utcOffset: z
    .string()
    .regex(/^[+-](0\d|1[0-4]):[0-5]\d$/, 'must be a UTC offset such as +02:00')
    .optional(),
  frames: z
    .array(z.object({sceneId: sceneIdSchema, caption: captionSchema}))
    .min(MIN_RECAP_FRAMES)
    .max(MAX_RECAP_FRAMES),
});
export type RecapRequest = z.infer<typeof recapRequestSchema>;

/** The body of `POST /scenes`. */
export const sceneRequestSchema = z.discriminatedUnion('kind', [imageRequestSchema, videoRequestSchema, recapRequestSchema]);
export type SceneRequest = z.infer<typeof sceneRequestSchema>;

/** The body of `POST /purge`. The phone generates `id`, and the server purges once per id. */
export const purgeRequestSchema = z.object({
  id: z.uuid(),
  /** How long ago the user ordered the purge. Scenes made since then are spared. */
  elapsedSeconds: z.number().min(0).max(MAX_ELAPSED_SECONDS).optional(),
});
export type PurgeRequest = z.infer<typeof purgeRequestSchema>;

/** The body of `PUT /scenes/:id/favorite`. */
export const favoriteRequestSchema = z.object({isFavorite: z.boolean()});
