import {z} from 'zod';

import {sceneCropsSchema} from '@veduta/domain/framing';
import {sceneEventSchema, viewSchema} from '@veduta/domain/sceneOptions';
import {groundSchema} from '@veduta/painter/models/ground/groundSchema';
import {surroundingsSchema} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import {environmentSchema} from '@veduta/painter/models/kit';
import {foreshorteningSchema} from '@veduta/painter/models/paper/foreshorten';
import {rowsSchema} from '@veduta/painter/models/paper/rowsSchema';
import {appearanceSchema} from '@veduta/painter/models/scene/appearance';
import {cameraSchema} from '@veduta/painter/models/scene/camera';
import {modelReferenceSchema} from '@veduta/painter/models/scene/modelReference';
import {worldSchema} from '@veduta/painter/models/world/worldSchema';

/** Every mover returns to its start after this time. */
export const LOOP_DURATION_SECONDS = 6;

const STAGINGS = ['diorama', 'rows', 'world'] as const;

/** What the land stands on. */
export const BASES = ['plinth', 'island', 'landscape', 'none'] as const;
export type Base = (typeof BASES)[number];

const pointSchema = z.tuple([z.number(), z.number(), z.number()]).readonly();

const layoutObjectSchema = z.object({
  model: modelReferenceSchema,
  seed: z.int(),
  x: z.number(),
  y: z.number(),
  z: z.number(),
  yaw: z.number(),
  pitch: z.number().optional(),
  scale: z.union([z.number().positive(), pointSchema]),
  /** Only in rows. */
  foreshortening: foreshorteningSchema.optional(),
});
export type LayoutObject = z.infer<typeof layoutObjectSchema>;

/** Equal copies spaced evenly along a path. In one loop each advances to the position of the next. */
const pathMotionSchema = z.object({
  type: z.literal('path'),
  points: z.array(pointSchema).min(2),
  isClosed: z.boolean(),
  copyCount: z.int().positive(),
  /** The first copy's position at phase 0, as a fraction of the spacing. */
  offset: z.number(),
  gait: z.enum(['roll', 'walk', 'sail', 'fly', 'drift']),
});
export type PathMotion = z.infer<typeof pathMotionSchema>;

/** Oscillation about a fixed pose: a moored boat, a balloon. */
const swayMotionSchema = z.object({
  type: z.literal('sway'),
  position: pointSchema,
  yaw: z.number(),
  /** The amplitude along each scene axis. */
  drift: pointSchema,
  /** The amplitude of its rocking, in degrees. */
  tilt: z.number(),
  /** A phase shift from 0 to 1. */
  offset: z.number(),
});
export type SwayMotion = z.infer<typeof swayMotionSchema>;

/** Rotation about the model's z axis: a windmill's sails. `angle` is the turn per loop, which must map the model onto itself. */
const spinMotionSchema = z.object({type: z.literal('spin'), position: pointSchema, yaw: z.number(), angle: z.number()});
export type SpinMotion = z.infer<typeof spinMotionSchema>;

/** Tilting and sliding in the picture plane, like a flat figure on a rod. Angles are in degrees. */
const rockMotionSchema = z.object({
  type: z.literal('rock'),
  position: pointSchema,
  yaw: z.number(),
  /** The tilt that it swings about. */
  lean: z.number(),
  swing: z.number(),
  /** The amplitudes along x and y. */
  drift: z.tuple([z.number(), z.number()]).readonly(),
  /** Per loop. */
  cycleCount: z.int().positive(),
  /** A phase shift, in cycles. */
  offset: z.number(),
});
export type RockMotion = z.infer<typeof rockMotionSchema>;

const moverSchema = z.object({
  model: modelReferenceSchema,
  seed: z.int(),
  scale: z.number().positive(),
  motion: z.discriminatedUnion('type', [pathMotionSchema, swayMotionSchema, spinMotionSchema, rockMotionSchema]),
});
export type Mover = z.infer<typeof moverSchema>;

export const CLOUD_HEIGHT_PER_WIDTH = 0.4;

/** In view coordinates. `x` is the cloud's center and `y` its flat base. */
const cloudSchema = z.object({x: z.number(), y: z.number(), width: z.number().positive(), height: z.number().positive().optional(), seed: z.int()});
export type Cloud = z.infer<typeof cloudSchema>;

/** The clouds of a photographed sky, from far to near, under a sheet of high cloud. */
const cloudscapeSchema = z.object({clouds: z.array(cloudSchema), highClouds: z.literal('cirrus').nullable()});
export type Cloudscape = z.infer<typeof cloudscapeSchema>;

const skySchema = z.object({
  /** The color of the floor under Miniature's plinth, which fades into the sky. A version 1 layout has none. */
  floorColor: z.int().optional(),
  clouds: z.array(cloudSchema),
  /** Miniature shows these in place of `clouds` outdoors, and behind them under glass or on a tabletop. */
  cloudscape: cloudscapeSchema.optional(),
  /** A clear position for the sun or the moon, in view coordinates. The style decides whether either shows. */
  disc: z.object({x: z.number(), y: z.number()}),
  /** Turns the light to this azimuth, in degrees like the camera's. Without it, each time of day has its own. */
  lightAzimuth: z.number().optional(),
});
export type Sky = z.infer<typeof skySchema>;

/** In a video, the drawn frame grows to `maxScale` about a fixed point and shrinks back. `x` and `y` are in view coordinates. */
const loopZoomSchema = z.object({x: z.number(), y: z.number(), maxScale: z.number().min(1)});
export type LoopZoom = z.infer<typeof loopZoomSchema>;

/** All that the page needs to draw a picture. It is stored with its scene, so that a video can show the same one. */
export const layoutSchema = appearanceSchema.extend({
  version: z.literal(2),
  view: viewSchema,
  crops: sceneCropsSchema,
  /** Gives the scene its title. The page does not read it. */
  event: sceneEventSchema.nullish(),
  staging: z.enum(STAGINGS),
  camera: cameraSchema,
  loopZoom: loopZoomSchema.nullable(),
  base: z.enum(BASES),
  /** The local time in hours, for clock faces. */
  clockHour: z.number(),
  environment: environmentSchema,
  wind: z.object({yaw: z.number(), strength: z.number()}),
  /** How many chimneys smoke, at most. */
  smokeCount: z.int().nonnegative(),
  ground: groundSchema,
  /** Present when `base` is `landscape`. */
  surroundings: surroundingsSchema.optional(),
  /** Present when `staging` is `rows`. */
  rows: rowsSchema.optional(),
  /** Present when `staging` is `world`. */
  world: worldSchema.optional(),
  objects: z.array(layoutObjectSchema),
  movers: z.array(moverSchema),
  sky: skySchema,
});
export type Layout = z.infer<typeof layoutSchema>;
