import {millisecondsInHour} from 'date-fns/constants';

import type {SceneWeather} from '@veduta/domain/scene';
import {type OffsetTime, toOffsetOf} from '@veduta/domain/time';
import {derivePhrase} from '@veduta/domain/weather/derivePhrase';
import {
  ALERT_SEVERITIES,
  type Conditions,
  type DayPoint,
  getSnapshotAgeMs,
  type HourPoint,
  SNAPSHOT_MAX_AGE_MS,
  type WeatherAlert,
  type WeatherSnapshot,
} from '@veduta/domain/weather/snapshot';
import {dropPastDays, dropPastHours, dropPastMinutes} from '@veduta/domain/weather/timeSeries';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

const OBSERVATION_MAX_AGE_MS = millisecondsInHour;

/** A snapshot as it applies at one moment. Past points and expired alerts are gone, and the most severe alert is first. */
export interface Forecast extends WeatherSnapshot {
  /** That moment, with the city's UTC offset. */
  localTime: OffsetTime;
  /**
   * Where the top-level conditions come from: the `observation` during the snapshot's first hour, then its `hourly` forecast.
   * Once the hours run out they are the `outdated` observation, which must not be presented as current.
   */
  conditionsSource: 'observation' | 'hourly' | 'outdated';
  /** Null when every day of the snapshot has passed. */
  today: DayPoint | null;
  phrase: WeatherPhrase;
}

function listActiveAlerts(alerts: WeatherAlert[], now: Date): WeatherAlert[] {
  return alerts
    .filter(alert => Date.parse(alert.expires) > now.getTime())
    .sort((first, second) => ALERT_SEVERITIES.indexOf(second.severity) - ALERT_SEVERITIES.indexOf(first.severity));
}

function selectConditions(snapshot: WeatherSnapshot, currentHour: HourPoint | undefined, now: Date): Conditions & Pick<Forecast, 'conditionsSource'> {
  if (getSnapshotAgeMs(snapshot, now) < OBSERVATION_MAX_AGE_MS) return {...snapshot, conditionsSource: 'observation'};
  if (!currentHour) return {...snapshot, conditionsSource: 'outdated'};
  const {time: _time, precipChance: _precipChance, ...conditions} = currentHour;
  return {...conditions, conditionsSource: 'hourly'};
}

/** Ages `snapshot` to `now`, which may be in the future for a widget timeline or a reminder. */
export function getForecast(snapshot: WeatherSnapshot, now: Date): Forecast {
  const minutes = dropPastMinutes(snapshot.minutes, now);
  const hourly = dropPastHours(snapshot.hourly, now);
  const daily = dropPastDays(snapshot.daily, now);
  const today = daily[0] ?? null;
  const conditions = selectConditions(snapshot, hourly[0], now);
  // An alert may have been issued since, so an old empty list is not an all-clear.
  const areAlertsStale = snapshot.alertsStatus === 'available' && getSnapshotAgeMs(snapshot, now) > SNAPSHOT_MAX_AGE_MS;

  return {
    ...snapshot,
    ...conditions,
    localTime: toOffsetOf(now, hourly[0]?.time ?? today?.endTime ?? snapshot.fetchedAt),
    phrase: derivePhrase(conditions, snapshot.daily, now),
    today,
    sunrise: today?.sunrise ?? null,
    sunset: today?.sunset ?? null,
    hourly,
    daily,
    minutes,
    minutesStatus: snapshot.minutesStatus === 'available' && minutes.length === 0 ? 'failed' : snapshot.minutesStatus,
    alerts: listActiveAlerts(snapshot.alerts, now),
    alertsStatus: areAlertsStale ? 'failed' : snapshot.alertsStatus,
  };
}

/** Lists the moments after `now` at which the conditions or the day of `getForecast` change. From the last one on, the conditions are outdated. */
export function listForecastChanges(snapshot: WeatherSnapshot, now: Date): Date[] {
  const conditionEndsMs = [Date.parse(snapshot.fetchedAt) + OBSERVATION_MAX_AGE_MS, ...snapshot.hourly.map(hour => Date.parse(hour.time) + millisecondsInHour)];
  // In a zone such as India's, a day ends between two forecast hours.
  const dayEndsMs = snapshot.daily.map(day => Date.parse(day.endTime)).filter(endMs => endMs < Math.max(...conditionEndsMs));
  const changesMs = [...new Set([...conditionEndsMs, ...dayEndsMs])].filter(changeMs => changeMs > now.getTime());
  return changesMs.sort((first, second) => first - second).map(changeMs => new Date(changeMs));
}

/** Returns the `weather` of a scene request, or null when the snapshot is an hour old or more. */
export function getSceneWeather({conditionsSource, temp, conditionCode, phrase}: Forecast): SceneWeather | null {
  return conditionsSource === 'observation' ? {temp, conditionCode, phrase} : null;
}
