import {secondsInMinute} from 'date-fns/constants';

import {ApiError} from '@veduta/domain/apiError';
import type {ServerContext} from '@veduta/server/context';
import {createAuthenticator} from '@veduta/server/devices/authentication';
import type {Api} from '@veduta/server/http/api';
import {createBatchedRateLimit} from '@veduta/server/limits/batchedRateLimit';
import {getClientAddress} from '@veduta/server/limits/clientAddress';

/** Checks the URL length, the rate limits and the bearer token before a request's body is read. */
export function registerRequestChecks(api: Api, {clock, database, settings}: ServerContext): void {
  const authenticateDevice = createAuthenticator(database, clock);
  const addressLimit = createBatchedRateLimit(database, {name: 'requests per address', limit: settings.MAX_REQUESTS_PER_ADDRESS_PER_MINUTE, windowSeconds: secondsInMinute});
  const deviceLimit = createBatchedRateLimit(database, {name: 'requests per device', limit: settings.MAX_REQUESTS_PER_DEVICE_PER_MINUTE, windowSeconds: secondsInMinute});

  api.decorateRequest('deviceId', '');
  api.addHook('preParsing', async request => {
    if (request.url.length > settings.MAX_URL_LENGTH) {
      throw new ApiError('invalid_request', `The URL has ${request.url.length} characters; the limit is ${settings.MAX_URL_LENGTH}.`);
    }
    await addressLimit.consume(getClientAddress(request));
    if (!request.is404 && !request.routeOptions.config.isPublic) {
      request.deviceId = await authenticateDevice(request.headers.authorization);
      await deviceLimit.consume(request.deviceId);
    }
  });
}
