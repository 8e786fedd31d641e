import {secondsInMinute} from 'date-fns/constants';

import {ApiError} from '@veduta/domain/apiError';
import type {ServerContext} from '@veduta/server/context';
import {createAuthenticator} from '@veduta/server/devices/authentication';
import type {Api} from '@veduta/server/http/api';
import {createBatchedRateLimit} from '@veduta/server/limits/batchedRateLimit';
import {getClientAddress} from '@veduta/server/limits/clientAddress';

const PROXY_WARNING_INTERVAL_MS = 10 * 60_000;

function warnOfUntrustedProxy(api: Api, {logger}: ServerContext): void {
  let nextWarningTimeMs = 0;
  api.addHook('onRequest', (request, _reply, done) => {
    if (request.headers['x-forwarded-for'] && request.ip === request.socket.remoteAddress && performance.now() >= nextWarningTimeMs) {
      nextWarningTimeMs = performance.now() + PROXY_WARNING_INTERVAL_MS;
      logger.warn("A peer that is not in TRUSTED_PROXIES sent X-Forwarded-For. If it is your proxy, add it: its clients now share one address's limits.");
    }
    done();
  });
}

/** Checks the URL length, the rate limits and the bearer token before a request's body is read. */
export function registerRequestChecks(api: Api, context: ServerContext): void {
  const {settings} = context;
  const authenticator = createAuthenticator(context);
  const addressLimit = createBatchedRateLimit(context, {name: 'requests per address', limit: settings.MAX_REQUESTS_PER_ADDRESS_PER_MINUTE, windowSeconds: secondsInMinute});
  const deviceLimit = createBatchedRateLimit(context, {name: 'requests per device', limit: settings.MAX_REQUESTS_PER_DEVICE_PER_MINUTE, windowSeconds: secondsInMinute});

  warnOfUntrustedProxy(api, context);
  api.decorateRequest('deviceId', '');
  api.addHook('preParsing', async request => {
    const {headers, routeOptions, url} = request;
    if (url.length > settings.MAX_URL_LENGTH) {
      throw new ApiError('invalid_request', `The URL has ${url.length} characters; the limit is ${settings.MAX_URL_LENGTH}.`);
    }
    if (routeOptions.config.isUnlimited) {
      return;
    }
    await addressLimit.countRequest(getClientAddress(request));
    if (request.is404 || routeOptions.config.isPublic) {
      return;
    }
    const getDeviceId = routeOptions.config.worksWithoutDatabase ? authenticator.getDeviceIdIfReachable : authenticator.getDeviceId;
    const deviceId = await getDeviceId(headers.authorization);
    if (deviceId) {
      request.deviceId = deviceId;
      await deviceLimit.countRequest(deviceId);
    }
  });
}
