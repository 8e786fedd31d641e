import {z} from 'zod';

import {colorSchema} from '@veduta/painter/models/ground/groundSchema';
import {
  type Builder,
  createCircle,
  createRectangle,
  createRoundedRectangle,
  getSine,
  interpolate,
  interpolateTable,
  MATERIALS,
  mirrorPolygon,
  type Point2,
  type Range,
  sampleRange,
  scaleColor,
  smoothCurve,
} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {addPiece, createBand, createHalfLeaf} from '@veduta/painter/models/paper/pieces';

/** A band of ground across the whole picture. */
export const sheetSchema = z.object({
  /** The heights of its upper edge, evenly spaced from left to right. */
  crest: z.array(z.number()).min(2),
  bottom: z.number(),
  color: colorSchema,
  material: z.enum(MATERIALS),
  pattern: z.enum(['plain', 'meadow', 'furrows', 'ripples', 'masonry', 'road']),
  /** The colour of the pattern. */
  accent: colorSchema,
});
export type Sheet = z.infer<typeof sheetSchema>;

type AddPattern = (builder: Builder, sheet: Sheet, getTop: (x: number) => number) => void;

const COPING_HEIGHT = 1;
const FURROW_SPACING = 4.4;

function scatterPoints({random}: Builder, count: number, getTop: (x: number) => number, drop: Range): Point2[] {
  return sampleRange(count, fraction => {
    const x = interpolate(-SHEET_HALF_WIDTH, SHEET_HALF_WIDTH, fraction) + random.nextBetween(-3, 3);
    return [x, getTop(x) - random.nextBetween(...drop)];
  });
}

function traceBelowCrest(getTop: (x: number) => number, [left, right]: Range, drop: number): Point2[] {
  return sampleRange(Math.ceil(right - left) + 1, fraction => {
    const x = interpolate(left, right, fraction);
    return [x, getTop(x) - drop];
  });
}

const addMeadow: AddPattern = (builder, {color, material, accent}, getTop) => {
  const blade = mirrorPolygon(createHalfLeaf(1.5, 0.4));
  for (const [x, y] of scatterPoints(builder, 16, getTop, [3, 10])) {
    for (const roll of [-32, 0, 32]) addPiece(builder, {color: scaleColor(color, 0.84), material}, blade, {x, y, roll, level: 0.1});
  }
  for (const [x, y] of scatterPoints(builder, 22, getTop, [1.5, 9])) addPiece(builder, {color: accent, material}, createCircle(0.36, 8), {x, y, level: 0.5});
};

/** Crop rows that fan out from a point on the crest. */
const addFurrows: AddPattern = (builder, {bottom, material, accent}, getTop) => {
  const vanishingX = builder.random.nextBetween(-70, 70);
  const traceFurrow = (topX: number): Point2[] =>
    sampleRange(8, down => {
      const x = topX + (topX - vanishingX) * 0.42 * down ** 0.75;
      return [x, interpolate(getTop(x) - 0.5, bottom, down)];
    });
  for (let x = -SHEET_HALF_WIDTH; x < SHEET_HALF_WIDTH; x += FURROW_SPACING) {
    addPiece(builder, {color: accent, material}, [...traceFurrow(x), ...traceFurrow(x + FURROW_SPACING / 2).reverse()], {level: 1});
  }
};

const addRipples: AddPattern = (builder, {material, accent}, getTop) => {
  for (const [x, y] of scatterPoints(builder, 11, getTop, [1.6, 8])) {
    const line = traceBelowCrest(getTop, [x - 7, x + 7], getTop(x) - y);
    const ripple = createBand(line, along => 0.5 * getSine(180 * along));
    addPiece(builder, {color: accent, material}, ripple, {level: 0.5});
  }
};

const addMasonry: AddPattern = (builder, {color, material, accent}, getTop) => {
  const coping = createBand(traceBelowCrest(getTop, [-SHEET_HALF_WIDTH, SHEET_HALF_WIDTH], COPING_HEIGHT / 2), () => COPING_HEIGHT);
  addPiece(builder, accent, coping, {level: 1.5});
  for (let drop = 2.4; drop < 11; drop += 1.5) {
    for (const [x, y] of scatterPoints(builder, 26, getTop, [drop, drop]).filter(() => builder.random.nextBoolean())) {
      addPiece(builder, {color: scaleColor(color, builder.random.pickItem([0.92, 1.07])), material}, createRoundedRectangle(2.6, 1.1, 0.3, 3), {x, y, level: 0.4});
    }
  }
};

const addRoadMarkings: AddPattern = (builder, {material, accent}, getTop) => {
  builder.repeatAlong({length: SHEET_HALF_WIDTH * 2, count: 19}, ({x}) => addPiece(builder, {color: accent, material}, createRectangle(3.6, 0.45), {y: getTop(x) - 4, level: 0.5}));
};

const PATTERNS: Partial<Record<Sheet['pattern'], AddPattern>> = {meadow: addMeadow, furrows: addFurrows, ripples: addRipples, masonry: addMasonry, road: addRoadMarkings};

export function buildSheet(builder: Builder, sheet: Sheet): void {
  const {crest, bottom, color, material, pattern} = sheet;
  const samples = sampleRange(crest.length, (fraction, index): Point2 => [interpolate(-SHEET_HALF_WIDTH, SHEET_HALF_WIDTH, fraction), crest[index]]);
  const edge = smoothCurve(samples, 2);
  addPiece(builder, {color, material}, [[-SHEET_HALF_WIDTH, bottom], ...edge, [SHEET_HALF_WIDTH, bottom]]);
  builder.addFeature(() => PATTERNS[pattern]?.(builder, sheet, x => interpolateTable(edge, x)));
}
