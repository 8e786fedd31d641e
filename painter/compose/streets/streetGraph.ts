import {getDistance} from '@veduta/painter/compose/geometry/fields';
import {findRuns, type Polyline} from '@veduta/painter/compose/geometry/polylines';
import {classifyEnd, type StreetEnd} from '@veduta/painter/compose/streets/clipStreet';
import type {Topography} from '@veduta/painter/compose/terrain/topography';
import type {Point2} from '@veduta/painter/models/kit';

export interface StreetNode {
  position: Point2;
  type: StreetEnd;
}

/** The part of a street between two nodes, with points about one unit apart. */
export interface StreetSegment {
  points: Polyline;
  start: StreetNode;
  end: StreetNode;
}

const JUNCTION_DISTANCE = 1.3;
const NODE_RADIUS = 3;

export function reverseSegment({points, start, end}: StreetSegment): StreetSegment {
  return {points: points.toReversed(), start: end, end: start};
}

export function countSegmentsAt(segments: readonly StreetSegment[], node: StreetNode): number {
  return segments.filter(({start}) => start === node).length + segments.filter(({end}) => end === node).length;
}

function splitAtJunctions(street: Polyline, otherPoints: readonly Point2[]): Polyline[] {
  const isAtJunction = (point: Point2): boolean => otherPoints.some(other => Math.abs(other[0] - point[0]) < JUNCTION_DISTANCE && getDistance(point, other) < JUNCTION_DISTANCE);
  const stops = [0, ...findRuns(street, isAtJunction).map(({first, last}) => Math.round((first + last) / 2)), street.length - 1];
  return stops
    .slice(1)
    .map((stop, index) => street.slice(stops[index], stop + 1))
    .filter(points => points.length > NODE_RADIUS);
}

/** Removes dead ends, and then the dead ends that this creates. */
function removeDeadEnds(segments: StreetSegment[], isProtected: (segment: StreetSegment) => boolean): StreetSegment[] {
  const isDeadEnd = (node: StreetNode): boolean => node.type === 'open' && countSegmentsAt(segments, node) < 2;
  const kept = segments.filter(segment => isProtected(segment) || (!isDeadEnd(segment.start) && !isDeadEnd(segment.end)));
  return kept.length === segments.length ? kept : removeDeadEnds(kept, isProtected);
}

/** Joins streets into a graph in which every segment leads somewhere, apart from those that `isProtected` keeps. */
export function connectStreets(streets: readonly Polyline[], topography: Topography, isProtected: (segment: StreetSegment) => boolean): StreetSegment[] {
  const nodes: StreetNode[] = [];
  function getEndNode(points: Polyline): StreetNode {
    const position = points[points.length - 1];
    const existing = nodes.find(node => getDistance(node.position, position) < NODE_RADIUS);
    if (existing) return existing;
    const node = {position, type: classifyEnd(points, topography)};
    nodes.push(node);
    return node;
  }
  const segments = streets
    .flatMap(street => splitAtJunctions(street, streets.filter(other => other !== street).flat()))
    .map(points => ({points, start: getEndNode(points.toReversed()), end: getEndNode(points)}));
  return removeDeadEnds(segments, isProtected);
}
