import {createCanvasContext} from '@veduta/painter/page/canvas';
import {CAPTION_FONT_FAMILY} from '@veduta/painter/page/fonts';
import type {Stage} from '@veduta/painter/page/stage/stage';
import namePlateShader from '@veduta/painter/page/styles/pixel/namePlate.glsl';
import {CELL_SIZE, snapToGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';
import {createViewTexture} from '@veduta/painter/page/viewCanvas';

/** In pixels of the grid. */
const PLATE = {height: 22, padding: 9, baseline: 15, maxTextWidth: 220};
const PLATE_VIEW_Y = -60;
const FONT = {font: `700 13px ${CAPTION_FONT_FAMILY}`, letterSpacing: '1px'};

/** The town's name on a plate, as a game names a new area. */
export function prepareNamePlate({passes, frame, layout}: Stage): FrameDrawer | null {
  const {name} = layout.caption;
  if (name === '') return null;
  const textWidth = Math.min(PLATE.maxTextWidth, Object.assign(createCanvasContext({width: 1, height: 1}), FONT).measureText(name).width);
  const columnCount = 2 * (Math.floor(textWidth / 2) + PLATE.padding);
  const plate = {...snapToGrid(0, PLATE_VIEW_Y), width: columnCount * CELL_SIZE, height: PLATE.height * CELL_SIZE};
  const letters = createViewTexture(passes, plate, context => {
    // In whole pixels, the baseline falls on the grid.
    context.resetTransform();
    Object.assign(context, FONT).fillText(name, PLATE.padding, PLATE.baseline, PLATE.maxTextWidth);
  });
  return () => passes.drawSprites(frame, namePlateShader, [plate], {uLetters: letters});
}
