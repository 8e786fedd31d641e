import {CanvasTexture, LinearFilter, type Texture} from 'three';

import {createCanvasContext} from '@veduta/painter/page/canvas';
import type {ViewRect} from '@veduta/painter/page/gpu/layer';
import type {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';

/** Text is laid out at this size and then scaled, because small font sizes round their metrics. */
const LAYOUT_FONT_PIXELS = 100;

/** Text that is centered in a box, in view units. It shrinks from `fontSize` until it fits with its accents. */
export interface FittedText extends ViewRect {
  fontFamily: string;
  fontSize: number;
  letterSpacing?: string;
}

/** Returns a premultiplied texture of `area`, which `drawContent` fills in view units. `resolution` is a multiple of the frame's. */
export function createViewTexture(passes: PassRenderer, area: ViewRect, drawContent: (context: CanvasRenderingContext2D) => void, resolution = 1): Texture {
  const scale = passes.pixelsPerUnit * resolution;
  const context = createCanvasContext({width: Math.round(area.width * scale), height: Math.round(area.height * scale)});
  context.setTransform(scale, 0, 0, -scale, (area.width / 2 - area.x) * scale, (area.height / 2 + area.y) * scale);
  drawContent(context);
  return passes.trackResource(Object.assign(new CanvasTexture(context.canvas), {flipY: false, premultiplyAlpha: true, generateMipmaps: false, minFilter: LinearFilter}));
}

/** Fills `text` on a context from `createViewTexture`, and returns its width. */
export function fillFittedText(context: CanvasRenderingContext2D, text: string, {x, y, width, height, fontFamily, fontSize, letterSpacing = '0em'}: FittedText): number {
  context.save();
  Object.assign(context, {font: `700 ${LAYOUT_FONT_PIXELS}px ${fontFamily}`, letterSpacing});
  const {actualBoundingBoxLeft: left, actualBoundingBoxRight: right, actualBoundingBoxAscent: ascent, actualBoundingBoxDescent: descent} = context.measureText(text);
  const scale = Math.min(fontSize / LAYOUT_FONT_PIXELS, width / Math.abs(left + right), height / Math.abs(ascent + descent));
  context.transform(scale, 0, 0, -scale, x, y);
  context.fillText(text, (left - right) / 2, (ascent - descent) / 2);
  context.restore();
  return (left + right) * scale;
}

export function measureFittedText(text: string, box: FittedText): number {
  return fillFittedText(createCanvasContext({width: 1, height: 1}), text, box);
}
