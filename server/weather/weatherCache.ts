import type {Clock} from '@veduta/domain/time';
import {getMaxAgeMs, type WeatherSnapshot, weatherSnapshotSchema} from '@veduta/domain/weather/snapshot';
import {createLoadingCache, type LoadingCache} from '@veduta/server/weather/loadingCache';

/** An entry takes about 18 kB. */
const MAX_ENTRY_COUNT = 2000;

/** Snapshots are cached as JSON text, so that a hit needs no serialization. */
export interface WeatherCacheEntry {
  json: string;
  expiresAtMs: number;
}

/** Shared by all devices. It is kept in memory because its keys are coordinates, which the server never stores. */
export type WeatherCache = LoadingCache<WeatherCacheEntry>;

export function createWeatherCache(clock: Clock): WeatherCache {
  return createLoadingCache({clock, maxEntryCount: MAX_ENTRY_COUNT, getTtlMs: entry => entry.expiresAtMs - clock.now().getTime()});
}

export function createCacheEntry(snapshot: WeatherSnapshot): WeatherCacheEntry {
  return {json: JSON.stringify(weatherSnapshotSchema.parse(snapshot)), expiresAtMs: Date.parse(snapshot.fetchedAt) + getMaxAgeMs(snapshot)};
}
