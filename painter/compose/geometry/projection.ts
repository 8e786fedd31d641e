import {LANDMARK_SAFE_REGION} from '@veduta/domain/framing';
import {type Camera, getCameraAxes, VIEW} from '@veduta/painter/models/scene/camera';

/** `LANDMARK_SAFE_REGION` in view coordinates. */
export const SAFE_VIEW = {
  left: VIEW.left + LANDMARK_SAFE_REGION.left * VIEW.width,
  right: VIEW.left + (LANDMARK_SAFE_REGION.left + LANDMARK_SAFE_REGION.width) * VIEW.width,
  top: VIEW.bottom + (1 - LANDMARK_SAFE_REGION.top) * VIEW.height,
  bottom: VIEW.bottom + (1 - LANDMARK_SAFE_REGION.top - LANDMARK_SAFE_REGION.height) * VIEW.height,
} as const;

/** Maps scene coordinates to view coordinates. */
export interface Projection {
  getViewX: (x: number, z: number) => number;
  getViewY: (x: number, y: number, z: number) => number;
  /** The horizontal distance from the origin towards the camera. */
  getGroundDepth: (x: number, z: number) => number;
}

export function createProjection(camera: Camera): Projection {
  const {right, up} = getCameraAxes(camera);
  return {
    getViewX: (x, z) => x * right[0] + z * right[2],
    getViewY: (x, y, z) => x * up[0] + y * up[1] + z * up[2],
    getGroundDepth: (x, z) => z * right[0] - x * right[2],
  };
}
