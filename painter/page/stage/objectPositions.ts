import type {Mesh, MeshObject} from '@veduta/painter/models/kit';

/** Returns the part of a mesh's packed positions that belongs to one object, whose vertices are consecutive. It is a view, not a copy. */
export function getObjectPositions({positions, indices}: Pick<Mesh, 'positions' | 'indices'>, {firstIndex, indexCount}: MeshObject): Float32Array {
  let firstVertex = positions.length / 3;
  let endVertex = 0;
  for (let offset = firstIndex; offset < firstIndex + indexCount; offset++) {
    firstVertex = Math.min(firstVertex, indices[offset]);
    endVertex = Math.max(endVertex, indices[offset] + 1);
  }
  return positions.subarray(firstVertex * 3, endVertex * 3);
}
