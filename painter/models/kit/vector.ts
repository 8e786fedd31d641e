import {interpolate} from '@veduta/painter/models/kit/math';

/** `[x, z]` in a plan, `[x, y]` in an outline, `[radius, y]` in a profile. */
export type Point2 = readonly [number, number];
export type Point3 = readonly [x: number, y: number, z: number];

export function addVectors(first: Point3, second: Point3): Point3 {
  return [first[0] + second[0], first[1] + second[1], first[2] + second[2]];
}

export function subtractVectors(first: Point3, second: Point3): Point3 {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function scaleVector(vector: Point3, factor: number): Point3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDotProduct(first: Point3, second: Point3): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getCrossProduct(first: Point3, second: Point3): Point3 {
  return [first[1] * second[2] - first[2] * second[1], first[2] * second[0] - first[0] * second[2], first[0] * second[1] - first[1] * second[0]];
}

export function getLength(vector: Point3): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

/** Returns the zero vector unchanged. */
export function normalizeVector(vector: Point3): Point3 {
  return scaleVector(vector, 1 / (getLength(vector) || 1));
}

export function interpolatePoints(start: Point3, end: Point3, fraction: number): Point3 {
  return [interpolate(start[0], end[0], fraction), interpolate(start[1], end[1], fraction), interpolate(start[2], end[2], fraction)];
}

export function getCentroid(points: readonly Point3[]): Point3 {
  return scaleVector(points.reduce(addVectors), 1 / points.length);
}

/** Returns the normal of a counter-clockwise polygon, with twice the polygon's area as its length (Newell's method). */
export function getAreaNormal(points: readonly Point3[]): Point3 {
  let x = 0;
  let y = 0;
  let z = 0;
  let previous = points[points.length - 1];
  for (const point of points) {
    x += (previous[1] - point[1]) * (previous[2] + point[2]);
    y += (previous[2] - point[2]) * (previous[0] + point[0]);
    z += (previous[0] - point[0]) * (previous[1] + point[1]);
    previous = point;
  }
  return [x, y, z];
}
