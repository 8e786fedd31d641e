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
    ['no end for a two-minute pause', index => index < 10 || index > 11, {kind: 'continuing'}],
  ])('reports %s', (_name, isWet, expected) => {
    expect(getOutlookAfter(0, {minutes: addRain(minutes, isWet)})).toEqual({form: 'rain', ...expected});
  });

  test('counts from now, not from the fetch', () => {
    expect(getOutlookAfter(20, {minutes: addRain(minutes, index => index >= 30)})).toMatchObject({kind: 'starting', minuteCount: 10});
  });

  test('ignores an intensity with a low chance', () => {
    expect(getOutlookAfter(0, {minutes: addRain(minutes, () => true, {precipChance: 0.15, precipIntensity: 0.3})}).kind).toBe('dry');
  });

  test('calls it snow below freezing', () => {
    expect(getOutlookAfter(0, {temp: -4, minutes: addRain(minutes, index => index > 10)}).form).toBe('snow');
  });

  test('does not promise a dry hour from half an hour of data', () => {
    expect(getOutlookAfter(30)).toEqual({kind: 'unknown'});
  });

  test('is unknown when the dataset failed', () => {
    expect(getOutlookAfter(0, {minutes: [], minutesStatus: 'failed'})).toEqual({kind: 'unknown'});
  });
});

describe('in a region without minute data', () => {
  const region = {minutes: [], minutesStatus: 'unsupported'};

  test.each([
    ['twelve dry hours', index => index > 12, {kind: 'dryForHours'}],
    ['twelve wet hours', () => true, {kind: 'continuingForHours'}],
    ['the first wet hour', index => index >= 3, {kind: 'startingAtHour', time: '2027-04-14T17:00:00+02:00'}],
    ['the first dry hour', index => index < 2, {kind: 'stoppingAtHour', time: '2027-04-14T16:00:00+02:00'}],
  ])('reports %s', (_name, isWet, expected) => {
    expect(getOutlookAfter(0, {...region, hourly: addRain(hourly, isWet)})).toEqual({form: 'rain', ...expected});
  });

  test('is not dry while rain is observed', () => {
    expect(getOutlookAfter(0, {...region, conditionCode: 'Rain', precipIntensity: 1}).kind).toBe('stoppingAtHour');
  });

  test('is unknown for a snapshot that is an hour old', () => {
    expect(getOutlookAfter(60, region)).toEqual({kind: 'unknown'});
  });
});
