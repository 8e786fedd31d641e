import {gunzipSync, gzipSync} from 'node:zlib';

import {LRUCache} from 'lru-cache';

import {getMaxAgeMs, SNAPSHOT_RETENTION_MS, type WeatherSnapshot, weatherSnapshotSchema} from '@veduta/domain/weather/snapshot';

/** An entry takes about 10 kB. */
const MAX_ENTRY_COUNT = 4000;

/** A snapshot is cached as its response body, so that a hit needs no serialization or compression. */
export interface WeatherCacheEntry {
  gzippedJson: Buffer;
  fetchedAtMs: number;
  maxAgeMs: number;
}

/** Shared by all devices. It is kept in memory because its keys are coordinates, which the server never stores. */
export type WeatherCache = LRUCache<string, WeatherCacheEntry>;

export function createWeatherCache(): WeatherCache {
  return new LRUCache({max: MAX_ENTRY_COUNT, ttl: SNAPSHOT_RETENTION_MS});
}

export function createCacheEntry(snapshot: WeatherSnapshot): WeatherCacheEntry {
  return {gzippedJson: gzipSync(JSON.stringify(weatherSnapshotSchema.parse(snapshot))), fetchedAtMs: Date.parse(snapshot.fetchedAt), maxAgeMs: getMaxAgeMs(snapshot)};
}

export function readCacheEntry({gzippedJson}: WeatherCacheEntry): WeatherSnapshot {
  return JSON.parse(gunzipSync(gzippedJson).toString()) as WeatherSnapshot;
}
