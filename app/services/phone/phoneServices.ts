import {phoneFileStore} from '@veduta/app/services/phone/phoneFileStore';
import {phoneLocation} from '@veduta/app/services/phone/phoneLocation';
import {phoneMediaExporter} from '@veduta/app/services/phone/phoneMediaExporter';
import {phoneNetwork} from '@veduta/app/services/phone/phoneNetwork';
import {phoneSecretStore} from '@veduta/app/services/phone/phoneSecretStore';
import {phoneSystem} from '@veduta/app/services/phone/phoneSystem';
import type {Services} from '@veduta/app/services/services';
import {systemClock} from '@veduta/domain/time';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    clock: systemClock,
    files: phoneFileStore,
    location: phoneLocation,
    logger: console,
    mediaExporter: phoneMediaExporter,
    network: phoneNetwork,
    secrets: phoneSecretStore,
    system: phoneSystem,
  };
}
