import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {CONDITION_CODES} from '@veduta/domain/weather/conditionCodes';
import {derivePhrase} from '@veduta/domain/weather/derivePhrase';
import {buildDay, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';
import {weatherPhraseSchema} from '@veduta/domain/weatherPhrase';

function getPhrase(overrides, now = '2027-04-14T14:05:00+02:00') {
  const snapshot = buildSnapshot(overrides);
  return derivePhrase(snapshot, snapshot.daily, new Date(now));
}

test.each([
  [-0.01, 'freezing'],
  [0, 'cold'],
  [9.99, 'cold'],
  [10, 'mild'],
  [20, 'warm'],
  [30, 'hot'],
])('%d °C is %s', (temp, expected) => {
  expect(getPhrase({temp}).warmth).toBe(expected);
});

test.each([
  ['Clear', 0.29, 'clear'],
  ['Clear', 0.3, 'partlyCloudy'],
  ['Cloudy', 0.69, 'partlyCloudy'],
  ['Cloudy', 0.7, 'overcast'],
  ['Foggy', 0, 'fog'],
  ['Fog', 1, 'fog'],
  ['Smoky', 1, 'haze'],
  ['SomethingNew', 0.9, 'overcast'],
])('%s with a cloud cover of %d is a %s sky', (conditionCode, cloudCover, expected) => {
  expect(getPhrase({conditionCode, cloudCover}).sky).toBe(expected);
});

test.each([
  ['Rain', 0.1, 12, 'none'],
  ['Rain', 0.11, 12, 'rain'],
  ['Thunderstorms', 3, 25, 'thunderstorm'],
  ['FreezingRain', 1, -1, 'sleet'],
  ['Snow', 1.2, 1, 'snow'],
  ['Flurries', 0, -3, 'snow'],
  ['Cloudy', 1, 0, 'snow'],
  ['Cloudy', 0.49, 12, 'drizzle'],
  ['Cloudy', 0.5, 12, 'rain'],
  ['Cloudy', 7.6, 12, 'downpour'],
])('%s with %d mm/h at %d °C is %s', (conditionCode, precipIntensity, temp, expected) => {
  expect(getPhrase({conditionCode, precipIntensity, temp}).precipitation).toBe(expected);
});

test.each([
  [19.9, 'calm'],
  [20, 'breezy'],
  [50, 'gale'],
])('a wind of %d km/h is %s', (windSpeed, expected) => {
  expect(getPhrase({windSpeed}).wind).toBe(expected);
});

describe('time of day', () => {
  test.each([
    ['06:14:59', 'night'],
    ['06:15:00', 'dawn'],
    ['07:45:00', 'dawn'],
    ['07:45:01', 'day'],
    ['19:15:00', 'golden'],
    ['20:45:00', 'golden'],
    ['20:45:01', 'night'],
  ])('%s is %s when the sun is up from 07:00 to 20:00', (time, expected) => {
    expect(getPhrase({}, `2027-04-14T${time}+02:00`).time).toBe(expected);
  });

  test.each([
    ['2027-06-21', true, 'day'],
    ['2027-12-21', false, 'night'],
  ])('follows isDaylight on %s, a polar date without sun times', (date, isDaylight, expected) => {
    const daily = [buildDay(`${date}T00:00:00+01:00`, {sunrise: null, sunset: null})];
    expect(getPhrase({daily, isDaylight}, `${date}T12:00:00+01:00`).time).toBe(expected);
  });

  test("is golden hour just after midnight when the previous day's sun sets late", () => {
    const daily = [buildDay('2027-06-20T00:00:00Z', {sunset: '2027-06-20T23:55:00Z'}), buildDay('2027-06-21T00:00:00Z', {sunrise: '2027-06-21T02:55:00Z'})];
    expect(getPhrase({daily}, '2027-06-21T00:20:00Z').time).toBe('golden');
  });
});

test('any code and readings give a valid phrase', () => {
  const reading = fc.double({min: -100, max: 400, noNaN: true});
  const conditionCode = fc.oneof(fc.constantFrom(...CONDITION_CODES, 'constructor', '__proto__'), fc.string());
  fc.assert(
    fc.property(fc.record({conditionCode, temp: reading, precipIntensity: reading, windSpeed: reading}), conditions => {
      expect(weatherPhraseSchema.safeParse(getPhrase(conditions)).success).toBe(true);
    }),
  );
});
