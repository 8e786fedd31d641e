import {createCanvasContext} from '@veduta/painter/page/canvas';
import {CAPTION_FONT_FAMILY} from '@veduta/painter/page/fonts';
import type {Stage} from '@veduta/painter/page/stage/stage';
import namePlateShader from '@veduta/painter/page/styles/pixel/namePlate.glsl';
import {createPixelGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';
import {createViewTexture} from '@veduta/painter/page/viewCanvas';

/** In pixels of a grid with `columnCount` columns. */
const PLATE = {columnCount: 360, fontSize: 13, height: 22, padding: 9, baseline: 15, maxTextWidth: 220};
const PLATE_VIEW_Y = -60;

/** The town's name on a plate, as a game names a new area. */
export function prepareNamePlate({passes, frame, layout}: Stage): FrameDrawer | null {
  const {name} = layout.caption;
  if (name === '') return null;
  const {cellSize, snapPoint} = createPixelGrid(layout);
  const toPixels = (length: number): number => Math.round((length * layout.profile.pixelColumnCount) / PLATE.columnCount);
  const font = {font: `700 ${toPixels(PLATE.fontSize)}px ${CAPTION_FONT_FAMILY}`, letterSpacing: '1px'};
  const textWidth = Math.min(toPixels(PLATE.maxTextWidth), Object.assign(createCanvasContext({width: 1, height: 1}), font).measureText(name).width);
  const columnCount = 2 * (Math.floor(textWidth / 2) + toPixels(PLATE.padding));
  const plate = {...snapPoint(0, PLATE_VIEW_Y), width: columnCount * cellSize, height: 2 * toPixels(PLATE.height / 2) * cellSize};
  const letters = createViewTexture(passes, plate, context => {
    // In whole pixels, the baseline falls on the grid.
    context.resetTransform();
    Object.assign(context, font).fillText(name, toPixels(PLATE.padding), toPixels(PLATE.baseline), toPixels(PLATE.maxTextWidth));
  });
  return () => passes.drawSprites(frame, namePlateShader, [plate], {uLetters: letters});
}
