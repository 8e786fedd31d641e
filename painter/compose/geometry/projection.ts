import {type Camera, getCameraAxes} from '@veduta/painter/models/scene/camera';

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
