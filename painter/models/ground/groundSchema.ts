import {z} from 'zod';

import {LAND_GRID_SIZE} from '@veduta/painter/models/ground/landGrid';
import {MATERIALS} from '@veduta/painter/models/kit';

export const colorSchema = z.int().min(0).max(0xffffff);

export const surfaceSchema = z.object({color: colorSchema, material: z.enum(MATERIALS)});
const landGridSchema = z.array(z.number()).length(LAND_GRID_SIZE ** 2);
export const planPointSchema = z.tuple([z.number(), z.number()]).readonly();

/** Flat-topped ground: land, water, terraces, roads, lawns and parapets. */
const slabSchema = z.object({
  surface: surfaceSchema,
  /** Of the sides, where they differ from the top. */
  wall: surfaceSchema.optional(),
  bottom: z.number(),
  top: z.number(),
  /** Each polygon is its outline followed by its holes. */
  polygons: z.array(z.array(z.array(planPointSchema).min(3)).min(1)),
});
export type Slab = z.infer<typeof slabSchema>;

/** A beach or bank that slopes from the land into the water. */
const shoreSchema = z.object({surface: surfaceSchema, width: z.number().positive()});
export type Shore = z.infer<typeof shoreSchema>;

/** Hills, mountains or dunes. */
const reliefSchema = z.object({
  heights: landGridSchema,
  vegetation: z.tuple([colorSchema, colorSchema]).readonly(),
  rock: colorSchema,
  cliffAngle: z.number(),
  treeDensity: z.number(),
  treeShape: z.enum(['round', 'conical']),
  treeLine: z.number().optional(),
  snowLine: z.number().optional(),
  isStratified: z.boolean().optional(),
  /** The height of the crags that are added to `heights`. At 0 the slopes are smooth. */
  roughness: z.number(),
  /** A patch of vines or tea, in rows along the contours. */
  vineyard: z.object({x: z.number(), z: z.number(), radius: z.number(), color: colorSchema}).optional(),
});
export type Relief = z.infer<typeof reliefSchema>;

/** A painted stripe on a road. */
const markingSchema = z.object({x: z.number(), z: z.number(), yaw: z.number(), type: z.enum(['dash', 'crossing'])});
export type Marking = z.infer<typeof markingSchema>;

export const groundSchema = z.object({
  plinthColor: colorSchema,
  slabs: z.array(slabSchema),
  markings: z.array(markingSchema),
  /** The distance to the waterline, negative in the water. Null for a town without water. */
  shoreDistances: landGridSchema.nullable(),
  /** Null where the land ends in a quay. */
  shore: shoreSchema.nullable(),
  relief: reliefSchema.nullable(),
});
export type Ground = z.infer<typeof groundSchema>;
