import {SCENE_ASPECT_RATIO, type Region, type SceneCrops, type Size} from '@veduta/domain/framing';

/** Two rows of the forecast sheet show before scrolling. */
export const SHEET_ROW_HEIGHT = 50;
const COLLAPSED_HEIGHT = 2 * SHEET_ROW_HEIGHT;

/** The fraction of a scene's height above which the diorama lies. */
const DIORAMA_BOTTOM = 0.91;
/** In points, between the town's name and the sheet. */
const NAME_MARGIN = 4;
/** In points. More would move the text off the calm sky for which its scrim was measured. */
const MAX_SCENE_LIFT = 26;
/** The room that the scene's time chip takes above the sheet's trailing corner: points, and a fraction of the width. */
const TIME_CHIP_HEIGHT = 40;
const TIME_CHIP_LEFT = 0.6;
/** Fits the header, the temperature, a legible town and its caption. */
const MIN_TOWN_BACKDROP_HEIGHT = 464;

/** A banner that wraps raises the sheet, so that the row under it stays whole. Banners that fill both rows show alone. */
function getCollapsedHeight(bannerHeight: number): number {
  return bannerHeight < COLLAPSED_HEIGHT ? Math.max(bannerHeight + SHEET_ROW_HEIGHT, COLLAPSED_HEIGHT) : bannerHeight;
}

/** Returns the sheet's distance from the top of the screen. On a short screen it lies below the fold, never over the art. */
export function getSheetTop(screenSize: Size, sceneCrops: SceneCrops | undefined, bannerHeight = 0): number {
  const preferredTop = screenSize.height - getCollapsedHeight(bannerHeight);
  if (!sceneCrops) return Math.max(preferredTop, MIN_TOWN_BACKDROP_HEIGHT);

  const sceneHeight = screenSize.width / SCENE_ASPECT_RATIO;
  const {name} = sceneCrops;
  const nameBottom = name ? (name.top + name.height) * sceneHeight + NAME_MARGIN : 0;
  return Math.floor(Math.min(Math.max(preferredTop, sceneHeight * DIORAMA_BOTTOM, nameBottom), sceneHeight));
}

/** Returns how far a scene rises so that its name clears the collapsed sheet, or 0 where `MAX_SCENE_LIFT` is not enough. */
export function getSceneLift(screenSize: Size, sceneCrops: SceneCrops | undefined, bannerHeight = 0): number {
  const overflow = getSheetTop(screenSize, sceneCrops, bannerHeight) + getCollapsedHeight(bannerHeight) - screenSize.height;
  return sceneCrops && overflow <= MAX_SCENE_LIFT ? Math.max(overflow, 0) : 0;
}

/** Returns how far the scene's time chip must rise from the sheet to clear the town's name. */
export function getTimeChipOffset(screenSize: Size, sheetTop: number, name: Region | null): number {
  const sceneHeight = screenSize.width / SCENE_ASPECT_RATIO;
  const coversName = name !== null && name.left + name.width > TIME_CHIP_LEFT && (name.top + name.height) * sceneHeight > sheetTop - TIME_CHIP_HEIGHT;
  return coversName ? sheetTop - name.top * sceneHeight : 0;
}
