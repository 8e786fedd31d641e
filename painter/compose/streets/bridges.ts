import {type Footprint, getDistance, getRectangleGap} from '@veduta/painter/compose/geometry/fields';
import {findRuns, getHeading, getTangent, mixPoints, type Polyline, resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import type {StreetConstraints} from '@veduta/painter/compose/streets/clipStreet';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import type {Point2} from '@veduta/painter/models/kit';

const FOOTBRIDGE_WIDTH = 3.6;
/** A bridge rests this far on each bank. */
const ABUTMENT_LENGTH = 1.2;

/** An ordinary bridge, as long as its `width`. */
export type Bridge = Required<Omit<Footprint, 'cornerRadius'>>;

export function createBridge(start: Point2, end: Point2, deckWidth: number): Bridge {
  const [x, z] = mixPoints(start, end, 0.5);
  return {x, z, width: getDistance(start, end), depth: deckWidth, yaw: getHeading(getTangent([start, end], 0))};
}

/** Returns the shortest bridge on any of `lines` that joins two free banks. */
export function findFootbridge(lines: readonly Polyline[], {topography, barriers}: StreetConstraints, roadBridges: readonly Footprint[]): Bridge | undefined {
  const candidates = lines.flatMap(line => {
    const points = resamplePolyline(line, 0.5);
    return findRuns(points, point => topography.water(...point) < ABUTMENT_LENGTH)
      .filter(({first, last}) => first > 0 && [points[first], points[last]].every(end => barriers(...end) > 0 && getEdgeDistance(...end) > FOOTBRIDGE_WIDTH))
      .map(({first, last}) => createBridge(points[first], points[last], FOOTBRIDGE_WIDTH));
  });
  const unobstructed = candidates.filter(bridge => roadBridges.every(other => getRectangleGap(bridge, other) > 1));
  return findMinBy(unobstructed, ({width}) => width);
}
