import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {composeAppearance} from '@veduta/painter/compose/composeAppearance';
import {RELEASE_1_DESIGN_OPTIONS} from '@veduta/painter/compose/design/release1Options';
import {anyPhrase, createBrief} from '@veduta/painter/compose/testing/briefs';

function chooseDesign(seed, phrase) {
  return composeAppearance(createBrief({style: 'pixel', phrase, seed})).design;
}

describe("Pixel's design", () => {
  it('closes an overcast sky with a deck', () => {
    fc.assert(fc.property(fc.nat(), anyPhrase, (seed, phrase) => ['deck', 'billows'].includes(chooseDesign(seed, {...phrase, sky: 'overcast'}).cloudForm)));
  });

  it('has banks of fog in fog, even in a downpour', () => {
    expect(chooseDesign(1, {sky: 'fog', precipitation: 'downpour'}).cloudForm).toBe('fogBanks');
  });

  it('changes the clouds of a fair sky from each seed to the next', () => {
    const phrase = {sky: 'partlyCloudy', precipitation: 'none'};

    fc.assert(fc.property(fc.nat(), seed => chooseDesign(seed, phrase).cloudForm !== chooseDesign(seed + 1, phrase).cloudForm));
  });

  it('gives a scene of release 1.0 no colorway', () => {
    const {design} = composeAppearance(createBrief({style: 'pixel'}), {options: RELEASE_1_DESIGN_OPTIONS});

    expect(design).not.toHaveProperty('colorway');
  });
});
