import type {QueryObserverOptions, QueryState} from '@tanstack/react-query';

import {type City, getCityParams} from '@veduta/app/cities/city';
import {findCity} from '@veduta/app/cities/cityStore';
import type {Runtime} from '@veduta/app/runtime/runtime';
import type {Language} from '@veduta/domain/language';
import {getMaxAgeMs, type WeatherSnapshot, weatherSnapshotSchema} from '@veduta/domain/weather/snapshot';

export const WEATHER_QUERY_ROOT = 'weather';

const REQUEST_TIMEOUT_MS = 10_000;
/** Limits automatic requests while they fail, or return a snapshot that is already stale. */
const MIN_ATTEMPT_INTERVAL_MS = 60_000;
/** TanStack Query reads an interval of 0 as "never". */
const MIN_REFETCH_DELAY_MS = 1000;

function getRequestKey({id, place, coordinates}: City, language: Language): string {
  return [id, place.id, coordinates.lat, coordinates.lon, language].join('/');
}

function getMsUntilStale({clock, snapshots}: Runtime, city: City, language: Language): number {
  const entry = snapshots.getState()[city.id];
  return entry?.requestKey === getRequestKey(city, language) ? entry.staleAtMs - clock.now().getTime() : 0;
}

function getMsUntilNextAttempt({dataUpdatedAt, errorUpdatedAt}: QueryState): number {
  return Math.max(dataUpdatedAt, errorUpdatedAt) + MIN_ATTEMPT_INTERVAL_MS - Date.now();
}

async function fetchSnapshot({api, cities, clock, snapshots}: Runtime, city: City, language: Language): Promise<WeatherSnapshot> {
  const snapshot = await api.sendRequest({path: '/weather', query: {...getCityParams(city), language}, schema: weatherSnapshotSchema, timeoutMs: REQUEST_TIMEOUT_MS});

  // The city may have been deleted, or may have moved, while the request was in flight.
  const requestKey = getRequestKey(city, language);
  const storedCity = findCity(cities.getState(), city.id);
  if (storedCity && getRequestKey(storedCity, language) === requestKey) {
    // Taking the earlier time keeps a phone whose clock is behind from postponing the refresh.
    const staleAtMs = Math.min(Date.parse(snapshot.fetchedAt), clock.now().getTime()) + getMaxAgeMs(snapshot);
    await snapshots.saveEntry(city.id, {snapshot, placeId: city.place.id, requestKey, staleAtMs});
  }
  return snapshot;
}

/** The one weather query of a city. Screens observe it and `refreshWeather` fetches it, so their requests are joined. */
export function getWeatherQuery(runtime: Runtime, city: City, language: Language): QueryObserverOptions<WeatherSnapshot> {
  return {
    queryKey: [WEATHER_QUERY_ROOT, getRequestKey(city, language)],
    queryFn: () => fetchSnapshot(runtime, city, language),
    initialData: () => runtime.snapshots.findSnapshot(city),
    // Age counts from when the provider responded, not from when the query cache received the data.
    staleTime: () => (getMsUntilStale(runtime, city, language) > 0 ? Infinity : 0),
    refetchInterval: ({state}) => Math.max(getMsUntilStale(runtime, city, language), getMsUntilNextAttempt(state), MIN_REFETCH_DELAY_MS),
    // Offline, a request fails instead of pausing, so that Retry and the background task finish.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  };
}
