import {addShapedGable} from '@veduta/painter/models/houses/parts/gables';
import {type Builder, createCircle, createRectangle, insetPolygon, type Landmark, listPoints, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {
  addArcade,
  addBand,
  addBlock,
  addChimney,
  addCrenellations,
  addCupola,
  addFlagpole,
  addHipRoof,
  addPortal,
  addRange,
  addTurret,
  addUplights,
  DARK_IRON,
  FLAGSTONES,
  LAWN,
  UNITED_KINGDOM_FLAG,
} from '@veduta/painter/models/parts';

const SANDSTONE: Surface = {color: 0xd0b48c, material: 'stone'};
const RAMPART: Surface = {color: 0xb09878, material: 'stone'};
const DRESSING = shadeSurface(SANDSTONE, 1.14);
const BASALT: Surface = {color: 0x7c7674, material: 'rock'};
const GREY_SLATE: Surface = {color: 0x5e6878, material: 'roof'};
const SASHES = {spacing: 1.6, fill: [0.4, 0.52], frame: DRESSING} as const;

const CURTAIN_WALL = listPoints([-14, 3], [-10, 9.5], [-3, 12], [4, 10], [13, 2], [12.5, -6], [5, -11.5], [-6, -11.5], [-13, -6]);
/** The walls start this far down the crag, so that they grow out of it. */
const FOOTING_Y = -3;
const CRAG_HEIGHT = 12;
const WARD_HEIGHT = 1.6;
const BATTERY = {radius: 6.6, height: 4.8};

/** Turf-topped columns of basalt around the crag, with the gardens' trees at their feet. */
function addOutcrops(builder: Builder): void {
  const {random} = builder;
  builder.repeatAround({count: 26, y: -CRAG_HEIGHT}, index => {
    const height = CRAG_HEIGHT * (index % 2 === 0 ? random.nextBetween(0.6, 0.9) : random.nextBetween(0.25, 0.5));
    const rock = shadeSurface(BASALT, random.nextBetween(0.85, 1.2));
    const profile = listPoints([3.4, 0], [2.6, height * 0.6], [2, height], [0, height + 0.6]);
    builder.addLathe(row => (row === 2 ? LAWN : rock), {profile, sides: 5, z: 18.6 - height * 0.38, yaw: random.nextBetween(0, 72)});
    if (index % 3 === 0) builder.addAtPose({z: 20}, () => addTree(builder, {species: 'conifer', foliage: 'summer', radius: 1.4}));
  });
}

/** Scatters lighter and darker blocks over a stretch of wall. */
function addWeatheredStones(builder: Builder, width: number, height: number): void {
  const {random} = builder;
  const addStone = (): void => builder.addBox(shadeSurface(RAMPART, random.nextBetween(0.78, 1.2)), {width: 0.9, height: 0.45, depth: 0.85, x: random.nextBetween(-0.5, 0.5)});
  builder.addFeature(() => {
    for (let y = 0.4; y < height; y += 0.7) builder.repeatAlong({length: width, spacing: 2, y}, addStone);
  });
}

function addRamparts(builder: Builder): void {
  builder.forEachFacade(CURTAIN_WALL, ({width}) => addWeatheredStones(builder, width, WARD_HEIGHT - 0.6));
  builder.addLoft(RAMPART, {plan: CURTAIN_WALL, rings: listPoints([FOOTING_Y, -0.6], [WARD_HEIGHT, 0])});
  builder.addPrism(LAWN, {plan: insetPolygon(CURTAIN_WALL, 1.2), height: 0.1, y: WARD_HEIGHT});
  addCrenellations(builder, SANDSTONE, {plan: CURTAIN_WALL, y: WARD_HEIGHT});
  builder.repeatAt(CURTAIN_WALL, () => addTurret(builder, SANDSTONE, {radius: 0.65, height: 4.6, capHeight: 1.3, roof: GREY_SLATE, y: -1}));
  addUplights(builder, {plan: createRectangle(22, 20), y: 1});
}

function addHalfMoonBattery(builder: Builder): void {
  const {radius, height} = BATTERY;
  const plan = createCircle(radius, 18);
  builder.addLoft(RAMPART, {plan, rings: listPoints([FOOTING_Y - 2, -0.8], [height, 0])});
  builder.addPrism(FLAGSTONES, {plan: insetPolygon(plan, 0.6), height: 0.1, y: height});
  for (const y of [0, height - 0.4]) addBand(builder, SANDSTONE, {plan, projection: 0.4, y});
  builder.forEachEdge(plan, ({width}) => {
    addWeatheredStones(builder, width, height - 0.8);
    addArcade(builder, SANDSTONE, {length: width, height: 1.4, depth: 0.6, count: 1, fill: [0.4, 0.7], y: height, z: -0.3});
    builder.addFeature(() => builder.addTube(DARK_IRON, {path: listPoints([0, 0.4, -1.8], [0, 0.5, 0.4]), radii: [0.3, 0.18], y: height}));
  });
}

function addCrowSteppedHall(builder: Builder, options: Pose & {width: number; depth: number; height: number}): void {
  const {width, depth, height} = options;
  addRange(builder, SANDSTONE, {...options, roof: GREY_SLATE, roofHeight: depth * 0.48, windows: SASHES});
  builder.addAtPose(options, () =>
    builder.mirrorX(() => {
      addShapedGable(builder, {wall: SANDSTONE, trim: DRESSING}, {shape: 'stepped', width: depth, height: depth * 0.68, x: width / 2 + 0.2, y: height, yaw: 90});
      addChimney(builder, SANDSTONE, {height: 1.8, potCount: 2, x: width / 5, y: height + depth * 0.4});
    }),
  );
}

function addRoyalPalace(builder: Builder): void {
  const plan = createRectangle(7, 8);
  const towerPlan = createCircle(1.6, 8);
  addBlock(builder, SANDSTONE, {plan, height: 12, cornice: DRESSING, windows: SASHES});
  addCrenellations(builder, DRESSING, {plan, y: 12});
  addHipRoof(builder, GREY_SLATE, {width: 5, depth: 6, height: 1.4, y: 12});
  builder.repeatAt(plan.slice(1, 3), () => addCupola(builder, SANDSTONE, {radius: 1, height: 2.6, roof: GREY_SLATE, shape: 'bell', y: 11}));
  builder.addAtPose({x: -3, z: 3.4}, () => {
    addBlock(builder, SANDSTONE, {plan: towerPlan, height: 17, cornice: DRESSING});
    addCrenellations(builder, DRESSING, {plan: insetPolygon(towerPlan, -0.3), y: 17});
    builder.addClock({radius: 0.6, y: 14.6, z: 1.5});
    addFlagpole(builder, {height: 5, pattern: UNITED_KINGDOM_FLAG, flagWidth: 3.6, y: 17});
  });
}

function addGatehouse(builder: Builder): void {
  const plan = createRectangle(5.4, 3);
  builder.addPrism(SANDSTONE, {plan, height: 4.6 - FOOTING_Y, y: FOOTING_Y});
  addCrenellations(builder, DRESSING, {plan, y: 4.6});
  addPortal(builder, DRESSING, {width: 2.6, height: 3.8, z: 1.5});
  builder.mirrorX(() => addTurret(builder, DRESSING, {radius: 0.55, height: 3, capHeight: 1.3, roof: GREY_SLATE, x: 2.7, y: 2.6, z: 1.5}));
}

export const edinburghCastle: Landmark = {
  site: 'hilltop',
  hill: {height: CRAG_HEIGHT, radius: 21.5, summitRadius: 13.4, cover: 'rock'},
  floodlight: 0xffb868,
  build(builder) {
    addOutcrops(builder);
    addRamparts(builder);
    builder.addAtPose({x: 6.8, z: 5}, () => addHalfMoonBattery(builder));
    builder.addAtPose({x: 6, y: WARD_HEIGHT, z: -2.5}, () => addRoyalPalace(builder));
    builder.addAtPose({x: -3, z: 11.4}, () => addGatehouse(builder));
    addCrowSteppedHall(builder, {width: 9, depth: 5, height: 8, x: -2, y: WARD_HEIGHT, z: -2});
    addCrowSteppedHall(builder, {width: 12, depth: 5, height: 9.4, x: -9.4, y: WARD_HEIGHT, z: -1, yaw: 90});
    addCrowSteppedHall(builder, {width: 5.4, depth: 3.2, height: 3, x: -3.4, y: WARD_HEIGHT, z: 5});
  },
};
