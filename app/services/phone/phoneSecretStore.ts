import * as SecureStore from 'expo-secure-store';

import type {SecretStore} from '@veduta/app/services/secretStore';

const DEVICE_TOKEN_KEY = 'deviceToken';

// Background refresh reads the token while the phone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK};

export const phoneSecretStore: SecretStore = {
  readDeviceToken: () => SecureStore.getItemAsync(DEVICE_TOKEN_KEY, OPTIONS),
  writeDeviceToken: token => SecureStore.setItemAsync(DEVICE_TOKEN_KEY, token, OPTIONS),
};
