import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {anyPhrase} from '@veduta/painter/compose/testing/briefs';
import {getWeather} from '@veduta/painter/compose/weather';

const CLEAR_NIGHT = {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'night'};

function getAmounts(phrase, {localTime = '2027-05-14T12:00:00Z', lat = 49} = {}) {
  return getWeather({phrase, localTime, place: {lat}});
}

describe('getWeather', () => {
  it('keeps every amount from 0 to 1', () => {
    fc.assert(fc.property(anyPhrase, phrase => Object.values(getAmounts(phrase)).every(amount => amount >= 0 && amount <= 1)));
  });

  it('hides the sun in any precipitation', () => {
    fc.assert(fc.property(anyPhrase, phrase => phrase.precipitation === 'none' || getAmounts(phrase).sunVisibility === 0));
  });

  it('keeps lying snow under a clear sky', () => {
    expect(getAmounts({...CLEAR_NIGHT, hasLyingSnow: true})).toMatchObject({snowCover: 1, snowfall: 0});
  });

  it('shows a full moon during the lunar eclipse of 14 March 2025', () => {
    expect(getAmounts(CLEAR_NIGHT, {localTime: '2025-03-14T06:58:00Z'}).moonPhase).toBeCloseTo(0.5, 1);
  });

  it.each([
    [49, 0.25],
    [-34, 0.75],
  ])('at latitude %i shows the first quarter as phase %f', (lat, expected) => {
    expect(getAmounts(CLEAR_NIGHT, {localTime: '2025-03-06T16:30:00Z', lat}).moonPhase).toBeCloseTo(expected, 1);
  });
});
