import {BrokenCircuitError, circuitBreaker, ConsecutiveBreaker, ExponentialBackoff, handleType, noJitterGenerator, retry, wrap} from 'cockatiel';
import {addSeconds, differenceInSeconds} from 'date-fns';

import {ApiError} from '@veduta/domain/apiError';
import type {Clock} from '@veduta/domain/time';
import {WeatherKitError} from '@veduta/server/weather/weatherKit/weatherKitError';

const FAILURES_BEFORE_OPENING = 5;
const BACKOFF = new ExponentialBackoff({initialDelay: 5000, maxDelay: 300_000, generator: noJitterGenerator});

export type CallPolicy = <Result>(sendCall: () => Promise<Result>) => Promise<Result>;

/** Guards one endpoint. It repeats a sporadic failure once, and sends nothing during a `Retry-After` or while the circuit is open. */
export function createCallPolicy(clock: Clock): CallPolicy {
  const policy = wrap(
    circuitBreaker(handleType(WeatherKitError), {breaker: new ConsecutiveBreaker(FAILURES_BEFORE_OPENING), halfOpenAfter: BACKOFF}),
    retry(
      handleType(WeatherKitError, error => error.isSporadic),
      {maxAttempts: 1},
    ),
  );
  let resumeTime = new Date(0);

  return async sendCall => {
    const retryAfterSeconds = differenceInSeconds(resumeTime, clock.now(), {roundingMethod: 'ceil'});
    if (retryAfterSeconds > 0) {
      throw new ApiError('weather_unavailable', `WeatherKit has asked for no calls for ${retryAfterSeconds} s.`, {retryAfterSeconds});
    }
    try {
      return await policy.execute(sendCall);
    } catch (error) {
      if (error instanceof WeatherKitError && error.retryAfterSeconds) {
        resumeTime = addSeconds(clock.now(), error.retryAfterSeconds);
      }
      throw error instanceof BrokenCircuitError ? new ApiError('weather_unavailable', 'Calls to WeatherKit are paused after repeated failures.') : error;
    }
  };
}
