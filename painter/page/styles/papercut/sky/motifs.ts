import {
  createCircle,
  getCosine,
  getSine,
  hashSeed,
  interpolate,
  movePolygon,
  type Point2,
  type Polygon,
  Random,
  type Range,
  sampleNoise,
  sampleRange,
  scalePolygon,
  smoothStep,
} from '@veduta/painter/models/kit';
import {createRadialOutline, getScallop} from '@veduta/painter/models/paper/pieces';
import type {PaperMotif} from '@veduta/painter/models/scene/design';
import type {Sky} from '@veduta/painter/models/scene/layout';

export interface ApertureInput {
  /** 0 for the innermost sheet and 1 for the outermost. */
  fraction: number;
  index: number;
  disc: Sky['disc'];
  /** The x of the leading landmark, which a version 1 layout does not store. */
  focusX?: number;
  seed: number;
  /** -1 or 1, which mirrors the motif. */
  side: number;
  /** How far the innermost sheet stands above its position in the `town` view. */
  rise: number;
}

/** Returns the opening in one sheet of the sky, through which the sheets behind it show. */
type CutAperture = (input: ApertureInput) => Polygon;

/** Well outside the picture. */
const OUTSIDE = {x: 90, y: -90};

const LOBE_RADII: Range = [8.5, 18];
/** The distance between two lobes, as a fraction of the sum of their radii. */
const LOBE_SPACING = 0.72;
const LOBE_PATH_POINT_COUNT = 240;
const MAX_RAY_LENGTH = 200;

/** A low sun is larger. */
export function getDiscRadius({y}: Sky['disc']): number {
  return interpolate(16, 11, smoothStep(40, 68, y));
}

/** Returns a ring that starts around the sun or moon, and is centred in the picture by the time it is largest. */
function cutRing({fraction, disc, rise}: ApertureInput, getRadius: (radius: number, angle: number) => number): Polygon {
  const radius = interpolate(getDiscRadius(disc) * 1.75, 88 - rise * 0.7, fraction ** 1.15);
  const outline = createRadialOutline(720, angle => getRadius(radius, angle));
  return movePolygon(outline, interpolate(disc.x, 0, fraction * 0.75), interpolate(disc.y, 40 + rise * 0.7, fraction));
}

/** Returns everything below an edge that runs across the picture. */
function cutBelow(getHeight: (x: number) => number): Polygon {
  const edge = sampleRange(480, (across): Point2 => [OUTSIDE.x * (2 * across - 1), getHeight(OUTSIDE.x * (2 * across - 1))]);
  return [[-OUTSIDE.x, OUTSIDE.y], ...edge, [OUTSIDE.x, OUTSIDE.y]];
}

/** Returns cloud lobes of uneven width, from 0 at a cusp to about 1. */
function getBillow(position: number, index: number): number {
  const warped = position + 0.22 * getSine(position * 130 + index * 77) + index * 0.37;
  return Math.sqrt(1 - (2 * (warped - Math.floor(warped)) - 1) ** 2) * (0.75 + 0.5 * sampleNoise(Math.floor(warped) * 3, index * 5));
}

interface Lobe {
  x: number;
  y: number;
  radius: number;
}

/** Returns overlapping discs of uneven size along a path, which runs from 0 to 1. */
function listLobes({fraction, index, seed}: ApertureInput, getPoint: (along: number) => Point2): Lobe[] {
  const random = new Random(hashSeed(seed, index));
  const lobes: Lobe[] = [];
  let radius = 0;
  for (const [x, y] of sampleRange(LOBE_PATH_POINT_COUNT, getPoint)) {
    const previous = lobes.at(-1);
    if (previous && Math.hypot(x - previous.x, y - previous.y) < (previous.radius + radius) * LOBE_SPACING) continue;
    lobes.push({x, y, radius: radius || LOBE_RADII[0]});
    radius = interpolate(...LOBE_RADII, random.nextFloat() * (lobes.length % 2 === 0 ? 1 : 0.45)) * interpolate(0.75, 1.25, fraction);
  }
  return lobes;
}

/** Returns the opening below `lobes`, as the nearest of them along each ray from a point under the horizon. */
function cutUnderLobes(lobes: readonly Lobe[], centerX: number): Polygon {
  const outline = createRadialOutline(900, angle => {
    const [directionX, directionY] = [getSine(angle), getCosine(angle)];
    let nearest = MAX_RAY_LENGTH;
    for (const {x, y, radius} of lobes) {
      const along = (x - centerX) * directionX + y * directionY;
      const discriminant = radius ** 2 - ((x - centerX) * directionY - y * directionX) ** 2;
      if (along > 0 && discriminant > 0) nearest = Math.min(nearest, along - Math.sqrt(discriminant));
    }
    return nearest;
  });
  return movePolygon(outline, centerX, 0);
}

/** Returns the opening under a bank of cloud whose middle follows `getHeight`. */
function cutUnderBank(input: ApertureInput, getHeight: (x: number) => number): Polygon {
  const lobes = listLobes(input, along => [OUTSIDE.x * (2 * along - 1), getHeight(OUTSIDE.x * (2 * along - 1))]);
  return cutBelow(x => Math.min(getHeight(x), ...lobes.map(lobe => (Math.abs(x - lobe.x) < lobe.radius ? lobe.y - Math.sqrt(lobe.radius ** 2 - (x - lobe.x) ** 2) : Infinity))));
}

const MOTIFS: Record<PaperMotif, CutAperture> = {
  rings: input => cutRing(input, (radius, angle) => radius + Math.min(1, input.index) * 1.3 * getSine(angle * (8 + input.index * 2) + input.index * 110)),
  petals: input => cutRing(input, (radius, angle) => radius - 2 + (2.6 + radius * 0.035) * getScallop((angle * (12 + input.index * 2)) / 360 + input.index / 2)),
  starburst: input => cutRing(input, (radius, angle) => radius * (0.92 + 0.3 * Math.abs(((angle / 22.5 + input.index / 2) % 1) - 0.5))),
  iris: input => cutRing(input, (radius, angle) => (radius * 0.95) / getCosine(((angle + 360 + input.side * input.index * 11) % 60) - 30)),
  arches({fraction, focusX = 0}) {
    const [halfWidth, crown] = [interpolate(22, 84, fraction), interpolate(58, 134, fraction)];
    const outline = cutBelow(x => (Math.abs(x) >= halfWidth ? OUTSIDE.y : crown - halfWidth * 1.25 * (1 - Math.sqrt((4 - (Math.abs(x) / halfWidth + 1) ** 2) / 3))));
    return movePolygon(outline, focusX * (1 - fraction), 0);
  },
  waves: ({fraction, index, side}) =>
    cutBelow(x => interpolate(26, 118, fraction) + side * x * 0.2 * (1 - fraction) + 6 * getSine(x * 3 + index * 48 * side) + 1.6 * getSine(x * 7.5 + index * 140)),
  cloudBanks: ({fraction, index, side}) =>
    cutBelow(x => interpolate(32, 124, fraction) + 4 * getSine(x * 2.4 + index * 150 * side) - (4 + 3 * fraction) * getBillow(x / (14 + 12 * fraction), index)),
  cloudTunnel({fraction, index, side}) {
    const outline = createRadialOutline(
      900,
      angle => interpolate(29, 108, fraction) - (4 + 3.5 * fraction) * getBillow((((angle + 180) % 360) * Math.round(interpolate(19, 34, fraction))) / 360, index),
    );
    return movePolygon(scalePolygon(outline, interpolate(1.5, 0.86, fraction ** 0.6), 1), side * 12 * (1 - fraction), interpolate(14, 26, fraction));
  },
  contours({fraction, index, side, focusX = -side * 14}) {
    const outline = createRadialOutline(360, angle => interpolate(24, 92, fraction) + 6.5 * getSine(angle * 3 + side * index * 24) + 3.2 * getSine(angle * 5 - side * index * 40));
    return movePolygon(scalePolygon(outline, interpolate(1.2, 0.86, fraction), 1), focusX * (1 - fraction), interpolate(20, 34, fraction));
  },
  halo({fraction, focusX = 0}) {
    const outline = createCircle(interpolate(40, 98, fraction), 240);
    return movePolygon(outline, focusX * (1 - fraction), interpolate(20, 30, fraction));
  },
  cloudArch(input) {
    const {fraction, focusX = 0} = input;
    const [x, halfWidth, crown] = [focusX * (1 - fraction), interpolate(46, 112, fraction ** 1.4), interpolate(60, 140, fraction)];
    return cutUnderLobes(
      listLobes(input, along => [x + halfWidth * getCosine(260 * along - 40), crown * getSine(260 * along - 40)]),
      x,
    );
  },
  cloudDeck: input =>
    cutUnderBank(input, x => interpolate(42, 134, input.fraction) + 6 * getSine(x * 2.2 + input.index * 140 * input.side) - ((x - (input.focusX ?? 0)) / 20) ** 2),
  cloudCleft: input =>
    cutUnderBank(input, x => interpolate(46, 136, input.fraction) + input.side * x * interpolate(0.42, 0.02, input.fraction) + 5 * getSine(x * 3 + input.index * 100)),
  swags: ({fraction, index}) => cutBelow(x => interpolate(42, 128, fraction) - (x / 24) ** 2 - 9 * getScallop(x / 38 + index / 2)),
};

export function cutAperture(motif: PaperMotif, input: ApertureInput): Polygon {
  const lift = input.rise * (1 - input.fraction);
  return movePolygon(MOTIFS[motif]({...input, disc: {x: input.disc.x, y: input.disc.y - input.rise}}), 0, lift);
}

/** Returns the opening in a sheet that stands in front of the town. It contains the safe region, so no landmark is covered. */
export function cutSurround(index: number): Polygon {
  const [halfWidth, halfHeight] = [60.5 + index * 4.5, 81 + index * 7];
  const outline = createRadialOutline(480, angle => {
    const superellipse = (Math.abs(getSine(angle) / halfWidth) ** 3.8 + Math.abs(getCosine(angle) / halfHeight) ** 3.8) ** (-1 / 3.8);
    return superellipse + 1.5 * (1 + getSine(angle * (13 + index * 3) + index * 100));
  });
  return movePolygon(outline, 0, 28);
}
