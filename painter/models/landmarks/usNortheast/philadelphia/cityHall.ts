import {type Builder, createArch, createRectangle, insetPolygon, type Landmark, liftOutline, listPoints, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {
  addBand,
  addBlock,
  addColonnade,
  addColumn,
  addCornice,
  addDormer,
  addDrum,
  addFigure,
  addMansardRoof,
  addUplights,
  addWindowGrid,
  type BlockStyle,
  BRONZE,
  MARBLE,
  SLATE,
} from '@veduta/painter/models/parts';

const WHITE_MARBLE: Surface = {color: 0xeee6d6, material: 'stone'};
const PAINTED_IRON: Surface = {color: 0xccd4dc, material: 'plaster', floodlight: 0xfff0d8};
const AMBER_DIAL: Surface = {color: 0xffcc50, material: 'neon', emission: 0.9};
const FACADE: BlockStyle = {cornice: MARBLE, piers: MARBLE, windows: {shape: 'round', spacing: 1.6, storeyHeight: 2.8, fill: [0.5, 0.66]}};

const COURTYARD_BLOCK = {side: 22, depth: 4.6, height: 9};
const TOWER = {width: 7, height: 36, z: -6.5};
const CLOCK_STAGE_HEIGHT = 7.4;
const CUPOLA_PROFILE = smoothCurve(listPoints([3, 0], [2.7, 3], [1.8, 6.4], [0.85, 8.6]), 2);

function addPavilion(builder: Builder, {width, height, roofHeight}: {width: number; height: number; roofHeight: number}): void {
  const plan = createRectangle(width, 5.6);
  addBlock(builder, WHITE_MARBLE, {...FACADE, plan, height});
  for (const y of [3, 8.6]) addBand(builder, MARBLE, {plan, projection: 0.35, y});
  builder.addLoft(SLATE, {plan, rings: listPoints([0, 0], [roofHeight * 0.55, 0.4], [roofHeight, 1.3]), y: height});
  addCornice(builder, PAINTED_IRON, {plan: insetPolygon(plan, 1.3), y: height + roofHeight});
  builder.forEachFacade(plan, () => addDormer(builder, MARBLE, {y: height, scale: 2}));
}

/** One side of the Second Empire quadrangle, with its middle pavilion and one corner. */
function addRange(builder: Builder): void {
  const {side, depth, height} = COURTYARD_BLOCK;
  addBlock(builder, WHITE_MARBLE, {...FACADE, plan: createRectangle(side - 4, depth), height});
  addMansardRoof(builder, SLATE, {width: side - 4, depth, height: 2.6, dormers: MARBLE, y: height});
  addPavilion(builder, {width: 7, height: 12.4, roofHeight: 4.6});
  builder.addAtPose({x: side / 2 - 1}, () => addPavilion(builder, {width: 5.6, height: 10.6, roofHeight: 3.6}));
}

function addMasonryTower(builder: Builder): void {
  const plan = createRectangle(TOWER.width, TOWER.width);
  builder.addPrism(WHITE_MARBLE, {plan, height: TOWER.height});
  builder.repeatAt(insetPolygon(plan, 0.4), () => builder.addBox(MARBLE, {width: 1.3, height: TOWER.height, depth: 1.3}));
  for (const y of [18, 27, TOWER.height - 0.4]) addCornice(builder, MARBLE, {plan, height: 0.7, projection: 0.65, y});
  builder.forEachFacade(plan, () => {
    addWindowGrid(builder, {width: 4.2, height: 17.6, spacing: 1.4, storeyHeight: 8.8, fill: [0.5, 0.68], shape: 'round', y: 18.4});
    addColonnade(builder, MARBLE, {length: 4.2, count: 4, height: 7.6, columnRadius: 0.24, y: 27.7, z: 0.3});
  });
}

function addWilliamPenn(builder: Builder): void {
  const addHat = (): void => builder.addLathe(BRONZE, {profile: listPoints([1.25, 0.4], [1.25, 0.55], [0.6, 0.55], [0.5, 1.1])});
  builder.addCylinder(PAINTED_IRON, {radius: 1.3, height: 0.6});
  addFigure(builder, BRONZE, {height: 6.6, hasCloak: true, rightArm: 'resting', addToHead: addHat, y: 0.6, yaw: 25, scale: [1.2, 1, 1.2]});
}

/** The grey cast-iron top, with four amber clocks. */
function addClockStage(builder: Builder): void {
  const plan = createRectangle(6, 6);
  addBlock(builder, PAINTED_IRON, {plan, height: CLOCK_STAGE_HEIGHT, cornice: PAINTED_IRON});
  builder.forEachFacade(plan, () => {
    builder.addClock({radius: 1.9, dial: AMBER_DIAL, y: 4});
    builder.addExtrusion(PAINTED_IRON, {outline: createArch({width: 4.6, height: 1.3, shape: 'parabolic'}), depth: 0.8, y: CLOCK_STAGE_HEIGHT});
  });
  builder.repeatAt(plan, () => {
    addColumn(builder, PAINTED_IRON, {height: CLOCK_STAGE_HEIGHT});
    builder.addFeature(() => addFigure(builder, BRONZE, {height: 2.6, isRobed: true, y: CLOCK_STAGE_HEIGHT}));
  });
  addDrum(builder, PAINTED_IRON, {radius: 3, height: 3, sides: 8, y: CLOCK_STAGE_HEIGHT});
  builder.addAtPose({y: CLOCK_STAGE_HEIGHT + 3}, () => {
    builder.addLathe(shadeSurface(PAINTED_IRON, 0.9), {profile: CUPOLA_PROFILE, sides: 8});
    builder.addFeature(() => builder.repeatAround({count: 8, yaw: 22.5}, () => builder.addWire(PAINTED_IRON, {path: liftOutline(CUPOLA_PROFILE), thickness: 0.28})));
    builder.addAtPose({y: 8.6}, () => addWilliamPenn(builder));
  });
}

export const cityHall: Landmark = {
  site: 'ground',
  apron: 'plaza',
  build(builder) {
    builder.repeatAround({count: 4, radius: COURTYARD_BLOCK.side / 2 - 1}, () => addRange(builder));
    builder.addAtPose({z: TOWER.z}, () => addMasonryTower(builder));
    builder.addAtPose({y: TOWER.height + 0.3, z: TOWER.z}, () => addClockStage(builder));
    addUplights(builder, {plan: createRectangle(25, 25)});
  },
};
