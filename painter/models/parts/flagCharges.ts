import {type Color, createCircle, createStar, type FlagCharge, listPoints, movePolygon, type Point2, type Polygon, scalePolygon} from '@veduta/painter/models/kit';

/** A flag's height over its width. */
export const FLAG_ASPECT_RATIO = 0.64;

/** A rectangle between two corners, each in fractions of the flag's width and height. */
export function createFlagBar(color: Color, [left, top]: Point2, [right, bottom]: Point2): FlagCharge {
  return {color, outline: listPoints([left, top], [right, top], [right, bottom], [left, bottom])};
}

/** An upright `outline` within a unit radius. `radius` is a fraction of the flag's height. */
export function createFlagEmblem(color: Color, outline: Polygon, center: Point2, radius: number): FlagCharge {
  return {color, outline: movePolygon(scalePolygon(outline, radius * FLAG_ASPECT_RATIO, -radius), ...center)};
}

export function createFlagDisc(color: Color, center: Point2, radius: number): FlagCharge {
  return createFlagEmblem(color, createCircle(1, 16), center, radius);
}

export function createFlagStar(color: Color, center: Point2, radius: number): FlagCharge {
  return createFlagEmblem(color, createStar(1, 0.42, 5), center, radius);
}

/** A cross from edge to edge, whose upright stands at `x`. `thickness` is a fraction of the flag's height. */
export function createFlagCross(color: Color, x: number, thickness: number): FlagCharge[] {
  const [halfWidth, halfHeight] = [(thickness * FLAG_ASPECT_RATIO) / 2, thickness / 2];
  return [createFlagBar(color, [x - halfWidth, 0], [x + halfWidth, 1]), createFlagBar(color, [0, 0.5 - halfHeight], [1, 0.5 + halfHeight])];
}

/** A diagonal cross, whose arms cover this `fraction` of each edge. */
export function createFlagSaltire(color: Color, fraction: number): FlagCharge[] {
  const arm = listPoints([0, 0], [fraction, 0], [1, 1 - fraction], [1, 1], [1 - fraction, 1], [0, fraction]);
  return [arm, movePolygon(scalePolygon(arm, -1, 1), 1, 0)].map(outline => ({color, outline}));
}

/** Shrinks the charges of a whole flag into the upper corner at the hoist. */
export function createFlagCanton(charges: readonly FlagCharge[], width: number, height: number): FlagCharge[] {
  return charges.map(({color, outline}) => ({color, outline: scalePolygon(outline, width, height)}));
}
