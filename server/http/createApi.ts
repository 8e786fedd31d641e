import {fastify, type FastifyBaseLogger, LogController} from 'fastify';
import {serializerCompiler, validatorCompiler, type ZodTypeProvider} from 'fastify-type-provider-zod';

import {ApiError} from '@veduta/domain/apiError';
import type {ServerContext} from '@veduta/server/context';
import type {Api} from '@veduta/server/http/api';
import {ignoreEmptyValues} from '@veduta/server/http/emptyValues';
import {sendConnectionError, sendError} from '@veduta/server/http/errorResponse';
import {registerRequestChecks} from '@veduta/server/http/requestChecks';

/** The time that a client has to send its whole request. */
const REQUEST_TIMEOUT_MS = 30_000;

/** Creates the HTTP server with validation, error responses, limits, authentication and the access log, but no routes. */
export function createApi(context: ServerContext): Api {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const api = fastify({
    loggerInstance,
    // Fastify's own access log prints URLs, whose query strings hold coordinates.
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: context.settings.TRUSTED_PROXIES ?? false,
    bodyLimit: context.settings.MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // During shutdown, a request on an open connection still gets its normal response.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler((request, reply) => sendError(new ApiError('not_found', 'No route matches the method and path.'), request, reply));

  api.decorateRequest('errorCode', undefined);
  api.addHook('onResponse', (request, reply, done) => {
    const {method, routeOptions, errorCode} = request;
    if (errorCode) {
      context.metrics.errorResponses.inc({code: errorCode});
    }
    request.log.info({method, route: routeOptions.url, status: reply.statusCode, errorCode, durationMs: Math.round(reply.elapsedTime)}, 'Request completed');
    done();
  });
  // A phone's HTTP cache would keep positions and pictures after "Delete all my data".
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  // A connection that is busy when shutdown starts would otherwise stay open for the whole keep-alive timeout.
  api.addHook('preClose', done => {
    api.server.keepAliveTimeout = 1;
    done();
  });
  ignoreEmptyValues(api);
  registerRequestChecks(api, context);
  return api;
}
