import {useQuery} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';

import type {City} from '@veduta/app/cities/city';
import {useCurrentMinute} from '@veduta/app/hooks/useCurrentMinute';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {getWeatherQuery} from '@veduta/app/weather/weatherQuery';
import {type Forecast, getForecast} from '@veduta/domain/weather/forecast';

export interface CityWeather {
  /** The last snapshot, aged to the current minute. It stays available when `status` is `offline` or `failed`. */
  forecast: Forecast | null;
  status: 'current' | 'refreshing' | 'offline' | 'failed';
  error: Error | null;
  /** Also true during a retry, while `status` is still `offline` or `failed`. */
  isFetching: boolean;
  /** Fetches whatever the snapshot's age. It never rejects. */
  refresh: () => Promise<void>;
}

function getStatus({isOnline, hasError, isFetching}: Record<'isOnline' | 'hasError' | 'isFetching', boolean>): CityWeather['status'] {
  if (!isOnline) return 'offline';
  if (hasError) return 'failed';
  return isFetching ? 'refreshing' : 'current';
}

export function useWeather(city: City): CityWeather {
  const runtime = useRuntime();
  const [language] = usePreference('language');
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  const {data: snapshot, error, isFetching, refetch} = useQuery(getWeatherQuery(runtime, city, language));

  const forecast = useMemo(() => (snapshot ? getForecast(snapshot, now) : null), [snapshot, now]);
  const refresh = useCallback(async () => void (await refetch({cancelRefetch: false})), [refetch]);
  return {forecast, status: getStatus({isOnline, hasError: error !== null, isFetching}), error, isFetching, refresh};
}
