import {TZDate} from '@date-fns/tz';
import axios from 'axios';
import {addDays, startOfDay} from 'date-fns';
import {z} from 'zod';

import type {Language} from '@veduta/domain/language';
import {type Place, roundCoordinates} from '@veduta/domain/place';
import type {Clock} from '@veduta/domain/time';
import {type Attribution, SNAPSHOT_DAY_COUNT} from '@veduta/domain/weather/snapshot';
import {createCallPolicy} from '@veduta/server/weather/weatherKit/callPolicy';
import {
  alertResponseSchema,
  attributionResponseSchema,
  availabilityResponseSchema,
  DATASET_NAMES,
  type WeatherResponse,
  weatherResponseSchema,
} from '@veduta/server/weather/weatherKit/responses';
import type {WeatherKitSettings} from '@veduta/server/weather/weatherKit/settings';
import {createTokenSource} from '@veduta/server/weather/weatherKit/token';
import {WeatherKitError} from '@veduta/server/weather/weatherKit/weatherKitError';
import type {CallMeter, WeatherQuery} from '@veduta/server/weather/weatherProvider';

export interface WeatherKitTimeouts {
  weatherMs: number;
  /** For availability, alert text and attribution. A snapshot is still served when these time out. */
  optionalCallMs: number;
}

const DEFAULT_TIMEOUTS: WeatherKitTimeouts = {weatherMs: 10_000, optionalCallMs: 3000};
const MAX_RESPONSE_BYTES = 8 * 1024 * 1024;

export type LogoUrls = NonNullable<Attribution['logoUrls']>;

/** One method per endpoint of the WeatherKit REST API. */
export interface WeatherKitClient {
  fetchWeather(query: WeatherQuery, meterCall: CallMeter): Promise<WeatherResponse>;
  /** Returns the names of the datasets that cover the center of `place`. */
  fetchAvailability(place: Place, meterCall: CallMeter): Promise<string[]>;
  fetchAlertText(alertId: string, language: Language, meterCall: CallMeter): Promise<string>;
  fetchLogoUrls(language: Language, meterCall: CallMeter): Promise<LogoUrls>;
}

/** WeatherKit's hours follow UTC hours in every zone, and it documents timestamps without fractional seconds. */
function formatHourStart(instant: Date): string {
  return `${new Date(instant.getTime()).toISOString().slice(0, 'YYYY-MM-DDTHH'.length)}:00:00Z`;
}

export function createWeatherKitClient(settings: WeatherKitSettings, clock: Clock, timeouts = DEFAULT_TIMEOUTS): WeatherKitClient {
  const getToken = createTokenSource(settings, clock);
  const http = axios.create({baseURL: settings.WEATHERKIT_URL, maxContentLength: MAX_RESPONSE_BYTES});

  function createEndpoint<Output>(name: string, schema: z.ZodType<Output>, timeoutMs: number) {
    const applyPolicy = createCallPolicy(clock);

    async function fetchJson(path: string, params?: Record<string, string>): Promise<Output> {
      const headers = {Authorization: `Bearer ${await getToken()}`};
      try {
        // Unlike the `timeout` option of axios, a signal also bounds a response body that arrives slowly.
        const response = await http.get<unknown>(path, {headers, params, signal: AbortSignal.timeout(timeoutMs)});
        return schema.parse(response.data);
      } catch (error) {
        throw new WeatherKitError(error, timeoutMs, clock.now());
      }
    }

    return (meterCall: CallMeter, path: string, params?: Record<string, string>) => applyPolicy(() => meterCall(name, () => fetchJson(path, params)));
  }

  const callWeather = createEndpoint('weather', weatherResponseSchema, timeouts.weatherMs);
  const callAvailability = createEndpoint('availability', availabilityResponseSchema, timeouts.optionalCallMs);
  const callAlert = createEndpoint('alert', alertResponseSchema, timeouts.optionalCallMs);
  const callAttribution = createEndpoint('attribution', attributionResponseSchema, timeouts.optionalCallMs);

  return {
    fetchWeather({coordinates: {lat, lon}, place, language}, meterCall) {
      const midnight = startOfDay(new TZDate(clock.now(), place.timezone));
      return callWeather(meterCall, `/api/v1/weather/${language}/${lat}/${lon}`, {
        dataSets: DATASET_NAMES.join(','),
        timezone: place.timezone,
        // Apple documents `countryCode`, but the service is known to include alerts only for `country`.
        country: place.country,
        countryCode: place.country,
        hourlyStart: formatHourStart(midnight),
        hourlyEnd: formatHourStart(addDays(midnight, SNAPSHOT_DAY_COUNT)),
      });
    },

    fetchAvailability(place, meterCall) {
      const {lat, lon} = roundCoordinates(place);
      return callAvailability(meterCall, `/api/v1/availability/${lat}/${lon}`, {country: place.country});
    },

    async fetchAlertText(alertId, language, meterCall) {
      const {messages} = await callAlert(meterCall, `/api/v1/weatherAlert/${language}/${encodeURIComponent(alertId)}`);
      return messages.flatMap(message => message.text ?? []).join('\n\n');
    },

    async fetchLogoUrls(language, meterCall) {
      const paths = await callAttribution(meterCall, `/attribution/${language}`);
      return {light: new URL(paths['logoLight@3x'], settings.WEATHERKIT_URL).href, dark: new URL(paths['logoDark@3x'], settings.WEATHERKIT_URL).href};
    },
  };
}
