import {getSelectedCity} from '@veduta/app/cities/cityStore';
import {refreshWeather} from '@veduta/app/runtime/refreshWeather';
import {addTestCity, PARIS, TOKYO} from '@veduta/app/weather/testing/cities';
import {setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';

afterEach(() => jest.useRealTimers());

test('only rounded coordinates leave the phone, without a place id', async () => {
  const {runtime, server} = await setUpWeatherTest();

  await runtime.currentLocation.requestCurrentCity();
  await refreshWeather(runtime);

  const queries = [...server.getRequests('GET /places/at'), ...server.getRequests('GET /weather')].map(request => request.query);
  expect(queries).toEqual(Array(2).fill({lat: 48.86, lon: 2.29, language: 'en'}));
});

test('a refusal is never followed by another prompt', async () => {
  const {runtime, location} = await setUpWeatherTest();
  location.promptAnswer = 'denied';

  expect([await runtime.currentLocation.requestCurrentCity(), await runtime.currentLocation.requestCurrentCity(), await runtime.currentLocation.updateCurrentCity()]).toEqual([
    'denied',
    'denied',
    'denied',
  ]);
  expect(location.promptCount).toBe(1);
});

test('gives up after 10 s without a fix', async () => {
  const {runtime, location} = await setUpWeatherTest();
  location.getCoordinates = () => new Promise(() => {});
  jest.useFakeTimers();

  const pendingResult = runtime.currentLocation.requestCurrentCity();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await pendingResult).toBe('noFix');
});

test("follows a traveller, and does not show the previous city's weather", async () => {
  const {runtime, location} = await setUpWeatherTest();
  await runtime.currentLocation.requestCurrentCity();
  await refreshWeather(runtime);

  location.coordinates = {lat: 35.66, lon: 139.7};
  await runtime.currentLocation.updateCurrentCity();

  const {cities} = runtime.cities.getState();
  expect(cities).toMatchObject([{place: TOKYO, isCurrentLocation: true}]);
  expect(runtime.weather.findSnapshot(cities[0])).toBeUndefined();
});

test("a revoked permission turns the city into a saved one, without the user's position", async () => {
  const {runtime, location} = await setUpWeatherTest();
  await runtime.currentLocation.requestCurrentCity();

  location.permission = 'denied';
  await runtime.currentLocation.updateCurrentCity();

  expect(getSelectedCity(runtime.cities.getState())).toMatchObject({place: PARIS, isCurrentLocation: false, coordinates: {lat: 48.85, lon: 2.35}});
});

test("a fix that arrives after the user's data was deleted is not stored", async () => {
  const {runtime, location} = await setUpWeatherTest();
  await addTestCity(runtime);
  location.getCoordinates = async () => {
    await runtime.storage.clearUserData();
    return location.coordinates;
  };

  await runtime.currentLocation.requestCurrentCity();

  expect(runtime.cities.getState().cities).toEqual([]);
});
