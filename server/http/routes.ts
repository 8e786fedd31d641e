import {registerCreditRoutes} from '@veduta/server/credits/routes';
import {registerDeviceRoutes} from '@veduta/server/devices/routes';
import {registerFileRoutes} from '@veduta/server/files/routes';
import type {Api} from '@veduta/server/http/api';
import type {ApiContext} from '@veduta/server/http/apiContext';
import {registerMembershipRoutes} from '@veduta/server/membership/routes';
import {registerPlaceRoutes} from '@veduta/server/places/routes';
import {registerPreviewRoutes} from '@veduta/server/previews/routes';
import {registerPurchaseRoutes} from '@veduta/server/purchases/routes';
import {registerSceneRoutes} from '@veduta/server/scenes/routes';
import {registerWeatherRoutes} from '@veduta/server/weather/routes';

export function registerApiRoutes(api: Api, context: ApiContext): void {
  registerDeviceRoutes(api, context);
  registerSceneRoutes(api, context);
  registerCreditRoutes(api, context);
  registerMembershipRoutes(api, context);
  registerPurchaseRoutes(api, context);
  registerFileRoutes(api, context);
  registerPlaceRoutes(api, context);
  registerPreviewRoutes(api, context);
  registerWeatherRoutes(api, context);
}
