import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {addHours} from 'date-fns';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {MAX_SAVED_CITIES} from '@veduta/app/cities/cityStore';
import {renderApp} from '@veduta/app/testing/renderApp';
import {addTestCity, PARIS} from '@veduta/app/weather/testing/cities';
import {loadWeatherRuntime, setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';
import {toOffsetOf} from '@veduta/domain/time';
import {buildAlert, buildHour, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const ANDROID_LIMIT_BYTES = {value: 2_000_000, total: 6_000_000};
const SCREEN_SIZE = {width: 390, height: 761};
const CURRENT_HOUR = '2027-04-14T14:00:00+02:00';
const LONGEST_VALUES = {
  conditionCode: 'ScatteredThunderstorms',
  precipForm: 'freezingRain',
  temp: -12.34,
  feelsLike: -23.45,
  precipChance: 0.45,
  precipIntensity: 12.34,
  precipAmount: 12.34,
  snowfallAmount: 123.45,
  windSpeed: 123.45,
  windGust: 123.45,
};

const buildHours = (firstOffset, length) => Array.from({length}, (_, index) => buildHour(toOffsetOf(addHours(CURRENT_HOUR, firstOffset + index), CURRENT_HOUR), LONGEST_VALUES));

/** Stores the largest snapshot for each of the most cities, and selects "Town 5". */
async function storeAllCities() {
  const alerts = Array.from({length: 5}, (_, index) => buildAlert({id: `alert-${index}`, description: 'Take shelter. '.repeat(300)}));
  const context = await setUpWeatherTest(buildSnapshot({pastHours: buildHours(-48, 48), hourly: buildHours(0, 240), alerts}));
  for (let index = 0; index < MAX_SAVED_CITIES; index++) {
    await context.runtime.weather.refreshCity(await addTestCity(context.runtime, {...PARIS, id: String(100 + index), name: `Town ${index}`}));
  }
  await context.runtime.cities.selectCity('105');
  return context;
}

async function renderAllCities() {
  const {services} = await storeAllCities();
  await renderApp(await loadWeatherRuntime(services));
  await act(async () => fireEvent(screen.getByTestId('weatherScreen'), 'layout', {nativeEvent: {layout: SCREEN_SIZE}}));
}

describe('the stored weather of 20 cities', () => {
  async function listStoredSizes() {
    await storeAllCities();
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return entries.map(([, value]) => Buffer.byteLength(value));
  }

  test("fits Android's limit for one value", async () => {
    expect(Math.max(...(await listStoredSizes()))).toBeLessThan(ANDROID_LIMIT_BYTES.value);
  });

  test("takes less than half of Android's total", async () => {
    expect((await listStoredSizes()).reduce((total, size) => total + size)).toBeLessThan(ANDROID_LIMIT_BYTES.total / 2);
  });

  test('is decoded only for the city that is read', async () => {
    const {services} = await storeAllCities();
    const parseJson = jest.spyOn(JSON, 'parse');

    const {cities, weather} = await loadWeatherRuntime(services);
    weather.findSnapshot(cities.getState().cities[5]);

    const decodedTexts = parseJson.mock.calls.filter(([text]) => text.includes('"hourly"'));
    parseJson.mockRestore();
    expect(decodedTexts.length).toBe(1);
  });
});

test('only three of 20 pages are mounted', async () => {
  await renderAllCities();
  expect(screen.getAllByText(/^Town \d+$/, {includeHiddenElements: true}).map(text => text.props.children)).toEqual(['Town 4', 'Town 5', 'Town 6']);
});

test.each([
  ['a long drag to the left', 'Town 6', {translationX: -250, velocityX: 0}],
  ['a flick to the right', 'Town 4', {translationX: 40, velocityX: 900}],
  ['a short, slow drag', 'Town 5', {translationX: -60, velocityX: 0}],
])('%s from Town 5 selects %s', async (_name, expected, event) => {
  await renderAllCities();
  await act(async () => fireGestureHandler(getByGestureTestId('pageSwipe-5'), [event, event, event]));
  expect(await screen.findByLabelText(`${expected}, change city`)).toBeOnTheScreen();
});
