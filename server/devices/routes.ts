import {secondsInHour} from 'date-fns/constants';

import {deviceCredentialsSchema, deviceRegistrationSchema, pushRegistrationSchema} from '@veduta/domain/device';
import type {ServerContext} from '@veduta/server/context';
import {createDevice, findOrCreateDevice, savePushRegistration} from '@veduta/server/devices/deviceStore';
import {type Api, noContentSchema} from '@veduta/server/http/api';
import {getClientAddress} from '@veduta/server/limits/clientAddress';
import {createRateLimit} from '@veduta/server/limits/rateLimit';

export function registerDeviceRoutes(api: Api, {database, settings}: ServerContext): void {
  const newDeviceLimit = createRateLimit(database, {name: 'new devices per address', limit: settings.MAX_NEW_DEVICES_PER_ADDRESS_PER_HOUR, windowSeconds: secondsInHour});

  api.post(
    '/devices',
    {
      config: {isPublic: true},
      schema: {
        operationId: 'createDevice',
        summary: 'Register an anonymous device with an empty wallet',
        tags: ['devices'],
        body: deviceRegistrationSchema.nullish(),
        response: {201: deviceCredentialsSchema},
      },
    },
    async (request, reply) => {
      await newDeviceLimit.consumePoints(getClientAddress(request));
      const token = request.body?.token;
      return reply.code(201).send(token ? await findOrCreateDevice(database, token) : await createDevice(database));
    },
  );

  api.put(
    '/devices/me/push',
    {
      schema: {
        operationId: 'registerPush',
        summary: "Store the device's language and push token",
        tags: ['devices'],
        body: pushRegistrationSchema,
        response: {204: noContentSchema},
      },
    },
    async (request, reply) => {
      await savePushRegistration(database, request.deviceId, request.body);
      return reply.code(204).send();
    },
  );
}
