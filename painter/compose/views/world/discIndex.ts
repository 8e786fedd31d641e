import {getDistance} from '@veduta/painter/compose/geometry/fields';
import type {Point2} from '@veduta/painter/models/kit';

const CELL_SIZE = 8;
const CELLS_PER_ROW = 8192;

interface Disc {
  center: Point2;
  radius: number;
}

function listCellKeys([x, z]: Point2, radius: number): number[] {
  const keys: number[] = [];
  for (let row = Math.floor((z - radius) / CELL_SIZE); row * CELL_SIZE <= z + radius; row++) {
    for (let column = Math.floor((x - radius) / CELL_SIZE); column * CELL_SIZE <= x + radius; column++) keys.push(row * CELLS_PER_ROW + column);
  }
  return keys;
}

/** A spatial hash of discs in plan. */
export class DiscIndex {
  private readonly cells = new Map<number, Disc[]>();

  addDisc(center: Point2, radius: number): void {
    for (const key of listCellKeys(center, radius)) {
      const discs = this.cells.get(key) ?? [];
      discs.push({center, radius});
      this.cells.set(key, discs);
    }
  }

  overlapsDisc(center: Point2, radius: number): boolean {
    return listCellKeys(center, radius).some(key => this.cells.get(key)?.some(disc => getDistance(disc.center, center) < disc.radius + radius));
  }
}
