import {clamp, interpolateTable, Random} from '@veduta/painter/models/kit';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {getSkyBase} from '@veduta/painter/page/effects/skyBase';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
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

const BOLT_COUNT = 2;
/** In view units, like the lengths below. A bolt ends this far below the sky's base, behind the town. */
const STRIKE_DEPTH = 6;
const MAX_ORIGIN_X = 52;
/** Where the layout's clouds are too few or too low, bolts come from the cloud deck, on each side of the leading landmark. */
const DECK_ORIGINS = [
  {x: -30, y: 113},
  {x: 36, y: 108},
];

/** Returns the brightness of lightning from 0 to 1. A still shows its peak. */
export function getFlash({weather}: SceneContext, phase: number): number {
  return weather.lightning * interpolateTable(FLASH_CURVE, phase);
}

function listBoltOrigins({sky, camera, view}: Layout): {x: number; y: number}[] {
  if (sky.clouds.length === 0 || (camera.lens && view !== 'globe')) return DECK_ORIGINS;
  const origins = sky.clouds.map(({x, y}) => ({x: clamp(x, -MAX_ORIGIN_X, MAX_ORIGIN_X), y: y + 3})).sort((first, second) => first.x - second.x);
  return origins.length > BOLT_COUNT ? [origins[0], origins[origins.length - 1]] : origins;
}

/** Returns the segments of forked bolts below the clouds that lie farthest apart. A segment's `height` is its thickness. */
export function listBoltSegments({layout, seed}: SceneContext): Sprite[] {
  const random = new Random(seed);
  const bottom = getSkyBase(layout) - STRIKE_DEPTH;
  return listBoltOrigins(layout)
    .toSorted((first, second) => second.y - first.y)
    .flatMap((origin, index) => traceBranch(random, origin, {bottom, thickness: index === 0 ? 1 : 0.55, lean: -origin.x / 400}));
}

function traceBranch(random: Random, start: {x: number; y: number}, {bottom, thickness, lean}: {bottom: number; thickness: number; lean: number}): Sprite[] {
  const segments: Sprite[] = [];
  let {x, y} = start;
  for (let side = 1; y > bottom; side = -side) {
    const drop = random.nextBetween(1.5, 6) * Math.sqrt(thickness);
    const shift = drop * (lean + side * random.nextBetween(0.05, 0.75));
    segments.push({
      x: x + shift / 2,
      y: y - drop / 2,
      width: Math.hypot(shift, drop),
      height: thickness * (0.4 + (0.6 * (y - bottom)) / (start.y - bottom)),
      angle: Math.atan2(-drop, shift),
    });
    x += shift;
    y -= drop;
    if (thickness > 0.4 && random.nextBoolean(0.24)) {
      segments.push(...traceBranch(random, {x, y}, {bottom: y - random.nextBetween(8, 20) * thickness, thickness: thickness * 0.42, lean: side * 0.65}));
    }
  }
  return segments;
}
