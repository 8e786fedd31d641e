import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {emitNativeEvent, getNativeView} from '@veduta/app/testing/nativeControls';
import {renderApp} from '@veduta/app/testing/renderApp';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {buildScene} from '@veduta/domain/testing/buildScene';
import {buildAlert, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const SETTINGS_ROUTES = [{name: 'Tabs', params: {screen: 'Settings'}}] as const;

async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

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

test('a picked reminder time is shown in the user’s clock format', async () => {
  await openSettings({preferences: {uses24HourClock: false}});
  await pressControl('button', /^Reminder time, 7:30\sam/);
  await emitNativeEvent(
    getNativeView(props => props.onDateChange),
    'onDateChange',
    {date: new Date(2026, 0, 14, 18, 45).getTime()},
  );
  await pressControl('button', 'Back');
  expect(await screen.findByRole('button', {name: /^Reminder time, 6:45\spm/})).toBeOnTheScreen();
});

test('the time picker starts at the reminder time', async () => {
  await openSettings({preferences: {reminderTime: '06:10'}});
  await pressControl('button', 'Reminder time, 06:10');
  expect(new Date(getNativeView(props => props.onDateChange).props.selection).toTimeString()).toMatch(/^06:10/);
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
    await emitNativeEvent(screen.getByRole('switch', {name: 'Morning reminder'}).findByType('RCTSwitch'), 'onChange', {value: false});
    expect(runtime.preferences.getState().isReminderOn).toBe(false);
  });

  test('the permission is asked only when a switch is turned on', async () => {
    const {notificationCenter} = await openSettings();
    expect(notificationCenter.promptCount).toBe(0);
    await pressControl('switch', 'Morning reminder');
    expect(await screen.findByRole('switch', {name: 'Morning reminder', checked: true})).toBeOnTheScreen();
    expect(notificationCenter.promptCount).toBe(1);
  });

  test('a refusal is shown and leaves the switch off', async () => {
    const {notificationCenter} = await openSettings();
    notificationCenter.promptAnswer = false;
    await pressControl('switch', 'Weather alerts');
    expect(await screen.findByText(/^Notifications are off for Veduta/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', {name: 'Weather alerts'})).not.toBeChecked();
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
    await pressControl('link', 'Location, Off');
    expect(services.system.openSettings).toHaveBeenCalled();
  });

  test('a permission that was never asked shows the prompt', async () => {
    await openSettings();
    await pressControl('button', 'Location, Ask first');
    expect(await screen.findByRole('link', {name: 'Location, While using'})).toBeOnTheScreen();
  });
});

describe('Delete all my data', () => {
  const INSTALL = {preferences: {isReminderOn: true, areAlertsOn: true}, scenes: [buildScene()], snapshot: buildSnapshot({alerts: [buildAlert()]})};

  async function deleteAllData() {
    await pressControl('button', 'Delete all my data');
    await pressControl('button', 'Delete everything');
    await screen.findByText('Start where you are');
  }

  test('it clears the widgets and notifications', async () => {
    const {notificationCenter, getTimeline} = await openSettings(INSTALL);
    await deleteAllData();
    await waitFor(() => expect(notificationCenter.shown).toEqual([]));
    expect(notificationCenter.scheduled).toEqual([]);
    expect(getTimeline().map(({content}) => content.summary)).toEqual(['Choose a city']);
  });

  test('it purges the scenes and keeps the wallet’s token', async () => {
    const {server, services} = await openSettings(INSTALL);
    await deleteAllData();
    expect(services.files.contents.size).toBe(0);
    expect(server.getRequests('POST /purge').map(request => request.token)).toEqual([await services.secrets.readDeviceToken()]);
  });

  test('cancelling deletes nothing', async () => {
    const {runtime} = await openSettings(INSTALL);
    await pressControl('button', 'Delete all my data');
    await pressControl('button', 'Cancel');
    expect(runtime.scenes.records.getState().scenes).toHaveLength(1);
  });
});

test.each([
  ['ios', 'Tap Edit'],
  ['android', 'Tap Widgets'],
])('the widget guide has the steps of %s', async (platform, expectedStep) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  await openSettings();
  await pressControl('button', 'How to add a widget');
  expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
  replacedPlatform.restore();
});

test('the terms hold the notice that WeatherKit requires', async () => {
  await openSettings();
  await pressControl('link', 'Terms of use');
  expect(await screen.findByText(/IS AT YOUR SOLE RISK\. WEATHER DATA MAY NOT BE ACCURATE\./)).toBeOnTheScreen();
});
