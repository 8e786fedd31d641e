import {type Builder, createRectangle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {
  addArcade,
  addBalustrade,
  addBasin,
  addBlock,
  addCrenellations,
  addFinial,
  addHipRoof,
  addPortal,
  addUplights,
  GOLD,
  LIT_GLASS,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const OCHRE_PLASTER: Surface = {color: 0xe0a474, material: 'plaster'};
const PALE_BRICK: Surface = {color: 0xf2d0a8, material: 'brick'};
const GREEN_TILE: Surface = {color: 0x3c9470, material: 'tile'};
const BASIN_WATER: Surface = {color: 0x4ca8a8, material: 'pool'};

const PAVILION = {width: 11, depth: 8, height: 12};
const PAVILION_Z = -8.5;
const BASIN = createRectangle(24.2, 16.2);

function addBalconyPorch(builder: Builder): void {
  builder.addPanel(LIT_GLASS, {width: 9, height: 4.4});
  addArcade(builder, OCHRE_PLASTER, {length: PAVILION.width, height: 5.6, depth: 2, count: 3, shape: 'ogee', fill: [0.6, 0.82], z: 1});
  addBalustrade(builder, PALE_BRICK, {plan: createRectangle(PAVILION.width, 2), height: 0.9, y: 5.6, z: 1});
  builder.addPanel(PALE_BRICK, {width: 4.8, height: 5.4, y: 5.6});
  addPortal(builder, OCHRE_PLASTER, {width: 3.8, height: 4.9, door: LIT_GLASS, y: 5.6});
}

function addPavilion(builder: Builder): void {
  const plan = createRectangle(PAVILION.width, PAVILION.depth);
  const windows: WindowGridStyle = {spacing: 3.6, storeyHeight: 5.6, fill: [0.26, 0.34], shape: 'ogee', frame: PALE_BRICK};
  addBlock(builder, OCHRE_PLASTER, {plan, height: PAVILION.height, cornice: PALE_BRICK, windows});
  builder.repeatAt(plan, () => builder.addBox(PALE_BRICK, {width: 0.8, height: PAVILION.height + 0.6, depth: 0.8}));
  addHipRoof(builder, GREEN_TILE, {width: 9, depth: 7.6, height: 4.2, y: PAVILION.height});
  addFinial(builder, GOLD, {height: 2, y: PAVILION.height + 4});
  builder.addAtPose({z: PAVILION.depth / 2}, () => addBalconyPorch(builder));
  addUplights(builder, {plan, z: 2});
}

function addGarden(builder: Builder): void {
  const wall = createRectangle(6.6, 0.8);
  builder.addPrism(OCHRE_PLASTER, {plan: wall, height: 3, x: 8.8, z: -4});
  addCrenellations(builder, PALE_BRICK, {plan: wall, height: 0.5, x: 8.8, y: 3, z: -4});
  addTree(builder, {species: 'olive', radius: 2.6, x: 9.6, z: -7});
  addTree(builder, {species: 'datePalm', radius: 3, x: 9, z: -11});
}

export const menara: Landmark = {
  site: 'ground',
  floodlight: 0xffc888,
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    addBasin(builder, PALE_BRICK, {plan: BASIN, height: 1.1, rimWidth: 1.1, water: BASIN_WATER, z: 5.4});
    builder.addAtPose({z: PAVILION_Z}, () => addPavilion(builder));
    builder.mirrorX(() => addGarden(builder));
  },
};
