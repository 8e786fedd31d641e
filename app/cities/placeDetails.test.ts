import {QueryObserver} from '@tanstack/react-query';

import {getPlaceDetailsQuery} from '@veduta/app/cities/placeDetails';
import {waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {PARIS} from '@veduta/app/weather/testing/cities';
import {loadWeatherRuntime, setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';

const getCurrentCityQuery = ({api, cities}) => getPlaceDetailsQuery(api, cities.getState().cities[0], 'en');
const getShownDetails = runtime => new QueryObserver(runtime.queryClient, getCurrentCityQuery(runtime)).getCurrentResult().data;
const listStoredDetailKeys = async ({storage}) => (await storage.listKeys()).filter(key => key.includes('placeDetails'));

async function fetchCurrentCityDetails(accuracyMeters = 100) {
  const context = await setUpWeatherTest();
  const {location, runtime, server} = context;
  server.setHandler('GET /places/at', () => ({place: PARIS, neighborhood: 'Passy', landmarks: ['Eiffel Tower'], nearbyCity: null}));
  location.accuracyMeters = accuracyMeters;
  await runtime.currentLocation.requestCurrentCity();
  await runtime.queryClient.fetchQuery(getCurrentCityQuery(runtime));
  await waitForBackgroundWork();
  return context;
}

test('the details survive a restart', async () => {
  const {services} = await fetchCurrentCityDetails();
  expect(getShownDetails(await loadWeatherRuntime(services))).toMatchObject({neighborhood: 'Passy', landmarks: ['Eiffel Tower']});
});

test('an approximate fix names no neighborhood', async () => {
  const {runtime} = await fetchCurrentCityDetails(2000);
  expect(getShownDetails(runtime).neighborhood).toBeNull();
});

test('the details of a previous position are deleted', async () => {
  const {location, runtime} = await fetchCurrentCityDetails();
  expect(await listStoredDetailKeys(runtime)).toHaveLength(1);

  location.coordinates = {lat: 48.89, lon: 2.34};
  await runtime.currentLocation.updateCurrentCity();
  await waitForBackgroundWork();

  expect(await listStoredDetailKeys(runtime)).toEqual([]);
});
