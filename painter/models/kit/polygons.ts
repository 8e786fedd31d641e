import {FULL_TURN_DEGREES, getCosine, getSine, interpolate, type Range, sampleRange} from '@veduta/painter/models/kit/math';
import type {Point2, Point3} from '@veduta/painter/models/kit/vector';

/** A closed plan (x, z) or outline (x, y), in either winding. */
export type Polygon = readonly Point2[];

/** Limits how far a sharp corner moves when a polygon is inset. */
const MIN_MITER_DIVISOR = 0.3;

/** Collects points into a list. Unlike a nested array literal, a call stays on one line when formatted. */
export function listPoints(...points: Point2[]): Point2[];
export function listPoints(...points: Point3[]): Point3[];
export function listPoints(...points: Point2[] | Point3[]): Point2[] | Point3[] {
  return points;
}

/** A centred rectangle. As a plan without a chamfer, its facades are front, right, back and left, in that order. */
export function createRectangle(width: number, depth: number, chamfer = 0): Point2[] {
  const x = width / 2;
  const z = depth / 2;
  if (chamfer === 0) return listPoints([-x, z], [x, z], [x, -z], [-x, -z]);
  return listPoints([chamfer - x, z], [x - chamfer, z], [x, z - chamfer], [x, chamfer - z], [x - chamfer, -z], [chamfer - x, -z], [-x, chamfer - z], [-x, z - chamfer]);
}

export interface ArcOptions {
  radius: number;
  /** Degrees from the first axis towards the second. */
  startAngle: number;
  endAngle: number;
  center?: Point2;
  pointCount?: number;
}

export function createArc({radius, startAngle, endAngle, center = [0, 0], pointCount = 13}: ArcOptions): Point2[] {
  return sampleRange(pointCount, fraction => {
    const angle = interpolate(startAngle, endAngle, fraction);
    return [center[0] + radius * getCosine(angle), center[1] + radius * getSine(angle)];
  });
}

export function createRoundedRectangle(width: number, depth: number, radius: number, pointsPerCorner = 5): Point2[] {
  const x = width / 2 - radius;
  const z = depth / 2 - radius;
  const centers = listPoints([x, z], [-x, z], [-x, -z], [x, -z]);
  return centers.flatMap((center, index) => createArc({center, radius, startAngle: index * 90, endAngle: index * 90 + 90, pointCount: pointsPerCorner}));
}

/** A regular polygon with its corners on the circle. As a plan, its first facade faces the front. */
export function createCircle(radius: number, sides = 24): Point2[] {
  return sampleRange(sides, (_fraction, index) => {
    const angle = ((index - 0.5) * FULL_TURN_DEGREES) / sides;
    return [radius * getSine(angle), radius * getCosine(angle)];
  });
}

export function createEllipse(width: number, depth: number, sides = 32): Point2[] {
  return scalePolygon(createCircle(0.5, sides), width, depth);
}

/** A star whose first tip points along the second axis. */
export function createStar(outerRadius: number, innerRadius: number, tipCount: number): Point2[] {
  return sampleRange(tipCount * 2, (_fraction, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    return [radius * getSine((index * 180) / tipCount), radius * getCosine((index * 180) / tipCount)];
  });
}

/** Completes a symmetric polygon from its half with x >= 0. */
export function mirrorPolygon(half: Polygon): Point2[] {
  const mirrored = half.filter(([x]) => x !== 0).map(([x, y]): Point2 => [-x, y]);
  return [...half, ...mirrored.reverse()];
}

export function movePolygon(polygon: Polygon, offsetX: number, offsetY: number): Point2[] {
  return polygon.map(([x, y]) => [x + offsetX, y + offsetY]);
}

export function scalePolygon(polygon: Polygon, factorX: number, factorY = factorX): Point2[] {
  return polygon.map(([x, y]) => [x * factorX, y * factorY]);
}

/** Turns a plan in the same sense as a pose's `yaw`. */
export function rotatePlan(plan: Polygon, yaw: number): Point2[] {
  const sine = getSine(yaw);
  const cosine = getCosine(yaw);
  return plan.map(([x, z]) => [x * cosine + z * sine, z * cosine - x * sine]);
}

/** Lays a plan flat at height `y`, as a section for `addSkin` or a path for `addWire`. */
export function liftPlan(plan: Polygon, y: number): Point3[] {
  return plan.map(point => [point[0], y, point[1]]);
}

/** Stands an outline upright at depth `z`. */
export function liftOutline(outline: Polygon, z = 0): Point3[] {
  return outline.map(point => [point[0], point[1], z]);
}

/** Returns `plan` wound counter-clockwise as seen from above. */
export function orientPlan(plan: Polygon): Polygon {
  let doubleArea = 0;
  let previous = plan[plan.length - 1];
  for (const point of plan) {
    doubleArea += previous[0] * point[1] - point[0] * previous[1];
    previous = point;
  }
  return doubleArea > 0 ? plan.toReversed() : plan;
}

/** Returns the outward unit normal of an edge of an oriented plan. */
export function getEdgeNormal(start: Point2, end: Point2): Point2 {
  const x = start[1] - end[1];
  const z = end[0] - start[0];
  const length = Math.sqrt(x * x + z * z) || 1;
  return [x / length, z / length];
}

/** Moves every edge inwards by `distance`, or outwards if it is negative. The result is oriented. */
export function insetPolygon(polygon: Polygon, distance: number): Polygon {
  const points = orientPlan(polygon);
  if (distance === 0) return points;
  return points.map((point, index) => {
    const before = getEdgeNormal(points[(index + points.length - 1) % points.length], point);
    const after = getEdgeNormal(point, points[(index + 1) % points.length]);
    const miter = distance / Math.max(MIN_MITER_DIVISOR, 1 + before[0] * after[0] + before[1] * after[1]);
    return [point[0] - (before[0] + after[0]) * miter, point[1] - (before[1] + after[1]) * miter];
  });
}

function clipToHalfPlane(polygon: Polygon, getDepth: (point: Point2) => number): Point2[] {
  return polygon.flatMap((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const [startDepth, endDepth] = [getDepth(start), getDepth(end)];
    const points = startDepth >= 0 ? [start] : [];
    const fraction = startDepth / (startDepth - endDepth);
    if (startDepth * endDepth < 0) points.push([interpolate(start[0], end[0], fraction), interpolate(start[1], end[1], fraction)]);
    return points;
  });
}

/** Returns the part of `polygon` whose coordinate on `axis` lies in `range` (Sutherland-Hodgman). */
export function clipPolygon(polygon: Polygon, axis: 0 | 1, [min, max]: Range): Point2[] {
  const aboveMin = clipToHalfPlane(polygon, point => point[axis] - min);
  return clipToHalfPlane(aboveMin, point => max - point[axis]);
}
