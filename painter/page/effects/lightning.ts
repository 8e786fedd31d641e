import {clamp, interpolate, interpolateTable, type Point2, Random} from '@veduta/painter/models/kit';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {getOpenSide, getSkyBase} from '@veduta/painter/page/effects/skyBase';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {getHorizonHeight} from '@veduta/painter/page/landscape/landscape';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** Brightness by phase: one strike with one after-stroke per loop, well under the three flashes a second that WCAG allows. */
const FLASH_CURVE = [
  [0, 1],
  [0.02, 0.45],
  [0.035, 0.85],
  [0.1, 0],
  [0.985, 0],
  [1, 1],
] as const;

/** In view units, like the lengths below. A bolt ends this far below the sky's base, behind the town. */
const STRIKE_DEPTH = 6;
const MAX_ORIGIN_X = 52;
/** Where a bolt leaves the cloud deck, on the side that the landmarks leave open. */
const DECK_ORIGIN = {x: 36, y: 110};
const STRIKE_X = 47;
const TRUNK_THICKNESS = {top: 1.25, bottom: 0.7};
/** A channel is split until its segments are shorter than this. */
const MAX_SEGMENT_LENGTH = 4.5;
/** The sideways displacement of a midpoint, as a fraction of its segment's length. */
const JAGGEDNESS = {min: 0.07, max: 0.24};
/** `start` is a fraction along the parent channel and `length` a fraction of its height. A positive `lean` points outwards. */
const FORKS = [
  {start: 0.14, length: 0.5, lean: 0.6},
  {start: 0.3, length: 0.42, lean: -0.6},
  {start: 0.55, length: 0.3, lean: 0.5},
];
const FORK_THICKNESS = {top: 0.6, bottom: 0.14};
const TWIG_THICKNESS = {top: 0.32, bottom: 0.1};

/** Returns the brightness of lightning from 0 to 1. A still shows its peak. */
export function getFlash({weather}: SceneContext, phase: number): number {
  return weather.lightning * interpolateTable(FLASH_CURVE, phase);
}

/** Returns the view position at which a bolt leaves an unbroken cloud deck. */
export function getDeckOrigin(layout: Layout): Point2 {
  return [getOpenSide(layout) * DECK_ORIGIN.x, DECK_ORIGIN.y];
}

/** Returns the view position at which the bolt starts: in the deck of a perspective view, and otherwise in the layout's cloud nearest to that point. */
export function getBoltOrigin(layout: Layout): Point2 {
  const {sky, camera, view} = layout;
  const [deckX, deckY] = getDeckOrigin(layout);
  if (sky.clouds.length === 0 || (camera.lens && view !== 'globe')) return [deckX, deckY];
  const [cloud] = sky.clouds.toSorted((first, second) => Math.hypot(first.x - deckX, first.y - deckY) - Math.hypot(second.x - deckX, second.y - deckY));
  return [clamp(cloud.x, -MAX_ORIGIN_X, MAX_ORIGIN_X), cloud.y + 3];
}

/** Returns the points of a jagged line after `start`, up to and including `end`. */
function traceChannel(random: Random, start: Point2, end: Point2, side: number): Point2[] {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  if (Math.hypot(deltaX, deltaY) < MAX_SEGMENT_LENGTH) return [end];
  const along = random.nextBetween(0.35, 0.65);
  const across = side * random.nextBetween(JAGGEDNESS.min, Math.min(JAGGEDNESS.max, JAGGEDNESS.min + 3 / Math.abs(deltaY)));
  const middle: Point2 = [start[0] + deltaX * along - deltaY * across, start[1] + deltaY * along + deltaX * across];
  return [...traceChannel(random, start, middle, -side), ...traceChannel(random, middle, end, random.pickItem([-1, 1]))];
}

function toSegments(points: readonly Point2[], thickness: {top: number; bottom: number}): Sprite[] {
  return points.slice(1).map(([endX, endY], index) => {
    const [startX, startY] = points[index];
    return {
      x: (startX + endX) / 2,
      y: (startY + endY) / 2,
      width: Math.hypot(endX - startX, endY - startY),
      height: interpolate(thickness.top, thickness.bottom, index / (points.length - 1)),
      angle: Math.atan2(endY - startY, endX - startX),
    };
  });
}

function traceFork(random: Random, parent: readonly Point2[], {start, length, lean}: (typeof FORKS)[number]): Point2[] {
  const [x, y] = parent[Math.floor(start * parent.length)];
  const drop = length * (parent[0][1] - parent[parent.length - 1][1]) * random.nextBetween(0.8, 1.15);
  return [[x, y], ...traceChannel(random, [x, y], [x + drop * lean, y - drop], Math.sign(lean))];
}

/** Returns the segments of one forked bolt from `origin` to the ground behind the town. A segment's `height` is its thickness. */
export function listBoltSegments({layout, seed}: SceneContext, origin = getBoltOrigin(layout)): Sprite[] {
  const random = new Random(seed);
  const side = origin[0] < 0 ? -1 : 1;
  // Seen from the air, the land ends well below the lens's horizon.
  const groundLevel = layout.view === 'aerial' && layout.world ? getHorizonHeight(layout) : getSkyBase(layout);
  const strike: Point2 = [interpolate(origin[0], side * STRIKE_X, 0.7), groundLevel - STRIKE_DEPTH];
  const trunk = [origin, ...traceChannel(random, origin, strike, side)];
  const branches = FORKS.flatMap(({lean, ...fork}) => {
    const points = traceFork(random, trunk, {...fork, lean: side * lean});
    const twig = traceFork(random, points, {start: 0.4, length: 0.45, lean: -0.3 * side * lean});
    return [...toSegments(points, FORK_THICKNESS), ...toSegments(twig, TWIG_THICKNESS)];
  });
  return [...toSegments(trunk, TRUNK_THICKNESS), ...branches];
}
