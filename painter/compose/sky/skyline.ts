import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import type {House} from '@veduta/painter/compose/houses/packHouses';
import {getColumnAt} from '@veduta/painter/compose/sites/placement';
import {getEdgeDistance, LAND} from '@veduta/painter/models/ground/dimensions';
import {clamp} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** Returns the highest view y of the town within `halfWidth` of a view x. */
export type Skyline = (viewX: number, halfWidth: number) => number;

/** Allows for the trees that may stand anywhere on the land. */
const TREE_HEIGHT = 8;

export function measureSkyline({site, topography, projection}: LayoutBuilder, houses: readonly House[]): Skyline {
  const tops = new Float32Array(VIEW.width + 1);
  const toIndex = (viewX: number): number => clamp(Math.round(viewX - VIEW.left), 0, VIEW.width);

  function raiseSkyline(x: number, y: number, z: number, halfWidth: number): void {
    const viewX = projection.getViewX(x, z);
    for (let index = toIndex(viewX - halfWidth); index <= toIndex(viewX + halfWidth); index++) tops[index] = Math.max(tops[index], projection.getViewY(x, y, z));
  }

  for (let x = -LAND.size / 2; x < LAND.size / 2; x += 3) {
    for (let z = -LAND.size / 2; z < LAND.size / 2; z += 3) {
      if (getEdgeDistance(x, z) > 0) raiseSkyline(x, Math.max(topography.getLevel(x, z) + TREE_HEIGHT, topography.getReliefHeight(x, z)), z, 2);
    }
  }
  for (const {x, z, width, height} of houses) raiseSkyline(x, topography.getLevel(x, z) + height + 2, z, width * 0.7);
  tops.forEach((top, index) => (tops[index] = Math.max(top, ...site.placements.map(placement => getColumnAt(placement, index + VIEW.left)?.top ?? 0))));
  return (viewX, halfWidth) => Math.max(...tops.subarray(toIndex(viewX - halfWidth), toIndex(viewX + halfWidth) + 1));
}
