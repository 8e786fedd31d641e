import {clamp, interpolate} from '@veduta/painter/models/kit';

/** The mean encoded brightness of a well-exposed town. */
const TARGET_BRIGHTNESS = {day: 0.44, night: 0.33};
/** Snow should stay brighter than an average town, and rain by day darker, so that its lamps show. */
const SNOW_GAIN = 0.28;
const RAIN_LOSS = 0.22;
/** Below 2, a dark town stays somewhat darker than a pale one. */
const ADAPTATION_EXPONENT = 1.6;
const EXPOSURE_RANGE = [0.85, 1.5] as const;

/** Returns the mean brightness of the opaque pixels of RGBA `pixels`, from 0 to 1. */
export function measureBrightness(pixels: Uint8ClampedArray): number {
  let sum = 0;
  let coverage = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    sum += 0.3 * pixels[offset] + 0.55 * pixels[offset + 1] + 0.15 * pixels[offset + 2];
    coverage += pixels[offset + 3];
  }
  return sum / Math.max(coverage, 1);
}

/** Returns the factor for daylight that moves a town of `brightness` towards the usual brightness of its hour. */
export function chooseExposure(brightness: number, {darkness, snowCover, rainfall}: Record<'darkness' | 'snowCover' | 'rainfall', number>): number {
  const target = interpolate(TARGET_BRIGHTNESS.day, TARGET_BRIGHTNESS.night, darkness) * (1 + SNOW_GAIN * snowCover - RAIN_LOSS * rainfall * (1 - darkness));
  return clamp((target / brightness) ** ADAPTATION_EXPONENT, ...EXPOSURE_RANGE);
}
