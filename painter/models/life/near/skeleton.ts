import {
  addVectors,
  getCosine,
  getDotProduct,
  getLength,
  getSine,
  interpolatePoints,
  normalizeVector,
  type Point3,
  type Pose,
  scaleVector,
  subtractVectors,
  toDegrees,
} from '@veduta/painter/models/kit';

/** Of a standing person, who is 1.7 high. Every other length is measured from the hips. */
export const STANDING_HIP_HEIGHT = 0.86;
export const ANKLE_HEIGHT = 0.07;
const SHOULDER_RISE = 0.45;
export const HEAD_RISE = 0.7;
/** Of a thigh or a shin. */
export const LEG_BONE_LENGTH = 0.4;
/** Of an upper arm or a forearm. */
export const ARM_BONE_LENGTH = 0.27;

const HIP_HALF_WIDTH = 0.085;
const SHOULDER_HALF_WIDTH = 0.18;

export type LimbEnds = readonly [left: Point3, right: Point3];

/** Where the ankles and hands are, relative to the hips of a person who faces +x. */
export interface Posture {
  feet: LimbEnds;
  hands: LimbEnds;
}

/** Each pose hangs a bone along its -y axis. */
export interface LimbPoses {
  upper: Pose;
  lower: Pose;
  end: Point3;
}

function getBonePose(start: Point3, end: Point3): Pose {
  const [x, y, z] = start;
  const direction = normalizeVector(subtractVectors(end, start));
  return {x, y, z, roll: toDegrees(Math.asin(direction[0])), pitch: toDegrees(Math.atan2(-direction[2], -direction[1]))};
}

/** Two-bone inverse kinematics. The joint bends towards `pole`, and a `target` out of reach straightens the limb. */
function solveLimb(root: Point3, target: Point3, boneLength: number, pole: Point3): LimbPoses {
  const offset = subtractVectors(target, root);
  const direction = normalizeVector(offset);
  const reach = Math.min(getLength(offset), 2 * boneLength);
  const end = addVectors(root, scaleVector(direction, reach));
  const bendDirection = normalizeVector(subtractVectors(pole, scaleVector(direction, getDotProduct(pole, direction))));
  const joint = addVectors(interpolatePoints(root, end, 0.5), scaleVector(bendDirection, Math.sqrt(boneLength ** 2 - (reach / 2) ** 2)));
  return {upper: getBonePose(root, joint), lower: getBonePose(joint, end), end};
}

const SIDES = [-1, 1];

export function solveLegs({feet}: Posture): LimbPoses[] {
  return SIDES.map((side, index) => solveLimb([0, 0, side * HIP_HALF_WIDTH], feet[index], LEG_BONE_LENGTH, [1, 0.3, 0]));
}

/** `lean` tips the torso forwards, in degrees. */
export function solveArms({hands}: Posture, lean: number): LimbPoses[] {
  return SIDES.map((side, index) => {
    const shoulder: Point3 = [SHOULDER_RISE * getSine(lean), SHOULDER_RISE * getCosine(lean), side * SHOULDER_HALF_WIDTH];
    return solveLimb(shoulder, hands[index], ARM_BONE_LENGTH, [-1, -0.8, side * 0.5]);
  });
}
