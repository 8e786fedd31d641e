import simplify from 'simplify-js';

import {type Field, getDistance, getMagnitude} from '@veduta/painter/compose/geometry/fields';
import {clamp, interpolate, type Point2, sampleRange, toDegrees} from '@veduta/painter/models/kit';

export type Polyline = readonly Point2[];

export function mixPoints(start: Point2, end: Point2, fraction: number): Point2 {
  return [interpolate(start[0], end[0], fraction), interpolate(start[1], end[1], fraction)];
}

export function measurePolyline(line: Polyline): number {
  return line.slice(1).reduce((length, point, index) => length + getDistance(line[index], point), 0);
}

/** Returns evenly spaced points about `spacing` apart, including both ends. */
export function resamplePolyline(line: Polyline, spacing: number): Point2[] {
  const length = measurePolyline(line);
  let endIndex = 1;
  let startDistance = 0;
  return sampleRange(Math.max(1, Math.round(length / spacing)) + 1, fraction => {
    while (endIndex < line.length - 1 && startDistance + getDistance(line[endIndex - 1], line[endIndex]) < fraction * length) {
      startDistance += getDistance(line[endIndex - 1], line[endIndex]);
      endIndex++;
    }
    return mixPoints(line[endIndex - 1], line[endIndex], (fraction * length - startDistance) / (getDistance(line[endIndex - 1], line[endIndex]) || 1));
  });
}

export function simplifyPolyline(line: Polyline, tolerance: number): Point2[] {
  const points = line.map(([x, y]) => ({x, y}));
  return simplify(points, tolerance, true).map(({x, y}) => [x, y]);
}

/** Returns the unit direction of `line` at the point `index`. */
export function getTangent(line: Polyline, index: number): Point2 {
  const before = line[Math.max(0, index - 1)];
  const after = line[Math.min(line.length - 1, index + 1)];
  const length = getDistance(before, after) || 1;
  return [(after[0] - before[0]) / length, (after[1] - before[1]) / length];
}

/** Returns the yaw that turns a model's +x axis into `direction`. */
export function getHeading(direction: Point2): number {
  return toDegrees(Math.atan2(-direction[1], direction[0]));
}

/** Moves `line` sideways. A positive `distance` is to its right, which is +z for a line that heads towards +x. */
export function offsetPolyline(line: Polyline, distance: number): Point2[] {
  return line.map(([x, z], index) => {
    const [tangentX, tangentZ] = getTangent(line, index);
    return [x - tangentZ * distance, z + tangentX * distance];
  });
}

/** Replaces each corner with a curve that starts at most `reach` before it. */
export function roundCorners(line: Polyline, reach: number): Point2[] {
  const curves = line.slice(1, -1).flatMap((corner, index) => {
    const [start, end] = [line[index], line[index + 2]].map(neighbour => mixPoints(corner, neighbour, Math.min(0.49, reach / getDistance(corner, neighbour))));
    return sampleRange(13, fraction => mixPoints(mixPoints(start, corner, fraction), mixPoints(corner, end, fraction), fraction));
  });
  return [line[0], ...curves, line[line.length - 1]];
}

/** The distance from `line`, positive on its right. */
export function createSideField(line: Polyline): Field {
  const segments = line.slice(1).map((end, index) => {
    const [startX, startZ] = line[index];
    const length = getMagnitude(end[0] - startX, end[1] - startZ);
    return {startX, startZ, length, directionX: (end[0] - startX) / length, directionZ: (end[1] - startZ) / length};
  });
  return (x, z) => {
    let nearestSquare = Infinity;
    let side = 1;
    for (const {startX, startZ, length, directionX, directionZ} of segments) {
      const along = (x - startX) * directionX + (z - startZ) * directionZ;
      const across = (z - startZ) * directionX - (x - startX) * directionZ;
      const beyond = along - clamp(along, 0, length);
      const square = beyond * beyond + across * across;
      if (square < nearestSquare) {
        nearestSquare = square;
        side = across < 0 ? -1 : 1;
      }
    }
    return side * Math.sqrt(nearestSquare);
  };
}

/** Returns the inclusive index ranges of consecutive items that pass `isIncluded`. */
export function findRuns<Item>(items: readonly Item[], isIncluded: (item: Item, index: number) => boolean): {first: number; last: number}[] {
  const runs: {first: number; last: number}[] = [];
  items.forEach((item, index) => {
    if (!isIncluded(item, index)) return;
    const run = runs.at(-1);
    if (run?.last === index - 1) run.last = index;
    else runs.push({first: index, last: index});
  });
  return runs;
}
