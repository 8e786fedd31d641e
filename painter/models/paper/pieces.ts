import {
  type Builder,
  type Color,
  FULL_TURN_DEGREES,
  getCosine,
  getEdgeNormal,
  getSine,
  type Point2,
  type Polygon,
  type Pose,
  sampleRange,
  scaleColor,
  scalePolygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {PIECE_GAP} from '@veduta/painter/models/paper/dimensions';

/** What a layout decides about a cutout. It stands on y = 0, centred in x. */
export interface CutoutOptions {
  width: number;
  height: number;
  color: Color;
}

/** Adds a flat piece. Each `level` is glued onto the one below it. */
export function addPiece(builder: Builder, paper: Color | Surface, outline: Polygon, {level = 0, ...pose}: Pose & {level?: number} = {}): void {
  const surface: Surface = typeof paper === 'number' ? {color: paper, material: 'paper'} : paper;
  builder.addShape(surface, {...pose, outline, z: level * PIECE_GAP});
}

/** A closed outline around the origin. Angles are in degrees, clockwise from the top. */
export function createRadialOutline(pointCount: number, getRadius: (angle: number) => number): Point2[] {
  return sampleRange(pointCount, (_fraction, index) => {
    const angle = (index * FULL_TURN_DEGREES) / pointCount;
    const radius = getRadius(angle);
    return [radius * getSine(angle), radius * getCosine(angle)];
  });
}

/** Returns a row of round lobes, one per unit of `position`: 1 at a lobe's middle and 0 at the cusps. */
export function getScallop(position: number): number {
  return Math.abs(getSine(180 * position)) ** 0.75;
}

/** The outline of a band along `path`. `getWidth` takes the fraction of the way along it. */
export function createBand(path: readonly Point2[], getWidth: (fraction: number) => number): Point2[] {
  const lastIndex = path.length - 1;
  const traceSide = (side: number): Point2[] =>
    path.map(([x, y], index) => {
      const [normalX, normalY] = getEdgeNormal(path[Math.max(0, index - 1)], path[Math.min(lastIndex, index + 1)]);
      const offset = (side * getWidth(index / lastIndex)) / 2;
      return [x + normalX * offset, y + normalY * offset];
    });
  return [...traceSide(1), ...traceSide(-1).reverse()];
}

/** The right half of a pointed leaf that grows upwards from the origin. */
export function createHalfLeaf(length: number, width: number): Point2[] {
  return sampleRange(11, along => [(width / 2) * getSine(180 * along ** 0.8), along * length]);
}

/** Adds a symmetric piece from its right `half`, shaded as if it were creased down the middle. */
export function addFoldedPiece(builder: Builder, color: Color, half: Polygon, pose: Pose & {level?: number} = {}): void {
  addPiece(builder, scaleColor(color, 0.86), half, pose);
  addPiece(builder, color, scalePolygon(half, -1, 1), pose);
}
