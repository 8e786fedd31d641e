import {contours} from 'd3-contour';

import {FAR, type Field} from '@veduta/painter/compose/geometry/fields';
import {GRID_REACH, GRID_SIZE} from '@veduta/painter/compose/geometry/grid';
import {findRuns, measurePolyline, resamplePolyline, simplifyPolyline} from '@veduta/painter/compose/geometry/polylines';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import type {Point2} from '@veduta/painter/models/kit';

const OUTLINE_TOLERANCE = 0.04;
const MIN_PERIMETER = 6;
/** Divides `GRID_SIZE`. */
const BLOCK_SIZE = 5;

/** Returns the negated field at every grid point. A block whose centre is far from any outline takes the centre's value throughout. */
function sampleDepths(field: Field): number[] {
  const depths = new Array<number>(GRID_SIZE ** 2).fill(-FAR);
  for (let firstRow = 0; firstRow < GRID_SIZE; firstRow += BLOCK_SIZE) {
    for (let firstColumn = 0; firstColumn < GRID_SIZE; firstColumn += BLOCK_SIZE) {
      const centerDistance = field(firstColumn + (BLOCK_SIZE - 1) / 2 - GRID_REACH, firstRow + (BLOCK_SIZE - 1) / 2 - GRID_REACH);
      const isUniform = Math.abs(centerDistance) > BLOCK_SIZE;
      for (let row = firstRow; row < firstRow + BLOCK_SIZE; row++) {
        for (let column = firstColumn; column < firstColumn + BLOCK_SIZE; column++) {
          depths[row * GRID_SIZE + column] = -(isUniform ? centerDistance : field(column - GRID_REACH, row - GRID_REACH));
        }
      }
    }
  }
  return depths;
}

/** Returns each polygon of the region where `field` is negative, as closed rings. */
function traceRings(field: Field): Point2[][][] {
  // d3-contour places each value at the centre of its cell.
  const origin = GRID_REACH + 0.5;
  const {coordinates} = contours().size([GRID_SIZE, GRID_SIZE]).contour(sampleDepths(field), 0);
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
