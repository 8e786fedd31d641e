import {createHash} from 'node:crypto';

import {Builder, DETAIL_LEVELS, getAreaNormal, getDotProduct} from '@veduta/painter/models/kit';

/** Builds a model, or a bare build function, from every side. */
export function buildMesh(model, {seed = 1, ...options} = {}) {
  const builder = new Builder({detail: DETAIL_LEVELS.full, ...options});
  builder.addModel(typeof model === 'function' ? {build: model} : model, {kind: 'landmark', seed});
  return builder.toMesh();
}

export function countTriangles(mesh) {
  return mesh.indices.length / 3;
}

function getPosition({positions}, vertex) {
  return [positions[vertex * 3], positions[vertex * 3 + 1], positions[vertex * 3 + 2]];
}

export function listPositions(mesh) {
  return Array.from({length: mesh.positions.length / 3}, (_, vertex) => getPosition(mesh, vertex));
}

export function getLowestY({positions}) {
  return positions.reduce((lowest, value, offset) => (offset % 3 === 1 ? Math.min(lowest, value) : lowest), Infinity);
}

function sumOverTriangles(mesh, getTerm) {
  let sum = 0;
  for (let offset = 0; offset < mesh.indices.length; offset += 3) {
    const vertex = mesh.indices[offset];
    sum += getTerm(vertex, getAreaNormal([getPosition(mesh, vertex), getPosition(mesh, mesh.indices[offset + 1]), getPosition(mesh, mesh.indices[offset + 2])]));
  }
  return sum;
}

/** The volume of a closed mesh: positive only if its faces point outwards. */
export function getSignedVolume(mesh) {
  return sumOverTriangles(mesh, (vertex, areaNormal) => getDotProduct(getPosition(mesh, vertex), areaNormal)) / 6;
}

/** The fraction of a mesh's area whose shading normal is missing or points behind its face. */
export function getMisshadedFraction({positions, normals, indices}) {
  const getEdge = (offset, corner, axis) => positions[indices[offset + corner] * 3 + (axis % 3)] - positions[indices[offset] * 3 + (axis % 3)];
  const getCross = (offset, axis) => getEdge(offset, 1, axis + 1) * getEdge(offset, 2, axis + 2) - getEdge(offset, 1, axis + 2) * getEdge(offset, 2, axis + 1);
  let totalArea = 0;
  let misshadedArea = 0;
  // This loop runs over every triangle of every model, so it allocates nothing.
  for (let offset = 0; offset < indices.length; offset += 3) {
    const x = getCross(offset, 0);
    const y = getCross(offset, 1);
    const z = getCross(offset, 2);
    const normal = indices[offset] * 4;
    const area = Math.sqrt(x * x + y * y + z * z);
    const isFrontLit = x * normals[normal] + y * normals[normal + 1] + z * normals[normal + 2] > 0;
    totalArea += area;
    if (!isFrontLit) misshadedArea += area;
  }
  return misshadedArea / totalArea;
}

/** Foliage bends its normals on purpose, so a few point behind their faces. */
const MAX_MISSHADED_FRACTION = 0.15;

/** Lists what is wrong with a mesh. A sound mesh gives an empty list. */
export function listMeshDefects(mesh) {
  const vertexCount = mesh.positions.length / 3;
  const anchors = [...mesh.lights, ...mesh.flags, ...mesh.smokeSources, ...mesh.beacons];
  const checks = {
    'no triangles': mesh.indices.length === 0,
    'a position is not finite': !mesh.positions.every(Number.isFinite),
    'an index is out of range': mesh.indices.some(index => index >= vertexCount),
    'an anchor is not finite': anchors.some(({position}) => !position.every(Number.isFinite)),
    'normals disagree with the winding': getMisshadedFraction(mesh) > MAX_MISSHADED_FRACTION,
  };
  return Object.keys(checks).filter(defect => checks[defect]);
}

export function hashMesh({positions, colors, indices}) {
  return createHash('sha1').update(positions).update(colors).update(indices).digest('hex');
}
