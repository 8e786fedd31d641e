import type {Town} from '@veduta/painter/compose/town/town';
import {mixColors, scaleColor, type Surface} from '@veduta/painter/models/kit';
import type {SlopeCover} from '@veduta/painter/models/world/worldSchema';

export const ASPHALT: Surface = {color: 0x6f7480, material: 'road'};
export const ROAD_PAINT: Surface = {color: 0xe8e4d8, material: 'road'};

/** The heights of flat ground covers. Where two overlap, the higher one shows. */
export const LIFTS = {field: 0.03, paving: 0.04, lawn: 0.06, plaza: 0.08, inlay: 0.09, road: 0.1, paint: 0.12} as const;

export type GroundSurfaces = Record<'paving' | 'plaza' | 'setts' | 'trim' | 'wall' | 'lawn' | 'country' | 'sand' | 'water', Surface>;

export function isArid({biome}: Town): boolean {
  return biome === 'desert';
}

export function createGroundSurfaces(town: Town): GroundSurfaces {
  const {paving, plaza, trim, wall, lawn, meadow, sand, water} = town.palette;
  return {
    paving: {color: paving, material: 'paving'},
    plaza: {color: plaza, material: town.isSettled ? 'paving' : 'sand'},
    setts: {color: mixColors(paving, 0x6c6068, 0.5), material: 'paving'},
    trim: {color: trim, material: 'stone'},
    wall: {color: wall, material: 'masonry'},
    lawn: isArid(town) ? {color: scaleColor(meadow, 0.94), material: 'sand'} : {color: scaleColor(lawn, 0.92), material: 'grass'},
    country: {color: meadow, material: isArid(town) ? 'sand' : 'grass'},
    sand: {color: sand, material: 'sand'},
    water: {color: water, material: 'water'},
  };
}

export function createSlopeCover(town: Town): SlopeCover {
  const {meadow} = town.palette;
  if (isArid(town)) return {vegetation: [scaleColor(meadow, 0.88), meadow], material: 'sand', rock: 0xb87850};
  return {vegetation: [mixColors(meadow, 0x2c5838, 0.55), scaleColor(meadow, 0.92)], material: 'grass', rock: 0x8c8480};
}
