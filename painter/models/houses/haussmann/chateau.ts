import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {type Builder, createRectangle, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addBlock,
  addChimney,
  addDormer,
  addHipRoof,
  addPortal,
  addSpire,
  addStairs,
  addUplights,
  addWindowGrid,
  LIMESTONE,
  MARBLE,
  PALE_STONE,
  RED_BRICK,
  SLATE,
} from '@veduta/painter/models/parts';

const WALLS: readonly Surface[] = [PALE_STONE, LIMESTONE, {color: 0xe0d4c0, material: 'stone'}];
const DEPTH = 9;

function addRoundTower(builder: Builder, wall: Surface, radius: number, height: number): void {
  builder.addLathe(wall, {profile: listPoints([radius + 0.4, 0], [radius, 2], [radius, height - 2], [radius + 0.35, height - 1.5], [radius + 0.35, height])});
  addSpire(builder, SLATE, {radius: radius + 0.75, height: radius * 2.7, sides: 16, finial: 'spike', y: height});
  builder.repeatAround({count: 5, radius}, () => addWindowGrid(builder, {width: 1.6, height: height - 4.6, storeyHeight: 3, fill: [0.45, 0.5], y: 2.4}));
}

/** A Loire château: a steep-roofed hall between round towers. */
export const chateau: Centrepiece = {
  site: 'ground',
  apron: 'garden',
  build(builder) {
    const {random} = builder;
    const wall = random.pickItem(WALLS);
    const width = random.nextBetween(15, 21);
    const height = random.nextBetween(8, 10.5);
    const towerRadius = random.nextBetween(1.9, 2.7);
    const plan = createRectangle(width, DEPTH);
    addBlock(builder, wall, {plan, height, cornice: PALE_STONE, windows: {spacing: 2.3, storeyHeight: 3, frame: MARBLE, hasBars: true}});
    addHipRoof(builder, SLATE, {width, depth: DEPTH, height: 6.4, overhang: 0.2, y: height});
    builder.repeatAlong({length: width - 6, count: 4, y: height, z: DEPTH / 2}, () => addDormer(builder, PALE_STONE, {scale: 1.7}));
    builder.mirrorX(() => addChimney(builder, RED_BRICK, {height: 5, width: 0.8, potCount: 3, x: width * 0.26, y: height + 2.6, z: -1}));
    builder.repeatAt(plan.slice(0, random.pickItem([2, 4])), () => addRoundTower(builder, wall, towerRadius, height + 2.5));
    if (random.nextBoolean(0.6)) builder.addAtPose({z: -DEPTH / 2}, () => addRoundTower(builder, wall, 3, height + 9));
    addPortal(builder, MARBLE, {width: 3, height: 4, y: 0.9, z: DEPTH / 2});
    addStairs(builder, wall, {width: 5, height: 0.9, depth: 2, z: DEPTH / 2});
    addUplights(builder, {plan});
  },
};
