import {createEmptyLists, type Mesh, type Point3, type Pose} from '@veduta/painter/models/kit';
import {applyPose, IDENTITY_TRANSFORM, type Transform, transformPoint} from '@veduta/painter/models/kit/transform';

export interface MeshInstance {
  mesh: Mesh;
  pose: Pose;
}

interface TransformedMesh {
  mesh: Mesh;
  transform: Transform;
}

function allocateMesh(instances: readonly TransformedMesh[]): Mesh {
  const vertexCount = instances.reduce((count, {mesh}) => count + mesh.positions.length / 3, 0);
  const indexCount = instances.reduce((count, {mesh}) => count + mesh.indices.length, 0);
  return {
    positions: new Float32Array(vertexCount * 3),
    normals: new Int8Array(vertexCount * 4),
    colors: new Uint8Array(vertexCount * 4),
    floodlights: new Uint8Array(vertexCount * 4),
    tags: new Uint8Array(vertexCount * 4),
    indices: new Uint32Array(indexCount),
    ...createEmptyLists(),
  };
}

/** This and `copyNormals` run for millions of vertices, so they read the matrix once and allocate nothing. */
function copyPositions(target: Float32Array, source: Float32Array, {origin: [originX, originY, originZ], axes}: Transform): void {
  const [[xx, xy, xz], [yx, yy, yz], [zx, zy, zz]] = axes;
  for (let offset = 0; offset < source.length; offset += 3) {
    const x = source[offset];
    const y = source[offset + 1];
    const z = source[offset + 2];
    target[offset] = originX + (xx * x + yx * y + zx * z);
    target[offset + 1] = originY + (xy * x + yy * y + zy * z);
    target[offset + 2] = originZ + (xz * x + yz * y + zz * z);
  }
}

function copyNormals(target: Int8Array, source: Int8Array, {normalAxes}: Transform): void {
  const [[xx, xy, xz], [yx, yy, yz], [zx, zy, zz]] = normalAxes;
  for (let offset = 0; offset < source.length; offset += 4) {
    const x = xx * source[offset] + yx * source[offset + 1] + zx * source[offset + 2];
    const y = xy * source[offset] + yy * source[offset + 1] + zy * source[offset + 2];
    const z = xz * source[offset] + yz * source[offset + 1] + zz * source[offset + 2];
    const byteScale = 127 / Math.sqrt(x * x + y * y + z * z);
    target[offset] = Math.round(x * byteScale);
    target[offset + 1] = Math.round(y * byteScale);
    target[offset + 2] = Math.round(z * byteScale);
  }
}

function copyVertices(target: Mesh, firstVertex: number, source: Mesh, transform: Transform): void {
  const {positions, normals, tags} = source;
  target.colors.set(source.colors, firstVertex * 4);
  target.floodlights.set(source.floodlights, firstVertex * 4);
  target.tags.set(tags, firstVertex * 4);
  copyPositions(target.positions.subarray(firstVertex * 3), positions, transform);
  copyNormals(target.normals.subarray(firstVertex * 4), normals, transform);
}

function shiftObjectIds(tags: Uint8Array, shift: number): void {
  for (let offset = 0; offset < tags.length; offset += 4) {
    const id = tags[offset + 2] + (tags[offset + 3] << 8) + shift;
    tags[offset + 2] = id & 255;
    tags[offset + 3] = id >> 8;
  }
}

function copyAnchors(target: Mesh, source: Mesh, transform: Transform): void {
  const {scale} = transform;
  const movePoint = (point: Point3): Point3 => transformPoint(transform, ...point);
  target.lights.push(...source.lights.map(light => ({...light, position: movePoint(light.position), radius: light.radius * scale})));
  target.flags.push(...source.flags.map(flag => ({...flag, position: movePoint(flag.position), width: flag.width * scale, height: flag.height * scale})));
  target.smokeSources.push(...source.smokeSources.map(smoke => ({position: movePoint(smoke.position), size: smoke.size * scale})));
  target.beacons.push(...source.beacons.map(beacon => ({...beacon, position: movePoint(beacon.position)})));
}

function copyIndices(target: Uint32Array, source: Uint32Array, firstVertex: number, isMirrored: boolean): void {
  for (let offset = 0; offset < source.length; offset += 3) {
    target[offset] = firstVertex + source[offset];
    target[offset + 1] = firstVertex + source[offset + (isMirrored ? 2 : 1)];
    target[offset + 2] = firstVertex + source[offset + (isMirrored ? 1 : 2)];
  }
}

function mergeTransformedMeshes(instances: readonly TransformedMesh[], lastObjectId: number): Mesh {
  const merged = allocateMesh(instances);
  let firstVertex = 0;
  let firstIndex = 0;
  for (const {mesh, transform} of instances) {
    copyVertices(merged, firstVertex, mesh, transform);
    // A moving part lists no object, and keeps the id of its model.
    if (mesh.objects.length > 0) shiftObjectIds(merged.tags.subarray(firstVertex * 4, firstVertex * 4 + mesh.tags.length), lastObjectId + merged.objects.length);
    copyIndices(merged.indices.subarray(firstIndex), mesh.indices, firstVertex, transform.isMirrored);
    for (const object of mesh.objects) merged.objects.push({...object, firstIndex: firstIndex + object.firstIndex});
    copyAnchors(merged, mesh, transform);
    firstVertex += mesh.positions.length / 3;
    firstIndex += mesh.indices.length;
  }
  return merged;
}

/** Joins posed meshes into one. Its object ids follow `lastObjectId`, so that they differ from those of another mesh in the picture. */
export function mergeMeshes(instances: readonly MeshInstance[], lastObjectId = 0): Mesh {
  const transformed = instances.map(({mesh, pose}) => ({mesh, transform: applyPose(IDENTITY_TRANSFORM, pose)}));
  return mergeTransformedMeshes(transformed, lastObjectId);
}

/** Returns only the moving parts of a mesh, at a `phase` of the loop. */
export function mergeMovingParts({movingParts}: Pick<Mesh, 'movingParts'>, phase: number): Mesh {
  const copies = movingParts.flatMap(({mesh, getTransforms}) => getTransforms(phase).map(transform => ({mesh, transform})));
  return mergeTransformedMeshes(copies, 0);
}

/** Returns the mesh of one model together with its moving parts, at a `phase` of the loop. */
export function poseModelMesh(mesh: Mesh, phase: number): Mesh {
  if (mesh.movingParts.length === 0) return mesh;
  const posed = mergeMeshes([mesh, mergeMovingParts(mesh, phase)].map(part => ({mesh: part, pose: {}})));
  return {...posed, objects: [{...mesh.objects[0], indexCount: posed.indices.length}]};
}
