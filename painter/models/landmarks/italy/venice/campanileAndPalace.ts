import {
  type Bay,
  type Builder,
  createCircle,
  createRectangle,
  createTriangle,
  type Facade,
  insetPolygon,
  type Landmark,
  listPoints,
  type Polygon,
  sampleRange,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addArcade,
  addBalustrade,
  addBlock,
  addColumn,
  addCornice,
  addFigure,
  addHipRoof,
  addLozengeRow,
  addPinnacle,
  addPodium,
  addUplights,
  addWindow,
  addWindowGrid,
  BRONZE,
  GOLD,
  GRANITE,
  GREEN_COPPER,
  LIT_GLASS,
  MARBLE,
} from '@veduta/painter/models/parts';

const BRICK: Surface = {color: 0xc4664a, material: 'brick'};
const PINK_MARBLE: Surface = {color: 0xeaa890, material: 'plaster', floodlight: 0xb08878};
const CREAM_MARBLE: Surface = {...PINK_MARBLE, color: 0xf8d8c4};
/** The wall behind the arcades stays dark, so that their floodlit tracery stands out. */
const LOGGIA_WALL: Surface = {color: 0x6c5450, material: 'plaster', floodlight: 0xc07838};

const CAMPANILE = {width: 7, shaftHeight: 35, belfryHeight: 6.4, atticHeight: 6, spireHeight: 13, x: -14, z: -2};
const PALACE = {width: 23, depth: 13, porticoHeight: 3.8, loggiaHeight: 4.4, wallHeight: 7.6, x: 6};
const PORTICO_BAY_WIDTH = 2.5;

function addBelfry(builder: Builder, plan: Polygon): void {
  const {width, belfryHeight, atticHeight, spireHeight} = CAMPANILE;
  const atticPlan = insetPolygon(plan, 0.3);
  const spireY = belfryHeight + atticHeight;
  const addLion = (): void => builder.addFeature(() => addAnimal(builder, MARBLE, {species: 'lion', height: 2, y: 1.6, yaw: -90}));
  addCornice(builder, MARBLE, {plan});
  addBlock(builder, MARBLE, {plan, height: belfryHeight, windows: {shape: 'round', spacing: 1.6, storeyHeight: belfryHeight, fill: [0.64, 0.66], glass: LIT_GLASS}});
  addCornice(builder, MARBLE, {plan, height: 0.8, projection: 0.7, y: belfryHeight - 0.7});
  addBalustrade(builder, MARBLE, {plan: insetPolygon(plan, -0.4), y: belfryHeight});
  addBlock(builder, BRICK, {plan: atticPlan, height: atticHeight, cornice: MARBLE, decorateFacade: addLion, y: belfryHeight});
  builder.addLoft(GREEN_COPPER, {plan: atticPlan, rings: listPoints([spireY, 0], [spireY + spireHeight, width / 2 - 0.4])});
  builder.addFeature(() => atticPlan.forEach(([x, z]) => builder.addBeam(MARBLE, {from: [x, spireY, z], to: [0, spireY + spireHeight, 0], thickness: 0.42})));
  addFigure(builder, GOLD, {height: 3.2, isRobed: true, hasWings: true, rightArm: 'raised', y: spireY + spireHeight});
}

function addCampanile(builder: Builder): void {
  const {width, shaftHeight} = CAMPANILE;
  const plan = createRectangle(width, width);
  addPodium(builder, MARBLE, {plan: insetPolygon(plan, -0.3), height: 0.7});
  builder.addPrism(shadeSurface(BRICK, 0.88), {plan: insetPolygon(plan, 0.25), height: shaftHeight});
  builder.forEachEdge(plan, () => addArcade(builder, BRICK, {length: width - 0.02, height: shaftHeight, depth: 0.3, count: 4, fill: [0.56, 0.97], z: -0.15}));
  builder.addAtPose({y: shaftHeight}, () => addBelfry(builder, plan));
  addUplights(builder, {plan});
}

/** The loggia has two arches over each arch of the portico, with a pierced roundel between every pair. */
function addPalaceArcades(builder: Builder, {width}: Facade): void {
  const {porticoHeight, loggiaHeight} = PALACE;
  const count = Math.round(width / PORTICO_BAY_WIDTH);
  const screen = {length: width - 0.02, depth: 0.4, z: -0.2};
  addArcade(builder, MARBLE, {...screen, height: porticoHeight, count, shape: 'pointed', fill: [0.76, 0.86]});
  addArcade(builder, MARBLE, {...screen, height: loggiaHeight, count: count * 2, shape: 'ogee', fill: [0.72, 0.68], y: porticoHeight});
  builder.addFeature(() => {
    builder.addBox(MARBLE, {width, height: 0.7, depth: 0.2, y: porticoHeight - 0.1});
    builder.repeatAlong({length: width - width / count / 2, count: count * 2 - 1, y: porticoHeight + loggiaHeight - 0.85}, () =>
      builder.addShape(LOGGIA_WALL, {outline: createCircle(0.42, 8)}),
    );
  });
}

function decorateUpperWall(builder: Builder, {width}: Facade): void {
  const rowCount = 4;
  const rowHeight = PALACE.wallHeight / rowCount;
  const rowBottoms = sampleRange(rowCount, (_fraction, row) => row * rowHeight);
  builder.addTrim(() =>
    rowBottoms.forEach(y => addLozengeRow(builder, CREAM_MARBLE, {length: width, count: Math.round(width / rowHeight), height: rowHeight, fill: 0.85, y, z: -0.07})),
  );
  addWindowGrid(builder, {width, height: 5, spacing: 4.4, storeyHeight: 5, fill: [0.36, 0.58], shape: 'pointed', glass: LIT_GLASS, frame: MARBLE, y: 0.5, z: 0.05});
  builder.addBox(MARBLE, {width: 2.6, height: PALACE.wallHeight, depth: 0.6, y: 0.6});
  addWindow(builder, {width: 1.5, height: 3.4, shape: 'pointed', glass: LIT_GLASS, y: 1.5, z: 0.3});
  addPinnacle(builder, MARBLE, {height: 3.2, y: PALACE.wallHeight + 0.6});
}

function addDogesPalace(builder: Builder): void {
  const {width, depth, porticoHeight, loggiaHeight, wallHeight} = PALACE;
  const plan = createRectangle(width, depth);
  const wallY = porticoHeight + loggiaHeight;
  const addMerlon = (bay: Bay): void => builder.addExtrusion(MARBLE, {outline: createTriangle(bay.width * 0.9, 1.4), depth: 0.2});
  builder.addPrism(LOGGIA_WALL, {plan: insetPolygon(plan, 0.8), height: wallY});
  builder.forEachEdge(plan, edge => addPalaceArcades(builder, edge));
  addBlock(builder, PINK_MARBLE, {plan, height: wallHeight, decorateFacade: facade => decorateUpperWall(builder, facade), y: wallY});
  builder.addAtPose({y: wallY + wallHeight}, () => {
    addHipRoof(builder, {color: 0xb0bcc0, material: 'roof'}, {width: width - 0.8, depth: depth - 0.8, height: 2.4, overhang: 0});
    builder.addFeature(() => builder.forEachEdge(plan, edge => builder.repeatAlong({length: edge.width, spacing: 0.95}, addMerlon)));
    builder.repeatAt(plan, () => addPinnacle(builder, MARBLE, {height: 3}));
  });
  addUplights(builder, {plan});
}

export const campanileAndPalace: Landmark = {
  site: 'waterfront',
  apron: 'plaza',
  floodlight: 0xd8b490,
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    const lionColumn = {x: -8.5, z: 6.5};
    builder.addAtPose({x: CAMPANILE.x, z: CAMPANILE.z}, () => addCampanile(builder));
    builder.addAtPose({x: PALACE.x}, () => addDogesPalace(builder));
    addColumn(builder, GRANITE, {...lionColumn, height: 9, columnRadius: 0.5});
    addAnimal(builder, BRONZE, {...lionColumn, species: 'lion', height: 1.5, y: 9, yaw: 90});
  },
};
