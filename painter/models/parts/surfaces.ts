import {type Color, Random, scaleColor, type Surface} from '@veduta/painter/models/kit';

export const LIMESTONE: Surface = {color: 0xefdcb8, material: 'stone'};
export const PALE_STONE: Surface = {color: 0xf9ecd2, material: 'stone'};
export const MARBLE: Surface = {color: 0xf7f3ea, material: 'stone'};
export const GRANITE: Surface = {color: 0xb8b2aa, material: 'stone'};
export const RED_BRICK: Surface = {color: 0xb85c44, material: 'brick'};
export const CONCRETE: Surface = {color: 0xd8d4cc, material: 'concrete'};
export const WHITE_PAINT: Surface = {color: 0xfaf5ea, material: 'plaster'};
export const TIMBER: Surface = {color: 0xa9784c, material: 'wood'};

export const SLATE: Surface = {color: 0x566a8a, material: 'roof'};
export const GREEN_COPPER: Surface = {color: 0x62b09c, material: 'roof'};
export const TERRACOTTA: Surface = {color: 0xd06c44, material: 'tile'};

export const GOLD: Surface = {color: 0xf0bd45, material: 'gold'};
export const BRONZE: Surface = {color: 0x6a6248, material: 'roof'};
export const STEEL: Surface = {color: 0xc8d0d8, material: 'metal'};
export const DARK_IRON: Surface = {color: 0x343c4c, material: 'plaster', floodlight: 0};

export const ASPHALT: Surface = {color: 0x7c8190, material: 'road'};
export const FLAGSTONES: Surface = {color: 0xdccdb6, material: 'paving'};
export const LAWN: Surface = {color: 0x88ac58, material: 'grass'};
export const POOL_WATER: Surface = {color: 0x62cbd6, material: 'pool'};

/** The dark inside of a doorway, belfry or niche. */
export const DARK_OPENING: Surface = {color: 0x4a4452, material: 'plaster', floodlight: 0};
/** Glass that is lit on every evening. */
export const LIT_GLASS: Surface = {color: 0x44607f, material: 'window', emission: 0.9};
export const LAMP_GLASS: Surface = {color: 0xffe9bd, material: 'lamp', emission: 1};

const WINDOW_BLUE: Color = 0x44607f;

export interface GlassOptions {
  color?: Color;
  material?: 'window' | 'curtainWall';
  /** The chance that a pane is lit after dark. */
  litFraction?: number;
}

/** Returns the glass of one pane, with its own tint and its own hour for lighting up. */
export function pickGlass(random: Random, {color = WINDOW_BLUE, material = 'window', litFraction = 0.58}: GlassOptions = {}): Surface {
  const tintRange = material === 'window' ? 0.2 : 0.06;
  const emission = random.nextBetween(0.35, 1);
  return {color: scaleColor(color, 1 + random.nextBetween(-tintRange, tintRange)), material, emission: random.nextBoolean(litFraction) ? emission : 0};
}
