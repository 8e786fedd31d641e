import {type Builder, createRectangle, createTriangle, insetPolygon, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBand,
  addBlock,
  addCapitolWing,
  addChimney,
  addColumn,
  addCupola,
  addDome,
  addFlagpole,
  addHipRoof,
  addPediment,
  addStairs,
  addUplights,
  CONCRETE,
  GOLD,
  GRANITE,
  GREEN_COPPER,
  LAWN,
  MARBLE,
  RED_BRICK,
  SLATE,
  UNITED_STATES_FLAG,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const GOLD_LEAF: Surface = {...GOLD, floodlight: 0xffe8b0};

const BULFINCH_FRONT = {width: 21, depth: 11, height: 10.4};
const WING = {width: 6, depth: 13, height: 8.6, x: 13.5};
const LOGGIA = {width: 12.6, depth: 2.2, floorHeight: 4};
const TERRACE_HEIGHT = 1.6;
const ATTIC_HEIGHT = 3.6;
const DOME_RADIUS = 4.7;
/** The columns at each end stand in pairs. */
const COLUMN_OFFSETS = [0.9, 2.7, 4.1, 4.7, 5.4, 6];

/** A white Corinthian colonnade on a brick arcade. */
function addLoggia(builder: Builder): void {
  const {width, depth, floorHeight} = LOGGIA;
  const plan = createRectangle(width, depth);
  const columnHeight = BULFINCH_FRONT.height - floorHeight - 1;
  addArcade(builder, RED_BRICK, {length: width, height: floorHeight - 0.3, depth: 0.6, count: 7, z: depth / 2 - 0.3});
  builder.addPrism(WHITE_PAINT, {plan: insetPolygon(plan, -0.1), height: 0.3, y: floorHeight - 0.3});
  builder.mirrorX(() => COLUMN_OFFSETS.forEach(x => addColumn(builder, WHITE_PAINT, {height: columnHeight, columnRadius: 0.26, x, y: floorHeight, z: depth / 2 - 0.35})));
  addBlock(builder, WHITE_PAINT, {plan, height: 1.04, cornice: WHITE_PAINT, y: floorHeight + columnHeight});
  for (const y of [floorHeight, BULFINCH_FRONT.height]) addBalustrade(builder, WHITE_PAINT, {plan, thickness: 0.12, y});
}

function addGoldenDome(builder: Builder): void {
  addBlock(builder, RED_BRICK, {plan: createRectangle(10.4, 10), height: ATTIC_HEIGHT, cornice: WHITE_PAINT, windows: {spacing: 2, storeyHeight: 3, frame: WHITE_PAINT}});
  builder.addAtPose({y: ATTIC_HEIGHT}, () => {
    addPediment(builder, WHITE_PAINT, {width: 11, depth: 10.6, roof: SLATE});
    builder.addShape(RED_BRICK, {outline: createTriangle(9, 1.8), y: 0.1, z: 5.35});
    builder.addLathe(WHITE_PAINT, {profile: listPoints([DOME_RADIUS, 0], [DOME_RADIUS, 2.4], [DOME_RADIUS + 0.3, 2.8])});
    addDome(builder, GOLD_LEAF, {radius: DOME_RADIUS, height: 5.6, y: 2.8});
    builder.addCylinder(WHITE_PAINT, {radius: 1.5, height: 0.6, y: 8});
    addCupola(builder, WHITE_PAINT, {radius: 1, height: 2.6, roof: GOLD_LEAF, y: 8.6});
    builder.addLight({radius: 14, x: 3, y: 5, z: 8});
  });
}

function addBulfinchFront(builder: Builder): void {
  const {width, depth, height} = BULFINCH_FRONT;
  const plan = createRectangle(width, depth);
  addBlock(builder, RED_BRICK, {plan, height, cornice: WHITE_PAINT, windows: {shape: 'round', spacing: 2.2, storeyHeight: 4.6, frame: WHITE_PAINT, hasBars: true}});
  addBand(builder, WHITE_PAINT, {plan, y: 4.7});
  addBalustrade(builder, WHITE_PAINT, {plan, y: height});
  addHipRoof(builder, SLATE, {width: width - 1.6, depth: depth - 1.6, height: 1.8, y: height});
  builder.repeatAt(createRectangle(width - 3, 4), () => addChimney(builder, RED_BRICK, {height: 3, potCount: 0, width: 0.9, y: height}));
  builder.addAtPose({z: (depth + LOGGIA.depth) / 2}, () => addLoggia(builder));
  builder.addAtPose({y: height}, () => addGoldenDome(builder));
  addUplights(builder, {plan: insetPolygon(plan, -2)});
}

export const stateHouse: Landmark = {
  site: 'ground',
  apron: 'garden',
  yaws: [0],
  build(builder) {
    builder.addBox(GRANITE, {width: 34, height: TERRACE_HEIGHT, depth: 16, z: -1.5});
    builder.mirrorX(() => builder.addExtrusion(LAWN, {outline: listPoints([0, 0], [3, 0], [0, TERRACE_HEIGHT]), depth: 12.5, x: 10.75, z: 6.5, yaw: -90}));
    addStairs(builder, CONCRETE, {width: 9, height: TERRACE_HEIGHT, depth: 3, z: 6.5});
    builder.addAtPose({y: TERRACE_HEIGHT, z: -3}, () => {
      addBulfinchFront(builder);
      builder.mirrorX(() => addCapitolWing(builder, MARBLE, {...WING, roof: GREEN_COPPER}));
      addFlagpole(builder, {height: 8, pattern: UNITED_STATES_FLAG, x: -15, z: 8.6});
    });
  },
};
