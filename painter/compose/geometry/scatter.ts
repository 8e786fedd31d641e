import {type Footprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {LAND} from '@veduta/painter/models/ground/dimensions';
import {type Point2, type Random, sampleRange} from '@veduta/painter/models/kit';

export const WHOLE_LAND: Footprint = {x: 0, z: 0, width: LAND.size, depth: LAND.size};

/** Calls `tryAdd` at random points of `area` until it has succeeded `count` times or has failed too often. */
export function scatterIn(random: Random, area: Footprint, count: number, tryAdd: (point: Point2) => boolean, attemptsPerItem = 24): void {
  let addedCount = 0;
  for (let attempt = 0; attempt < count * attemptsPerItem && addedCount < Math.round(count); attempt++) {
    if (tryAdd(toPlanPoint(area, random.nextBetween(-0.5, 0.5) * area.width, random.nextBetween(-0.5, 0.5) * area.depth))) addedCount++;
  }
}

/** Divides `area` into equal cells that are at least `cellWidth` by `cellDepth`, or into one if it is smaller. */
export function divideArea(area: Footprint, cellWidth: number, cellDepth: number): Footprint[] {
  const columnCount = Math.max(1, Math.floor(area.width / cellWidth));
  const rowCount = Math.max(1, Math.floor(area.depth / cellDepth));
  const [width, depth] = [area.width / columnCount, area.depth / rowCount];
  return sampleRange(columnCount * rowCount, (_fraction, index) => {
    const [x, z] = toPlanPoint(area, ((index % columnCount) + 0.5) * width - area.width / 2, (Math.floor(index / columnCount) + 0.5) * depth - area.depth / 2);
    return {x, z, width, depth, yaw: area.yaw};
  });
}
