import {screen, userEvent} from '@testing-library/react-native';

import {renderApp} from '@veduta/app/testing/renderApp';
import {setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';

test('explains the use of the location before the system asks', async () => {
  const {runtime, location} = await setUpWeatherTest();
  await renderApp(runtime);

  expect(screen.getByText(/^Your location is used only for weather/)).toBeOnTheScreen();
  expect(location.promptCount).toBe(0);
});

test('offers the search when the location is allowed but there is no fix', async () => {
  const {runtime, location} = await setUpWeatherTest();
  location.getCoordinates = () => Promise.reject(new Error('Location services are disabled'));
  await renderApp(runtime);

  await userEvent.press(screen.getByLabelText('Use my location'));

  expect(await screen.findByText('We couldn’t find where you are. Try again, or search for your city.')).toBeOnTheScreen();
});

test('names the cause when the phone is offline', async () => {
  const {runtime, server} = await setUpWeatherTest();
  server.setOnline(false);
  await renderApp(runtime);

  await userEvent.press(screen.getByLabelText('Use my location'));

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});
