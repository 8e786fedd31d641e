import {addBorderPlants, chooseHedgeColor} from '@veduta/painter/compose/rows/framing';
import type {Crest, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import type {Street} from '@veduta/painter/compose/rows/views/street';
import {addWaves, listWaveLevels} from '@veduta/painter/compose/rows/water';
import {listPoints, mixColors, smoothStep} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** `[x, scale]` of the people nearest to the viewer. They stand beside the town's name. */
const FIGURES = listPoints([36, 15], [48, 16.5]);
const BANK_HEIGHTS = {figures: 8, plants: 14};
const SHADE_COLOR = 0x584878;

/** Adds the nearest sheets of a paper street: large figures on the side away from the landmark, and a planted bank on the other. */
export function addStreetForeground(builder: RowsBuilder, {plan, dressing, instance, openSide}: Street): void {
  const side = -(openSide || Math.sign(instance.x) || 1);
  function createBank(bankSide: number, height: number): Crest {
    return x => VIEW.bottom - 3 + height * smoothStep(-24, 44, x * bankSide);
  }

  builder.endMirrors();
  if (plan.floor === 'canal') listWaveLevels(VIEW.bottom + 12, VIEW.bottom).forEach((y, index) => addWaves(builder, y, {index, isMoving: true}));
  if (openSide === 0) {
    builder.addObject({type: 'cutout', id: 'flowerHedge', width: 44, height: 9, color: chooseHedgeColor(builder)}, {x: -side * 52, y: VIEW.bottom + 8, z: builder.claimDepth()});
    builder.addSheet({...builder.getLandPaper(1), getHeight: createBank(-side, BANK_HEIGHTS.plants), bottom: VIEW.bottom - 5});
    addBorderPlants(builder, [-side]);
  }

  const getHeight = createBank(side, BANK_HEIGHTS.figures);
  for (const [distance, scale] of FIGURES) {
    const pose = {x: side * distance, y: getHeight(side * distance) - 0.5, z: builder.claimDepth(8), yaw: side > 0 ? 180 : 0, scale};
    builder.addRockingMover({type: 'prop', id: builder.town.activity.pedestrian}, pose, {swing: 1.5});
  }
  const paper = dressing.pavement === undefined ? builder.getLandPaper(3) : ({color: mixColors(dressing.pavement, SHADE_COLOR, 0.55), material: 'paving'} as const);
  builder.addSheet({...paper, getHeight, bottom: VIEW.bottom - 5});
}
