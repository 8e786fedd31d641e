import {millisecondsInMinute, secondsInDay} from 'date-fns/constants';

import type {Atlas, PlaceQuery} from '@veduta/atlas/atlas';
import {ApiError} from '@veduta/domain/apiError';
import {roundCoordinates} from '@veduta/domain/place';
import {mergeSnapshots} from '@veduta/domain/weather/mergeSnapshots';
import type {ServerContext} from '@veduta/server/context';
import {createResilientRateLimit} from '@veduta/server/limits/rateLimit';
import {resolvePlace} from '@veduta/server/places/placeQuery';
import {createWeatherBudget} from '@veduta/server/weather/weatherBudget';
import {createCacheEntry, readCacheEntry, type WeatherCache, type WeatherCacheEntry} from '@veduta/server/weather/weatherCache';
import type {WeatherProvider, WeatherQuery} from '@veduta/server/weather/weatherProvider';

/** Generate needs a snapshot under an hour old. */
const RESERVE_MAX_AGE_MS = 45 * millisecondsInMinute;

export interface SnapshotRequest extends PlaceQuery {
  isBackground: boolean;
  clientAddress: string;
}

function getCacheKey(query: PlaceQuery): string {
  const {lat, lon} = roundCoordinates(query);
  return [lat, lon, query.placeId, query.language].join('/');
}

/** The loader resolves to a fresh entry if it can get one, and otherwise to the last one. */
export function createSnapshotLoader(
  context: ServerContext & {atlas: Atlas; weatherCache: WeatherCache; weatherProvider: WeatherProvider},
): (request: SnapshotRequest) => Promise<WeatherCacheEntry> {
  const {atlas, clock, metrics, settings, weatherCache, weatherProvider} = context;
  const addressLimit = createResilientRateLimit(context, {
    name: 'weather fetches per address',
    limit: settings.MAX_WEATHER_FETCHES_PER_ADDRESS_PER_DAY,
    windowSeconds: secondsInDay,
  });
  const budget = createWeatherBudget(context);
  const pendingFetches = new Map<string, Promise<WeatherCacheEntry>>();

  function findFreshEntry(key: string): WeatherCacheEntry | undefined {
    const entry = weatherCache.get(key);
    if (!entry) {
      return undefined;
    }
    // An entry from the future was fetched while the clock was ahead.
    const ageMs = Math.abs(clock.now().getTime() - entry.fetchedAtMs);
    return ageMs < (budget.isInReserve() ? RESERVE_MAX_AGE_MS : entry.maxAgeMs) ? entry : undefined;
  }

  async function fetchEntry(key: string, query: WeatherQuery): Promise<WeatherCacheEntry> {
    const snapshot = await weatherProvider.fetchSnapshot(query, budget.meterCall);
    const previousEntry = weatherCache.get(key);
    const entry = createCacheEntry(mergeSnapshots(previousEntry && readCacheEntry(previousEntry), snapshot));
    weatherCache.set(key, entry);
    return entry;
  }

  function joinFetch(key: string, query: WeatherQuery): Promise<WeatherCacheEntry> {
    const pendingFetch = pendingFetches.get(key) ?? fetchEntry(key, query).finally(() => pendingFetches.delete(key));
    pendingFetches.set(key, pendingFetch);
    return pendingFetch;
  }

  async function refreshEntry(key: string, request: SnapshotRequest): Promise<WeatherCacheEntry> {
    const {place} = resolvePlace(atlas, request);
    // These are checked before joining, so that one request's refusal never reaches another.
    await addressLimit.consumePoints(request.clientAddress);
    if (request.isBackground) {
      await budget.checkBackgroundShare();
    }
    return findFreshEntry(key) ?? joinFetch(key, {coordinates: roundCoordinates(request), place, language: request.language});
  }

  return async request => {
    const key = getCacheKey(request);
    const freshEntry = findFreshEntry(key);
    metrics.cacheLookups.inc({cache: 'weather', result: freshEntry ? 'hit' : 'miss'});
    try {
      return freshEntry ?? (await refreshEntry(key, request));
    } catch (error) {
      const staleEntry = weatherCache.get(key);
      if (staleEntry && error instanceof ApiError) {
        return staleEntry;
      }
      throw error;
    }
  };
}
