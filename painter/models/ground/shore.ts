import {LAND, WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import type {Shore} from '@veduta/painter/models/ground/groundSchema';
import {addHeightSurface} from '@veduta/painter/models/ground/heightSurface';
import {sampleLandGrid} from '@veduta/painter/models/ground/landGrid';
import {type Builder, interpolate, scaleColor, smoothStep} from '@veduta/painter/models/kit';

/** The shore meets the land at a low step. */
const SHORE_TOP = -0.35;

/** Returns the height of a shore at `shoreDistance` inland from the waterline. */
export function getShoreHeight(shoreWidth: number, shoreDistance: number): number {
  return interpolate(WATER_LEVEL, SHORE_TOP, Math.min(1.1, shoreDistance / shoreWidth));
}

export function addShore(builder: Builder, {surface, width}: Shore, shoreDistances: readonly number[]): void {
  const getDistance = (x: number, z: number): number => sampleLandGrid(shoreDistances, x, z);
  addHeightSurface(builder, {
    surface,
    cutSurface: surface,
    bottom: LAND.bottom,
    cellSize: 1,
    isCovered: (x, z) => getDistance(x, z) > -1.4 && getDistance(x, z) < width + 1.2,
    getHeight: (x, z) => getShoreHeight(width, getDistance(x, z)),
    // It is darker where the water wets it.
    getColor: ([x, , z]) => scaleColor(surface.color, interpolate(0.84, 1, smoothStep(0.4, 1.8, getDistance(x, z)))),
  });
}
