import {DataTexture, FloatType, LinearFilter, RedFormat, RepeatWrapping} from 'three';

import {Random} from '@veduta/painter/models/kit';

/** Equal to NOISE_SIZE in noise.glsl. */
const NOISE_SIZE = 256;
const BILLOW_SIZE = 512;
const BILLOW_OCTAVES = [
  {cellCount: 8, weight: 0.52},
  {cellCount: 19, weight: 0.27},
  {cellCount: 43, weight: 0.14},
  {cellCount: 97, weight: 0.07},
];
/** A bump falls to 0 at this squared distance from its center, in cells. */
const BUMP_SQUARED_RADIUS = 0.48;

/** A smoothly filtered square grid of numbers. */
export function createGridTexture(values: Float32Array): DataTexture {
  const size = Math.sqrt(values.length);
  const texture = new DataTexture(values, size, size, RedFormat, FloatType);
  texture.minFilter = LinearFilter;
  texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

function createRepeatingTexture(values: Float32Array): DataTexture {
  return Object.assign(createGridTexture(values), {wrapS: RepeatWrapping, wrapT: RepeatWrapping});
}

export function createNoiseTexture(): DataTexture {
  const random = new Random(1);
  return createRepeatingTexture(Float32Array.from({length: NOISE_SIZE ** 2}, () => random.nextFloat()));
}

/** Returns the heights of overlapping paraboloids, one at a random position in each cell. */
function createBumps(cellCount: number, random: Random): Float32Array {
  const cellSize = BILLOW_SIZE / cellCount;
  const heights = new Float32Array(BILLOW_SIZE ** 2).fill(1 - 1 / BUMP_SQUARED_RADIUS);
  for (let cell = 0; cell < cellCount ** 2; cell++) {
    const centerX = ((cell % cellCount) + random.nextFloat()) * cellSize;
    const centerY = (Math.floor(cell / cellCount) + random.nextFloat()) * cellSize;
    for (let y = Math.ceil(centerY - cellSize); y < centerY + cellSize; y++) {
      for (let x = Math.ceil(centerX - cellSize); x < centerX + cellSize; x++) {
        const index = (y & (BILLOW_SIZE - 1)) * BILLOW_SIZE + (x & (BILLOW_SIZE - 1));
        const squaredDistance = ((x - centerX) * (x - centerX) + (y - centerY) * (y - centerY)) / (cellSize * cellSize);
        heights[index] = Math.max(heights[index], 1 - squaredDistance / BUMP_SQUARED_RADIUS);
      }
    }
  }
  return heights;
}

export function createBillowTexture(): DataTexture {
  const random = new Random(3);
  const sum = new Float32Array(BILLOW_SIZE ** 2);
  for (const {cellCount, weight} of BILLOW_OCTAVES) {
    const heights = createBumps(cellCount, random);
    for (let index = 0; index < sum.length; index++) sum[index] += weight * heights[index];
  }
  return createRepeatingTexture(sum);
}
