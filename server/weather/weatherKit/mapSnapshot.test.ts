import {describe, expect, test} from 'vitest';

import {weatherSnapshotSchema} from '@veduta/domain/weather/snapshot';
import {FORECAST_DATASETS} from '@veduta/server/weather/testing/fakeWeatherKit';
import {buildWeatherKitAlert, buildWeatherKitDays, buildWeatherKitHours, buildWeatherKitResponse} from '@veduta/server/weather/testing/weatherKitResponse';
import {mapSnapshot} from '@veduta/server/weather/weatherKit/mapSnapshot';
import {DATASET_NAMES, weatherResponseSchema} from '@veduta/server/weather/weatherKit/responses';

const DEFAULT_NOW = '2027-04-14T10:00:00Z';
const {currentWeather, forecastNextHour} = buildWeatherKitResponse(new Date(DEFAULT_NOW));
const OUTAGE = {metadata: {temporarilyUnavailable: true}};

function mapDatasets(datasets, {now = DEFAULT_NOW, timezone = 'Europe/Paris', availableDatasets = DATASET_NAMES} = {}) {
  const response = weatherResponseSchema.parse({...buildWeatherKitResponse(new Date(now)), ...datasets});
  return weatherSnapshotSchema.parse(mapSnapshot(response, {availableDatasets, logoUrls: null}, {id: '1', timezone}, new Date(now)));
}

describe('times', () => {
  test('hours start at the current one, although the response starts the night before', () => {
    const {hourly} = mapDatasets({forecastHourly: {hours: buildWeatherKitHours('2022-11-18T05:00:00Z', 243)}}, {now: '2022-11-18T16:34:00Z', timezone: 'America/Denver'});
    expect(hourly[0].time).toBe('2022-11-18T09:00:00-07:00');
  });

  test('there are 60 minutes, although the response has more', () => {
    expect(mapDatasets({}).minutes).toHaveLength(60);
  });

  test("days and sun times are in the city's zone, where UTC is still on the previous date", () => {
    const days = buildWeatherKitDays('2023-09-08T15:00:00Z', 1, {sunrise: '2023-09-08T20:34:00Z', sunset: '2023-09-09T09:13:00Z'});
    expect(mapDatasets({forecastDaily: {days}}, {now: '2023-09-08T22:03:00Z', timezone: 'Asia/Tokyo'})).toMatchObject({
      daily: [{time: '2023-09-09T00:00:00+09:00'}],
      sunrise: '2023-09-09T05:34:00+09:00',
      sunset: '2023-09-09T18:13:00+09:00',
    });
  });

  test('no date is repeated when daylight saving time ends', () => {
    const days = ['2023-10-27T22:00:00Z', '2023-10-28T22:00:00Z', '2023-10-29T23:00:00Z'].flatMap(start => buildWeatherKitDays(start, 1));
    const {daily} = mapDatasets({forecastDaily: {days}}, {now: '2023-10-28T10:00:00Z', timezone: 'Europe/Madrid'});
    expect(daily.map(day => day.time)).toEqual(['2023-10-28T00:00:00+02:00', '2023-10-29T00:00:00+02:00', '2023-10-30T00:00:00+01:00']);
  });

  test('both hours that read 02:00 are kept when daylight saving time ends', () => {
    const {hourly} = mapDatasets({}, {now: '2023-10-29T00:10:00Z', timezone: 'Europe/Madrid'});
    expect(hourly.slice(0, 2).map(hour => hour.time)).toEqual(['2023-10-29T02:00:00+02:00', '2023-10-29T02:00:00+01:00']);
  });

  test('hours start at a quarter to in Kathmandu', () => {
    expect(mapDatasets({}, {now: '2027-04-14T19:20:00Z', timezone: 'Asia/Kathmandu'}).hourly[1].time).toBe('2027-04-15T01:45:00+05:45');
  });
});

describe('optional fields', () => {
  test('a polar day has no sun times', () => {
    const days = buildWeatherKitDays('2027-04-13T22:00:00Z', 10, {sunrise: undefined, sunset: undefined});
    expect(mapDatasets({forecastDaily: {days}})).toMatchObject({sunrise: null, sunset: null, isDaylight: true});
  });

  test('missing cloud cover comes from the current hour', () => {
    const hours = buildWeatherKitHours(DEFAULT_NOW, 1, {cloudCover: 0.85});
    expect(mapDatasets({currentWeather: {...currentWeather, cloudCover: undefined}, forecastHourly: {hours}}).cloudCover).toBe(0.85);
  });

  test('zero is not read as missing', () => {
    expect(mapDatasets({currentWeather: {...currentWeather, temperature: 0, cloudCover: 0, windDirection: 0}})).toMatchObject({temp: 0, cloudCover: 0, windDirection: 0});
  });

  test('missing daylight comes from the sun times', () => {
    const hours = buildWeatherKitHours('2027-04-14T17:00:00Z', 2, {daylight: undefined, uvIndex: 0});
    expect(mapDatasets({forecastHourly: {hours}}).hourly.map(hour => hour.isDaylight)).toEqual([true, false]);
  });

  test("an hour's missing intensity comes from its amount", () => {
    const hours = buildWeatherKitHours(DEFAULT_NOW, 1, {precipitationIntensity: undefined, precipitationAmount: 1.5});
    expect(mapDatasets({forecastHourly: {hours}}).hourly[0].precipIntensity).toBe(1.5);
  });

  test('an alert without area, event times or link leaves the forecast intact', () => {
    const {daily, alerts} = mapDatasets({weatherAlerts: {alerts: [buildWeatherKitAlert({detailsUrl: undefined})]}});
    expect([daily.length, alerts.length]).toEqual([10, 1]);
  });
});

describe('alerts', () => {
  test.each([
    ['an unknown severity is moderate', {severity: 'unknown'}, {severity: 'moderate'}],
    ['an event that outlasts its message extends the expiry', {eventEndTime: '2027-04-15T06:00:00Z'}, {expires: '2027-04-15T08:00:00+02:00'}],
    ['a missing source is empty', {source: undefined}, {source: ''}],
    ['the onset is kept', {eventOnsetTime: '2027-04-14T16:00:00Z'}, {onset: '2027-04-14T18:00:00+02:00'}],
    ['an http link is dropped', {detailsUrl: 'http://example.com/alert'}, {detailsUrl: null}],
    ['a javascript link is dropped', {detailsUrl: 'javascript:void(0)'}, {detailsUrl: null}],
  ])('%s', (_name, overrides, expected) => {
    expect(mapDatasets({weatherAlerts: {alerts: [buildWeatherKitAlert(overrides)]}}).alerts).toMatchObject([expected]);
  });

  test.each([
    ['an entry outside the coverage', 'available', {alerts: [buildWeatherKitAlert()]}, FORECAST_DATASETS],
    ['an empty list inside the coverage', 'available', {alerts: []}, DATASET_NAMES],
    ['an empty list outside the coverage', 'unsupported', {alerts: []}, FORECAST_DATASETS],
    ['no dataset outside the coverage', 'unsupported', undefined, FORECAST_DATASETS],
    ['no dataset inside the coverage', 'available', undefined, DATASET_NAMES],
    ['an empty list with unknown coverage', 'failed', {alerts: []}, null],
    ['an outage', 'failed', {...OUTAGE, alerts: []}, DATASET_NAMES],
    ['a malformed entry', 'failed', {alerts: [{id: 7}]}, DATASET_NAMES],
  ])('%s has the status %s', (_name, expected, weatherAlerts, availableDatasets) => {
    expect(mapDatasets({weatherAlerts}, {availableDatasets}).alertsStatus).toBe(expected);
  });
});

describe('minutes', () => {
  test.each([
    ['entries with unknown coverage', 'available', forecastNextHour, null],
    ['no dataset outside the coverage', 'unsupported', undefined, FORECAST_DATASETS],
    ['no dataset inside the coverage', 'failed', undefined, DATASET_NAMES],
    ['no dataset with unknown coverage', 'failed', undefined, null],
    ['an outage', 'failed', {...forecastNextHour, ...OUTAGE}, DATASET_NAMES],
  ])('%s: the status is %s', (_name, expected, dataset, availableDatasets) => {
    expect(mapDatasets({forecastNextHour: dataset}, {availableDatasets}).minutesStatus).toBe(expected);
  });
});
