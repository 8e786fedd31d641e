import {z} from 'zod';

import {coordinatesSchema, placeIdSchema, placeKindSchema} from '@veduta/domain/place';
import {qualitySchema, styleSchema, viewSchema} from '@veduta/domain/sceneOptions';
import {offsetTimeSchema} from '@veduta/domain/time';
import {weatherPhraseSchema} from '@veduta/domain/weatherPhrase';

export const RELIEFS = ['flat', 'hills', 'mountains'] as const;

const terrainSchema = z.object({coast: z.boolean(), river: z.boolean(), lake: z.boolean(), relief: z.enum(RELIEFS)});
export type Terrain = z.infer<typeof terrainSchema>;

/** What the painter knows about a town. The coordinates are the town's centre, never the user's. */
export const placeFactsSchema = coordinatesSchema.extend({
  id: placeIdSchema,
  /** The name on the plinth. */
  name: z.string(),
  country: z.string().length(2),
  /** The GeoNames admin1 code, such as `NM` for New Mexico. Empty when unknown. */
  regionCode: z.string(),
  /** 0 when unknown. */
  population: z.number(),
  /** Metres above sea level. */
  elevation: z.number(),
  /** The Köppen-Geiger class, such as `Cfb`. */
  climate: z.string(),
  terrain: terrainSchema,
  kind: placeKindSchema,
});
export type PlaceFacts = z.infer<typeof placeFactsSchema>;

export const NEIGHBORHOOD_CHARACTERS = ['oldTown', 'towers', 'waterfront', 'leafy', 'nightlife'] as const;
export type NeighborhoodCharacter = (typeof NEIGHBORHOOD_CHARACTERS)[number];

/** The part of a brief that the atlas supplies. */
const sceneSubjectSchema = z.object({
  place: placeFactsSchema,
  /** The id of a listed city, such as `paris`, or null for a regional scene. */
  listedCityId: z.string().nullable(),
  /** Model ids, such as `paris/eiffelTower`. Every one appears in the picture. */
  landmarkIds: z.array(z.string()),
  /** Only a listed city's neighborhoods have a character. */
  neighborhood: z.object({name: z.string(), character: z.enum(NEIGHBORHOOD_CHARACTERS).nullable()}).nullable(),
});
export type SceneSubject = z.infer<typeof sceneSubjectSchema>;

/** The painter's whole input, stored with the scene. The same brief gives the same layout. */
export const briefSchema = sceneSubjectSchema.extend({
  version: z.literal(2),
  phrase: weatherPhraseSchema,
  localTime: offsetTimeSchema,
  style: styleSchema,
  view: viewSchema,
  quality: qualitySchema,
  seed: z.int().nonnegative(),
  /** Counts up with a wallet's pictures of this place in this view, so that they take the view's plans in turn. The default is `seed`. */
  viewIndex: z.int().nonnegative().optional(),
});
export type Brief = z.infer<typeof briefSchema>;

const version1BriefSchema = briefSchema
  .omit({view: true})
  .extend({version: z.literal(1)})
  .transform((brief): Brief => ({...brief, version: 2, view: 'town'}));

/** Parses a brief of any released version into the current one. */
export const storedBriefSchema = z.discriminatedUnion('version', [version1BriefSchema, briefSchema]);
