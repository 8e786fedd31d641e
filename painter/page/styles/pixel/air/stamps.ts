import type {Color} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';
import stampShader from '@veduta/painter/page/styles/pixel/air/stamp.glsl';
import {createPixelGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';

export interface Bitmap {
  columnCount: number;
  rowCount: number;
  /** The `vParameters` of stamp.glsl. */
  rowPairs: number[];
}

/** Parses rows of `#` and `.`, separated by spaces. */
function parseBitmap(text: string): Bitmap {
  const rows = text.split(' ');
  const masks = rows.map(row => [...row].reduce((mask, character, column) => mask + (character === '#' ? 2 ** column : 0), 0));
  return {columnCount: rows[0].length, rowCount: rows.length, rowPairs: [0, 2, 4, 6].map(row => (masks.at(row) ?? 0) + 256 * (masks.at(row + 1) ?? 0))};
}

export const BITMAPS = {
  dot: parseBitmap('#'),
  block: parseBitmap('## ##'),
  cross: parseBitmap('.#. ### .#.'),
  ball: parseBitmap('.##. #### #### .##.'),
  sparkle: parseBitmap('...#... ...#... ..###.. ####### ..###.. ...#... ...#...'),
  crystal: parseBitmap('...#... .#.#.#. ..###.. ###.### ..###.. .#.#.#. ...#...'),
  splash: parseBitmap('#...# .#.#.'),
  birdUpstroke: parseBitmap('#.....# .##.##. ..###.. ...#...'),
  birdDownstroke: parseBitmap('....... .##.##. #.###.# ...#...'),
  openButterfly: parseBitmap('##...## ###.### ####### .#####. .##.##. .#...#.'),
  foldedButterfly: parseBitmap('.#.#. ##.## ##### .###. .#.#. .....'),
  risingLeaf: parseBitmap('..## .### ##..'),
  fallingLeaf: parseBitmap('##.. ###. ..##'),
};

/** A bitmap at a view position. */
export interface Stamp {
  bitmap: Bitmap;
  x: number;
  y: number;
  color: Color;
}

export function createStamp(bitmap: Bitmap, x: number, y: number, color: Color): Stamp {
  return {bitmap, x, y, color};
}

/** Returns a sprite that fills a rectangle, which may be turned. */
export function createStroke({x, y, width, height, angle, opacity}: Sprite, color: Color): Sprite {
  return {x, y, width, height, angle, opacity, color: toDisplayColor(color)};
}

export function drawStrokes({passes, frame}: Stage, strokes: readonly Sprite[]): void {
  passes.drawSprites(frame, stampShader, strokes);
}

/** Centres each stamp as near to its position as the grid allows. */
export function drawStamps({passes, frame, layout}: Stage, stamps: readonly Stamp[]): void {
  const {cellSize, snapPoint} = createPixelGrid(layout);
  const sprites = stamps.map(({bitmap, x, y, color}): Sprite => {
    const [width, height] = [bitmap.columnCount * cellSize, bitmap.rowCount * cellSize];
    const corner = snapPoint(x - width / 2, y - height / 2);
    return {x: corner.x + width / 2, y: corner.y + height / 2, width, height, color: toDisplayColor(color), parameters: bitmap.rowPairs};
  });
  passes.drawSprites(frame, stampShader, sprites);
}
