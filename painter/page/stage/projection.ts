import {Box2, Matrix3, Vector3} from 'three';

import type {Point3} from '@veduta/painter/models/kit';
import {type Camera, getCameraAxes, VIEW} from '@veduta/painter/models/scene/camera';
import type {ViewRect} from '@veduta/painter/page/gpu/layer';

export const FRAME_AREA: ViewRect = {x: VIEW.left + VIEW.width / 2, y: VIEW.bottom + VIEW.height / 2, width: VIEW.width, height: VIEW.height};

/** Returns the matrix whose columns are the right, up and backward axes of `camera`. */
export function getCameraBasis(camera: Camera): Matrix3 {
  const {right, up, towardsCamera} = getCameraAxes(camera);
  return new Matrix3().fromArray([...right, ...up, ...towardsCamera]);
}

export function projectPoint(basis: Matrix3, point: Point3): Vector3 {
  return new Vector3(...point).applyMatrix3(basis.clone().transpose());
}

/** Returns the bounds of packed x, y, z `positions` as seen through `basis`. */
export function measureProjectedBounds(basis: Matrix3, positions: Float32Array): Box2 {
  const [rightX, rightY, rightZ, upX, upY, upZ] = basis.elements;
  const {min, max} = new Box2();
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset] * rightX + positions[offset + 1] * rightY + positions[offset + 2] * rightZ;
    const y = positions[offset] * upX + positions[offset + 1] * upY + positions[offset + 2] * upZ;
    min.set(Math.min(min.x, x), Math.min(min.y, y));
    max.set(Math.max(max.x, x), Math.max(max.y, y));
  }
  return new Box2(min, max);
}
