import type {Services} from '@veduta/app/services/services';
import {addOfflineSwitch} from '@veduta/dev/offlineSwitch';
import {createDevStore} from '@veduta/dev/store/devStore';

/** Adds the fakes that the browser preview and the development build share. */
export function addDevServices(services: Services): Services {
  return {
    ...services,
    ...addOfflineSwitch(services),
    billing: createDevStore(services),
  };
}
