import {z} from 'zod';

/** Every error code of the API, with its HTTP status. The app localizes an error from its code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  insufficient_credits: 402,
  invalid_link: 403,
  not_found: 404,
  place_not_found: 404,
  cost_changed: 409,
  daily_scene_not_due: 409,
  last_device: 409,
  scene_deleted: 410,
  payload_too_large: 413,
  range_not_satisfiable: 416,
  too_many_jobs: 429,
  invalid_proof: 422,
  unsupported_store: 422,
  rate_limited: 429,
  internal_error: 500,
  weather_unavailable: 502,
  not_ready: 503,
  queue_full: 503,
  video_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** `code` is a plain string, so that an older app can parse a newer server's errors. */
export const errorResponseSchema = z.object({code: z.string(), message: z.string()});

/** An error that the server sends as `{code, message}`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** Sent as the `Retry-After` header. */
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions & {retryAfterSeconds?: number},
  ) {
    super(message, options);
    this.retryAfterSeconds = options?.retryAfterSeconds;
  }
}
