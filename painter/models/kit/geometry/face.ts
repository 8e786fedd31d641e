import {Earcut} from 'three/src/extras/Earcut.js';

import type {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import {getAreaNormal, getCrossProduct, getDotProduct, type Point3, subtractVectors} from '@veduta/painter/models/kit/vector';

const MIN_SQUARED_AREA = 1e-16;

export type Contour = readonly Point3[];

export function isDegenerate(areaNormal: Point3): boolean {
  return getDotProduct(areaNormal, areaNormal) < MIN_SQUARED_AREA;
}

function writeFlatVertices(writer: MeshWriter, points: Contour, normal: Point3): void {
  writer.setNormal(normal[0], normal[1], normal[2]);
  for (const point of points) writer.addPoint(point[0], point[1], point[2]);
}

/** Returns a positive number if the corner at `second` turns counter-clockwise about `normal`. */
function getTurn(first: Point3, second: Point3, third: Point3, normal: Point3): number {
  return getDotProduct(getCrossProduct(subtractVectors(second, first), subtractVectors(third, second)), normal);
}

function isConvex(points: Contour, normal: Point3): boolean {
  return points.every((point, index) => getTurn(point, points[(index + 1) % points.length], points[(index + 2) % points.length], normal) > 0);
}

function writeFan(writer: MeshWriter, points: Contour, normal: Point3): void {
  const firstVertex = writer.vertexCount;
  writeFlatVertices(writer, points, normal);
  for (let index = 2; index < points.length; index++) writer.addTriangle(firstVertex, firstVertex + index - 1, firstVertex + index);
}

/** Writes a flat-shaded, convex, counter-clockwise face. */
export function writeConvexFace(writer: MeshWriter, points: Contour): void {
  const normal = getAreaNormal(points);
  if (!isDegenerate(normal) && !writer.isFaceDropped(normal)) writeFan(writer, points, normal);
}

/** Triangulates in the coordinate plane that is most nearly parallel to the face. */
function triangulateContours(contours: readonly Contour[], normal: Point3): number[] {
  const magnitudes = normal.map(Math.abs);
  const normalAxis = magnitudes.indexOf(Math.max(...magnitudes));
  const coordinates: number[] = [];
  const contourStarts: number[] = [];
  for (const contour of contours) {
    contourStarts.push(coordinates.length / 2);
    for (const point of contour) coordinates.push(point[(normalAxis + 1) % 3], point[(normalAxis + 2) % 3]);
  }
  return Earcut.triangulate(coordinates, contourStarts.slice(1));
}

/** Writes a flat-shaded, counter-clockwise face, which may be concave and have holes. */
export function writeFace(writer: MeshWriter, boundary: Contour, holes: readonly Contour[] = []): void {
  const normal = getAreaNormal(boundary);
  if (isDegenerate(normal) || writer.isFaceDropped(normal)) return;
  if (holes.length === 0 && isConvex(boundary, normal)) {
    writeFan(writer, boundary, normal);
    return;
  }

  const points = boundary.concat(...holes);
  const firstVertex = writer.vertexCount;
  writeFlatVertices(writer, points, normal);
  const corners = triangulateContours([boundary, ...holes], normal);
  for (let index = 0; index < corners.length; index += 3) {
    const first = corners[index];
    const second = corners[index + 1];
    const third = corners[index + 2];
    const isReversed = getTurn(points[first], points[second], points[third], normal) < 0;
    writer.addTriangle(firstVertex + first, firstVertex + (isReversed ? third : second), firstVertex + (isReversed ? second : third));
  }
}

/** Writes whichever sides of a face without thickness the camera can see. */
export function writeTwoSidedFace(writer: MeshWriter, points: Contour): void {
  for (const side of [points, points.toReversed()]) {
    if (writer.isFacingCamera(getAreaNormal(side))) writeFace(writer, side);
  }
}
