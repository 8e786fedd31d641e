import {z} from 'zod';

import {planPointSchema, surfaceSchema} from '@veduta/painter/models/ground/groundSchema';
import {FOLIAGE_STATES, TREE_SPECIES} from '@veduta/painter/models/nature/trees';

/** The ground around the land, as the camera sees it: `horizon` and `front` are level distances from the origin towards the camera. */
export const SURROUNDINGS_EXTENT = {halfWidth: 72, horizon: -66, front: 99} as const;

export const RIDGE_TYPES = ['snowyPeaks', 'peaks', 'mesas', 'hills', 'dunes', 'towers', 'rooftops', 'forest', 'plain'] as const;
export type RidgeType = (typeof RIDGE_TYPES)[number];

/** The country that continues the land to the edges of the picture. */
export const surroundingsSchema = z.object({
  surface: surfaceSchema,
  /** How far shores and roads swing sideways beyond the land, in scene units. */
  meander: z.number(),
  /** Water surrounds the whole land, as in a lagoon. */
  isIsland: z.boolean(),
  /** False where the ground is parkland. */
  isFarmed: z.boolean(),
  /** The centre line of each road that leaves the town. */
  roads: z.array(z.array(planPointSchema).min(2)),
  /** The silhouettes on the horizon, the farthest first. */
  ridges: z.array(z.enum(RIDGE_TYPES)).length(3),
  /** The plant whose branches frame the picture. */
  foreground: z.object({species: z.enum(TREE_SPECIES), foliage: z.enum(FOLIAGE_STATES)}),
});
export type Surroundings = z.infer<typeof surroundingsSchema>;
