import AsyncStorage from '@react-native-async-storage/async-storage';

import {createLocalPush} from '@veduta/app/notifications/localPush';
import type {AppServices} from '@veduta/app/runtime/runtime';
import {getApiUrl} from '@veduta/app/services/apiUrl';
import {phoneNetwork} from '@veduta/app/services/phone/phoneNetwork';
import {openBrowserFileStore} from '@veduta/dev/browser/browserFileStore';
import {browserLocation} from '@veduta/dev/browser/browserLocation';
import {browserMediaExporter} from '@veduta/dev/browser/browserMediaExporter';
import {browserNotificationCenter} from '@veduta/dev/browser/browserNotificationCenter';
import {browserSystem} from '@veduta/dev/browser/browserSystem';
import {API_URL_KEY, DEVICE_TOKEN_KEY} from '@veduta/dev/browser/storageKeys';
import {systemClock} from '@veduta/domain/time';

export async function createBrowserServices(): Promise<AppServices> {
  return {
    apiUrl: localStorage.getItem(API_URL_KEY) ?? getApiUrl(),
    clock: systemClock,
    createPush: createLocalPush,
    files: await openBrowserFileStore(),
    location: browserLocation,
    logger: console,
    mediaExporter: browserMediaExporter,
    network: phoneNetwork,
    notificationCenter: browserNotificationCenter,
    secrets: {readDeviceToken: () => AsyncStorage.getItem(DEVICE_TOKEN_KEY), writeDeviceToken: token => AsyncStorage.setItem(DEVICE_TOKEN_KEY, token)},
    system: browserSystem,
    // A browser has no background tasks and no widgets. The dev panel runs the former and previews the latter.
    backgroundScheduler: {registerRefreshTask: () => Promise.resolve()},
    widgetHost: {showTimeline: () => Promise.resolve()},
  };
}
