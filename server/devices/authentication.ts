import {LRUCache} from 'lru-cache';

import {ApiError} from '@veduta/domain/apiError';
import type {Clock} from '@veduta/domain/time';
import type {Database} from '@veduta/server/database/database';
import {hashToken, recordDeviceUse} from '@veduta/server/devices/deviceStore';

const MAX_CACHED_TOKENS = 50_000;
/** Also the precision of a device's `lastUsedAt`, which is written on a cache miss. */
const TOKEN_CACHE_TTL_MS = 10 * 60_000;

/** Resolves an `Authorization` header to a device id, or throws `unauthorized`. */
export type Authenticator = (authorizationHeader: string | undefined) => Promise<string>;

export function parseBearerToken(authorizationHeader: string | undefined): string {
  const token = authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'The Authorization header must be "Bearer <token>", with a token from POST /devices.');
  }
  return token;
}

export function createAuthenticator(database: Database, clock: Clock): Authenticator {
  // A token never changes its device, so the cache needs no invalidation across API processes.
  const deviceIds = new LRUCache<string, string>({max: MAX_CACHED_TOKENS, ttl: TOKEN_CACHE_TTL_MS, fetchMethod: tokenHash => recordDeviceUse(database, tokenHash, clock.now())});

  return async authorizationHeader => {
    const deviceId = await deviceIds.fetch(hashToken(parseBearerToken(authorizationHeader)));
    if (!deviceId) {
      throw new ApiError('unauthorized', 'No device has this bearer token. POST /devices issues one.');
    }
    return deviceId;
  };
}
