import {getCosine, interpolate, sampleRange} from '@veduta/painter/models/kit/math';
import {listPoints} from '@veduta/painter/models/kit/polygons';
import {getAreaNormal, getLength, interpolatePoints, type Point2, type Point3} from '@veduta/painter/models/kit/vector';

interface ArchHead {
  /** The head's height over half the arch's width. */
  riseRatio: number;
  /** Maps the distance from the centre line, from 0 to 1, to the fraction of the rise. */
  getRise(offset: number): number;
}

function getCircularRise(offset: number): number {
  return Math.sqrt(Math.max(0, 1 - offset * offset));
}

const ARCH_HEADS = {
  round: {riseRatio: 1, getRise: getCircularRise},
  segmental: {riseRatio: 0.4, getRise: offset => 1 - offset * offset},
  pointed: {riseRatio: 1.6, getRise: offset => Math.sqrt(Math.max(0, 4 - (offset + 1) ** 2) / 3)},
  /** The keel-shaped arch of Persian, Mughal and Venetian Gothic buildings. */
  ogee: {riseRatio: 1.3, getRise: offset => 0.68 * getCircularRise(offset) + 0.32 * (1 - offset) ** 2},
  /** Curves over the whole height, with no upright jambs. */
  parabolic: {riseRatio: Infinity, getRise: offset => 1 - offset * offset},
} satisfies Record<string, ArchHead>;

export type ArchShape = keyof typeof ARCH_HEADS | 'flat';

export interface ArchOptions {
  width: number;
  /** To the crown. */
  height: number;
  shape?: ArchShape;
}

/** The outline of an opening that stands on y = 0, from its left foot over the crown to its right foot. */
export function createArch({width, height, shape = 'round'}: ArchOptions): Point2[] {
  const radius = width / 2;
  if (shape === 'flat') return listPoints([-radius, 0], [-radius, height], [radius, height], [radius, 0]);
  const head: ArchHead = ARCH_HEADS[shape];
  const rise = Math.min(height, radius * head.riseRatio);
  const pointCount = Math.min(21, 5 + 2 * Math.floor(width * 1.2));
  const curve = sampleRange(pointCount, (fraction): Point2 => {
    const offset = -getCosine(fraction * 180);
    return [radius * offset, height - rise + rise * head.getRise(Math.abs(offset))];
  });
  return rise === height ? curve : [[-radius, 0], ...curve, [radius, 0]];
}

/** The outline of a gable that stands on y = 0. */
export function createTriangle(width: number, height: number): Point2[] {
  return listPoints([-width / 2, 0], [0, height], [width / 2, 0]);
}

export interface ParabolaOptions {
  from: Point3;
  to: Point3;
  /** How far the middle lies above the straight line. Negative for a hanging cable. */
  rise: number;
  pointCount?: number;
}

export function createParabola({from, to, rise, pointCount = 13}: ParabolaOptions): Point3[] {
  return sampleRange(pointCount, fraction => {
    const [x, y, z] = interpolatePoints(from, to, fraction);
    return [x, y + 4 * rise * fraction * (1 - fraction), z];
  });
}

function interpolateCatmullRom(before: number, start: number, end: number, after: number, fraction: number): number {
  const startBend = (end - before) / 2 - (end - start);
  const endBend = end - start - (after - start) / 2;
  return interpolate(start, end, fraction) + fraction * (1 - fraction) * interpolate(startBend, endBend, fraction);
}

/** Returns a smooth open curve through `points`, with `stepCount` segments between each pair. */
export function smoothCurve(points: readonly Point2[], stepCount?: number): Point2[];
export function smoothCurve(points: readonly Point3[], stepCount?: number): Point3[];
export function smoothCurve(points: readonly (readonly number[])[], stepCount = 4): (readonly number[])[] {
  const lastIndex = points.length - 1;
  return sampleRange(lastIndex * stepCount + 1, (_fraction, step) => {
    const index = Math.min(lastIndex - 1, Math.floor(step / stepCount));
    const before = points[Math.max(0, index - 1)];
    const after = points[Math.min(lastIndex, index + 2)];
    return points[index].map((start, axis) => interpolateCatmullRom(before[axis], start, points[index + 1][axis], after[axis], step / stepCount - index));
  });
}

/** Drops the points of an open path that lie on a straight line between their neighbours. */
export function simplifyPath(path: readonly Point3[]): Point3[] {
  return path.filter((point, index) => index === 0 || index === path.length - 1 || getLength(getAreaNormal([path[index - 1], point, path[index + 1]])) > 1e-6);
}
