import {focusManager} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {useStore} from 'zustand';

import type {City} from '@veduta/app/cities/city';
import {useCurrentMinute} from '@veduta/app/hooks/useCurrentMinute';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {refreshCityOnDemand} from '@veduta/app/runtime/refreshWeather';
import {getCachedForecast} from '@veduta/app/weather/forecastCache';
import type {Forecast} from '@veduta/domain/weather/forecast';

export interface CityWeather {
  /** The last snapshot, aged to the current minute. It stays available when `status` is `offline` or `failed`. */
  forecast: Forecast | null;
  status: 'current' | 'refreshing' | 'offline' | 'failed';
  error: Error | null;
  /** Also true during a retry, while `status` is still `offline` or `failed`. */
  isFetching: boolean;
  /** Fetches whatever the snapshot's age, and rereads the current location's position. It never rejects. */
  refresh: () => Promise<void>;
}

function getStatus({isOnline, hasError, isFetching}: Record<'isOnline' | 'hasError' | 'isFetching', boolean>): CityWeather['status'] {
  if (!isOnline) return 'offline';
  if (hasError) return 'failed';
  return isFetching ? 'refreshing' : 'current';
}

/** Reads the weather of `city` without starting a refresh. */
export function useStoredWeather(city: City): CityWeather {
  const runtime = useRuntime();
  const {weather} = runtime;
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  const snapshot = useStore(weather.snapshots, () => weather.findSnapshot(city));
  const error = useStore(weather.requests, requests => requests[city.id]?.error ?? null);
  const isFetching = useStore(weather.requests, requests => Boolean(requests[city.id]?.pending));

  const forecast = snapshot ? getCachedForecast(snapshot, now) : null;
  const refresh = useCallback(() => refreshCityOnDemand(runtime, city), [city, runtime]);
  return {forecast, status: getStatus({isOnline, hasError: error !== null, isFetching}), error, isFetching, refresh};
}

/** Also refreshes the weather whenever it is stale and at least `minAgeMs` old, unless `isRefreshEnabled` is false. */
export function useWeather(city: City, {isRefreshEnabled = true, minAgeMs = 0} = {}): CityWeather {
  const {weather} = useRuntime();
  const now = useCurrentMinute();

  // `now` changes once a minute, which also spaces the attempts while they fail.
  useEffect(() => {
    if (isRefreshEnabled && focusManager.isFocused()) void weather.refreshCityIfStale(city, {minAgeMs});
  }, [city, isRefreshEnabled, minAgeMs, now, weather]);

  return useStoredWeather(city);
}
