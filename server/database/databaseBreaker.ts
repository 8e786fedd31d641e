import {circuitBreaker, ConsecutiveBreaker, handleAll, type IPolicy, timeout, TimeoutStrategy, wrap} from 'cockatiel';
import type {Logger} from 'pino';

const QUERY_TIMEOUT_MS = 1000;
const FAILURES_BEFORE_OPENING = 2;
const RETRY_INTERVAL_MS = 5000;

/** Runs the queries that a request can do without. It rejects quickly while the database is down or frozen. */
export type DatabaseBreaker = Pick<IPolicy, 'execute'>;

export function createDatabaseBreaker(logger: Logger): DatabaseBreaker {
  const breaker = circuitBreaker(handleAll, {breaker: new ConsecutiveBreaker(FAILURES_BEFORE_OPENING), halfOpenAfter: RETRY_INTERVAL_MS});
  breaker.onBreak(() => logger.warn('The database is unreachable. Weather and places are served within limits counted in memory.'));
  breaker.onReset(() => logger.info('The database is reachable again.'));
  return wrap(breaker, timeout(QUERY_TIMEOUT_MS, TimeoutStrategy.Aggressive));
}
