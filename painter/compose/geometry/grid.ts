import {createBoxField, FAR, type Field, type Footprint} from '@veduta/painter/compose/geometry/fields';
import {LAND} from '@veduta/painter/models/ground/dimensions';
import {sampleBilinear} from '@veduta/painter/models/ground/landGrid';
import {getCosine, getSine} from '@veduta/painter/models/kit';

/** A grid reaches this far from the origin, a little beyond the land, so that contours close outside it. */
export const GRID_REACH = LAND.size / 2 + 2;
export const GRID_SIZE = 2 * GRID_REACH + 1;

/** The distances of a shape that is added to a grid are exact up to this value. */
const STAMP_MARGIN = 7;
const COARSE_STEP = 2;
const COARSE_SIZE = (2 * GRID_REACH) / COARSE_STEP + 1;
const EXACT_DISTANCE = 2.5;

/** A field that is stored at every whole unit, so that sampling it costs the same however many shapes it holds. */
export class DistanceGrid {
  readonly values = new Float32Array(GRID_SIZE * GRID_SIZE).fill(FAR);
  readonly sample: Field = (x, z) => sampleBilinear(this.values, GRID_SIZE, x + GRID_REACH, z + GRID_REACH);

  static fromField(field: Field): DistanceGrid {
    const grid = new DistanceGrid();
    for (let row = 0; row < GRID_SIZE; row++) {
      for (let column = 0; column < GRID_SIZE; column++) grid.values[row * GRID_SIZE + column] = field(column - GRID_REACH, row - GRID_REACH);
    }
    return grid;
  }

  /** Approximates the distance to a region that has no distance function, with a two-pass chamfer transform. */
  static fromRegion(contains: (x: number, z: number) => boolean): DistanceGrid {
    const grid = DistanceGrid.fromField((x, z) => (contains(x, z) ? -0.5 : FAR));
    const {values} = grid;
    for (let pass = 0; pass < 2; pass++) {
      for (let row = 1; row < GRID_SIZE; row++) {
        for (let index = row * GRID_SIZE + 1; index < (row + 1) * GRID_SIZE - 1; index++) {
          const above = index - GRID_SIZE;
          values[index] = Math.min(values[index], values[index - 1] + 1, values[above] + 1, values[above - 1] + Math.SQRT2, values[above + 1] + Math.SQRT2);
        }
      }
      values.reverse();
    }
    return grid;
  }

  /** Unites the grid with `footprint`, or with a `field` whose shape lies within that footprint. */
  addShape(footprint: Footprint, field: Field = createBoxField(footprint)): void {
    const {width, depth, yaw = 0} = footprint;
    const [cosine, sine] = [Math.abs(getCosine(yaw)), Math.abs(getSine(yaw))];
    const reachX = (width * cosine + depth * sine) / 2 + STAMP_MARGIN;
    const reachZ = (width * sine + depth * cosine) / 2 + STAMP_MARGIN;
    const lastX = Math.min(GRID_REACH, footprint.x + reachX);
    const lastZ = Math.min(GRID_REACH, footprint.z + reachZ);
    for (let z = Math.max(-GRID_REACH, Math.ceil(footprint.z - reachZ)); z <= lastZ; z++) {
      for (let x = Math.max(-GRID_REACH, Math.ceil(footprint.x - reachX)); x <= lastX; x++) {
        const index = (z + GRID_REACH) * GRID_SIZE + x + GRID_REACH;
        this.values[index] = Math.min(this.values[index], field(x, z));
      }
    }
  }
}

/** Returns an equivalent of `field` that is cheap to sample. Away from its outline, where it is smooth, it is interpolated from a coarser grid. */
export function cacheField(field: Field): Field {
  const coarse = new Float32Array(COARSE_SIZE ** 2).map((_value, index) =>
    field((index % COARSE_SIZE) * COARSE_STEP - GRID_REACH, Math.floor(index / COARSE_SIZE) * COARSE_STEP - GRID_REACH),
  );
  return DistanceGrid.fromField((x, z) => {
    const estimate = sampleBilinear(coarse, COARSE_SIZE, (x + GRID_REACH) / COARSE_STEP, (z + GRID_REACH) / COARSE_STEP);
    return Math.abs(estimate) > EXACT_DISTANCE ? estimate : field(x, z);
  }).sample;
}
