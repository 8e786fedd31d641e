import {type Builder, createTriangle, listPoints, movePolygon, type Point2, type Pose, sampleRange, scalePolygon, type Surface, toDegrees} from '@veduta/painter/models/kit';

/** Patterns stand this many layers off a slope, so that they keep their depth order when a style flattens the model. */
const PATTERN_LAYER = 4;

export interface PatternedRoofOptions extends Pose {
  /** Along the ridge. */
  length: number;
  depth: number;
  height: number;
  /** Runs on each visible slope as on a wall, with y = 0 at the eaves and `slopeLength` at the ridge. */
  decorateSlope: (slopeLength: number) => void;
}

/** A steep roof of glazed tiles whose ridge runs along x. */
export function addPatternedRoof(builder: Builder, surface: Surface, options: PatternedRoofOptions): void {
  const {length, depth, height, decorateSlope} = options;
  const pitch = -toDegrees(Math.atan2(depth / 2, height));
  builder.addAtPose(options, () => {
    builder.addExtrusion(surface, {outline: createTriangle(depth, height), depth: length, yaw: 90});
    builder.repeatAround({count: 2, radius: depth / 2}, () =>
      builder.addAtPose({pitch}, () => builder.addIfFacingCamera([0, 0, 1], () => builder.addFeature(() => decorateSlope(Math.hypot(depth / 2, height))))),
    );
  });
}

export interface PatternRowOptions extends Pose {
  length: number;
  /** Of repeats along `length`. */
  count: number;
  height: number;
}

/** A centred zigzag on a slope or a wall. The stripe is `height` thick, and its points rise by `amplitude`. */
export function addChevronBand(builder: Builder, surface: Surface, options: PatternRowOptions & {amplitude: number}): void {
  const {length, count, height, amplitude} = options;
  const lowerEdge = sampleRange(count * 2 + 1, (fraction, index): Point2 => [(fraction - 0.5) * length, (index % 2) * amplitude]);
  builder.addShape(surface, {...options, outline: [...lowerEdge, ...movePolygon(lowerEdge, 0, height).reverse()], layer: PATTERN_LAYER});
}

/** A centred row of diamonds on a slope or a wall. Each fills the fraction `fill` of its cell. */
export function addLozengeRow(builder: Builder, surface: Surface, options: PatternRowOptions & {fill?: number}): void {
  const {height, fill = 1} = options;
  builder.repeatAlong(options, ({width}) => {
    const outline = listPoints([0, -height / 2], [width / 2, 0], [0, height / 2], [-width / 2, 0]);
    builder.addShape(surface, {outline: scalePolygon(outline, fill), y: height / 2, layer: PATTERN_LAYER});
  });
}
