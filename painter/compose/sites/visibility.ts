import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {getHeading} from '@veduta/painter/compose/geometry/polylines';
import type {House} from '@veduta/painter/compose/houses/packHouses';
import {isBehindSight} from '@veduta/painter/compose/sites/sightLines';
import {getCosine, getSine, type Point2} from '@veduta/painter/models/kit';
import type {MoverPose} from '@veduta/painter/models/scene/moverPoses';

/** Tells whether the camera sees a point past the landmarks and houses. */
export type VisibilityTest = (x: number, y: number, z: number) => boolean;

const WHEEL_HEIGHT = 0.5;
/** A street tree hides about this much ground behind it. */
const SIGHT_LINE = {width: 10, depth: 7};

export function createVisibilityTest({site, projection, topography}: LayoutBuilder, houses: readonly House[]): VisibilityTest {
  const {getViewX, getViewY, getGroundDepth} = projection;
  const occluders = houses.map(({x, z, width, depth, height, yaw}) => ({
    viewX: getViewX(x, z),
    halfWidth: (width * Math.abs(getViewX(getCosine(yaw), -getSine(yaw))) + depth * Math.abs(getViewX(getSine(yaw), getCosine(yaw)))) / 2,
    top: getViewY(x, topography.getLevel(x, z) + height + 1, z),
    groundDepth: getGroundDepth(x, z),
  }));
  return (x, y, z) => {
    const isBehindHouse = occluders.some(
      ({viewX, halfWidth, top, groundDepth}) => Math.abs(getViewX(x, z) - viewX) < halfWidth && getGroundDepth(x, z) < groundDepth && getViewY(x, y, z) < top,
    );
    return !isBehindHouse && !isBehindSight(site.placements, projection, x, y, z);
  };
}

/** Tells whether the camera sees the whole `length` of a vehicle or boat, above its wheels or waterline. */
export function isWhollyVisible(pose: Pick<MoverPose, 'x' | 'y' | 'z' | 'yaw'>, length: number, isVisible: VisibilityTest): boolean {
  return [-0.35, 0, 0.35].map(along => toPlanPoint(pose, along * length, 0)).every(([x, z]) => isVisible(x, pose.y + WHEEL_HEIGHT, z));
}

/** Keeps trees from being planted between a point and the camera. */
export function reserveSightLine({projection, sightLines}: LayoutBuilder, [x, z]: Point2): void {
  const [towardsX, towardsZ] = [projection.getGroundDepth(1, 0), projection.getGroundDepth(0, 1)];
  const halfLength = SIGHT_LINE.width / 2;
  sightLines.addShape({...SIGHT_LINE, x: x + towardsX * halfLength, z: z + towardsZ * halfLength, yaw: getHeading([towardsX, towardsZ])});
}
