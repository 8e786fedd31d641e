import type {Appearance, Light} from '@veduta/painter/models/scene/appearance';

/** In view units. A low sun looks larger. */
const DISC_RADII: Record<Light['time'], number> = {day: 6, dawn: 7, golden: 9, night: 7};
const HOT_SUN_GROWTH = 0.4;

/** Returns the radius of the sun, or at night the moon, before a style's own factor. */
export function getBaseDiscRadius({light, weather}: Appearance): number {
  return DISC_RADII[light.time] * (light.time === 'day' ? 1 + HOT_SUN_GROWTH * weather.heat : 1);
}
