import type {AppServices} from '@veduta/app/runtime/runtime';
import {addPushLog} from '@veduta/dev/notifications/pushLog';
import {addScheduleLog} from '@veduta/dev/notifications/scheduleLog';
import {addOfflineSwitch} from '@veduta/dev/offlineSwitch';
import {createDevStore} from '@veduta/dev/store/devStore';

/** Adds the fakes that the browser preview and the development build share. */
export function addDevServices(services: AppServices): AppServices {
  return {
    ...services,
    ...addOfflineSwitch(services),
    billing: createDevStore(services),
    createPush: context => addPushLog(services.createPush(context)),
    notificationCenter: addScheduleLog(services.notificationCenter),
  };
}
