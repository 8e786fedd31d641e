import {type Contour, writeConvexFace, writeFace} from '@veduta/painter/models/kit/geometry/face';
import {writeSkin} from '@veduta/painter/models/kit/geometry/skin';
import type {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import {createRectangle, insetPolygon, liftPlan, orientPlan, type Polygon} from '@veduta/painter/models/kit/polygons';
import {getAreaNormal, type Point2, type Point3} from '@veduta/painter/models/kit/vector';

/** A plan with more points than this may hold curves, which need smooth shading. */
const MAX_FACETED_POINT_COUNT = 12;

/** Writes the flat faces between two loops that are counter-clockwise as seen from beyond `upper`. */
export function writeBand(writer: MeshWriter, lower: Contour, upper: Contour): void {
  for (let index = 0; index < lower.length; index++) {
    const nextIndex = (index + 1) % lower.length;
    writeConvexFace(writer, [lower[index], lower[nextIndex], upper[nextIndex], upper[index]]);
  }
}

function createUnitBoxFaces(): {corners: Contour; normal: Point3}[] {
  const [bottom, top] = [0, 1].map(y => liftPlan(createRectangle(1, 1), y));
  const sides = bottom.map((corner, index) => [corner, bottom[(index + 1) % 4], top[(index + 1) % 4], top[index]]);
  return [...sides, top, bottom.toReversed()].map(corners => ({corners, normal: getAreaNormal(corners)}));
}

const UNIT_BOX_FACES = createUnitBoxFaces();

export function writeBox(writer: MeshWriter, width: number, height: number, depth: number): void {
  for (const {corners, normal} of UNIT_BOX_FACES) {
    if (writer.isFaceDropped(normal)) continue;
    writer.setNormal(normal[0], normal[1], normal[2]);
    for (const corner of corners) writer.addPoint(corner[0] * width, corner[1] * height, corner[2] * depth);
    writer.closeQuad();
  }
}

/** Writes an upright rectangle at `z` that stands on y = 0 and faces +z. */
export function writePanel(writer: MeshWriter, width: number, height: number, z: number): void {
  const [{corners, normal}] = UNIT_BOX_FACES;
  if (writer.isFaceDropped(normal)) return;
  writer.setNormal(0, 0, 1);
  for (const corner of corners) writer.addPoint(corner[0] * width, corner[1] * height, z);
  writer.closeQuad();
}

/** Sweeps `plan` through `[y, inset]` rings and caps both ends. A single ring gives a flat, upward face. */
export function writeLoft(writer: MeshWriter, plan: Polygon, rings: readonly Point2[]): void {
  const sections = rings.map(ring => liftPlan(insetPolygon(plan, ring[1]), ring[0]));
  if (sections.length > 1 && plan.length > MAX_FACETED_POINT_COUNT) {
    writeSkin(writer, {sections});
    return;
  }
  for (let index = 1; index < sections.length; index++) writeBand(writer, sections[index - 1], sections[index]);
  writeFace(writer, sections[sections.length - 1]);
  if (sections.length > 1) writeFace(writer, sections[0].toReversed());
}

export function writePrism(writer: MeshWriter, plan: Polygon, bottom: number, top: number, holes: readonly Polygon[] = []): void {
  if (holes.length === 0) {
    const rings = [bottom, top].map((y): Point2 => [y, 0]);
    writeLoft(writer, plan, rings);
    return;
  }
  const loops = [orientPlan(plan), ...holes.map(hole => orientPlan(hole).toReversed())];
  const bottomLoops = loops.map(loop => liftPlan(loop, bottom));
  const topLoops = loops.map(loop => liftPlan(loop, top));
  bottomLoops.forEach((loop, index) => writeBand(writer, loop, topLoops[index]));
  writeFace(writer, topLoops[0], topLoops.slice(1));
  writeFace(writer, bottomLoops[0].toReversed(), bottomLoops.slice(1));
}
