import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {PRECIPITATION_KINDS, SKY_STATES, TIMES_OF_DAY, WARMTH_BANDS, WIND_BANDS} from '@veduta/domain/weatherPhrase';
import {getLighting, getLuminance} from '@veduta/painter/page/light/lighting';
import {getWeather} from '@veduta/painter/page/light/weather';

const CLEAR_NIGHT = {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'night'};
const phrases = fc.record({
  warmth: fc.constantFrom(...WARMTH_BANDS),
  sky: fc.constantFrom(...SKY_STATES),
  precipitation: fc.constantFrom(...PRECIPITATION_KINDS),
  wind: fc.constantFrom(...WIND_BANDS),
  time: fc.constantFrom(...TIMES_OF_DAY),
});

function getAmounts(phrase, {localTime = '2027-05-14T12:00:00Z', lat = 49} = {}) {
  return getWeather({phrase, localTime, place: {lat}});
}

function getLight(phrase) {
  return getLighting(phrase, getAmounts(phrase));
}

describe('getWeather', () => {
  it('keeps every amount from 0 to 1', () => {
    fc.assert(fc.property(phrases, phrase => Object.values(getAmounts(phrase)).every(amount => amount >= 0 && amount <= 1)));
  });

  it('hides the sun in any precipitation', () => {
    fc.assert(fc.property(phrases, phrase => phrase.precipitation === 'none' || getAmounts(phrase).sunVisibility === 0));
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

describe('getLighting', () => {
  it('makes any night darker than any other time', () => {
    fc.assert(
      fc.property(phrases, phrases, (first, second) => {
        fc.pre(second.time !== 'night');
        return getLuminance(getLight({...first, time: 'night'}).zenithColor) < getLuminance(getLight(second).zenithColor);
      }),
    );
  });

  it('lights dawn and the golden hour from opposite sides', () => {
    fc.assert(fc.property(phrases, phrase => getLight({...phrase, time: 'dawn'}).sunDirection.x * getLight({...phrase, time: 'golden'}).sunDirection.x < 0));
  });

  it.each(['clear', 'overcast'])('gives neighbouring warmth bands different backdrops on a day that is %s', sky => {
    const colors = WARMTH_BANDS.map(warmth => getLight({...CLEAR_NIGHT, time: 'day', sky, warmth}).floorColor);
    const distances = colors.slice(1).map((color, index) => Math.hypot(color.r - colors[index].r, color.g - colors[index].g, color.b - colors[index].b));

    expect(Math.min(...distances)).toBeGreaterThan(0.1);
  });

  it('lights windows under an overcast sky', () => {
    fc.assert(fc.property(phrases, phrase => getLight({...phrase, sky: 'overcast'}).lampLevel > 0));
  });
});
