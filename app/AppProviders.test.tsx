import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {renderApp} from '@veduta/app/testing/renderApp';
import {addTestCity} from '@veduta/app/weather/testing/cities';
import {setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';

async function launchInBackground() {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'background';
  const context = await setUpWeatherTest();
  await addTestCity(context.runtime);
  await renderApp(context.runtime);
  return context;
}

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}

test('sends no request on a background launch', async () => {
  const {server} = await launchInBackground();
  expect(server.requests).toEqual([]);
});

test('does not count a background launch', async () => {
  const {runtime} = await launchInBackground();
  expect(runtime.preferences.getState().launchCount).toBe(0);
});

test('shows Weather when the user opens the app after a background launch', async () => {
  await launchInBackground();
  await setAppState('active');
  expect(await screen.findByRole('button', {name: 'Paris, change city'})).toBeOnTheScreen();
});

test('keeps the screens mounted when the app returns to the background', async () => {
  await launchInBackground();
  await setAppState('active');
  await setAppState('background');
  expect(await screen.findByRole('button', {name: 'Paris, change city'})).toBeOnTheScreen();
});
