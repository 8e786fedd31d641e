import {type Builder, createArch, createRectangle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBand,
  addBlock,
  addColonnade,
  addCupola,
  addFlagpole,
  addHipRoof,
  addMansardRoof,
  addPortal,
  addRailing,
  addStatuette,
  addUplights,
  ARGENTINE_FLAG,
  type BlockStyle,
  GREEN_COPPER,
  LIT_GLASS,
  SLATE,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const PINK_STUCCO: Surface = {color: 0xf89888, material: 'plaster'};
const PALE_PINK: Surface = {color: 0xfcc8b8, material: 'plaster'};
const PALE_ROOF: Surface = {color: 0xdca898, material: 'tile'};
const WINDOWS: WindowGridStyle = {spacing: 2.2, storeyHeight: 3.2, fill: [0.38, 0.6], shape: 'round', frame: PALE_PINK};
const WALL_STYLE: BlockStyle = {cornice: PALE_PINK, windows: WINDOWS};

const PLAN = createRectangle(32, 13);
const WALL_HEIGHT = 9.4;
const FRONT_Z = 6.5;

function addMansardPavilion(builder: Builder): void {
  const size = {width: 5.4, depth: 5.4};
  const plan = createRectangle(size.width, size.depth);
  addBlock(builder, PINK_STUCCO, {...WALL_STYLE, plan, height: 10.6, piers: PINK_STUCCO});
  addBand(builder, PALE_PINK, {plan, y: 3.4, projection: 0.3});
  addMansardRoof(builder, SLATE, {...size, height: 3.2, dormers: PALE_PINK, y: 10.6});
}

function addLoggia(builder: Builder): void {
  builder.addPanel(LIT_GLASS, {width: 6, height: 3.2, y: 3.8, layer: 4});
  for (const y of [0, 3.8]) addArcade(builder, PINK_STUCCO, {length: 6.6, height: 3.6, depth: 0.6, count: 3, y, z: 0.7});
  for (const y of [3.5, 7.4]) builder.addBox(PALE_PINK, {width: 6.8, height: 0.3, depth: 1.5, y, z: 0.7});
  addRailing(builder, PALE_PINK, {length: 6.6, thickness: 0.15, y: 3.8, z: 1.3});
}

function addCentralArch(builder: Builder): void {
  const plan = createRectangle(8.4, 4);
  addBlock(builder, PINK_STUCCO, {plan, height: 13, cornice: PALE_PINK});
  addBand(builder, PALE_PINK, {plan, height: 0.5, projection: 0.6, y: 10.4});
  addBalustrade(builder, PALE_PINK, {plan, y: 13});
  addPortal(builder, PALE_PINK, {width: 5, height: 9.8, z: 2});
  builder.mirrorX(() => {
    for (const y of [0, 5.2]) addColonnade(builder, PALE_PINK, {length: 0.8, count: 2, height: 5.2, columnRadius: 0.26, x: 3.4, y, z: 2.3});
    addStatuette(builder, PALE_PINK, {height: 2.2, x: 2.5, y: 13, z: 1.7});
  });
  builder.addExtrusion(PINK_STUCCO, {outline: createArch({width: 3.4, height: 4.4}), depth: 1.2, y: 11.4, z: 1.9});
  builder.addClock({radius: 1, rim: PALE_PINK, y: 14, z: 2.5});
  addFlagpole(builder, {height: 6.4, pattern: ARGENTINE_FLAG, flagWidth: 4.6, y: 13});
}

export const casaRosada: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xff9cc8,
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    addBlock(builder, PINK_STUCCO, {...WALL_STYLE, plan: PLAN, height: WALL_HEIGHT});
    for (const y of [3, 5.9]) addBand(builder, PALE_PINK, {plan: PLAN, y});
    addBalustrade(builder, PALE_PINK, {plan: PLAN, y: WALL_HEIGHT});
    addHipRoof(builder, PALE_ROOF, {width: 30, depth: 11, height: 1.4, y: WALL_HEIGHT});
    builder.addAtPose({z: FRONT_Z - 0.4}, () => addCentralArch(builder));
    builder.mirrorX(() => {
      builder.addAtPose({x: 13.7, z: FRONT_Z - 1.5}, () => addMansardPavilion(builder));
      builder.addAtPose({x: 7.6, z: FRONT_Z}, () => addLoggia(builder));
      addCupola(builder, PALE_PINK, {radius: 1.5, height: 1.6, roof: GREEN_COPPER, x: 8, y: 10.2, z: -1});
    });
    addUplights(builder, {plan: PLAN, color: 0xff70b0});
  },
};
