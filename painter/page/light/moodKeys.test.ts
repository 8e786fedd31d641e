import fc from 'fast-check';
import {it} from 'vitest';

import {chooseMood} from '@veduta/painter/compose/sky/mood';
import {anyPhrase, createBrief} from '@veduta/painter/compose/testing/briefs';
import {getWeather} from '@veduta/painter/compose/weather';
import {getLighting, getLuminance} from '@veduta/painter/page/light/lighting';

function getMoodLight(phrase) {
  return getLighting({...phrase, mood: chooseMood(phrase)}, getWeather(createBrief({phrase})));
}

it('gives no weather a gray zenith', () => {
  fc.assert(fc.property(anyPhrase, phrase => getMoodLight(phrase).skyGradient[3].b > 2 * getMoodLight(phrase).skyGradient[3].r));
});

it('makes the horizon brighter than the zenith in any weather', () => {
  fc.assert(fc.property(anyPhrase, phrase => getLuminance(getMoodLight(phrase).skyGradient[0]) > 2 * getLuminance(getMoodLight(phrase).skyGradient[3])));
});

it('lights the lamps in rain', () => {
  fc.assert(fc.property(anyPhrase, phrase => getMoodLight({...phrase, precipitation: 'rain'}).lampLevel > 0.5));
});
