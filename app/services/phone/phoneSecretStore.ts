import * as SecureStore from 'expo-secure-store';
import {Platform} from 'react-native';

import {phoneFileStore} from '@veduta/app/services/phone/phoneFileStore';
import type {SecretStore} from '@veduta/app/services/secretStore';

const KEYCHAIN_KEY = 'deviceToken';

// Background refresh reads the token while the phone is locked. Without THIS_DEVICE_ONLY, an encrypted backup carries it to a new phone.
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK};

/** app.json passes the same file name to the withAndroidBackup plugin. */
const BACKUP_FILE_PATH = 'documents/device-token';

const keychainStore: SecretStore = {
  readDeviceToken: () => SecureStore.getItemAsync(KEYCHAIN_KEY, KEYCHAIN_OPTIONS),
  writeDeviceToken: token => SecureStore.setItemAsync(KEYCHAIN_KEY, token, KEYCHAIN_OPTIONS),
};

/** Uninstalling destroys the Android Keystore key behind SecureStore, so Android uses a private file that Auto Backup restores. */
const backupFileStore: SecretStore = {
  readDeviceToken: async () => (phoneFileStore.findFileUri(BACKUP_FILE_PATH) ? phoneFileStore.readText(BACKUP_FILE_PATH) : null),
  writeDeviceToken: token => phoneFileStore.writeText(BACKUP_FILE_PATH, token),
};

export function getPhoneSecretStore(): SecretStore {
  return Platform.OS === 'android' ? backupFileStore : keychainStore;
}
