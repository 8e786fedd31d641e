import type {Layout} from '@veduta/painter/models/scene/layout';

/** In view units: about the height of the middle of the `town` view's land. */
const TOWN_SKY_BASE = 8;

/** Returns the view y at which stars fade out and lightning strikes. */
export function getSkyBase({view, camera, rows}: Layout): number {
  if (view === 'town' || view === 'globe') return TOWN_SKY_BASE;
  return camera.lens?.shift ?? rows?.horizonLevel ?? TOWN_SKY_BASE;
}
