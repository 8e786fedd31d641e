import {getHeading, getTangent} from '@veduta/painter/compose/geometry/polylines';
import {countSegmentsAt, type StreetSegment} from '@veduta/painter/compose/streets/streetGraph';
import type {StreetNetwork} from '@veduta/painter/compose/streets/streetNetwork';
import {ROAD} from '@veduta/painter/models/ground/dimensions';
import type {Marking} from '@veduta/painter/models/ground/groundSchema';

/** In points of a segment, which are one unit apart. */
const CROSSING_SETBACK = 4;
const DASH_SETBACK = 7;
const DASH_SPACING = 3;

function listSegmentMarkings({points, start, end}: StreetSegment, segments: readonly StreetSegment[]): Marking[] {
  const [startsAtJunction, endsAtJunction] = [start, end].map(node => countSegmentsAt(segments, node) > 2);
  const lastIndex = points.length - 1;
  return points.flatMap(([x, z], index): Marking[] => {
    const yaw = getHeading(getTangent(points, index));
    const junctionDistance = Math.min(startsAtJunction ? index : Infinity, endsAtJunction ? lastIndex - index : Infinity);
    if (Math.min(index, lastIndex - index) < 2) return [];
    if (junctionDistance === CROSSING_SETBACK) return [{x, z, yaw, type: 'crossing'}];
    return junctionDistance >= DASH_SETBACK && index % DASH_SPACING === 0 ? [{x, z, yaw, type: 'dash'}] : [];
  });
}

/** Centre lines, and pedestrian crossings at junctions. Bridges stay unmarked. */
export function listMarkings({segments, getHeight}: StreetNetwork): Marking[] {
  return segments.flatMap(segment => listSegmentMarkings(segment, segments)).filter(({x, z}) => getHeight(x, z) === ROAD.top);
}
