import {addMinutes} from 'date-fns';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {getForecast, getSceneWeather} from '@veduta/domain/weather/forecast';
import {buildAlert, buildDay, buildHour, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

function ageByMinutes(snapshot, minuteCount) {
  return getForecast(snapshot, addMinutes(snapshot.fetchedAt, minuteCount));
}

test('drops the minutes and hours that have passed', () => {
  const forecast = ageByMinutes(buildSnapshot(), 56);
  expect(forecast.minutes).toHaveLength(4);
  expect(forecast.hourly[0].time).toBe('2027-04-14T15:00:00+02:00');
});

test('takes today from the third day of a snapshot that is two days old', () => {
  const snapshot = buildSnapshot({fetchedAt: '2022-11-18T09:34:00-07:00'});
  snapshot.daily[2] = {...snapshot.daily[2], high: 20, low: -6};
  const forecast = getForecast(snapshot, new Date('2022-11-20T16:00:00Z'));
  expect(forecast).toMatchObject({today: {high: 20, low: -6}, sunrise: '2022-11-20T07:00:00-07:00', minutes: [], minutesStatus: 'failed'});
});

test('has no today once every day has passed', () => {
  expect(ageByMinutes(buildSnapshot(), 11 * 24 * 60)).toMatchObject({today: null, sunrise: null, daily: [], conditionsSource: 'outdated'});
});

test('replaces an hour-old observation with the hourly forecast', () => {
  const snapshot = buildSnapshot({temp: 18, hourly: [buildHour('2027-04-14T15:00:00+02:00', {temp: 21})]});
  expect(ageByMinutes(snapshot, 59)).toMatchObject({temp: 18, conditionsSource: 'observation'});
  expect(ageByMinutes(snapshot, 60)).toMatchObject({temp: 21, conditionsSource: 'hourly', phrase: {warmth: 'warm'}});
});

test('finds the current hour in a zone with a 45-minute offset', () => {
  const {hourly} = getForecast(buildSnapshot({fetchedAt: '2027-04-14T23:50:00+05:45'}), new Date('2027-04-14T19:20:00Z'));
  expect(hourly.slice(0, 2).map(hour => hour.time)).toEqual(['2027-04-15T00:45:00+05:45', '2027-04-15T01:45:00+05:45']);
});

test('keeps a 25-hour day as today until its own midnight', () => {
  const daily = [buildDay('2023-10-28T00:00:00+02:00'), buildDay('2023-10-29T00:00:00+02:00', {endTime: '2023-10-30T00:00:00+01:00'}), buildDay('2023-10-30T00:00:00+01:00')];
  const forecast = getForecast(buildSnapshot({fetchedAt: '2023-10-28T09:00:00+02:00', daily, hourly: []}), new Date('2023-10-29T22:30:00Z'));
  expect(forecast).toMatchObject({today: daily[1], localTime: '2023-10-29T23:30:00+01:00'});
});

test('localTime is the same instant as now, at any age', () => {
  const snapshot = buildSnapshot({fetchedAt: '2027-04-14T14:05:00-03:30'});
  fc.assert(
    fc.property(fc.integer({min: -600, max: 30_000}), minuteCount => {
      expect(new Date(ageByMinutes(snapshot, minuteCount).localTime)).toEqual(addMinutes(snapshot.fetchedAt, minuteCount));
    }),
  );
});

test('calls a two-day-old snapshot outdated although it has hours left', () => {
  const snapshot = buildSnapshot({hourly: [buildHour('2027-04-16T14:00:00+02:00')]});
  expect(ageByMinutes(snapshot, 48 * 60).conditionsSource).toBe('outdated');
});

describe('today', () => {
  const rainyDay = buildDay('2027-04-14T00:00:00+02:00', {conditionCode: 'Rain', precipChance: 0.9, precipAmount: 8});

  test('is dry once every remaining hour is', () => {
    const {today} = ageByMinutes(buildSnapshot({fetchedAt: '2027-04-14T19:30:00+02:00', daily: [rainyDay]}), 0);
    expect(today).toMatchObject({conditionCode: 'MostlyClear', precipChance: 0, precipAmount: 0});
  });

  test('has a range that includes the current temperature at any age', () => {
    const property = fc.property(fc.integer({min: -30, max: 45}), fc.nat(47 * 60), (observedTemp, minuteCount) => {
      const {temp, today} = ageByMinutes(buildSnapshot({temp: observedTemp}), minuteCount);
      return today.low <= temp && temp <= today.high;
    });
    fc.assert(property);
  });
});

test.each([
  [-3, true],
  [6, undefined],
])('after snowfall and five hours at %d °C, hasLyingSnow is %s', (temp, expected) => {
  const hourly = buildSnapshot().hourly.map((hour, index) => (index < 2 ? {...hour, temp: -1, snowfallAmount: 15} : {...hour, temp}));
  expect(ageByMinutes(buildSnapshot({hourly}), 7 * 60).phrase.hasLyingSnow).toBe(expected);
});

describe('alerts', () => {
  test('that are in force precede a more severe one that starts later', () => {
    const alerts = [buildAlert({id: 'later', severity: 'extreme', onset: '2027-04-15T20:00:00+02:00'}), buildAlert({id: 'inForce'})];
    expect(ageByMinutes(buildSnapshot({alerts}), 0).alerts.map(alert => alert.id)).toEqual(['inForce', 'later']);
  });

  test('expire', () => {
    const snapshot = buildSnapshot({alerts: [buildAlert({expires: '2027-04-14T14:10:00+02:00'})]});
    expect(ageByMinutes(snapshot, 4).alerts).toHaveLength(1);
    expect(ageByMinutes(snapshot, 5).alerts).toEqual([]);
  });

  test('are ordered by severity', () => {
    const alerts = ['minor', 'extreme', 'moderate'].map(severity => buildAlert({severity}));
    expect(ageByMinutes(buildSnapshot({alerts}), 0).alerts.map(alert => alert.severity)).toEqual(['extreme', 'moderate', 'minor']);
  });

  test('are not an all-clear once the snapshot is stale', () => {
    expect(ageByMinutes(buildSnapshot(), 15).alertsStatus).toBe('available');
    expect(ageByMinutes(buildSnapshot(), 16).alertsStatus).toBe('failed');
  });
});

describe('getSceneWeather', () => {
  test('takes the time of day from now, not from the fetch', () => {
    const forecast = ageByMinutes(buildSnapshot({fetchedAt: '2027-04-14T19:05:00+02:00'}), 10);
    expect(getSceneWeather(forecast)).toMatchObject({temp: 18, conditionCode: 'MostlyClear', phrase: {time: 'golden'}});
  });

  test('returns null for a snapshot that is an hour old', () => {
    expect(getSceneWeather(ageByMinutes(buildSnapshot(), 60))).toBeNull();
  });
});
