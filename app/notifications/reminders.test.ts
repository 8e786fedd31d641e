import {addHours, format, subMinutes} from 'date-fns';

import {refreshWeather} from '@veduta/app/runtime/refreshWeather';
import {updateSystemSurfaces, watchSystemSurfaces} from '@veduta/app/runtime/systemSurfaces';
import {waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {PARIS, TOKYO} from '@veduta/app/weather/testing/cities';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const REMINDER_ON = {isReminderOn: true};

function buildSnapshotWithDays(getChanges: (dayIndex: number) => object) {
  return buildSnapshot({hourly: [], daily: buildSnapshot().daily.map((day, dayIndex) => ({...day, ...getChanges(dayIndex)}))});
}

function listTimes(reminders) {
  return [...new Set(reminders.map(({date}) => format(date, 'HH:mm')))];
}

test('the reminder starts off', async () => {
  const {notificationCenter} = await setUpTwoCities();
  expect(notificationCenter.scheduled).toEqual([]);
});

test('a month of reminders is scheduled at 07:30 on the phone’s clock', async () => {
  const {notificationCenter} = await setUpTwoCities({preferences: REMINDER_ON});
  expect(notificationCenter.scheduled.length).toBeGreaterThanOrEqual(29);
  expect(listTimes(notificationCenter.scheduled)).toEqual(['07:30']);
});

test('each reminder has the forecast of its own day', async () => {
  const {notificationCenter} = await setUpTwoCities({preferences: REMINDER_ON, snapshot: buildSnapshotWithDays(dayIndex => ({high: 14 + dayIndex}))});
  const firstWeek = notificationCenter.scheduled.slice(0, 7);
  const daysOfMonth = firstWeek.map(({date}) => addHours(date, 9).toLocaleDateString('en', {day: 'numeric', timeZone: PARIS.timezone}));

  expect(firstWeek).toHaveLength(7);
  expect(firstWeek.map(({body}) => body)).toEqual(daysOfMonth.map(day => `Mostly sunny, high ${day}°, low 9°`));
});

test('a reminder beyond the forecast states no weather', async () => {
  const {notificationCenter} = await setUpTwoCities({preferences: REMINDER_ON});
  expect(notificationCenter.scheduled.at(-1)).toMatchObject({title: 'Today in Paris', body: 'Open Veduta to see the forecast.'});
});

test('temperatures that round to zero read 0°', async () => {
  const {notificationCenter} = await setUpTwoCities({preferences: REMINDER_ON, snapshot: buildSnapshotWithDays(() => ({high: 0.3, low: -0.29}))});
  expect(notificationCenter.scheduled[0].body).toBe('Mostly sunny, high 0°, low 0°');
});

test('a refresh rebuilds the reminders', async () => {
  const {runtime, server, notificationCenter, advanceMinutes} = await setUpTwoCities({preferences: REMINDER_ON});
  server.setHandler('GET /weather', () => buildSnapshotWithDays(() => ({conditionCode: 'Rain', precipChance: 0.8})));
  advanceMinutes(20);
  const stopWatching = watchSystemSurfaces(runtime);

  await refreshWeather(runtime);
  await waitForBackgroundWork();
  stopWatching();

  expect(notificationCenter.scheduled[3].body).toBe('Rain, high 19°, low 9°, 80% chance of precipitation');
});

describe('a change of preference rebuilds the reminders', () => {
  async function listRemindersAfter(changes) {
    const {runtime, notificationCenter} = await setUpTwoCities({preferences: REMINDER_ON});
    const stopWatching = watchSystemSurfaces(runtime);
    await waitForBackgroundWork();
    await runtime.preferences.updateState(changes);
    await waitForBackgroundWork();
    stopWatching();
    return notificationCenter.scheduled;
  }

  test.each([
    [{language: 'es'}, {title: 'Hoy en Paris', body: 'Bastante soleado, máxima de 19°, mínima de 9°'}],
    [{unit: 'F'}, {body: 'Mostly sunny, high 66°, low 48°'}],
    [{widgetCityId: TOKYO.id}, {title: 'Today in Tokyo', url: `veduta://weather?cityId=${TOKYO.id}`}],
  ])('%j', async (changes, expected) => {
    expect((await listRemindersAfter(changes))[0]).toMatchObject(expected);
  });

  test('a new time leaves none at the old time', async () => {
    expect(listTimes(await listRemindersAfter({reminderTime: '06:45'}))).toEqual(['06:45']);
  });

  test('turning it off leaves none', async () => {
    expect(await listRemindersAfter({isReminderOn: false})).toEqual([]);
  });
});

test('an update keeps a reminder that the system is late in delivering', async () => {
  const {runtime, notificationCenter, advanceMinutes} = await setUpTwoCities({preferences: REMINDER_ON});
  const [dueReminder] = notificationCenter.scheduled;
  advanceMinutes((dueReminder.date.getTime() - runtime.services.clock.now().getTime()) / 60_000 + 10);

  await updateSystemSurfaces(runtime);

  expect(notificationCenter.scheduled[0]).toBe(dueReminder);
});

test('a time that has just passed starts tomorrow', async () => {
  const {runtime, notificationCenter} = await setUpTwoCities();
  await runtime.preferences.updateState({isReminderOn: true, reminderTime: format(subMinutes(runtime.services.clock.now(), 5), 'HH:mm')});
  await updateSystemSurfaces(runtime);
  expect(notificationCenter.scheduled[0].date).toEqual(new Date('2027-04-15T12:00:00Z'));
});
