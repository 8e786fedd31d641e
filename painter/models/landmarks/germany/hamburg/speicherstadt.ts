import {
  type Builder,
  createRectangle,
  createTriangle,
  insetPolygon,
  type Landmark,
  liftOutline,
  listPoints,
  mirrorPolygon,
  sampleRange,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBand,
  addBasin,
  addBlock,
  addDrum,
  addGableRoof,
  addHungCurves,
  addRange,
  addSpire,
  addStairs,
  addTurret,
  addUplights,
  addWindow,
  GRANITE,
  GREEN_COPPER,
  LIT_GLASS,
  POOL_WATER,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const CLINKER: Surface = {color: 0xb4523a, material: 'brick'};
const YELLOW_BRICK: Surface = {color: 0xe4b888, material: 'brick'};
const LOADING_DOOR: Surface = {color: 0x2f6454, material: 'wood'};
const WINDOWS: WindowGridStyle = {shape: 'segmental', spacing: 1.5, storeyHeight: 2.5, fill: [0.5, 0.55]};

const WAREHOUSE = {width: 36, depth: 7.5, height: 16, roofHeight: 5, z: -6.5};
const HOIST_BAY = {width: 5.4, count: 4};
const STEPPED_GABLE = mirrorPolygon(listPoints([2.7, 0], [2.7, 2], [1.9, 2], [1.9, 3.7], [1.1, 3.7], [1.1, 5.4], [0.4, 5.4], [0.4, 6.6]));
const CANAL = {width: 6, z: 0.4};
const WATER_CASTLE = {width: 11, depth: 6, height: 8.4, roofHeight: 3.6, x: -10.5, z: 6.8};

/** A column of loading doors under a copper hood that shelters the winch. */
function addHoistBay(builder: Builder): void {
  const {height} = WAREHOUSE;
  builder.addBox(shadeSurface(CLINKER, 1.1), {width: 2.6, height, depth: 1});
  builder.addExtrusion(CLINKER, {outline: STEPPED_GABLE, depth: 1, y: height});
  builder.addFeature(() => builder.addWire(YELLOW_BRICK, {path: liftOutline(STEPPED_GABLE), thickness: 0.2, depth: 1.1, y: height}));
  addGableRoof(builder, GREEN_COPPER, {width: HOIST_BAY.width - 0.8, depth: 3.4, height: 4.4, overhang: 0, y: height, z: -2.1});
  for (const y of sampleRange(7, fraction => 0.9 + fraction * 15.3))
    addWindow(builder, {width: 1.4, height: 1.85, shape: 'segmental', glass: LOADING_DOOR, frame: YELLOW_BRICK, y, z: 0.5});
  builder.addExtrusion(GREEN_COPPER, {outline: createTriangle(2.4, 1.6), depth: 1.6, y: height + 2.5, z: 1.2});
  builder.addLight({radius: 11, intensity: 2, y: 3, z: 3});
}

function addWarehouse(builder: Builder): void {
  const {width, depth, height, roofHeight} = WAREHOUSE;
  addRange(builder, CLINKER, {width, depth, height, roofHeight, roof: GREEN_COPPER, cornice: YELLOW_BRICK, windows: WINDOWS});
  for (const y of [2.7, 7.8, 12.9]) addBand(builder, YELLOW_BRICK, {plan: createRectangle(width, depth), height: 0.25, projection: 0.08, y});
  builder.repeatAlong({length: width - 3, count: HOIST_BAY.count, z: depth / 2}, () => addHoistBay(builder));
  builder.mirrorX(() => addTurret(builder, CLINKER, {radius: 1.6, height: height + 4.5, capHeight: 7, roof: GREEN_COPPER, finial: 'spike', x: width / 2, z: depth / 2 - 0.6}));
}

/** The Wasserschloss, with its round bays and clock tower. */
function addWaterCastle(builder: Builder): void {
  const {width, depth, height, roofHeight} = WATER_CASTLE;
  const windows: WindowGridStyle = {...WINDOWS, shape: 'round', glass: LIT_GLASS, frame: YELLOW_BRICK};
  const tower = {plan: createRectangle(2.6, 2.6), height: 14.5, x: width / 2 - 1};
  addRange(builder, CLINKER, {width, depth, height, roofHeight, roof: GREEN_COPPER, cornice: YELLOW_BRICK, isHipped: true, dormerRowCount: 1, windows});
  addBlock(builder, CLINKER, {...tower, cornice: YELLOW_BRICK, decorateFacade: () => builder.addClock({radius: 0.85, y: tower.height - 1.7})});
  addSpire(builder, GREEN_COPPER, {radius: 2.2, height: 4.4, sides: 4, finial: 'spike', x: tower.x, y: tower.height});
  builder.mirrorZ(() =>
    builder.addAtPose({x: width / 2, z: depth / 2 - 1.2}, () => {
      for (const y of [0, 3.4]) addDrum(builder, CLINKER, {radius: 1.6, height: 3.4, sides: 8, glass: LIT_GLASS, y});
      addSpire(builder, GREEN_COPPER, {radius: 2, height: 2.6, y: 6.8});
    }),
  );
  addUplights(builder, {plan: createRectangle(width, depth)});
}

function addCanal(builder: Builder): void {
  const plan = createRectangle(WAREHOUSE.width + 2, CANAL.width);
  const footbridge = {length: CANAL.width + 2, deck: {height: 1.5, width: 2.6}};
  addBasin(builder, GRANITE, {plan: insetPolygon(plan, -0.5), height: 0.55, rimWidth: 0.5, water: {...POOL_WATER, color: 0x3c9cb0}});
  builder.addAtPose({x: 8.2, z: 0.8, yaw: 90}, () => {
    builder.addBox(GRANITE, {width: footbridge.length, height: 0.35, depth: footbridge.deck.width, y: 1.15});
    addHungCurves(builder, LOADING_DOOR, {from: [-4, 1.4], to: [4, 1.4], rise: 2.4, deck: footbridge.deck, thickness: 0.45});
    addStairs(builder, GRANITE, {width: footbridge.deck.width, height: 1.5, depth: 2, x: -footbridge.length / 2, yaw: -90});
  });
}

export const speicherstadt: Landmark = {
  site: 'ground',
  floodlight: 0xd8c098,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: WAREHOUSE.z}, () => addWarehouse(builder));
    builder.addAtPose({z: CANAL.z}, () => addCanal(builder));
    builder.addAtPose({x: WATER_CASTLE.x, z: WATER_CASTLE.z}, () => addWaterCastle(builder));
  },
};
