import {createSavedCity} from '@veduta/app/cities/city';
import type {Runtime} from '@veduta/app/runtime/runtime';
import type {FakeServer} from '@veduta/app/testing/FakeServer';
import {PARIS, TOKYO} from '@veduta/domain/testing/buildScene';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

export {PARIS, TOKYO};

/** Answers the weather and place routes. Every point east of 90° E is in Tokyo, and every other in Paris. */
export function setWeatherHandlers(server: FakeServer, snapshot = buildSnapshot()) {
  server.setHandler('GET /weather', () => snapshot);
  server.setHandler('GET /places', ({query}) => ({places: [PARIS, TOKYO].filter(place => place.name.startsWith(String(query.q)))}));
  server.setHandler('GET /places/at', ({query}) => ({place: Number(query.lon) > 90 ? TOKYO : PARIS, neighborhood: null, landmarks: [], nearbyCity: null}));
}

/** Saves and selects `place`, as choosing it during onboarding does. */
export async function addTestCity(runtime: Runtime, place = PARIS) {
  const city = createSavedCity(place, 'en');
  await runtime.cities.saveCity(city);
  await runtime.cities.selectCity(city.id);
  await runtime.preferences.updateState({hasOnboarded: true});
  return city;
}
