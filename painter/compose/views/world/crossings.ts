import {type Field, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import type {Point2} from '@veduta/painter/models/kit';

const MAX_BANK_DISTANCE = 90;
const MIN_STEP = 0.5;
/** A bank has dry land at least this far behind the waterline. */
const MIN_BANK_DEPTH = 10;

interface Crossing {
  /** Midway between the banks. */
  point: Point2;
  yaw: number;
  length: number;
}

function findBankDistance(water: Field, [x, z]: Point2, yaw: number): number | undefined {
  const getShoreDistance = (distance: number): number => water(...toPlanPoint({x, z, yaw}, distance, 0));
  let distance = 0;
  while (distance < MAX_BANK_DISTANCE && getShoreDistance(distance) < 0) distance += Math.max(MIN_STEP, -getShoreDistance(distance));
  return distance < MAX_BANK_DISTANCE && getShoreDistance(distance + MIN_BANK_DEPTH) > MIN_BANK_DEPTH / 3 ? distance : undefined;
}

/** Returns the straight line at `yaw` that joins two banks through `point`, if `point` is in the water and both are within reach. */
export function findCrossing(water: Field, point: Point2, yaw: number): Crossing | undefined {
  if (water(...point) >= 0) return undefined;
  const [ahead, behind] = [yaw, yaw + 180].map(direction => findBankDistance(water, point, direction));
  if (ahead === undefined || behind === undefined) return undefined;
  return {point: toPlanPoint({x: point[0], z: point[1], yaw}, (ahead - behind) / 2, 0), yaw, length: ahead + behind};
}
