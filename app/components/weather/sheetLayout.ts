import {RADII} from '@veduta/app/theme';
import {SCENE_ASPECT_RATIO, type Size} from '@veduta/domain/framing';

/** Two rows of the forecast sheet show before scrolling. */
export const SHEET_ROW_HEIGHT = 50;
const COLLAPSED_HEIGHT = 2 * SHEET_ROW_HEIGHT;

/** The fraction of a scene's height above which the diorama lies. */
const DIORAMA_BOTTOM = 0.91;
/** Fits the header, the temperature, a legible town and its caption. */
const MIN_TOWN_BACKDROP_HEIGHT = 464;

/** Returns the sheet's distance from the top of the screen. On a short screen it lies below the fold, never over the art. */
export function getSheetTop(screenSize: Size, hasScene: boolean): number {
  const preferredTop = screenSize.height - COLLAPSED_HEIGHT;
  if (!hasScene) return Math.max(preferredTop, MIN_TOWN_BACKDROP_HEIGHT);

  const sceneHeight = screenSize.width / SCENE_ASPECT_RATIO;
  // The scene must reach behind the sheet's rounded corners.
  return Math.round(Math.min(Math.max(preferredTop, sceneHeight * DIORAMA_BOTTOM), sceneHeight - RADII.sheet));
}
