import {screen, userEvent} from '@testing-library/react-native';

import {renderApp} from '@veduta/app/testing/renderApp';
import {setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';

test('explains the use of the location before the system asks', async () => {
  const {runtime, location} = await setUpWeatherTest();
  await renderApp(runtime);

  expect(screen.getByText(/^Your location is used only for weather/)).toBeOnTheScreen();
  expect(location.promptCount).toBe(0);
});

test('says what to do when the location is allowed but there is no fix', async () => {
  const {runtime, location} = await setUpWeatherTest();
  location.getFix = () => Promise.reject(new Error('Location services are disabled'));
  await renderApp(runtime);

  await userEvent.press(screen.getByLabelText('Continue'));

  expect(await screen.findByText('We couldn’t find where you are. Try again, or search for your city.')).toBeOnTheScreen();
});

test('names the cause when the phone is offline', async () => {
  const {runtime, server} = await setUpWeatherTest();
  server.setOnline(false);
  await renderApp(runtime);

  await userEvent.press(screen.getByLabelText('Continue'));

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('offers no way around the system’s prompt', async () => {
  const {runtime} = await setUpWeatherTest();
  await renderApp(runtime);
  expect(screen.getAllByRole('button')).toEqual([screen.getByLabelText('Continue')]);
});

describe.each(['denied', 'undetermined'])('after a refusal that leaves the permission %s', promptAnswer => {
  beforeEach(async () => {
    const {runtime, location} = await setUpWeatherTest();
    location.promptAnswer = promptAnswer;
    await renderApp(runtime);
    await userEvent.press(screen.getByLabelText('Continue'));
  });

  test('the search opens', async () => {
    expect(await screen.findByPlaceholderText('Search for a city')).toBeOnTheScreen();
  });

  test('a closed search can be opened again', async () => {
    await userEvent.press(await screen.findByLabelText('Close'));
    expect(await screen.findByRole('button', {name: 'Search for a city'})).toBeOnTheScreen();
  });
});

test('Use my location in the search completes onboarding', async () => {
  const {runtime, location} = await setUpWeatherTest();
  location.promptAnswer = 'undetermined';
  await renderApp(runtime);
  await userEvent.press(screen.getByLabelText('Continue'));
  await screen.findByPlaceholderText('Search for a city');

  location.promptAnswer = 'granted';
  await userEvent.press(screen.getByLabelText('Use my location'));

  expect(await screen.findByLabelText('Paris, change city')).toBeOnTheScreen();
});
