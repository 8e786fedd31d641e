import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {WARMTH_BANDS} from '@veduta/domain/weatherPhrase';
import {anyPhrase, createBrief} from '@veduta/painter/compose/testing/briefs';
import {getWeather} from '@veduta/painter/compose/weather';
import {getLighting, getLuminance} from '@veduta/painter/page/light/lighting';

const CLEAR_NIGHT = {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'night'};

function getLight(phrase) {
  return getLighting(phrase, getWeather(createBrief({phrase})));
}

describe('getLighting', () => {
  it('makes any night darker than any other time', () => {
    fc.assert(
      fc.property(anyPhrase, anyPhrase, (first, second) => {
        fc.pre(second.time !== 'night');
        return getLuminance(getLight({...first, time: 'night'}).zenithColor) < getLuminance(getLight(second).zenithColor);
      }),
    );
  });

  it('lights dawn and the golden hour from opposite sides', () => {
    fc.assert(fc.property(anyPhrase, phrase => getLight({...phrase, time: 'dawn'}).sunDirection.x * getLight({...phrase, time: 'golden'}).sunDirection.x < 0));
  });

  it.each(['clear', 'overcast'])('gives neighbouring warmth bands different backdrops on a day that is %s', sky => {
    const colors = WARMTH_BANDS.map(warmth => getLight({...CLEAR_NIGHT, time: 'day', sky, warmth}).floorColor);
    const distances = colors.slice(1).map((color, index) => Math.hypot(color.r - colors[index].r, color.g - colors[index].g, color.b - colors[index].b));

    expect(Math.min(...distances)).toBeGreaterThan(0.1);
  });

  it('lights windows under an overcast sky', () => {
    fc.assert(fc.property(anyPhrase, phrase => getLight({...phrase, sky: 'overcast'}).lampLevel > 0));
  });
});
