import {getSine} from '@veduta/painter/models/kit';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';

const SPECK_COUNT = 60;

/** Returns the sprites of mote.glsl: specks that rise over the town. */
export function listMotes({seed, windSign, weather}: Stage, phase: number): Sprite[] {
  // Specks glow only in low sunlight. In the dark or the cold they would look like snow.
  const speckCount = weather.frost > 0 ? 0 : SPECK_COUNT * weather.sunVisibility;
  return listParticles({name: 'specks', seed, count: speckCount, cyclesPerLoop: 1}, phase, (random, age) => {
    const size = random.nextBetween(1, 2.2);
    const x = random.nextBetween(-62, 62) + windSign * age * (3 + 30 * weather.wind) + getSine(360 * (age + random.nextFloat()));
    return {x, y: random.nextBetween(0, 48) + age * 6, width: size, height: size, opacity: getFadeOpacity(age, 0.4)};
  });
}
