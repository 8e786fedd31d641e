import {createStore} from 'zustand/vanilla';

import {type City, getCityParams} from '@veduta/app/cities/city';
import {type CityStore, findCity} from '@veduta/app/cities/cityStore';
import type {ApiClient} from '@veduta/app/network/apiClient';
import type {Services} from '@veduta/app/services/services';
import type {PreferenceStore} from '@veduta/app/storage/preferences';
import type {ReadonlyStore, Storage} from '@veduta/app/storage/storage';
import {openSnapshotStorage, type SnapshotsByCityId} from '@veduta/app/weather/snapshotStorage';
import {mergeSnapshots} from '@veduta/domain/weather/mergeSnapshots';
import {datasetStatusSchema, getMaxAgeMs, getSnapshotAgeMs, type WeatherSnapshot, weatherSnapshotSchema} from '@veduta/domain/weather/snapshot';

const REQUEST_TIMEOUT_MS = 10_000;

const alertSchema = weatherSnapshotSchema.shape.alerts.element;

/** These enums fall back when a newer server sends an unknown value. No fallback reads as an all-clear. */
const tolerantSnapshotSchema = weatherSnapshotSchema.extend({
  alerts: alertSchema.extend({severity: alertSchema.shape.severity.catch('moderate')}).array(),
  alertsStatus: datasetStatusSchema.catch('failed'),
  minutesStatus: datasetStatusSchema.catch('failed'),
});

interface RequestState {
  /** The request in flight, which later refreshes with the same key join. */
  pending: {requestKey: string; promise: Promise<void>} | null;
  /** Why the last request failed. It stays set during a retry. */
  error: Error | null;
}

type RequestsByCityId = Partial<Record<string, RequestState>>;

export interface RefreshOptions {
  /** Keeps a stale snapshot until it is this old. It is 0 for a city whose whole forecast is on screen. */
  minAgeMs?: number;
  /** The server reserves the last of its budget for requests without it. */
  isBackground?: boolean;
}

/** The only owner of weather on the phone. Screens, widgets and notifications all read it. */
export interface WeatherStore {
  snapshots: ReadonlyStore<SnapshotsByCityId>;
  requests: ReadonlyStore<RequestsByCityId>;
  findSnapshot(city: City): WeatherSnapshot | undefined;
  /** Neither refresh rejects: a failure keeps the stored snapshot and sets the city's `error`. */
  refreshCity(city: City): Promise<void>;
  refreshCityIfStale(city: City, options?: RefreshOptions): Promise<void>;
}

interface WeatherStoreDependencies extends Pick<Services, 'clock' | 'logger'> {
  api: ApiClient;
  cities: CityStore;
  preferences: PreferenceStore;
  storage: Storage;
}

/** Returns when the request that received `snapshot` may be repeated. */
function getStaleAtMs(snapshot: WeatherSnapshot, now: Date, {isBackground}: RefreshOptions): number {
  // Taking the earlier time keeps a phone whose clock is behind from postponing the refresh.
  const staleAtMs = Math.min(Date.parse(snapshot.fetchedAt), now.getTime()) + getMaxAgeMs(snapshot);
  // The server has nothing newer, so an immediate retry would get the same. A background request may just have been denied the budget.
  const isServerBehind = staleAtMs <= now.getTime() && !isBackground;
  return isServerBehind ? now.getTime() + getMaxAgeMs(snapshot) : staleAtMs;
}

export async function openWeatherStore({api, cities, clock, logger, preferences, storage}: WeatherStoreDependencies): Promise<WeatherStore> {
  const snapshots = await openSnapshotStorage({cities, logger, storage});
  const requests = createStore<RequestsByCityId>(() => ({}));

  function getRequestKey({id, place, coordinates}: City): string {
    return [id, place.id, coordinates.lat, coordinates.lon, preferences.getState().language].join('/');
  }

  function findSnapshot(city: City): WeatherSnapshot | undefined {
    const entry = snapshots.findEntry(city.id);
    return entry?.placeId === city.place.id ? entry.snapshot : undefined;
  }

  function isStale(city: City, {minAgeMs = 0}: RefreshOptions): boolean {
    const entry = snapshots.findEntry(city.id);
    if (entry?.requestKey !== getRequestKey(city)) return true;
    const ageMs = Math.max(getSnapshotAgeMs(entry.snapshot, clock.now()), 0);
    return entry.staleAtMs <= clock.now().getTime() && ageMs >= minAgeMs;
  }

  async function fetchSnapshot(city: City, requestKey: string, options: RefreshOptions): Promise<void> {
    const query = {...getCityParams(city), language: preferences.getState().language, isBackground: options.isBackground};
    const snapshot = await api.sendRequest({path: '/weather', query, schema: tolerantSnapshotSchema, timeoutMs: REQUEST_TIMEOUT_MS});

    // The city may have been deleted, or may have moved, while the request was in flight.
    const storedCity = findCity(cities.getState(), city.id);
    if (storedCity && getRequestKey(storedCity) === requestKey) {
      const staleAtMs = getStaleAtMs(snapshot, clock.now(), options);
      await snapshots.saveEntry(city.id, {snapshot: mergeSnapshots(findSnapshot(city), snapshot), placeId: city.place.id, requestKey, staleAtMs});
    }
  }

  function refreshCity(city: City, options: RefreshOptions = {}): Promise<void> {
    const requestKey = getRequestKey(city);
    const previous = requests.getState()[city.id];
    if (previous?.pending?.requestKey === requestKey) return previous.pending.promise;

    function finishRequest(error: Error | null): void {
      if (error) logger.warn('Fetching weather failed', error);
      const isLatestRequest = requests.getState()[city.id]?.pending?.requestKey === requestKey;
      if (isLatestRequest) requests.setState({[city.id]: {pending: null, error}});
    }

    const promise = fetchSnapshot(city, requestKey, options).then(() => finishRequest(null), finishRequest);
    requests.setState({[city.id]: {pending: {requestKey, promise}, error: previous?.error ?? null}});
    return promise;
  }

  return {
    snapshots,
    requests,
    findSnapshot,
    refreshCity,
    async refreshCityIfStale(city, options = {}) {
      if (isStale(city, options)) await refreshCity(city, options);
    },
  };
}
