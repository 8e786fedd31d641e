import {subHours} from 'date-fns';

import {getLocalDate, type OffsetTime} from '@veduta/domain/time';
import {listActiveAlerts} from '@veduta/domain/weather/alerts';
import {type DayPoint, getSnapshotAgeMs, SNAPSHOT_DAY_COUNT, SNAPSHOT_RETENTION_MS, type WeatherSnapshot} from '@veduta/domain/weather/snapshot';
import {dropPastDays, dropPastHours, dropPastMinutes, getSunTimes, splitHours} from '@veduta/domain/weather/timeSeries';

/** Enough for `hasLyingSnow`. */
const PAST_HOUR_COUNT = 48;

/** Adds the points of `previous` whose times `next` lacks. */
function mergePoints<Point extends {time: OffsetTime}>(previous: Point[], next: Point[]): Point[] {
  const pointsByTime = new Map([...previous, ...next].map(point => [Date.parse(point.time), point]));
  return [...pointsByTime].sort(([firstMs], [secondMs]) => firstMs - secondMs).map(([, point]) => point);
}

/** After a change of the place's UTC offset, a day can also overlap one of another date. */
function isReplacedBy(day: DayPoint, nextDay: DayPoint): boolean {
  const isOverlapping = Date.parse(day.time) < Date.parse(nextDay.endTime) && Date.parse(nextDay.time) < Date.parse(day.endTime);
  return isOverlapping || getLocalDate(day.time) === getLocalDate(nextDay.time);
}

function mergeAlerts(previous: WeatherSnapshot, next: WeatherSnapshot, now: Date): Pick<WeatherSnapshot, 'alerts' | 'alertsStatus'> {
  const alerts = next.alerts.map(alert => {
    const description = alert.hasDescriptionFailed && previous.alerts.find(({id}) => id === alert.id)?.description;
    return description ? {...alert, description, hasDescriptionFailed: false} : alert;
  });
  const unlistedAlerts = listActiveAlerts(previous.alerts, now).filter(alert => !alerts.some(({id}) => id === alert.id));
  const isListReliable = next.alertsStatus !== 'failed' && !next.areAlertsOmitted;
  return isListReliable || unlistedAlerts.length === 0 ? {alerts, alertsStatus: next.alertsStatus} : {alerts: [...alerts, ...unlistedAlerts], alertsStatus: 'failed'};
}

/** Fills what `next` lacks with the unexpired data of `previous`, a snapshot of the same place. The status of a failed dataset stays `failed`. */
export function mergeSnapshots(previous: WeatherSnapshot | undefined, next: WeatherSnapshot): WeatherSnapshot {
  if (!previous) return next;
  const now = new Date(next.fetchedAt);
  // During an outage, another API process may answer with an older snapshot than the phone has.
  const lagMs = -getSnapshotAgeMs(previous, now);
  if (lagMs > 0 && lagMs <= SNAPSHOT_RETENTION_MS) return previous;

  const allHours = dropPastHours(mergePoints([...previous.pastHours, ...previous.hourly], [...next.pastHours, ...next.hourly]), subHours(now, PAST_HOUR_COUNT));
  const missingDays = dropPastDays(previous.daily, now).filter(day => !next.daily.some(nextDay => isReplacedBy(day, nextDay)));
  const daily = mergePoints(missingDays, next.daily).slice(0, SNAPSHOT_DAY_COUNT);
  return {
    ...next,
    ...splitHours(allHours, now),
    ...getSunTimes(daily, now),
    ...mergeAlerts(previous, next, now),
    daily,
    minutes: next.minutesStatus === 'failed' ? dropPastMinutes(mergePoints(previous.minutes, next.minutes), now) : next.minutes,
  };
}
