import {afterAll, beforeEach, describe, expect, test} from 'vitest';

import {getForecast} from '@veduta/domain/weather/forecast';
import {getOutlook} from '@veduta/domain/weather/outlook';
import {createTestClock} from '@veduta/server/testing/testClock';
import {startFakeWeatherKit} from '@veduta/server/weather/testing/fakeWeatherKit';
import {buildWeatherKitAlert, buildWeatherKitHours, buildWeatherKitResponse} from '@veduta/server/weather/testing/weatherKitResponse';
import {createWeatherKitProvider} from '@veduta/server/weather/weatherKit/provider';

const TOKYO_QUERY = {coordinates: {lat: 35.69, lon: 139.69}, place: {id: '1850147', lat: 35.6895, lon: 139.6917, country: 'JP', timezone: 'Asia/Tokyo'}, language: 'es'};

const clock = createTestClock();
const weatherKit = await startFakeWeatherKit(clock);
let provider;

beforeEach(() => {
  weatherKit.reset();
  clock.setTime('2027-04-14T10:00:00Z');
  provider = createWeatherKitProvider(weatherKit.settings, clock, {weatherMs: 60_000, optionalCallMs: 60_000});
});
afterAll(() => weatherKit.stop());

function fetchSnapshot(query = TOKYO_QUERY) {
  return provider.fetchSnapshot(query, (_endpoint, sendCall) => sendCall());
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

  test('to the other endpoints are not repeated with every snapshot', async () => {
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

describe('one bad entry', () => {
  function replaceHour(overrides) {
    const {hours} = buildWeatherKitResponse(clock.now()).forecastHourly;
    weatherKit.state.datasets = {forecastHourly: {hours: hours.with(5, {...hours[5], ...overrides})}};
  }

  test('without uvIndex costs only that value', async () => {
    replaceHour({uvIndex: undefined});
    expect((await fetchSnapshot()).hourly[5]).toMatchObject({uvIndex: null, temp: 14.2});
  });

  test.each([null, 1e308])('with the temperature %s costs only that hour', async temperature => {
    replaceHour({temperature});
    expect((await fetchSnapshot()).hourly).toHaveLength(47);
  });

  test('among the alerts costs only that alert', async () => {
    weatherKit.state.datasets = {weatherAlerts: {alerts: [{id: 7}, buildWeatherKitAlert()]}};
    expect(await fetchSnapshot()).toMatchObject({alerts: [{title: 'Flood Watch'}], alertsStatus: 'failed'});
  });
});

test('loads at most five alert texts', async () => {
  weatherKit.state.datasets = {weatherAlerts: {alerts: Array.from({length: 300}, (_, index) => buildWeatherKitAlert({id: String(index)}))}};
  await fetchSnapshot();
  expect(weatherKit.listRequests('alert')).toHaveLength(5);
});

test.each([
  ['snow', 'snow', {temperature: 1, conditionCode: 'Cloudy'}],
  ['freezingRain', 'rain', {temperature: -1, conditionCode: 'FreezingRain'}],
  ['hail', 'hail', {temperature: 20, conditionCode: 'Thunderstorms'}],
])('the outlook has the form %s for the summary %s', async (form, condition, hourOverrides) => {
  const {minutes} = buildWeatherKitResponse(clock.now()).forecastNextHour;
  const summary = [
    {startTime: minutes[0].startTime, endTime: minutes[20].startTime, condition: 'clear'},
    {startTime: minutes[20].startTime, condition},
  ];
  weatherKit.state.datasets = {forecastNextHour: {minutes, summary}, forecastHourly: {hours: buildWeatherKitHours(clock.now(), 48, hourOverrides)}};
  expect(getOutlook(getForecast(await fetchSnapshot(), clock.now()))).toEqual({kind: 'starting', form, minuteCount: 20});
});

describe('failures', () => {
  async function countCalls(attemptCount) {
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      await fetchSnapshot().catch(() => null);
    }
    return weatherKit.state.requests.length;
  }

  test('with Retry-After stop all calls for that long', async () => {
    weatherKit.state.failures.weather = reply => reply.code(429).header('retry-after', 600).send();
    const callCounts = [await countCalls(100)];
    clock.advanceSeconds(600);
    expect([...callCounts, await countCalls(100)]).toEqual([1, 2]);
  });

  test('open the circuit after five calls', async () => {
    weatherKit.state.failures.weather = reply => reply.code(500).send();
    expect(await countCalls(100)).toBe(5);
  });

  test.each([
    ['404', reply => reply.code(404).send()],
    ['reset', reply => reply.hijack().raw.socket.resetAndDestroy()],
  ])('exclude one stray %s', async (_name, sendFailure) => {
    weatherKit.state.failures.weather = reply => {
      delete weatherKit.state.failures.weather;
      sendFailure(reply);
    };
    expect((await fetchSnapshot()).temp).toBe(14.2);
  });

  test.each([
    ['alert', {alerts: [{title: 'Flood Watch', description: null, hasDescriptionFailed: true}]}],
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
    provider = createWeatherKitProvider(weatherKit.settings, clock, {weatherMs: 200, optionalCallMs: 200});
    await expect(fetchSnapshot()).rejects.toThrow('WeatherKit did not respond within 200 ms.');
  });
});
