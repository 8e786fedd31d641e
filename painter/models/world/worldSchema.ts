import {z} from 'zod';

import {colorSchema, planPointSchema, surfaceSchema} from '@veduta/painter/models/ground/groundSchema';
import {modelReferenceSchema} from '@veduta/painter/models/scene/modelReference';
import {groundAreaSchema} from '@veduta/painter/models/world/groundArea';

export const TERRAIN_GRID_SIZE = 72;

/** Distances are in scene units from the camera. */
const opticsSchema = z.object({
  /** The strength of the depth of field: about 0.1 for a sharp picture, and 1.5 for a tilt-shift look. */
  blur: z.number(),
  /** The relative difference from the lens's focus distance that stays sharp. */
  sharpRange: z.number(),
  hazeStart: z.number(),
  hazeLength: z.number(),
  /** Nothing beyond it needs a shadow. */
  shadowDistance: z.number(),
});
export type Optics = z.infer<typeof opticsSchema>;

const slopeCoverSchema = z.object({
  vegetation: z.tuple([colorSchema, colorSchema]).readonly(),
  material: surfaceSchema.shape.material,
  rock: colorSchema,
});
export type SlopeCover = z.infer<typeof slopeCoverSchema>;

/** The hills that the town stands on. */
const terrainSchema = z.object({area: groundAreaSchema, heights: z.array(z.number()).length(TERRAIN_GRID_SIZE ** 2), cover: slopeCoverSchema});
export type WorldTerrain = z.infer<typeof terrainSchema>;

/** Hills or mountains behind the town, on an elliptical foot. */
const rangeSchema = z.object({
  form: z.enum(['hills', 'peaks', 'mesas']),
  x: z.number(),
  z: z.number(),
  width: z.number().positive(),
  depth: z.number().positive(),
  height: z.number().positive(),
  seed: z.int(),
  cover: slopeCoverSchema,
  /** Fractions of the height. */
  treeLine: z.number().optional(),
  snowLine: z.number().optional(),
});
export type DistantRange = z.infer<typeof rangeSchema>;

/** Bands that follow the terrain: roads, markings, lawns, fields and beaches. */
const stripSetSchema = z.object({
  surface: surfaceSchema,
  width: z.number().positive(),
  /** The height above the ground. Where strips cross, the higher one shows. */
  lift: z.number(),
  /** How far the right edge lies below the left one. */
  drop: z.number().optional(),
  paths: z.array(z.array(planPointSchema).min(2)),
});
export type StripSet = z.infer<typeof stripSetSchema>;

/** Copies of one model. Each pose is `[x, y, z, yaw, scale]`. */
const batchSchema = z.object({
  model: modelReferenceSchema,
  seed: z.int(),
  poses: z.array(z.tuple([z.number(), z.number(), z.number(), z.number(), z.number().positive()])),
});
export type Batch = z.infer<typeof batchSchema>;

export const PEDESTAL_FORMS = ['turned', 'flared', 'footed'] as const;

/** The snow globe or bell jar that holds the town. It is centered on the y axis. */
const enclosureSchema = z.object({
  /** A capsule between two centers. It is a sphere where they are equal. */
  glass: z.object({radius: z.number().positive(), bottomY: z.number(), topY: z.number()}),
  /** The top of the table. */
  floorY: z.number(),
  /** Of the pedestal, at the table. */
  baseRadius: z.number().positive(),
  pedestal: z.object({form: z.enum(PEDESTAL_FORMS), radius: z.number().positive(), color: colorSchema, metal: colorSchema}),
  /** The upright band of the pedestal that carries the town's name. `y` is its middle. */
  name: z.object({y: z.number(), radius: z.number().positive(), height: z.number().positive()}),
  /** Dark, then light. */
  roomColors: z.tuple([colorSchema, colorSchema]).readonly(),
  hasBokeh: z.boolean(),
});
export type Enclosure = z.infer<typeof enclosureSchema>;

/** What a town needs in order to fill the frame of a camera that looks along -z. */
export const worldSchema = z.object({
  /** The id of the plan that it was composed from. Drawing does not read it. */
  plan: z.string(),
  /** The distance at which land and water end. */
  extent: z.number().positive(),
  optics: opticsSchema,
  /** Multiplies each object's size in the picture when its level of detail is chosen. */
  detailFactor: z.number().positive(),
  /** All water lies at `WATER_LEVEL`. */
  waterType: z.enum(['river', 'canal', 'lake', 'sea']).nullable(),
  terrain: terrainSchema.nullable(),
  ranges: z.array(rangeSchema),
  strips: z.array(stripSetSchema),
  batches: z.array(batchSchema),
  enclosure: enclosureSchema.nullable(),
});
export type World = z.infer<typeof worldSchema>;
export type WaterType = NonNullable<World['waterType']>;
