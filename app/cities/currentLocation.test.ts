import {getCityParams, isLastKnownLocation} from '@veduta/app/cities/city';
import {getSelectedCity} from '@veduta/app/cities/cityStore';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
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

test.each([
  [9999, 'pending'],
  [10_000, 'noFix'],
])('after %d ms without a fix the result is %s', async (elapsedMs, expectedResult) => {
  const {runtime, location} = await setUpWeatherTest();
  location.getFix = () => new Promise(() => {});
  jest.useFakeTimers();

  const pendingResult = runtime.currentLocation.requestCurrentCity();
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(await Promise.race([pendingResult, 'pending'])).toBe(expectedResult);
});

test.each([
  ['requestCurrentCity', 'located'],
  ['updateCurrentCity', 'noFix'],
])('with location services off, %s resolves to %s', async (functionName, expectedResult) => {
  const {runtime, location} = await setUpWeatherTest();
  location.permission = 'granted';
  location.areServicesOn = false;
  expect(await runtime.currentLocation[functionName]()).toBe(expectedResult);
});

test.each([
  [100, undefined],
  [2000, 'coarse'],
])('a fix within %d m has the limitation %s', async (accuracyMeters, expectedLimitation) => {
  const {runtime, location} = await setUpWeatherTest();
  location.accuracyMeters = accuracyMeters;
  await runtime.currentLocation.requestCurrentCity();
  expect(runtime.cities.getState().cities[0].fixLimitation).toBe(expectedLimitation);
});

describe('when a one-time permission has expired', () => {
  async function locateOnce({runtime, location}) {
    await runtime.currentLocation.requestCurrentCity();
    location.permission = 'undetermined';
    await runtime.currentLocation.updateCurrentCity();
  }

  test('the current city drops the user’s position', async () => {
    const context = await setUpWeatherTest();
    await locateOnce(context);
    expect(getCityParams(context.runtime.cities.getState().cities[0])).toEqual({lat: 48.85, lon: 2.35, placeId: PARIS.id});
  });

  test('visited towns are not added to the saved cities', async () => {
    const context = await setUpWeatherTest();
    await locateOnce(context);
    context.location.coordinates = {lat: 35.66, lon: 139.7};
    await locateOnce(context);
    expect(context.runtime.cities.getState().cities).toMatchObject([{place: TOKYO, isCurrentLocation: true}]);
  });
});

test.each([
  ['undetermined', null],
  ['undetermined', 'current'],
  ['denied', null],
  ['denied', 'current'],
])('the widgets keep their town when the permission becomes %s with widgetCityId %s', async (permission, widgetCityId) => {
  const {runtime, location} = await setUpWeatherTest();
  await addTestCity(runtime, TOKYO);
  await runtime.currentLocation.requestCurrentCity();

  location.permission = permission;
  await runtime.currentLocation.updateCurrentCity();

  expect(getWidgetCity(runtime.cities.getState(), widgetCityId).place).toEqual(PARIS);
});

describe('after travel', () => {
  async function travelToTokyo() {
    const {runtime, location} = await setUpWeatherTest();
    await runtime.currentLocation.requestCurrentCity();
    await refreshWeather(runtime);
    location.coordinates = {lat: 35.66, lon: 139.7};
    await runtime.currentLocation.updateCurrentCity();
    return runtime;
  }

  test('the current city is the new town', async () => {
    const {cities} = await travelToTokyo();
    expect(cities.getState().cities).toMatchObject([{place: TOKYO, isCurrentLocation: true}]);
  });

  test('the previous town’s weather is not shown', async () => {
    const {cities, weather} = await travelToTokyo();
    expect(weather.findSnapshot(cities.getState().cities[0])).toBeUndefined();
  });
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
  location.getFix = async () => {
    await runtime.storage.clearUserData();
    return {coordinates: location.coordinates, accuracyMeters: 100};
  };

  await runtime.currentLocation.requestCurrentCity();

  expect(runtime.cities.getState().cities).toEqual([]);
});

describe('the current city counts as last known', () => {
  async function setUpLocatedUser() {
    const context = await setUpWeatherTest();
    await context.runtime.currentLocation.requestCurrentCity();
    return {...context, isLastKnown: () => isLastKnownLocation(getSelectedCity(context.runtime.cities.getState()))};
  }

  test('after a failed fix', async () => {
    const {runtime, location, isLastKnown} = await setUpLocatedUser();
    location.areServicesOn = false;
    await runtime.currentLocation.updateCurrentCity();
    expect(isLastKnown()).toBe(true);
  });

  test('after a move that cannot be looked up', async () => {
    const {runtime, location, server, isLastKnown} = await setUpLocatedUser();
    location.coordinates = {lat: TOKYO.lat, lon: TOKYO.lon};
    server.setOnline(false);
    await expect(runtime.currentLocation.updateCurrentCity()).rejects.toThrow();
    expect(isLastKnown()).toBe(true);
  });

  test('only until the next fix', async () => {
    const {runtime, location, isLastKnown} = await setUpLocatedUser();
    location.areServicesOn = false;
    await runtime.currentLocation.updateCurrentCity();
    await runtime.currentLocation.requestCurrentCity();
    expect(isLastKnown()).toBe(false);
  });
});
