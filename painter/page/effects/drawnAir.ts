import {getSine, interpolate, type Point2, Random, sampleRange, smoothStep} from '@veduta/painter/models/kit';
import {listFireflies} from '@veduta/painter/page/effects/fireflies';
import {listStrokeSegments} from '@veduta/painter/page/effects/strokes';
import {listBlownLeaves} from '@veduta/painter/page/effects/wind';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** In view units, for a sun or moon on the left. They run out of the frame's side. A breeze has only the first. */
const GUSTS = [
  {x: 42, y: 99, length: 88},
  {x: 52, y: 80, length: 76},
];
/** The lines of one gust. `x` and `length` are fractions of its length. */
const GUST_LINES = [
  {x: 0, y: 0, length: 1},
  {x: 0.12, y: -3.4, length: 0.6},
];
const LINE_POINT_COUNT = 48;
const SWELL = {height: 2.4, degreesPerUnit: 3.6};
/** A gust rises by this much per unit downwind. */
const GUST_SLOPE = 0.12;
const MAX_LEAF_COUNT = 44;
/** Leaves and fireflies fade out between these distances from the centre line, where the subject stands. */
const CLEARING = {inner: 20, outer: 40};
const FIREFLIES = {count: 20, level: -18, heightFactor: 0.3};

/** Returns the paths of long, open sweeps that ripple downwind, high on the side away from the sun or moon. */
export function listWindPaths({weather, layout, windSign, seed}: SceneContext, phase: number, pointCount = LINE_POINT_COUNT): Point2[][] {
  const random = new Random(seed);
  const side = layout.sky.disc.x > 0 ? -1 : 1;
  return GUSTS.slice(0, weather.gale ? GUSTS.length : 1).flatMap(gust => {
    const swellAngle = 360 * (random.nextFloat() - phase * (weather.gale ? 4 : 2));
    return GUST_LINES.map(line =>
      sampleRange(pointCount, (along): Point2 => {
        const run = (line.x + (along - 0.5) * line.length) * gust.length;
        return [side * gust.x + windSign * run, gust.y + line.y + GUST_SLOPE * run + SWELL.height * getSine(run * SWELL.degreesPerUnit + swellAngle)];
      }),
    );
  });
}

/** Returns the wind's paths as strokes that taper to both ends. */
export function listWindRibbons(context: SceneContext, phase: number, thickness: number): Sprite[] {
  return listWindPaths(context, phase).flatMap(points => listStrokeSegments(points, fraction => thickness * getSine(180 * fraction)));
}

function fadeNearSubject({opacity = 1, ...sprite}: Sprite): Sprite {
  return {...sprite, opacity: opacity * smoothStep(CLEARING.inner, CLEARING.outer, Math.abs(sprite.x))};
}

/** Returns the few blown leaves that a drawn picture has room for, at its sides. */
export function listSideLeaves(context: SceneContext, phase: number): Sprite[] {
  const count = MAX_LEAF_COUNT * interpolate(0.35, 1, context.weather.gale);
  return listBlownLeaves(context, phase).slice(0, count).map(fadeNearSubject);
}

/** Returns the few fireflies that a drawn picture has room for, low at its sides. */
export function listSideFireflies(context: SceneContext, phase: number): Sprite[] {
  const fireflies = listFireflies(context, phase).slice(0, FIREFLIES.count);
  return fireflies.map(firefly => fadeNearSubject({...firefly, y: FIREFLIES.level + firefly.y * FIREFLIES.heightFactor}));
}
