import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addTieredRoof, createGardenCentrepiece, type Finishes, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle} from '@veduta/painter/models/kit';
import {addBlock, addFinial, addPodium, addPortal, addStairs, addUplights, GOLD, GRANITE, LIT_GLASS} from '@veduta/painter/models/parts';

const SANCTUM_HEIGHT = 4;

/** A Hindu temple of Nepal or Bali: a sanctum under a stack of roofs, on a stepped plinth with one or two shrines. */
export function createTieredTemple(palette: Palette, tierCounts: readonly number[]): Centrepiece {
  return createGardenCentrepiece(palette, (builder, finishes) => buildTieredTemple(builder, finishes, builder.random.pickItem(tierCounts)), 'hindu');
}

function addShrine(builder: Builder, finishes: Finishes, {tierCount, plinthHeight}: {tierCount: number; plinthHeight: number}): void {
  const {wall, accent} = finishes;
  const decorateFacade = (): void => addPortal(builder, accent, {width: 2.4, height: 3, shape: 'ogee', door: LIT_GLASS});
  const roofBottom = plinthHeight + SANCTUM_HEIGHT;
  addPodium(builder, wall, {plan: createRectangle(8, 8), height: plinthHeight, stepCount: 3, treadDepth: 1});
  addStairs(builder, GRANITE, {width: 2.6, height: plinthHeight, depth: 3.6, z: 4});
  addBlock(builder, wall, {plan: createRectangle(6, 6), height: SANCTUM_HEIGHT, decorateFacade, y: plinthHeight});
  const roofHeight = addTieredRoof(builder, finishes, {width: 9.5, topWidth: 4, tierCount, tierHeight: 1.4 + 7 / tierCount, y: roofBottom});
  addFinial(builder, GOLD, {height: 2.6, y: roofBottom + roofHeight - 0.4});
}

function buildTieredTemple(builder: Builder, finishes: Finishes, tierCount: number): void {
  const {random} = builder;
  addShrine(builder, finishes, {tierCount, plinthHeight: random.nextBetween(2.4, 5)});
  for (const side of random.pickItem([[-1], [1], [-1, 1], [-1, 1]])) {
    const pose = {scale: random.nextBetween(0.45, 0.62), x: side * 9.4, z: random.nextBetween(-2, 3)};
    builder.addAtPose(pose, () => addShrine(builder, finishes, {tierCount: Math.max(2, tierCount - 2), plinthHeight: 2.4}));
  }
  addUplights(builder, {plan: createRectangle(12, 12)});
}
