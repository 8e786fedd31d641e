import {getTangent, type Polyline} from '@veduta/painter/compose/geometry/polylines';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import {TUNNEL} from '@veduta/painter/compose/streets/clipStreet';
import {countSegmentsAt, reverseSegment, type StreetNode, type StreetSegment} from '@veduta/painter/compose/streets/streetGraph';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import type {Point2, Random} from '@veduta/painter/models/kit';

/** A way through the street network along the middle of its streets: from one exit to another, or a circuit. */
export interface Route {
  points: Polyline;
  isClosed: boolean;
}

/** One direction of a segment. */
interface Lane extends StreetSegment {
  segment: StreetSegment;
}

/** Averaging over this many points on each side turns a corner into a curve. */
const SMOOTHING_REACH = 2;

function smoothRoute({points, isClosed}: Route): Route {
  const smoothed = points.map((_point, index): Point2 => {
    const reach = isClosed ? SMOOTHING_REACH : Math.min(SMOOTHING_REACH, index, points.length - 1 - index);
    let [sumX, sumZ] = [0, 0];
    for (let offset = -reach; offset <= reach; offset++) {
      const [x, z] = points[(index + offset + points.length) % points.length];
      sumX += x;
      sumZ += z;
    }
    return [sumX / (2 * reach + 1), sumZ / (2 * reach + 1)];
  });
  return {points: smoothed, isClosed};
}

/** Continues a lane that ends at a tunnel to the far end of the tunnel's mouth. */
function listTunnelPoints({points, end}: StreetSegment): Point2[] {
  if (end.type !== 'tunnel') return [];
  const [aheadX, aheadZ] = getTangent(points, points.length - 1);
  return Array.from({length: TUNNEL.depth + 1}, (_value, step) => [end.position[0] + aheadX * (step + 1), end.position[1] + aheadZ * (step + 1)]);
}

/** Returns 1 for a turn to the right, 0 for straight on and -1 for a turn to the left. */
function getTurn(from: Lane, to: Lane): number {
  const [fromX, fromZ] = getTangent(from.points, from.points.length - 1);
  const [toX, toZ] = getTangent(to.points, 0);
  return fromX * toZ - fromZ * toX;
}

/** Follows unused lanes from `first`, and takes them out of `unused`. It prefers to turn towards the kerb, which crosses no other lane. */
function followLanes(first: Lane, unused: Set<Lane>, kerbSide: number, random: Random): Lane[] {
  const lanes: Lane[] = [];
  for (let lane: Lane | undefined = first; lane;) {
    const current: Lane = lane;
    lanes.push(current);
    unused.delete(current);
    const onward = [...unused].filter(next => next.start === current.end && next.segment !== current.segment);
    lane = findMinBy(onward, next => random.nextBetween(0, 1.6) - kerbSide * getTurn(current, next));
  }
  return lanes;
}

/** Covers the network with routes that share no lane. `kerbSide` is 1 where traffic keeps right and -1 where it keeps left. */
export function findRoutes(segments: readonly StreetSegment[], kerbSide: number, random: Random): Route[] {
  const allLanes = segments.flatMap(segment => [segment, reverseSegment(segment)].map(direction => ({...direction, segment})));
  const isExit = (node: StreetNode): boolean => countSegmentsAt(segments, node) === 1;
  const unused = new Set(allLanes.toSorted((first, second) => Number(isExit(second.start)) - Number(isExit(first.start))));
  const routes: Route[] = [];
  for (const first of unused) {
    const lanes = followLanes(first, unused, kerbSide, random);
    const last = lanes[lanes.length - 1];
    const isThrough = isExit(first.start) && isExit(last.end);
    const isClosed = !isThrough && last.end === first.start && (lanes.length === 1 || last.segment !== first.segment);
    const points = [...listTunnelPoints(reverseSegment(first)).reverse(), ...lanes.flatMap(lane => lane.points.slice(1, -1)), ...listTunnelPoints(last)];
    if (isThrough || isClosed) routes.push(smoothRoute({points: points.filter(point => getEdgeDistance(...point) > 1.2), isClosed}));
  }
  return routes;
}
