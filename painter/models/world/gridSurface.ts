import {getCrossProduct, normalizeVector, type Point3, subtractVectors} from '@veduta/painter/models/kit';
import type {TriangleList} from '@veduta/painter/models/kit/geometry/triangles';

/** Joins rows of `columnCount` points into a smooth surface. It faces up if columns run along +x and rows along -z. */
export function createGridSurface(positions: readonly Point3[], columnCount: number, isCellIncluded: (corners: number[]) => boolean = () => true): TriangleList {
  const indices: number[] = [];
  const normals = positions.map((position, index) => {
    const column = index % columnCount;
    const right = column < columnCount - 1 ? index + 1 : index;
    const next = index + columnCount < positions.length ? index + columnCount : index;
    if (right > index && next > index && isCellIncluded([index, right, next, next + 1])) indices.push(index, right, next + 1, index, next + 1, next);
    const across = subtractVectors(positions[right], column > 0 ? positions[index - 1] : position);
    const along = subtractVectors(positions[next], index >= columnCount ? positions[index - columnCount] : position);
    return normalizeVector(getCrossProduct(across, along));
  });
  return {positions, normals, indices};
}
