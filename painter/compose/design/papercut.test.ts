import fc from 'fast-check';
import {describe, it} from 'vitest';

import {composeAppearance} from '@veduta/painter/compose/composeAppearance';
import {anyPhrase, createBrief} from '@veduta/painter/compose/testing/briefs';

function chooseMotif(seed, phrase) {
  return composeAppearance(createBrief({style: 'papercut', phrase, seed})).design.motif;
}

describe("Papercut's motif", () => {
  it('changes from each seed to the next', () => {
    fc.assert(fc.property(fc.nat(), anyPhrase, (seed, phrase) => chooseMotif(seed, phrase) !== chooseMotif(seed + 1, phrase)));
  });

  it('has no rings around a sun that is hidden', () => {
    fc.assert(fc.property(fc.nat(), seed => !['rings', 'petals', 'starburst', 'iris'].includes(chooseMotif(seed, {sky: 'overcast'}))));
  });
});

describe("Papercut's papers", () => {
  function getChroma(color) {
    const channels = [color >> 16, (color >> 8) & 255, color & 255];
    return Math.max(...channels) - Math.min(...channels);
  }

  it('have no grey sheet in the sky, in any weather', () => {
    fc.assert(
      fc.property(fc.nat(), anyPhrase, (seed, phrase) =>
        composeAppearance(createBrief({style: 'papercut', phrase, seed})).design.papers.sky.every(color => getChroma(color) >= 24),
      ),
    );
  });
});
