import {z} from 'zod';

import {styleSchema} from '@veduta/domain/sceneOptions';

/** Null takes the styles in turn. */
const dailyStyleSchema = styleSchema.nullable().default(null);

/** The body of `PUT /credits/daily-scene`. Days are counted in `timezone`, an IANA name. */
export const dailySceneRequestSchema = z.object({isOn: z.boolean(), timezone: z.string().max(64), style: dailyStyleSchema});
export type DailySceneRequest = z.infer<typeof dailySceneRequestSchema>;

/** A wallet's switch. From `dueAt`, which is null while it is off, the server accepts one image request with `isDaily`. */
export const dailySceneSchema = z.object({dueAt: z.iso.datetime().nullable(), style: dailyStyleSchema.catch(null)});
export type DailyScene = z.infer<typeof dailySceneSchema>;
