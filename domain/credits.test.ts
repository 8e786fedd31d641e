import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {getCost, getShortfall, splitCost} from '@veduta/domain/credits';

describe('getCost', () => {
  it.each([
    [{kind: 'image', quality: 'standard'}, 1, 1],
    [{kind: 'image', quality: 'pro'}, 3, 1],
    [{kind: 'video', quality: 'pro'}, 5, 5],
    [{kind: 'recap'}, 8, 8],
  ])('prices %o at %i, and at %i with the Pro offer', (job, regularCost, offerCost) => {
    expect([getCost(job, false), getCost(job, true)]).toEqual([regularCost, offerCost]);
  });
});

describe('splitCost', () => {
  it('takes pack credits only after all subscription credits', () => {
    const property = fc.property(fc.record({subscription: fc.nat(10), pack: fc.nat(10)}), fc.nat(8), (balance, cost) => {
      fc.pre(getShortfall(balance, cost) === 0);
      const {subscription, pack} = splitCost(balance, cost);
      expect(subscription + pack).toBe(cost);
      expect(pack).toBeLessThanOrEqual(balance.pack);
      expect(subscription).toBe(pack > 0 ? balance.subscription : cost);
    });
    fc.assert(property);
  });
});
