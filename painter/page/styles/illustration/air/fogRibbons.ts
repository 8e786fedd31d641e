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
  {cause: 'haze', count: 7, viewY: [78, 26], depth: [-40, -10], height: 6, opacity: 0.6},
  {cause: 'mist', count: 4, viewY: [33, 17], depth: [-62, -20], height: 8, opacity: 0.9},
  {cause: 'fog', count: 4, viewY: [76, 42], depth: [30, 10], height: 14, opacity: 0.86},
  {cause: 'fog', count: 7, viewY: [33, -22], depth: [-50, 84], height: 14, opacity: 0.86},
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
