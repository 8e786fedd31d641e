import {type Builder, createCircle, createRectangle, type Landmark, liftOutline, listPoints, mirrorPolygon, type Surface} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addCornice,
  addDoricColumn,
  addDoricFrieze,
  addFigure,
  addPedestal,
  addPediment,
  addPeristyle,
  addRelief,
  GREEN_COPPER,
  PALE_STONE,
} from '@veduta/painter/models/parts';

const SANDSTONE: Surface = {color: 0xecd8ae, material: 'stone'};
const PASSAGE_WALL: Surface = {color: 0xcdb78e, material: 'stone', floodlight: 0xff9c48};
const VERDIGRIS: Surface = {color: 0x4ea48c, material: 'roof', floodlight: 0xf0ffe8};

const PLAN = createRectangle(25, 7);
/** The middle passage is wider than the other four. */
const COLUMN_OFFSETS = [2.9, 7.2, 11.5];
const COLUMN = {radius: 0.92, height: 13.4};
const ENTABLATURE_HEIGHT = 2.9;
const ATTIC_HEIGHT = 3.2;
const GUARDHOUSE = {width: 5.2, depth: 9.6, height: 7.6, x: 16.2};

/** A wall between two passages, with a column at each end. */
function addPassageWall(builder: Builder): void {
  builder.addBox(PASSAGE_WALL, {width: 1, height: COLUMN.height, depth: 3});
  builder.mirrorZ(() => addDoricColumn(builder, SANDSTONE, {...COLUMN, z: 2.6}));
  builder.addLight({radius: 9, intensity: 1.3, y: 1.5, z: 6});
}

function addEntablature(builder: Builder): void {
  builder.addPrism(SANDSTONE, {plan: PLAN, height: ENTABLATURE_HEIGHT - 0.5});
  builder.forEachFacade(PLAN, ({width}) => addDoricFrieze(builder, SANDSTONE, {length: width, height: 1.2, y: 1.1}));
  addCornice(builder, PALE_STONE, {plan: PLAN, projection: 0.6, y: ENTABLATURE_HEIGHT - 0.5});
}

function addAttic(builder: Builder): void {
  builder.addLoft(GREEN_COPPER, {plan: PLAN, rings: listPoints([0, -0.35], [0.25, 0.7])});
  builder.addBox(SANDSTONE, {width: 23.6, height: 1.7, depth: 5.6});
  [20, 16.6, 13.2].forEach((width, step) => builder.addBox(SANDSTONE, {width, height: 0.45, depth: 5, y: 1.7 + step * 0.45}));
  addPedestal(builder, SANDSTONE, {width: 9.4, depth: 6.4, height: ATTIC_HEIGHT});
  addRelief(builder, PALE_STONE, {width: 8.2, height: 1.7, y: 0.8, z: 3.2});
}

/** Victory's staff carries a wreath under an eagle. */
function addStandard(builder: Builder): void {
  const eagle = mirrorPolygon(listPoints([0, 0], [0.5, 0.4], [1.6, 1.7], [0.3, 1.1], [0, 1.7]));
  builder.addCylinder(VERDIGRIS, {radius: 0.2, height: 9, y: -5});
  builder.addWire(VERDIGRIS, {path: liftOutline(createCircle(1, 10)), thickness: 0.4, isClosed: true, y: 4.8});
  builder.addExtrusion(VERDIGRIS, {outline: eagle, depth: 0.4, y: 5.8});
}

function addQuadriga(builder: Builder): void {
  builder.repeatAlong({length: 8.6, count: 4, z: 0.9}, ({x}) => addAnimal(builder, VERDIGRIS, {species: 'horse', stance: 'walking', height: 3.3, yaw: x * 4}));
  builder.addCylinder(VERDIGRIS, {radius: 1.1, topRadius: 1.35, height: 2.2, y: 0.7, z: -2});
  builder.mirrorX(() => builder.addExtrusion(VERDIGRIS, {outline: createCircle(1.1, 12), depth: 0.3, x: 1.5, y: 1.1, z: -2, yaw: 90}));
  addFigure(builder, VERDIGRIS, {height: 5.6, isRobed: true, hasWings: true, leftArm: 'resting', rightArm: 'staff', addToRightHand: () => addStandard(builder), y: 2.2, z: -2});
}

function addGuardhouse(builder: Builder): void {
  const {width, depth, height} = GUARDHOUSE;
  builder.addBox(PASSAGE_WALL, {width: width - 2, height: height - 1, depth: depth - 2.6});
  addPeristyle(builder, SANDSTONE, {plan: createRectangle(width, depth), height, columnRadius: 0.42, spacing: 1.8});
  addPediment(builder, SANDSTONE, {width: width + 1.5, depth: depth + 1.2, height: 1.7, roof: GREEN_COPPER, y: height});
  builder.addBox(SANDSTONE, {width: 2, height: 1.3, depth: 4, x: -width / 2 - 1, y: height - 1.4, z: -1.4});
}

export const brandenburgGate: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffd490,
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    builder.mirrorX(() => {
      for (const x of COLUMN_OFFSETS) builder.addAtPose({x}, () => addPassageWall(builder));
      builder.addAtPose({x: GUARDHOUSE.x, z: 1.4}, () => addGuardhouse(builder));
    });
    builder.addAtPose({y: COLUMN.height}, () => addEntablature(builder));
    builder.addAtPose({y: COLUMN.height + ENTABLATURE_HEIGHT}, () => addAttic(builder));
    builder.addAtPose({y: COLUMN.height + ENTABLATURE_HEIGHT + ATTIC_HEIGHT}, () => addQuadriga(builder));
  },
};
