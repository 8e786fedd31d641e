import {type Contour, isDegenerate, writeFace} from '@veduta/painter/models/kit/geometry/face';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {getCosine} from '@veduta/painter/models/kit/math';
import type {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import {getAreaNormal, getDotProduct, normalizeVector, type Point3, scaleVector} from '@veduta/painter/models/kit/vector';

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

interface CellGrid {
  cells: Contour[][];
  normals: Point3[][];
  isOpen: boolean;
  creaseCosine: number;
}

/** Leaves a corner with its cell's normal when every neighbor is creased. */
const OWN_NORMAL_WEIGHT = 0.001;

/** The row and column offsets of a cell's corners, counter-clockwise. */
const CORNER_ROWS = [0, 0, 1, 1];
const CORNER_COLUMNS = [0, 1, 1, 0];

function getCellCorners(sections: readonly Contour[], row: number, column: number): Contour {
  const nextColumn = (column + 1) % sections[row].length;
  return [sections[row][column], sections[row][nextColumn], sections[row + 1][nextColumn], sections[row + 1][column]];
}

/** Returns six times the volume that `faces` add to a closed surface. The sum is negative when they point inwards. */
function sumVolumes(faces: readonly Contour[], areaNormals: readonly Point3[]): number {
  return faces.reduce((volume, face, index) => volume + getDotProduct(face[0], areaNormals[index]), 0);
}

/** Sets the sum of the normals of those cells around a grid point that meet `cellNormal` without a crease. */
function setCornerNormal(writer: MeshWriter, {normals, isOpen, creaseCosine}: CellGrid, cellNormal: Point3, row: number, column: number, side: number): void {
  const columnCount = normals[0].length;
  let x = cellNormal[0] * OWN_NORMAL_WEIGHT;
  let y = cellNormal[1] * OWN_NORMAL_WEIGHT;
  let z = cellNormal[2] * OWN_NORMAL_WEIGHT;
  for (let corner = 0; corner < 4; corner++) {
    const neighborColumn = column - CORNER_COLUMNS[corner];
    const neighborRow = row - CORNER_ROWS[corner];
    const isOutside = neighborRow < 0 || neighborRow === normals.length || (isOpen && (neighborColumn < 0 || neighborColumn === columnCount));
    if (isOutside) continue;
    const normal = normals[neighborRow][(neighborColumn + columnCount) % columnCount];
    if (getDotProduct(normal, cellNormal) <= creaseCosine) continue;
    x += normal[0];
    y += normal[1];
    z += normal[2];
  }
  writer.setNormal(x * side, y * side, z * side);
}

/** `side` is 1 for the cell's front, and -1 for its back. */
function writeCell(writer: MeshWriter, grid: CellGrid, row: number, column: number, side: number): void {
  const normal = grid.normals[row][column];
  if ((grid.isOpen || writer.dropsBackFaces) && !writer.isFacingCamera(scaleVector(normal, side))) return;
  for (let step = 0; step < 4; step++) {
    const corner = (4 + side * step) % 4;
    const point = grid.cells[row][column][corner];
    setCornerNormal(writer, grid, normal, row + CORNER_ROWS[corner], column + CORNER_COLUMNS[corner], side);
    writer.addPoint(point[0], point[1], point[2]);
  }
  writer.closeQuad();
}

/** Writes the surface through `sections`. It faces outwards whichever way they are wound. */
export function writeSkin(writer: MeshWriter, {sections, isOpen = false, creaseAngle = DEFAULT_CREASE_DEGREES}: SkinShape, pattern?: SurfacePattern): void {
  const cells = sections.slice(1).map((section, row) => section.slice(isOpen ? 1 : 0).map((_point, column) => getCellCorners(sections, row, column)));
  const areaNormals = cells.map(rowCells => rowCells.map(getAreaNormal));
  const normals = areaNormals.map(rowNormals => rowNormals.map(normal => (isDegenerate(normal) ? normal : normalizeVector(normal))));
  const caps = isOpen ? [] : [sections[0].toReversed(), sections[sections.length - 1]];
  const volume = cells.reduce((sum, rowCells, row) => sum + sumVolumes(rowCells, areaNormals[row]), sumVolumes(caps, caps.map(getAreaNormal)));
  const outerSide = !isOpen && volume < 0 ? -1 : 1;
  const sides = isOpen ? [1, -1] : [outerSide];
  const grid = {cells, normals, isOpen, creaseCosine: getCosine(creaseAngle)};

  cells.forEach((rowCells, row) =>
    rowCells.forEach((corners, column) => {
      if (pattern) writer.setSurface(pattern(row, column));
      if (isDegenerate(normals[row][column])) return;
      for (const side of sides) writeCell(writer, grid, row, column, side);
    }),
  );
  for (const cap of caps) writeFace(writer, outerSide > 0 ? cap : cap.toReversed());
}
