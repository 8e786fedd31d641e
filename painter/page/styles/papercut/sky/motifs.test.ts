import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {SAFE_VIEW} from '@veduta/painter/compose/geometry/projection';
import {chooseMotif, cutSurround} from '@veduta/painter/page/styles/papercut/sky/motifs';

describe('chooseMotif', () => {
  it('changes from each seed to the next', () => {
    fc.assert(fc.property(fc.nat(), fc.boolean(), (seed, hasDisc) => chooseMotif(seed, hasDisc) !== chooseMotif(seed + 1, hasDisc)));
  });

  it('cuts no rings around a sun that is hidden', () => {
    fc.assert(fc.property(fc.nat(), seed => !['rings', 'petals', 'starburst', 'iris'].includes(chooseMotif(seed, false))));
  });
});

describe('cutSurround', () => {
  it('stays outside the safe region', () => {
    const isInside = ([x, y]) => x > SAFE_VIEW.left && x < SAFE_VIEW.right && y > SAFE_VIEW.bottom && y < SAFE_VIEW.top;

    expect([...cutSurround(0), ...cutSurround(1)].filter(isInside)).toEqual([]);
  });
});
