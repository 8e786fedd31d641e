import {DEFAULT_CREASE_DEGREES} from '@veduta/painter/models/kit/geometry/skin';
import {clamp, getCosine, sampleRange} from '@veduta/painter/models/kit/math';
import type {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import {createCircle, getEdgeNormal, orientPlan, type Polygon} from '@veduta/painter/models/kit/polygons';
import type {Point2} from '@veduta/painter/models/kit/vector';

const CREASE_COSINE = getCosine(DEFAULT_CREASE_DEGREES);
const MAX_ROUND_SIDES = 96;

/** By their number of sides. */
export const UNIT_CIRCLES: readonly Polygon[] = sampleRange(MAX_ROUND_SIDES + 1, (_fraction, sides) => createCircle(1, sides));

/** Returns how many sides make a circle of this local radius look round in the picture. */
export function countRoundSides(writer: MeshWriter, radius: number): number {
  return clamp(Math.round(12 * Math.sqrt(radius * writer.viewScale)), 4, MAX_ROUND_SIDES);
}

function blendNormals(normal: Point2, neighbor: Point2): Point2 {
  return normal[0] * neighbor[0] + normal[1] * neighbor[1] > CREASE_COSINE ? [normal[0] + neighbor[0], normal[1] + neighbor[1]] : normal;
}

function writeRing(writer: MeshWriter, circle: readonly Point2[], [radius, y]: Point2, normal: Point2): void {
  for (const direction of circle) {
    writer.setNormal(direction[0] * normal[0], normal[1], direction[1] * normal[0]);
    writer.addPoint(direction[0] * radius, y, direction[1] * radius);
  }
}

/** Revolves a `[radius, y]` profile about the y axis into a round solid. Both ends are closed to the axis. */
export function writeLathe(writer: MeshWriter, profile: readonly Point2[]): void {
  const points = orientPlan([[0, profile[0][1]], ...profile, [0, profile[profile.length - 1][1]]]);
  const sides = countRoundSides(writer, Math.max(...profile.map(point => point[0])));
  const circle = UNIT_CIRCLES[sides];
  const normals = points.slice(1).map((point, index) => getEdgeNormal(points[index], point));

  normals.forEach((normal, index) => {
    if (normal[0] === 0 && normal[1] === 0) return;
    // An oriented profile runs from the top down.
    const upper = writer.vertexCount;
    const lower = upper + sides;
    writeRing(writer, circle, points[index], blendNormals(normal, normals[Math.max(0, index - 1)]));
    writeRing(writer, circle, points[index + 1], blendNormals(normal, normals[Math.min(normals.length - 1, index + 1)]));
    for (let side = 0; side < sides; side++) {
      const nextSide = (side + 1) % sides;
      if (points[index + 1][0] > 0) writer.addTriangle(lower + side, lower + nextSide, upper + nextSide);
      if (points[index][0] > 0) writer.addTriangle(lower + side, upper + nextSide, upper + side);
    }
  });
}
