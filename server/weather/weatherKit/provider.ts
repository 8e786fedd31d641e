import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {LRUCache} from 'lru-cache';

import type {Language} from '@veduta/domain/language';
import type {Clock} from '@veduta/domain/time';
import type {WeatherAlert} from '@veduta/domain/weather/snapshot';
import {createWeatherKitClient, type LogoUrls, type WeatherKitTimeouts} from '@veduta/server/weather/weatherKit/client';
import {mapSnapshot} from '@veduta/server/weather/weatherKit/mapSnapshot';
import type {WeatherKitSettings} from '@veduta/server/weather/weatherKit/settings';
import type {CallMeter, WeatherProvider} from '@veduta/server/weather/weatherProvider';

const MAX_CACHED_RESPONSES = 50_000;
const AVAILABILITY_TTL_MS = 30 * millisecondsInDay;
/** Short, because an agency may revise an alert's text under the same id. */
const ALERT_TEXT_TTL_MS = 15 * millisecondsInMinute;
const FAILURE_TTL_MS = millisecondsInMinute;
/** Each text costs a call. The less urgent alerts keep their links. */
const MAX_ALERT_TEXTS = 5;

/** Returns a loader that joins concurrent calls and resolves to null on failure, since a snapshot is useful without these responses. */
function createOptionalLoader<Value>(clock: Clock, ttlMs: number): (key: string, fetchValue: () => Promise<Value>) => Promise<Value | null> {
  const cache = new LRUCache<string, {value: Value | null}, () => Promise<Value>>({
    max: MAX_CACHED_RESPONSES,
    perf: {now: () => clock.now().getTime()},
    ttlResolution: 0,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleEntry, {context: fetchValue, options}) {
      const value = await fetchValue().catch(() => null);
      options.ttl = value === null ? FAILURE_TTL_MS : ttlMs;
      return {value};
    },
  });
  return async (key, fetchValue) => (await cache.forceFetch(key, {context: fetchValue})).value;
}

export function createWeatherKitProvider(settings: WeatherKitSettings, clock: Clock, timeouts?: WeatherKitTimeouts): WeatherProvider {
  const client = createWeatherKitClient(settings, clock, timeouts);
  const loadAvailability = createOptionalLoader<string[]>(clock, AVAILABILITY_TTL_MS);
  const loadLogoUrls = createOptionalLoader<LogoUrls>(clock, millisecondsInDay);
  const loadAlertText = createOptionalLoader<string>(clock, ALERT_TEXT_TTL_MS);

  async function addDescription(alert: WeatherAlert, language: Language, meterCall: CallMeter): Promise<WeatherAlert> {
    const text = await loadAlertText([language, alert.id, alert.severity].join('/'), () => client.fetchAlertText(alert.id, language, meterCall));
    return {...alert, description: text || null, hasDescriptionFailed: text === null};
  }

  return {
    async fetchSnapshot(query, meterCall) {
      const {place, language} = query;
      // The other calls wait for this one, so that an outage or a spent budget costs none of them.
      const response = await client.fetchWeather(query, meterCall);
      const fetchedAt = clock.now();
      const [availableDatasets, logoUrls] = await Promise.all([
        loadAvailability(place.id, () => client.fetchAvailability(place, meterCall)),
        loadLogoUrls(language, () => client.fetchLogoUrls(language, meterCall)),
      ]);

      const snapshot = mapSnapshot(response, {availableDatasets, logoUrls}, place, fetchedAt);
      const describedAlerts = await Promise.all(snapshot.alerts.slice(0, MAX_ALERT_TEXTS).map(alert => addDescription(alert, language, meterCall)));
      return {...snapshot, alerts: [...describedAlerts, ...snapshot.alerts.slice(MAX_ALERT_TEXTS)]};
    },
  };
}
