import type {Point3} from '@veduta/painter/models/kit';

export const SHOULDER: Point3 = [1, 2.85, 0];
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

export const STANCES = {
  standing: {hipHeight: 5.1, leg: {joint: [0.52, -2.4, 0.15], end: [0.58, -4.85, 0]}},
  /** The second leg mirrors the first from front to back. */
  striding: {hipHeight: 4.9, leg: {joint: [0.52, -2.3, 0.75], end: [0.55, -4.65, 1.2]}},
  seated: {hipHeight: 3, leg: {joint: [0.75, 0.1, 2.3], end: [0.75, -2.75, 2.5]}},
  crossLegged: {hipHeight: 0.8, leg: {joint: [2.3, -0.2, 1.3], end: [-0.4, -0.3, 1.9]}},
  /** The hips are at the pose, on the saddle. */
  riding: {hipHeight: 0.3, leg: {joint: [1.6, -1.5, 1.2], end: [1.7, -3.8, 0.7]}},
} satisfies Record<string, {hipHeight: number; leg: Limb}>;

export type ArmPose = keyof typeof ARM_POSES | Limb;

export function getArm(pose: ArmPose): Limb {
  return typeof pose === 'string' ? ARM_POSES[pose] : pose;
}
