import {interpolate, smoothStep} from '@veduta/painter/models/kit/math';

function hashCell(column: number, row: number): number {
  let bits = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row + 1, 0x165667b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  return ((bits ^ (bits >>> 13)) >>> 0) / 2 ** 32;
}

/** Samples value noise from 0 to 1, with about one bump per unit. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const fractionX = smoothStep(0, 1, x - column);
  const lower = interpolate(hashCell(column, row), hashCell(column + 1, row), fractionX);
  const upper = interpolate(hashCell(column, row + 1), hashCell(column + 1, row + 1), fractionX);
  return interpolate(lower, upper, smoothStep(0, 1, y - row));
}

/** Samples three octaves of value noise, from 0 to 1. */
export function sampleFractalNoise(x: number, y: number): number {
  return 0.57 * sampleNoise(x, y) + 0.29 * sampleNoise(x * 2.1 + 17, y * 2.1 + 5) + 0.14 * sampleNoise(x * 4.3 + 3, y * 4.3 + 29);
}
