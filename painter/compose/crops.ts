import {DEFAULT_CROPS, getStoryBadgeRegion, raiseAboveCutName, type Region, SCENE_ASPECT_RATIO, type SceneCrops, WIDE_CROP_HEIGHT} from '@veduta/domain/framing';
import type {View} from '@veduta/domain/sceneOptions';
import {clamp} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** A rectangle in view coordinates. */
export interface ViewBounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

/** The least sky above the subject, as a fraction of the picture's height. The small widget's text lies there. */
const MIN_HEADROOM = {thumbnail: 0.02, smallWidget: 0.1, mediumWidget: 0.01};

/** The medium widget's text and scrim cover a wide crop up to this fraction of its width. */
const WIDE_TEXT_RIGHT = 0.67;

export function toRegion({left, right, bottom, top}: ViewBounds): Region {
  const [minX, maxX] = [left, right].map(x => clamp((x - VIEW.left) / VIEW.width, 0, 1));
  const [minY, maxY] = [top, bottom].map(y => clamp(1 - (y - VIEW.bottom) / VIEW.height, 0, 1));
  return {left: minX, top: minY, width: maxX - minX, height: maxY - minY};
}

/** Centers a full-width crop on `subject`. A subject that is too tall loses its base, since a landmark is known by its top. */
function fitCrop(subject: Region, height: number, minHeadroom: number): Region {
  const headroom = Math.max(minHeadroom, (height - subject.height) / 2);
  return {left: 0, top: clamp(subject.top - headroom, 0, 1 - height), width: 1, height};
}

function fitWallpaper(subject: Region): Region {
  const {wallpaper} = DEFAULT_CROPS;
  return {...wallpaper, left: clamp(subject.left + (subject.width - wallpaper.width) / 2, 0, 1 - wallpaper.width)};
}

/** Returns crops that show `subjectBounds`: the landmarks, and as much of the ground before them as the view is about. */
export function createCrops(subjectBounds: ViewBounds, name: Region | null): SceneCrops {
  const subject = toRegion(subjectBounds);
  const thumbnail = raiseAboveCutName(fitCrop(subject, SCENE_ASPECT_RATIO, MIN_HEADROOM.thumbnail), name);
  const isBehindWideText = subject.left + subject.width < WIDE_TEXT_RIGHT;
  return {
    thumbnail,
    smallWidget: raiseAboveCutName(fitCrop(subject, SCENE_ASPECT_RATIO, MIN_HEADROOM.smallWidget), name),
    mediumWidget: isBehindWideText ? thumbnail : fitCrop(subject, WIDE_CROP_HEIGHT, MIN_HEADROOM.mediumWidget),
    wallpaper: fitWallpaper(subject),
    storyBadge: getStoryBadgeRegion(name),
    name,
  };
}

/** Gives the medium widget a square in the views whose whole subject is one centered object, which a wide crop would cut and put behind its text. */
export function fitCropsToView(crops: SceneCrops, view: View): SceneCrops {
  return view === 'town' || view === 'closeUp' || view === 'globe' ? {...crops, mediumWidget: crops.thumbnail} : crops;
}
