import type {ServerContext} from '@veduta/server/context';
import {registerDeviceRoutes} from '@veduta/server/devices/routes';
import {registerFileRoutes} from '@veduta/server/files/routes';
import type {Api} from '@veduta/server/http/api';
import {registerPlaceRoutes} from '@veduta/server/places/routes';
import {registerWeatherRoutes} from '@veduta/server/weather/routes';

export function registerApiRoutes(api: Api, context: ServerContext): void {
  registerDeviceRoutes(api, context);
  registerFileRoutes(api, context);
  registerPlaceRoutes(api, context);
  registerWeatherRoutes(api, context);
}
