import {
  type Builder,
  createEllipse,
  createRectangle,
  createStar,
  interpolate,
  interpolatePoints,
  interpolateTable,
  liftOutline,
  liftPlan,
  listPoints,
  type Point3,
  type Pose,
  type Range,
  rotatePlan,
  sampleRange,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addSculptedHead} from '@veduta/painter/models/parts/heads';
import {addPortraitHead} from '@veduta/painter/models/parts/portraits';

/** Figures are modelled 10 high, with the hips at the origin of the upper body, and scaled to their height. */
const MODEL_HEIGHT = 10;
const SHOULDER: Point3 = [1, 2.85, 0];
const ROBE_POINT_COUNT = 20;
/** A smaller figure's face would cover only a few pixels. */
const MIN_HEIGHT_FOR_FACE = 8;
const MIN_HEIGHT_FOR_MUSCLES = 12;

/** The elbow and the hand, or the knee and the foot, of the limb at +x, relative to the hips. */
export interface Limb {
  joint: Point3;
  end: Point3;
}

const ARM_POSES = {
  down: {joint: [1.4, 1.3, -0.1], end: [1.35, -0.2, 0.35]},
  raised: {joint: [1.45, 4.4, 0.15], end: [1.5, 6.1, 0.3]},
  outstretched: {joint: [2.8, 2.85, 0], end: [4.6, 2.9, 0.1]},
  pointing: {joint: [1.4, 3, 1.6], end: [1.6, 3.7, 3.1]},
  /** Holds something against the chest. */
  bent: {joint: [1.6, 1.3, 0.1], end: [1.25, 1.5, 1.4]},
  /** Holds a staff out to the side. */
  staff: {joint: [1.9, 1.7, 0.3], end: [2.5, 2.7, 1]},
  onHip: {joint: [2.1, 1.5, -0.3], end: [1, 0.5, 0.2]},
  /** Rests on a knee or holds reins. */
  resting: {joint: [1.45, 1.3, 0.3], end: [0.95, 0.75, 1.9]},
} satisfies Record<string, Limb>;

const STANCES = {
  standing: {hipHeight: 5.1, leg: {joint: [0.52, -2.4, 0.15], end: [0.58, -4.85, 0]}},
  /** The second leg mirrors the first from front to back. */
  striding: {hipHeight: 4.9, leg: {joint: [0.52, -2.3, 0.75], end: [0.55, -4.65, 1.2]}},
  seated: {hipHeight: 3, leg: {joint: [0.75, 0.1, 2.3], end: [0.75, -2.75, 2.5]}},
  crossLegged: {hipHeight: 0.8, leg: {joint: [2.3, -0.2, 1.3], end: [-0.4, -0.3, 1.9]}},
  /** The hips are at the pose, on the saddle. */
  riding: {hipHeight: 0.3, leg: {joint: [1.6, -1.5, 1.2], end: [1.7, -3.8, 0.7]}},
} satisfies Record<string, {hipHeight: number; leg: Limb}>;

/** `[y, width, depth]` from the hips to the neck. */
const TORSO_SECTIONS = listPoints([-0.5, 1.8, 1.2], [0.2, 1.9, 1.35], [1.1, 1.6, 1.15], [2.3, 2.1, 1.45], [3, 2.3, 1.1], [3.35, 0.7, 0.65], [3.8, 0.6, 0.6]);
const BROAD_TORSO_SECTIONS = listPoints([-0.5, 1.8, 1.2], [0.2, 1.85, 1.3], [1.1, 1.85, 1.3], [2.3, 2.25, 1.5], [3, 2.35, 1.15], [3.4, 0.85, 0.75], [3.8, 0.7, 0.7]);
const WING_OUTLINE = listPoints([0, 0], [0.9, 2], [2.4, 3.5], [4.4, 4.6], [4, 3.1], [3.4, 2.7], [3.5, 1.7], [2.7, 1.4], [2.6, 0.3], [1.8, 0.2], [1.4, -0.9], [0.4, -1.1]);

const FEATHER_ROWS = [
  {length: 2.1, z: 0.14},
  {length: 1.1, z: 0.26},
];

export type ArmPose = keyof typeof ARM_POSES | Limb;

export interface FigureOptions extends Pose {
  /** From head to foot, if it stood upright. */
  height: number;
  stance?: keyof typeof STANCES;
  /** The figure faces +z, so its left is at +x. */
  leftArm?: ArmPose;
  rightArm?: ArmPose;
  isRobed?: boolean;
  /** A shirt, trousers and boots. */
  hasWorkClothes?: boolean;
  hasCloak?: boolean;
  hasWings?: boolean;
  /** These add attributes, in a frame at the hand or at the head's centre in which the figure is 10 high. */
  addToLeftHand?: () => void;
  addToRightHand?: () => void;
  addToHead?: () => void;
}

function addPlainHead(builder: Builder, surface: Surface): void {
  builder.addSphere(surface, {radius: 0.68, scale: [0.82, 1, 0.9]});
  builder.addFeature(() => builder.addSphere(shadeSurface(surface, 0.9), {radius: 0.68, y: 0.08, z: -0.2, scale: [0.95, 1, 0.9]}));
  builder.addTrim(() => builder.addBeam(surface, {from: [0, 0.15, 0.5], to: [0, -0.18, 0.62], thickness: 0.16}));
}

/** A limb through its root, joint and end, whose `radii` are those of the five points and midpoints. */
function addMuscledLimb(builder: Builder, surface: Surface, [root, joint, end]: readonly Point3[], radii: readonly number[]): void {
  const path = [root, interpolatePoints(root, joint, 0.45), joint, interpolatePoints(joint, end, 0.35), end];
  builder.addTube(surface, {path: smoothCurve(path, 2), radii});
}

function addCarvedArm(builder: Builder, surface: Surface, {joint, end}: Limb, hasSleeve: boolean): void {
  const along = (fraction: number): Point3 => interpolatePoints(joint, end, fraction);
  builder.addSphere(surface, {radius: 0.48, x: SHOULDER[0] - 0.05, y: SHOULDER[1] - 0.1});
  addMuscledLimb(builder, surface, [SHOULDER, joint, along(0.9)], [0.42, 0.41, 0.3, 0.33, 0.19]);
  builder.addTube(surface, {path: [along(0.86), along(1), along(1.14), along(1.26)], radii: [0.17, 0.27, 0.24, 0.1]});
  if (!hasSleeve) return;
  addMuscledLimb(builder, surface, [SHOULDER, joint, along(0.62)], [0.47, 0.5, 0.46, 0.46, 0.5]);
  // The cloth of a wide sleeve hangs in folds below the forearm.
  for (const fraction of [0, 0.18, 0.36, 0.54]) {
    const [x, y, z] = along(fraction);
    const drop = 1.1 + fraction * 1.5;
    builder.addTube(shadeSurface(surface, 0.98 - fraction * 0.2), {path: listPoints([x, y, z], [x, y - drop * 0.6, z], [x - 0.08, y - drop, z]), radii: [0.36, 0.28, 0.08]});
  }
}

function getArm(pose: ArmPose): Limb {
  return typeof pose === 'string' ? ARM_POSES[pose] : pose;
}

function addArm(builder: Builder, surface: Surface, pose: ArmPose, hasSleeve: boolean, addToHand?: () => void): void {
  const {joint, end} = getArm(pose);
  const hand = {x: end[0], y: end[1], z: end[2]};
  builder.addByDetail('molding', {
    detailed: () => addCarvedArm(builder, surface, {joint, end}, hasSleeve),
    simple() {
      builder.addTube(surface, {path: [[0.4, 2.7, 0], SHOULDER, joint, interpolatePoints(joint, end, 0.85)], radii: hasSleeve ? [0.45, 0.5, 0.5, 0.44] : [0.4, 0.44, 0.33, 0.22]});
      builder.addSphere(surface, {...hand, radius: 0.32});
    },
  });
  if (addToHand) builder.addAtPose(hand, addToHand);
}

function addLeg(builder: Builder, surface: Surface, {joint, end}: Limb): void {
  const path: Point3[] = [[0.45, 0, 0], joint, end];
  builder.addByDetail('molding', {
    detailed: () => addMuscledLimb(builder, surface, path, [0.56, 0.57, 0.37, 0.43, 0.23]),
    simple: () => builder.addTube(surface, {path, radii: [0.58, 0.44, 0.27]}),
  });
  builder.addSphere(surface, {radius: 0.3, x: end[0], y: end[1], z: end[2] + 0.25, scale: [1, 0.85, 2]});
}

/** A pleated loop of cloth. The pleats drift sideways with `y`, so that they hang in diagonal folds. */
function createRobeSection(y: number, width: number, depth: number, z: number): Point3[] {
  return rotatePlan(createStar(0.5, 0.5 + Math.max(-0.075, y * 0.02), ROBE_POINT_COUNT / 2), y * 5).map(point => [point[0] * width, y, point[1] * depth + z]);
}

/** Ridges that follow the pleats of `sections`, and the swags of a mantle from the left shoulder. */
function addDrapery(builder: Builder, surface: Surface, sections: Point3[][]): void {
  const {random} = builder;
  for (let index = 0; index < ROBE_POINT_COUNT; index += 2) {
    const path = smoothCurve(
      sections.slice(0, 3).map(section => section[index]),
      2,
    );
    builder.addTube(shadeSurface(surface, random.nextBetween(0.9, 1.1)), {path, radii: [random.nextBetween(0.16, 0.26), 0.15, 0.06]});
  }
  for (const drop of [0, 0.45, 0.9, 1.45, 2.1]) {
    const swag = listPoints([0.85, 3.1 - drop * 0.25, 0.3], [0.6, 2.2 - drop * 0.8, 0.68], [-0.2, 1.45 - drop, 0.64 + drop * 0.12], [-0.85 - drop * 0.08, 1.3 - drop * 0.7, 0.15]);
    builder.addTube(shadeSurface(surface, random.nextBetween(0.88, 1.08)), {path: smoothCurve(swag, 3), radii: [0.08, 0.14, 0.16, 0.1]});
  }
}

/** A wing at +x, with rows of feathers at close range. */
function addWing(builder: Builder, surface: Surface): void {
  builder.addExtrusion(surface, {outline: WING_OUTLINE, depth: 0.3});
  builder.addMolding(() => {
    builder.addTube(surface, {path: liftOutline(smoothCurve(WING_OUTLINE.slice(0, 4), 2)), radii: [0.34, 0.3, 0.08]});
    for (const {length, z} of FEATHER_ROWS) {
      sampleRange(9, fraction => {
        const x = 0.3 + fraction * 2.9;
        const y = interpolateTable(WING_OUTLINE.slice(0, 4), x) - 0.1;
        builder.addAtPose({x, y, z, roll: 12 + fraction * 62}, () =>
          builder.addSphere(shadeSurface(surface, builder.random.nextBetween(0.88, 1.1)), {radius: 0.3, subdivision: 1, y: -length / 2, scale: [1, length / 0.6, 0.5]}),
        );
      });
    }
  });
}

function addRobe(builder: Builder, surface: Surface, hipHeight: number, {joint, end}: Limb): void {
  const kneeWidth = joint[0] * 2 + 1.3;
  const sections = [
    createRobeSection(-hipHeight, kneeWidth + 0.4, 2.3 + end[2], end[2] * 0.4),
    createRobeSection(Math.min(joint[1] + 0.4, 0.5), kneeWidth, 1.8 + joint[2], joint[2] * 0.45),
    createRobeSection(0.6, 2, 1.5, 0),
    createRobeSection(1.2, 1.6, 1.15, 0),
  ];
  builder.addSkin(surface, {sections, creaseAngle: 25});
  builder.addMolding(() => addDrapery(builder, surface, sections));
  builder.addFeature(() => builder.addTube(surface, {path: smoothCurve(listPoints([0.85, 3.1, 0], [0.45, 2.3, 0.6], [-0.5, 1, 0.55], [-0.95, 0.3, 0]), 2), radius: 0.26}));
}

function addBeltAndHem(builder: Builder, surface: Surface): void {
  builder.addPrism(shadeSurface(surface, 0.82), {plan: createEllipse(2, 1.45, 14), height: 0.26, y: 0.55});
  builder.addSkin(shadeSurface(surface, 0.94), {sections: [createRobeSection(-0.6, 2.1, 1.55, 0), createRobeSection(0.6, 1.9, 1.35, 0)], creaseAngle: 25});
}

/** The chest, abdomen and shoulder muscles at +x of a bare torso. */
function addMuscles(builder: Builder, surface: Surface): void {
  builder.addSphere(surface, {radius: 0.56, x: 0.47, y: 2.4, z: 0.46, roll: 12, scale: [1, 0.74, 0.6]});
  for (const y of [1.05, 1.4, 1.75]) builder.addSphere(surface, {radius: 0.25, x: 0.23, y, z: 0.57, scale: [1, 0.78, 0.55]});
  builder.addTube(surface, {path: listPoints([0.15, 3.55, -0.1], [0.6, 3.2, -0.05], [1.1, 3, 0]), radii: [0.22, 0.28, 0.24]});
}

/** A tube of cloth through `path`, whose radius swells and narrows into creases. */
function addCreasedCloth(builder: Builder, surface: Surface, path: readonly Point3[], [startRadius, endRadius]: Range): void {
  const points = smoothCurve(path, 5);
  const radii = points.map((_point, index) => interpolate(startRadius, endRadius, index / (points.length - 1)) * builder.random.nextBetween(0.94, 1.08));
  builder.addTube(surface, {path: points, radii});
}

function addTrouserLeg(builder: Builder, surface: Surface, {joint, end}: Limb): void {
  const boot = shadeSurface(surface, 0.62);
  const bootTop = interpolatePoints(joint, end, 0.55);
  addCreasedCloth(builder, shadeSurface(surface, 0.84), [[0.38, 0.5, 0], interpolatePoints([0.6, 0, 0], joint, 0.3), joint, bootTop], [0.7, 0.48]);
  builder.addTube(boot, {path: [bootTop, end], radii: [0.46, 0.38]});
  builder.addBox(boot, {width: 0.76, height: 0.5, depth: 1.5, x: end[0], y: end[1] - 0.25, z: end[2] + 0.32});
}

function addShirt(builder: Builder, surface: Surface, arms: readonly ArmPose[]): void {
  const seam = shadeSurface(surface, 0.8);
  builder.addPrism(shadeSurface(surface, 0.58), {plan: createEllipse(2.16, 1.56, 14), height: 0.36, y: 0.5});
  builder.addBox(shadeSurface(surface, 1.2), {width: 0.62, height: 0.46, depth: 0.14, y: 0.45, z: 0.78});
  builder.addWire(seam, {path: listPoints([0, 0.9, 0.66], [0, 2.3, 0.76], [0, 3, 0.58]), thickness: 0.12});
  builder.mirrorX(() => {
    builder.addBox(seam, {width: 0.5, height: 0.52, depth: 0.12, x: 0.52, y: 1.95, z: 0.66, yaw: 18});
    builder.addBeam(shadeSurface(surface, 1.12), {from: [0.42, 3.5, 0], to: [0.24, 2.98, 0.6], thickness: 0.26});
  });
  arms.forEach((pose, index) => {
    const {joint, end} = getArm(pose);
    builder.addAtPose({scale: [index === 0 ? 1 : -1, 1, 1]}, () =>
      addCreasedCloth(builder, surface, [[0.5, 2.85, 0], SHOULDER, joint, interpolatePoints(joint, end, 0.3)], [0.54, 0.42]),
    );
  });
}

function addCloak(builder: Builder, surface: Surface, hipHeight: number): void {
  const hem = -Math.min(3.6, hipHeight);
  builder.addSkin(shadeSurface(surface, 0.92), {
    sections: [createRobeSection(hem, 3.1, 1, -1.3), createRobeSection(1.5, 2.7, 0.9, -0.65), createRobeSection(3.15, 2.1, 0.7, -0.25)],
  });
}

/** A human statue that faces +z. */
export function addFigure(builder: Builder, surface: Surface, options: FigureOptions): void {
  const {height, stance = 'standing', leftArm = 'down', rightArm = 'down', isRobed = false, hasWorkClothes = false} = options;
  const addLimb = hasWorkClothes ? addTrouserLeg : addLeg;
  const {hipHeight, leg} = STANCES[stance];
  const scale = height / MODEL_HEIGHT;
  const isCarved = builder.includesPart('molding');
  builder.addAtPose(options, () =>
    builder.addAtPose({y: hipHeight * scale, scale}, () => {
      builder.addSkin(surface, {
        sections: (isCarved && !isRobed ? BROAD_TORSO_SECTIONS : TORSO_SECTIONS).map(([y, width, depth]) => liftPlan(createEllipse(width, depth, isCarved ? 14 : 8), y)),
        creaseAngle: 70,
      });
      if (hasWorkClothes) addShirt(builder, surface, [leftArm, rightArm]);
      else if (!isRobed && isCarved) {
        addBeltAndHem(builder, surface);
        if (height >= MIN_HEIGHT_FOR_MUSCLES) builder.mirrorX(() => addMuscles(builder, surface));
      }
      builder.addAtPose({y: 4.22, z: 0.08}, () => {
        if (height < (isCarved ? MIN_HEIGHT_FOR_FACE / 2 : MIN_HEIGHT_FOR_FACE)) addPlainHead(builder, surface);
        else if (hasWorkClothes) addPortraitHead(builder, surface, {radius: 0.68});
        else addSculptedHead(builder, surface, {radius: 0.66, hairStyle: isRobed ? 'bun' : 'short', pitch: -8});
        options.addToHead?.();
      });
      addArm(builder, surface, leftArm, isRobed, options.addToLeftHand);
      builder.addAtPose({scale: [-1, 1, 1]}, () => addArm(builder, surface, rightArm, isRobed, options.addToRightHand));
      addLimb(builder, surface, leg);
      builder.addAtPose({scale: [-1, 1, stance === 'striding' ? -1 : 1]}, () => addLimb(builder, surface, leg));
      if (isRobed) addRobe(builder, surface, hipHeight, leg);
      if (options.hasCloak) addCloak(builder, surface, hipHeight);
      if (options.hasWings) builder.mirrorX(() => builder.addAtPose({x: 0.3, y: 2.2, z: -0.6, yaw: 28}, () => addWing(builder, surface)));
    }),
  );
}

/** A statue's base, with a moulded foot and cap. */
export function addPedestal(builder: Builder, surface: Surface, options: Pose & {width: number; height: number; depth?: number}): void {
  const {width, height, depth = width} = options;
  const moulding = Math.min(width, depth, height) * 0.12;
  const rings = listPoints(
    [0, -moulding],
    [moulding, -moulding],
    [moulding * 2, 0],
    [height - moulding * 1.6, 0],
    [height - moulding * 0.8, -moulding * 0.8],
    [height, -moulding * 0.8],
  );
  builder.addLoft(surface, {...options, plan: createRectangle(width, depth), rings});
}

/** A sunken panel on a wall, with a crowd carved in relief. It stands on its pose. */
export function addRelief(builder: Builder, surface: Surface, options: Pose & {width: number; height: number}): void {
  const {width, height} = options;
  builder.addAtPose(options, () => {
    builder.addFeature(() => builder.addPanel(shadeSurface(surface, 0.8), {width, height}));
    builder.addFeature(() =>
      builder.repeatAlong({length: width * 0.92, spacing: Math.max(0.5, height * 0.3)}, () => {
        const figureHeight = height * builder.random.nextBetween(0.7, 0.92);
        const lean = figureHeight * builder.random.nextBetween(-0.14, 0.14);
        const body = listPoints([0, 0, 0.04], [-lean * 0.4, figureHeight * 0.4, 0.04], [lean * 0.7, figureHeight * 0.7, 0.06], [lean, figureHeight * 0.82, 0.06]);
        builder.addTube(surface, {path: body, radii: [0.13, 0.09, 0.14, 0.04].map(radius => radius * figureHeight)});
        builder.addSphere(surface, {radius: figureHeight * 0.1, x: lean, y: figureHeight * 0.9, z: 0.1});
      }),
    );
  });
}
