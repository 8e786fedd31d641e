import {type Builder, createCircle, createRectangle, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBlock,
  addCapitolDrum,
  addCapitolWing,
  addDome,
  addDormer,
  addDrum,
  addFlagpole,
  addPortico,
  addStairs,
  addUplights,
  GOLD,
  LAWN,
  LIT_GLASS,
  SLATE,
  UNITED_STATES_FLAG,
} from '@veduta/painter/models/parts';

const WHITE_GRANITE: Surface = {color: 0xc8c8c4, material: 'stone'};
const DRESSED_GRANITE: Surface = {color: 0xe0e0dc, material: 'stone'};
const GOLD_LEAF: Surface = {...GOLD, floodlight: 0xffe8b0};

const WINGS = {width: 27, depth: 10, height: 9};
const CROSSING = {width: 11, depth: 14, height: 10.4};
const PORCH = {depth: 2.2, floorHeight: 3.6};
const TOWER_BASE = {width: 9.6, height: 13.6};
/** Two storeys of columns and windows lift the small dome unusually high. */
const LOWER_DRUM = {radius: 4.4, height: 10, columnCount: 16};
const UPPER_DRUM = {radius: 3.6, height: 3.4, sides: 16};

function addPorch(builder: Builder, width: number, count: number): void {
  const {depth, floorHeight} = PORCH;
  addArcade(builder, WHITE_GRANITE, {length: width, height: floorHeight, depth, count: 3, shape: 'flat', fill: [0.5, 0.8], z: depth / 2});
  addPortico(builder, DRESSED_GRANITE, {width, depth, count, height: 5.8, roof: SLATE, y: floorHeight});
}

function addGoldDome(builder: Builder): void {
  const {radius, sides} = UPPER_DRUM;
  addDome(builder, GOLD_LEAF, {radius, height: 5, ribs: GOLD_LEAF, ribCount: sides});
  builder.repeatAround({count: 8, radius}, () => addDormer(builder, GOLD_LEAF, {y: 0.3}));
  addDrum(builder, DRESSED_GRANITE, {radius: 0.95, height: 2.4, sides: 8, glass: LIT_GLASS, y: 4.7});
  addDome(builder, GOLD_LEAF, {radius: 1.15, height: 2.2, shape: 'bell', y: 7.1});
  builder.addBeacon({color: 0xfff2cc, radius: 0.4, y: 9.5});
}

function addTower(builder: Builder): void {
  const plan = createRectangle(TOWER_BASE.width, TOWER_BASE.width, 1.2);
  addBlock(builder, WHITE_GRANITE, {plan, height: TOWER_BASE.height, cornice: DRESSED_GRANITE});
  builder.addAtPose({y: TOWER_BASE.height}, () => {
    addCapitolDrum(builder, DRESSED_GRANITE, LOWER_DRUM);
    addBalustrade(builder, DRESSED_GRANITE, {plan: createCircle(UPPER_DRUM.radius + 0.3, UPPER_DRUM.sides), y: LOWER_DRUM.height});
    addDrum(builder, WHITE_GRANITE, {...UPPER_DRUM, glass: LIT_GLASS, y: LOWER_DRUM.height});
    builder.addAtPose({y: LOWER_DRUM.height + UPPER_DRUM.height}, () => addGoldDome(builder));
  });
}

export const stateCapitol: Landmark = {
  site: 'ground',
  apron: 'garden',
  yaws: [0],
  floodlight: 0xe8dcc8,
  build(builder) {
    const terrace = {plan: createRectangle(32, 19, 2), height: 1.6};
    builder.addLoft(LAWN, {plan: terrace.plan, rings: listPoints([0, -1], [terrace.height, 0])});
    // One of the west steps lies exactly a mile above sea level.
    addStairs(builder, DRESSED_GRANITE, {width: 9, height: terrace.height + 0.1, depth: 3, z: 9.2});
    builder.addAtPose({y: terrace.height}, () => {
      for (const block of [WINGS, CROSSING]) addCapitolWing(builder, WHITE_GRANITE, {...block, roof: SLATE, trim: DRESSED_GRANITE});
      builder.addAtPose({z: CROSSING.depth / 2}, () => addPorch(builder, 9.6, 6));
      builder.mirrorX(() => builder.addAtPose({x: WINGS.width / 2, yaw: 90}, () => addPorch(builder, 7, 4)));
      addTower(builder);
      addFlagpole(builder, {height: 5, pattern: UNITED_STATES_FLAG, x: -9, y: WINGS.height + 1});
      addUplights(builder, {plan: createRectangle(WINGS.width + 2, CROSSING.depth)});
    });
  },
};
