import {type Material, MATERIAL_IDS, type Surface} from '@veduta/painter/models/kit/materials';
import type {MeshObject, ObjectKind} from '@veduta/painter/models/kit/mesh';
import type {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import {getEdgeNormal, listPoints} from '@veduta/painter/models/kit/polygons';
import {IDENTITY_TRANSFORM} from '@veduta/painter/models/kit/transform';
import {addVectors, getAreaNormal, getLength, type Point3, subtractVectors} from '@veduta/painter/models/kit/vector';

export const SNOW: Surface = {color: 0xf8faff, material: 'snow'};

/** Liquids and lights hold no snow, and the shaders whiten the ground. */
const BARE_MATERIALS: readonly Material[] = [
  'water',
  'pool',
  'ice',
  'snow',
  'road',
  'paving',
  'grass',
  'soil',
  'sand',
  'rock',
  'plinth',
  'paper',
  'cloud',
  'lamp',
  'neon',
  'window',
  'curtainWall',
];
const BARE_MATERIAL_IDS: ReadonlySet<number> = new Set(BARE_MATERIALS.map(material => MATERIAL_IDS[material]));

interface SnowRule {
  /** Of the environment's snow depth. */
  depthFraction: number;
  /** The y of the steepest unit normal that holds snow. */
  minUpness: number;
}

const SNOW_RULES: Record<ObjectKind, SnowRule | null> = {
  house: {depthFraction: 1, minUpness: 0.48},
  landmark: {depthFraction: 0.8, minUpness: 0.62},
  ground: {depthFraction: 0.6, minUpness: 0.8},
  plant: {depthFraction: 0.45, minUpness: 0.7},
  prop: {depthFraction: 0.3, minUpness: 0.85},
  backdrop: null,
  sky: null,
};

/** In square view units. The snow on a smaller face would not show. */
const MIN_VIEW_AREA = 0.12;
/** A narrow ledge holds snow only this many times as deep as it is wide. */
const MAX_DEPTH_PER_WIDTH = 0.7;
/** The cross-section of a slab's edge from its foot up: `[outwards, upwards, y of the normal]`, in depths. */
const RIM_PROFILE = listPoints([0, -0.1, -0.4], [0.32, 0.45, 0.35], [0, 1, 2]);

type Corners = readonly [number, number, number];

/** Triangles that face up and share vertices. */
interface Patch {
  triangles: {corners: Corners; normal: Point3}[];
  area: number;
}

/** The triangles of one face are consecutive, so a patch ends at the first triangle that shares no vertex with it. */
function findPatches(writer: MeshWriter, firstIndex: number, minUpness: number): Patch[] {
  const {indices, tags} = writer.toArrays();
  const patches: Patch[] = [];
  let lastVertex = -1;
  for (let offset = firstIndex; offset < indices.length; offset += 3) {
    const corners: Corners = [indices[offset], indices[offset + 1], indices[offset + 2]];
    if (BARE_MATERIAL_IDS.has(tags[corners[0] * 4])) continue;
    const normal = getAreaNormal(corners.map(vertex => writer.getPosition(vertex)));
    const doubleArea = getLength(normal);
    if (normal[1] <= minUpness * doubleArea) continue;

    if (Math.min(...corners) > lastVertex) patches.push({triangles: [], area: 0});
    lastVertex = Math.max(lastVertex, ...corners);
    const patch = patches[patches.length - 1];
    patch.triangles.push({corners, normal});
    patch.area += doubleArea / 2;
  }
  return patches;
}

/** Returns the edges that only one triangle of `patch` has. */
function listBoundaryEdges(writer: MeshWriter, {triangles}: Patch): [Point3, Point3][] {
  const edges = new Map<number, [number, number]>();
  for (const {corners} of triangles) {
    corners.forEach((start, index) => {
      const end = corners[(index + 1) % 3];
      const isShared = edges.delete(end * writer.vertexCount + start);
      if (!isShared) edges.set(start * writer.vertexCount + end, [start, end]);
    });
  }
  return [...edges.values()].map(([start, end]) => [writer.getPosition(start), writer.getPosition(end)]);
}

function writeRim(writer: MeshWriter, edge: readonly [Point3, Point3], depth: number): void {
  const [outwardX, outwardZ] = getEdgeNormal([edge[0][0], edge[0][2]], [edge[1][0], edge[1][2]]);
  const firstVertex = writer.vertexCount;
  for (const [bulge, rise, normalY] of RIM_PROFILE) {
    for (const [x, y, z] of edge) writer.addVertex([x + outwardX * bulge * depth, y + rise * depth, z + outwardZ * bulge * depth], [outwardX, normalY, outwardZ]);
  }
  for (const lower of [firstVertex, firstVertex + 2]) {
    writer.addTriangle(lower, lower + 1, lower + 3);
    writer.addTriangle(lower, lower + 3, lower + 2);
  }
}

function writeSlab(writer: MeshWriter, patch: Patch, maxDepth: number): void {
  const edges = listBoundaryEdges(writer, patch);
  const perimeter = edges.reduce((sum, [start, end]) => sum + getLength(subtractVectors(end, start)), 0);
  const depth = Math.min(maxDepth, (MAX_DEPTH_PER_WIDTH * 2 * patch.area) / perimeter);
  for (const {corners, normal} of patch.triangles) {
    const firstVertex = writer.vertexCount;
    for (const vertex of corners) writer.addVertex(addVectors(writer.getPosition(vertex), [0, depth, 0]), normal);
    writer.addTriangle(firstVertex, firstVertex + 1, firstVertex + 2);
  }
  for (const edge of edges) writeRim(writer, edge, depth);
}

/** Lays a slab of snow with a rounded rim on each upward face of the object that was written last. It needs nothing from the model. */
export function writeSnowCover(writer: MeshWriter, {kind, firstIndex}: MeshObject, snowDepth: number): void {
  const rule = SNOW_RULES[kind];
  if (!rule) return;
  const {transform, detail} = writer;
  // The positions that it reads back are in scene coordinates.
  writer.transform = IDENTITY_TRANSFORM;
  writer.setSurface(SNOW);
  for (const patch of findPatches(writer, firstIndex, rule.minUpness)) {
    if (patch.area * detail.magnification ** 2 >= MIN_VIEW_AREA) writeSlab(writer, patch, snowDepth * rule.depthFraction);
  }
  writer.transform = transform;
}
