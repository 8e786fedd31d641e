import {getNativeModule, setPlatform} from '@veduta/app/testing/nativeModules';

const {phoneLocation} = require('@veduta/app/services/phone/phoneLocation');

const nativeLocation = getNativeModule('ExpoLocation');

beforeEach(() => {
  jest.clearAllMocks();
  nativeLocation.getCurrentPositionAsync.mockResolvedValue({coords: {latitude: 48.8588, longitude: 2.2943, accuracy: 65}});
});

test.each([
  ['a grant', {status: 'granted', granted: true, canAskAgain: true}, 'granted'],
  ['a permission that was never requested', {status: 'undetermined', granted: false, canAskAgain: true}, 'undetermined'],
  ['Android’s expired "Only this time"', {status: 'denied', granted: false, canAskAgain: true}, 'undetermined'],
  ['a final refusal', {status: 'denied', granted: false, canAskAgain: false}, 'denied'],
])('maps %s', async (_description, response, expectedPermission) => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await phoneLocation.getPermission()).toBe(expectedPermission);
});

test('requests the foreground permission', async () => {
  await phoneLocation.requestPermission();
  expect(nativeLocation.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('returns a fix with its accuracy', async () => {
  expect(await phoneLocation.getFix()).toEqual({coordinates: {lat: 48.8588, lon: 2.2943}, accuracyMeters: 65});
});

test('reading a fix never shows Android’s settings dialog', async () => {
  await phoneLocation.getFix();
  expect(nativeLocation.getCurrentPositionAsync).toHaveBeenCalledWith(expect.objectContaining({mayShowUserSettingsDialog: false}));
});

test('reading a fix rejects while location services are off', async () => {
  nativeLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
  await expect(phoneLocation.getFix()).rejects.toThrow('unavailable');
});

test.each([
  ['android', 1],
  ['ios', 0],
])('on %s, requesting location services prompts %d times', async (platform, expectedPromptCount) => {
  setPlatform(platform);
  nativeLocation.enableNetworkProviderAsync = jest.fn().mockResolvedValue(null);
  await phoneLocation.requestLocationServices();
  expect(nativeLocation.enableNetworkProviderAsync).toHaveBeenCalledTimes(expectedPromptCount);
});

test('declining to turn on location services is not an error', async () => {
  setPlatform('android');
  nativeLocation.enableNetworkProviderAsync = jest.fn().mockRejectedValue(new Error('Unsatisfied device settings'));
  await expect(phoneLocation.requestLocationServices()).resolves.toBeUndefined();
});
