import {type Builder, createArc, createCircle, createRectangle, type Landmark, listPoints, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {addGlassTower, addUplights, LIT_GLASS, STEEL, WHITE_PAINT} from '@veduta/painter/models/parts';

const SHAFT_CONCRETE: Surface = {color: 0xe6e0d4, material: 'concrete'};
const RADOME: Surface = {color: 0xffffff, material: 'plaster', floodlight: 0xff70d0};
const RED_BAND: Surface = {color: 0xdc3438, material: 'neon', emission: 0.6};
const LIFT_GLASS: Surface = {color: 0x5a64a8, material: 'neon', emission: 0.9};

const POD_HEIGHT = 48;
const SKY_POD_HEIGHT = 65;
const CORE_RADIUS = 1.45;
const LEG_OUTLINE = [...smoothCurve(listPoints([8, 0], [5.3, 13], [3.5, 30], [2.4, POD_HEIGHT])), ...listPoints([0, POD_HEIGHT], [0, 0])];
const POD_PROFILE = listPoints([4.4, 2], [5.7, 2.8], [5.9, 3.6], [6, 4], [5.9, 4.9], [5.6, 5.2], [4.7, 5.4], [4.7, 6.2], [4.5, 6.9], [2.6, 7.3], [2.4, 9], [0, 9]);
const POD_SURFACES = [STEEL, LIT_GLASS, WHITE_PAINT, LIT_GLASS, WHITE_PAINT, STEEL, RED_BAND, WHITE_PAINT, STEEL, SHAFT_CONCRETE, SHAFT_CONCRETE];
const ANTENNA_PROFILE = listPoints([0.75, 2], [0.72, 8], [0.6, 8.8], [0.5, 12.4], [0.38, 13.2], [0.28, 16.4], [0.2, 18]);

/** Three tapering legs around a hexagonal core, with a glazed lift shaft between each pair. */
function addShaft(builder: Builder): void {
  builder.addCylinder(SHAFT_CONCRETE, {radius: CORE_RADIUS + 0.4, height: POD_HEIGHT, sides: 6});
  builder.addCylinder(SHAFT_CONCRETE, {radius: CORE_RADIUS, topRadius: 1.1, height: SKY_POD_HEIGHT - POD_HEIGHT, sides: 6, y: POD_HEIGHT});
  builder.repeatAround({count: 3}, () => {
    builder.addExtrusion(SHAFT_CONCRETE, {outline: LEG_OUTLINE, depth: 1.5, yaw: 90});
    builder.addFeature(() => builder.addBox(LIFT_GLASS, {width: 0.65, height: POD_HEIGHT, depth: 0.5, z: CORE_RADIUS + 0.2}));
  });
}

function addMainPod(builder: Builder): void {
  builder.addLathe(RADOME, {profile: [[1.8, -1.2], ...createArc({radius: 1.2, startAngle: -90, endAngle: 90, center: [4, 0.8], pointCount: 7})]});
  builder.addLathe(row => POD_SURFACES[row], {profile: POD_PROFILE, sides: 32});
}

function addAntenna(builder: Builder): void {
  builder.addLathe(row => (row === 1 ? LIT_GLASS : RADOME), {profile: listPoints([1.1, -0.8], [1.9, 0.2], [1.95, 1], [1.6, 1.7], [0.7, 2.2])});
  builder.addLathe(row => (row % 2 === 0 ? RADOME : RED_BAND), {profile: ANTENNA_PROFILE});
  builder.addBeacon({y: 18.2});
}

export const cnTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0x9868f0,
  build(builder) {
    addGlassTower(builder, LIT_GLASS, {plan: createCircle(6, 18), height: 2.6, spandrels: WHITE_PAINT, mullions: WHITE_PAINT, litFraction: 1});
    builder.addAtPose({yaw: 15}, () => addShaft(builder));
    builder.addAtPose({y: POD_HEIGHT}, () => addMainPod(builder));
    builder.addAtPose({y: SKY_POD_HEIGHT}, () => addAntenna(builder));
    addUplights(builder, {plan: createRectangle(8, 8), color: 0xb080ff, y: 3});
  },
};
