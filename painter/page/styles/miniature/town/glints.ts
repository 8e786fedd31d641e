import {getSine} from '@veduta/painter/models/kit';
import {listParticles} from '@veduta/painter/page/effects/particles';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** More of a full frame sparkles, so it needs fewer. */
const GLINT_COUNTS = {plinth: 260, world: 90};

/** Returns the sprites of glint.glsl. Most fall on a matte surface and stay invisible. */
export function listGlints({seed, layout, weather, lighting}: Stage, phase: number): Sprite[] {
  if (weather.sunVisibility < 1 && lighting.darkness < 1) return [];
  return listParticles({name: 'glints', seed, count: layout.world ? GLINT_COUNTS.world : GLINT_COUNTS.plinth, cyclesPerLoop: 8}, phase, (random, age) => {
    const [x, y] = [random.nextBetween(-60, 60), random.nextBetween(-32, 70)];
    const size = random.nextBetween(2, 3.6) * getSine(180 * age);
    return {x, y, width: size, height: size, parameters: [x, y]};
  });
}
