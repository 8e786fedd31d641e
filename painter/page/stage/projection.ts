import {Box2, Matrix3, Matrix4} from 'three';

import {type Camera, DEFAULT_VIEWPORT, getCameraAxes, type Lens, VIEW} from '@veduta/painter/models/scene/camera';
import {NEAR_DISTANCE} from '@veduta/painter/models/scene/viewProjection';
import type {Uniforms, ViewRect} from '@veduta/painter/page/gpu/layer';

export const FRAME_AREA: ViewRect = {x: VIEW.left + VIEW.width / 2, y: VIEW.bottom + VIEW.height / 2, width: VIEW.width, height: VIEW.height};

/** In scene units: an orthographic camera draws this far on both sides of the origin. */
const ORTHOGRAPHIC_DEPTH = 800;
/** In scene units along the lens axis. */
const FAR_DISTANCE = 30_000;
/** A high camera has nothing near it, and a farther near plane keeps distant windows in front of their walls. */
const NEAR_DISTANCE_PER_EYE_HEIGHT = 0.4;

/** Returns the matrix whose columns are the right, up and backward axes of `camera`. */
export function getCameraBasis(camera: Camera): Matrix3 {
  const {right, up, towardsCamera} = getCameraAxes(camera);
  return new Matrix3().fromArray([...right, ...up, ...towardsCamera]);
}

/** Returns the `projectPoint` of `createViewProjection` as a projective matrix. Its w is the inverse of the point's scale. */
export function getProjectionMatrix(camera: Camera): Matrix4 {
  const rotation = new Matrix4().setFromMatrix3(getCameraBasis(camera).transpose());
  if (!camera.lens) {
    const {x, y, zoom} = camera.viewport ?? DEFAULT_VIEWPORT;
    return createMatrix([1, 0, 0, -x], [0, 1, 0, -y], [0, 0, 1, 0], [0, 0, 0, 1 / zoom]).multiply(rotation);
  }
  const {eye, focalLength, shift, focusDistance} = camera.lens;
  return createMatrix([1, 0, 0, 0], [0, 1, -shift / focalLength, 0], [0, 0, 1, focusDistance], [0, 0, -1 / focalLength, 0])
    .multiply(rotation)
    .multiply(new Matrix4().makeTranslation(-eye[0], -eye[1], -eye[2]));
}

function createMatrix(...rows: number[][]): Matrix4 {
  return new Matrix4().fromArray(rows.flat()).transpose();
}

function getPerspectiveDepthLimits({eye, focalLength, focusDistance}: Lens): number[] {
  const nearDistance = Math.max(NEAR_DISTANCE, Math.min(eye[1], focusDistance / 8) * NEAR_DISTANCE_PER_EYE_HEIGHT);
  return [nearDistance, FAR_DISTANCE].map(distance => focalLength * (focusDistance / distance - 1));
}

/** Returns the camera's uniforms in prelude/view.glsl. */
export function getCameraUniforms(camera: Camera): Uniforms {
  const {lens, viewport: {zoom} = DEFAULT_VIEWPORT} = camera;
  const projection = getProjectionMatrix(camera);
  return {
    uViewToScene: getCameraBasis(camera),
    uProjection: projection,
    uInverseProjection: projection.clone().invert(),
    uCamera: lens ? [...lens.eye, 1] : [...getCameraAxes(camera).towardsCamera, 0],
    uDepthLimits: lens ? getPerspectiveDepthLimits(lens) : [ORTHOGRAPHIC_DEPTH * zoom, -ORTHOGRAPHIC_DEPTH * zoom],
  };
}

/** Projects packed x, y, z `positions`. Both coordinates of a point behind the camera are NaN, which fails every comparison. */
export function projectPositions({elements}: Matrix4, positions: Float32Array): {viewX: Float32Array; viewY: Float32Array} {
  const viewX = new Float32Array(positions.length / 3);
  const viewY = new Float32Array(positions.length / 3);
  for (let vertex = 0; vertex < viewX.length; vertex++) {
    const x = positions[vertex * 3];
    const y = positions[vertex * 3 + 1];
    const z = positions[vertex * 3 + 2];
    const w = x * elements[3] + y * elements[7] + z * elements[11] + elements[15];
    const scale = w > 0 ? 1 / w : NaN;
    viewX[vertex] = (x * elements[0] + y * elements[4] + z * elements[8] + elements[12]) * scale;
    viewY[vertex] = (x * elements[1] + y * elements[5] + z * elements[9] + elements[13]) * scale;
  }
  return {viewX, viewY};
}

/** Returns the bounds of those packed x, y, z `positions` that are in front of the camera, and within `halfWidth` of its axis in view x. */
export function measureProjectedBounds(projection: Matrix4, positions: Float32Array, halfWidth = Infinity): Box2 {
  const {viewX, viewY} = projectPositions(projection, positions);
  const {min, max} = new Box2();
  for (let vertex = 0; vertex < viewX.length; vertex++) {
    if (Math.abs(viewX[vertex]) > halfWidth) continue;
    if (viewX[vertex] < min.x) min.x = viewX[vertex];
    if (viewX[vertex] > max.x) max.x = viewX[vertex];
    if (viewY[vertex] < min.y) min.y = viewY[vertex];
    if (viewY[vertex] > max.y) max.y = viewY[vertex];
  }
  return new Box2(min, max);
}
