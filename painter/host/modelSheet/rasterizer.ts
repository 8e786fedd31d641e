import {interpolate, type Mesh, scaleVector} from '@veduta/painter/models/kit';
import {type Camera, getCameraAxes} from '@veduta/painter/models/scene/camera';

/** The share of the image's side that the mesh fills. */
const FILL_FRACTION = 0.92;

/** An orthographic view of a mesh, fitted to a square image. */
export interface Raster {
  size: number;
  pixelsPerUnit: number;
  /** Per vertex: its column, its row, and its distance towards the camera in scene units. */
  projected: Float32Array;
  /** Per pixel: the distance towards the camera, or -Infinity for the background. */
  depths: Float32Array;
  /** Per pixel: the offset of its triangle in `Mesh.indices`, or -1 for the background. */
  triangles: Int32Array;
  /** Per pixel: the weights of its triangle's three vertices. */
  weights: Float32Array;
}

function projectVertices({positions}: Mesh, camera: Camera, size: number): Pick<Raster, 'projected' | 'pixelsPerUnit'> {
  const {right, up, towardsCamera} = getCameraAxes(camera);
  const projected = new Float32Array(positions.length);
  const bounds = [right, scaleVector(up, -1), towardsCamera].map((direction, axis) => {
    let min = Infinity;
    let max = -Infinity;
    for (let offset = 0; offset < positions.length; offset += 3) {
      const distance = positions[offset] * direction[0] + positions[offset + 1] * direction[1] + positions[offset + 2] * direction[2];
      projected[offset + axis] = distance;
      min = Math.min(min, distance);
      max = Math.max(max, distance);
    }
    return {center: (min + max) / 2, extent: max - min};
  });
  const pixelsPerUnit = (size * FILL_FRACTION) / Math.max(bounds[0].extent, bounds[1].extent);
  for (let offset = 0; offset < projected.length; offset += 3) {
    for (let axis = 0; axis < 2; axis++) projected[offset + axis] = size / 2 + (projected[offset + axis] - bounds[axis].center) * pixelsPerUnit;
  }
  return {projected, pixelsPerUnit};
}

/** Returns twice the signed area between a pixel and two projected vertices. */
function getDoubleArea(projected: Float32Array, start: number, end: number, column: number, row: number): number {
  return (projected[start] - column) * (projected[end + 1] - row) - (projected[end] - column) * (projected[start + 1] - row);
}

/** Returns the column at which the line through two projected vertices crosses `row`, or `fallback` unless `upper` is above `lower`. */
function getCrossing(projected: Float32Array, upper: number, lower: number, row: number, fallback: number): number {
  const fraction = (row - projected[upper + 1]) / (projected[lower + 1] - projected[upper + 1]);
  return projected[lower + 1] > projected[upper + 1] ? interpolate(projected[upper], projected[lower], fraction) : fallback;
}

function fillTriangle({size, projected, depths, triangles, weights}: Raster, indices: Uint32Array, triangle: number): void {
  const first = indices[triangle] * 3;
  const second = indices[triangle + 1] * 3;
  const third = indices[triangle + 2] * 3;
  const doubleArea = getDoubleArea(projected, second, third, projected[first], projected[first + 1]);
  // Rows run downwards, so a front face has a negative area, and its left edges descend.
  if (doubleArea >= 0) return;
  const lastRow = Math.max(projected[first + 1], projected[second + 1], projected[third + 1]);
  for (let row = Math.ceil(Math.min(projected[first + 1], projected[second + 1], projected[third + 1])); row <= lastRow; row++) {
    const left = Math.max(getCrossing(projected, first, second, row, 0), getCrossing(projected, second, third, row, 0), getCrossing(projected, third, first, row, 0));
    const right = Math.min(getCrossing(projected, second, first, row, size), getCrossing(projected, third, second, row, size), getCrossing(projected, first, third, row, size));
    for (let column = Math.ceil(left); column <= right; column++) {
      const firstWeight = getDoubleArea(projected, second, third, column, row) / doubleArea;
      const secondWeight = getDoubleArea(projected, third, first, column, row) / doubleArea;
      const thirdWeight = 1 - firstWeight - secondWeight;
      const depth = firstWeight * projected[first + 2] + secondWeight * projected[second + 2] + thirdWeight * projected[third + 2];
      const pixel = row * size + column;
      if (depth <= depths[pixel]) continue;
      depths[pixel] = depth;
      triangles[pixel] = triangle;
      weights[pixel * 3] = firstWeight;
      weights[pixel * 3 + 1] = secondWeight;
      weights[pixel * 3 + 2] = thirdWeight;
    }
  }
}

/** Finds the nearest front face at each pixel. */
export function rasterizeMesh(mesh: Mesh, camera: Camera, size: number): Raster {
  const pixelCount = size * size;
  const buffers = {depths: new Float32Array(pixelCount).fill(-Infinity), triangles: new Int32Array(pixelCount).fill(-1), weights: new Float32Array(pixelCount * 3)};
  const raster = {size, ...projectVertices(mesh, camera, size), ...buffers};
  for (let triangle = 0; triangle < mesh.indices.length; triangle += 3) fillTriangle(raster, mesh.indices, triangle);
  return raster;
}

/** Interpolates one component of a vertex attribute at a covered pixel. */
export function sampleAttribute({triangles, weights}: Raster, indices: Uint32Array, pixel: number, values: Float32Array, component: number): number {
  const triangle = triangles[pixel];
  let sum = 0;
  for (let corner = 0; corner < 3; corner++) sum += values[indices[triangle + corner] * 3 + component] * weights[pixel * 3 + corner];
  return sum;
}
