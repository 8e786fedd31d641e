import {type Field, type Footprint, getDistance} from '@veduta/painter/compose/geometry/fields';
import {findRuns, getTangent, type Polyline, resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import type {Topography} from '@veduta/painter/compose/terrain/topography';
import {getEdgeDistance, ROAD} from '@veduta/painter/models/ground/dimensions';
import type {Point2} from '@veduta/painter/models/kit';

/** What decides where a street can run. */
export interface StreetConstraints {
  topography: Topography;
  /** The distance from landmarks, terraces and relief. */
  barriers: Field;
  /** Negative along the deck of a landmark bridge. */
  decks: Field;
  canBridge: boolean;
}

/** How a street ends: at the land's edge, in a tunnel, or where it must meet another street. */
export type StreetEnd = 'edge' | 'tunnel' | 'open';

export const HALF_ROAD_WIDTH = ROAD.width / 2;
export const TUNNEL = {width: 6.2, height: 4.1, depth: 6} as const satisfies Partial<Footprint> & {height: number};

const VERGE_WIDTH = 0.7;
const MAX_BRIDGE_LENGTH = 28;

function isOverWater({water}: Topography, [x, z]: Point2): boolean {
  return water(x, z) < HALF_ROAD_WIDTH + VERGE_WIDTH;
}

/** A bridge is straight, short, clear of the land's edge, and nearly square to the banks. */
function isBridgeable(crossing: Polyline, {water}: Topography): boolean {
  const length = crossing.length - 1;
  const halfWaterWidth = -Math.min(...crossing.map(point => water(...point)));
  const isStraight = getDistance(crossing[0], crossing[length]) > length * 0.97;
  const isSquare = length < 2.2 * (halfWaterWidth + HALF_ROAD_WIDTH + VERGE_WIDTH);
  return isStraight && isSquare && halfWaterWidth > 3 && length <= MAX_BRIDGE_LENGTH && crossing.every(point => getEdgeDistance(...point) > 4);
}

/** Classifies the end of a street at its last point. */
export function classifyEnd(points: Polyline, {getLevel, getReliefHeight}: Topography): StreetEnd {
  const [x, z] = points[points.length - 1];
  if (getEdgeDistance(x, z) < 1.2) return 'edge';
  const [aheadX, aheadZ] = getTangent(points, points.length - 1);
  const isCovered = [-2, 2].every(side => {
    const probe: Point2 = [x + aheadX * 8 - aheadZ * side, z + aheadZ * 8 + aheadX * side];
    return getEdgeDistance(...probe) > 2 && getLevel(...probe) + getReliefHeight(...probe) > 2.5;
  });
  return isCovered ? 'tunnel' : 'open';
}

/** Returns the stretches of `line` that a street can follow, with points one unit apart. */
export function clipStreet(line: Polyline, {topography, barriers, decks, canBridge}: StreetConstraints): Point2[][] {
  const points = resamplePolyline(line, 1);
  const states = points.map(point => {
    if (getEdgeDistance(point[0], point[1]) < 0) return 'blocked';
    if (decks(point[0], point[1]) < 0) return 'clear';
    if (barriers(point[0], point[1]) < HALF_ROAD_WIDTH + VERGE_WIDTH) return 'blocked';
    return isOverWater(topography, point) ? 'wet' : 'clear';
  });
  for (const {first, last} of findRuns(states, state => state === 'wet')) {
    const joinsBanks = states[first - 1] === 'clear' && states[last + 1] === 'clear';
    if (canBridge && joinsBanks && isBridgeable(points.slice(first, last + 1), topography)) states.fill('clear', first, last + 1);
  }
  return findRuns(states, state => state === 'clear')
    .map(({first, last}) => points.slice(first, last + 1))
    .filter(stretch => stretch.length > 4);
}
