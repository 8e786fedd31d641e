import {type Contour, isDegenerate, writeFace} from '@veduta/painter/models/kit/geometry/face';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {getCosine} from '@veduta/painter/models/kit/math';
import type {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import {addVectors, getAreaNormal, getDotProduct, normalizeVector, type Point3, scaleVector} from '@veduta/painter/models/kit/vector';

/** Faces that meet at less than this angle are shaded as one curved surface. */
export const DEFAULT_CREASE_DEGREES = 32;

/** Chooses the surface of the cell after section `row` and after point `column`. */
export type SurfacePattern = (row: number, column: number) => Surface;

export interface SkinShape {
  /** Cross-sections with equal numbers of points. */
  sections: readonly Contour[];
  /** A sheet that shows on both sides. Otherwise each section is a loop, and the skin is a solid with capped ends. */
  isOpen?: boolean;
  /** 0 shades every cell flat, and 180 smooths every edge. */
  creaseAngle?: number;
}

/** The row and column offsets of a cell's corners, counter-clockwise. */
const CORNER_ROWS = [0, 0, 1, 1];
const CORNER_COLUMNS = [0, 1, 1, 0];

function getCellCorners(sections: readonly Contour[], row: number, column: number): Contour {
  const nextColumn = (column + 1) % sections[row].length;
  return [sections[row][column], sections[row][nextColumn], sections[row + 1][nextColumn], sections[row + 1][column]];
}

/** A closed surface encloses a negative volume when its faces point inwards. */
function isInsideOut(faces: readonly Contour[]): boolean {
  return faces.reduce((volume, face) => volume + getDotProduct(face[0], getAreaNormal(face)), 0) < 0;
}

/** Sums the normals of those cells around a grid point that meet `cellNormal` without a crease. */
function getCornerNormal(normals: Point3[][], cellNormal: Point3, row: number, column: number, isOpen: boolean, creaseCosine: number): Point3 {
  const columnCount = normals[0].length;
  let sum = scaleVector(cellNormal, 0.001);
  for (let corner = 0; corner < 4; corner++) {
    const neighborColumn = column - CORNER_COLUMNS[corner];
    const neighborRow = row - CORNER_ROWS[corner];
    const isOutside = neighborRow < 0 || neighborRow === normals.length || (isOpen && (neighborColumn < 0 || neighborColumn === columnCount));
    if (isOutside) continue;
    const normal = normals[neighborRow][(neighborColumn + columnCount) % columnCount];
    if (getDotProduct(normal, cellNormal) > creaseCosine) sum = addVectors(sum, normal);
  }
  return sum;
}

function writeCell(writer: MeshWriter, corners: Contour, normals: Contour, side: number): void {
  const firstVertex = writer.vertexCount;
  for (let step = 0; step < 4; step++) {
    const corner = (4 + side * step) % 4;
    writer.addVertex(corners[corner], scaleVector(normals[corner], side));
  }
  writer.addTriangle(firstVertex, firstVertex + 1, firstVertex + 2);
  writer.addTriangle(firstVertex, firstVertex + 2, firstVertex + 3);
}

/** Writes the surface through `sections`. It faces outwards whichever way they are wound. */
export function writeSkin(writer: MeshWriter, {sections, isOpen = false, creaseAngle = DEFAULT_CREASE_DEGREES}: SkinShape, pattern?: SurfacePattern): void {
  const cells = sections.slice(1).map((section, row) => section.slice(isOpen ? 1 : 0).map((_point, column) => getCellCorners(sections, row, column)));
  const areaNormals = cells.map(rowCells => rowCells.map(getAreaNormal));
  const normals = areaNormals.map(rowNormals => rowNormals.map(normal => (isDegenerate(normal) ? normal : normalizeVector(normal))));
  const caps = isOpen ? [] : [sections[0].toReversed(), sections[sections.length - 1]];
  const outerSide = !isOpen && isInsideOut(caps.concat(...cells)) ? -1 : 1;
  const sides = isOpen ? [1, -1] : [outerSide];
  const creaseCosine = getCosine(creaseAngle);

  cells.forEach((rowCells, row) =>
    rowCells.forEach((corners, column) => {
      if (pattern) writer.setSurface(pattern(row, column));
      const normal = normals[row][column];
      if (isDegenerate(normal)) return;
      for (const side of sides) {
        if ((isOpen || writer.dropsBackFaces) && !writer.isFacingCamera(scaleVector(normal, side))) continue;
        const cornerNormals = corners.map((_point, corner) => getCornerNormal(normals, normal, row + CORNER_ROWS[corner], column + CORNER_COLUMNS[corner], isOpen, creaseCosine));
        writeCell(writer, corners, cornerNormals, side);
      }
    }),
  );
  for (const cap of caps) writeFace(writer, outerSide > 0 ? cap : cap.toReversed());
}
