import {z} from 'zod';

import {colorSchema} from '@veduta/painter/models/ground/groundSchema';
import {
  type Builder,
  createEllipse,
  createRoundedRectangle,
  getSine,
  interpolate,
  interpolateTable,
  MATERIALS,
  mixColors,
  type Point2,
  type Range,
  sampleRange,
  scaleColor,
} from '@veduta/painter/models/kit';
import {addPiece, createBand} from '@veduta/painter/models/paper/pieces';

/** A street, a path or a river that runs down the picture, glued onto a sheet. */
export const stripSchema = z.object({
  /** `[y, left, right]`, from the top. */
  sections: z.array(z.tuple([z.number(), z.number(), z.number()]).readonly()).min(2),
  color: colorSchema,
  material: z.enum(MATERIALS),
  pattern: z.enum(['plain', 'road', 'cobbles', 'tiles', 'steps', 'water']),
  /** The colour of its edges and markings. */
  accent: colorSchema,
  /** The scale of the houses beside it, which sizes its pattern. */
  patternScale: z.number().positive(),
});
export type Strip = z.infer<typeof stripSchema>;

interface StripShape extends Strip {
  top: number;
  bottom: number;
  /** Returns the point at height `y` that is the fraction `across` from the left edge to the right. */
  getPoint: (across: number, y: number) => Point2;
}

type AddPattern = (builder: Builder, strip: StripShape) => void;

/** At a pattern scale of 1. */
const EDGE_WIDTH = 0.42;
const COBBLE = {width: 1.15, height: 0.5};
const STEP_HEIGHT = 0.62;
const TILE_HEIGHT = 0.6;
const TILE_COLUMN_COUNT = 16;
const DASH_SPACING = 1.7;
const WAVE = {width: 4, height: 0.42};
const RIPPLE_SPACING = 0.9;

/** Divides a strip's height into equal bands of about `height`, and runs `addBand` for each. */
function forEachBand({top, bottom, patternScale}: StripShape, height: number, addBand: (upper: number, lower: number, index: number) => void): void {
  const count = Math.max(1, Math.round((top - bottom) / (height * patternScale)));
  for (let index = 0; index < count; index++) addBand(interpolate(top, bottom, index / count), interpolate(top, bottom, (index + 1) / count), index);
}

function traceCell({getPoint}: StripShape, [left, right]: Range, upper: number, lower: number): Point2[] {
  return [getPoint(left, upper), getPoint(right, upper), getPoint(right, lower), getPoint(left, lower)];
}

const addCenterLine: AddPattern = (builder, strip) => {
  const paint = {color: strip.accent, material: strip.material};
  forEachBand(strip, DASH_SPACING, (upper, lower) => addPiece(builder, paint, traceCell(strip, [0.487, 0.513], upper, (upper + lower) / 2), {level: 0.3}));
};

const addCobbles: AddPattern = (builder, strip) => {
  const {color, material, patternScale, getPoint} = strip;
  const width = COBBLE.width * patternScale;
  forEachBand(strip, COBBLE.height, (upper, lower, index) => {
    const y = (upper + lower) / 2;
    const stone = createRoundedRectangle(width * 0.86, (upper - lower) * 0.78, (upper - lower) * 0.34, 3);
    for (let x = getPoint(0, y)[0] + width * (0.7 + (index % 2) / 2); x < getPoint(1, y)[0] - width * 0.7; x += width) {
      addPiece(builder, {color: scaleColor(color, builder.random.pickItem([1.06, 1.12, 1.2])), material}, stone, {x, y, level: 0.4});
    }
  });
};

const addTiles: AddPattern = (builder, strip) => {
  const tile = {color: mixColors(strip.color, strip.accent, 0.3), material: strip.material};
  forEachBand(strip, TILE_HEIGHT, (upper, lower, index) => {
    for (let column = index % 2; column < TILE_COLUMN_COUNT; column += 2) {
      addPiece(builder, tile, traceCell(strip, [column / TILE_COLUMN_COUNT, (column + 1) / TILE_COLUMN_COUNT], upper, lower), {level: 0.3});
    }
  });
};

const addSteps: AddPattern = (builder, strip) => {
  const tread = {color: strip.accent, material: strip.material};
  forEachBand(strip, STEP_HEIGHT, (upper, lower) => addPiece(builder, tread, traceCell(strip, [0, 1], upper, interpolate(upper, lower, 0.4)), {level: 1.2}));
};

/** Scallops the upper edge, which would otherwise be a straight seam across the water. */
function addWaveCrest(builder: Builder, {color, material, patternScale, top, getPoint}: StripShape): void {
  const [[left], [right]] = [getPoint(0, top), getPoint(1, top)];
  const waveCount = Math.max(1, Math.round((right - left) / (WAVE.width * patternScale)));
  const crest = sampleRange(waveCount * 8 + 1, (across): Point2 => [
    interpolate(left, right, across),
    top + WAVE.height * patternScale * Math.abs(getSine(180 * across * waveCount)) ** 2,
  ]);
  addPiece(builder, {color, material}, [[left, top - 0.2], ...crest, [right, top - 0.2]], {level: 0.1});
}

const addWaterRipples: AddPattern = (builder, strip) => {
  const {color, material, patternScale, getPoint} = strip;
  if (material === 'water') addWaveCrest(builder, strip);
  forEachBand(strip, RIPPLE_SPACING, upper => {
    const [x, y] = getPoint(builder.random.nextBetween(0.2, 0.8), upper);
    const length = Math.min(5 * patternScale, (getPoint(1, y)[0] - getPoint(0, y)[0]) * 0.35);
    addPiece(builder, {color: mixColors(color, 0xffffff, 0.5), material}, createEllipse(length, 0.3 * Math.sqrt(patternScale), 12), {x, y: y - 0.4, level: 0.3});
  });
};

const PATTERNS: Record<Strip['pattern'], AddPattern | null> = {plain: null, road: addCenterLine, cobbles: addCobbles, tiles: addTiles, steps: addSteps, water: addWaterRipples};

export function buildStrip(builder: Builder, strip: Strip): void {
  const {sections, color, material, accent, pattern, patternScale} = strip;
  const edges = [1, 2].map(column => sections.map((section): Point2 => [section[column], section[0]]));
  const [leftByHeight, rightByHeight] = edges.map(edge => edge.map(([x, y]): Point2 => [y, x]).reverse());
  const getPoint = (across: number, y: number): Point2 => [interpolate(interpolateTable(leftByHeight, y), interpolateTable(rightByHeight, y), across), y];

  addPiece(builder, {color, material}, [...edges[0], ...edges[1].toReversed()]);
  for (const edge of pattern === 'plain' ? [] : edges) {
    const outline = createBand(edge, () => EDGE_WIDTH * patternScale);
    addPiece(builder, accent, outline, {level: 1.3});
  }
  builder.addFeature(() => PATTERNS[pattern]?.(builder, {...strip, top: sections[0][0], bottom: sections[sections.length - 1][0], getPoint}));
}
