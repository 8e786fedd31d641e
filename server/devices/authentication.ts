import {LRUCache} from 'lru-cache';

import {ApiError} from '@veduta/domain/apiError';
import type {ServerContext} from '@veduta/server/context';
import {hashToken, recordDeviceUse} from '@veduta/server/devices/deviceStore';

const MAX_CACHED_TOKENS = 50_000;
/** Also the precision of a device's `lastUsedAt`, which is written on a cache miss. */
const TOKEN_CACHE_TTL_MS = 10 * 60_000;

/** Each function resolves an `Authorization` header to a device id, or throws `unauthorized`. */
export interface Authenticator {
  getDeviceId: (authorizationHeader: string | undefined) => Promise<string>;
  /** Resolves to null if the token is not cached and the database is unreachable. */
  getDeviceIdIfReachable: (authorizationHeader: string | undefined) => Promise<string | null>;
}

export function parseBearerToken(authorizationHeader: string | undefined): string {
  const token = authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'The Authorization header must be "Bearer <token>", with a token from POST /devices.');
  }
  return token;
}

function rejectUnknownToken(): never {
  throw new ApiError('unauthorized', 'No device has this bearer token. POST /devices issues one.');
}

export function createAuthenticator({clock, database, databaseBreaker}: ServerContext): Authenticator {
  // A token never changes its device, so the cache needs no invalidation across API processes.
  const deviceIds = new LRUCache<string, string>({max: MAX_CACHED_TOKENS, ttl: TOKEN_CACHE_TTL_MS, fetchMethod: tokenHash => recordDeviceUse(database, tokenHash, clock.now())});
  return {
    async getDeviceId(authorizationHeader) {
      return (await deviceIds.fetch(hashToken(parseBearerToken(authorizationHeader)))) ?? rejectUnknownToken();
    },
    async getDeviceIdIfReachable(authorizationHeader) {
      const tokenHash = hashToken(parseBearerToken(authorizationHeader));
      const deviceId = deviceIds.get(tokenHash) ?? (await databaseBreaker.execute(() => deviceIds.fetch(tokenHash)).catch(() => null));
      return deviceId === undefined ? rejectUnknownToken() : deviceId;
    },
  };
}
