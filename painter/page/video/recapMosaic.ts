import {type Region, type Size, TEXT_OVERLAY_COLORS} from '@veduta/domain/framing';
import {createCanvasContext} from '@veduta/painter/page/canvas';
import {drawText, type TextStyle} from '@veduta/painter/page/video/recapText';
import type {RecapOutline} from '@veduta/painter/protocol/pageApi';

const BACKGROUND_COLOR = '#142952';
const WORDMARK_COLOR = '#FFCB6B';
const TITLE_STYLE: TextStyle = {center: 0.14, fontSize: 0.07, weight: 900};
const WORDMARK_STYLE: TextStyle = {center: 0.9, fontSize: 0.052, weight: 900};
/** As fractions of the frame. */
const GRID = {width: 0.88, height: 0.64, center: 0.53};
/** As fractions of a cell. */
const TILE = {size: 0.94, cornerRadius: 0.08};

/** The ending of a recap: its title over a grid of all its scenes, which fills as they arrive. */
export interface RecapMosaic {
  canvas: HTMLCanvasElement;
  addTile(scene: ImageBitmap, crop: Region, index: number): void;
}

export function createRecapMosaic({title, sceneCount, size}: RecapOutline): RecapMosaic {
  const context = createCanvasContext(size, {isOpaque: true});
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'medium';
  drawText(context, title, TEXT_OVERLAY_COLORS.white.text, TITLE_STYLE);
  drawText(context, 'Veduta', WORDMARK_COLOR, WORDMARK_STYLE);
  const {columnCount, rowCount, cellSize} = chooseGrid(sceneCount, size);

  function addTile(scene: ImageBitmap, crop: Region, index: number): void {
    const row = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, sceneCount - row * columnCount);
    const tileSize = cellSize * TILE.size;
    const left = size.width / 2 + ((index % columnCount) - (rowLength - 1) / 2) * cellSize - tileSize / 2;
    const top = size.height * GRID.center + (row - (rowCount - 1) / 2) * cellSize - tileSize / 2;
    context.save();
    context.beginPath();
    context.roundRect(left, top, tileSize, tileSize, cellSize * TILE.cornerRadius);
    context.clip();
    context.drawImage(scene, 0, crop.top * scene.height, scene.width, scene.width, left, top, tileSize, tileSize);
    context.restore();
  }

  return {canvas: context.canvas, addTile};
}

/** Returns the grid with the largest cells. */
function chooseGrid(sceneCount: number, {width, height}: Size): {columnCount: number; rowCount: number; cellSize: number} {
  const grids = Array.from({length: sceneCount}, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(sceneCount / columnCount);
    return {columnCount, rowCount, cellSize: Math.min((width * GRID.width) / columnCount, (height * GRID.height) / rowCount)};
  });
  return grids.reduce((best, grid) => (grid.cellSize > best.cellSize ? grid : best));
}
