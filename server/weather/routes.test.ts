import {afterAll, beforeEach, describe, expect, onTestFinished, test} from 'vitest';

import {LANGUAGES} from '@veduta/domain/language';
import {weatherSnapshotSchema} from '@veduta/domain/weather/snapshot';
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
  const weatherProvider = createWeatherKitProvider(weatherKit.settings, clock, {weatherMs: 60_000, supplementMs: 60_000});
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

describe('an outage', () => {
  beforeEach(() => {
    weatherKit.state.failures.weather = reply => reply.code(500).send({path: '/api/v1/weather/en/48.86/2.35'});
  });

  test('is a 502 that is not cached', async () => {
    expect(await server.getWeather(PARIS)).toMatchObject({status: 502, data: {code: 'weather_unavailable'}});
    weatherKit.reset();
    expect((await server.getWeather(PARIS)).status).toBe(200);
  });

  test('is logged without the coordinates', async () => {
    await server.getWeather(PARIS);
    expect(server.logLines.join()).toContain('HTTP 500');
    expect(server.logLines.join()).not.toContain('48.86/');
  });
});

describe.each(['MAX_WEATHER_FETCHES_PER_ADDRESS_PER_DAY', 'MAX_WEATHER_FETCHES_PER_DAY'])('%s', settingName => {
  test('refuses cache misses in every API process, and still serves cache hits', async () => {
    const firstApi = await startWeatherServer({[settingName]: 1});
    onTestFinished(() => firstApi.stop());
    const secondApi = await startWeatherServer({[settingName]: 1, DATABASE_URL: firstApi.context.settings.DATABASE_URL});
    onTestFinished(() => secondApi.stop());

    const responses = [await firstApi.getWeather(PARIS), await secondApi.getWeather(LYON), await firstApi.getWeather(PARIS)];

    expect(responses.map(response => response.status)).toEqual([200, 429, 200]);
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
