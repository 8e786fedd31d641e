import type {ServerContext} from '@veduta/server/context';
import {registerDeviceRoutes} from '@veduta/server/devices/routes';
import {registerFileRoutes} from '@veduta/server/files/routes';
import type {Api} from '@veduta/server/http/api';

export function registerApiRoutes(api: Api, context: ServerContext): void {
  registerDeviceRoutes(api, context);
  registerFileRoutes(api, context);
}
