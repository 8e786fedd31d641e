import {z} from 'zod';

import {sampleBilinear} from '@veduta/painter/models/ground/landGrid';
import {interpolate, type Point2} from '@veduta/painter/models/kit';

/** A trapezoid of ground that is centered on the z axis. `farHalfWidth` must exceed `nearHalfWidth`. */
export const groundAreaSchema = z.object({nearZ: z.number(), farZ: z.number(), nearHalfWidth: z.number().positive(), farHalfWidth: z.number().positive()});
export type GroundArea = z.infer<typeof groundAreaSchema>;

/** A square array of samples over a `GroundArea`. Its cells grow with the area's width, so that they are about equally wide in the picture. */
export class GroundGrid {
  private readonly widthRatio: number;

  constructor(
    readonly area: GroundArea,
    readonly size: number,
  ) {
    this.widthRatio = area.farHalfWidth / area.nearHalfWidth;
  }

  /** `column` and `row` may be fractional. */
  getPoint(column: number, row: number): Point2 {
    const {nearZ, farZ, nearHalfWidth} = this.area;
    const growth = this.widthRatio ** (row / (this.size - 1));
    return [((2 * column) / (this.size - 1) - 1) * nearHalfWidth * growth, interpolate(nearZ, farZ, (growth - 1) / (this.widthRatio - 1))];
  }

  /** Evaluates `getValue` at every grid point, row by row. */
  mapPoints<Value>(getValue: (x: number, z: number) => Value): Value[] {
    const values: Value[] = [];
    for (let row = 0; row < this.size; row++) {
      const [left, z] = this.getPoint(0, row);
      for (let column = 0; column < this.size; column++) values.push(getValue(interpolate(left, -left, column / (this.size - 1)), z));
    }
    return values;
  }

  /** Interpolates in a result of `mapPoints`. Outside the area, the nearest value holds. */
  sampleValues(values: ArrayLike<number>, x: number, z: number): number {
    const {nearZ, farZ, nearHalfWidth} = this.area;
    const growth = Math.max(1, interpolate(1, this.widthRatio, (z - nearZ) / (farZ - nearZ)));
    const columnFraction = (x / (nearHalfWidth * growth) + 1) / 2;
    const rowFraction = Math.log(growth) / Math.log(this.widthRatio);
    return sampleBilinear(values, this.size, columnFraction * (this.size - 1), rowFraction * (this.size - 1));
  }
}
