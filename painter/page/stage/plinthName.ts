import {CanvasTexture, LinearFilter, type Texture} from 'three';

import type {PlaceFacts} from '@veduta/domain/brief';
import {LAND, PLINTH} from '@veduta/painter/models/ground/dimensions';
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
/** Their languages have a dotted capital İ. */
const DOTTED_I_COUNTRIES = ['TR', 'AZ'];

/** Returns a texture for NAME_AREA whose alpha is the town's name in capitals, shrunk to fit with its accents. */
export function createNameTexture({name, country}: PlaceFacts, pixelsPerUnit: number): Texture {
  const width = Math.ceil(NAME_AREA.width * pixelsPerUnit);
  const height = Math.ceil(NAME_AREA.height * pixelsPerUnit);
  const text = name.toLocaleUpperCase(DOTTED_I_COUNTRIES.includes(country) ? 'tr' : 'en');
  const context = createCanvasContext({width, height});
  context.font = `700 ${LAYOUT_FONT_PIXELS}px ${NAME_FONT_FAMILY}`;
  context.letterSpacing = text.length <= MAX_WIDELY_SPACED_LENGTH ? '0.3em' : '0.1em';

  const {actualBoundingBoxLeft: left, actualBoundingBoxRight: right, actualBoundingBoxAscent: ascent, actualBoundingBoxDescent: descent} = context.measureText(text);
  const scale = Math.min((FONT_SIZE * pixelsPerUnit) / LAYOUT_FONT_PIXELS, (width * MAX_FILL_FRACTION) / (left + right), (height * MAX_FILL_FRACTION) / (ascent + descent));
  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  context.fillText(text, (left - right) / 2, (ascent - descent) / 2);

  return Object.assign(new CanvasTexture(context.canvas), {flipY: false, generateMipmaps: false, minFilter: LinearFilter});
}
