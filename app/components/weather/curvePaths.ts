import {area, curveMonotoneX} from 'd3-shape';

/** A null `y` leaves a gap in the curve. */
export interface CurvePoint {
  x: number;
  y: number | null;
}

/** Continues the line from `inner` through `outer` to `x`. */
function extrapolatePoint(x: number, outer?: CurvePoint, inner?: CurvePoint): CurvePoint {
  if (!outer || outer.y === null) return {x, y: null};
  const slope = inner && inner.y !== null ? (outer.y - inner.y) / (outer.x - inner.x) : 0;
  return {x, y: outer.y + slope * (x - outer.x)};
}

/** Returns the SVG paths of a smooth curve through `points`, and of the area under it. Both continue to the edges of `width`. */
export function getCurvePaths(points: CurvePoint[], width: number, baselineY: number): {linePath: string; areaPath: string} {
  const extendedPoints = [extrapolatePoint(0, points.at(0), points.at(1)), ...points, extrapolatePoint(width, points.at(-1), points.at(-2))];
  const drawArea = area<CurvePoint>()
    .defined(({y}) => y !== null)
    .x(({x}) => x)
    .y0(baselineY)
    .y1(({y}) => y ?? baselineY)
    .curve(curveMonotoneX);
  return {linePath: drawArea.lineY1()(extendedPoints) ?? '', areaPath: drawArea(extendedPoints) ?? ''};
}
