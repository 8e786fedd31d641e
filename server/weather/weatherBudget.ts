import {secondsInDay} from 'date-fns/constants';

import {ApiError} from '@veduta/domain/apiError';
import type {ServerContext} from '@veduta/server/context';
import {createResilientRateLimit, RateLimitError} from '@veduta/server/limits/rateLimit';
import type {CallMeter} from '@veduta/server/weather/weatherProvider';

/** The rest of the day's calls are reserved for people who have the app open. */
const RESERVE_START = 0.8;
const COUNTER_KEY = 'total';

/** The day's calls to the provider, shared by all APIs. */
export interface WeatherBudget {
  meterCall: CallMeter;
  /** As of this process's latest call or `checkBackgroundShare`. */
  isInReserve(): boolean;
  /** Throws `weather_unavailable` once only the reserve is left. */
  checkBackgroundShare(): Promise<void>;
}

export function createWeatherBudget(context: ServerContext): WeatherBudget {
  const {logger, metrics} = context;
  const limit = context.settings.MAX_WEATHER_FETCHES_PER_DAY;
  const counter = createResilientRateLimit(context, {name: 'weather fetches', limit, windowSeconds: secondsInDay});
  let usage = 0;

  function setUsage(newUsage: number): void {
    if (usage < RESERVE_START && newUsage >= RESERVE_START) {
      logger.warn({limit}, `${RESERVE_START * 100}% of MAX_WEATHER_FETCHES_PER_DAY is spent. Snapshots are cached for longer, and background requests cause no calls.`);
    }
    if (usage < 1 && newUsage >= 1) {
      logger.error({limit}, 'MAX_WEATHER_FETCHES_PER_DAY is spent. Only cached weather is served.');
    }
    usage = newUsage;
    metrics.weatherBudgetUsage.set(usage);
  }

  async function chargeCalls(callCount: number): Promise<void> {
    try {
      setUsage((await counter.consumePoints(COUNTER_KEY, callCount)) / limit);
    } catch (error) {
      if (!(error instanceof RateLimitError)) {
        throw error;
      }
      setUsage(1);
      throw new ApiError('weather_unavailable', "The day's budget of calls to the provider is spent.", {retryAfterSeconds: error.retryAfterSeconds});
    }
  }

  return {
    async meterCall(endpoint, sendCall) {
      await chargeCalls(1);
      try {
        const result = await sendCall();
        metrics.weatherKitCalls.inc({endpoint, outcome: 'success'});
        return result;
      } catch (error) {
        metrics.weatherKitCalls.inc({endpoint, outcome: 'failure'});
        logger.warn({err: error, endpoint}, 'Weather call failed');
        throw error;
      }
    },

    isInReserve: () => usage >= RESERVE_START,

    async checkBackgroundShare() {
      await chargeCalls(0);
      if (usage >= RESERVE_START) {
        throw new ApiError('weather_unavailable', "The rest of the day's budget is reserved for foreground requests.");
      }
    },
  };
}
