import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {selectionAsync} from 'expo-haptics';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {VALUE_AXIS_WIDTH} from '@veduta/app/components/day/ChartAxes';
import {renderApp} from '@veduta/app/testing/renderApp';
import {addTestCity, PARIS} from '@veduta/app/weather/testing/cities';
import {setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

jest.mock('expo-haptics', () => ({...jest.requireActual('expo-haptics'), selectionAsync: jest.fn(async () => {})}));

const SLOT_WIDTH = 10;
const STORM_TIME = '2027-04-15T15:00:00+02:00';
const STORM = {conditionCode: 'Thunderstorms', temp: 16, feelsLike: 14, precipChance: 0.9, precipIntensity: 8, precipAmount: 8, windGust: 72, uvIndex: null};

async function renderStormyTomorrow(params) {
  const hourly = buildSnapshot().hourly.map(hour => (hour.time === STORM_TIME ? {...hour, ...STORM} : hour));
  const {runtime} = await setUpWeatherTest(buildSnapshot({hourly}));
  await addTestCity(runtime);
  await renderApp(runtime, params && [{name: 'Day', params: {cityId: PARIS.id, date: '2027-04-15', ...params}}]);
}

async function findChart() {
  const chart = await screen.findByRole('adjustable');
  await act(async () => fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 24 * SLOT_WIDTH + VALUE_AXIS_WIDTH, height: 300}}}));
  return chart;
}

function scrubToHour(hour) {
  const x = (hour + 0.5) * SLOT_WIDTH;
  return act(async () => fireGestureHandler(getByGestureTestId('chartScrub'), [{x}, {x}, {x}]));
}

test('a daily row opens its day', async () => {
  await renderStormyTomorrow();
  await userEvent.press(await screen.findByLabelText(/^Thu, 15 Apr/));
  expect(await screen.findByText('A mild, sunny morning, then storms from 15:00 to 16:00 with gusts to 45 mph.')).toBeOnTheScreen();
});

test('an hour of the strip opens with that hour selected', async () => {
  await renderStormyTomorrow();
  await userEvent.press(await screen.findByLabelText(/^03:00, /));
  expect(await findChart()).toHaveAccessibilityValue({text: /^03:00/});
});

test.each([
  ['temperature', '16°, Feels like 14° · 8\u00A0mm'],
  ['precipitation', '8\u00A0mm, 90% chance'],
  ['wind', '7\u00A0mph, From SW, gusts\u00A0to\u00A045'],
  ['uv', '–, No data'],
])('the %s chart starts at the wettest hour, with "%s"', async (metric, expected) => {
  await renderStormyTomorrow({metric});
  expect(await findChart()).toHaveAccessibilityValue({text: `15:00 · Thunderstorms, ${expected}`});
});

test.each([
  ['precipitation', '8\u00A0mm, from 15:00 to 16:00'],
  ['wind', '7\u00A0mph, gusts (dashed) to 45'],
])('the %s chart has the headline "%s"', async (metric, expected) => {
  await renderStormyTomorrow({metric});
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('scrubbing selects the hour under the finger', async () => {
  await renderStormyTomorrow({});
  const chart = await findChart();
  await scrubToHour(9);
  expect(chart).toHaveAccessibilityValue({text: /^09:00/});
});

test.each([
  [9, true],
  [15, false],
])('scrubbing from 15:00 to %d:00 plays a haptic: %s', async (hour, expected) => {
  await renderStormyTomorrow({});
  await findChart();
  jest.mocked(selectionAsync).mockClear();
  await scrubToHour(hour);
  expect(jest.mocked(selectionAsync).mock.calls.length > 0).toBe(expected);
});

test.each([
  ['increment', '15', /^16:00/],
  ['decrement', '15', /^14:00/],
  ['increment', '23', /^23:00/],
])('the screen reader action %s moves from %s:00 to %s', async (actionName, hour, text) => {
  await renderStormyTomorrow({time: `2027-04-15T${hour}:00:00+02:00`});
  const chart = await findChart();
  fireEvent(chart, 'accessibilityAction', {nativeEvent: {actionName}});
  expect(chart).toHaveAccessibilityValue({text});
});

test('choosing a day without hours says that it has none', async () => {
  await renderStormyTomorrow({});
  await userEvent.press(await screen.findByLabelText(/^Tuesday,? 20 April/));
  expect(await screen.findByText('There’s no hourly forecast for this day yet.')).toBeOnTheScreen();
});
