import {getSine, interpolate} from '@veduta/painter/models/kit';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** As fractions of a cloud's width. */
const CLOUD_DRIFT = {calm: 0.1, gale: 0.15};

/** Long, level strokes of moving air. `parameters` are a gust's age from 0 to 1 and a random number. */
export function listGusts({weather: {wind, gale}, windSign, seed}: SceneContext, phase: number): Sprite[] {
  return listParticles({name: 'gusts', seed, count: 24 * wind ** 1.5, cyclesPerLoop: gale ? 4 : 2}, phase, (random, age) => ({
    x: random.nextBetween(-58, 58) + (age - 0.5) * 34 * windSign,
    y: random.nextBetween(2, 84),
    width: random.nextBetween(40, 64) * interpolate(0.7, 1.15, wind),
    height: 7,
    opacity: getFadeOpacity(age, 0.2),
    parameters: [age, random.nextFloat()],
  }));
}

/** Leaves or petals that tumble downwind. `parameters[0]` is a random number, for their colour. */
export function listBlownLeaves({weather: {wind}, windSign, seed}: SceneContext, phase: number): Sprite[] {
  return listParticles({name: 'leaves', seed, count: 130 * wind ** 1.5, cyclesPerLoop: 2}, phase, (random, age) => {
    const length = random.nextBetween(1.4, 2.4);
    const spin = age * random.nextBetween(1.5, 3) + random.nextFloat();
    return {
      x: random.nextBetween(-66, 66) + (age - 0.5) * 110 * wind * windSign,
      y: interpolate(-14, 62, random.nextFloat() ** 1.3) + age * 8 + getSine(240 * spin) * 1.6,
      width: length,
      height: length * (0.4 + 0.2 * getSine(720 * spin)),
      angle: spin * 2 * Math.PI,
      opacity: getFadeOpacity(age, 0.08),
      parameters: [random.nextFloat()],
    };
  });
}

/** Returns how far a cloud has moved from its position in the layout, in view units. It is 0 at phase 0. */
export function getCloudDrift({weather: {wind}, windSign}: SceneContext, cloud: Cloud, phase: number): {x: number; y: number} {
  const startAngle = cloud.seed % 90;
  const swing = (offset: number): number => getSine(360 * phase + startAngle + offset) - getSine(startAngle + offset);
  return {x: windSign * swing(0) * cloud.width * interpolate(CLOUD_DRIFT.calm, CLOUD_DRIFT.gale, wind), y: swing(90) * 0.35};
}
