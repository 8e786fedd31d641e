import {contours} from 'd3-contour';

import type {Field} from '@veduta/painter/compose/geometry/fields';
import {GRID_REACH, GRID_SIZE} from '@veduta/painter/compose/geometry/grid';
import {findRuns, measurePolyline, resamplePolyline, simplifyPolyline} from '@veduta/painter/compose/geometry/polylines';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import type {Point2} from '@veduta/painter/models/kit';

const OUTLINE_TOLERANCE = 0.04;
const MIN_PERIMETER = 6;

/** Returns each polygon of the region where `field` is negative, as closed rings. */
function traceRings(field: Field): Point2[][][] {
  const values: number[] = [];
  for (let z = -GRID_REACH; z <= GRID_REACH; z++) {
    for (let x = -GRID_REACH; x <= GRID_REACH; x++) values.push(-field(x, z));
  }
  // d3-contour places each value at the centre of its cell.
  const origin = GRID_REACH + 0.5;
  const {coordinates} = contours().size([GRID_SIZE, GRID_SIZE]).contour(values, 0);
  return coordinates.map(polygon => polygon.map(ring => ring.map(([x, z]): Point2 => [x - origin, z - origin])));
}

/** Returns the part of the land where `field` is negative. Each polygon is its outline followed by its holes. */
export function tracePolygons(field: Field, edgeInset = 0.01): Point2[][][] {
  return traceRings((x, z) => Math.max(field(x, z), edgeInset - getEdgeDistance(x, z)))
    .map(polygon => polygon.map(ring => simplifyPolyline(ring, OUTLINE_TOLERANCE)).filter(ring => ring.length > 3 && measurePolyline(ring) > MIN_PERIMETER))
    .filter(polygon => polygon.length > 0)
    .map(polygon => polygon.map(ring => ring.slice(1)));
}

/** Returns the lines on the land along which `field` equals `level`, with points about `spacing` apart. */
export function traceLines(field: Field, level: number, spacing: number): Point2[][] {
  const isOnLand = ([x, z]: Point2): boolean => getEdgeDistance(x, z) > 0;
  return traceRings((x, z) => field(x, z) - level)
    .flat()
    .flatMap(ring => {
      // Starting off the land keeps a line from being split where its ring happens to begin.
      const startIndex = Math.max(
        0,
        ring.findIndex(point => !isOnLand(point)),
      );
      const points = [...ring.slice(startIndex), ...ring.slice(1, startIndex + 1)];
      return findRuns(points, isOnLand).map(({first, last}) => points.slice(first, last + 1));
    })
    .filter(line => measurePolyline(line) > MIN_PERIMETER)
    .map(line => resamplePolyline(line, spacing));
}
