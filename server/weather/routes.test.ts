import {secondsInDay} from 'date-fns/constants';
import {afterAll, beforeEach, describe, expect, onTestFinished, test} from 'vitest';

import {LANGUAGES} from '@veduta/domain/language';
import {weatherSnapshotSchema} from '@veduta/domain/weather/snapshot';
import {createRateLimit} from '@veduta/server/limits/rateLimit';
import {createTestClock} from '@veduta/server/testing/testClock';
import {startTestServer} from '@veduta/server/testing/testServer';
import {FORECAST_DATASETS, startFakeWeatherKit} from '@veduta/server/weather/testing/fakeWeatherKit';
import {buildWeatherKitAlert} from '@veduta/server/weather/testing/weatherKitResponse';
import {createWeatherKitProvider} from '@veduta/server/weather/weatherKit/provider';

const PARIS = {lat: 48.86, lon: 2.35};
const LYON = {lat: 45.75, lon: 4.85};

const clock = createTestClock();
const weatherKit = await startFakeWeatherKit(clock);

async function startWeatherServer(settings = {}) {
  const weatherProvider = createWeatherKitProvider(weatherKit.settings, clock, {weatherMs: 60_000, optionalCallMs: 60_000});
  let weatherCache;
  const testServer = await startTestServer({
    settings: {ROLE: 'api', ...settings},
    services: {clock},
    apiServices: {weatherProvider},
    extendApi(_api, context) {
      weatherCache = context.weatherCache;
    },
  });
  const {client} = await testServer.createDevice();
  return {...testServer, weatherCache, getWeather: params => client.get('/weather', {params})};
}

const server = await startWeatherServer();

beforeEach(() => {
  weatherKit.reset();
  server.weatherCache.clear();
  clock.setTime('2027-04-14T10:00:00Z');
});
afterAll(() => Promise.all([server.stop(), weatherKit.stop()]));

test("responds with a snapshot in the city's zone", async () => {
  const {data} = await server.getWeather(PARIS);
  expect(weatherSnapshotSchema.parse(data)).toMatchObject({cityId: '2988507', temp: 14.2, fetchedAt: '2027-04-14T12:00:00+02:00'});
});

test('sends only rounded coordinates to WeatherKit', async () => {
  await server.getWeather({lat: 48.858844, lon: 2.294351});
  expect(weatherKit.listRequests('weather')).toMatchObject([{params: {lat: '48.86', lon: '2.29'}}]);
});

test('requires a device token', async () => {
  expect((await server.client.get('/weather', {params: PARIS})).status).toBe(401);
});

test.each([
  [{lat: 91, lon: 0}, 'invalid_request'],
  [{lat: '', lon: ''}, 'invalid_request'],
  [{...PARIS, language: 'en/1'}, 'invalid_request'],
  [{lat: -48.88, lon: -123.39}, 'place_not_found'],
])('refuses %j without calling WeatherKit', async (params, expectedCode) => {
  expect((await server.getWeather(params)).data.code).toBe(expectedCode);
  expect(weatherKit.state.requests).toEqual([]);
});

describe('cache', () => {
  test('joins concurrent requests', async () => {
    const responses = await Promise.all(Array.from({length: 20}, () => server.getWeather(PARIS)));
    expect(responses.map(response => response.status)).toEqual(Array(20).fill(200));
    expect(weatherKit.listRequests('weather')).toHaveLength(1);
  });

  test('is keyed by language', async () => {
    await server.getWeather(PARIS);
    await server.getWeather({...PARIS, language: 'fr'});
    expect(weatherKit.listRequests('weather').map(request => request.params.language)).toEqual(['en', 'fr']);
  });

  test.each([
    ['with minute data', 5, PARIS, {}],
    ['without minute data', 15, LYON, {datasets: {forecastNextHour: undefined}, availableDatasets: FORECAST_DATASETS}],
  ])('keeps a snapshot %s, and its fetchedAt, for %d minutes', async (_name, minuteCount, point, state) => {
    Object.assign(weatherKit.state, state);
    const {fetchedAt} = (await server.getWeather(point)).data;
    clock.advanceSeconds(minuteCount * 60 - 1);
    expect((await server.getWeather(point)).data.fetchedAt).toBe(fetchedAt);
    clock.advanceSeconds(2);
    expect((await server.getWeather(point)).data.fetchedAt).not.toBe(fetchedAt);
  });
});

test('serves an alert that expires in the year 9999', async () => {
  weatherKit.state.datasets = {weatherAlerts: {alerts: [buildWeatherKitAlert({expireTime: '9999-12-31T23:59:59Z'})]}};
  expect((await server.getWeather(PARIS)).data.alerts).toHaveLength(1);
});

test('replaces a snapshot that was fetched while the clock was ahead', async () => {
  clock.setTime('2027-05-24T10:00:00Z');
  await server.getWeather(PARIS);
  clock.setTime('2027-04-14T10:00:00Z');
  expect((await server.getWeather(PARIS)).data.fetchedAt).toBe('2027-04-14T12:00:00+02:00');
});

describe('a dataset that fails after a good response', () => {
  async function refreshWith(datasets) {
    weatherKit.state.datasets = {weatherAlerts: {alerts: [buildWeatherKitAlert()]}};
    await server.getWeather(PARIS);
    Object.assign(weatherKit.state, {datasets});
    clock.advanceSeconds(600);
    return (await server.getWeather(PARIS)).data;
  }

  test.each([{metadata: {temporarilyUnavailable: true}, alerts: []}, {alerts: 'malformed'}, undefined])('keeps the alerts in force, for %j', async weatherAlerts => {
    expect(await refreshWith({weatherAlerts})).toMatchObject({alerts: [{title: 'Flood Watch'}], alertsStatus: 'failed'});
  });

  test('keeps the ten days', async () => {
    expect((await refreshWith({forecastDaily: undefined})).daily).toHaveLength(10);
  });
});

describe('past 80% of the budget', () => {
  let api;
  beforeEach(async () => {
    api = await startWeatherServer({MAX_WEATHER_FETCHES_PER_DAY: 100});
    await createRateLimit(api.database, {name: 'weather fetches', limit: 100, windowSeconds: secondsInDay}).consumePoints('total', 80);
    await api.getWeather(PARIS);
    return api.stop;
  });

  test('one warning is logged', () => {
    expect(api.logLines.filter(line => line.includes('80% of MAX_WEATHER_FETCHES_PER_DAY'))).toHaveLength(1);
  });

  test.each([
    [44, 1],
    [45, 2],
  ])('a request after %d minutes makes %d weather call(s) in all', async (minuteCount, expectedCount) => {
    clock.advanceSeconds(minuteCount * 60);
    await api.getWeather(PARIS);
    expect(weatherKit.listRequests('weather')).toHaveLength(expectedCount);
  });

  test('only a foreground request causes a call', async () => {
    const responses = [await api.getWeather({...LYON, isBackground: true}), await api.getWeather(LYON)];
    expect(responses.map(({status}) => status)).toEqual([502, 200]);
  });

  test('the metrics have the usage', async () => {
    expect(await api.context.metrics.registry.metrics()).toContain('veduta_weather_budget_usage_ratio 0.83');
  });
});

describe('an outage', () => {
  beforeEach(() => {
    weatherKit.state.failures.weather = reply => reply.code(500).send({path: '/api/v1/weather/en/48.86/2.35'});
  });

  test('is a 502 that is not cached', async () => {
    expect(await server.getWeather(PARIS)).toMatchObject({status: 502, data: {code: 'weather_unavailable'}});
    weatherKit.reset();
    expect((await server.getWeather(PARIS)).status).toBe(200);
  });

  test('is answered with the last snapshot at its true age', async () => {
    const {failures} = weatherKit.state;
    weatherKit.reset();
    const {data} = await server.getWeather(PARIS);
    Object.assign(weatherKit.state, {failures});
    clock.advanceSeconds(3600);
    expect((await server.getWeather(PARIS)).data).toEqual(data);
  });

  test('is logged without the coordinates', async () => {
    await server.getWeather(PARIS);
    expect(server.logLines.join()).toContain('HTTP 500');
    expect(server.logLines.join()).not.toContain('48.86/');
  });
});

describe.each([
  ['MAX_WEATHER_FETCHES_PER_ADDRESS_PER_DAY', 429],
  ['MAX_WEATHER_FETCHES_PER_DAY', 502],
])('%s', (settingName, expectedStatus) => {
  test('refuses only cache misses, in every API process', async () => {
    const firstApi = await startWeatherServer({[settingName]: 1});
    onTestFinished(() => firstApi.stop());
    const secondApi = await startWeatherServer({[settingName]: 1, DATABASE_URL: firstApi.context.settings.DATABASE_URL});
    onTestFinished(() => secondApi.stop());

    const responses = [await firstApi.getWeather(PARIS), await secondApi.getWeather(LYON), await firstApi.getWeather(PARIS)];

    expect(responses.map(response => response.status)).toEqual([200, expectedStatus, 200]);
    expect(weatherKit.listRequests('weather')).toHaveLength(1);
  });
});

test('MAX_WEATHER_FETCHES_PER_DAY also counts the calls for availability, alert text and attribution', async () => {
  weatherKit.state.datasets = {weatherAlerts: {alerts: [buildWeatherKitAlert()]}};
  const api = await startWeatherServer({MAX_WEATHER_FETCHES_PER_DAY: 6});
  onTestFinished(() => api.stop());

  for (const language of LANGUAGES) {
    await api.getWeather({...PARIS, language});
  }

  expect(weatherKit.state.requests).toHaveLength(6);
});
