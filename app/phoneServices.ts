import {Platform} from 'react-native';

import {createLocalPush} from '@veduta/app/notifications/localPush';
import type {AppServices} from '@veduta/app/runtime/runtime';
import {phoneBackgroundScheduler} from '@veduta/app/services/phone/phoneBackgroundScheduler';
import {phoneFileStore} from '@veduta/app/services/phone/phoneFileStore';
import {phoneLocation} from '@veduta/app/services/phone/phoneLocation';
import {phoneMediaExporter} from '@veduta/app/services/phone/phoneMediaExporter';
import {phoneNetwork} from '@veduta/app/services/phone/phoneNetwork';
import {createPhoneNotificationCenter} from '@veduta/app/services/phone/phoneNotificationCenter';
import {getPhoneSecretStore} from '@veduta/app/services/phone/phoneSecretStore';
import {createPhoneSystem} from '@veduta/app/services/phone/phoneSystem';
import {androidWidgetHost} from '@veduta/app/widgets/android/androidWidgetHost';
import {createIosWidgetHost} from '@veduta/app/widgets/ios/iosWidgetHost';
import {systemClock} from '@veduta/domain/time';

export function createPhoneServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    backgroundScheduler: phoneBackgroundScheduler,
    clock: systemClock,
    createPush: createLocalPush,
    files: phoneFileStore,
    location: phoneLocation,
    logger: console,
    mediaExporter: phoneMediaExporter,
    network: phoneNetwork,
    notificationCenter: createPhoneNotificationCenter(),
    secrets: getPhoneSecretStore(),
    system: createPhoneSystem(),
    widgetHost: Platform.OS === 'ios' ? createIosWidgetHost() : androidWidgetHost,
  };
}
