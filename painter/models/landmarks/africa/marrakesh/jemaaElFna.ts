import {type Builder, type Color, createRectangle, createStar, createTriangle, insetPolygon, type Landmark, scalePolygon, type Surface} from '@veduta/painter/models/kit';
import {
  addBand,
  addBlock,
  addCrenellations,
  addDome,
  addHipRoof,
  addPeristyle,
  addSetbacks,
  addStatuette,
  DARK_IRON,
  LIT_GLASS,
  PALE_STONE,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const RED_PLASTER: Surface = {color: 0xdc8868, material: 'plaster'};
const GREEN_TILE: Surface = {color: 0x3c9470, material: 'tile'};
const WHITE_CANVAS: Surface = {color: 0xfff2d8, material: 'neon', emission: 0.55};
const GREEN_CANVAS: Surface = {color: 0x2f9060, material: 'neon', emission: 0.2};
const PRODUCE_COLORS: readonly Color[] = [0xf8901c, 0xf4c430, 0xd83828, 0xf8901c];
const CARPET_COLORS: readonly Color[] = [0xb82838, 0x3050c0, 0xe8a020];
const ROBE_COLORS: readonly Color[] = [0xf6f0e0, 0x3858b8, 0xb83830, 0x6c4c38, 0xe8b838];

const SQUARE = {width: 30, depth: 24};
const ARCHES: WindowGridStyle = {spacing: 2.2, storeyHeight: 3.2, fill: [0.62, 0.74], shape: 'ogee', glass: LIT_GLASS, frame: PALE_STONE};

function addFoodStall(builder: Builder, canvas: Surface): void {
  builder.addBox(GREEN_CANVAS, {width: 3, height: 1, depth: 3});
  builder.repeatAt(createRectangle(3, 2.6), () => builder.addCylinder(DARK_IRON, {radius: 0.07, height: 2.8, sides: 4}));
  builder.addExtrusion(canvas, {outline: createTriangle(3.5, 1.1), depth: 2.9, y: 2.8});
  builder.repeatAlong({length: 2.8, count: 3, y: 1, z: 1.2}, () =>
    builder.addCylinder({color: builder.random.pickItem(PRODUCE_COLORS), material: 'plaster'}, {radius: 0.5, topRadius: 0, height: 0.9}),
  );
  builder.addLight({radius: 5, y: 2.2, z: 2});
}

function addTerraceCafe(builder: Builder): void {
  const plan = createRectangle(12, 5);
  addBlock(builder, RED_PLASTER, {plan, height: 7, cornice: GREEN_TILE, windows: ARCHES});
  addPeristyle(builder, PALE_STONE, {plan: insetPolygon(plan, 0.4), height: 2.6, spacing: 2.2, y: 7});
  addHipRoof(builder, GREEN_TILE, {width: 12, depth: 5, height: 1.4, y: 9.6});
}

function addCarpetSouk(builder: Builder): void {
  const plan = createRectangle(12, 5);
  builder.addPrism(RED_PLASTER, {plan, height: 7});
  addCrenellations(builder, RED_PLASTER, {plan, y: 7});
  builder.repeatAlong({length: 11.4, count: 5, y: 3, z: 2.5}, ({index}) => {
    builder.addPanel({color: CARPET_COLORS[index % CARPET_COLORS.length], material: 'fabric'}, {width: 1.9, height: 3.4});
    builder.addShape(PALE_STONE, {outline: scalePolygon(createStar(1, 0.5, 4), 0.7, 1.2), y: 1.7, layer: 2});
  });
}

function addSquareMinaret(builder: Builder): void {
  const plan = createRectangle(3.8, 3.8);
  const windows: WindowGridStyle = {...ARCHES, spacing: 1.6, storeyHeight: 4.6, fill: [0.5, 0.45]};
  const height = addSetbacks(builder, RED_PLASTER, {
    windows,
    tiers: [
      {width: 3.8, height: 16},
      {width: 1.8, height: 3},
    ],
  });
  addBand(builder, GREEN_TILE, {plan, height: 1, projection: 0.06, y: 14.7});
  addCrenellations(builder, PALE_STONE, {plan, spacing: 0.9, y: 16});
  addDome(builder, GREEN_TILE, {radius: 0.9, finial: 'spike', y: height});
}

/** A ring of onlookers around a performer's parasol. */
function addAudience(builder: Builder, color: Color): void {
  builder.addCylinder(DARK_IRON, {radius: 0.07, height: 2.8});
  builder.addCylinder({color, material: 'fabric'}, {radius: 1.7, topRadius: 0, height: 0.8, sides: 8, y: 2.6});
  builder.repeatAround({count: 11, radius: 2.6}, () => addStatuette(builder, {color: builder.random.pickItem(ROBE_COLORS), material: 'fabric'}, {height: 1.9}));
}

export const jemaaElFna: Landmark = {
  site: 'ground',
  floodlight: 0xe0a060,
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    builder.addBox({color: 0xdcb498, material: 'paving'}, {...SQUARE, height: 0.2});
    builder.addAtPose({x: 8.5, z: -9.3}, () => addTerraceCafe(builder));
    builder.addAtPose({x: -8.5, z: -9.3}, () => addCarpetSouk(builder));
    builder.addAtPose({z: -9.3}, () => addSquareMinaret(builder));
    builder.repeatAlong({length: 27, count: 7, z: -2}, () => addFoodStall(builder, WHITE_CANVAS));
    builder.repeatAlong({length: 27, count: 7, z: 3.2}, ({index}) => addFoodStall(builder, index % 2 === 0 ? GREEN_CANVAS : WHITE_CANVAS));
    builder.repeatAlong({length: 26, count: 3, z: 8.8}, ({index}) => addAudience(builder, CARPET_COLORS[index]));
    builder.repeatAlong({length: 22, count: 3}, () => builder.addSmoke({y: 3.6, size: 1.4}));
  },
};
