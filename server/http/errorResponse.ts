import type {FastifyReply, FastifyRequest} from 'fastify';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';

import {ApiError, ERROR_STATUSES} from '@veduta/domain/apiError';
import {RateLimitError} from '@veduta/server/limits/rateLimit';

const MAX_REPORTED_ISSUES = 5;

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.slice(0, MAX_REPORTED_ISSUES).map(issue => `${error.validationContext}${issue.instancePath}: ${issue.message}`);
    return new ApiError('invalid_request', issues.join('; '));
  }
  // Fastify's own errors, such as malformed JSON or an unsupported media type.
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    return new ApiError(error.statusCode === ERROR_STATUSES.payload_too_large ? 'payload_too_large' : 'invalid_request', error.message);
  }
  return new ApiError('internal_error', 'The server failed to handle the request.');
}

/** Sends any error as `{code, message}`. The details of an unexpected error go to the log only. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const {code, message} = toApiError(error);
  const status = ERROR_STATUSES[code];
  request.errorCode = code;
  if (status >= 500) {
    request.log[code === 'internal_error' ? 'error' : 'warn']({err: error, route: request.routeOptions.url}, 'Request failed');
  }
  if (error instanceof RateLimitError) {
    reply.header('retry-after', error.retryAfterSeconds);
  }
  reply.code(status).type('application/json').send({code, message});
}
