import {
  type Builder,
  createArc,
  createCircle,
  createEllipse,
  FULL_TURN_DEGREES,
  getSine,
  interpolate,
  listPoints,
  mixColors,
  type Point2,
  sampleRange,
  scaleColor,
  smoothCurve,
  type Surface,
  toDegrees,
} from '@veduta/painter/models/kit';
import {TOY_COLORS} from '@veduta/painter/models/life/palette';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {addFoldedPiece, addPiece, createBand, type CutoutOptions} from '@veduta/painter/models/paper/pieces';

const SNOW_CAP: Surface = {color: 0xfbfcff, material: 'snow'};
const SHADED_SNOW_CAP: Surface = {color: 0xd4dcf2, material: 'snow'};

/** How far a wave's sheet reaches below its troughs. */
export const WAVE_DEPTH = 10;

/** Returns a jagged line from the summit down to `footX`. */
function traceRidge({random}: Builder, {width, height}: CutoutOptions, footX: number): Point2[] {
  return sampleRange(7, (down, index) => {
    const jag = index === 0 ? 0 : (index % 2 === 0 ? 1 : -1) * width * random.nextBetween(0.008, 0.028);
    return [footX * down ** 1.12 + jag, height * (1 - down)];
  });
}

function addCreasedPeak(builder: Builder, options: CutoutOptions, hasSnowCap: boolean): void {
  const {width, height, color} = options;
  const crease = traceRidge(builder, options, width * 0.1);
  for (const side of [-1, 1]) {
    const ridge = traceRidge(builder, options, (side * width) / 2);
    addPiece(builder, scaleColor(color, side < 0 ? 1.08 : 0.8), [...ridge, ...crease.slice(1).reverse()]);
    if (!hasSnowCap) continue;
    const snowLine = sampleRange(5, (across, index): Point2 => [interpolate(ridge[2][0], crease[2][0], across), ridge[2][1] - (index % 2) * height * 0.07]);
    addPiece(builder, side < 0 ? SNOW_CAP : SHADED_SNOW_CAP, [...ridge.slice(0, 2), ...snowLine, crease[1]], {level: 1.5});
  }
}

export function buildPeak(builder: Builder, options: CutoutOptions): void {
  addCreasedPeak(builder, options, false);
}

export function buildSnowyPeak(builder: Builder, options: CutoutOptions): void {
  addCreasedPeak(builder, options, true);
}

/** A sheet of water across the picture, with a line of foam. `width` and `height` are those of one wave. */
export function buildWaves(builder: Builder, {width, height, color}: CutoutOptions): void {
  const offset = builder.random.nextFloat();
  const edge = sampleRange(Math.round((SHEET_HALF_WIDTH * 2 * 12) / width), (_fraction, index): Point2 => {
    const x = (index / 12 - offset / 2) * width - SHEET_HALF_WIDTH + width / 4;
    return [x, height * (1 - Math.abs(getSine(index * 15))) + 0.7 * getSine(x * 4 + offset * FULL_TURN_DEGREES)];
  });
  const corners = listPoints([edge[edge.length - 1][0], -WAVE_DEPTH], [edge[0][0], -WAVE_DEPTH]);
  const foamEdge = edge.map(([x, y]): Point2 => [x, y * 0.86 - 0.42]);
  addPiece(builder, {color, material: 'water'}, [...foamEdge, ...corners]);
  addPiece(builder, {color: mixColors(color, 0xffffff, 0.55), material: 'water'}, [...edge, ...foamEdge.toReversed()]);
}

/** A path that winds down a slope from the origin, and widens to `width`. */
export function buildLane(builder: Builder, {width, height, color}: CutoutOptions): void {
  const bend = builder.random.pickItem([-1, 1]) * width * 0.55;
  const traceSide = (side: number): Point2[] =>
    sampleRange(20, down => [bend * getSine(down * FULL_TURN_DEGREES) + (side * width * interpolate(0.4, 1, down)) / 2, -down * height]);
  addPiece(builder, {color, material: 'paving'}, [...traceSide(-1), ...traceSide(1).reverse()]);
}

export function buildPuddle(builder: Builder, {width, height, color}: CutoutOptions): void {
  [1, 0.62, 0.5].forEach((size, index) => {
    const water: Surface = {color: index === 1 ? mixColors(color, 0xffffff, 0.7) : color, material: 'pool'};
    addPiece(builder, water, createEllipse(width * size, height * size), {level: index * 0.1});
  });
}

/** A flying bird, seen from ahead, `width` from wing tip to wing tip. */
export function buildPaperBird(builder: Builder, {width, height, color}: CutoutOptions): void {
  const wing = smoothCurve(listPoints([0, 0], [width * 0.2, height], [width / 2, height * 0.75]), 5);
  const outline = createBand(wing, along => width * 0.15 * (1 - along ** 2));
  builder.mirrorX(() => addPiece(builder, color, outline));
  addPiece(builder, color, createEllipse(width * 0.16, width * 0.2, 10));
}

/** Two swags of pennants and bulbs that hang `height` below the origin. */
export function buildGarland(builder: Builder, {width, height, color}: CutoutOptions): void {
  builder.mirrorX(() => {
    const cord = sampleRange(27, (along): Point2 => [(along * width) / 2, -4 * height * along * (1 - along)]);
    const cordOutline = createBand(cord, () => 0.28);
    addPiece(builder, color, cordOutline, {level: 1});
    cord.slice(1, -1).forEach(([x, y], index) => {
      const roll = toDegrees(Math.atan2(cord[index + 2][1] - cord[index][1], cord[index + 2][0] - cord[index][0]));
      if (index % 2 === 0) addFoldedPiece(builder, TOY_COLORS[index % TOY_COLORS.length], listPoints([0, 0], [1.9, 0], [0, -4.8]), {x, y, roll});
      else addPiece(builder, {color: 0xfff0c0, material: 'lamp', emission: 1}, createCircle(0.55, 10), {x, y: y - 0.6});
    });
  });
}

/** Two sheets of lobes on a flat base. */
export function buildPaperCloud(builder: Builder, {width, height, color}: CutoutOptions): void {
  [scaleColor(color, 0.92), color].forEach((paper, level) => {
    for (const [x, size] of listPoints([-0.33, 0.5], [-0.08, 1], [0.18, 0.7], [0.37, 0.42])) {
      const radius = height * size * builder.random.nextBetween(0.85, 1.1) * (1 - 0.3 * level);
      const lobe = createArc({radius, startAngle: 0, endAngle: 180, pointCount: 19});
      addPiece(builder, {color: paper, material: 'cloud'}, lobe, {x: width * (x * (1 - 1.75 * level) + 0.12 * level), y: -level * height * 0.15, level: level * 3});
    }
  });
}
