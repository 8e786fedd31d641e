import {type Footprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {getLot, getMainKit, type Lot} from '@veduta/painter/compose/views/scenery/houses';
import {SIDES} from '@veduta/painter/compose/views/variation';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {type Point2, type Range, sampleRange, toDegrees} from '@veduta/painter/models/kit';

const HOUSES_PER_BLOCK_SIDE = 4;
/** Streets bend once over about this distance. */
const BEND_LENGTH = 90;

/** One block with half of the streets around it. `width` and `depth` are those of the built part. */
export interface GridCell extends Required<Omit<Footprint, 'cornerRadius'>> {
  streetWidth: number;
  /** Converts from the cell's own frame, following the grid's bends. */
  toPoint: (localX: number, localZ: number) => Point2;
}

export interface StreetGrid {
  yaw: number;
  /** How far the streets stray from straight lines, in scene units. */
  bend: number;
  /** The cells lie between these distances from the camera. */
  distances: Range;
}

/** Returns the cells of a street grid that show in the frame, from near to far. */
export function listGridCells(builder: WorldBuilder, {yaw, bend, distances}: StreetGrid): GridCell[] {
  const {town, shot} = builder;
  const lot = getLot(getMainKit(town));
  const streetWidth = town.size === 'city' ? 8.5 : 10.5;
  const [width, depth] = [lot.width * HOUSES_PER_BLOCK_SIDE, lot.depth * 2 + lot.width];
  const reach = Math.ceil((distances[1] * 1.15) / (depth + streetWidth)) + 2;
  const toGridPoint = (x: number, z: number): Point2 => toPlanPoint({x: 0, z: 0, yaw}, x + bend * Math.sin(z / BEND_LENGTH), z + bend * Math.sin(x / BEND_LENGTH));
  const cells: GridCell[] = [];
  for (let column = -reach; column <= reach; column++) {
    for (let row = -reach; row <= reach; row++) {
      const [gridX, gridZ] = [column * (width + streetWidth), row * (depth + streetWidth)];
      const [x, z] = toGridPoint(gridX, gridZ);
      if (-z < distances[0] || -z > distances[1] || z - width / 2 < shot.area.farZ || !builder.isInFrame([x, z], width)) continue;
      const cellYaw = yaw - toDegrees(Math.atan((bend / BEND_LENGTH) * Math.cos(gridX / BEND_LENGTH)));
      cells.push({x, z, width, depth, yaw: cellYaw, streetWidth, toPoint: (localX, localZ) => toGridPoint(gridX + localX, gridZ + localZ)});
    }
  }
  return cells.sort((first, second) => second.z - first.z);
}

/** Returns the position and the yaw of each house around a cell's courtyard. */
export function listHouseSites({width, depth, yaw, toPoint}: GridCell, lot: Lot): {point: Point2; yaw: number}[] {
  return SIDES.flatMap(side => [
    ...sampleRange(HOUSES_PER_BLOCK_SIDE, fraction => ({point: toPoint((fraction - 0.5) * (width - lot.width), (side * (depth - lot.depth)) / 2), yaw})),
    {point: toPoint((side * (width - lot.depth)) / 2, 0), yaw: yaw + side * 90},
  ]);
}
