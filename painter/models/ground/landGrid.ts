import {LAND} from '@veduta/painter/models/ground/dimensions';

/** A land grid holds this many samples per side, in rows along x, from (-50, -50) to (50, 50) inclusive. */
export const LAND_GRID_SIZE = 51;

const SAMPLE_SPACING = LAND.size / (LAND_GRID_SIZE - 1);

/** Samples `getValue` over the land, rounded to one decimal to keep the JSON small. */
export function createLandGrid(getValue: (x: number, z: number) => number): number[] {
  return Array.from({length: LAND_GRID_SIZE ** 2}, (_value, index) => {
    const x = (index % LAND_GRID_SIZE) * SAMPLE_SPACING - LAND.size / 2;
    const z = Math.floor(index / LAND_GRID_SIZE) * SAMPLE_SPACING - LAND.size / 2;
    return Math.round(getValue(x, z) * 10) / 10;
  });
}

/** Interpolates in a square array of `size` rows, at a fractional column and row that are clamped to it. */
export function sampleBilinear(values: ArrayLike<number>, size: number, column: number, row: number): number {
  const clampedColumn = Math.min(Math.max(column, 0), size - 1.001);
  const clampedRow = Math.min(Math.max(row, 0), size - 1.001);
  const firstColumn = Math.floor(clampedColumn);
  const firstRow = Math.floor(clampedRow);
  const index = firstRow * size + firstColumn;
  const back = values[index] + (values[index + 1] - values[index]) * (clampedColumn - firstColumn);
  const front = values[index + size] + (values[index + size + 1] - values[index + size]) * (clampedColumn - firstColumn);
  return back + (front - back) * (clampedRow - firstRow);
}

export function sampleLandGrid(values: readonly number[], x: number, z: number): number {
  return sampleBilinear(values, LAND_GRID_SIZE, (x + LAND.size / 2) / SAMPLE_SPACING, (z + LAND.size / 2) / SAMPLE_SPACING);
}
