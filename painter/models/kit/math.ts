/** An inclusive range. */
export type Range = readonly [min: number, max: number];

export const FULL_TURN_DEGREES = 360;

/** Successive multiples of this angle spread points evenly around an axis. */
export const GOLDEN_ANGLE_DEGREES = 137.508;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function getSine(degrees: number): number {
  return Math.sin(toRadians(degrees));
}

export function getCosine(degrees: number): number {
  return Math.cos(toRadians(degrees));
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Rises smoothly from 0 at `start` to 1 at `end`. `start` may be the greater. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns `count` samples at fractions from 0 to 1 inclusive. A single sample is taken at 0.5. */
export function sampleRange<Sample>(count: number, getSample: (fraction: number, index: number) => Sample): Sample[] {
  const samples: Sample[] = [];
  for (let index = 0; index < count; index++) {
    samples.push(getSample(count > 1 ? index / (count - 1) : 0.5, index));
  }
  return samples;
}

/** Interpolates linearly in `[input, output]` rows sorted by input. Beyond the table, the nearest row holds. */
export function interpolateTable(table: readonly (readonly [number, number])[], input: number): number {
  let nextIndex = 0;
  while (nextIndex < table.length && table[nextIndex][0] <= input) nextIndex++;
  if (nextIndex === 0) return table[0][1];
  if (nextIndex === table.length) return table[table.length - 1][1];
  const start = table[nextIndex - 1];
  const end = table[nextIndex];
  return interpolate(start[1], end[1], (input - start[0]) / (end[0] - start[0]));
}
