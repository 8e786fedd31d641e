import {type Builder, createCircle, createEllipse, type Landmark, liftPlan, listPoints, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {addDome, addFigure, addPalaceTerraces, MARBLE} from '@veduta/painter/models/parts';

const STATUE_BRONZE: Surface = {color: 0x8c9888, material: 'roof'};
const DARK_BRONZE = shadeSurface(STATUE_BRONZE, 0.66);
const POLISHED_BRONZE = shadeSurface(STATUE_BRONZE, 1.16);

const ALTAR_TIER_HEIGHT = 2.2;
const LOTUS_HEIGHT = 3.2;
/** `[y, width, depth]` from the lap to the neck. */
const TORSO_SECTIONS = smoothCurve(listPoints([0, 9.4, 6.6], [3.5, 7.6, 5.6], [7.4, 8, 5], [9.6, 7.8, 4], [10.8, 3, 2.6], [11.8, 2.4, 2.4]), 2);

function addLotusThrone(builder: Builder): void {
  builder.addCylinder(DARK_BRONZE, {radius: 5, topRadius: 6.6, height: LOTUS_HEIGHT});
  for (const {radius, pitch, yaw} of [
    {radius: 5.3, pitch: 26, yaw: 0},
    {radius: 5.6, pitch: 52, yaw: 11},
  ]) {
    builder.repeatAround({count: 16, radius, yaw}, () =>
      addDome(builder, STATUE_BRONZE, {radius: 1.25, height: 4.9 - pitch * 0.04, shape: 'bulbous', sides: 6, pitch, scale: [1, 1, 0.4], y: 0.2}),
    );
  }
}

/** Long ears, lowered eyes, and curled hair that rises to the ushnisha. */
function addHead(builder: Builder): void {
  builder.addSphere(POLISHED_BRONZE, {radius: 2.2, scale: [0.95, 1.1, 0.98]});
  builder.addSphere(DARK_BRONZE, {radius: 2.25, y: 0.95, z: -0.35, scale: [1, 0.82, 1]});
  builder.addSphere(DARK_BRONZE, {radius: 1.15, y: 2.7, z: -0.35});
  builder.addFeature(() => {
    builder.addCylinder(STATUE_BRONZE, {radius: 0.42, topRadius: 0.12, height: 1.2, y: -0.7, z: 2.1});
    builder.addBox(DARK_BRONZE, {width: 0.95, height: 0.18, depth: 0.4, y: -1.25, z: 1.8});
  });
  builder.mirrorX(() => {
    builder.addSphere(STATUE_BRONZE, {radius: 0.5, x: 2.15, y: -0.6, scale: [0.6, 3, 1]});
    builder.addFeature(() => builder.addBeam(DARK_BRONZE, {from: [0.4, 0.1, 2.12], to: [1.3, 0.15, 1.72], thickness: 0.18}));
  });
}

/** An open hand whose fingers point up and whose palm faces +z. */
function addHand(builder: Builder): void {
  builder.addSphere(POLISHED_BRONZE, {radius: 1, y: 0.7, scale: [0.95, 1.1, 0.45]});
  builder.repeatAlong({length: 1.7, count: 4}, () => builder.addCylinder(POLISHED_BRONZE, {radius: 0.24, topRadius: 0.18, height: 1.8, y: 1.2}));
  builder.addCylinder(POLISHED_BRONZE, {radius: 0.26, height: 1.3, x: 0.7, y: 0.6, roll: -28});
}

/** The right hand is raised in blessing, and the left lies open on the knee. */
function addArms(builder: Builder): void {
  builder.addTube(STATUE_BRONZE, {path: smoothCurve(listPoints([-3.4, 9, 0], [-4.7, 4.8, 1], [-3.9, 6.2, 3.9])), radii: [1.5, 1.6, 0.75]});
  builder.addTube(STATUE_BRONZE, {path: smoothCurve(listPoints([3.4, 9, 0], [4.7, 4.8, 0.6], [3.5, 3.2, 3.4])), radii: [1.5, 1.6, 0.75]});
  builder.addAtPose({x: -3.9, y: 6.2, z: 4.1}, () => addHand(builder));
  builder.addAtPose({x: 3.4, y: 3.3, z: 3.3, pitch: 95}, () => addHand(builder));
}

function addBuddha(builder: Builder): void {
  builder.addSkin(STATUE_BRONZE, {sections: TORSO_SECTIONS.map(([y, width, depth]) => liftPlan(createEllipse(width, depth, 16), y)), creaseAngle: 80});
  builder.mirrorX(() => {
    builder.addSphere(STATUE_BRONZE, {radius: 1.7, x: 2.5, y: 1.3, z: 2, yaw: 22, scale: [2.4, 1, 1.7]});
    builder.addSphere(STATUE_BRONZE, {radius: 1.6, x: 3.2, y: 8.8});
  });
  for (const sag of [2.4, 3.8, 5.2]) {
    const fold = smoothCurve(listPoints([-2.2, 10, 1.3], [-1.8, 10 - sag * 0.65, 2.2], [0, 10 - sag, 2.6], [1.8, 10 - sag * 0.65, 2.2], [2.2, 10, 1.3]), 2);
    builder.addFeature(() => builder.addTube(DARK_BRONZE, {path: fold, radius: 0.18}));
  }
  addArms(builder);
  builder.addAtPose({y: 13.2, z: 0.3, pitch: -12}, () => addHead(builder));
}

export const tianTanBuddha: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'garden',
  floodlight: 0xffe0a0,
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    const altarHeight = ALTAR_TIER_HEIGHT * 3;
    addPalaceTerraces(builder, MARBLE, {plan: createCircle(8.2, 20), count: 3, height: ALTAR_TIER_HEIGHT, treadDepth: 1.8, stairWidth: 4});
    builder.repeatAround({count: 6, radius: 10.8, sweep: 250, y: ALTAR_TIER_HEIGHT}, () => {
      builder.addFeature(() => addFigure(builder, STATUE_BRONZE, {height: 4, stance: 'seated', isRobed: true, leftArm: 'bent', rightArm: 'bent', yaw: 90}));
      builder.addLight({radius: 15, intensity: 1.4, y: 9});
    });
    builder.addAtPose({y: altarHeight}, () => addLotusThrone(builder));
    builder.addAtPose({y: altarHeight + LOTUS_HEIGHT, z: -0.6, scale: 1.08}, () => addBuddha(builder));
  },
};
