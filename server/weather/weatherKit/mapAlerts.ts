import {max} from 'date-fns';

import {listActiveAlerts} from '@veduta/domain/weather/alerts';
import type {DatasetStatus, WeatherAlert, WeatherSnapshot} from '@veduta/domain/weather/snapshot';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';
import type {WeatherKitAlert, WeatherResponse} from '@veduta/server/weather/weatherKit/responses';

function mapAlert(alert: WeatherKitAlert, defaultSource: string, timezone: string): WeatherAlert {
  return {
    id: alert.id,
    title: alert.description,
    severity: alert.severity,
    source: alert.source ?? defaultSource,
    effective: formatOffsetTime(alert.effectiveTime, timezone),
    onset: alert.eventOnsetTime && formatOffsetTime(alert.eventOnsetTime, timezone),
    // `expireTime` is when the agency's message is due for renewal; the event itself can last longer.
    expires: formatOffsetTime(max([alert.expireTime, alert.eventEndTime ?? alert.expireTime]), timezone),
    detailsUrl: alert.detailsUrl,
    description: null,
    hasDescriptionFailed: true,
  };
}

function getAlertsStatus({weatherAlerts}: WeatherResponse, availableDatasets: string[] | null): DatasetStatus {
  if (weatherAlerts?.metadata?.temporarilyUnavailable || weatherAlerts?.alerts.includes(null)) return 'failed';
  if (weatherAlerts && weatherAlerts.alerts.length > 0) return 'available';
  if (!availableDatasets) return 'failed';
  return availableDatasets.includes('weatherAlerts') ? 'available' : 'unsupported';
}

/** The most urgent alert is first. None has its description yet, which takes a call of its own. */
export function mapAlerts(
  response: WeatherResponse,
  availableDatasets: string[] | null,
  timezone: string,
  now: Date,
): Pick<WeatherSnapshot, 'alerts' | 'alertsStatus' | 'areAlertsOmitted'> {
  const {weatherAlerts} = response;
  const alerts = weatherAlerts?.alerts.flatMap(alert => (alert ? mapAlert(alert, weatherAlerts.metadata?.providerName ?? '', timezone) : [])) ?? [];
  return {alerts: listActiveAlerts(alerts, now), alertsStatus: getAlertsStatus(response, availableDatasets), areAlertsOmitted: !weatherAlerts};
}
