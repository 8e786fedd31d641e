import {type Builder, createEllipse, insetPolygon, type Landmark, liftPlan, listPoints, movePolygon, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {GRANITE, POOL_WATER} from '@veduta/painter/models/parts';

const PATINATED_BRONZE: Surface = {color: 0x62806a, material: 'gloss'};
const HAIR = shadeSurface(PATINATED_BRONZE, 0.8);
const BOULDER: Surface = {color: 0xb4a294, material: 'stone'};

const SHALLOWS_RADIUS = 10;
const SEAT_Y = 9;
/** `[x, z, radius]` of the stones around the foot. */
const SHORE_STONES = listPoints([-5.4, 2.4, 2], [5.6, 1.6, 2.2], [1.4, 5, 1.5], [-2.4, 5.4, 1.1], [4.6, -3.6, 2], [-4.6, -3.4, 2.4], [7.4, 4.2, 0.9]);
/** `[x, y, width, depth]` from the hips to the neck. She leans on her right arm. */
const TORSO_SECTIONS = [
  [-0.4, -0.2, 3, 2.6],
  [-0.5, 1, 3.5, 2.9],
  [-0.8, 2.9, 2.3, 1.8],
  [-1, 4.6, 2.8, 2.1],
  [-1, 5.7, 3.3, 1.5],
  [-0.9, 6.3, 1, 0.95],
  [-0.8, 7.2, 0.85, 0.85],
];

function addBoulders(builder: Builder): void {
  builder.addSphere(shadeSurface(BOULDER, 0.8), {radius: 5.2, subdivision: 1, y: 1.4, scale: [1.1, 0.42, 0.9]});
  builder.addSphere(BOULDER, {radius: 4.3, subdivision: 1, y: 5.9, roll: -8, scale: [1.06, 0.78, 0.86]});
  for (const [x, z, radius] of SHORE_STONES) {
    builder.addSphere(shadeSurface(BOULDER, builder.random.nextBetween(0.66, 0.95)), {radius, subdivision: 1, x, y: 0.6, z, yaw: x * 20, scale: [1.15, 0.7, 0.9]});
  }
}

function addHead(builder: Builder): void {
  builder.addSphere(PATINATED_BRONZE, {radius: 1.1, scale: [0.82, 1.05, 0.92]});
  builder.addSphere(HAIR, {radius: 1.12, y: 0.22, z: -0.3, scale: [0.94, 0.96, 0.95]});
  builder.addTube(HAIR, {path: smoothCurve(listPoints([0, 0, -0.9], [0, -1.1, -1.1], [0, -2.2, -0.9], [0, -3.4, -0.7])), radii: [0.75, 0.45, 0.55, 0.15]});
  builder.addFeature(() => builder.addBeam(PATINATED_BRONZE, {from: [0, 0.2, 0.88], to: [0, -0.3, 1.03], thickness: 0.2}));
}

/** Her legs are folded to one side and end in fins that hang over the stone. */
function addLegsAndFins(builder: Builder): void {
  const leg = smoothCurve(listPoints([-0.6, 0.9, 0.2], [-0.4, 0.7, 2], [0.5, 0.3, 3], [2.4, -0.1, 2.2], [4, -0.7, 1.4]));
  const fin = listPoints([0, 0.3], [1.2, 0.7], [2.9, 0.4], [1.8, -0.3], [2.2, -1.7], [0.8, -1.1], [0, -0.3]);
  builder.addTube(PATINATED_BRONZE, {path: leg, radii: [1.25, 1.05, 0.8, 0.62, 0.3]});
  builder.addTube(PATINATED_BRONZE, {path: leg, radii: [1.2, 1, 0.75, 0.6, 0.3], x: 0.7, y: 0.35, scale: [0.84, 1, 0.72]});
  builder.addExtrusion(PATINATED_BRONZE, {outline: fin, depth: 0.35, x: 3.8, y: -0.6, z: 1.4, roll: -24});
}

function addMermaid(builder: Builder): void {
  const sections = TORSO_SECTIONS.map(([x, y, width, depth]) => liftPlan(movePolygon(createEllipse(width, depth, 12), x, y * 0.07), y));
  const armRadii = [0.55, 0.42, 0.28];
  builder.addSkin(PATINATED_BRONZE, {sections, creaseAngle: 80});
  builder.place({x: -0.65, y: 7.9, z: 0.7, yaw: 40, pitch: 12}, () => addHead(builder));
  builder.addTube(PATINATED_BRONZE, {path: smoothCurve(listPoints([-2, 5.6, 0.4], [-2.8, 5, 0.4], [-3, 2.4, 0.4], [-2.9, -0.6, 1])), radii: armRadii});
  builder.addTube(PATINATED_BRONZE, {path: smoothCurve(listPoints([0, 5.6, 0.4], [0.8, 5, 0.5], [1.2, 2.9, 1], [-0.5, 1.7, 2.2])), radii: armRadii});
  addLegsAndFins(builder);
}

export const littleMermaid: Landmark = {
  site: 'waterfront',
  floodlight: 0xc8f0e8,
  maxHiddenFraction: 0.08,
  build(builder) {
    const shallows = createEllipse(SHALLOWS_RADIUS * 2, SHALLOWS_RADIUS * 1.6);
    builder.addPrism(GRANITE, {plan: insetPolygon(shallows, -0.5), holes: [shallows], height: 0.5});
    builder.addPrism({...POOL_WATER, color: 0x3ca8c8}, {plan: shallows, height: 0.35});
    addBoulders(builder);
    builder.place({y: SEAT_Y, scale: 1.15}, () => addMermaid(builder));
    builder.mirrorX(() => builder.addLight({radius: 15, color: 0xd8f4ff, x: 5, y: 10, z: 7}));
  },
};
