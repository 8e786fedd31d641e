import {type Color, scaleColor} from '@veduta/painter/models/kit/color';

/** What a surface is made of. Each style decides how a material looks in each weather. */
export const MATERIALS = [
  /** Plain matte. */
  'plaster',
  'stone',
  'brick',
  'concrete',
  'wood',
  /** Slate, zinc, lead or copper sheet. */
  'roof',
  /** Clay roof tiles. */
  'tile',
  'metal',
  'gold',
  /** Car paint and glazed ceramic. */
  'gloss',
  'fabric',
  /** Glass that is lit from inside. The higher its emission, the earlier in the evening; never at 0. */
  'window',
  /** Glass that mirrors the sky, lit like `window`. */
  'curtainWall',
  'lamp',
  /** Glows in its own colour after dark, in proportion to its emission. */
  'neon',
  'foliage',
  'grass',
  'soil',
  'sand',
  'rock',
  'snow',
  'ice',
  /** The scene's river, lake or sea. */
  'water',
  /** Water at any other level, such as a fountain's. */
  'pool',
  'road',
  'paving',
  /** The coursed walls of quays and terraces. */
  'masonry',
  'plinth',
  /** Receives no shadow. */
  'paper',
  /** Clouds and smoke. */
  'cloud',
] as const;
export type Material = (typeof MATERIALS)[number];

/** Ids start at 1, so that 0 can mean the sky in a G-buffer. */
export const MATERIAL_IDS = Object.fromEntries(MATERIALS.map((material, index) => [material, index + 1])) as Record<Material, number>;

/** The materials that a landmark's floodlight falls on. Its gardens, glass and lamps keep their own light. */
export const FLOODLIT_MATERIALS: ReadonlySet<Material> = new Set(['plaster', 'stone', 'brick', 'concrete', 'wood', 'roof', 'tile', 'metal', 'gold', 'gloss', 'fabric', 'masonry']);

export interface Surface {
  color: Color;
  material: Material;
  /** From 0 to 1, for `window`, `curtainWall`, `lamp` and `neon`. */
  emission?: number;
  /** Replaces the model's floodlight on this surface. */
  floodlight?: Color;
}

/** Returns `surface` darkened by a `factor` below 1 or lightened by one above. */
export function shadeSurface(surface: Surface, factor: number): Surface {
  return {...surface, color: scaleColor(surface.color, factor)};
}
