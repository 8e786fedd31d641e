import {addVectors, getDotProduct, normalizeVector, type Point2, type Point3, scaleVector, subtractVectors} from '@veduta/painter/models/kit';
import {type Camera, type CameraAxes, DEFAULT_VIEWPORT, getCameraAxes, type Lens, type Viewport} from '@veduta/painter/models/scene/camera';

/** In scene units along the lens axis. A perspective camera draws nothing nearer. */
export const NEAR_DISTANCE = 2;

export interface ViewPoint {
  x: number;
  y: number;
  /**
   * View units towards the camera. In perspective it is 0 at the focus distance and minus the focal length at infinity.
   * Planes in the scene are planes in x, y and z with either kind of camera.
   */
  z: number;
  /** View units per scene unit at this point. */
  scale: number;
}

/** Converts between scene and view coordinates. The shaders' prelude/view.glsl has the same conversions. */
export interface ViewProjection {
  /** In perspective, a point nearer than NEAR_DISTANCE is projected as if it were at that distance. */
  projectPoint: (point: Point3) => ViewPoint;
  /** Returns the point of the horizontal plane at `height` that appears at `view`, or null if the plane does not show there. */
  findPlanePoint: (view: Point2, height: number) => Point3 | null;
  /** Returns the unit vector from `point` towards the camera. */
  getCameraDirection: (point: Point3) => Point3;
}

function combineAxes({right, up, towardsCamera}: CameraAxes, [x, y, z]: Point3): Point3 {
  return [scaleVector(right, x), scaleVector(up, y), scaleVector(towardsCamera, z)].reduce(addVectors);
}

function createOrthographicProjection(axes: CameraAxes, {x, y, zoom}: Viewport): ViewProjection {
  const {right, up, towardsCamera} = axes;
  return {
    projectPoint: point => ({
      x: (getDotProduct(point, right) - x) * zoom,
      y: (getDotProduct(point, up) - y) * zoom,
      z: getDotProduct(point, towardsCamera) * zoom,
      scale: zoom,
    }),
    findPlanePoint: ([viewX, viewY], height) => {
      if (towardsCamera[1] === 0) return null;
      const origin = combineAxes(axes, [viewX / zoom + x, viewY / zoom + y, 0]);
      return addVectors(origin, scaleVector(towardsCamera, (height - origin[1]) / towardsCamera[1]));
    },
    getCameraDirection: () => towardsCamera,
  };
}

function createPerspectiveProjection(axes: CameraAxes, {eye, focalLength, shift, focusDistance}: Lens): ViewProjection {
  return {
    projectPoint: point => {
      const offset = subtractVectors(point, eye);
      const scale = focalLength / Math.max(NEAR_DISTANCE, -getDotProduct(offset, axes.towardsCamera));
      return {x: getDotProduct(offset, axes.right) * scale, y: getDotProduct(offset, axes.up) * scale + shift, z: focusDistance * scale - focalLength, scale};
    },
    findPlanePoint: ([viewX, viewY], height) => {
      const ray = combineAxes(axes, [viewX, viewY - shift, -focalLength]);
      const rayLength = (height - eye[1]) / ray[1];
      return rayLength > 0 && Number.isFinite(rayLength) ? addVectors(eye, scaleVector(ray, rayLength)) : null;
    },
    getCameraDirection: point => normalizeVector(subtractVectors(eye, point)),
  };
}

export function createViewProjection(camera: Camera): ViewProjection {
  const axes = getCameraAxes(camera);
  return camera.lens ? createPerspectiveProjection(axes, camera.lens) : createOrthographicProjection(axes, camera.viewport ?? DEFAULT_VIEWPORT);
}
