import {replaceNativeModule, setPlatform} from '@veduta/app/testing/nativeModules';

const ALERT = {id: 'alert-1', channel: 'alerts', title: 'Flood warning', body: 'Paris', url: 'veduta://alert?alertId=1'};
const NATIVE_NOTIFICATION = {date: 0, request: {identifier: ALERT.id, content: {data: {url: ALERT.url}}, trigger: null}};
const TAP_RESPONSE = {actionIdentifier: 'expo.modules.notifications.actions.DEFAULT', notification: NATIVE_NOTIFICATION};

const requestsById = new Map();
let lastResponse = null;

const permissions = replaceNativeModule('ExpoNotificationPermissionsModule', {getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn()});
const scheduler = replaceNativeModule('ExpoNotificationScheduler', {
  scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => void requestsById.set(identifier, {identifier, content, trigger})),
  getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
  cancelScheduledNotificationAsync: async identifier => void requestsById.delete(identifier),
});
const emitter = replaceNativeModule('ExpoNotificationsEmitter', {getLastNotificationResponse: () => lastResponse, clearLastNotificationResponse: () => (lastResponse = null)});
const handler = replaceNativeModule('ExpoNotificationsHandlerModule', {handleNotificationAsync: jest.fn()});
const presenter = replaceNativeModule('ExpoNotificationPresenter', {dismissAllNotificationsAsync: jest.fn()});
const channelManager = replaceNativeModule('ExpoNotificationChannelManager', {setNotificationChannelAsync: jest.fn()});
replaceNativeModule('ExpoPushTokenManager', {getDevicePushTokenAsync: async () => 'apns-token'});
replaceNativeModule('NotificationsServerRegistrationModule', {getRegistrationInfoAsync: async () => null});

// jest-expo reports Expo Go, where the library warns on import.
jest.mock('expo', () => ({...jest.requireActual('expo'), isRunningInExpoGo: () => false}));
// Jest resolves modules for iOS, so this selects the library's own Android file.
jest.mock('expo-notifications/build/setNotificationChannelAsync', () => jest.requireActual('expo-notifications/build/setNotificationChannelAsync.android'));

const {loadRuntime} = require('@veduta/app/runtime/runtime');
const {waitForBackgroundWork} = require('@veduta/app/scenes/testing/sceneRuntime');
const {createPhoneNotificationCenter} = require('@veduta/app/services/phone/phoneNotificationCenter');
const {setUpTwoCities} = require('@veduta/app/testing/setUpTwoCities');

const notificationCenter = createPhoneNotificationCenter();

beforeEach(() => {
  jest.clearAllMocks();
  requestsById.clear();
  lastResponse = null;
  permissions.getPermissionsAsync.mockResolvedValue({status: 'granted', granted: true});
});

test('11. With the language set to Spanish, the system gets a 07:30 reminder in Spanish', async () => {
  const {services} = await setUpTwoCities({preferences: {language: 'es', isReminderOn: true}});
  const {notifications} = await loadRuntime({...services, notificationCenter});

  await notifications.updateNotifications();

  const [{content, trigger}] = requestsById.values();
  expect({...content, ...trigger}).toMatchObject({hour: 7, minute: 30, title: 'Hoy en Paris', body: expect.stringContaining('máxima de 19°')});
});

describe('the permission', () => {
  test('is missing while Android’s app-wide switch is off', async () => {
    permissions.getPermissionsAsync.mockResolvedValue({status: 'denied', granted: true});
    expect(await notificationCenter.hasPermission()).toBe(false);
  });

  test.each([
    ['granted', true],
    ['denied', false],
  ])('request resolves a prompt that ends as %s to %s', async (status, expectedResult) => {
    permissions.requestPermissionsAsync.mockResolvedValue({status});
    expect(await notificationCenter.requestPermission()).toBe(expectedResult);
  });
});

describe('scheduling', () => {
  const REMINDER = {...ALERT, id: 'reminder-1', channel: 'reminders', date: new Date('2027-04-15T05:30:00Z')};

  test('uses a date trigger on the notification’s channel', async () => {
    await notificationCenter.scheduleNotification(REMINDER);
    expect(requestsById.get(REMINDER.id).trigger).toEqual({type: 'date', timestamp: REMINDER.date.getTime(), channelId: 'reminders'});
  });

  test.each([
    ['ios', {type: 'calendar', year: 2027, month: 4, day: 15, hour: 7, minute: 30, repeats: false}],
    ['android', {type: 'yearly', month: 3, day: 15, hour: 7, minute: 30, channelId: 'reminders'}],
  ])('on %s, a wall-clock time gets the trigger that the system supports', async (platform, expectedTrigger) => {
    setPlatform(platform);
    await notificationCenter.scheduleNotification({...REMINDER, date: new Date('2027-04-15T07:30'), followsWallClock: true});
    expect(requestsById.get(REMINDER.id).trigger).toEqual(expectedTrigger);
  });

  test('cancels only the given id', async () => {
    await notificationCenter.scheduleNotification(REMINDER);
    await notificationCenter.scheduleNotification({...REMINDER, id: 'reminder-2'});
    await notificationCenter.cancelNotification(REMINDER.id);
    expect(await notificationCenter.listScheduledIds()).toEqual(['reminder-2']);
  });

  test('rejects when the system refuses', async () => {
    scheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule notification'));
    await expect(notificationCenter.scheduleNotification(REMINDER)).rejects.toThrow('Failed to schedule');
  });
});

test.each([
  ['ios', null],
  ['android', {type: 'channel', channelId: 'alerts'}],
])('on %s, an immediate notification has the trigger %j', async (platform, expectedTrigger) => {
  setPlatform(platform);
  await notificationCenter.showNotification(ALERT);
  expect(requestsById.get(ALERT.id).trigger).toEqual(expectedTrigger);
});

test('a notification carries its link', async () => {
  await notificationCenter.showNotification(ALERT);
  expect(requestsById.get(ALERT.id).content.data).toEqual({url: ALERT.url});
});

test('Android gets a named channel for each kind', async () => {
  setPlatform('android');
  await notificationCenter.setChannelNames({reminders: 'Recordatorio', rain: 'Lluvia', alerts: 'Alertas'});
  expect(channelManager.setNotificationChannelAsync.mock.calls).toMatchObject([
    ['reminders', {name: 'Recordatorio'}],
    ['rain', {name: 'Lluvia'}],
    ['alerts', {name: 'Alertas'}],
  ]);
});

test.each([
  ['ios', 'apns-token'],
  ['android', null],
])('on %s, the push token is %s', async (platform, expectedToken) => {
  setPlatform(platform);
  expect(await notificationCenter.getPushToken()).toBe(expectedToken);
});

test('a notification shows while the app is in the foreground', async () => {
  handler.emit('onHandleNotification', {id: ALERT.id, notification: NATIVE_NOTIFICATION});
  await waitForBackgroundWork();
  expect(handler.handleNotificationAsync).toHaveBeenCalledWith(ALERT.id, expect.objectContaining({shouldShowBanner: true}));
});

test('shown notifications can be dismissed', async () => {
  await notificationCenter.dismissShownNotifications();
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describe('a tap', () => {
  test('that launched the app yields its link once', () => {
    lastResponse = TAP_RESPONSE;
    expect([notificationCenter.consumeLaunchUrl(), notificationCenter.consumeLaunchUrl()]).toEqual([ALERT.url, null]);
  });

  test('reaches a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = notificationCenter.subscribeToTaps(listener);
    emitter.emit('onDidReceiveNotificationResponse', TAP_RESPONSE);
    unsubscribe();
    emitter.emit('onDidReceiveNotificationResponse', TAP_RESPONSE);
    expect(listener.mock.calls).toEqual([[ALERT.url]]);
  });
});
