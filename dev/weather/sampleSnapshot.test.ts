import fc from 'fast-check';
import {expect, test} from 'vitest';

import {buildSampleSnapshot} from '@veduta/dev/weather/sampleSnapshot';
import {CONDITION_PRESETS, DEFAULT_WEATHER_CONTROLS} from '@veduta/dev/weather/weatherControls';
import {getForecast} from '@veduta/domain/weather/forecast';
import {getOutlook} from '@veduta/domain/weather/outlook';
import {isWetHour, isWetMinute} from '@veduta/domain/weather/precipitation';
import {weatherSnapshotSchema} from '@veduta/domain/weather/snapshot';
import {summarizeNextHours} from '@veduta/domain/weather/summary';
import {findHourAt, listDayPoints} from '@veduta/domain/weather/timeSeries';
import {TIMES_OF_DAY} from '@veduta/domain/weatherPhrase';

const PARIS = {id: '1', lat: 48.85, lon: 2.35, timezone: 'Europe/Paris'};
const SYDNEY = {id: '2', lat: -33.87, lon: 151.21, timezone: 'Australia/Sydney'};
const TROMSO = {id: '3', lat: 69.65, lon: 18.96, timezone: 'Europe/Oslo'};
const KATHMANDU = {id: '4', lat: 27.7, lon: 85.32, timezone: 'Asia/Kathmandu'};

const anyPlace = fc.constantFrom(PARIS, SYDNEY, TROMSO, KATHMANDU);
const anyDate = fc.date({min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true});

function getSampleForecast(place, controls, time = '2027-01-09T12:00:00Z') {
  const now = new Date(time);
  return getForecast(weatherSnapshotSchema.parse(buildSampleSnapshot(place, {...DEFAULT_WEATHER_CONTROLS, ...controls}, now)), now);
}

test('any place, date and condition give a complete snapshot', () => {
  fc.assert(
    fc.property(anyPlace, anyDate, fc.constantFrom('auto', ...CONDITION_PRESETS), (place, now, condition) => {
      const {minutes, hourly, daily} = getSampleForecast(place, {condition}, now);
      expect([minutes.length, daily.length, hourly.at(-1).time.slice(0, 10)]).toEqual([60, 10, daily[9].time.slice(0, 10)]);
    }),
    {numRuns: 40},
  );
});

test('a forced time of day reaches the weather phrase', () => {
  fc.assert(
    fc.property(anyPlace, anyDate, fc.constantFrom(...TIMES_OF_DAY), (place, now, timeOfDay) => {
      expect(getSampleForecast(place, {timeOfDay}, now).phrase.time).toBe(timeOfDay);
    }),
    {numRuns: 40},
  );
});

test.each(['drizzle', 'rain', 'downpour', 'thunderstorm', 'sleet', 'snow'])('forced %s reaches the weather phrase', condition => {
  expect(getSampleForecast(SYDNEY, {condition}).phrase.precipitation).toBe(condition);
});

test.each([
  ['rain', {kind: 'stopping', minuteCount: 40}],
  ['rainSoon', {kind: 'starting', minuteCount: 20}],
])('the %s preset has a shower in its minutes', (condition, expected) => {
  expect(getOutlook(getSampleForecast(PARIS, {condition}))).toMatchObject(expected);
});

test('January is winter in Paris and summer in Sydney', () => {
  expect(getSampleForecast(PARIS, {}).today.high).toBeLessThan(12);
  expect(getSampleForecast(SYDNEY, {}).today.high).toBeGreaterThan(22);
});

test('Tromsø has polar night in December', () => {
  expect(getSampleForecast(TROMSO, {}, '2026-12-21T11:00:00Z')).toMatchObject({sunrise: null, sunset: null, phrase: {time: 'night'}});
});

test("a day's amount is the sum of its hours", () => {
  const {daily, hourly} = getSampleForecast(PARIS, {condition: 'rain'});
  const sums = daily.map(day => listDayPoints(hourly, day).reduce((sum, hour) => sum + hour.precipAmount, 0));
  expect(daily.map(day => day.precipAmount)).toEqual(sums);
});

test('a wet minute lies in a wet hour', () => {
  fc.assert(
    fc.property(anyPlace, anyDate, fc.constantFrom('auto', ...CONDITION_PRESETS), (place, now, condition) => {
      const {minutes, hourly} = getSampleForecast(place, {condition}, now);
      expect(minutes.filter(minute => isWetMinute(minute) && !isWetHour(findHourAt(hourly, new Date(minute.time))))).toEqual([]);
    }),
    {numRuns: 20},
  );
});

test('the hours of the rain preset stop with its minutes', () => {
  expect(summarizeNextHours(getSampleForecast(PARIS, {condition: 'rain'})).precipitation.end).toBe('2027-01-09T14:00:00+01:00');
});

test('the future alert follows a less severe one that is in force', () => {
  const {alerts} = getSampleForecast(PARIS, {alertSeverities: ['minor'], hasFutureAlert: true});
  expect(alerts.map(alert => alert.title)).toEqual(['Wind advisory', 'Storm warning']);
});
