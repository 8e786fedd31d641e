import type {Biome} from '@veduta/painter/compose/town/climate';
import type {GroundPalette} from '@veduta/painter/models/houses/houseKit';
import {type Color, mixColors, scaleColor, SEASONAL_TINTS} from '@veduta/painter/models/kit';
import type {FoliageState} from '@veduta/painter/models/nature/trees';

export interface TownPalette extends GroundPalette {
  /** Kerbs, parapets and stairs. */
  trim: Color;
  /** Squares and garden paths. */
  plaza: Color;
  lawn: Color;
  /** Open country. */
  meadow: Color;
  sand: Color;
  water: Color;
}

const COLORS_BY_BIOME: Record<Biome, Pick<TownPalette, 'lawn' | 'meadow'>> = {
  rainforest: {lawn: 0x6cac4c, meadow: 0x68a64c},
  savanna: {lawn: 0x80ac50, meadow: 0x98a854},
  // A desert's gardens are raked gravel.
  desert: {lawn: 0xd4a474, meadow: 0xecc284},
  steppe: {lawn: 0x8ca854, meadow: 0xa4ac64},
  mediterranean: {lawn: 0x8cac54, meadow: 0x94a654},
  highland: {lawn: 0x7cac54, meadow: 0x8cac58},
  subtropical: {lawn: 0x7cac54, meadow: 0x80aa54},
  temperate: {lawn: 0x7ea456, meadow: 0x7aa058},
  boreal: {lawn: 0x80a85c, meadow: 0x7ca05c},
  tundra: {lawn: 0x94a468, meadow: 0x9ca070},
};

/** Towns without landmarks get one of these, so that neighbours with the same houses differ. */
export const PLINTH_COLORS: readonly Color[] = [0x27405f, 0x7a2028, 0x174a38, 0x14585c, 0x4a2430, 0x1f4690, 0x2c3240, 0x5a3420];

export function createPalette(ground: GroundPalette & Pick<TownPalette, 'water'>, biome: Biome, foliage: FoliageState): TownPalette {
  const {lawn, meadow} = COLORS_BY_BIOME[biome];
  const tint = SEASONAL_TINTS[biome === 'desert' ? 'summer' : foliage];
  return {
    ...ground,
    trim: mixColors(ground.wall, 0xfff4e0, 0.68),
    plaza: mixColors(scaleColor(ground.paving, 0.9), 0xd0a070, 0.35),
    lawn: mixColors(lawn, tint.color, tint.fraction * 0.7),
    meadow: mixColors(meadow, tint.color, tint.fraction),
    sand: biome === 'boreal' || biome === 'tundra' ? 0xb8b4a8 : 0xf3dfae,
  };
}
