import fc from 'fast-check';
import {expect, it} from 'vitest';

import {hashSeed, Random, sampleRange} from '@veduta/painter/models/kit';

it('hashes text as FNV-1a does', () => {
  expect(hashSeed('foobar')).toBe(0xbf9cf968);
});

it('keeps the sequence that stored layouts depend on', () => {
  const random = new Random(1);
  expect(sampleRange(3, () => random.nextSeed())).toMatchInlineSnapshot(`
    [
      1580013426,
      350525680,
      3524174333,
    ]
  `);
});

it('reaches both ends of an integer range and nothing beyond', () => {
  const random = new Random(1);
  expect(new Set(sampleRange(100, () => random.nextInteger(-1, 1)))).toEqual(new Set([-1, 0, 1]));
});

it('shuffles without losing an item', () => {
  fc.assert(
    fc.property(fc.integer(), fc.array(fc.integer()), (seed, items) => {
      expect(new Random(seed).shuffleItems(items).toSorted()).toEqual(items.toSorted());
    }),
  );
});
