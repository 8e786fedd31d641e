import {type Builder, createEllipse, type Landmark, liftPlan, listPoints, movePolygon, type Point3, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {addSculptedHead} from '@veduta/painter/models/parts';

const WEATHERED_BRONZE: Surface = {color: 0xb09468, material: 'gloss'};
const HAIR = shadeSurface(WEATHERED_BRONZE, 0.8);
const BOULDER: Surface = {color: 0xc4bcb4, material: 'stone'};

const SHALLOWS = createEllipse(19, 15, 22);
const SEAT_Y = 7.8;
const STATUE_SCALE = 1.6;
/** `[x, z, radius]` of the stones around the foot. */
const FOOT_STONES = listPoints([-5.4, 2.4, 1.8], [5.6, 1.6, 1.9], [0.6, 4.6, 1.4], [4.6, -3.2, 2], [-4.6, -3, 2.2]);
/** `[x, y, width, depth]` from the hips to the neck. She leans on her right arm. */
const TORSO_SECTIONS = [
  [-0.1, -0.2, 3, 2.6],
  [-0.2, 1, 3.3, 2.8],
  [-0.6, 2.7, 2.1, 1.7],
  [-0.9, 4.2, 2.5, 1.9],
  [-1, 5.1, 2.9, 1.4],
  [-0.9, 5.8, 0.95, 0.9],
  [-0.8, 6.6, 0.8, 0.8],
];
const SUPPORTING_ARM = listPoints([-1.4, 5.1, 0.35], [-2.4, 4.75, 0.35], [-2.75, 2.3, 0.2], [-2.6, 0.1, 0.8]);
const RESTING_ARM = listPoints([-0.6, 5.1, 0.35], [0.4, 4.75, 0.4], [1, 2.8, 1], [-0.5, 1.85, 1.9]);

function addStone(builder: Builder, x: number, z: number, radius: number): void {
  const {random} = builder;
  builder.addSphere(shadeSurface(BOULDER, random.nextBetween(0.62, 0.92)), {radius, subdivision: 0, x, y: 0.4, z, yaw: random.nextBetween(0, 180), scale: [1.25, 0.75, 0.95]});
}

function addShore(builder: Builder): void {
  for (const [x, z] of SHALLOWS) addStone(builder, x, z, builder.random.nextBetween(0.9, 1.4));
  for (const [x, z, radius] of FOOT_STONES) addStone(builder, x, z, radius);
  builder.addSphere(shadeSurface(BOULDER, 0.74), {radius: 5, subdivision: 1, y: 1, scale: [1.1, 0.4, 0.86]});
  builder.addSphere(BOULDER, {radius: 5, subdivision: 1, x: -0.6, y: 5.1, z: 0.6, roll: -6, scale: [1.12, 0.64, 0.88]});
}

/** Her hair is gathered at the nape and falls down her back. */
function addHead(builder: Builder): void {
  addSculptedHead(builder, WEATHERED_BRONZE, {radius: 1.08, hairStyle: 'bun'});
  builder.addTube(HAIR, {path: smoothCurve(listPoints([0, -0.2, -1.1], [-0.1, -1.3, -1.25], [0.1, -2.9, -1])), radii: [0.45, 0.42, 0.15]});
}

/** Her legs are folded to one side, and each ends in a ribbed fin that trails over the stone. */
function addLeg(builder: Builder): void {
  builder.addTube(WEATHERED_BRONZE, {path: listPoints([0.1, 0.9, -0.1], [-0.3, 0.85, 1.5], [-0.6, 0.5, 3]), radii: [1.1, 0.98, 0.66]});
  builder.addSphere(WEATHERED_BRONZE, {radius: 0.68, x: -0.6, y: 0.5, z: 3});
  builder.addTube(WEATHERED_BRONZE, {path: smoothCurve(listPoints([-0.6, 0.45, 3], [1, 0.15, 2.6], [2.7, -0.15, 1.9])), radii: [0.62, 0.66, 0.45, 0.28]});
  builder.repeatAround({count: 4, sweep: 44, x: 2.5, y: -0.1, z: 2, yaw: 96}, () =>
    builder.addTube(HAIR, {path: smoothCurve(listPoints([0, 0, 0], [0, -0.3, 1], [0, -1.3, 1.8], [0, -1.7, 2.5]), 2), radii: [0.22, 0.3, 0.24, 0.05]}),
  );
}

function addArm(builder: Builder, path: readonly Point3[]): void {
  const [x, y, z] = path[path.length - 1];
  builder.addTube(WEATHERED_BRONZE, {path: smoothCurve(path), radii: [0.42, 0.52, 0.48, 0.42, 0.34, 0.35, 0.22]});
  builder.addSphere(WEATHERED_BRONZE, {radius: 0.34, x, y, z: z + 0.2, scale: [0.95, 0.5, 1.5]});
}

function addMermaid(builder: Builder): void {
  const sections = TORSO_SECTIONS.map(([x, y, width, depth]) => liftPlan(movePolygon(createEllipse(width, depth, 14), x, y * 0.07), y));
  builder.addSkin(WEATHERED_BRONZE, {sections, creaseAngle: 80});
  builder.addAtPose({x: -0.88, y: 3.95, z: 0.85}, () => builder.mirrorX(() => builder.addSphere(WEATHERED_BRONZE, {radius: 0.52, x: 0.5})));
  builder.addAtPose({x: -0.7, y: 7.1, z: 0.65, yaw: 52, pitch: -8}, () => addHead(builder));
  addArm(builder, SUPPORTING_ARM);
  addArm(builder, RESTING_ARM);
  builder.addAtPose({x: -0.6}, () => addLeg(builder));
  builder.addAtPose({x: 0.4, y: 0.3, yaw: 22, scale: 0.86}, () => addLeg(builder));
}

export const littleMermaid: Landmark = {
  site: 'island',
  isOffshore: true,
  floodlight: 0xffd8b0,
  maxHiddenFraction: 0.08,
  build(builder) {
    addShore(builder);
    builder.addAtPose({y: SEAT_Y, scale: STATUE_SCALE}, () => addMermaid(builder));
    builder.mirrorX(() => builder.addLight({radius: 20, intensity: 2, x: 6, y: 15, z: 8}));
  },
};
