import {Accuracy, getCurrentPositionAsync, getForegroundPermissionsAsync, requestForegroundPermissionsAsync} from 'expo-location';

import type {LocationService} from '@veduta/app/services/location';

export const phoneLocation: LocationService = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async getCoordinates() {
    // By default, Android would ask to turn on location services every time the app opens.
    const {coords} = await getCurrentPositionAsync({accuracy: Accuracy.Low, mayShowUserSettingsDialog: false});
    return {lat: coords.latitude, lon: coords.longitude};
  },
};
