import {DrizzleQueryError} from 'drizzle-orm';
import {DatabaseError} from 'pg';
import {type DestinationStream, type LogFn, type Logger, pino} from 'pino';

import type {Settings} from '@veduta/server/settings';

/** PostgreSQL quotes the offending value in the message of a data exception. */
const DATA_EXCEPTION_CLASS = '22';

interface SerializedError {
  type: string;
  code?: string;
  message?: string;
  stack?: string;
  cause?: SerializedError;
}

function canMessageContainInput(error: Error): boolean {
  const isDataException = error instanceof DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS) === true;
  const isFastifyError = error.name === 'FastifyError';
  return isDataException || isFastifyError || error instanceof DrizzleQueryError || error instanceof SyntaxError;
}

/** Copies known fields only, because libraries attach URLs, headers and query parameters to their errors. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    message: canMessageContainInput(error) ? undefined : error.message,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Without a message, pino would log the error's own, unfiltered one. */
function addDefaultMessage(this: Logger, parameters: Parameters<LogFn>, writeLog: LogFn): void {
  const [fields, message] = parameters;
  writeLog.apply(this, typeof fields === 'object' && message === undefined ? [fields, 'Unexpected error'] : parameters);
}

/** Writes JSON lines. Log an error under the key `err`, whose serializer removes request data. */
export function createLogger(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: serializeError}, hooks: {logMethod: addDefaultMessage}, redact: {paths: ['req', 'res'], remove: true}}, destination);
}
