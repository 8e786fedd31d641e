import {screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {pressControl} from '@veduta/app/scenes/testing/renderSceneApp';
import {emitNativeEvent, getNativeView} from '@veduta/app/testing/nativeControls';
import {renderApp} from '@veduta/app/testing/renderApp';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {buildScene} from '@veduta/domain/testing/buildScene';
import {buildAlert, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const SETTINGS_ROUTES = [{name: 'Tabs', params: {screen: 'Settings'}}] as const;

async function openSettings(options?) {
  const context = await setUpTwoCities(options);
  await renderApp(context.runtime, SETTINGS_ROUTES);
  return context;
}

test('a new unit reaches the widgets', async () => {
  const {getTimeline} = await openSettings();
  await emitNativeEvent(
    getNativeView(props => props.onSelectionChange, screen.getByLabelText('Temperature')),
    'onSelectionChange',
    {selection: 1},
  );
  await waitFor(() => expect(getTimeline()[0].content.weather.temperature).toBe('64°'));
});

test('the language menu changes the language', async () => {
  await openSettings();
  await emitNativeEvent(
    getNativeView(({label}) => label === 'Español'),
    'onIsOnChange',
    {isOn: true},
  );
  expect(await screen.findByRole('button', {name: 'Idioma, Español'})).toBeOnTheScreen();
});

describe('notifications', () => {
  test('the native switch turns the reminder off', async () => {
    const {runtime} = await openSettings({preferences: {isReminderOn: true}});
    await emitNativeEvent(screen.getByRole('switch', {name: /^Morning reminder/}).findByType('RCTSwitch'), 'onChange', {value: false});
    expect(runtime.preferences.getState().isReminderOn).toBe(false);
  });

  test('the permission is asked only when a switch is turned on', async () => {
    const {notificationCenter} = await openSettings();
    expect(notificationCenter.promptCount).toBe(0);
    await pressControl(/^Morning reminder/, 'switch');
    expect(await screen.findByRole('switch', {name: /^Morning reminder/, checked: true})).toBeOnTheScreen();
    expect(notificationCenter.promptCount).toBe(1);
  });

  describe('a refusal', () => {
    beforeEach(async () => {
      const {notificationCenter} = await openSettings();
      notificationCenter.promptAnswer = false;
      await pressControl('Weather alerts', 'switch');
      await screen.findByText(/^Notifications are off for Veduta/);
    });

    test('links to the system settings', () => {
      expect(screen.getByRole('link', {name: 'Open Settings'})).toBeOnTheScreen();
    });

    test('leaves the switch off', () => {
      expect(screen.getByRole('switch', {name: 'Weather alerts'})).not.toBeChecked();
    });
  });

  test('a permission that was withdrawn later is shown', async () => {
    const {runtime, notificationCenter} = await setUpTwoCities({preferences: {isReminderOn: true}});
    notificationCenter.isGranted = false;
    await renderApp(runtime, SETTINGS_ROUTES);
    expect(await screen.findByText(/^Notifications are off for Veduta/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('a denied permission links to the system settings', async () => {
    const {runtime, services, location} = await setUpTwoCities();
    location.permission = 'denied';
    await renderApp(runtime, SETTINGS_ROUTES);
    await pressControl('Location, Off', 'link');
    expect(services.system.openSettings).toHaveBeenCalled();
  });

  test('a permission that was never asked shows the prompt', async () => {
    await openSettings();
    await pressControl('Location, Ask first');
    expect(await screen.findByRole('link', {name: 'Location, While using'})).toBeOnTheScreen();
  });
});

describe('Delete all my data', () => {
  const INSTALL = {preferences: {isReminderOn: true, areAlertsOn: true}, scenes: [buildScene()], snapshot: buildSnapshot({alerts: [buildAlert()]})};

  async function deleteAllData() {
    await pressControl('Delete all my data');
    await pressControl('Delete everything');
    await screen.findByText('Start where you are');
  }

  test.each(['shown', 'scheduled'])('it clears the %s notifications', async listName => {
    const {notificationCenter} = await openSettings(INSTALL);
    await deleteAllData();
    await waitFor(() => expect(notificationCenter[listName]).toEqual([]));
  });

  test('it clears the widgets', async () => {
    const {getTimeline} = await openSettings(INSTALL);
    await deleteAllData();
    await waitFor(() => expect(getTimeline().map(({content}) => content.summary)).toEqual(['Choose a city']));
  });

  test('it deletes the scene files', async () => {
    const {services} = await openSettings(INSTALL);
    await deleteAllData();
    expect(services.files.contents.size).toBe(0);
  });

  test('it sends a purge with the wallet’s token', async () => {
    const {server, services} = await openSettings(INSTALL);
    const token = await services.secrets.readDeviceToken();
    await deleteAllData();
    await waitFor(() => expect(server.getRequests('POST /purge')).toMatchObject([{token}]));
  });

  test('cancelling deletes nothing', async () => {
    const {runtime} = await openSettings(INSTALL);
    await pressControl('Delete all my data');
    await pressControl('Cancel');
    expect(runtime.scenes.records.getState().scenes).toHaveLength(1);
  });
});

test.each([
  ['ios', 'Tap Edit'],
  ['android', 'Tap Widgets'],
])('the widget guide has the steps of %s', async (platform, expectedStep) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  await openSettings();
  await pressControl('How to add a widget');
  expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
  replacedPlatform.restore();
});

test('the terms hold the notice that WeatherKit requires', async () => {
  await openSettings();
  await pressControl('Terms of use', 'link');
  expect(await screen.findByText(/IS AT YOUR SOLE RISK\. WEATHER DATA MAY NOT BE ACCURATE\./)).toBeOnTheScreen();
});
