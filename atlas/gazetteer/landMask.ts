import type {Coordinates} from '@veduta/domain/place';

const CELL_SIZE_DEGREES = 0.5;
const COLUMN_COUNT = 360 / CELL_SIZE_DEGREES;
const ROW_COUNT = 180 / CELL_SIZE_DEGREES;

function getCellIndex({lat, lon}: Coordinates): number {
  const row = Math.min(Math.floor((lat + 90) / CELL_SIZE_DEGREES), ROW_COUNT - 1);
  const column = Math.floor((lon + 180) / CELL_SIZE_DEGREES) % COLUMN_COUNT;
  return row * COLUMN_COUNT + column;
}

function getCellCenter(index: number): Coordinates {
  return {lat: (Math.floor(index / COLUMN_COUNT) + 0.5) * CELL_SIZE_DEGREES - 90, lon: ((index % COLUMN_COUNT) + 0.5) * CELL_SIZE_DEGREES - 180};
}

/** Builds a global grid that holds 1 for each cell with land at its center or a coastline in it. */
export function buildLandMask(isLand: (point: Coordinates) => boolean, coastline: Iterable<Coordinates>): Uint8Array {
  const landMask = Uint8Array.from({length: ROW_COUNT * COLUMN_COUNT}, (_, index) => Number(isLand(getCellCenter(index))));
  for (const point of coastline) {
    landMask[getCellIndex(point)] = 1;
  }
  return landMask;
}

export function isNearLand(landMask: Uint8Array, point: Coordinates): boolean {
  return landMask[getCellIndex(point)] === 1;
}
