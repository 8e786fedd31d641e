import {z} from 'zod';

import {NEIGHBORHOOD_CHARACTERS} from '@veduta/domain/brief';
import {type Color, mixColors} from '@veduta/painter/models/kit/color';
import type {Surface} from '@veduta/painter/models/kit/materials';

export const FOLIAGE_STATES = ['spring', 'summer', 'autumn', 'bare'] as const;
export type FoliageState = (typeof FOLIAGE_STATES)[number];

export const OUTFITS = ['summer', 'mild', 'robes', 'rain', 'winter'] as const;
export type Outfit = (typeof OUTFITS)[number];

export const TOWER_STYLES = ['american', 'estate', 'chinese', 'tropical', 'panel', 'desert'] as const;
export type TowerStyle = (typeof TOWER_STYLES)[number];

export const SIGN_SCRIPTS = ['kana', 'hangul', 'hanzi'] as const;
export type SignScript = (typeof SIGN_SCRIPTS)[number];

/** What all models of one scene adapt to. Compose chooses it, and the layout stores it. */
export const environmentSchema = z.object({
  /** Of the trees, lawns and hills that belong to landmarks and houses. */
  foliage: z.enum(FOLIAGE_STATES),
  /** Turns their lawns into sand. */
  isArid: z.boolean(),
  /** The thickness of the snow on a level surface, in scene units. */
  snowDepth: z.number().nonnegative(),
  outfit: z.enum(OUTFITS),
  /** Selects the shop fronts and street lamps near the camera. */
  character: z.enum(NEIGHBORHOOD_CHARACTERS).nullable(),
  /** What the strokes of neon signs resemble. Without it they are Latin capitals. */
  signScript: z.enum(SIGN_SCRIPTS).optional(),
  /** The region's high-rises. Without it they are an international mix. */
  towerStyle: z.enum(TOWER_STYLES).optional(),
  /** Selects the wall and roof that most of a town's houses share. Without it each house picks its own. */
  paletteSeed: z.int().optional(),
});
export type Environment = z.infer<typeof environmentSchema>;

export const DEFAULT_ENVIRONMENT: Environment = {foliage: 'summer', isArid: false, snowDepth: 0, outfit: 'mild', character: null};

/** The color that grass fades towards in each season, and how far. */
export const SEASONAL_TINTS: Record<FoliageState, {color: Color; fraction: number}> = {
  spring: {color: 0x94c060, fraction: 0.3},
  summer: {color: 0, fraction: 0},
  autumn: {color: 0xbca04c, fraction: 0.55},
  bare: {color: 0xb0a484, fraction: 0.7},
};

const DESERT_SAND: Color = 0xe4c494;
const SAND_FRACTION = 0.92;

/** Gives a building's grass the season's color, or turns it into sand in a desert. A floodlit pitch is tended all year. */
export function adaptGrass(surface: Surface, {foliage, isArid}: Environment): Surface {
  if (surface.material !== 'grass' || surface.floodlight) return surface;
  if (isArid) return {color: mixColors(surface.color, DESERT_SAND, SAND_FRACTION), material: 'sand'};
  const {color, fraction} = SEASONAL_TINTS[foliage];
  return {...surface, color: mixColors(surface.color, color, fraction)};
}
