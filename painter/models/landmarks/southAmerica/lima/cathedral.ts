import {type Builder, createRectangle, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {
  addBalustrade,
  addBellStage,
  addBlock,
  addCapitolWing,
  addDrum,
  addFinial,
  addFountain,
  addFrontispiece,
  addStatuette,
  addVaultedNave,
  addWindowGrid,
  BRONZE,
  DARK_OPENING,
  GOLD,
  LIT_GLASS,
  PALE_STONE,
  TERRACOTTA,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const CREAM_STUCCO: Surface = {color: 0xf8dc90, material: 'plaster'};
const PORTAL_STONE: Surface = {color: 0xcfc4b2, material: 'stone'};
const SPIRE_SLATE: Surface = {color: 0x6c7280, material: 'roof'};
const CEDAR: Surface = {color: 0x6c4028, material: 'wood'};

const NAVE = {width: 18, length: 15, height: 8};
const TOWER = {width: 5.2, x: 8.2, baseHeight: 11.4, belfryHeight: 6.4};
const CATHEDRAL_X = 5.5;
const FRONT_Z = 5.5;

function addTower(builder: Builder): void {
  const windows: WindowGridStyle = {spacing: 4.4, storeyHeight: 3.6, fill: [0.2, 0.4], frame: WHITE_PAINT};
  addBlock(builder, CREAM_STUCCO, {plan: createRectangle(TOWER.width, TOWER.width), height: TOWER.baseHeight, cornice: WHITE_PAINT, piers: PALE_STONE, windows});
  addBellStage(builder, CREAM_STUCCO, {width: 4.9, height: TOWER.belfryHeight, trim: WHITE_PAINT, y: TOWER.baseHeight});
  builder.addAtPose({y: TOWER.baseHeight + TOWER.belfryHeight}, () => {
    addDrum(builder, CREAM_STUCCO, {radius: 2.3, height: 2.2, sides: 8, glass: DARK_OPENING});
    builder.addLathe(SPIRE_SLATE, {profile: listPoints([2.4, 0], [2, 1.2], [1.1, 2.6], [0.3, 5.4]), sides: 8, y: 2.2});
    addFinial(builder, GOLD, {shape: 'cross', height: 2.2, y: 7.4});
  });
}

function addWestFront(builder: Builder): void {
  const plan = createRectangle(11.4, 4);
  builder.mirrorX(() => builder.addAtPose({x: TOWER.x}, () => addTower(builder)));
  addBlock(builder, CREAM_STUCCO, {plan, height: 10.4, cornice: WHITE_PAINT});
  addBalustrade(builder, WHITE_PAINT, {plan, y: 10.4});
  addFrontispiece(builder, PORTAL_STONE, {width: 5.2, height: 14, z: 2.2});
  addStatuette(builder, PORTAL_STONE, {height: 2, y: 14, z: 2.2});
  builder.mirrorX(() => addFrontispiece(builder, PORTAL_STONE, {width: 2.5, height: 8.4, x: 4.2, z: 2}));
}

/** An enclosed balcony of carved, latticed cedar. */
function addBoxBalcony(builder: Builder): void {
  const plan = createRectangle(3, 2.2);
  builder.addLoft(CEDAR, {plan, rings: listPoints([-0.9, 0.7], [0, 0], [3.8, 0], [4.1, -0.3])});
  builder.forEachFacade(plan, ({width}) => addWindowGrid(builder, {width, height: 3.6, spacing: 0.7, storeyHeight: 1.2, fill: [0.6, 0.7], glass: {...LIT_GLASS, color: 0xb88450}}));
}

function addArchbishopsPalace(builder: Builder): void {
  addCapitolWing(builder, PORTAL_STONE, {width: 11, depth: 10, height: 9, roof: TERRACOTTA});
  addFrontispiece(builder, PALE_STONE, {width: 3.2, height: 11.4, z: 5.1});
  builder.mirrorX(() => builder.addAtPose({x: 3.6, y: 3.8, z: 5.3}, () => addBoxBalcony(builder)));
}

export const cathedral: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  floodlight: 0xffd490,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: CATHEDRAL_X}, () => {
      addVaultedNave(builder, CREAM_STUCCO, {...NAVE, trim: WHITE_PAINT, roof: {color: 0xc8a888, material: 'tile'}, z: -4});
      builder.addAtPose({z: FRONT_Z}, () => addWestFront(builder));
    });
    builder.addAtPose({x: -11, z: 2}, () => addArchbishopsPalace(builder));
    addFountain(builder, BRONZE, {radius: 2.2, x: -2, z: 11.6});
    builder.mirrorX(() => addTree(builder, {species: 'datePalm', radius: 1.9, x: 16, z: 11}));
  },
};
