import {Logger as QueueLogger} from 'graphile-worker';
import type {Level, Logger} from 'pino';

/** The runners log each job's outcome themselves, so the library's own progress messages are debug output. */
const LOG_LEVELS: Record<string, Level> = {error: 'error', warning: 'warn', info: 'debug', debug: 'debug'};

/** Sends graphile-worker's messages to the server's log. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}
