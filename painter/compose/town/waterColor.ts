import type {Biome} from '@veduta/painter/compose/town/climate';
import {type Color, hashSeed, mixColors, Random} from '@veduta/painter/models/kit';

type WaterClimate = 'tropical' | 'dry' | 'temperate' | 'cold';
type WaterBody = 'sea' | 'lake' | 'river';

const WATER_CLIMATES: Record<Biome, WaterClimate> = {
  rainforest: 'tropical',
  savanna: 'tropical',
  subtropical: 'dry',
  desert: 'tropical',
  steppe: 'dry',
  mediterranean: 'dry',
  highland: 'cold',
  temperate: 'temperate',
  boreal: 'cold',
  tundra: 'cold',
};

/** Each town's water lies between two colors. Rivers carry silt, and only warm seas are turquoise. */
const WATER_COLORS: Record<WaterBody, Record<WaterClimate, readonly [Color, Color]>> = {
  sea: {tropical: [0x24c4bc, 0x1cb0cc], dry: [0x1c98cc, 0x2480c4], temperate: [0x34849c, 0x3878a4], cold: [0x2c6c90, 0x245c84]},
  lake: {tropical: [0x3c9c94, 0x3890a8], dry: [0x3494b4, 0x3888b8], temperate: [0x2c88b8, 0x3494b0], cold: [0x2c709c, 0x2c8c9c]},
  river: {tropical: [0x88945c, 0x5c9478], dry: [0x549c84, 0x4890a0], temperate: [0x548c7c, 0x448890], cold: [0x3c7484, 0x44909c]},
};

/** Returns the color of a town's water, before the sky is mirrored in it. */
export function chooseWaterColor(placeId: string, terrain: {coast: boolean; lake: boolean}, biome: Biome): Color {
  const inlandBody = terrain.lake ? 'lake' : 'river';
  const colors = WATER_COLORS[terrain.coast ? 'sea' : inlandBody][WATER_CLIMATES[biome]];
  return mixColors(...colors, new Random(hashSeed(placeId, 'water')).nextFloat());
}
