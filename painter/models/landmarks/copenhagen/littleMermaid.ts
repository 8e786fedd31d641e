import {type Builder, createEllipse, type Landmark, liftPlan, listPoints, movePolygon, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {POOL_WATER} from '@veduta/painter/models/parts';

const PATINATED_BRONZE: Surface = {color: 0x64a088, material: 'gloss'};
const HAIR = shadeSurface(PATINATED_BRONZE, 0.72);
const BOULDER: Surface = {color: 0xc4b0a0, material: 'stone'};
const HARBOUR_WATER: Surface = {...POOL_WATER, color: 0x3ca8c8};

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

function addStone(builder: Builder, x: number, z: number, radius: number): void {
  const {random} = builder;
  builder.addSphere(shadeSurface(BOULDER, random.nextBetween(0.62, 0.92)), {radius, subdivision: 0, x, y: 0.4, z, yaw: random.nextBetween(0, 180), scale: [1.25, 0.75, 0.95]});
}

function addShore(builder: Builder): void {
  builder.addPrism(HARBOUR_WATER, {plan: SHALLOWS, height: 0.35});
  for (const [x, z] of SHALLOWS) addStone(builder, x, z, builder.random.nextBetween(0.9, 1.4));
  for (const [x, z, radius] of FOOT_STONES) addStone(builder, x, z, radius);
  builder.addSphere(shadeSurface(BOULDER, 0.74), {radius: 5, subdivision: 1, y: 1, scale: [1.1, 0.4, 0.86]});
  builder.addSphere(BOULDER, {radius: 5, subdivision: 1, x: -0.6, y: 5.1, z: 0.6, roll: -6, scale: [1.12, 0.64, 0.88]});
}

/** She looks down over her left shoulder, with her hair gathered behind. */
function addHead(builder: Builder): void {
  builder.addSphere(PATINATED_BRONZE, {radius: 1.05, scale: [0.82, 1.05, 0.92]});
  builder.addSphere(HAIR, {radius: 1.12, y: 0.18, z: -0.32, scale: [0.98, 0.96, 0.95]});
  builder.mirrorX(() =>
    builder.addTube(HAIR, {path: smoothCurve(listPoints([0.45, 0.3, -0.3], [0.7, -0.7, -0.5], [0.4, -1.8, -0.7], [0, -3.4, -0.6])), radii: [0.6, 0.6, 0.5, 0.2]}),
  );
  builder.addFeature(() => builder.addBeam(PATINATED_BRONZE, {from: [0, 0.2, 0.85], to: [0, -0.3, 1], thickness: 0.18}));
}

/** Her legs are folded to one side and end in fins that hang over the stone. */
function addLegsAndFins(builder: Builder): void {
  const leg = smoothCurve(listPoints([-0.4, 0.9, 0.2], [-0.5, 0.7, 1.8], [0.3, 0.3, 2.7], [2.1, 0, 2.2], [3.7, -0.5, 1.5]));
  const fin = listPoints([0, 0.3], [1.1, 1], [2.9, 1.2], [1.6, -0.1], [2.3, -1.9], [0.8, -1.2], [0, -0.3]);
  builder.addTube(PATINATED_BRONZE, {path: leg, radii: [1.25, 1.05, 0.8, 0.62, 0.3]});
  builder.addTube(PATINATED_BRONZE, {path: leg, radii: [1.2, 1, 0.75, 0.6, 0.3], x: 0.7, y: 0.25, scale: [0.8, 1, 0.76]});
  builder.addExtrusion(PATINATED_BRONZE, {outline: fin, depth: 0.3, x: 3.5, y: -0.4, z: 1.5, roll: -18});
}

function addMermaid(builder: Builder): void {
  const sections = TORSO_SECTIONS.map(([x, y, width, depth]) => liftPlan(movePolygon(createEllipse(width, depth, 12), x, y * 0.07), y));
  const arms = [listPoints([-2.3, 4.9, 0.4], [-2.7, 2.3, 0.3], [-2.5, -0.5, 0.9]), listPoints([0.3, 4.9, 0.4], [1.3, 2.8, 0.9], [-0.3, 1.7, 2.1])];
  builder.addSkin(PATINATED_BRONZE, {sections, creaseAngle: 80});
  builder.place({x: -0.65, y: 7.2, z: 0.7, yaw: 55, pitch: 10}, () => addHead(builder));
  for (const arm of arms) {
    const [x, y, z] = arm[0];
    builder.addSphere(PATINATED_BRONZE, {radius: 0.54, x, y, z});
    builder.addTube(PATINATED_BRONZE, {path: smoothCurve(arm), radii: [0.5, 0.38, 0.27]});
  }
  addLegsAndFins(builder);
}

export const littleMermaid: Landmark = {
  site: 'waterfront',
  floodlight: 0xffd8b0,
  maxHiddenFraction: 0.08,
  build(builder) {
    addShore(builder);
    builder.place({y: SEAT_Y, scale: STATUE_SCALE}, () => addMermaid(builder));
    builder.mirrorX(() => builder.addLight({radius: 20, intensity: 2, x: 6, y: 15, z: 8}));
  },
};
