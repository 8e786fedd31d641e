import {findRuns, getHeading, getTangent, type Polyline, resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import {createCircle, movePolygon, type Point2} from '@veduta/painter/models/kit';

interface LineStation {
  point: Point2;
  /** The yaw that turns a model's +x along the line, and its front to the line's right. */
  heading: number;
  index: number;
}

/** Returns stations about `spacing` apart, including both ends. */
export function listStations(line: Polyline, spacing: number): LineStation[] {
  const points = resamplePolyline(line, spacing);
  return points.map((point, index) => ({point, heading: getHeading(getTangent(points, index)), index}));
}

/** Returns the parts of `line` that pass `isIncluded`, with points about `spacing` apart. */
export function clipPolyline(line: Polyline, spacing: number, isIncluded: (point: Point2) => boolean): Point2[][] {
  const points = resamplePolyline(line, spacing);
  return findRuns(points, isIncluded)
    .filter(({first, last}) => last > first)
    .map(({first, last}) => points.slice(first, last + 1));
}

/** A closed line around `center`. */
export function createRing([x, z]: Point2, radius: number): Point2[] {
  const circle = movePolygon(createCircle(radius, 48), x, z);
  return [...circle, circle[0]];
}
