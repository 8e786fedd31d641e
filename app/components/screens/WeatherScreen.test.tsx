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

  for (const text of ['05:34', '18:13', 'Today', 'Sun']) expect(screen.getByText(text)).toBeOnTheScreen();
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

  test('is announced as outdated when the phone goes offline', async () => {
    const {server, services} = await renderWeather();
    await act(async () => server.setOnline(false));
    expect(services.system.announceText.mock.calls).toEqual([['Offline. Updated 14:05']]);
  });
});

describe('offline, a snapshot that is two days old', () => {
  beforeEach(async () => {
    const snapshot = buildSnapshot();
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

  test('gives no all-clear', () => {
    expect(screen.queryByText(/None right now|No rain/)).toBeNull();
  });

  test('has no minute chart', () => {
    expect(screen.queryByLabelText(/^Chart of precipitation/)).toBeNull();
  });
});
