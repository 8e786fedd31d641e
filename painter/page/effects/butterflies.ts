import {type Color, FULL_TURN_DEGREES, getCosine, getSine, hashSeed, interpolate, Random, sampleRange} from '@veduta/painter/models/kit';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

export const BUTTERFLY_COLORS: readonly Color[] = [0xff8830, 0xf05888];

const BUTTERFLY_COUNT = 4;
const WINGBEATS_PER_LOOP = 12;

export interface Butterfly {
  x: number;
  y: number;
  /** In radians. */
  angle: number;
  color: Color;
  hasOpenWings: boolean;
}

/** Each flies a figure of eight, low at one side of the picture. */
export function listButterflies({seed}: SceneContext, phase: number): Butterfly[] {
  const random = new Random(hashSeed('butterflies', seed));
  return sampleRange(BUTTERFLY_COUNT, (height, index) => {
    const turn = FULL_TURN_DEGREES * (phase + random.nextFloat());
    const side = index % 2 === 0 ? -1 : 1;
    return {
      x: side * random.nextBetween(40, 56) + 4 * getSine(turn),
      y: interpolate(-52, -26, height) + 2 * getSine(2 * turn),
      angle: -0.5 * getCosine(turn),
      color: random.pickItem(BUTTERFLY_COLORS),
      hasOpenWings: getSine(turn * WINGBEATS_PER_LOOP) > -0.6,
    };
  });
}
