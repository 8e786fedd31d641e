import {traceLines} from '@veduta/painter/compose/geometry/contours';
import {type Field, getDistance, intersectRounded} from '@veduta/painter/compose/geometry/fields';
import type {Polyline} from '@veduta/painter/compose/geometry/polylines';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import {SHORE_ROAD_DISTANCE} from '@veduta/painter/compose/plans/plan';
import {HALF_ROAD_WIDTH, type StreetConstraints} from '@veduta/painter/compose/streets/clipStreet';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import type {Point2} from '@veduta/painter/models/kit';

const BARRIER_DISTANCE = HALF_ROAD_WIDTH + 1.7;
const CURVE_RADIUS = 8;
/** A road that leaves the land squarely has about this many points within its own half width of the edge. */
const MAX_POINTS_AT_EDGE = 10;
/** A bend is too sharp if points that are this far apart along the road are much closer in a straight line. */
const HAIRPIN_LENGTH = 8;

function isDrivable(line: Polyline): boolean {
  const hasHairpin = line.slice(HAIRPIN_LENGTH).some((point, index) => getDistance(point, line[index]) < HAIRPIN_LENGTH * 0.7);
  return !hasHairpin && line.filter(point => getEdgeDistance(...point) < HALF_ROAD_WIDTH).length <= MAX_POINTS_AT_EDGE;
}

/** Finds a road that follows the shore and swings around whatever is in its way, for a plan whose own streets the landmarks have cut. */
export function findBypass({topography, barriers}: StreetConstraints, isInView: (point: Point2) => boolean): Polyline | undefined {
  const freeGround: Field = (x, z) => intersectRounded(SHORE_ROAD_DISTANCE - topography.water(x, z), BARRIER_DISTANCE - barriers(x, z), CURVE_RADIUS);
  return findMinBy(traceLines(freeGround, 0, 1).filter(isDrivable), line => -line.filter(isInView).length);
}
