import {afterAll, beforeEach, describe, expect, test} from 'vitest';

import {createTestClock} from '@veduta/server/testing/testClock';
import {startFakeWeatherKit} from '@veduta/server/weather/testing/fakeWeatherKit';
import {buildWeatherKitAlert} from '@veduta/server/weather/testing/weatherKitResponse';
import {createWeatherKitProvider} from '@veduta/server/weather/weatherKit/provider';

const TOKYO_QUERY = {coordinates: {lat: 35.69, lon: 139.69}, place: {id: '1850147', lat: 35.6895, lon: 139.6917, country: 'JP', timezone: 'Asia/Tokyo'}, language: 'es'};

const clock = createTestClock();
const weatherKit = await startFakeWeatherKit(clock);
let provider;

beforeEach(() => {
  weatherKit.reset();
  provider = createWeatherKitProvider(weatherKit.settings, clock, {weatherMs: 60_000, supplementMs: 60_000});
});
afterAll(() => weatherKit.stop());

function fetchSnapshot(query = TOKYO_QUERY) {
  return provider.fetchSnapshot(query, async () => {});
}

describe('requests', () => {
  test("carry the point, the language and the place's time zone", async () => {
    await fetchSnapshot();
    expect(weatherKit.listRequests('weather')).toMatchObject([{params: {language: 'es', lat: '35.69', lon: '139.69'}, query: {timezone: 'Asia/Tokyo'}}]);
  });

  test.each(['weather', 'availability'])('to the %s endpoint carry the country, which turns alerts on', async endpoint => {
    await fetchSnapshot();
    expect(weatherKit.listRequests(endpoint)).toMatchObject([{query: {country: 'JP'}}]);
  });

  test("for a place's shared availability use its center, whatever point the client sent", async () => {
    await fetchSnapshot({...TOKYO_QUERY, coordinates: {lat: 0, lon: 0}});
    expect(weatherKit.listRequests('availability')).toMatchObject([{params: {lat: '35.69', lon: '139.69'}}]);
  });

  test('for supplements are not repeated with every snapshot', async () => {
    weatherKit.state.datasets = {weatherAlerts: {alerts: [buildWeatherKitAlert()]}};
    await fetchSnapshot();
    await fetchSnapshot();
    expect(weatherKit.state.requests.map(request => request.name).sort()).toEqual(['alert', 'attribution', 'availability', 'weather', 'weather']);
  });

  test.each([
    [10, 1],
    [59, 2],
  ])('that are %d minutes apart use %d token(s)', async (minuteCount, expectedTokenCount) => {
    await fetchSnapshot();
    clock.advanceSeconds(minuteCount * 60);
    await fetchSnapshot();
    expect(new Set(weatherKit.state.requests.map(request => request.token)).size).toBe(expectedTokenCount);
  });
});

test('an alert keeps its unaltered text, agency and link', async () => {
  weatherKit.state.datasets = {weatherAlerts: {alerts: [buildWeatherKitAlert()]}};
  const {alerts} = await fetchSnapshot();
  expect(alerts).toMatchObject([
    {title: 'Flood Watch', description: weatherKit.state.alertText, source: 'National Weather Service', detailsUrl: 'https://example.com/alerts/flood-watch'},
  ]);
});

test('the attribution has the legal link and absolute logo URLs', async () => {
  const {attribution} = await fetchSnapshot();
  expect(attribution).toEqual({legalUrl: 'https://example.com/legal', logoUrls: {light: `${weatherKit.url}/marks/black.png`, dark: `${weatherKit.url}/marks/white.png`}});
});

describe('failures', () => {
  test.each([
    ['alert', {alerts: [{title: 'Flood Watch', description: null}]}],
    ['attribution', {attribution: {logoUrls: null}}],
    ['availability', {alertsStatus: 'available'}],
  ])('of the %s endpoint leave the snapshot usable', async (endpoint, expected) => {
    weatherKit.state.datasets = {weatherAlerts: {alerts: [buildWeatherKitAlert()]}};
    weatherKit.state.failures[endpoint] = reply => reply.code(500).send();
    expect(await fetchSnapshot()).toMatchObject(expected);
  });

  test.each([
    ['a spent quota', reply => reply.code(401).send({reason: 'OVER_QUOTA'}), 'HTTP 401 (OVER_QUOTA)'],
    ['an empty 404', reply => reply.code(404).send(), 'HTTP 404'],
    ['an HTML 502', reply => reply.code(502).type('text/html').send('<h1>Bad Gateway</h1>'), 'HTTP 502'],
    ['a response without current conditions', () => ({}), 'invalid response at "currentWeather"'],
  ])('such as %s are reported with their cause', async (_name, sendFailure, expectedMessage) => {
    weatherKit.state.failures.weather = sendFailure;
    await expect(fetchSnapshot()).rejects.toMatchObject({code: 'weather_unavailable', message: expect.stringContaining(expectedMessage)});
  });

  test('include a response that stalls after its first byte', async () => {
    weatherKit.state.failures.weather = reply => void reply.hijack().raw.write('{');
    provider = createWeatherKitProvider(weatherKit.settings, clock, {weatherMs: 200, supplementMs: 200});
    await expect(fetchSnapshot()).rejects.toThrow('WeatherKit did not respond within 200 ms.');
  });
});
