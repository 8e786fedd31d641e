import {getTableName, lt} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';
import {type RateLimiterAbstract, RateLimiterMemory, RateLimiterPostgres, type RateLimiterRes} from 'rate-limiter-flexible';

import {ApiError} from '@veduta/domain/apiError';
import type {ServerContext} from '@veduta/server/context';
import type {Database} from '@veduta/server/database/database';
import {rateLimits} from '@veduta/server/limits/tables';

export const MAX_TRACKED_KEYS = 50_000;
/** Allows for clock skew between processes. */
const MAX_WINDOW_STRETCH = 1.5;

export interface RateLimitOptions {
  /** What is counted, such as `new devices per address`. It is unique, and appears in the error message. */
  name: string;
  limit: number;
  windowSeconds: number;
}

export interface RateLimit {
  /** Counts `points` (default 1) for `key` and returns the window's total. It throws `rate_limited` past the limit. */
  consumePoints(key: string, points?: number): Promise<number>;
}

export class RateLimitError extends ApiError {
  constructor({name, limit, windowSeconds}: RateLimitOptions, retryAfterSeconds: number) {
    super('rate_limited', `The limit on ${name} is ${limit} in ${windowSeconds} s. Retry in ${retryAfterSeconds} s.`, {retryAfterSeconds});
  }
}

type Counter = (key: string, points: number) => Promise<RateLimiterRes>;

function createCounter(limiter: RateLimiterAbstract): Counter {
  return async (key, points) => {
    const result = await limiter.penalty(key, points);
    // A window that ends too late was opened before the clock was set back.
    return result.msBeforeNext > MAX_WINDOW_STRETCH * limiter.duration * 1000 ? limiter.set(key, points, limiter.duration) : result;
  };
}

function createSharedCounter(database: Database, {name, limit, windowSeconds}: RateLimitOptions): Counter {
  const storage = {storeClient: database.$client, storeType: 'pool', tableName: getTableName(rateLimits), tableCreated: true, clearExpiredByTimeout: false};
  return createCounter(new RateLimiterPostgres({...storage, keyPrefix: name, points: limit, duration: windowSeconds}));
}

function createLimit(countPoints: Counter, options: RateLimitOptions): RateLimit {
  // Past the limit, refusals cost no query until the window ends.
  const blockedKeys = new LRUCache<string, true>({max: MAX_TRACKED_KEYS});
  return {
    async consumePoints(key, points = 1) {
      if (!blockedKeys.has(key)) {
        const {consumedPoints, msBeforeNext} = await countPoints(key, points);
        if (consumedPoints <= options.limit) {
          return consumedPoints;
        }
        blockedKeys.set(key, true, {ttl: Math.max(msBeforeNext, 1)});
      }
      throw new RateLimitError(options, Math.ceil(blockedKeys.getRemainingTTL(key) / 1000));
    },
  };
}

/** A fixed-window limit that all API processes share through PostgreSQL. Each call is one query, so call it outside transactions. */
export function createRateLimit(database: Database, options: RateLimitOptions): RateLimit {
  return createLimit(createSharedCounter(database, options), options);
}

/** Like `createRateLimit`, but while the database is unreachable it applies to this process's own count. */
export function createResilientRateLimit({database, databaseBreaker}: Pick<ServerContext, 'database' | 'databaseBreaker'>, options: RateLimitOptions): RateLimit {
  const countInDatabase = createSharedCounter(database, options);
  const countInMemory = createCounter(new RateLimiterMemory({points: options.limit, duration: options.windowSeconds}));
  return createLimit(async (key, points) => {
    const localResult = await countInMemory(key, points);
    return databaseBreaker.execute(() => countInDatabase(key, points)).catch(() => localResult);
  }, options);
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
