import appConfig from '@veduta/app/app.json';
import {getNativeModule, replaceNativeModule, setPlatform} from '@veduta/app/testing/nativeModules';

const keychainItems = new Map();
const keychain = replaceNativeModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK: 1,
  WHEN_UNLOCKED: 5,
  getValueWithKeyAsync: jest.fn(async key => keychainItems.get(key)?.value ?? null),
  setValueWithKeyAsync: jest.fn(async (value, key, options) => void keychainItems.set(key, {value, options})),
});

const {deleteAllData} = require('@veduta/app/runtime/deleteAllData');
const {loadRuntime} = require('@veduta/app/runtime/runtime');
const {phoneFileStore} = require('@veduta/app/services/phone/phoneFileStore');
const {getPhoneSecretStore} = require('@veduta/app/services/phone/phoneSecretStore');
const {createTestServices} = require('@veduta/app/testing/testServices');

const nativeFileSystem = getNativeModule('FileSystem');

beforeEach(() => {
  keychainItems.clear();
  nativeFileSystem.__resetMockFileSystem();
});

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('a new install has no token', async () => {
    expect(await getPhoneSecretStore().readDeviceToken()).toBeNull();
  });

  test('the token survives "Delete all my data"', async () => {
    const secrets = getPhoneSecretStore();
    await secrets.writeDeviceToken('secret');
    await deleteAllData(await loadRuntime(createTestServices({files: phoneFileStore, secrets})), 'everywhere');
    expect(await secrets.readDeviceToken()).toBe('secret');
  });
});

describe('the Keychain', () => {
  test('keeps the token readable for a background refresh', async () => {
    await getPhoneSecretStore().writeDeviceToken('secret');
    expect(keychainItems.get('deviceToken').options).toEqual({keychainAccessible: keychain.AFTER_FIRST_UNLOCK});
  });

  test('is not taken for a new install while it is locked', async () => {
    keychain.getValueWithKeyAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
    await expect(getPhoneSecretStore().readDeviceToken()).rejects.toThrow('not allowed');
  });

  test('reports a failed write', async () => {
    keychain.setValueWithKeyAsync.mockRejectedValueOnce(new Error('I/O error'));
    await expect(getPhoneSecretStore().writeDeviceToken('secret')).rejects.toThrow('I/O error');
  });
});

test('Android stores the token in the file that its backup rules name', async () => {
  setPlatform('android');
  const [, {filePath}] = appConfig.expo.plugins.find(([name]) => name.endsWith('withAndroidBackup'));
  await getPhoneSecretStore().writeDeviceToken('secret');
  expect(new nativeFileSystem.FileSystemFile(nativeFileSystem.documentDirectory + filePath).textSync()).toBe('secret');
});
