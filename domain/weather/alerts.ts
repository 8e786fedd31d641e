import {differenceInYears} from 'date-fns';

import type {OffsetTime} from '@veduta/domain/time';
import {ALERT_SEVERITIES, type WeatherAlert} from '@veduta/domain/weather/snapshot';

export function getSeverityRank({severity}: Pick<WeatherAlert, 'severity'>): number {
  return ALERT_SEVERITIES.indexOf(severity);
}

export function getAlertStart({effective, onset}: WeatherAlert): OffsetTime {
  return onset ?? effective;
}

export function hasAlertStarted(alert: WeatherAlert, now: Date): boolean {
  return Date.parse(getAlertStart(alert)) <= now.getTime();
}

/** An agency marks an alert without an end by an expiry in the far future, such as the year 9999. */
export function isAlertOpenEnded(alert: WeatherAlert): boolean {
  return differenceInYears(alert.expires, getAlertStart(alert)) >= 1;
}

/** Lists the unexpired alerts. Those in force come first, and then the most severe. */
export function listActiveAlerts(alerts: WeatherAlert[], now: Date): WeatherAlert[] {
  return alerts
    .filter(alert => Date.parse(alert.expires) > now.getTime())
    .sort((first, second) => Number(hasAlertStarted(second, now)) - Number(hasAlertStarted(first, now)) || getSeverityRank(second) - getSeverityRank(first));
}
