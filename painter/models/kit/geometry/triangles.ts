import type {Color} from '@veduta/painter/models/kit/color';
import type {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import type {Point3} from '@veduta/painter/models/kit/vector';

export interface TriangleList {
  positions: readonly Point3[];
  normals: readonly Point3[];
  /** Replaces the surface's colour at each position. */
  colors?: readonly Color[];
  /** Three per triangle, counter-clockwise. */
  indices: readonly number[];
}

export function writeTriangles(writer: MeshWriter, {positions, normals, colors, indices}: TriangleList): void {
  const firstVertex = writer.vertexCount;
  positions.forEach((position, index) => {
    if (colors) writer.setColor(colors[index]);
    writer.addVertex(position, normals[index]);
  });
  for (let index = 0; index < indices.length; index += 3) {
    writer.addTriangle(firstVertex + indices[index], firstVertex + indices[index + 1], firstVertex + indices[index + 2]);
  }
}
