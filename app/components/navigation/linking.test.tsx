import {act, screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildAlertLink, buildWeatherLink} from '@veduta/app/links';
import {renderApp} from '@veduta/app/testing/renderApp';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {TOKYO} from '@veduta/app/weather/testing/cities';
import {setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';
import {buildAlert, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const findCityChip = (cityName: string) => screen.findByRole('button', {name: `${cityName}, change city`});

test('a widget’s link opens its city from a cold start', async () => {
  const {runtime} = await setUpTwoCities();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(buildWeatherLink(TOKYO.id));
  await renderApp(runtime);
  expect(await findCityChip('Tokyo')).toBeOnTheScreen();
});

test('a widget’s link opens its city after a background launch', async () => {
  const {runtime, services} = await setUpTwoCities();
  services.system.consumeReceivedUrl.mockReturnValueOnce(buildWeatherLink(TOKYO.id));
  await renderApp(runtime);
  expect(await findCityChip('Tokyo')).toBeOnTheScreen();
});

test('an alert link without parameters can be left', async () => {
  const {runtime} = await setUpTwoCities();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('veduta://alert');
  await renderApp(runtime);
  await userEvent.press(await screen.findByRole('button', {name: 'Back'}));
  expect(await findCityChip('Paris')).toBeOnTheScreen();
});

test('a widget’s link opens onboarding on a fresh install', async () => {
  const {runtime} = await setUpWeatherTest();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(buildWeatherLink());
  await renderApp(runtime);
  expect(await screen.findByText('Start where you are')).toBeOnTheScreen();
});

test('an alert notification opens the alert from a cold start, over Weather', async () => {
  const alert = buildAlert({id: 'urn:alert/1?a&b'});
  const {runtime, notificationCenter} = await setUpTwoCities({snapshot: buildSnapshot({alerts: [alert]})});
  notificationCenter.launchUrl = buildAlertLink(TOKYO.id, alert.id);

  await renderApp(runtime);
  expect(await screen.findByText(alert.description)).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', {name: 'Back'}));
  expect(await findCityChip('Paris')).toBeOnTheScreen();
});

test('a reminder tapped while another screen is open returns to Weather for its city', async () => {
  const {runtime, notificationCenter} = await setUpTwoCities({preferences: {isReminderOn: true, widgetCityId: TOKYO.id}});
  await renderApp(runtime, [{name: 'Tabs', params: {screen: 'Settings'}}, {name: 'Privacy'}]);

  await act(async () => notificationCenter.tapNotification(notificationCenter.scheduled[0]));

  expect(await findCityChip('Tokyo')).toBeOnTheScreen();
  expect(screen.queryByText('Your IP address', {includeHiddenElements: true})).toBeNull();
});
