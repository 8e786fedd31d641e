import {maxHeaderSize} from 'node:http';
import type {Socket} from 'node:net';

import {type ConnectionError, errorCodes, type FastifyReply, type FastifyRequest} from 'fastify';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';

import {ApiError, ERROR_STATUSES} from '@veduta/domain/apiError';

const MAX_REPORTED_ISSUES = 5;
/** Keyed by the error codes of Node's HTTP server. */
const CONNECTION_ERROR_MESSAGES: Partial<Record<string, string>> = {
  HPE_HEADER_OVERFLOW: `The URL and headers exceed ${maxHeaderSize} bytes.`,
  HPE_INVALID_URL: 'The URL has a character that must be percent-encoded.',
  ERR_HTTP_REQUEST_TIMEOUT: 'The request did not arrive completely in time.',
};

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.slice(0, MAX_REPORTED_ISSUES).map(issue => `${error.validationContext}${issue.instancePath}: ${issue.message}`);
    return new ApiError('invalid_request', issues.join('; '));
  }
  if (error instanceof errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE) {
    return new ApiError('invalid_request', 'A body must be sent with "Content-Type: application/json".');
  }
  // Fastify's other errors, such as malformed JSON.
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    return new ApiError(error.statusCode === ERROR_STATUSES.payload_too_large ? 'payload_too_large' : 'invalid_request', error.message);
  }
  return new ApiError('internal_error', 'The server failed to handle the request.');
}

/** Sends any error as `{code, message}`. The details of an unexpected error go to the log only. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const {code, message, retryAfterSeconds} = toApiError(error);
  const status = ERROR_STATUSES[code];
  request.errorCode = code;
  if (status >= 500) {
    request.log[code === 'internal_error' ? 'error' : 'warn']({err: error, route: request.routeOptions.url}, 'Request failed');
  }
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  reply.code(status).type('application/json').send({code, message});
}

/** Sends `{code, message}` for a request that Node's HTTP parser has refused, for which no reply object exists. */
export function sendConnectionError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const body = JSON.stringify({code: 'invalid_request', message: CONNECTION_ERROR_MESSAGES[error.code] ?? 'The request is not valid HTTP.'});
    socket.write(['HTTP/1.1 400 Bad Request', 'Content-Type: application/json', `Content-Length: ${body.length}`, 'Connection: close', '', body].join('\r\n'));
  }
  socket.destroy();
}
