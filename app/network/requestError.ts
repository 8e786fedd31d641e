import {isAxiosError} from 'axios';

import {ERROR_STATUSES, type ErrorCode, errorResponseSchema} from '@veduta/domain/apiError';

/** `unreachable`: no response arrived, so the server may or may not have received the request. */
export type RequestErrorCode = ErrorCode | 'unreachable' | 'invalid_response';

export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: RequestErrorCode;
  /** The response's `Retry-After`, or 0 without one. */
  readonly retryAfterSeconds: number;

  constructor(code: RequestErrorCode, message: string, retryAfterSeconds = 0) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, code);
}

/** The axios error is not kept as `cause`, because it holds the device token and would reach the logs. */
export function toRequestError(error: unknown): RequestError {
  if (!isAxiosError(error) || !error.response) {
    return new RequestError('unreachable', `The server did not respond: ${String(error)}`);
  }
  const body = errorResponseSchema.safeParse(error.response.data);
  if (body.success && isErrorCode(body.data.code)) {
    return new RequestError(body.data.code, body.data.message, Number(error.response.headers['retry-after']) || 0);
  }
  const {status} = error.response;
  return new RequestError(status < 500 ? 'invalid_request' : 'internal_error', `The server responded with status ${status}`);
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** A rejection handler that rethrows every error except `not_found`. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'internal_error');
}
