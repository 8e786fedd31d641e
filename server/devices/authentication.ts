import {LRUCache} from 'lru-cache';

import {ApiError} from '@veduta/domain/apiError';
import type {Database} from '@veduta/server/database/database';
import {findDeviceId, hashToken} from '@veduta/server/devices/deviceStore';

const MAX_CACHED_TOKENS = 50_000;
const TOKEN_CACHE_TTL_MS = 10 * 60_000;

/** Resolves an `Authorization` header to a device id, or throws `unauthorized`. */
export type Authenticator = (authorizationHeader: string | undefined) => Promise<string>;

export function createAuthenticator(database: Database): Authenticator {
  // A token never changes its device, so the cache needs no invalidation across API processes.
  const deviceIds = new LRUCache<string, string>({max: MAX_CACHED_TOKENS, ttl: TOKEN_CACHE_TTL_MS, fetchMethod: tokenHash => findDeviceId(database, tokenHash)});

  return async authorizationHeader => {
    const token = authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1];
    const deviceId = token && (await deviceIds.fetch(hashToken(token)));
    if (!deviceId) {
      throw new ApiError('unauthorized', 'The Authorization header must hold a bearer token from POST /devices.');
    }
    return deviceId;
  };
}
