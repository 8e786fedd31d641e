import {Counter, exponentialBuckets, Gauge, Histogram, Registry} from 'prom-client';

/** From 0.25 s to 256 s. */
const DURATION_BUCKETS = exponentialBuckets(0.25, 2, 11);

/** The Prometheus metrics of one process. No label identifies a user or a place. */
export interface Metrics {
  registry: Registry;
  jobWaitSeconds: Histogram<'type'>;
  jobDurationSeconds: Histogram<'type'>;
  jobFailures: Counter<'reason'>;
  errorResponses: Counter<'code'>;
  weatherKitCalls: Counter<'endpoint' | 'outcome'>;
  weatherBudgetUsage: Gauge;
  cacheLookups: Counter<'cache' | 'result'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  const histogramOptions = {labelNames: ['type' as const], buckets: DURATION_BUCKETS, registers};
  return {
    registry,
    jobWaitSeconds: new Histogram({name: 'veduta_job_wait_seconds', help: 'Time from acceptance until a job starts.', ...histogramOptions}),
    jobDurationSeconds: new Histogram({name: 'veduta_job_duration_seconds', help: 'Running time of finished jobs.', ...histogramOptions}),
    jobFailures: new Counter({name: 'veduta_job_failures_total', help: 'Refunded jobs.', labelNames: ['reason'], registers}),
    errorResponses: new Counter({name: 'veduta_error_responses_total', help: 'Error responses.', labelNames: ['code'], registers}),
    weatherKitCalls: new Counter({name: 'veduta_weatherkit_calls_total', help: 'Calls to WeatherKit.', labelNames: ['endpoint', 'outcome'], registers}),
    weatherBudgetUsage: new Gauge({name: 'veduta_weather_budget_usage_ratio', help: "The used share of the day's WeatherKit budget.", registers}),
    cacheLookups: new Counter({name: 'veduta_cache_lookups_total', help: 'Lookups in the weather and preview caches.', labelNames: ['cache', 'result'], registers}),
  };
}
