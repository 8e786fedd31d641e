import {type Forecast, getForecast} from '@veduta/domain/weather/forecast';
import type {WeatherSnapshot} from '@veduta/domain/weather/snapshot';

const latestResults = new WeakMap<WeatherSnapshot, {nowMs: number; forecast: Forecast}>();

/** Memoizes `getForecast`, so that all screens that show a city share one result a minute. */
export function getCachedForecast(snapshot: WeatherSnapshot, now: Date): Forecast {
  const result = latestResults.get(snapshot);
  if (result?.nowMs === now.getTime()) return result.forecast;
  const forecast = getForecast(snapshot, now);
  latestResults.set(snapshot, {nowMs: now.getTime(), forecast});
  return forecast;
}
