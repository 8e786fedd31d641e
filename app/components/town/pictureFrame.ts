import {SCENE_ASPECT_RATIO, type Size} from '@veduta/domain/framing';

/** Fractions of a 9:16 picture's height: the span of a town with its sun and clouds, and the middle of its landmarks. */
const TOWN_SPAN = {top: 0.33, bottom: 0.92};
const FOCUS_Y = 0.607;

/** The position of a whole 9:16 picture, relative to the box that clips it. */
export interface PictureFrame extends Size {
  position: 'absolute';
  left: number;
  top: number;
}

export interface VerticalInsets {
  topInset?: number;
  bottomInset?: number;
}

/** Shows the whole town between the insets, resting on the lower one. On a short box the picture is narrower than the box. */
export function getContainedFrame(box: Size, {topInset = 0, bottomInset = 0}: VerticalInsets): PictureFrame {
  const availableHeight = Math.max(0, box.height - topInset - bottomInset);
  const height = Math.min(box.width / SCENE_ASPECT_RATIO, availableHeight / (TOWN_SPAN.bottom - TOWN_SPAN.top));
  const width = height * SCENE_ASPECT_RATIO;
  return {position: 'absolute', width, height, left: (box.width - width) / 2, top: box.height - bottomInset - TOWN_SPAN.bottom * height};
}

/** Fills the box, centered on the landmarks. Where the picture is tall enough, it hides what lies below the fraction `maxBottom`. */
export function getCoveringFrame(box: Size, maxBottom = 1): PictureFrame {
  const height = Math.max(box.width / SCENE_ASPECT_RATIO, box.height);
  const width = height * SCENE_ASPECT_RATIO;
  const hiddenHeight = Math.min(FOCUS_Y * height - box.height / 2, maxBottom * height - box.height);
  return {position: 'absolute', width, height, left: (box.width - width) / 2, top: -Math.max(0, hiddenHeight)};
}
