import type {Layout} from '@veduta/painter/models/scene/layout';

/** In view units: about the height of the middle of the `town` view's land. */
const TOWN_SKY_BASE = 8;

/** Returns the view y at which stars fade out and lightning strikes. */
export function getSkyBase({view, camera, rows}: Layout): number {
  if (view === 'town' || view === 'globe') return TOWN_SKY_BASE;
  return camera.lens?.shift ?? rows?.horizonLevel ?? TOWN_SKY_BASE;
}

/** Returns 1 if the landmarks leave more open sky on the right, and -1 if on the left. The wallpaper crop is centered on them. */
export function getOpenSide({crops: {wallpaper}}: Layout): number {
  return wallpaper.left + wallpaper.width / 2 > 0.5 ? -1 : 1;
}
