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

const RIDGE_OCTAVE_COUNT = 4;
const RIDGE_LACUNARITY = 2.1;

/** Samples noise from 0 to about 1 with sharp crests. Each octave is strongest on the crests of the one before, which leaves the valleys smooth. */
export function sampleRidgeNoise(x: number, y: number): number {
  let [sum, weight, frequency] = [0, 1, 1];
  for (let octave = 0; octave < RIDGE_OCTAVE_COUNT; octave++) {
    // The rotation keeps the crests off the axes of the noise grid.
    const crest = 1 - Math.abs(2 * sampleNoise((0.8 * x + 0.6 * y) * frequency + octave * 7, (0.8 * y - 0.6 * x) * frequency) - 1);
    sum += (0.56 * crest * crest * weight) / frequency;
    weight = Math.min(1, 0.3 + crest);
    frequency *= RIDGE_LACUNARITY;
  }
  return sum;
}
