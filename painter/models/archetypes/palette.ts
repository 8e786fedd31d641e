import {type ArchShape, type Color, scaleColor, type Surface} from '@veduta/painter/models/kit';
import {BRONZE, DARK_IRON, GOLD, GRANITE, GREEN_COPPER, LAWN, POOL_WATER, STEEL, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts';

export interface PaletteSpec {
  wall: Color;
  /** The default is lead gray. */
  roof?: Color;
  /** Cornices, frames and columns. The default is a lighter shade of `wall`. */
  trim?: Color;
  /** The second color of patterns, and the color of `neon`. The default is `roof`. */
  accent?: Color;
  glass?: Color;
  /** Of the walls. The default is `stone`. */
  material?: 'stone' | 'brick' | 'plaster' | 'wood' | 'concrete' | 'metal' | 'gloss';
  /** The head of every arched opening. The default is `round`. */
  arch?: ArchShape;
}

const LEAD: Color = 0x8c98a8;
const BLUE_GLASS: Color = 0x5c8cb8;

const COMMON_SURFACES = {
  gold: GOLD,
  bronze: BRONZE,
  copper: GREEN_COPPER,
  steel: STEEL,
  white: WHITE_PAINT,
  dark: DARK_IRON,
  wood: TIMBER,
  granite: GRANITE,
  lawn: LAWN,
  water: POOL_WATER,
};

type ColorRole = 'wall' | 'roof' | 'trim' | 'accent' | 'glass' | 'neon' | keyof typeof COMMON_SURFACES;

/** A role of the palette, or any color. */
export type ColorReference = ColorRole | Color;

export type Palette = Record<ColorRole, Surface> & {arch: ArchShape};

export function createPalette({wall, roof = LEAD, trim = scaleColor(wall, 1.1), accent = roof, glass = BLUE_GLASS, material = 'stone', arch = 'round'}: PaletteSpec): Palette {
  return {
    ...COMMON_SURFACES,
    wall: {color: wall, material},
    roof: {color: roof, material: 'roof'},
    trim: {color: trim, material: material === 'brick' ? 'stone' : material},
    accent: {color: accent, material: 'plaster'},
    glass: {color: glass, material: 'curtainWall'},
    neon: {color: accent, material: 'neon', emission: 0.9},
    arch,
  };
}

/** A plain color takes the material of `defaultRole`. */
export function getSurface(palette: Palette, reference: ColorReference | undefined, defaultRole: ColorRole): Surface {
  return typeof reference === 'number' ? {...palette[defaultRole], color: reference} : palette[reference ?? defaultRole];
}

/** Returns `palette` with `reference` in place of `role`. */
export function overrideRole(palette: Palette, role: ColorRole, reference: ColorReference | undefined): Palette {
  return {...palette, [role]: getSurface(palette, reference, role)};
}

export function isMasonry({material}: Surface): boolean {
  return material === 'stone' || material === 'brick' || material === 'plaster';
}
