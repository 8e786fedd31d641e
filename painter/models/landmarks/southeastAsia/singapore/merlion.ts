import {
  type Builder,
  createCircle,
  createParabola,
  createRoundedRectangle,
  type Landmark,
  liftPlan,
  listPoints,
  movePolygon,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBasin, addWaterDrops, DARK_OPENING, GRANITE, PALE_STONE, type WaterJet} from '@veduta/painter/models/parts';

const WHITE_CEMENT: Surface = {color: 0xfaf8f0, material: 'stone'};
const MANE = shadeSurface(WHITE_CEMENT, 0.94);
const WATER_JET: Surface = {color: 0xc8f0ff, material: 'neon', emission: 0.5};
const WAVE_GLASS: Surface[] = [0x2c84d0, 0x58c0e4].map(color => ({color, material: 'neon', emission: 0.4}));

const BASE_HEIGHT = 3;
const HEAD_HEIGHT = 17.4;
/** `[y, radius, z]` of the fish's body, whose breast swells forwards. */
const BODY_SECTIONS = smoothCurve(listPoints([0, 2.4, -0.6], [3, 3.4, 0.3], [7, 3.7, 0.8], [11, 3.3, 0.4], [15, 2.8, 0]), 3);
/** The statue stands at an angle, so that its profile and its jet show. */
const STATUE_YAW = -32;

function addFishBody(builder: Builder): void {
  builder.addSkin(MANE, {sections: BODY_SECTIONS.map(([y, radius, z]) => liftPlan(movePolygon(createCircle(radius, 16), 0, z), y)), creaseAngle: 80});
  builder.addFeature(() =>
    BODY_SECTIONS.slice(1, 10).forEach(([y, radius, z], row) =>
      builder.repeatAround({count: 14, radius: radius - 0.05, y, z, yaw: (row * 180) / 14}, () =>
        builder.addSphere(WHITE_CEMENT, {radius: 0.8, subdivision: 1, pitch: -16, scale: [1, 1.2, 0.34]}),
      ),
    ),
  );
}

/** The tail curls up behind the body and ends in a fan. */
function addTail(builder: Builder): void {
  builder.addTube(WHITE_CEMENT, {path: smoothCurve(listPoints([0, 2.2, -0.5], [0, 1.6, -4], [0, 3, -6.4], [0, 5.6, -6.8])), radii: [2.4, 1.7, 1.1, 0.7]});
  for (const pitch of [-56, -34, -12, 10, 32]) {
    builder.addAtPose({y: 5.2, z: -6.8, pitch}, () => builder.addSphere(WHITE_CEMENT, {radius: 0.7, y: 2, scale: [0.8, 3.2, 1]}));
  }
}

/** Long locks frame the face and fall over the shoulders. */
function addMane(builder: Builder): void {
  const lock = smoothCurve(listPoints([0, 3, 1], [0, 1.8, 3], [0, -1.2, 3.6], [0, -4, 3.6], [0, -6.6, 3.9]), 2);
  builder.addSphere(MANE, {radius: 3.6, z: -0.3});
  builder.repeatAround({count: 13, sweep: 250, yaw: 180}, index => builder.addTube(index % 2 === 0 ? WHITE_CEMENT : MANE, {path: lock, radii: [0.6, 0.9, 0.95, 0.85, 0.2]}));
  builder.repeatAround({count: 5, sweep: 80, radius: 3.2}, () => builder.addSphere(WHITE_CEMENT, {radius: 0.85, y: -4.4, scale: [1, 2.6, 1]}));
}

function addLionFace(builder: Builder): void {
  builder.addSphere(WHITE_CEMENT, {radius: 2.8, y: 0.3, z: 1.7});
  builder.addTube(WHITE_CEMENT, {path: listPoints([0, 1.5, 3.2], [0, 0.6, 5.6]), radii: [1.1, 0.8]});
  builder.addSphere(DARK_OPENING, {radius: 1.15, y: -1.1, z: 4.1, scale: [1.2, 0.8, 1.1]});
  builder.addSphere(WHITE_CEMENT, {radius: 1.4, y: -2.2, z: 3.8, pitch: 20, scale: [1, 0.45, 1.35]});
  builder.addSphere(GRANITE, {radius: 0.6, y: 0.75, z: 5.8, scale: [1.3, 0.8, 0.8]});
  builder.mirrorX(() => {
    builder.addSphere(WHITE_CEMENT, {radius: 1.1, x: 0.8, y: -0.05, z: 4.8, scale: [1, 0.8, 1.15]});
    builder.addSphere(WHITE_CEMENT, {radius: 0.85, x: 2.2, y: 3.1, z: 1.6, scale: [1, 1.1, 0.55]});
    builder.addFeature(() => {
      builder.addSphere(DARK_OPENING, {radius: 0.36, x: 1.45, y: 1.45, z: 3.7});
      builder.addTube(WHITE_CEMENT, {path: listPoints([0.7, 1.9, 3.9], [1.5, 2.1, 3.5], [2.1, 1.6, 3]), radius: 0.3});
      builder.addCylinder(WHITE_CEMENT, {radius: 0.24, topRadius: 0, height: 0.9, x: 0.95, y: -0.6, z: 5.2, pitch: 180});
    });
  });
}

function addWaves(builder: Builder): void {
  const crest = smoothCurve(listPoints([-1.8, 0, 0.5], [-0.6, 2.2, 0], [0.8, 3.3, 0], [1.6, 2.4, 0.3]), 3);
  builder.addAtPose({z: -1.6, scale: [0.9, 1, 1.2]}, () => {
    builder.addCylinder(WAVE_GLASS[0], {radius: 5, topRadius: 4.2, height: BASE_HEIGHT});
    builder.repeatAround({count: 12, radius: 4.8, y: 0.4}, index => builder.addTube(WAVE_GLASS[index % 2], {path: crest, radii: [1, 0.8, 0.2]}));
  });
}

function addJet(builder: Builder): void {
  const landingZ = 18;
  const jet: WaterJet = {from: [0, BASE_HEIGHT + HEAD_HEIGHT - 1.2, 4.6], to: [0, 0.5, landingZ], rise: 5.6, thickness: 0.75};
  builder.addTube(WATER_JET, {path: createParabola(jet), radii: [0.4, 0.55, 0.8]});
  addWaterDrops(builder, WATER_JET, jet);
  builder.repeatAround({count: 8, radius: 1.3, y: 0.7, z: landingZ}, () => builder.addSphere(WATER_JET, {radius: builder.random.nextBetween(0.5, 1)}));
  builder.addLight({radius: 18, color: 0xd0ecff, x: 4, y: 9, z: 10});
}

export const merlion: Landmark = {
  site: 'waterfront',
  floodlight: 0xf0f4ff,
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    addBasin(builder, PALE_STONE, {plan: createRoundedRectangle(24.4, 28.4, 8.7), height: 0.65, rimWidth: 0.7});
    builder.addAtPose({x: 3.4, z: -5.4, yaw: STATUE_YAW}, () => {
      addWaves(builder);
      addJet(builder);
      builder.addAtPose({y: BASE_HEIGHT}, () => {
        addFishBody(builder);
        addTail(builder);
      });
      builder.addAtPose({y: BASE_HEIGHT + HEAD_HEIGHT}, () => {
        addMane(builder);
        addLionFace(builder);
      });
    });
  },
};
