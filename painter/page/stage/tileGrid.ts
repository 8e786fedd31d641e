import type {Region, ViewRect} from '@veduta/painter/page/gpu/layer';

/** It divides every output width, so a tile is a whole number of pixels. */
export const TILE_COLUMN_COUNT = 72;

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

  /** Returns each run of marked tiles in a row as one rectangle. */
  toRegion(): Region {
    const region: ViewRect[] = [];
    for (let row = 0; row < this.rowCount; row++) {
      const marks = this.marks.subarray(row * TILE_COLUMN_COUNT, (row + 1) * TILE_COLUMN_COUNT);
      let start = marks.indexOf(1);
      while (start >= 0) {
        const gap = marks.indexOf(0, start);
        const end = gap < 0 ? TILE_COLUMN_COUNT : gap;
        region.push({x: this.left + ((start + end) / 2) * this.tileSize, y: this.top - (row + 0.5) * this.tileSize, width: (end - start) * this.tileSize, height: this.tileSize});
        start = marks.indexOf(1, end);
      }
    }
    return region;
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
