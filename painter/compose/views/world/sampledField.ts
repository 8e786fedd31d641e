import {contours} from 'd3-contour';

import type {Field} from '@veduta/painter/compose/geometry/fields';
import {offsetPolyline, simplifyPolyline} from '@veduta/painter/compose/geometry/polylines';
import {sumBy} from '@veduta/painter/compose/geometry/ranking';
import {clipPolyline} from '@veduta/painter/compose/views/world/lines';
import type {Point2} from '@veduta/painter/models/kit';
import type {GroundGrid} from '@veduta/painter/models/world/groundArea';

/** In grid cells. */
const CONTOUR_TOLERANCE = 0.04;

/** A field that is stored on a `GroundGrid`, so that it is cheap to sample and can be traced. */
export class SampledField {
  readonly sample: Field = (x, z) => -this.grid.sampleValues(this.depths, x, z);
  /** The negated field, because d3-contour traces the region above a threshold. */
  private readonly depths: number[];

  constructor(
    private readonly grid: GroundGrid,
    field: Field,
  ) {
    this.depths = grid.mapPoints((x, z) => -field(x, z));
  }

  /** Returns the region where the field is below `level`. Each polygon is its outline followed by its holes. */
  tracePolygons(level = 0): Point2[][][] {
    const {grid} = this;
    const {coordinates} = contours().size([grid.size, grid.size]).contour(this.depths, -level);

    function toPlan(ring: number[][]): Point2[] {
      // d3-contour places each value at the center of its cell.
      const cells = ring.map(([column, row]): Point2 => [column - 0.5, row - 0.5]);
      return simplifyPolyline(cells, CONTOUR_TOLERANCE).map(cell => grid.getPoint(...cell));
    }

    return coordinates.map(polygon => polygon.map(ring => toPlan(ring).slice(1)).filter(ring => ring.length >= 3)).filter(polygon => polygon.length > 0);
  }

  /** Returns the parts of the contour at `level` that pass `isIncluded`, with points about `spacing` apart. The field falls to their right. */
  traceLines(level: number, spacing: number, isIncluded: (point: Point2) => boolean): Point2[][] {
    const lines = this.tracePolygons(level)
      .flat()
      .flatMap(ring => clipPolyline([...ring, ring[0]], spacing, point => isIncluded(point) && Math.abs(this.sample(...point) - level) < 1));
    return lines.map(line => (sumBy(offsetPolyline(line, 1), point => this.sample(...point) - level) < 0 ? line : line.toReversed()));
  }
}
