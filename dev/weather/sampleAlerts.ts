import {addHours, startOfHour} from 'date-fns';

import type {WeatherControls} from '@veduta/dev/weather/weatherControls';
import type {AlertSeverity, WeatherAlert} from '@veduta/domain/weather/snapshot';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';

const ALERT_DURATION_HOURS = 5;
const FUTURE_ALERT_LEAD_HOURS = 30;

const ALERT_TEXTS: Record<AlertSeverity, Pick<WeatherAlert, 'title' | 'description'>> = {
  minor: {title: 'Wind advisory', description: 'Westerly gusts of up to 60 km/h are expected on open ground and bridges.'},
  moderate: {
    title: 'Thunderstorm warning',
    description:
      'A line of thunderstorms will reach the area from the south-west. It may bring gusts of 80 km/h, small hail and 25 mm of rain within an hour.\n\nKeep away from trees and open water, and bring loose objects indoors.',
  },
  severe: {
    title: 'Flood warning',
    description: 'Rivers are rising quickly, and low streets are expected to flood.\n\nMove valuables upstairs. Never walk or drive through flood water.',
  },
  extreme: {title: 'Tornado warning', description: 'A tornado has been sighted nearby.\n\nTake shelter now in a basement or an inner room on the lowest floor.'},
};

function buildSampleAlert(severity: AlertSeverity, index: number, timezone: string, now: Date): WeatherAlert {
  const effective = startOfHour(now);
  return {
    id: `sample-${index}-${severity}`,
    ...ALERT_TEXTS[severity],
    severity,
    source: 'Sample Weather Service',
    effective: formatOffsetTime(effective, timezone),
    onset: null,
    hasDescriptionFailed: false,
    expires: formatOffsetTime(addHours(effective, ALERT_DURATION_HOURS), timezone),
    detailsUrl: 'https://example.com/sample-alert',
  };
}

function buildFutureAlert(timezone: string, now: Date): WeatherAlert {
  const onset = addHours(startOfHour(now), FUTURE_ALERT_LEAD_HOURS);
  return {
    ...buildSampleAlert('severe', 0, timezone, now),
    id: 'sample-future',
    title: 'Storm warning',
    description: 'A deep low is expected to bring gusts of 110 km/h.\n\nSecure loose objects now, and avoid travel while it passes.',
    onset: formatOffsetTime(onset, timezone),
    expires: formatOffsetTime(addHours(onset, ALERT_DURATION_HOURS), timezone),
  };
}

export function buildSampleAlerts({alertSeverities, hasFutureAlert, hasAlertTextFailed}: WeatherControls, timezone: string, now: Date): WeatherAlert[] {
  const alerts = alertSeverities.map((severity, index) => buildSampleAlert(severity, index, timezone, now));
  if (hasFutureAlert) alerts.push(buildFutureAlert(timezone, now));
  // Under the same id, the app would keep the text that it already has.
  return hasAlertTextFailed ? alerts.map(alert => ({...alert, id: `${alert.id}-no-text`, description: null, hasDescriptionFailed: true})) : alerts;
}
