import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

import type {Clock} from '@veduta/domain/time';
import {createLoadingCache} from '@veduta/server/weather/loadingCache';
import {createWeatherKitClient, type LogoUrls, type WeatherKitTimeouts} from '@veduta/server/weather/weatherKit/client';
import {mapSnapshot} from '@veduta/server/weather/weatherKit/mapSnapshot';
import type {WeatherKitSettings} from '@veduta/server/weather/weatherKit/settings';
import type {WeatherProvider} from '@veduta/server/weather/weatherProvider';

const MAX_SUPPLEMENT_COUNT = 10_000;
/** Short, because an agency may revise an alert's text under the same id. */
const ALERT_TEXT_TTL_MS = 15 * millisecondsInMinute;

/** Returns a cached loader that resolves to null on failure, since a snapshot is useful without any one supplement. */
function createSupplementLoader<Value extends object | string>(clock: Clock, ttlMs: number) {
  const cache = createLoadingCache<Value>({clock, maxEntryCount: MAX_SUPPLEMENT_COUNT, getTtlMs: () => ttlMs});
  return (key: string, consumeQuota: () => Promise<void>, fetchValue: () => Promise<Value>) => cache.getOrLoad(key, () => consumeQuota().then(fetchValue)).catch(() => null);
}

export function createWeatherKitProvider(settings: WeatherKitSettings, clock: Clock, timeouts?: WeatherKitTimeouts): WeatherProvider {
  const client = createWeatherKitClient(settings, clock, timeouts);
  const loadAvailability = createSupplementLoader<string[]>(clock, millisecondsInDay);
  const loadLogoUrls = createSupplementLoader<LogoUrls>(clock, millisecondsInDay);
  const loadAlertText = createSupplementLoader<string>(clock, ALERT_TEXT_TTL_MS);

  return {
    async fetchSnapshot(query, consumeQuota) {
      const {place, language} = query;
      // The weather call is charged first, so that a supplement never takes the last call of the quota.
      await consumeQuota();
      const pendingAvailability = loadAvailability(place.id, consumeQuota, () => client.fetchAvailability(place));
      const pendingLogoUrls = loadLogoUrls(language, consumeQuota, () => client.fetchLogoUrls(language));
      const response = await client.fetchWeather(query);
      const fetchedAt = clock.now();

      const alerts = response.weatherAlerts?.alerts ?? [];
      const alertTextEntries = await Promise.all(
        alerts.map(async ({id}) => [id, await loadAlertText(`${language}/${id}`, consumeQuota, () => client.fetchAlertText(id, language))] as const),
      );

      const supplements = {availableDatasets: await pendingAvailability, logoUrls: await pendingLogoUrls, alertTexts: new Map(alertTextEntries)};
      return mapSnapshot(response, supplements, place, fetchedAt);
    },
  };
}
