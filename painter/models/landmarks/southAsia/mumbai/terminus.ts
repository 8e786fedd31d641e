import {type Builder, createCircle, createEllipse, createRectangle, createTriangle, type Landmark, liftOutline, type Surface} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addArcade,
  addBand,
  addBlock,
  addCupola,
  addDome,
  addDrum,
  addFigure,
  addPedestal,
  addPinnacle,
  addRailing,
  addRange,
  addRoseWindow,
  addStatuette,
  addTurret,
  addUplights,
  DARK_IRON,
  LAWN,
  LIT_GLASS,
  MARBLE,
  RED_BRICK,
  TERRACOTTA,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const SANDSTONE: Surface = {color: 0xe0b480, material: 'stone'};
const WHITE_LIMESTONE: Surface = {color: 0xf4e4c4, material: 'stone'};
const DOME_STONE: Surface = {color: 0xe4cca0, material: 'stone', floodlight: 0xffb050};
const WING_STONE: Surface = {...SANDSTONE, floodlight: 0x8080ff};
const ARCADES: WindowGridStyle = {spacing: 1.6, storeyHeight: 3.1, fill: [0.6, 0.72], shape: 'pointed', frame: WHITE_LIMESTONE};
const RANGE_STYLE = {height: 10, roof: TERRACOTTA, roofHeight: 3, cornice: WHITE_LIMESTONE, windows: ARCADES};

const TOWER = {width: 8, height: 16};
const WING = {width: 6.6, length: 11, x: 12.2, z: 3};
const MAIN_RANGE_Z = -5;

function addDomedTurret(builder: Builder, height: number): void {
  builder.addCylinder(SANDSTONE, {radius: 1, height, sides: 8});
  addCupola(builder, WHITE_LIMESTONE, {radius: 1.15, height: 2, roof: DOME_STONE, shape: 'pointed', y: height});
}

function addGable(builder: Builder, width: number): void {
  const outline = createTriangle(width, 4.2);
  builder.addExtrusion(SANDSTONE, {outline, depth: 0.6});
  builder.addWire(WHITE_LIMESTONE, {path: liftOutline(outline), thickness: 0.35, depth: 0.8});
  addStatuette(builder, WHITE_LIMESTONE, {height: 1.6, y: 4.2});
}

/** The octagonal ribbed dome carries the statue of Progress. */
function addCentralTower(builder: Builder): void {
  const plan = createRectangle(TOWER.width, TOWER.width);
  addBlock(builder, SANDSTONE, {plan, height: TOWER.height, cornice: WHITE_LIMESTONE, windows: ARCADES});
  builder.repeatAt(plan, () => addTurret(builder, SANDSTONE, {radius: 0.7, height: TOWER.height + 2, capHeight: 3, roof: WHITE_LIMESTONE}));
  addDrum(builder, SANDSTONE, {radius: 4, height: 4.2, sides: 8, glass: LIT_GLASS, y: TOWER.height});
  builder.addAtPose({y: TOWER.height + 4.2}, () => {
    builder.repeatAt(createCircle(4.1, 8), () => addPinnacle(builder, WHITE_LIMESTONE, {height: 2}));
    addDome(builder, DOME_STONE, {radius: 3.8, height: 5.6, shape: 'pointed', sides: 8, ribs: MARBLE});
    addFigure(builder, MARBLE, {height: 3.8, isRobed: true, rightArm: 'raised', y: 5.4});
  });
  builder.addAtPose({y: 12, z: 4.3}, () => addGable(builder, 6));
  builder.addClock({radius: 1.05, y: 13.5, z: 4.65});
  addArcade(builder, WHITE_LIMESTONE, {length: 7, height: 4, depth: 2, count: 3, shape: 'pointed', z: 5});
}

function addWing(builder: Builder): void {
  const plan = createRectangle(WING.width, WING.length);
  addRange(builder, WING_STONE, {...RANGE_STYLE, width: WING.length, depth: WING.width, yaw: 90});
  for (const y of [3.2, 6.3]) addBand(builder, RED_BRICK, {plan, y});
  builder.repeatAt(plan, () => addDomedTurret(builder, 11.6));
  builder.addAtPose({y: RANGE_STYLE.height, z: WING.length / 2 + 0.2}, () => {
    addGable(builder, 5.4);
    addRoseWindow(builder, WHITE_LIMESTONE, {radius: 0.95, y: 1.5, z: 0.3});
  });
}

export const terminus: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xff90c8,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    addRange(builder, SANDSTONE, {...RANGE_STYLE, width: 31, depth: 6.6, isHipped: true, dormerRowCount: 1, z: MAIN_RANGE_Z});
    builder.addAtPose({z: MAIN_RANGE_Z + 1}, () => addCentralTower(builder));
    builder.addPrism(LAWN, {plan: createEllipse(11, 4.6), height: 0.3, z: 5});
    builder.mirrorX(() => {
      builder.addAtPose({x: WING.x, z: WING.z}, () => addWing(builder));
      addPedestal(builder, SANDSTONE, {width: 1.2, height: 2.4, x: 2, z: 8.4});
      addAnimal(builder, WHITE_LIMESTONE, {species: 'lion', stance: 'lying', height: 1, x: 2, y: 2.4, z: 8.4});
      addRailing(builder, DARK_IRON, {length: 5.6, height: 1.4, x: 5.4, z: 8.4});
    });
    addUplights(builder, {plan: createRectangle(31, 8)});
  },
};
