import {writeConvexFace} from '@veduta/painter/models/kit/geometry/face';
import {countRoundSides, UNIT_CIRCLES} from '@veduta/painter/models/kit/geometry/lathe';
import {writeBand} from '@veduta/painter/models/kit/geometry/loft';
import type {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import {createRectangle} from '@veduta/painter/models/kit/polygons';
import {applyBasis, type Basis} from '@veduta/painter/models/kit/transform';
import {addVectors, getCrossProduct, normalizeVector, type Point3, scaleVector, subtractVectors} from '@veduta/painter/models/kit/vector';

/** The open end of a member thinner than this, in view units, is too small to see. */
const MIN_CAPPED_THICKNESS = 0.3;

/** Returns a frame whose y axis is `direction` and whose z axis is as near to `reference` as it can be. */
function createSweepBasis(direction: Point3, reference: Point3): Basis {
  const axisX = normalizeVector(getCrossProduct(direction, reference));
  return [axisX, direction, getCrossProduct(axisX, direction)];
}

function chooseReference(direction: Point3): Point3 {
  return Math.abs(direction[2]) > 0.9 ? [1, 0, 0] : [0, 0, 1];
}

function writeCaps(writer: MeshWriter, start: Point3[], end: Point3[], thickness: number): void {
  if (thickness * writer.viewScale < MIN_CAPPED_THICKNESS) return;
  writeConvexFace(writer, start.toReversed());
  writeConvexFace(writer, end);
}

/** Writes a straight member of rectangular section. `depth` is measured along z, or along x for a member that runs along z. */
export function writeBeam(writer: MeshWriter, from: Point3, to: Point3, thickness: number, depth: number): void {
  const direction = normalizeVector(subtractVectors(to, from));
  const basis = createSweepBasis(direction, chooseReference(direction));
  const offsets = createRectangle(thickness, depth).map(corner => applyBasis(basis, corner[0], 0, corner[1]));
  const start = offsets.map(offset => addVectors(from, offset));
  const end = offsets.map(offset => addVectors(to, offset));
  writeBand(writer, start, end);
  writeCaps(writer, start, end, Math.max(thickness, depth));
}

/** Writes a smooth, round member with one radius per point of `path`. */
export function writeTube(writer: MeshWriter, path: readonly Point3[], radii: readonly number[]): void {
  const lastIndex = path.length - 1;
  const circle = UNIT_CIRCLES[countRoundSides(writer, Math.max(...radii))];
  const directions = path.map((_point, index) => normalizeVector(subtractVectors(path[Math.min(lastIndex, index + 1)], path[Math.max(0, index - 1)])));
  const firstVertex = writer.vertexCount;

  // Each ring takes its reference from the one before, so that the tube does not twist.
  let reference = chooseReference(directions[0]);
  const rings = path.map((center, index) => {
    const basis = createSweepBasis(directions[index], reference);
    reference = basis[2];
    return circle.map(direction => {
      const normal = applyBasis(basis, direction[0], 0, direction[1]);
      const point = addVectors(center, scaleVector(normal, radii[index]));
      writer.addVertex(point, normal);
      return point;
    });
  });
  for (let ring = 0; ring < lastIndex; ring++) {
    const lower = firstVertex + ring * circle.length;
    const upper = lower + circle.length;
    for (let side = 0; side < circle.length; side++) {
      const nextSide = (side + 1) % circle.length;
      writer.addTriangle(lower + side, lower + nextSide, upper + nextSide);
      writer.addTriangle(lower + side, upper + nextSide, upper + side);
    }
  }
  writeCaps(writer, rings[0], rings[lastIndex], 2 * Math.max(radii[0], radii[lastIndex]));
}
