import {z} from 'zod';

import {sceneCropsSchema, sceneTextOverlaysSchema} from '@veduta/domain/framing';
import {placeIdSchema, placeSchema} from '@veduta/domain/place';
import {qualitySchema, sceneEventSchema, sceneKindSchema, styleSchema, viewSchema} from '@veduta/domain/sceneOptions';
import {getLocalDate, offsetTimeSchema} from '@veduta/domain/time';
import {weatherPhraseSchema} from '@veduta/domain/weatherPhrase';

/** All that a scene keeps of the weather, because Apple limits storing its data. `temp` is in °C. */
export const sceneWeatherSchema = z.object({temp: z.number().min(-100).max(70), conditionCode: z.string().regex(/^\w{1,64}$/), phrase: weatherPhraseSchema});
export type SceneWeather = z.infer<typeof sceneWeatherSchema>;

/** Lower case, as PostgreSQL returns a UUID, so that equal ids are equal strings. */
export const sceneIdSchema = z.uuid().toLowerCase();

export const SCENE_STATUSES = ['queued', 'running', 'done', 'failed'] as const;

export const FAILURE_REASONS = ['painter_error', 'timeout', 'cancelled'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

/** Signed, expiring links, relative to the API's base URL. */
export const sceneFilesSchema = z.object({
  /** The full-size JPEG or the MP4. */
  original: z.string(),
  /** A 540 × 960 JPEG of the whole frame: a video's poster, and the source of cards and widgets. */
  preview: z.string(),
  /** A square JPEG for grids and lists. */
  thumbnail: z.string(),
});
export type SceneFileName = keyof z.infer<typeof sceneFilesSchema>;

/** What a recap covers. */
const recapSummarySchema = z.object({
  title: z.string(),
  /** The earliest and latest local dates of its scenes. */
  from: z.iso.date(),
  to: z.iso.date(),
  placeIds: z.array(placeIdSchema),
  /** Of its scenes' ids. It tells apart two recaps of the same dates and places. */
  checksum: z.int().optional(),
});
export type RecapSummary = z.infer<typeof recapSummarySchema>;

export const sceneSchema = z.object({
  id: z.uuid(),
  kind: sceneKindSchema,
  parentSceneId: z.uuid().nullable(),
  /** The `createdAt` of a video's parent, which is the time of the video's weather. */
  parentCreatedAt: offsetTimeSchema.nullable(),
  status: z.enum(SCENE_STATUSES),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
  /** A video has its parent's place, style, quality and weather; a recap has those of its last frame. */
  place: placeSchema,
  style: styleSchema,
  view: viewSchema,
  quality: qualitySchema,
  weather: sceneWeatherSchema,
  /** The event that the picture shows, if it has one. An image has it once it is done. */
  event: sceneEventSchema.nullable(),
  prompt: z.string(),
  /** The names of `landmarkIds`, in the request's language. */
  landmarks: z.array(z.string()),
  landmarkIds: z.array(z.string()),
  /** The number of scenes in a recap. */
  frameCount: z.int().nullable(),
  /** Also null for a recap of release 1.0. */
  recap: recapSummarySchema.nullable(),
  isFavorite: z.boolean(),
  costCredits: z.int(),
  /** The estimated time from `createdAt` until the job starts. */
  expectedWaitSeconds: z.int(),
  /** With the UTC offset of `place`. A recap of several places has the `utcOffset` of its request. */
  createdAt: offsetTimeSchema,
  /** This field and those below are null until the scene is done. */
  remoteKey: z.string().nullable(),
  files: sceneFilesSchema.nullable(),
  originalByteCount: z.int().nullable(),
  inks: sceneTextOverlaysSchema.nullable(),
  crops: sceneCropsSchema.nullable(),
  durationSeconds: z.number().nullable(),
});
export type Scene = z.infer<typeof sceneSchema>;

export function summarizeRecap(images: Pick<Scene, 'id' | 'place' | 'createdAt'>[]): Omit<RecapSummary, 'title'> {
  const dates = images.map(image => getLocalDate(image.createdAt));
  const from = dates.reduce((earliest, date) => (date < earliest ? date : earliest));
  const to = dates.reduce((latest, date) => (date > latest ? date : latest));
  const checksum = images.reduce((sum, image) => sum + parseInt(image.id.slice(0, image.id.indexOf('-')), 16), 0);
  return {from, to, placeIds: [...new Set(images.map(image => image.place.id))], checksum};
}

export const MAX_IDS_PER_FILE_CHECK = 100;

/** The body and the response of `POST /scenes/file-check`. */
export const fileCheckRequestSchema = z.object({sceneIds: z.array(sceneIdSchema).max(MAX_IDS_PER_FILE_CHECK)});
export const fileCheckResponseSchema = z.object({intactIds: z.array(z.uuid())});

/** The response of `GET /scenes`, newest first. */
export const scenePageSchema = z.object({scenes: z.array(sceneSchema), nextCursor: z.string().nullable()});

/** The response of `GET /scenes/changes`. Send `cursor` with the next request, at once if `hasMore`. */
export const sceneChangesSchema = z.object({
  scenes: z.array(sceneSchema),
  deletedIds: z.array(z.uuid()),
  /** The feed restarts from an empty gallery: the request had no cursor, or one of another wallet, database or purge. It deletes nothing by itself. */
  isReset: z.boolean(),
  /** With `isReset`: the user purged the scenes made up to this time. The feed lists those that were spared. */
  purgedBefore: offsetTimeSchema.optional(),
  /** With `isReset`: when another device signed this one out of its previous wallet. */
  signedOutAt: offsetTimeSchema.optional(),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type SceneChanges = z.infer<typeof sceneChangesSchema>;
