import {getTableName, lt} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';

import {ApiError} from '@veduta/domain/apiError';
import type {Database} from '@veduta/server/database/database';
import {rateLimits} from '@veduta/server/limits/tables';

export interface RateLimitOptions {
  /** What is counted, such as `new devices per address`. It is unique, and appears in the error message. */
  name: string;
  limit: number;
  windowSeconds: number;
}

export interface RateLimit {
  /** Counts `points` (default 1) for `key`, and throws `rate_limited` past the limit. */
  consume(key: string, points?: number): Promise<void>;
}

export class RateLimitError extends ApiError {
  constructor(
    {name, limit, windowSeconds}: RateLimitOptions,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', `The limit on ${name} is ${limit} in ${windowSeconds} s. Retry in ${retryAfterSeconds} s.`);
  }
}

/** A fixed-window limit that all API processes share through PostgreSQL. Each call is one query, so call it outside transactions. */
export function createRateLimit(database: Database, options: RateLimitOptions): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: options.name,
    points: options.limit,
    duration: options.windowSeconds,
    // Past the limit, refusals cost no query until the window ends.
    inMemoryBlockOnConsumed: options.limit + 1,
  });

  return {
    async consume(key, points) {
      try {
        await limiter.consume(key, points);
      } catch (error) {
        throw error instanceof RateLimiterRes ? new RateLimitError(options, Math.ceil(error.msBeforeNext / 1000)) : error;
      }
    },
  };
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
