import {getEdgeDistance, LAND} from '@veduta/painter/models/ground/dimensions';
import {addVectors, type Builder, clamp, type Color, getAreaNormal, listPoints, normalizeVector, type Point2, type Point3, type Surface} from '@veduta/painter/models/kit';

/** Keeps the cut face just behind the land's own wall, so that the two never share a plane. */
const EDGE_INSET = 0.08;

export interface HeightSurface {
  surface: Surface;
  /** Of the face where the land's outline cuts through it. */
  cutSurface: Surface;
  /** Of that face. */
  bottom: number;
  cellSize: number;
  /** Is asked at the centre of each cell. */
  isCovered: (x: number, z: number) => boolean;
  getHeight: (x: number, z: number) => number;
  getColor: (position: Point3, normal: Point3) => Color;
}

/** Moves a point outside the land to the nearest point of its outline. */
export function clampToLand(x: number, z: number): Point2 {
  if (getEdgeDistance(x, z) > EDGE_INSET) return [x, z];
  const straightHalfSize = LAND.size / 2 - LAND.cornerRadius;
  const innerX = clamp(x, -straightHalfSize, straightHalfSize);
  const innerZ = clamp(z, -straightHalfSize, straightHalfSize);
  const factor = (LAND.cornerRadius - EDGE_INSET) / Math.hypot(x - innerX, z - innerZ);
  return [innerX + (x - innerX) * factor, innerZ + (z - innerZ) * factor];
}

function isOnOutline([x, , z]: Point3): boolean {
  return getEdgeDistance(x, z) < EDGE_INSET * 1.01;
}

/** Averages the normals of the triangles around each vertex, by their areas. */
function getVertexNormals(positions: readonly Point3[], indices: readonly number[]): Point3[] {
  const sums = positions.map((): Point3 => [0, Number.EPSILON, 0]);
  for (let offset = 0; offset < indices.length; offset += 3) {
    const corners = indices.slice(offset, offset + 3);
    const normal = getAreaNormal(corners.map(corner => positions[corner]));
    for (const corner of corners) sums[corner] = addVectors(sums[corner], normal);
  }
  return sums.map(normalizeVector);
}

/** Meshes a height field over part of the land, and cuts it off at the land's outline. */
export function addHeightSurface(builder: Builder, {surface, cutSurface, bottom, cellSize, isCovered, getHeight, getColor}: HeightSurface): void {
  const cellCount = Math.ceil(LAND.size / cellSize) + 2;
  const getCoordinate = (index: number): number => (index - 1) * cellSize - LAND.size / 2;
  const vertexIndices = new Int32Array((cellCount + 1) ** 2).fill(-1);
  const positions: Point3[] = [];
  const indices: number[] = [];

  function getVertexIndex(column: number, row: number): number {
    const key = row * (cellCount + 1) + column;
    if (vertexIndices[key] < 0) {
      const [x, z] = clampToLand(getCoordinate(column), getCoordinate(row));
      vertexIndices[key] = positions.push([x, getHeight(x, z), z]) - 1;
    }
    return vertexIndices[key];
  }

  function addCell(column: number, row: number): void {
    const corners = [getVertexIndex(column, row + 1), getVertexIndex(column + 1, row + 1), getVertexIndex(column + 1, row), getVertexIndex(column, row)];
    indices.push(corners[0], corners[1], corners[2], corners[0], corners[2], corners[3]);
    corners.forEach((corner, index) => {
      const start = positions[corner];
      const end = positions[corners[(index + 1) % corners.length]];
      if (isOnOutline(start) && isOnOutline(end)) builder.addFace(cutSurface, listPoints([start[0], bottom, start[2]], [end[0], bottom, end[2]], end, start));
    });
  }

  for (let row = 0; row < cellCount; row++) {
    for (let column = 0; column < cellCount; column++) {
      const x = getCoordinate(column + 0.5);
      const z = getCoordinate(row + 0.5);
      if (getEdgeDistance(x, z) > -cellSize * 0.7 && isCovered(x, z)) addCell(column, row);
    }
  }

  const normals = getVertexNormals(positions, indices);
  builder.addTriangles(surface, {positions, normals, indices, colors: positions.map((position, index) => getColor(position, normals[index]))});
}
