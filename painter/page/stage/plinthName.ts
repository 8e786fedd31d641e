import {CanvasTexture, LinearFilter, type Texture} from 'three';

import {LAND, PLINTH} from '@veduta/painter/models/ground/dimensions';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {createCanvasContext} from '@veduta/painter/page/canvas';
import {NAME_FONT_FAMILY} from '@veduta/painter/page/fonts';
import type {ViewRect} from '@veduta/painter/page/gpu/layer';

/** The straight part of the plinth's front face, in scene x and y. */
export const NAME_AREA: ViewRect = {x: 0, y: (PLINTH.faceTop + PLINTH.faceBottom) / 2, width: LAND.size - 2 * LAND.cornerRadius, height: PLINTH.faceTop - PLINTH.faceBottom};

/** In scene units. */
const FONT_SIZE = 4.5;
const MAX_FILL_FRACTION = 0.9;
/** Text is laid out at this size and then scaled, because small font sizes round their metrics. */
const LAYOUT_FONT_PIXELS = 100;
const MAX_WIDELY_SPACED_LENGTH = 13;

function setNameFont(context: CanvasRenderingContext2D, text: string): void {
  context.font = `700 ${LAYOUT_FONT_PIXELS}px ${NAME_FONT_FAMILY}`;
  context.letterSpacing = text.length <= MAX_WIDELY_SPACED_LENGTH ? '0.3em' : '0.1em';
}

/** Returns the width of the letters in NAME_AREA, in scene units. */
export function measureNameWidth({layout: {caption}}: {layout: Layout}): number {
  const context = createCanvasContext({width: 1, height: 1});
  setNameFont(context, caption.capitalName);
  return Math.min((context.measureText(caption.capitalName).width * FONT_SIZE) / LAYOUT_FONT_PIXELS, NAME_AREA.width * MAX_FILL_FRACTION);
}

/** Returns a texture for NAME_AREA whose alpha is the town's name in capitals, shrunk to fit with its accents. */
export function createNameTexture({caption, profile}: Layout, pixelsPerUnit: number): Texture {
  const width = Math.ceil(NAME_AREA.width * pixelsPerUnit);
  const height = Math.ceil(NAME_AREA.height * pixelsPerUnit);
  const text = caption.capitalName;
  const context = createCanvasContext({width, height});
  setNameFont(context, text);

  const {actualBoundingBoxLeft: left, actualBoundingBoxRight: right, actualBoundingBoxAscent: ascent, actualBoundingBoxDescent: descent} = context.measureText(text);
  const scale = Math.min((FONT_SIZE * pixelsPerUnit) / LAYOUT_FONT_PIXELS, (width * MAX_FILL_FRACTION) / (left + right), (height * MAX_FILL_FRACTION) / (ascent + descent));
  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  context.fillText(text, (left - right) / 2, (ascent - descent) / 2);
  if (profile.hasOrnaments) drawOrnaments(context, (left + right) / 2, (width * MAX_FILL_FRACTION) / 2 / scale);

  return Object.assign(new CanvasTexture(context.canvas), {flipY: false, generateMipmaps: false, minFilter: LinearFilter});
}

/** Flanks the name with a diamond and a tapering rule, where there is room. Distances are from the centre. */
function drawOrnaments(context: CanvasRenderingContext2D, nameEnd: number, faceEnd: number): void {
  const diamondRadius = LAYOUT_FONT_PIXELS * 0.17;
  const diamondCentre = nameEnd + 4 * diamondRadius;
  const ruleStart = diamondCentre + 2 * diamondRadius;
  if (ruleStart + LAYOUT_FONT_PIXELS > faceEnd) return;
  const ornament = new Path2D(
    `M ${diamondCentre - diamondRadius} 0 L ${diamondCentre} ${diamondRadius} L ${diamondCentre + diamondRadius} 0 L ${diamondCentre} ${-diamondRadius} Z` +
      `M ${ruleStart} ${diamondRadius / 3} L ${faceEnd} 0 L ${ruleStart} ${-diamondRadius / 3} Z`,
  );
  context.fill(ornament);
  context.scale(-1, 1);
  context.fill(ornament);
}
