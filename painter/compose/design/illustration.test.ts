import {describe, expect, it} from 'vitest';

import {PRECIPITATION_KINDS, SKY_STATES} from '@veduta/domain/weatherPhrase';
import {composeAppearance} from '@veduta/painter/compose/composeAppearance';
import {createBrief} from '@veduta/painter/compose/testing/briefs';

function designTwelvePosters(phrase) {
  return Array.from({length: 12}, (_, seed) => composeAppearance(createBrief({style: 'illustration', phrase, seed})).design);
}

describe('designPoster', () => {
  it.each(SKY_STATES)('gives twelve consecutive seeds twelve different skies when it is %s', sky => {
    const skies = designTwelvePosters({sky}).map(({motif, colorway}) => JSON.stringify([motif, colorway]));

    expect(new Set(skies).size).toBe(12);
  });

  it.each(PRECIPITATION_KINDS.filter(kind => kind !== 'none'))('uses no motif that radiates from a sun in %s', precipitation => {
    const motifs = designTwelvePosters({precipitation}).map(({motif}) => motif);

    expect(motifs.filter(motif => ['rings', 'rays', 'arches'].includes(motif))).toEqual([]);
  });

  it.each(PRECIPITATION_KINDS.filter(kind => kind !== 'none'))('varies the palette in %s', precipitation => {
    const palettes = designTwelvePosters({precipitation}).map(({palette}) => JSON.stringify(palette));

    expect(new Set(palettes).size).toBeGreaterThan(1);
  });

  it('keeps the colors of the light on a clear day', () => {
    expect(designTwelvePosters({time: 'day', sky: 'clear', precipitation: 'none'}).filter(({palette}) => palette)).toEqual([]);
  });

  it('hangs icicles only on a dark title band, where they show', () => {
    expect(designTwelvePosters({warmth: 'freezing'}).every(design => design.hasDarkTitleBand)).toBe(true);
  });
});
