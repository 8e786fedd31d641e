import {z} from 'zod';

import {briefSchema} from '@veduta/domain/brief';
import type {Size} from '@veduta/domain/framing';
import {DEFAULT_LANGUAGE, languageTagSchema} from '@veduta/domain/language';
import {landmarkIdSchema, placeIdSchema} from '@veduta/domain/place';
import {qualitySchema, STYLES, viewSchema} from '@veduta/domain/sceneOptions';
import {TIMES_OF_DAY} from '@veduta/domain/weatherPhrase';

export const PREVIEW_SIZE: Size = {width: 540, height: 960};

/** `clay` is the unpainted model of the town. */
const previewStyleSchema = z.enum([...STYLES, 'clay']);

/** The query of `GET /previews`: a `landmarkId` alone, or a `placeId` with a `style`. */
export const previewQuerySchema = z.object({
  landmarkId: landmarkIdSchema.optional(),
  placeId: placeIdSchema.optional(),
  style: previewStyleSchema.optional(),
  view: viewSchema.default('town'),
  quality: qualitySchema.default('standard'),
  time: z.enum(TIMES_OF_DAY).default('day'),
  language: languageTagSchema.default(DEFAULT_LANGUAGE),
});
export type PreviewQuery = z.infer<typeof previewQuerySchema>;

/** The painter's whole input for a preview. */
export const previewSubjectSchema = z.discriminatedUnion('type', [
  z.object({type: z.enum(['scene', 'clay']), brief: briefSchema}),
  z.object({type: z.literal('landmark'), landmarkId: landmarkIdSchema}),
]);
export type PreviewSubject = z.infer<typeof previewSubjectSchema>;
