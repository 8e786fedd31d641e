import {focusManager} from '@tanstack/react-query';
import {act, screen, userEvent} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {refreshWeather} from '@veduta/app/runtime/refreshWeather';
import {renderApp} from '@veduta/app/testing/renderApp';
import {addTestCity, PARIS, setWeatherHandlers, TOKYO} from '@veduta/app/weather/testing/cities';
import {loadWeatherRuntime, setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';
import {ApiError} from '@veduta/domain/apiError';
import {buildDay, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

function failWeatherRequests(server) {
  server.setHandler('GET /weather', () => {
    throw new ApiError('weather_unavailable', 'WeatherKit is unreachable.');
  });
}

async function renderWeather(snapshot = buildSnapshot()) {
  const context = await setUpWeatherTest(snapshot);
  await addTestCity(context.runtime);
  await renderApp(context.runtime);
  await screen.findByText(/^Feels like/);
  return context;
}

/** Stores a snapshot, lets `prepareRestart` change the environment, and launches the app again. */
async function renderAfterRestart(prepareRestart, snapshot = buildSnapshot()) {
  const context = await setUpWeatherTest(snapshot);
  await addTestCity(context.runtime);
  await refreshWeather(context.runtime);
  prepareRestart(context);
  await renderApp(await loadWeatherRuntime(context.services));
}

test("shows times and days in the city's zone, not the phone's", async () => {
  const daily = [buildDay('2023-09-09T00:00:00+09:00', {sunrise: '2023-09-09T05:34:47+09:00', sunset: '2023-09-09T18:13:58+09:00'}), buildDay('2023-09-10T00:00:00+09:00')];
  await renderWeather(buildSnapshot({fetchedAt: '2023-09-09T07:03:00+09:00', daily}));

  for (const text of ['05:34', '18:13', 'Today', 'Sun']) expect(screen.getAllByText(text)).not.toEqual([]);
});

test('never shows minus zero', async () => {
  await renderWeather(buildSnapshot({feelsLike: -0.29}));
  expect(screen.getByText('Feels like 0°')).toBeOnTheScreen();
});

test('invents no sun times in polar night', async () => {
  await renderWeather(buildSnapshot({isDaylight: false, daily: [buildDay('2027-04-14T00:00:00+02:00', {sunrise: null, sunset: null})]}));
  expect(screen.getByText('The sun doesn’t rise today')).toBeOnTheScreen();
});

describe('a region without minutes or alerts', () => {
  beforeEach(() => renderWeather(buildSnapshot({minutes: [], minutesStatus: 'unsupported', alertsStatus: 'unsupported'})));

  test('says so for the alerts', () => {
    expect(screen.getByText('Not available here')).toBeOnTheScreen();
  });

  test('says so for the next hour', () => {
    expect(screen.getByLabelText(/^Next hour: Not available here/)).toBeOnTheScreen();
  });
});

test('without minute data, the sentence follows hours of possible rain', async () => {
  const hourly = buildSnapshot().hourly.map(hour => ({...hour, conditionCode: 'Rain', precipChance: 0.38}));
  await renderWeather(buildSnapshot({minutes: [], minutesStatus: 'unsupported', hourly}));
  expect(screen.getByText('Rain possible for the next 24 hours.')).toBeOnTheScreen();
});

describe('a daily row', () => {
  function renderWithDay(dayIndex, overrides) {
    return renderWeather(buildSnapshot({daily: buildSnapshot().daily.map((day, index) => (index === dayIndex ? {...day, ...overrides} : day))}));
  }

  test('leaves out the rain that today has already had', async () => {
    await renderWithDay(0, {conditionCode: 'Rain', precipChance: 0.9, precipAmount: 12});
    expect(screen.getByLabelText('Today, 14 Apr, Mostly sunny, high 19°, low 9°')).toBeOnTheScreen();
  });

  test.each([
    ['12 mm', {conditionCode: 'Rain', precipAmount: 12}],
    ['7.5 cm snow', {conditionCode: 'Snow', precipAmount: 7, snowfallAmount: 75}],
  ])('shows the amount %s', async (expected, overrides) => {
    await renderWithDay(3, {precipChance: 0.9, ...overrides});
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

test('a tile follows its unit preference', async () => {
  const {runtime} = await renderWeather();
  await act(() => runtime.preferences.updateState({windUnit: 'knots'}));
  expect(screen.getByLabelText('Wind, 6 kn, From SW, gusts to 11')).toBeOnTheScreen();
});

test('a missing value has no tile', async () => {
  await renderWeather(buildSnapshot({pressure: null}));
  expect(screen.queryByText('Pressure')).toBeNull();
});

test('the notification offer outlasts a failed refresh', async () => {
  const {runtime, server} = await renderWeather();
  await act(() => runtime.preferences.updateState({launchCount: 2}));

  await act(async () => server.setOnline(false));

  expect(screen.getByLabelText('Not now')).toBeOnTheScreen();
});

test('pulling refreshes a snapshot that is still fresh', async () => {
  const {server} = await renderWeather();
  setWeatherHandlers(server, buildSnapshot({feelsLike: 25}));

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Feels like 25°')).toBeOnTheScreen();
});

test('returning to the app refreshes a stale snapshot', async () => {
  const {server, advanceMinutes} = await renderWeather();
  setWeatherHandlers(server, buildSnapshot({feelsLike: 25}));

  await act(async () => {
    focusManager.setFocused(false);
    advanceMinutes(6);
    focusManager.setFocused(true);
  });

  expect(await screen.findByText('Feels like 25°')).toBeOnTheScreen();
});

test('a link selects its city', async () => {
  const {runtime} = await setUpWeatherTest();
  await addTestCity(runtime, TOKYO);
  await addTestCity(runtime, PARIS);

  await renderApp(runtime, [{name: 'Tabs', params: {screen: 'Weather', params: {cityId: TOKYO.id}}}]);

  expect(await screen.findByLabelText('Tokyo, change city')).toBeOnTheScreen();
});

test('without a stored snapshot, a failure shows an error whose Retry works', async () => {
  const {runtime, server} = await setUpWeatherTest();
  await addTestCity(runtime);
  failWeatherRequests(server);
  await renderApp(runtime);
  const retryButton = await screen.findByLabelText('Retry');

  setWeatherHandlers(server);
  await userEvent.press(retryButton);

  expect(await screen.findByText('Feels like 17°')).toBeOnTheScreen();
});

describe('a stored snapshot', () => {
  test('shows before any response', async () => {
    await renderAfterRestart(({server, advanceMinutes}) => {
      advanceMinutes(20);
      server.setHandler('GET /weather', () => new Promise(() => {}));
    });
    expect(screen.getByText('Feels like 17°')).toBeOnTheScreen();
  });

  test('stays through an outage, with its own update time', async () => {
    await renderAfterRestart(({server, advanceMinutes}) => {
      advanceMinutes(20);
      failWeatherRequests(server);
    });
    expect(await screen.findByText('Can’t refresh · Updated 14:05')).toBeOnTheScreen();
    expect(screen.getByText('Feels like 17°')).toBeOnTheScreen();
  });

  test('labels the hourly forecast that replaces its observation', async () => {
    await renderAfterRestart(({server, advanceMinutes}) => {
      advanceMinutes(180);
      server.setOnline(false);
    });
    expect(screen.getByText('Forecast for this hour')).toBeOnTheScreen();
  });

  test('is announced as outdated when the phone goes offline', async () => {
    const {server, services} = await renderWeather();
    await act(async () => server.setOnline(false));
    expect(services.system.announceText.mock.calls).toEqual([['Offline. Updated 14:05']]);
  });
});

describe('offline, a snapshot that is two days old', () => {
  beforeEach(async () => {
    const snapshot = buildSnapshot({hourly: buildSnapshot().hourly.slice(0, 24)});
    snapshot.daily[2] = {...snapshot.daily[2], high: 10.3, low: -5.6};
    await renderAfterRestart(({server, advanceMinutes}) => {
      advanceMinutes(48 * 60);
      server.setOnline(false);
    }, snapshot);
    await screen.findByText('Offline');
  });

  test('shows its date', () => {
    expect(screen.getByText('Offline · Updated 14 Apr, 14:05')).toBeOnTheScreen();
  });

  test('shows the third day’s range', () => {
    expect(screen.getByText('H 10° · L −6°')).toBeOnTheScreen();
  });

  test('does not present its conditions as current', () => {
    expect(screen.queryByText(/^18°|Mostly sunny|^Feels like/)).toBeNull();
  });

  test('gives no all-clear', () => {
    expect(screen.queryByText(/None right now|Dry/)).toBeNull();
  });

  test('has no minute chart', () => {
    expect(screen.queryByLabelText(/^Chart of precipitation/)).toBeNull();
  });
});
