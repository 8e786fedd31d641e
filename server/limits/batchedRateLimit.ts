import {LRUCache} from 'lru-cache';

import type {ServerContext} from '@veduta/server/context';
import {createResilientRateLimit, MAX_TRACKED_KEYS, RateLimitError, type RateLimitOptions} from '@veduta/server/limits/rateLimit';

const BATCHES_PER_LIMIT = 20;

/**
 * A shared limit for checks on every request. Each process counts in memory and reports to PostgreSQL in batches,
 * so a key can exceed the limit by at most one batch (5%) per API process.
 */
export function createBatchedRateLimit(context: ServerContext, options: RateLimitOptions): {countRequest(key: string): Promise<void>} {
  const sharedLimit = createResilientRateLimit(context, options);
  const batchSize = Math.ceil(options.limit / BATCHES_PER_LIMIT);
  const unreportedPoints = new LRUCache<string, number>({max: MAX_TRACKED_KEYS, ttl: options.windowSeconds * 1000, noUpdateTTL: true});
  const blockedKeys = new LRUCache<string, true>({max: MAX_TRACKED_KEYS});

  return {
    async countRequest(key) {
      const batchPoints = (unreportedPoints.get(key) ?? 0) + 1;
      if (batchPoints < batchSize && !blockedKeys.has(key)) {
        unreportedPoints.set(key, batchPoints);
        return;
      }
      unreportedPoints.delete(key);
      try {
        await sharedLimit.consumePoints(key, batchPoints);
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
