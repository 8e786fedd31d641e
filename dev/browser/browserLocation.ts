import type {LocationService} from '@veduta/app/services/location';
import {phoneLocation} from '@veduta/app/services/phone/phoneLocation';

/** In a browser expo-location reports `canAskAgain` even after a refusal, so the permission is read directly. */
export const browserLocation: LocationService = {
  ...phoneLocation,
  async getPermission() {
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    return state === 'prompt' ? 'undetermined' : state;
  },
};
