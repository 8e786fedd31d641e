import {screen, waitFor} from '@testing-library/react-native';

import {pressControl} from '@veduta/app/scenes/testing/renderSceneApp';
import {emitNativeEvent, getNativeView} from '@veduta/app/testing/nativeControls';
import {renderApp} from '@veduta/app/testing/renderApp';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {buildWetSnapshot} from '@veduta/app/weather/testing/buildWetSnapshot';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

async function openNotifications(options?) {
  const context = await setUpTwoCities(options);
  await renderApp(context.runtime, [{name: 'Notifications'}]);
  return context;
}

const getTimePicker = () => getNativeView(props => props.onDateChange);
const pickTime = (hour: number, minute: number) => emitNativeEvent(getTimePicker(), 'onDateChange', {date: new Date(2026, 0, 14, hour, minute).getTime()});

test('a picked reminder time is shown in the user’s clock format', async () => {
  await openNotifications({preferences: {uses24HourClock: false}});
  await pressControl(/^Time, 7:30\sam/);
  await pickTime(18, 45);
  expect(await screen.findByRole('button', {name: /^Time, 6:45\spm/})).toBeOnTheScreen();
});

test('the time picker starts at the reminder time', async () => {
  await openNotifications({preferences: {reminderTime: '06:10'}});
  await pressControl('Time, 06:10');
  expect(new Date(getTimePicker().props.selection).toTimeString()).toMatch(/^06:10/);
});

test('turning the rain warning on schedules it', async () => {
  const quietHours = {isOn: false, start: '22:00', end: '07:00'};
  const {notificationCenter} = await openNotifications({preferences: {quietHours}, snapshot: buildWetSnapshot({firstMinuteIndex: 40})});
  await pressControl(/^Rain warning/, 'switch');
  await waitFor(() => expect(notificationCenter.scheduled).toMatchObject([{channel: 'rain'}]));
});

test('the quiet hours can be changed', async () => {
  await openNotifications();
  await pressControl('Quiet hours, 22:00 to 07:00');
  await pressControl('End, 07:00');
  await pickTime(8, 15);
  await pressControl('Back');
  expect(await screen.findByRole('button', {name: 'Quiet hours, 22:00 to 08:15'})).toBeOnTheScreen();
});

test('a city can be left out of the alerts', async () => {
  await openNotifications();
  await pressControl('Tokyo', 'checkbox');
  expect(await screen.findByText('Official warnings, in 1 of 2 cities')).toBeOnTheScreen();
});

test('the menu sets the lowest severity', async () => {
  const {runtime} = await openNotifications();
  await emitNativeEvent(
    getNativeView(({label}) => label === 'Severe and above'),
    'onIsOnChange',
    {isOn: true},
  );
  expect(runtime.preferences.getState().minAlertSeverity).toBe('severe');
});

test('a city without alert coverage says so', async () => {
  await openNotifications({snapshot: buildSnapshot({alertsStatus: 'unsupported'})});
  expect(screen.getByRole('checkbox', {name: 'Tokyo, Not available here'})).toBeOnTheScreen();
});
