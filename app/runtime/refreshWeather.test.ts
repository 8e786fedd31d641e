import {addMinutes} from 'date-fns/addMinutes';

import {findCity} from '@veduta/app/cities/cityStore';
import {refreshCityOnDemand, refreshWeather} from '@veduta/app/runtime/refreshWeather';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {addTestCity, PARIS, setWeatherHandlers, TOKYO} from '@veduta/app/weather/testing/cities';
import {loadWeatherRuntime, setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';
import {buildAlert, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

test('fetches each saved city with its rounded coordinates and its place id', async () => {
  const {runtime, server} = await setUpWeatherTest();
  await addTestCity(runtime, PARIS);
  await addTestCity(runtime, TOKYO);

  await refreshWeather(runtime);

  expect(server.getRequests('GET /weather').map(request => request.query)).toEqual([
    {lat: 48.85, lon: 2.35, placeId: PARIS.id, language: 'en'},
    {lat: 35.69, lon: 139.69, placeId: TOKYO.id, language: 'en'},
  ]);
});

test('joins concurrent refreshes', async () => {
  const {runtime, server} = await setUpWeatherTest();
  await addTestCity(runtime);

  await Promise.all([refreshWeather(runtime), refreshWeather(runtime)]);

  expect(server.getRequests('GET /weather')).toHaveLength(1);
});

test.each([
  ['available', 4, 1],
  ['available', 5, 2],
  ['unsupported', 14, 1],
  ['unsupported', 15, 2],
])('with %s minute data, a restart after %d minutes brings the request count to %d', async (minutesStatus, minuteCount, expectedCount) => {
  const {runtime, services, server, advanceMinutes} = await setUpWeatherTest(buildSnapshot({minutesStatus}));
  await addTestCity(runtime);
  await refreshWeather(runtime);

  advanceMinutes(minuteCount);
  await refreshWeather(await loadWeatherRuntime(services));

  expect(server.getRequests('GET /weather')).toHaveLength(expectedCount);
});

test("refreshes on time although the phone's clock is hours behind", async () => {
  const {runtime, server, advanceMinutes} = await setUpWeatherTest();
  setWeatherHandlers(server, buildSnapshot({fetchedAt: addMinutes(runtime.services.clock.now(), 180).toISOString()}));
  await addTestCity(runtime);
  await refreshWeather(runtime);

  advanceMinutes(5);
  await refreshWeather(runtime);

  expect(server.getRequests('GET /weather')).toHaveLength(2);
});

test('a change of language while offline keeps the stored snapshot', async () => {
  const {runtime, server} = await setUpWeatherTest();
  const city = await addTestCity(runtime);
  await refreshWeather(runtime);

  server.setOnline(false);
  await runtime.preferences.updateState({language: 'it'});
  await refreshWeather(runtime);

  expect(runtime.weather.findSnapshot(city)).toEqual(buildSnapshot());
});

test('a change of language renames the cities', async () => {
  const {runtime, server} = await setUpWeatherTest();
  await addTestCity(runtime);
  server.setHandler('GET /places/at', () => ({place: {...PARIS, name: 'Parigi'}, neighborhood: null, landmarks: [], nearbyCity: null}));

  await runtime.preferences.updateState({language: 'it'});
  await refreshWeather(runtime);

  expect(findCity(runtime.cities.getState(), PARIS.id).place.name).toBe('Parigi');
});

test('deleting a city deletes its stored snapshot', async () => {
  const {runtime} = await setUpWeatherTest();
  const city = await addTestCity(runtime);
  await refreshWeather(runtime);
  expect(await runtime.storage.listKeys()).toContain(`weather/${city.id}`);

  await runtime.cities.removeCity(city.id);

  expect(await runtime.storage.listKeys()).not.toContain(`weather/${city.id}`);
});

test("a response that arrives after the user's data was deleted is not stored", async () => {
  const {runtime, server} = await setUpWeatherTest();
  await addTestCity(runtime);
  server.setHandler('GET /weather', async () => {
    await runtime.storage.clearUserData();
    return buildSnapshot();
  });

  await refreshWeather(runtime);

  expect(await runtime.storage.listKeys()).toEqual([]);
});

test.each([
  [{alertsStatus: 'delayed'}, {alertsStatus: 'failed'}],
  [{minutesStatus: 'delayed'}, {minutesStatus: 'failed'}],
  [{alerts: [buildAlert({severity: 'catastrophic'})]}, {alerts: [{severity: 'moderate'}]}],
])('an unknown enum value falls back (case %#)', async (changes, expected) => {
  const {runtime} = await setUpWeatherTest({...buildSnapshot(), ...changes});
  const city = await addTestCity(runtime);
  await refreshWeather(runtime);
  expect(runtime.weather.findSnapshot(city)).toMatchObject(expected);
});

test('a slow response in the previous language does not replace a newer one', async () => {
  const {runtime, server} = await setUpWeatherTest();
  const city = await addTestCity(runtime);
  let sendEnglishResponse;
  const englishResponse = new Promise(resolve => (sendEnglishResponse = resolve));
  server.setHandler('GET /weather', ({query}) => (query.language === 'en' ? englishResponse : buildSnapshot({temp: 2})));
  const englishRefresh = runtime.weather.refreshCity(city);
  await runtime.preferences.updateState({language: 'it'});
  await runtime.weather.refreshCity(city);

  sendEnglishResponse(buildSnapshot({temp: 1}));
  await englishRefresh;

  expect(runtime.weather.findSnapshot(city).temp).toBe(2);
});

test.each([
  [35, [PARIS.id]],
  [36, [PARIS.id, TOKYO.id]],
])('opening the app after %d hours fetches %j', async (hourCount, expectedPlaceIds) => {
  const {runtime, server, advanceMinutes} = await setUpTwoCities();
  server.requests.length = 0;
  advanceMinutes(hourCount * 60);

  await refreshWeather(runtime);

  expect(server.getRequests('GET /weather').map(({query}) => query.placeId)).toEqual(expectedPlaceIds);
});

describe('while the server has only an old snapshot', () => {
  async function setUpOutage() {
    const context = await setUpTwoCities();
    context.server.requests.length = 0;
    context.advanceMinutes(7 * 60);
    return context;
  }

  test('an open app asks every five minutes', async () => {
    const {runtime, server, advanceMinutes} = await setUpOutage();
    for (let minute = 0; minute < 15; minute += 1) {
      await refreshWeather(runtime);
      advanceMinutes(1);
    }
    expect(server.getRequests('GET /weather')).toHaveLength(3);
  });

  test('a background request does not delay the next one of the open app', async () => {
    const {runtime, server} = await setUpOutage();
    await refreshWeather(runtime, 'background');
    await refreshWeather(runtime);
    expect(server.getRequests('GET /weather').map(({query}) => query.isBackground)).toEqual([true, undefined]);
  });
});

test('a refresh on demand fetches the weather at the user’s new position', async () => {
  const {runtime, location} = await setUpWeatherTest();
  await runtime.currentLocation.requestCurrentCity();
  location.coordinates = {lat: TOKYO.lat, lon: TOKYO.lon};

  await refreshCityOnDemand(runtime, findCity(runtime.cities.getState(), 'current'));

  const city = findCity(runtime.cities.getState(), 'current');
  expect([city.place.name, runtime.weather.findSnapshot(city)?.temp]).toEqual(['Tokyo', 18]);
});
