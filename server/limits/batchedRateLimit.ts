import {LRUCache} from 'lru-cache';

import type {Database} from '@veduta/server/database/database';
import {createRateLimit, type RateLimit, RateLimitError, type RateLimitOptions} from '@veduta/server/limits/rateLimit';

const BATCHES_PER_LIMIT = 20;
const MAX_TRACKED_KEYS = 50_000;

/**
 * A shared limit for checks on every request. Each process counts in memory and reports to PostgreSQL in batches,
 * so a key can exceed the limit by at most one batch (5%) per API process.
 */
export function createBatchedRateLimit(database: Database, options: RateLimitOptions): RateLimit {
  const sharedLimit = createRateLimit(database, options);
  const batchSize = Math.ceil(options.limit / BATCHES_PER_LIMIT);
  const unreportedPoints = new LRUCache<string, number>({max: MAX_TRACKED_KEYS, ttl: options.windowSeconds * 1000, noUpdateTTL: true});
  const blockedKeys = new LRUCache<string, true>({max: MAX_TRACKED_KEYS});

  return {
    async consume(key, points = 1) {
      const batchPoints = (unreportedPoints.get(key) ?? 0) + points;
      if (batchPoints < batchSize && !blockedKeys.has(key)) {
        unreportedPoints.set(key, batchPoints);
        return;
      }
      unreportedPoints.delete(key);
      try {
        await sharedLimit.consume(key, batchPoints);
        blockedKeys.delete(key);
      } catch (error) {
        if (error instanceof RateLimitError) {
          blockedKeys.set(key, true);
        }
        throw error;
      }
    },
  };
}
