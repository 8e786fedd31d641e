import {Accuracy, enableNetworkProviderAsync, getCurrentPositionAsync, getForegroundPermissionsAsync, requestForegroundPermissionsAsync} from 'expo-location';

import type {LocationService} from '@veduta/app/services/location';

export const phoneLocation: LocationService = {
  async getPermission() {
    // Android's `status` is `denied` after "Only this time" expires. Only `canAskAgain` tells that from a refusal.
    const {granted, canAskAgain} = await getForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    await requestForegroundPermissionsAsync();
  },
  // It rejects when the user declines, and `getFix` then reports the failure.
  requestLocationServices: () => enableNetworkProviderAsync().catch(() => undefined),
  async getFix() {
    // By default, Android would ask to turn on location services every time the app opens.
    const {coords} = await getCurrentPositionAsync({accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false});
    return {coordinates: {lat: coords.latitude, lon: coords.longitude}, accuracyMeters: coords.accuracy ?? Infinity};
  },
};
