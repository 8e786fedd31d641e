import {FULL_TURN_DEGREES, getSine} from '@veduta/painter/models/kit';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

const FIREFLY_COUNT = 44;
/** Of a firefly's glow, in view units. */
const GLOW_DIAMETER = 4.4;

/** `opacity` is a firefly's brightness. */
export function listFireflies({seed}: SceneContext, phase: number): Sprite[] {
  return listParticles({name: 'fireflies', seed, count: FIREFLY_COUNT, cyclesPerLoop: 2}, phase, (random, age) => ({
    x: random.nextBetween(-64, 64) + 1.5 * getSine(FULL_TURN_DEGREES * (age + random.nextFloat())),
    y: random.nextBetween(-30, 48) + 4 * age,
    width: GLOW_DIAMETER,
    height: GLOW_DIAMETER,
    opacity: getFadeOpacity(age, 0.4),
  }));
}
