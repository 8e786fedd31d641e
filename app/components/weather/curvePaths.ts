import {area, curveMonotoneX} from 'd3-shape';

/** A null `y` leaves a gap in the curve. */
export interface CurvePoint {
  x: number;
  y: number | null;
}

/** Returns the SVG paths of a smooth curve through `points`, and of the area under it. Both continue level to the edges of `width`. */
export function getCurvePaths(points: CurvePoint[], width: number, baselineY: number): {linePath: string; areaPath: string} {
  const extendedPoints = [{x: 0, y: points.at(0)?.y ?? null}, ...points, {x: width, y: points.at(-1)?.y ?? null}];
  const drawArea = area<CurvePoint>()
    .defined(({y}) => y !== null)
    .x(({x}) => x)
    .y0(baselineY)
    .y1(({y}) => y ?? baselineY)
    .curve(curveMonotoneX);
  return {linePath: drawArea.lineY1()(extendedPoints) ?? '', areaPath: drawArea(extendedPoints) ?? ''};
}
