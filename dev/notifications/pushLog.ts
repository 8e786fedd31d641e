import type {Push} from '@veduta/app/notifications/push';
import {useNotificationState} from '@veduta/dev/notifications/notificationState';

const MAX_LOGGED_CALL_COUNT = 3;

function logCall(methodName: keyof Push, ...values: unknown[]): void {
  const call = `${methodName}(${values.map(value => JSON.stringify(value)).join(', ')})`;
  useNotificationState.setState(({pushCalls}) => ({pushCalls: [...pushCalls.filter(loggedCall => loggedCall !== call), call].slice(-MAX_LOGGED_CALL_COUNT)}));
}

/** Logs each call to the dev panel. */
export function addPushLog(push: Push): Push {
  return {
    register(token, language) {
      logCall('register', token, language);
      return push.register(token, language);
    },
    schedule(time, widgetCityId) {
      logCall('schedule', time, widgetCityId);
      return push.schedule(time, widgetCityId);
    },
    cancel() {
      logCall('cancel');
      return push.cancel();
    },
    announceAlert(alert, city) {
      logCall('announceAlert', alert.title, city.place.name);
      return push.announceAlert(alert, city);
    },
  };
}
