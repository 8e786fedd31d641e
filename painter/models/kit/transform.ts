import {getCosine, getSine} from '@veduta/painter/models/kit/math';
import {addVectors, getCrossProduct, getDotProduct, type Point3, scaleVector} from '@veduta/painter/models/kit/vector';

/** A frame within its parent. It is scaled, then turned by roll, pitch and yaw, then moved. Angles are in degrees. */
export interface Pose {
  x?: number;
  y?: number;
  z?: number;
  /** About y: turns +z towards +x. */
  yaw?: number;
  /** About x: tips +y towards +z. */
  pitch?: number;
  /** About z: turns +x towards +y. */
  roll?: number;
  scale?: number | Point3;
}

/** The images of the x, y and z axes. */
export type Basis = readonly [Point3, Point3, Point3];

/** An affine map from a local frame to the scene. */
export interface Transform {
  origin: Point3;
  axes: Basis;
  /** Maps normals, up to their length. */
  normalAxes: Basis;
  /** The longest axis, which converts local thicknesses and radii to scene units. */
  scale: number;
  isMirrored: boolean;
}

function createTransform(origin: Point3, axes: Basis): Transform {
  const [axisX, axisY, axisZ] = axes;
  const cofactors: Basis = [getCrossProduct(axisY, axisZ), getCrossProduct(axisZ, axisX), getCrossProduct(axisX, axisY)];
  const isMirrored = getDotProduct(axisX, cofactors[0]) < 0;
  const normalAxes: Basis = isMirrored ? [scaleVector(cofactors[0], -1), scaleVector(cofactors[1], -1), scaleVector(cofactors[2], -1)] : cofactors;
  const scale = Math.sqrt(Math.max(getDotProduct(axisX, axisX), getDotProduct(axisY, axisY), getDotProduct(axisZ, axisZ)));
  return {origin, axes, normalAxes, scale, isMirrored};
}

const AXIS_X: Point3 = [1, 0, 0];
const AXIS_Y: Point3 = [0, 1, 0];
const AXIS_Z: Point3 = [0, 0, 1];

export const IDENTITY_TRANSFORM = createTransform([0, 0, 0], [AXIS_X, AXIS_Y, AXIS_Z]);

export function applyBasis(basis: Basis, x: number, y: number, z: number): Point3 {
  const axisX = basis[0];
  const axisY = basis[1];
  const axisZ = basis[2];
  return [axisX[0] * x + axisY[0] * y + axisZ[0] * z, axisX[1] * x + axisY[1] * y + axisZ[1] * z, axisX[2] * x + axisY[2] * y + axisZ[2] * z];
}

export function transformPoint({origin, axes}: Transform, x: number, y: number, z: number): Point3 {
  return x === 0 && y === 0 && z === 0 ? origin : addVectors(origin, applyBasis(axes, x, y, z));
}

export function applyPose(parent: Transform, {x = 0, y = 0, z = 0, yaw = 0, pitch = 0, roll = 0, scale = 1}: Pose): Transform {
  const origin = transformPoint(parent, x, y, z);
  if (yaw === 0 && pitch === 0 && roll === 0 && scale === 1) {
    return {origin, axes: parent.axes, normalAxes: parent.normalAxes, scale: parent.scale, isMirrored: parent.isMirrored};
  }
  const [scaleX, scaleY, scaleZ] = typeof scale === 'number' ? [scale, scale, scale] : scale;
  const sinYaw = getSine(yaw);
  const cosYaw = getCosine(yaw);
  const sinPitch = getSine(pitch);
  const cosPitch = getCosine(pitch);
  const sinRoll = getSine(roll);
  const cosRoll = getCosine(roll);
  const yawed: Basis = [applyBasis(parent.axes, cosYaw, 0, -sinYaw), parent.axes[1], applyBasis(parent.axes, sinYaw, 0, cosYaw)];
  const pitched: Basis = [yawed[0], applyBasis(yawed, 0, cosPitch, sinPitch), applyBasis(yawed, 0, -sinPitch, cosPitch)];
  const axisX = applyBasis(pitched, cosRoll * scaleX, sinRoll * scaleX, 0);
  const axisY = applyBasis(pitched, -sinRoll * scaleY, cosRoll * scaleY, 0);
  return createTransform(origin, [axisX, axisY, scaleVector(pitched[2], scaleZ)]);
}
