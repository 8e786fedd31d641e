import fc from 'fast-check';
import {expect, it} from 'vitest';

import {coverRects, TILE_COLUMN_COUNT, TileGrid} from '@veduta/painter/page/stage/tileGrid';

/** Its tiles are one unit wide. */
const AREA = {x: 0, y: 0, width: TILE_COLUMN_COUNT, height: 10};

function measureArea(region) {
  return region.reduce((sum, {width, height}) => sum + width * height, 0);
}

it('covers each marked tile exactly once', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(TILE_COLUMN_COUNT * 3), {size: 'large'}), indices => {
      const grid = new TileGrid(AREA);
      for (const index of indices) grid.markTile(index, 0);
      return measureArea(grid.toRegion()) === new Set(indices).size;
    }),
  );
});

it('joins the tiles that a triangle touches into one rectangle', () => {
  const grid = new TileGrid(AREA);

  grid.markTriangles(Uint32Array.of(0, 1, 2), {viewX: Float32Array.of(-0.5, 1.5, 0), viewY: Float32Array.of(0.2, 0.2, 0.8)});

  expect(grid.toRegion()).toEqual([{x: 0.5, y: 0.5, width: 3, height: 1}]);
});

it('joins rows of marked tiles into one rectangle', () => {
  const grid = new TileGrid(AREA);

  grid.markTile(0, 7);

  expect(grid.toRegion()).toEqual([{x: -32, y: 1, width: 8, height: 8}]);
});

it('covers overlapping rectangles once', () => {
  const rects = [0, 1].map(x => ({x, y: 0, width: 4, height: 2}));

  expect(measureArea(coverRects(rects, AREA))).toBe(10);
});

it('clips a margin to its area', () => {
  const grid = new TileGrid(AREA);

  grid.markTile(0, 1);

  expect(measureArea(grid.toRegion())).toBe(4);
});
