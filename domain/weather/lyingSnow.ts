import type {HourPoint} from '@veduta/domain/weather/snapshot';

const MIN_DEPTH_MM = 10;
const MELT_MM_PER_DEGREE_HOUR = 1.5;

/** Estimates from the snowfall and temperatures of `pastHours` whether snow still covers the ground. */
export function hasLyingSnow(pastHours: HourPoint[]): boolean {
  let depthMm = 0;
  for (const {snowfallAmount, temp} of pastHours) {
    const meltMm = MELT_MM_PER_DEGREE_HOUR * Math.max(temp, 0);
    depthMm = Math.max(depthMm + (snowfallAmount ?? 0) - meltMm, 0);
  }
  return depthMm >= MIN_DEPTH_MM;
}
