import type {Brief} from '@veduta/domain/brief';
import type {SceneCrops} from '@veduta/domain/framing';
import type {Style, View} from '@veduta/domain/sceneOptions';
import {getVariantIndex, pickVariant} from '@veduta/painter/compose/variant';
import {clamp, type Range} from '@veduta/painter/models/kit';
import {getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';
import type {LoopZoom} from '@veduta/painter/models/scene/layout';

/** `focusShifts` move the fixed point sideways, in fractions of the picture's width, which makes the zoom a pan as well. */
const VIEW_ZOOMS: Record<View, {growth: number; focusShifts: readonly number[]}> = {
  town: {growth: 0.05, focusShifts: [0]},
  street: {growth: 0.07, focusShifts: [0]},
  skyline: {growth: 0.05, focusShifts: [-0.4, 0.4]},
  closeUp: {growth: 0.06, focusShifts: [0, -0.2, 0.2]},
  globe: {growth: 0.06, focusShifts: [0]},
  aerial: {growth: 0.06, focusShifts: [-0.35, 0, 0.35]},
};

/** A printed or painted sheet shows its margins, so it zooms less and only about its middle. Resampling would blur Pixel's grid. */
const STYLE_ZOOMS: Record<Style, {growthFactor: number; canPan: boolean} | null> = {
  miniature: {growthFactor: 1, canPan: true},
  illustration: {growthFactor: 0.7, canPan: false},
  watercolor: {growthFactor: 0.8, canPan: false},
  pixel: null,
  papercut: {growthFactor: 0.8, canPan: true},
};

/** Limits a fixed point so that the interval from `start` to `end` stays inside the picture. All three are fractions of the picture. */
function limitFocus(focus: number, [start, end]: Range, maxScale: number): number {
  const growth = maxScale - 1;
  return clamp(clamp(focus, (maxScale * end - 1) / growth, (maxScale * start) / growth), 0, 1);
}

/** Zooms a video towards the subject of `crops`, and never cuts off the town's name. */
export function chooseLoopZoom(brief: Brief, {thumbnail, wallpaper, name}: SceneCrops): LoopZoom | null {
  const styleZoom = STYLE_ZOOMS[brief.style];
  if (!styleZoom) return null;
  const {growth, focusShifts} = VIEW_ZOOMS[brief.view];
  const maxScale = 1 + growth * styleZoom.growthFactor;
  const focusX = styleZoom.canPan ? wallpaper.left + wallpaper.width / 2 + pickVariant(getVariantIndex(brief), focusShifts) : 0.5;
  const focusY = thumbnail.top + thumbnail.height / 2;
  const {left, top, width, height} = name ?? {...thumbnail, left: wallpaper.left, width: wallpaper.width};
  return {
    x: VIEW.left + VIEW.width * limitFocus(focusX, [left, left + width], maxScale),
    y: getViewHeight(1 - limitFocus(focusY, [top, top + height], maxScale)),
    maxScale,
  };
}
