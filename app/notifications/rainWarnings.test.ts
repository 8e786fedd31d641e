import {addMinutes, format, formatISO} from 'date-fns';
import fc from 'fast-check';

import {planRainWarnings} from '@veduta/app/notifications/rainWarningPlan';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {buildWetSnapshot} from '@veduta/app/weather/testing/buildWetSnapshot';
import {loadWeatherRuntime} from '@veduta/app/weather/testing/setUpWeatherTest';
import {buildHour} from '@veduta/domain/weather/testing/buildSnapshot';

/** Times in this file are on the phone's clock, which the city shares. */
const toDate = (time: string) => new Date(`2027-04-14T${time}`);
const buildWetHour = (time: string, overrides = {}) => buildHour(formatISO(toDate(time)), {conditionCode: 'Rain', precipChance: 0.8, ...overrides});
const NO_QUIET_HOURS = {isOn: false, start: '22:00', end: '07:00'};

/** Starts at 14:05 with `weather`. */
async function setUpWarnings(weather, preferences = {}) {
  const buildAt = (now: Date, options) => buildWetSnapshot({fetchedAt: formatISO(now), ...options});
  const context = await setUpTwoCities({preferences: {isRainWarningOn: true, ...preferences}, snapshot: buildAt(toDate('14:05'), weather)});
  const {advanceMinutes, notificationCenter, server, services} = context;

  /** Delivers what has become due, and refreshes in a new launch. */
  async function refreshAfter(minuteCount: number, newWeather) {
    advanceMinutes(minuteCount);
    for (const notification of notificationCenter.scheduled.filter(({date}) => date <= services.clock.now())) {
      await notificationCenter.cancelNotification(notification.id);
      await notificationCenter.showNotification(notification);
    }
    server.setHandler('GET /weather', () => buildAt(services.clock.now(), newWeather));
    const runtime = await loadWeatherRuntime(services);
    await runtime.weather.refreshCity(runtime.cities.getState().cities[0]);
    await runtime.notifications.updateNotifications();
  }

  const listScheduledTimes = () => notificationCenter.scheduled.filter(({channel}) => channel === 'rain').map(({date}) => format(date, 'HH:mm'));
  return {...context, refreshAfter, listScheduledTimes};
}

test.each([
  ['minutes', {firstMinuteIndex: 40}, 'Rain soon in Paris', 'Starting around 14:45', '14:30'],
  ['a likely hour', {hourly: [buildWetHour('17:00')]}, 'Rain likely in Paris', 'The hourly forecast shows it from about 17:00', '16:45'],
  [
    'an uncertain hour',
    {hourly: [buildWetHour('17:00', {conditionCode: 'Snow', precipChance: 0.3})]},
    'Snow possible in Paris',
    'The hourly forecast shows it from about 17:00',
    '16:45',
  ],
])('a warning from %s is worded to match', async (_source, weather, title, body, time) => {
  const {notificationCenter} = await setUpWarnings(weather);
  expect(notificationCenter.scheduled).toMatchObject([{channel: 'rain', title, body, date: toDate(time)}]);
});

test('the warning starts off', async () => {
  const {notificationCenter} = await setUpTwoCities({preferences: {quietHours: NO_QUIET_HOURS}, snapshot: buildWetSnapshot({firstMinuteIndex: 40})});
  expect(notificationCenter.scheduled).toEqual([]);
});

test('rain within the lead time is announced at once', async () => {
  const {notificationCenter} = await setUpWarnings({firstMinuteIndex: 10});
  expect(notificationCenter.shown).toMatchObject([{body: 'Starting around 14:15'}]);
});

test('rain that resumes after a lull gets no warning', async () => {
  const {notificationCenter, refreshAfter} = await setUpWarnings({conditionCode: 'Rain', precipIntensity: 2});
  await refreshAfter(10, {firstMinuteIndex: 30});
  expect([...notificationCenter.shown, ...notificationCenter.scheduled]).toEqual([]);
});

test('dry minutes postpone the warning of a wet hour', async () => {
  const {listScheduledTimes} = await setUpWarnings({hourly: [buildWetHour('14:00'), buildWetHour('15:00')]});
  expect(listScheduledTimes()).toEqual(['14:50']);
});

test('separate showers each get a warning', async () => {
  const {listScheduledTimes} = await setUpWarnings({hourly: ['16:00', '17:00', '20:00'].map(time => buildWetHour(time))});
  expect(listScheduledTimes()).toEqual(['15:45', '19:45']);
});

test.each([
  ['moves', {firstMinuteIndex: 50}, ['14:50']],
  ['cancels', {}, []],
  ['without minute data keeps', {minutes: [], minutesStatus: 'failed'}, ['14:30']],
])('a later refresh %s the warning', async (_effect, weather, expectedTimes) => {
  const {listScheduledTimes, refreshAfter} = await setUpWarnings({firstMinuteIndex: 40});
  await refreshAfter(10, weather);
  expect(listScheduledTimes()).toEqual(expectedTimes);
});

test('a shower that is delayed after its warning gets no second one', async () => {
  const {notificationCenter, refreshAfter} = await setUpWarnings({firstMinuteIndex: 40});
  await refreshAfter(30, {firstMinuteIndex: 40});
  await refreshAfter(30, {firstMinuteIndex: 10});
  expect([...notificationCenter.shown, ...notificationCenter.scheduled]).toHaveLength(1);
});

test.each([
  [{isOn: true, start: '16:00', end: '07:00'}, []],
  [{isOn: true, start: '15:00', end: '16:55'}, ['16:55']],
  [{isOn: false, start: '16:00', end: '07:00'}, ['16:45']],
])('with the quiet hours %j, rain at 17:00 is announced at %j', async (quietHours, expectedTimes) => {
  const {listScheduledTimes} = await setUpWarnings({hourly: [buildWetHour('17:00')]}, {quietHours});
  expect(listScheduledTimes()).toEqual(expectedTimes);
});

test.each([
  [{isRainWarningOn: false}, ['reminders']],
  [{isReminderOn: false}, ['rain']],
])('%j leaves only %j scheduled', async (changes, expectedChannels) => {
  const {notificationCenter, runtime} = await setUpWarnings({firstMinuteIndex: 40}, {isReminderOn: true});
  await runtime.preferences.updateState(changes);
  await runtime.notifications.updateNotifications();
  expect([...new Set(notificationCenter.scheduled.map(({channel}) => channel))]).toEqual(expectedChannels);
});

test('a shower whose forecast start wanders is announced at most once', () => {
  const refreshArbitrary = fc.record({elapsedMinutes: fc.nat(40), startMinute: fc.integer({min: 60, max: 120})});
  fc.assert(
    fc.property(fc.array(refreshArbitrary), refreshes => {
      let now = toDate('12:00');
      let plan = {warnings: [], records: []};
      let deliveryCount = 0;
      for (const {elapsedMinutes, startMinute} of refreshes) {
        now = addMinutes(now, elapsedMinutes);
        deliveryCount += plan.warnings.filter(({date}) => date <= now).length;
        const [startMs, endMs] = [startMinute, startMinute + 20].map(minute => addMinutes(toDate('12:00'), minute).getTime());
        plan = planRainWarnings([{startMs, endMs}], plan.records, NO_QUIET_HOURS, now);
      }
      expect(deliveryCount + plan.warnings.length).toBeLessThanOrEqual(1);
    }),
  );
});
