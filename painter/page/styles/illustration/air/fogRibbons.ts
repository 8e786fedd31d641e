import {getSine, interpolate, Random, type Range, sampleRange} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {SceneContext} from '@veduta/painter/page/stage/stage';
import type {PosterInks} from '@veduta/painter/page/styles/illustration/posterInks';

/** Ribbons from the highest and farthest to the lowest and nearest. `viewY` and `depth` are in view units. */
interface RibbonGroup {
  cause: 'fog' | 'mist' | 'haze';
  count: number;
  viewY: Range;
  depth: Range;
  height: number;
  opacity: number;
}

const RIBBON_GROUPS: RibbonGroup[] = [
  {cause: 'haze', count: 3, viewY: [56, 26], depth: [-40, -10], height: 24, opacity: 0.4},
  {cause: 'mist', count: 3, viewY: [33, 17], depth: [-52, -20], height: 16, opacity: 0.55},
  {cause: 'fog', count: 6, viewY: [62, -8], depth: [-30, 50], height: 26, opacity: 0.6},
];

/** Lighter mist shows only as a paler distance. */
const MIN_RIBBON_AMOUNT = 0.5;

/** Returns the sprites of fogRibbon.glsl. They enter from either side in turn, which leaves the middle of the town clear. */
export function listFogRibbons({weather, seed}: SceneContext, {cloudInk}: PosterInks, phase: number): Sprite[] {
  const random = new Random(seed);
  return RIBBON_GROUPS.filter(({cause}) => weather[cause] > MIN_RIBBON_AMOUNT).flatMap(({cause, count, viewY, depth, height, opacity}) =>
    sampleRange(count, (fraction, index) => ({
      x: (-1) ** (index + seed) * random.nextBetween(26, 54) + interpolate(3, 7, weather.wind) * getSine(360 * (phase + random.nextFloat())),
      y: interpolate(...viewY, fraction),
      depth: interpolate(...depth, fraction),
      width: random.nextBetween(95, 135),
      height,
      color: cloudInk,
      opacity: opacity * weather[cause],
      parameters: [random.nextFloat()],
    })),
  );
}
