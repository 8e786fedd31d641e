import {describe, expect, it} from 'vitest';

import {PRECIPITATION_KINDS, SKY_STATES} from '@veduta/domain/weatherPhrase';
import {CAMERAS} from '@veduta/painter/models/scene/camera';
import {getWeather} from '@veduta/painter/page/light/weather';
import {designPoster} from '@veduta/painter/page/styles/illustration/posterDesign';

const LAYOUT = {camera: CAMERAS.poster, sky: {disc: {x: -36, y: 60}}};

function designTwelvePosters(phraseChanges) {
  const phrase = {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day', ...phraseChanges};
  return Array.from({length: 12}, (_, seed) => {
    const brief = {place: {id: '1', lat: 48}, localTime: '2027-05-14T13:50:00+02:00', phrase, seed};
    return designPoster({brief, layout: LAYOUT, weather: getWeather(brief), seed});
  });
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

  it('never puts the rising sun on the left', () => {
    expect(designTwelvePosters({time: 'dawn'}).filter(({disc}) => disc.x < 0)).toEqual([]);
  });

  it('hangs icicles only on a dark title band, where they show', () => {
    expect(designTwelvePosters({warmth: 'freezing'}).every(design => design.hasDarkTitleBand)).toBe(true);
  });
});
