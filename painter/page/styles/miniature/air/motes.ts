import {getSine} from '@veduta/painter/models/kit';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';

const SPECK_COUNT = 60;
const BOKEH_COUNT = 24;

/** Returns the sprites of mote.glsl: specks that rise over the town, and bokeh in the corners in front of the plinth. */
export function listMotes({seed, windSign, weather}: Stage, phase: number): Sprite[] {
  // Specks glow only in low sunlight. In the dark or the cold they would look like snow.
  const speckCount = weather.frost > 0 ? 0 : SPECK_COUNT * weather.sunVisibility;
  const specks = listParticles({name: 'specks', seed, count: speckCount, cyclesPerLoop: 1}, phase, (random, age) => {
    const size = random.nextBetween(1, 2.2);
    const x = random.nextBetween(-62, 62) + windSign * age * (3 + 30 * weather.wind) + getSine(360 * (age + random.nextFloat()));
    return {x, y: random.nextBetween(0, 48) + age * 6, width: size, height: size, opacity: getFadeOpacity(age, 0.4), parameters: [0]};
  });
  const bokeh = listParticles({name: 'bokeh', seed, count: BOKEH_COUNT, cyclesPerLoop: 1}, phase, (random, age) => {
    const size = random.nextBetween(3, 9);
    const x = random.nextBetween(-70, 70);
    return {x: x + windSign * age * 3, y: -52 + Math.abs(x - 6) * 0.42 - random.nextBetween(0, 16), width: size, height: size, opacity: getFadeOpacity(age, 0.4), parameters: [1]};
  });
  return [...specks, ...bokeh];
}
