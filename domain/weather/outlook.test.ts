import {addMinutes} from 'date-fns';
import {describe, expect, test} from 'vitest';

import {getForecast} from '@veduta/domain/weather/forecast';
import {getOutlook} from '@veduta/domain/weather/outlook';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const RAIN = {precipChance: 0.9, precipIntensity: 2};
const {minutes, hourly} = buildSnapshot();

function addRain(points, isWet, rain = RAIN) {
  return points.map((point, index) => (isWet(index) ? {...point, ...rain} : point));
}

function getOutlookAfter(minuteCount, overrides = {}) {
  const snapshot = buildSnapshot(overrides);
  return getOutlook(getForecast(snapshot, addMinutes(snapshot.fetchedAt, minuteCount)));
}

describe('with minute data', () => {
  test.each([
    ['a dry hour', () => false, {kind: 'dry'}],
    ['a wet hour', () => true, {kind: 'continuing'}],
    ['the start, to five minutes', index => index >= 23, {kind: 'starting', minuteCount: 25}],
    ['an imminent start, to the minute', index => index >= 2, {kind: 'starting', minuteCount: 2}],
    ['the end', index => index < 41, {kind: 'stopping', minuteCount: 40}],
    ['no end for one last dry minute', index => index < 59, {kind: 'continuing'}],
    ['no end for a two-minute pause', index => index < 10 || index > 11, {kind: 'continuing'}],
  ])('reports %s', (_name, isWet, expected) => {
    expect(getOutlookAfter(0, {minutes: addRain(minutes, isWet)})).toEqual({form: 'rain', ...expected});
  });

  test('reports when heavy rain eases', () => {
    const wetMinutes = minutes.map((minute, index) => ({...minute, ...RAIN, precipIntensity: index < 41 ? 9 : 2}));
    expect(getOutlookAfter(0, {minutes: wetMinutes})).toMatchObject({kind: 'easing', minuteCount: 40});
  });

  test('counts from now, not from the fetch', () => {
    expect(getOutlookAfter(20, {minutes: addRain(minutes, index => index >= 30)})).toMatchObject({kind: 'starting', minuteCount: 10});
  });

  test('ignores an intensity with a low chance', () => {
    expect(getOutlookAfter(0, {minutes: addRain(minutes, () => true, {precipChance: 0.15, precipIntensity: 0.3})}).kind).toBe('dry');
  });

  test('is not dry above an hour that shows rain', () => {
    expect(getOutlookAfter(0, {hourly: addRain(hourly, () => true, {conditionCode: 'Rain', precipChance: 0.38})}).kind).toBe('possible');
  });

  test('calls an unnamed form snow below freezing', () => {
    expect(getOutlookAfter(0, {hourly: hourly.map(hour => ({...hour, temp: -4})), minutes: addRain(minutes, index => index > 10)}).form).toBe('snow');
  });

  test('does not promise a dry hour from half an hour of data', () => {
    expect(getOutlookAfter(30)).toEqual({kind: 'unknown'});
  });

  test('is unknown when the dataset failed', () => {
    expect(getOutlookAfter(0, {minutes: [], minutesStatus: 'failed'})).toEqual({kind: 'unknown'});
  });
});

test('says nothing about a region without minute data', () => {
  expect(getOutlookAfter(0, {minutes: [], minutesStatus: 'unsupported'})).toEqual({kind: 'unsupported'});
});
