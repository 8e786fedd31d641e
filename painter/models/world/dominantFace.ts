import {Builder, DETAIL_LEVELS, getAreaNormal, getCentroid, getLength, MATERIALS, type Mesh, type Model, type Point3, type Surface} from '@veduta/painter/models/kit';

interface DominantFace {
  surface: Surface;
  /** Of its unit normal. */
  normalY: number;
}

/** Builds the silhouette of a model, so that a plain stand-in can take its colors. */
export function buildSilhouette(build: Model['build'], seed: number): Mesh {
  const builder = new Builder({detail: {...DETAIL_LEVELS.silhouette, magnification: 0.2}});
  builder.addModel({build}, {kind: 'prop', seed});
  return builder.toMesh();
}

/** Returns the largest triangle whose normal passes `isCandidate`. Higher triangles count for more, since lower ones are often covered. */
export function findDominantFace({positions, indices, colors, tags}: Mesh, isCandidate: (normalY: number) => boolean): DominantFace {
  const getCorner = (offset: number): Point3 => [positions[indices[offset] * 3], positions[indices[offset] * 3 + 1], positions[indices[offset] * 3 + 2]];
  let best = {score: 0, vertex: 0, normalY: 0};
  for (let offset = 0; offset < indices.length; offset += 3) {
    const corners = [offset, offset + 1, offset + 2].map(getCorner);
    const normal = getAreaNormal(corners);
    const score = getLength(normal) * (1 + getCentroid(corners)[1]);
    const normalY = normal[1] / getLength(normal);
    if (score > best.score && isCandidate(normalY)) best = {score, vertex: indices[offset], normalY};
  }
  const [red, green, blue] = colors.subarray(best.vertex * 4);
  return {surface: {color: (red << 16) | (green << 8) | blue, material: MATERIALS[tags[best.vertex * 4] - 1]}, normalY: best.normalY};
}
