import {describe, expect, it} from 'vitest';

import {chooseBranchForm, hasAutumnLeaves} from '@veduta/painter/page/landscape/branches';

describe('the foreground plant', () => {
  it.each([
    ['cherry', 'spring', 'blossom'],
    ['cherry', 'summer', 'broadleaf'],
    ['birch', 'bare', 'twig'],
    ['conifer', 'bare', 'needles'],
    ['datePalm', 'autumn', 'frond'],
  ])('draws a %s with %s foliage as a %s branch', (species, foliage, expected) => {
    expect(chooseBranchForm({species, foliage})).toBe(expected);
  });

  it('changes colour in autumn only if it is deciduous', () => {
    expect(['birch', 'olive'].filter(species => hasAutumnLeaves({species, foliage: 'autumn'}))).toEqual(['birch']);
  });
});
