import axios, {isAxiosError, isCancel} from 'axios';
import {millisecondsInHour} from 'date-fns/constants';
import {z} from 'zod';

import {ApiError} from '@veduta/domain/apiError';
import type {Language} from '@veduta/domain/language';
import {type Place, roundCoordinates} from '@veduta/domain/place';
import type {Clock} from '@veduta/domain/time';
import {type Attribution, SNAPSHOT_HOUR_COUNT} from '@veduta/domain/weather/snapshot';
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
import type {WeatherQuery} from '@veduta/server/weather/weatherProvider';

export interface WeatherKitTimeouts {
  weatherMs: number;
  /** For availability, alert text and attribution. A snapshot is still served when these time out. */
  supplementMs: number;
}

const DEFAULT_TIMEOUTS: WeatherKitTimeouts = {weatherMs: 10_000, supplementMs: 3000};
const MAX_RESPONSE_BYTES = 8 * 1024 * 1024;

const refusalSchema = z.object({reason: z.string().regex(/^[A-Z_]{1,40}$/)});

export type LogoUrls = NonNullable<Attribution['logoUrls']>;

/** One method per endpoint of the WeatherKit REST API. */
export interface WeatherKitClient {
  fetchWeather(query: WeatherQuery): Promise<WeatherResponse>;
  /** Returns the names of the datasets that cover the center of `place`. */
  fetchAvailability(place: Place): Promise<string[]>;
  fetchAlertText(alertId: string, language: Language): Promise<string>;
  fetchLogoUrls(language: Language): Promise<LogoUrls>;
}

/** The original error is not kept as a cause, because its URL holds the user's coordinates. */
function describeFailure(error: unknown, timeoutMs: number): string {
  if (isCancel(error)) return `WeatherKit did not respond within ${timeoutMs} ms.`;
  if (error instanceof z.ZodError) return `WeatherKit sent an invalid response at "${error.issues[0]?.path.join('.')}".`;
  if (!isAxiosError(error) || !error.response) return 'WeatherKit is unreachable.';
  const reason = refusalSchema.safeParse(error.response.data).data?.reason ?? 'no reason given';
  return `WeatherKit responded with HTTP ${error.response.status} (${reason}).`;
}

/** WeatherKit documents timestamps without fractional seconds. */
function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString().replace(/\.\d+Z$/, 'Z');
}

export function createWeatherKitClient(settings: WeatherKitSettings, clock: Clock, timeouts = DEFAULT_TIMEOUTS): WeatherKitClient {
  const getToken = createTokenSource(settings, clock);
  const http = axios.create({baseURL: settings.WEATHERKIT_URL, maxContentLength: MAX_RESPONSE_BYTES});

  async function fetchJson<Output>(path: string, schema: z.ZodType<Output>, timeoutMs: number, params?: Record<string, string>): Promise<Output> {
    const headers = {Authorization: `Bearer ${await getToken()}`};
    try {
      // Unlike the `timeout` option of axios, a signal also bounds a response body that arrives slowly.
      const response = await http.get<unknown>(path, {headers, params, signal: AbortSignal.timeout(timeoutMs)});
      return schema.parse(response.data);
    } catch (error) {
      throw new ApiError('weather_unavailable', describeFailure(error, timeoutMs));
    }
  }

  return {
    fetchWeather({coordinates: {lat, lon}, place, language}) {
      const hourStartMs = Math.floor(clock.now().getTime() / millisecondsInHour) * millisecondsInHour;
      return fetchJson(`/api/v1/weather/${language}/${lat}/${lon}`, weatherResponseSchema, timeouts.weatherMs, {
        dataSets: DATASET_NAMES.join(','),
        timezone: place.timezone,
        // Apple documents `countryCode`, but the service is known to include alerts only for `country`.
        country: place.country,
        countryCode: place.country,
        hourlyStart: formatTimestamp(hourStartMs),
        hourlyEnd: formatTimestamp(hourStartMs + SNAPSHOT_HOUR_COUNT * millisecondsInHour),
      });
    },

    fetchAvailability(place) {
      const {lat, lon} = roundCoordinates(place);
      return fetchJson(`/api/v1/availability/${lat}/${lon}`, availabilityResponseSchema, timeouts.supplementMs, {country: place.country});
    },

    async fetchAlertText(alertId, language) {
      const {messages} = await fetchJson(`/api/v1/weatherAlert/${language}/${encodeURIComponent(alertId)}`, alertResponseSchema, timeouts.supplementMs);
      return messages.flatMap(message => message.text ?? []).join('\n\n');
    },

    async fetchLogoUrls(language) {
      const paths = await fetchJson(`/attribution/${language}`, attributionResponseSchema, timeouts.supplementMs);
      return {light: new URL(paths['logoLight@3x'], settings.WEATHERKIT_URL).href, dark: new URL(paths['logoDark@3x'], settings.WEATHERKIT_URL).href};
    },
  };
}
