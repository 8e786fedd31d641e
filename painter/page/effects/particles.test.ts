import fc from 'fast-check';
import {expect, it} from 'vitest';

import {listParticles} from '@veduta/painter/page/effects/particles';

function listPositions(emitter, phase) {
  return listParticles(emitter, phase, (random, age) => ({x: random.nextFloat(), y: Number(age.toFixed(9)), width: 1, height: 1}));
}

it('ends a loop as it began', () => {
  fc.assert(
    fc.property(fc.record({name: fc.string(), seed: fc.nat(), count: fc.nat(50), cyclesPerLoop: fc.integer({min: 1, max: 20})}), emitter => {
      expect(listPositions(emitter, 1)).toEqual(listPositions(emitter, 0));
    }),
  );
});

it('gives a particle new random numbers in each life', () => {
  const emitter = {name: 'rain', seed: 1, count: 1, cyclesPerLoop: 2};

  expect(listPositions(emitter, 0.5)[0].x).not.toBe(listPositions(emitter, 0)[0].x);
});
