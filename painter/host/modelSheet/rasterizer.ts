import {type Mesh, type Point3, scaleVector} from '@veduta/painter/models/kit';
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

function fillTriangle({size, projected, depths, triangles, weights}: Raster, indices: Uint32Array, triangle: number): void {
  const [first, second, third] = [0, 1, 2].map(corner => {
    const offset = indices[triangle + corner] * 3;
    return {x: projected[offset], y: projected[offset + 1], z: projected[offset + 2]};
  });
  const doubleArea = (second.x - first.x) * (third.y - first.y) - (third.x - first.x) * (second.y - first.y);
  // Rows run downwards, so a front face has a negative area.
  if (doubleArea >= 0) return;
  const maxX = Math.max(first.x, second.x, third.x);
  const maxY = Math.max(first.y, second.y, third.y);
  for (let y = Math.ceil(Math.min(first.y, second.y, third.y)); y <= maxY; y++) {
    for (let x = Math.ceil(Math.min(first.x, second.x, third.x)); x <= maxX; x++) {
      const firstWeight = ((second.x - x) * (third.y - y) - (third.x - x) * (second.y - y)) / doubleArea;
      const secondWeight = ((third.x - x) * (first.y - y) - (first.x - x) * (third.y - y)) / doubleArea;
      const thirdWeight = 1 - firstWeight - secondWeight;
      const depth = firstWeight * first.z + secondWeight * second.z + thirdWeight * third.z;
      const pixel = y * size + x;
      if (Math.min(firstWeight, secondWeight, thirdWeight) < -1e-6 || depth <= depths[pixel]) continue;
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

/** Interpolates the first three components of a vertex attribute at a covered pixel. */
export function sampleAttribute({triangles, weights}: Raster, indices: Uint32Array, pixel: number, values: ArrayLike<number>, stride: number): Point3 {
  const sum: [number, number, number] = [0, 0, 0];
  for (let corner = 0; corner < 3; corner++) {
    const offset = indices[triangles[pixel] + corner] * stride;
    for (let axis = 0; axis < 3; axis++) sum[axis] += values[offset + axis] * weights[pixel * 3 + corner];
  }
  return sum;
}
