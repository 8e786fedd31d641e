import {RADII} from '@veduta/app/theme';
import {type Region, SCENE_ASPECT_RATIO, type SceneCrops, type Size} from '@veduta/domain/framing';

/** The sheet may cover the scene below this fraction of its height, unless the town's name is there. */
const SUBJECT_BOTTOM = 0.93;
const NAME_MARGIN = 0.008;
const MAX_CAPTION_OFFSET = 0.05;

/** A caption is centered under the picture. A name on a plinth's side is part of the subject. */
function isCaption({left, width}: Region): boolean {
  return Math.abs(left + width / 2 - 0.5) < MAX_CAPTION_OFFSET;
}

/**
 * Returns the scene's offset, in points, in an area whose bottom lies under the sheet's corners. The scene rises until its name clears the sheet.
 * If that would push the landmarks under the status bar, the sheet covers the whole of a caption instead.
 */
export function getSceneTop({width, height}: Size, {name, thumbnail}: SceneCrops, statusBarHeight: number): number {
  const sceneHeight = width / SCENE_ASPECT_RATIO;
  const sheetTop = height - RADII.sheet;
  const bottomFraction = Math.max(SUBJECT_BOTTOM, name ? name.top + name.height + NAME_MARGIN : 0);
  const topShowingName = Math.min(0, sheetTop - bottomFraction * sceneHeight);
  const topShowingLandmarks = Math.min(0, statusBarHeight - thumbnail.top * sceneHeight);
  if (topShowingName >= topShowingLandmarks) return topShowingName;
  if (name === null) return topShowingLandmarks;
  if (!isCaption(name)) return topShowingName;

  const topHidingName = height - name.top * sceneHeight;
  return topHidingName > 0 ? topShowingName : Math.max(topShowingLandmarks, topHidingName);
}
