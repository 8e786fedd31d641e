import {
  type Builder,
  createEllipse,
  interpolatePoints,
  interpolateTable,
  liftOutline,
  liftPlan,
  listPoints,
  type Point3,
  type Pose,
  sampleRange,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBeltAndHem, addCloak, addRobe, addShirt, addTrouserLeg} from '@veduta/painter/models/parts/figureClothing';
import {type ArmPose, getArm, type Limb, SHOULDER, STANCES} from '@veduta/painter/models/parts/figurePoses';
import {addSculptedHead} from '@veduta/painter/models/parts/heads';
import {addPortraitHead} from '@veduta/painter/models/parts/portraits';

/** Figures are modelled 10 high, with the hips at the origin of the upper body, and scaled to their height. */
const MODEL_HEIGHT = 10;
/** A smaller figure's face would cover only a few pixels. */
const MIN_HEIGHT_FOR_FACE = 8;
const MIN_HEIGHT_FOR_MUSCLES = 12;

/** `[y, width, depth]` from the hips to the neck. */
const TORSO_SECTIONS = listPoints([-0.5, 1.8, 1.2], [0.2, 1.9, 1.35], [1.1, 1.6, 1.15], [2.3, 2.1, 1.45], [3, 2.3, 1.1], [3.35, 0.7, 0.65], [3.8, 0.6, 0.6]);
const BROAD_TORSO_SECTIONS = listPoints([-0.5, 1.8, 1.2], [0.2, 1.85, 1.3], [1.1, 1.85, 1.3], [2.3, 2.25, 1.5], [3, 2.35, 1.15], [3.4, 0.85, 0.75], [3.8, 0.7, 0.7]);
const WING_OUTLINE = listPoints([0, 0], [0.9, 2], [2.4, 3.5], [4.4, 4.6], [4, 3.1], [3.4, 2.7], [3.5, 1.7], [2.7, 1.4], [2.6, 0.3], [1.8, 0.2], [1.4, -0.9], [0.4, -1.1]);

const FEATHER_ROWS = [
  {length: 2.1, z: 0.14},
  {length: 1.1, z: 0.26},
];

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

/** The chest, abdomen and shoulder muscles at +x of a bare torso. */
function addMuscles(builder: Builder, surface: Surface): void {
  builder.addSphere(surface, {radius: 0.56, x: 0.47, y: 2.4, z: 0.46, roll: 12, scale: [1, 0.74, 0.6]});
  for (const y of [1.05, 1.4, 1.75]) builder.addSphere(surface, {radius: 0.25, x: 0.23, y, z: 0.57, scale: [1, 0.78, 0.55]});
  builder.addTube(surface, {path: listPoints([0.15, 3.55, -0.1], [0.6, 3.2, -0.05], [1.1, 3, 0]), radii: [0.22, 0.28, 0.24]});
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
