import {getCosine, getSine, type Mesh} from '@veduta/painter/models/kit';

/** A larger triangle is kept even if it faces away, because it casts a shadow. */
const MAX_DROPPED_AREA = 1.2;
/** The sine of the angle by which the true direction to the camera may differ from the given yaw. */
const YAW_TOLERANCE = 0.42;
/** The tangent of the steepest angle at which a camera, or its mirror image, sees an object. */
const MAX_VIEW_SLOPE = 0.75;

export interface FaceMeasurements {
  /** A unit vector per triangle. */
  normals: Float32Array;
  areas: Float32Array;
}

export function measureFaces({positions, indices}: Mesh): FaceMeasurements {
  const normals = new Float32Array(indices.length);
  const areas = new Float32Array(indices.length / 3);
  const getEdge = (offset: number, corner: number, axis: number): number => positions[indices[offset + corner] * 3 + (axis % 3)] - positions[indices[offset] * 3 + (axis % 3)];
  const getCross = (offset: number, axis: number): number =>
    getEdge(offset, 1, axis + 1) * getEdge(offset, 2, axis + 2) - getEdge(offset, 1, axis + 2) * getEdge(offset, 2, axis + 1);
  for (let offset = 0; offset < indices.length; offset += 3) {
    const x = getCross(offset, 0);
    const y = getCross(offset, 1);
    const z = getCross(offset, 2);
    const length = Math.sqrt(x * x + y * y + z * z) || Number.EPSILON;
    normals[offset] = x / length;
    normals[offset + 1] = y / length;
    normals[offset + 2] = z / length;
    areas[offset / 3] = length / 2;
  }
  return {normals, areas};
}

function selectVertices<Values extends Float32Array | Int8Array | Uint8Array>(source: Values, stride: number, vertices: readonly number[]): Values {
  const target = source.slice(0, vertices.length * stride) as Values;
  for (let index = 0; index < vertices.length; index++) {
    for (let component = 0; component < stride; component++) target[index * stride + component] = source[vertices[index] * stride + component];
  }
  return target;
}

/** Returns a mesh of one object without the small triangles that face away from a camera in the direction `cameraYaw`. */
export function dropBackFaces(mesh: Mesh, {normals, areas}: FaceMeasurements, cameraYaw: number): Mesh {
  const [cameraX, cameraZ] = [getSine(cameraYaw), getCosine(cameraYaw)];
  const newIndices = new Int32Array(mesh.positions.length / 3).fill(-1);
  const vertices: number[] = [];
  const indices: number[] = [];
  for (let offset = 0; offset < mesh.indices.length; offset += 3) {
    const facing = normals[offset] * cameraX + normals[offset + 2] * cameraZ + Math.abs(normals[offset + 1]) * MAX_VIEW_SLOPE;
    if (facing < -YAW_TOLERANCE && areas[offset / 3] < MAX_DROPPED_AREA) continue;
    for (let corner = offset; corner < offset + 3; corner++) {
      const vertex = mesh.indices[corner];
      if (newIndices[vertex] < 0) {
        newIndices[vertex] = vertices.length;
        vertices.push(vertex);
      }
      indices.push(newIndices[vertex]);
    }
  }
  return {
    ...mesh,
    positions: selectVertices(mesh.positions, 3, vertices),
    normals: selectVertices(mesh.normals, 4, vertices),
    colors: selectVertices(mesh.colors, 4, vertices),
    floodlights: selectVertices(mesh.floodlights, 4, vertices),
    tags: selectVertices(mesh.tags, 4, vertices),
    indices: Uint32Array.from(indices),
    objects: [{...mesh.objects[0], firstIndex: 0, indexCount: indices.length}],
  };
}
