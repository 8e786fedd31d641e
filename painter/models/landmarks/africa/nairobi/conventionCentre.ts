import {type Builder, createCircle, createRectangle, type Landmark, liftPlan, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addFlagpole, addGlassTower, addStairs, addUplights, ASPHALT, KENYAN_FLAG, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

const TERRACOTTA_CONCRETE: Surface = {color: 0xe09c6c, material: 'concrete'};
const PALE_CONCRETE: Surface = {color: 0xe4c8a4, material: 'concrete'};
const BRONZE_GLASS: Surface = {color: 0x54483f, material: 'curtainWall'};
const RIM_LIGHT: Surface = {color: 0xd85038, material: 'neon', emission: 1};

const PODIUM_HEIGHT = 3.6;
const SHAFT = {radius: 5, height: 38, sides: 20};
const AMPHITHEATRE = {radius: 7.4, eavesHeight: 3.4, height: 11.6};

function addTower(builder: Builder): void {
  const plan = createCircle(SHAFT.radius, SHAFT.sides);
  addGlassTower(builder, BRONZE_GLASS, {plan, height: SHAFT.height, storeyHeight: 1.5, spandrels: TERRACOTTA_CONCRETE, spandrelFraction: 0.5, litFraction: 0.35});
  builder.addFeature(() =>
    builder.repeatAround({count: SHAFT.sides, radius: SHAFT.radius, yaw: 9}, () => builder.addBox(TERRACOTTA_CONCRETE, {width: 0.34, height: SHAFT.height, depth: 0.6})),
  );
  builder.addAtPose({y: SHAFT.height}, () => {
    builder.addLathe(PALE_CONCRETE, {profile: listPoints([5.4, 0], [5.4, 0.6], [3.6, 0.8], [3.6, 2.4], [7, 4.4])});
    addGlassTower(builder, BRONZE_GLASS, {plan: createCircle(6.7), height: 1.7, spandrels: RIM_LIGHT, mullions: PALE_CONCRETE, litFraction: 1, y: 4.4});
    builder.addLathe(PALE_CONCRETE, {profile: listPoints([7.1, 6.1], [3, 7.4], [3, 8.4], [4.4, 9.2], [4.4, 9.6])});
    builder.addCylinder(ASPHALT, {radius: 3.9, height: 0.15, y: 9.6});
    builder.addFeature(() => builder.addWire(WHITE_PAINT, {path: liftPlan(createCircle(2.4, 16), 9.75), thickness: 0.25, isClosed: true}));
    builder.addBeacon({x: 4.2, y: 10});
  });
}

/** The auditorium has the shape of a thatched hut. */
function addAmphitheatre(builder: Builder): void {
  const {radius, eavesHeight, height} = AMPHITHEATRE;
  builder.addCylinder(LIT_GLASS, {radius: 4.6, topRadius: 6.4, height: eavesHeight});
  builder.addLathe(shadeSurface(TERRACOTTA_CONCRETE, 0.86), {profile: listPoints([radius, eavesHeight], [1, height - 1], [1.3, height])});
  const rib = listPoints([0, 0, 5], [0, eavesHeight, radius], [0, height - 1, 1], [0, height + 0.6, 1.5]);
  builder.addFeature(() => builder.repeatAround({count: 20}, () => builder.addWire(PALE_CONCRETE, {path: rib, thickness: 0.3})));
}

export const conventionCentre: Landmark = {
  site: 'ground',
  apron: 'plaza',
  yaws: [0],
  build(builder) {
    const plan = createRectangle(28, 15, 1.5);
    addBlock(builder, TERRACOTTA_CONCRETE, {plan, height: PODIUM_HEIGHT, cornice: PALE_CONCRETE, piers: PALE_CONCRETE, windows: {storeyHeight: 3, glass: LIT_GLASS}});
    builder.addAtPose({x: 7, y: PODIUM_HEIGHT, z: -1.5}, () => addTower(builder));
    builder.addAtPose({x: -6.6, y: PODIUM_HEIGHT}, () => addAmphitheatre(builder));
    addStairs(builder, PALE_CONCRETE, {width: 7, height: PODIUM_HEIGHT, depth: 3.6, x: 5, z: 7.5});
    builder.repeatAlong({length: 13, count: 3, x: -7, z: 10}, () => addFlagpole(builder, {height: 6.4, pattern: KENYAN_FLAG}));
    addUplights(builder, {plan: createRectangle(10, 10), x: 7, y: PODIUM_HEIGHT});
  },
};
