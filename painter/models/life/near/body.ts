import {type Builder, createRectangle, listPoints, type Point2, type Point3, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {ARM_BONE_LENGTH, HEAD_RISE, LEG_BONE_LENGTH, type LimbPoses, type Posture, solveArms, solveLegs} from '@veduta/painter/models/life/near/skeleton';
import type {Garment, Hat, Wardrobe} from '@veduta/painter/models/life/near/wardrobe';
import {CREAM, createFabric} from '@veduta/painter/models/life/palette';

const HEAD_RADIUS = 0.125;
/** A torso is this much flatter from front to back than from side to side. */
const TORSO_SCALE: Point3 = [0.7, 1, 1];
const EYE = createFabric(0x282024);
const STRAW = createFabric(0xecd49c);
const LEATHER = createFabric(0x7c4a2c);

const CHEST_PROFILE = listPoints([0.195, 0.38], [0.19, 0.47], [0.13, 0.53], [0.05, 0.555]);
const SKIRT_PROFILES: Record<Garment, readonly Point2[]> = {
  shirt: listPoints([0.185, 0.02], [0.17, 0.18]),
  jacket: listPoints([0.205, -0.06], [0.185, 0.18]),
  dress: listPoints([0.32, -0.36], [0.22, -0.04], [0.145, 0.18]),
  coat: listPoints([0.29, -0.34], [0.225, -0.04], [0.18, 0.18]),
  robe: listPoints([0.33, -0.72], [0.22, -0.04], [0.18, 0.18]),
};

const HATS: Record<Hat, (builder: Builder, wardrobe: Wardrobe) => void> = {
  none(builder, {hair, hairStyle}) {
    if (hairStyle === 'bun') builder.addSphere(hair, {radius: 0.06, x: -0.12, y: 0.11});
  },
  beanie(builder, {accessory}) {
    builder.addLathe(accessory, {profile: listPoints([0.142, 0.03], [0.14, 0.1], [0.09, 0.18], [0, 0.2]), roll: 14});
    builder.addSphere(createFabric(CREAM), {radius: 0.045, x: -0.05, y: 0.22});
  },
  sunHat(builder, {accessory}) {
    builder.addLathe(STRAW, {profile: listPoints([0.25, 0.05], [0.135, 0.085], [0.115, 0.18], [0, 0.19]), roll: 10});
    builder.addCylinder(accessory, {radius: 0.138, height: 0.035, y: 0.085, x: -0.015, roll: 10});
  },
  headscarf(builder, {accessory}) {
    builder.addSphere(accessory, {radius: 0.15, x: -0.05, y: -0.02, scale: [1, 1.45, 1]});
  },
  cap(builder, {accessory}) {
    builder.addLathe(accessory, {profile: listPoints([0.138, 0.05], [0.115, 0.14], [0, 0.18]), x: -0.01});
    builder.addCylinder(accessory, {radius: 0.1, height: 0.015, x: 0.12, y: 0.055});
  },
};

function addHead(builder: Builder, wardrobe: Wardrobe): void {
  const {skin, hair, hairStyle, hat} = wardrobe;
  builder.addCylinder(skin, {radius: 0.048, height: 0.12, y: -0.18});
  builder.addSphere(skin, {radius: HEAD_RADIUS, scale: [0.96, 1.08, 0.9]});
  builder.addSphere(hair, {radius: HEAD_RADIUS, x: -0.028, y: 0.035, scale: [1.02, 1, 0.98]});
  if (hairStyle === 'long') builder.addSphere(hair, {radius: HEAD_RADIUS, x: -0.065, y: -0.07, scale: [0.75, 1.5, 1.02]});
  builder.addSphere(skin, {radius: 0.022, x: 0.118, y: -0.02});
  builder.mirrorZ(() => builder.addSphere(EYE, {radius: 0.014, x: 0.104, y: 0.01, z: 0.045}));
  HATS[hat](builder, wardrobe);
}

function addBag(builder: Builder, {bag, accessory}: Wardrobe): void {
  if (bag === 'backpack') {
    builder.addLoft(accessory, {plan: createRectangle(0.17, 0.28, 0.04), rings: listPoints([0.1, 0.02], [0.16, 0], [0.4, 0], [0.48, 0.04]), x: -0.2});
    builder.mirrorZ(() => builder.addWire(LEATHER, {path: listPoints([-0.12, 0.48, 0.1], [0.03, 0.55, 0.11], [0.125, 0.44, 0.11], [0.09, 0.2, 0.14]), thickness: 0.03}));
  }
  if (bag === 'shoulderBag') {
    builder.addBox(LEATHER, {width: 0.24, height: 0.19, depth: 0.08, x: -0.04, y: -0.08, z: -0.25});
    builder.addWire(LEATHER, {path: listPoints([0.05, 0.1, -0.24], [0.14, 0.33, -0.02], [0, 0.55, 0.12], [-0.14, 0.33, -0.02], [-0.13, 0.1, -0.24]), thickness: 0.025});
  }
}

function addTorso(builder: Builder, wardrobe: Wardrobe): void {
  const {top, trousers, accessory, garment, hasScarf} = wardrobe;
  builder.addLathe(trousers, {profile: listPoints([0.15, -0.1], [0.178, 0.04]), scale: TORSO_SCALE});
  builder.addLathe(top, {profile: [...SKIRT_PROFILES[garment], ...CHEST_PROFILE], scale: TORSO_SCALE});
  if (garment === 'jacket') builder.addBox(hasScarf ? shadeSurface(top, 0.7) : accessory, {width: 0.04, height: 0.5, depth: 0.09, x: 0.123, y: -0.02});
  if (garment === 'coat') builder.addCylinder(shadeSurface(top, 0.7), {radius: 0.195, height: 0.05, y: 0.14, scale: TORSO_SCALE});
  if (hasScarf) {
    builder.addLathe(accessory, {profile: listPoints([0.11, 0.5], [0.125, 0.55], [0.09, 0.61])});
    builder.addBox(accessory, {width: 0.03, height: 0.3, depth: 0.09, x: 0.14, y: 0.24, z: 0.05, roll: 5});
  }
  addBag(builder, wardrobe);
  builder.addAtPose({y: HEAD_RISE, yaw: builder.random.nextBetween(-22, 22)}, () => addHead(builder, wardrobe));
}

/** A tapered bone that hangs from the origin, rounded there so that a bent joint has no gap. */
function addBone(builder: Builder, surface: Surface, length: number, [topRadius, bottomRadius]: Point2): void {
  builder.addTube(surface, {path: listPoints([0, topRadius * 0.8, 0], [0, 0, 0], [0, -length, 0]), radii: [topRadius * 0.55, topRadius, bottomRadius]});
}

export interface BodyOptions extends Pose {
  wardrobe: Wardrobe;
  /** A function of the loop's phase animates the limbs. */
  posture: Posture | ((phase: number) => Posture);
  /** Tips the torso forwards, in degrees. */
  lean?: number;
}

/** A jointed person whose hips are at the pose. */
export function addJointedBody(builder: Builder, options: BodyOptions): void {
  const {wardrobe, posture, lean = 0} = options;
  const {skin, top, trousers, shoes, garment, hasBareArms, hasBareLegs} = wardrobe;

  function addPair(getPoses: (current: Posture) => Pose[], build: () => void): void {
    if (typeof posture === 'function') builder.addMovingPart(phase => getPoses(posture(phase)), build);
    else for (const pose of getPoses(posture)) builder.addAtPose(pose, build);
  }
  const addToLegs = (getPose: (leg: LimbPoses) => Pose, build: () => void): void => addPair(current => solveLegs(current).map(getPose), build);
  const addToArms = (getPose: (arm: LimbPoses) => Pose, build: () => void): void => addPair(current => solveArms(current, lean).map(getPose), build);

  const addThigh = (): void => addBone(builder, garment === 'dress' || garment === 'robe' ? top : trousers, LEG_BONE_LENGTH, [0.092, 0.07]);
  const addShin = (): void => (hasBareLegs ? addBone(builder, skin, LEG_BONE_LENGTH, [0.058, 0.038]) : addBone(builder, trousers, LEG_BONE_LENGTH, [0.07, 0.052]));
  const addShoe = (): void => builder.addSphere(shoes, {radius: 0.058, x: 0.045, y: -0.028, scale: [2.1, 0.85, 1]});
  const addUpperArm = (): void => addBone(builder, top, ARM_BONE_LENGTH, [0.062, 0.05]);
  function addForearm(): void {
    addBone(builder, hasBareArms ? skin : top, ARM_BONE_LENGTH - 0.03, hasBareArms ? [0.042, 0.032] : [0.05, 0.042]);
    builder.addSphere(skin, {radius: 0.045, y: -ARM_BONE_LENGTH});
  }

  builder.addAtPose(options, () => {
    builder.addAtPose({roll: -lean}, () => addTorso(builder, wardrobe));
    addToLegs(({upper}) => upper, addThigh);
    addToLegs(({lower}) => lower, addShin);
    addToLegs(({end: [x, y, z], lower: {roll = 0}}) => ({x, y, z, roll: roll / 2}), addShoe);
    addToArms(({upper}) => upper, addUpperArm);
    addToArms(({lower}) => lower, addForearm);
  });
}
