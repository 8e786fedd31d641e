import {max, min} from 'date-fns';
import {z} from 'zod';

export const subscriptionSchema = z.object({
  status: z.enum(['none', 'active', 'grace', 'expired']),
  productId: z.string().nullable(),
  periodStart: z.iso.datetime().nullable(),
  periodEnd: z.iso.datetime().nullable(),
  /** When subscription credits expire unless the store renews. During grace it is later than `periodEnd`. */
  coverageEnd: z.iso.datetime().nullable(),
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const NO_SUBSCRIPTION: Subscription = {status: 'none', productId: null, periodStart: null, periodEnd: null, coverageEnd: null, willRenew: false};

/** One paid period of a subscription, with the store's latest report on its renewal. */
export interface BillingPeriod {
  subscriptionId: string;
  productId: string;
  start: Date;
  end: Date;
  /** Set once the charge for the next period has failed and the store has granted grace. */
  graceEnd: Date | null;
  /** When the store reported that service had ended. */
  terminatedAt: Date | null;
  willRenew: boolean;
  isRefunded: boolean;
}

/** An interval that billing periods and their grace cover without a gap. `end` is exclusive. */
export interface Coverage {
  start: Date;
  end: Date;
}

function sortPeriods(periods: BillingPeriod[]): BillingPeriod[] {
  return [...periods].sort((first, second) => first.start.getTime() - second.start.getTime() || first.end.getTime() - second.end.getTime());
}

/** A period lasts through its grace, unless the store terminates it or starts the next period sooner. */
function getEffectiveEnd(period: BillingPeriod, laterPeriods: BillingPeriod[]): Date {
  const scheduledEnd = max([period.end, period.graceEnd ?? period.end]);
  const nextPeriod = laterPeriods.find(({subscriptionId}) => subscriptionId === period.subscriptionId);
  return min([scheduledEnd, period.terminatedAt ?? scheduledEnd, nextPeriod?.start ?? scheduledEnd]);
}

/** Returns the most recent coverage, which may have ended. The order of `periods` does not matter. */
export function findLatestCoverage(periods: BillingPeriod[]): Coverage | null {
  const sortedPeriods = sortPeriods(periods);
  return sortedPeriods.reduce<Coverage | null>((coverage, period, index) => {
    const end = getEffectiveEnd(period, sortedPeriods.slice(index + 1));
    return coverage && period.start <= coverage.end ? {start: coverage.start, end: max([coverage.end, end])} : {start: period.start, end};
  }, null);
}

export function isCovered(coverageEnd: Date | null, now: Date): boolean {
  return coverageEnd !== null && now < coverageEnd;
}

function getStatus(latestPeriod: BillingPeriod, coverage: Coverage, now: Date): Subscription['status'] {
  if (latestPeriod.isRefunded || !isCovered(coverage.end, now)) {
    return 'expired';
  }
  return latestPeriod.graceEnd ? 'grace' : 'active';
}

export function describeSubscription(periods: BillingPeriod[], now: Date): Subscription {
  const latestPeriod = sortPeriods(periods).at(-1);
  const coverage = findLatestCoverage(periods);
  if (!latestPeriod || !coverage) {
    return NO_SUBSCRIPTION;
  }
  const status = getStatus(latestPeriod, coverage, now);
  return {
    status,
    productId: latestPeriod.productId,
    periodStart: latestPeriod.start.toISOString(),
    periodEnd: latestPeriod.end.toISOString(),
    coverageEnd: coverage.end.toISOString(),
    willRenew: status !== 'expired' && latestPeriod.willRenew,
  };
}
