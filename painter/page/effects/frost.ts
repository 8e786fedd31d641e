import {getSine} from '@veduta/painter/models/kit';
import {listParticles} from '@veduta/painter/page/effects/particles';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

const SPARKLE_COUNT = 26;
/** In view units. Without a sun the sparkles stay low, where they cannot be taken for stars. */
const FIELD = {halfWidth: 66, bottom: -20, sunlitTop: 88, sunlessTop: 26};
export const MAX_SPARKLE_SIZE = 5.5;

/** Ice crystals that glitter in the air. Each grows from nothing and shrinks again. */
export function listFrostSparkles({weather, seed}: SceneContext, phase: number): Sprite[] {
  const top = weather.sunVisibility > 0 ? FIELD.sunlitTop : FIELD.sunlessTop;
  return listParticles({name: 'frost', seed, count: SPARKLE_COUNT, cyclesPerLoop: 3}, phase, (random, age) => {
    const size = random.nextBetween(2, MAX_SPARKLE_SIZE) * getSine(180 * age);
    return {x: random.nextBetween(-FIELD.halfWidth, FIELD.halfWidth), y: random.nextBetween(FIELD.bottom, top), width: size, height: size};
  });
}
