import AsyncStorage from '@react-native-async-storage/async-storage';
import {minutesInDay, minutesInHour} from 'date-fns/constants';
import fc from 'fast-check';

import {refreshWeatherInBackground} from '@veduta/app/runtime/backgroundRefresh';
import {refreshWeather} from '@veduta/app/runtime/refreshWeather';
import {addTestCity, PARIS} from '@veduta/app/weather/testing/cities';
import {setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';
import {toOffsetOf} from '@veduta/domain/time';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const SEED = 20;
const USER_COUNT = 20;
const DAY_COUNT = 5;
/** Not counted, because every snapshot starts fresh. */
const WARM_UP_DAY_COUNT = 1;
const OPENS_PER_DAY = 3;
/** The last is selected. */
const PLACE_IDS = ['second', 'third', 'home'];
const USERS_PER_ALERT_USER = 5;
const USERS_PER_OTHER_WIDGET_CITY = 4;
const OPENS_PER_VIEW_OF_ALL_CITIES = 4;
const WAKING_MINUTE_COUNT = 17 * minutesInHour;

/** The rules read only a snapshot's time and statuses, and the series would slow the run. */
const EMPTY_SNAPSHOT = buildSnapshot({minutes: [], hourly: [], daily: []});
const skipUpdate = async () => {};

const openArbitrary = fc.record({minute: fc.nat(WAKING_MINUTE_COUNT), viewsAllCities: fc.nat(OPENS_PER_VIEW_OF_ALL_CITIES - 1).map(value => value === 0)});
const opensArbitrary = fc.array(openArbitrary, {minLength: DAY_COUNT * OPENS_PER_DAY, maxLength: DAY_COUNT * OPENS_PER_DAY});

async function setUpUser(userIndex: number) {
  await AsyncStorage.clear();
  const {runtime, server, services, advanceMinutes} = await setUpWeatherTest();
  server.setHandler('GET /weather', () => ({...EMPTY_SNAPSHOT, fetchedAt: toOffsetOf(services.clock.now(), EMPTY_SNAPSHOT.fetchedAt)}));
  for (const id of PLACE_IDS) await addTestCity(runtime, {...PARIS, id});
  const areAlertsOn = userIndex % USERS_PER_ALERT_USER === 0;
  await runtime.preferences.updateState({areAlertsOn, widgetCityId: userIndex % USERS_PER_OTHER_WIDGET_CITY === 0 ? 'second' : null});
  const surfaces = {widgets: {updateWidgets: skipUpdate}, notifications: {updateNotifications: skipUpdate}};
  return {runtime: {...runtime, ...surfaces}, server, advanceMinutes, areAlertsOn};
}

/** Lists the purpose of each of the user's weather requests. An alert check is any request for a city with alerts on that is not on screen. */
async function simulateUser(userIndex: number, opens, backgroundIntervalMinutes: number) {
  const {runtime, server, advanceMinutes, areAlertsOn} = await setUpUser(userIndex);
  const opensByMinute = new Map(opens.map((open, index) => [Math.floor(index / OPENS_PER_DAY) * minutesInDay + open.minute, open]));
  const purposes: string[] = [];

  function collectRequests(context: string, visiblePlaceIds: string[]) {
    const isAlertCheck = ({query}) => areAlertsOn && !visiblePlaceIds.includes(query.placeId);
    purposes.push(...server.getRequests('GET /weather').map(request => (isAlertCheck(request) ? 'alertCheck' : context)));
    server.requests.length = 0;
  }

  for (let minute = 0; minute < DAY_COUNT * minutesInDay; minute += 1) {
    if (minute === WARM_UP_DAY_COUNT * minutesInDay) purposes.length = 0;
    const open = opensByMinute.get(minute);
    if (open) {
      await refreshWeather(runtime);
      if (open.viewsAllCities) await Promise.all(runtime.cities.getState().cities.map(city => runtime.weather.refreshCityIfStale(city)));
      collectRequests('foreground', open.viewsAllCities ? PLACE_IDS : ['home']);
    }
    if (minute % backgroundIntervalMinutes === 0) {
      await refreshWeatherInBackground(runtime);
      collectRequests('background', []);
    }
    advanceMinutes(1);
  }
  return purposes;
}

/** Runs seeded users through the app's refresh rules, and returns the mean daily requests per user by purpose. No two users share a cache entry, so each request is one provider call. */
export async function simulateRefreshes(backgroundIntervalMinutes: number) {
  const purposes: string[] = [];
  for (const [userIndex, opens] of fc.sample(opensArbitrary, {seed: SEED, numRuns: USER_COUNT, unbiased: true}).entries()) {
    purposes.push(...(await simulateUser(userIndex, opens, backgroundIntervalMinutes)));
  }
  const getDailyMean = (expected: string) => purposes.filter(purpose => purpose === expected).length / (USER_COUNT * (DAY_COUNT - WARM_UP_DAY_COUNT));
  return {foreground: getDailyMean('foreground'), background: getDailyMean('background'), alertCheck: getDailyMean('alertCheck')};
}
