import type {Region, ViewRect} from '@veduta/painter/page/gpu/layer';

/** It divides every output width, so a tile is a whole number of pixels. */
export const TILE_COLUMN_COUNT = 72;
/** The heights of a region's rectangles, in tiles. */
const BAND_ROW_COUNTS = [16, 8, 4, 2, 1];
/** In view units. A rectangle that ends on a tile's border does not mark the next tile. */
const BORDER_TOLERANCE = 1e-6;

/**
 * Square tiles over an area, top row first. A software renderer runs every branch of a shader for every pixel,
 * so the only way to skip work is to draw only the tiles that need it.
 */
export class TileGrid {
  readonly rowCount: number;
  private readonly tileSize: number;
  private readonly left: number;
  private readonly top: number;
  private readonly marks: Uint8Array;

  constructor(area: ViewRect) {
    this.tileSize = area.width / TILE_COLUMN_COUNT;
    this.rowCount = Math.round(area.height / this.tileSize);
    this.left = area.x - area.width / 2;
    this.top = area.y + area.height / 2;
    this.marks = new Uint8Array(TILE_COLUMN_COUNT * this.rowCount);
  }

  /** Marks a tile and those within `margin` view units of it. */
  markTile(index: number, margin: number): void {
    const reach = Math.ceil(margin / this.tileSize);
    const column = index % TILE_COLUMN_COUNT;
    const row = Math.floor(index / TILE_COLUMN_COUNT);
    this.markBlock(column - reach, column + reach, row - reach, row + reach);
  }

  /** Marks the tiles within `margin` view units of a rectangle. */
  markRect({x, y, width, height}: ViewRect, margin: number): void {
    const [firstColumn, lastColumn] = [-1, 1].map(side => this.toTileIndex(x - this.left + side * (width / 2 + margin)));
    const [firstRow, lastRow] = [-1, 1].map(side => this.toTileIndex(this.top - y + side * (height / 2 + margin)));
    this.markBlock(firstColumn, lastColumn, firstRow, lastRow);
  }

  clearTile(index: number): void {
    this.marks[index] = 0;
  }

  /** Marks the tiles that the bounding boxes of indexed triangles touch. */
  markTriangles(indices: Uint32Array, {viewX, viewY}: {viewX: Float32Array; viewY: Float32Array}): void {
    const columns = new Int32Array(viewX.length);
    const rows = new Int32Array(viewX.length);
    for (let vertex = 0; vertex < columns.length; vertex++) {
      columns[vertex] = this.toTileIndex(viewX[vertex] - this.left);
      rows[vertex] = this.toTileIndex(this.top - viewY[vertex]);
    }
    for (let offset = 0; offset < indices.length; offset += 3) {
      const first = indices[offset];
      const second = indices[offset + 1];
      const third = indices[offset + 2];
      this.markBlock(
        Math.min(columns[first], columns[second], columns[third]),
        Math.max(columns[first], columns[second], columns[third]),
        Math.min(rows[first], rows[second], rows[third]),
        Math.max(rows[first], rows[second], rows[third]),
      );
    }
  }

  /** Covers the marked tiles with few, high rectangles. A software renderer shades the 4 x 4 pixel blocks along each triangle's edge twice. */
  toRegion(): Region {
    const remainingMarks = this.marks.slice();
    const region: ViewRect[] = [];
    for (const rowCount of BAND_ROW_COUNTS) {
      for (let firstRow = 0; firstRow + rowCount <= this.rowCount; firstRow += rowCount) region.push(...this.extractRects(remainingMarks, firstRow, rowCount));
    }
    return region;
  }

  /** Returns the marked rectangles that span a band of rows and are at least half as wide as high, and clears them in `marks`. */
  private extractRects(marks: Uint8Array, firstRow: number, rowCount: number): ViewRect[] {
    const rows = Array.from({length: rowCount}, (_, offset) => marks.subarray((firstRow + offset) * TILE_COLUMN_COUNT));
    const y = this.top - (firstRow + rowCount / 2) * this.tileSize;
    const rects: ViewRect[] = [];
    let start = 0;
    for (let end = 0; end <= TILE_COLUMN_COUNT; end++) {
      if (end < TILE_COLUMN_COUNT && rows.every(row => row[end] === 1)) continue;
      if (end - start >= rowCount / 2) {
        rects.push({x: this.left + ((start + end) / 2) * this.tileSize, y, width: (end - start) * this.tileSize, height: rowCount * this.tileSize});
        for (const row of rows) row.fill(0, start, end);
      }
      start = end + 1;
    }
    return rects;
  }

  private toTileIndex(distance: number): number {
    return Math.floor(distance / this.tileSize);
  }

  private markBlock(firstColumn: number, lastColumn: number, firstRow: number, lastRow: number): void {
    for (let row = Math.max(firstRow, 0); row <= Math.min(lastRow, this.rowCount - 1); row++) {
      for (let column = Math.max(firstColumn, 0); column <= Math.min(lastColumn, TILE_COLUMN_COUNT - 1); column++) this.marks[row * TILE_COLUMN_COUNT + column] = 1;
    }
  }
}

/** Returns the tiles of `area` that lie within `margin` view units of `rects`, which may overlap. */
export function coverRects(rects: readonly ViewRect[], area: ViewRect, margin = 0): Region {
  const grid = new TileGrid(area);
  for (const rect of rects) grid.markRect(rect, margin - BORDER_TOLERANCE);
  return grid.toRegion();
}
