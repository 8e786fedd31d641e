import {getEdgeDistance, LAND, WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import type {Ground} from '@veduta/painter/models/ground/groundSchema';
import {clampToLand} from '@veduta/painter/models/ground/heightSurface';
import {sampleLandGrid} from '@veduta/painter/models/ground/landGrid';
import type {Surroundings} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import {clamp, getCosine, interpolate, type Point2, sampleFractalNoise} from '@veduta/painter/models/kit';

/** The surroundings lie this far below the land and its water, which therefore cover them where both exist. */
export const SURROUNDINGS_DROP = 0.012;

const MEANDER_DEGREES_PER_UNIT = 5;
const MIN_BANK_WIDTH = 2;
const HILLSIDE_SLOPES = {min: 0.7, max: 1.7};

export type OuterShores = Pick<Surroundings, 'meander' | 'isIsland'>;

/** Returns the sideways shift of a shore or road that has run out to `coordinate` along the x or z axis. It is 0 on the land. */
export function getMeanderShift(meander: number, coordinate: number): number {
  const overshoot = Math.max(0, Math.abs(coordinate) - LAND.size / 2);
  return (Math.sign(coordinate) * meander * (1 - getCosine(overshoot * MEANDER_DEGREES_PER_UNIT))) / 2;
}

function getBankHeight({shoreDistances, shore}: Ground, {meander, isIsland}: OuterShores, [x, z]: Point2): number {
  if (isIsland) return 2 * WATER_LEVEL;
  if (!shoreDistances) return 0;
  const shoreDistance = sampleLandGrid(shoreDistances, x - getMeanderShift(meander, z), z - getMeanderShift(meander, x));
  return interpolate(WATER_LEVEL, 0, clamp(shoreDistance / ((shore?.width ?? 0) + MIN_BANK_WIDTH), -1, 1));
}

function getHillsideHeight({relief}: Ground, [x, z]: Point2): number {
  if (!relief) return 0;
  const slope = interpolate(HILLSIDE_SLOPES.min, HILLSIDE_SLOPES.max, sampleFractalNoise(x / 9, z / 9));
  return Math.max(0, sampleLandGrid(relief.heights, ...clampToLand(x, z)) - Math.abs(getEdgeDistance(x, z)) * slope);
}

/** Continues the land's shores and relief beyond its outline. The result is 0 on level ground, and below WATER_LEVEL in water. */
export function getOuterHeight(ground: Ground, shores: OuterShores, point: Point2): number {
  return getBankHeight(ground, shores, point) + getHillsideHeight(ground, point);
}
