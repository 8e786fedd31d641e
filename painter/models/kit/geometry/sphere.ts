import {getCosine, getSine, sampleRange} from '@veduta/painter/models/kit/math';
import type {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import {addVectors, getAreaNormal, normalizeVector, type Point3} from '@veduta/painter/models/kit/vector';

type Corners = readonly [number, number, number];

export interface Icosphere {
  /** On the unit sphere. */
  points: readonly Point3[];
  faces: readonly {corners: Corners; normal: Point3}[];
}

/** The radius in view units up to which each subdivision level looks round. */
const MAX_RADIUS_BY_SUBDIVISION = [0.36, 1.4, 4.5, Infinity];

function createIcosphere(points: Point3[], triangles: Corners[]): Icosphere {
  return {points, faces: triangles.map(corners => ({corners, normal: getAreaNormal(corners.map(index => points[index]))}))};
}

/** Two poles and a zigzag belt of ten points. */
function createIcosahedron(): Icosphere {
  const belt = sampleRange(10, (_fraction, index) => normalizeVector([getSine(index * 36), index % 2 === 0 ? 0.5 : -0.5, getCosine(index * 36)]));
  const northPole = belt.length;
  const southPole = belt.length + 1;
  const triangles = belt.flatMap((_point, index): Corners[] => {
    const next = (index + 1) % belt.length;
    const afterNext = (index + 2) % belt.length;
    const beltFace: Corners = index % 2 === 0 ? [index, next, afterNext] : [index, afterNext, next];
    const poleFace: Corners = index % 2 === 0 ? [index, afterNext, northPole] : [index, southPole, afterNext];
    return [beltFace, poleFace];
  });
  return createIcosphere([...belt, [0, 1, 0], [0, -1, 0]], triangles);
}

function subdivideIcosphere(sphere: Icosphere): Icosphere {
  const points = [...sphere.points];
  const midpointsByEdge = new Map<number, number>();
  function getMidpoint(start: number, end: number): number {
    const edge = Math.min(start, end) * sphere.points.length + Math.max(start, end);
    const index = midpointsByEdge.get(edge) ?? points.push(normalizeVector(addVectors(points[start], points[end]))) - 1;
    midpointsByEdge.set(edge, index);
    return index;
  }
  const triangles = sphere.faces.flatMap(({corners}): Corners[] => {
    const middle: Corners = [getMidpoint(corners[0], corners[1]), getMidpoint(corners[1], corners[2]), getMidpoint(corners[2], corners[0])];
    return [middle, ...corners.map((corner, index): Corners => [corner, middle[index], middle[(index + 2) % 3]])];
  });
  return createIcosphere(points, triangles);
}

function createIcospheres(): Icosphere[] {
  const spheres = [createIcosahedron()];
  while (spheres.length < MAX_RADIUS_BY_SUBDIVISION.length) spheres.push(subdivideIcosphere(spheres[spheres.length - 1]));
  return spheres;
}

/** Unit spheres of 20, 80, 320 and 1,280 faces. */
export const ICOSPHERES: readonly Icosphere[] = createIcospheres();

export interface SphereShape {
  radius: number;
  /** An index into `ICOSPHERES`. By default it follows the sphere's size in the scene. */
  subdivision?: number;
  /** Added to every normal, so that many spheres shade as one soft mass. */
  normalBias?: Point3;
}

export function writeSphere(writer: MeshWriter, {radius, subdivision, normalBias = [0, 0, 0]}: SphereShape): void {
  const viewRadius = radius * writer.viewScale;
  const {points, faces} = ICOSPHERES[subdivision ?? MAX_RADIUS_BY_SUBDIVISION.findIndex(maxRadius => viewRadius <= maxRadius)];
  const firstVertex = writer.vertexCount;
  for (const point of points) {
    writer.setNormal(point[0] + normalBias[0], point[1] + normalBias[1], point[2] + normalBias[2]);
    writer.addPoint(point[0] * radius, point[1] * radius, point[2] * radius);
  }
  for (const {corners, normal} of faces) {
    if (!writer.isFaceDropped(normal)) writer.addTriangle(firstVertex + corners[0], firstVertex + corners[1], firstVertex + corners[2]);
  }
}
