import {interpolateTable, Random} from '@veduta/painter/models/kit';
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
/** In view units. A bolt ends here, behind the town. */
const STRIKE_HEIGHT = 2;

/** Returns the brightness of lightning from 0 to 1. A still shows its peak. */
export function getFlash({weather}: SceneContext, phase: number): number {
  return weather.lightning * interpolateTable(FLASH_CURVE, phase);
}

/** Returns the segments of forked bolts below the clouds that lie farthest apart. A segment's `height` is its thickness. */
export function listBoltSegments({layout, seed}: SceneContext): Sprite[] {
  const random = new Random(seed);
  const origins = layout.sky.clouds.map(({x, y}) => ({x: Math.sign(x) * Math.min(Math.abs(x), 52), y: y + 3})).sort((first, second) => first.x - second.x);
  const outerOrigins = origins.length > BOLT_COUNT ? [origins[0], origins[origins.length - 1]] : origins;
  return outerOrigins
    .sort((first, second) => second.y - first.y)
    .flatMap((origin, index) => traceBranch(random, origin, {bottom: STRIKE_HEIGHT, thickness: index === 0 ? 1 : 0.55, lean: -origin.x / 400}));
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
