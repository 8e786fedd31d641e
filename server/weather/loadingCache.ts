import {LRUCache} from 'lru-cache';

import type {Clock} from '@veduta/domain/time';

/** An in-memory cache that joins concurrent loads of one key. A failed load is not cached. */
export interface LoadingCache<Value> {
  get(key: string): Value | undefined;
  getOrLoad(key: string, loadValue: () => Promise<Value>): Promise<Value>;
  clear(): void;
}

interface LoadingCacheOptions<Value> {
  clock: Clock;
  maxEntryCount: number;
  getTtlMs: (value: Value) => number;
}

export function createLoadingCache<Value extends object | string>({clock, maxEntryCount, getTtlMs}: LoadingCacheOptions<Value>): LoadingCache<Value> {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    max: maxEntryCount,
    perf: {now: () => clock.now().getTime()},
    ttlResolution: 0,
    // Requests that wait for an entry still get its value if the entry is evicted meanwhile.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleValue, {context: loadValue, options}) {
      const value = await loadValue();
      // lru-cache reads a TTL of 0 as "never expires".
      options.ttl = Math.max(getTtlMs(value), 1);
      return value;
    },
  });

  return {
    get: key => cache.get(key),
    getOrLoad: (key, loadValue) => cache.forceFetch(key, {context: loadValue}),
    clear: () => cache.clear(),
  };
}
