import type {SheetPaper} from '@veduta/painter/compose/rows/paperColors';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {AIRLINER_SIZE} from '@veduta/painter/models/parts';
import {VIEW} from '@veduta/painter/models/scene/camera';

const RUNWAY_SHEET_HEIGHT = 13;
const AIRLINER_SCALE = 3.4;

export const RUNWAY_PAPER: SheetPaper = {color: 0x646c80, material: 'road', pattern: 'road', accent: 0xf5f1e6};

/** Adds a runway with an airliner on it, and grass from there to the bottom of the picture. */
export function addRunwayRows(builder: RowsBuilder, level: number): void {
  const top = level - 7;
  const bottom = top - RUNWAY_SHEET_HEIGHT;
  builder.addSheet({...builder.getLandPaper(2), getHeight: () => level + 0.4, bottom: top - 3});
  builder.addSheet({...RUNWAY_PAPER, getHeight: () => top, bottom: bottom - 3});
  const z = builder.claimDepth(2 * AIRLINER_SIZE.radius * AIRLINER_SCALE);
  const direction = builder.random.pickItem([-1, 1]);
  builder.addMoverRow({type: 'fixture', id: 'airliner'}, {getHeight: () => bottom + 4, z, scale: AIRLINER_SCALE, direction, copyCount: 1, offset: 0.35, gait: 'roll'});
  builder.addSheet({...builder.getLandPaper(1), getHeight: () => bottom + 2, bottom: Math.min(bottom, VIEW.bottom) - 3});
}
