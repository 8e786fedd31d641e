import {type Builder, createRectangle, insetPolygon, type Landmark, type Polygon, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBand,
  addBlock,
  addColumn,
  addCupola,
  addDome,
  addDrum,
  addFigure,
  addHipRoof,
  addPediment,
  addPinnacle,
  addPortico,
  addRailing,
  addStairs,
  addUplights,
  addWindow,
  BRONZE,
  DARK_OPENING,
  GRANITE,
  LIT_GLASS,
  TERRACOTTA,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const HONEY_LIMESTONE: Surface = {color: 0xe8c488, material: 'stone'};
const DRESSINGS: Surface = {color: 0xf6e0b4, material: 'stone'};
const WINDOWS: WindowGridStyle = {spacing: 2, storeyHeight: 3, shape: 'round', frame: DRESSINGS, fill: [0.48, 0.66]};

const WIDTH = 26;
const DEPTH = 10;
const BASEMENT_HEIGHT = 2.8;
const EAVES = 9.6;

function addWing(builder: Builder, plan: Polygon): void {
  addBlock(builder, GRANITE, {plan, height: BASEMENT_HEIGHT, windows: WINDOWS});
  addBand(builder, DRESSINGS, {plan, projection: 0.25, y: BASEMENT_HEIGHT - 0.15});
  addBlock(builder, HONEY_LIMESTONE, {plan, height: EAVES - BASEMENT_HEIGHT, cornice: DRESSINGS, windows: WINDOWS, piers: DRESSINGS, y: BASEMENT_HEIGHT});
}

function addEndPavilion(builder: Builder): void {
  addWing(builder, createRectangle(4.6, DEPTH + 1.6));
  addPediment(builder, DRESSINGS, {width: 5, depth: DEPTH + 1.8, height: 1.6, roof: TERRACOTTA, y: EAVES});
  addCupola(builder, HONEY_LIMESTONE, {radius: 1.15, height: 3.2, roof: DRESSINGS, y: EAVES, z: DEPTH / 2 - 1.2});
}

/** The balcony from which Nelson Mandela spoke on the day of his release, under a portico. */
function addFrontispiece(builder: Builder): void {
  addArcade(builder, GRANITE, {length: 8.4, height: BASEMENT_HEIGHT, depth: 3, count: 3, z: 1.5});
  addRailing(builder, DRESSINGS, {length: 8.2, thickness: 0.16, y: BASEMENT_HEIGHT, z: 2.85});
  addPortico(builder, DRESSINGS, {width: 8, depth: 1.7, height: 6.2, count: 6, roof: TERRACOTTA, y: BASEMENT_HEIGHT});
  builder.mirrorX(() => addStairs(builder, GRANITE, {width: 1.6, height: BASEMENT_HEIGHT, depth: 3.8, x: 4.2, z: 2.2, yaw: 90}));
  builder.addTrim(() => addFigure(builder, BRONZE, {height: 2, rightArm: 'raised', y: BASEMENT_HEIGHT, z: 2.3}));
}

function addClockTower(builder: Builder): void {
  const plan = createRectangle(4.4, 4.4);
  const belfryOpening = {width: 1.6, height: 3.2, shape: 'round', glass: DARK_OPENING, frame: DRESSINGS, y: 4} as const;
  addBlock(builder, HONEY_LIMESTONE, {plan, height: 8.4, cornice: DRESSINGS, decorateFacade: () => addWindow(builder, belfryOpening), y: EAVES});
  addBlock(builder, HONEY_LIMESTONE, {plan: insetPolygon(plan, 0.3), height: 4.2, cornice: DRESSINGS, decorateFacade: () => builder.addClock({radius: 1.2, y: 2}), y: 18});
  builder.repeatAt(insetPolygon(plan, 0.15), () => {
    addColumn(builder, DRESSINGS, {height: 3.9, y: 18});
    addPinnacle(builder, DRESSINGS, {height: 2, y: 22});
  });
  addDrum(builder, HONEY_LIMESTONE, {radius: 1.8, height: 3.2, sides: 8, glass: LIT_GLASS, y: 22.2});
  addDome(builder, DRESSINGS, {radius: 1.8, shape: 'pointed', ribs: HONEY_LIMESTONE, ribCount: 8, y: 25.4});
  addCupola(builder, DRESSINGS, {radius: 0.55, height: 1.2, y: 27.4});
}

export const cityHall: Landmark = {
  site: 'ground',
  apron: 'plaza',
  build(builder) {
    const plan = createRectangle(WIDTH - 8, DEPTH);
    addWing(builder, plan);
    addBalustrade(builder, DRESSINGS, {plan, y: EAVES});
    addHipRoof(builder, TERRACOTTA, {width: WIDTH - 4, depth: DEPTH - 1, height: 2.6, overhang: 0, y: EAVES});
    builder.mirrorX(() => builder.addAtPose({x: WIDTH / 2 - 2.3}, () => addEndPavilion(builder)));
    builder.addAtPose({z: DEPTH / 2}, () => addFrontispiece(builder));
    builder.addAtPose({z: 2}, () => addClockTower(builder));
    addUplights(builder, {plan: createRectangle(WIDTH, DEPTH + 3)});
  },
};
