import {isAxiosError, isCancel} from 'axios';
import {secondsInHour} from 'date-fns/constants';
import {z} from 'zod';

import {ApiError} from '@veduta/domain/apiError';

const MAX_RETRY_AFTER_SECONDS = secondsInHour;

const refusalSchema = z.object({reason: z.string().regex(/^[A-Z_]{1,40}$/)});

function describeFailure(error: unknown, timeoutMs: number): string {
  if (isCancel(error)) return `WeatherKit did not respond within ${timeoutMs} ms.`;
  if (error instanceof z.ZodError) return `WeatherKit sent an invalid response at "${error.issues[0]?.path.join('.')}".`;
  if (!isAxiosError(error) || !error.response) return 'WeatherKit is unreachable.';
  const reason = refusalSchema.safeParse(error.response.data).data?.reason ?? 'no reason given';
  return `WeatherKit responded with HTTP ${error.response.status} (${reason}).`;
}

/** The header is a number of seconds or an HTTP date. */
function parseRetryAfter(error: unknown, now: Date): number | undefined {
  const header = isAxiosError(error) ? String(error.response?.headers['retry-after']) : '';
  const seconds = /^\d+$/.test(header) ? Number(header) : Math.ceil((Date.parse(header) - now.getTime()) / 1000);
  return seconds > 0 ? Math.min(seconds, MAX_RETRY_AFTER_SECONDS) : undefined;
}

/** The original error is not kept as a cause, because its URL holds the user's coordinates. */
export class WeatherKitError extends ApiError {
  /** WeatherKit sporadically answers a valid request with a 404, or resets an idle connection. */
  readonly isSporadic: boolean;

  constructor(error: unknown, timeoutMs: number, now: Date) {
    super('weather_unavailable', describeFailure(error, timeoutMs), {retryAfterSeconds: parseRetryAfter(error, now)});
    this.isSporadic = isAxiosError(error) && (error.response?.status === 404 || error.code === 'ECONNRESET');
  }
}
