import {millisecondsInHour} from 'date-fns/constants';

import type {SceneWeather} from '@veduta/domain/scene';
import {getLocalDate, type OffsetTime, toOffsetOf} from '@veduta/domain/time';
import {listActiveAlerts} from '@veduta/domain/weather/alerts';
import {derivePhrase, isSunUp} from '@veduta/domain/weather/derivePhrase';
import {hasLyingSnow} from '@veduta/domain/weather/lyingSnow';
import {describeRestOfDay, widenTempRange} from '@veduta/domain/weather/reconcileDay';
import {
  type Conditions,
  conditionsSchema,
  type DayPoint,
  getSnapshotAgeMs,
  type ObservationDetails,
  SNAPSHOT_MAX_AGE_MS,
  type WeatherSnapshot,
} from '@veduta/domain/weather/snapshot';
import {dropPastDays, dropPastHours, dropPastMinutes, findDayAt, findHourAt, getSunTimes, listDayPoints, splitHours} from '@veduta/domain/weather/timeSeries';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

const OBSERVATION_MAX_AGE_MS = millisecondsInHour;
/** An older hourly forecast is too uncertain to stand for the current conditions. */
const HOURLY_CONDITIONS_MAX_AGE_MS = 48 * millisecondsInHour;

const NO_OBSERVATION_DETAILS: ObservationDetails = {dewPoint: null, pressure: null, pressureTrend: null, visibility: null};

/** A snapshot as it applies at one moment. Past points and expired alerts are gone, and today's precipitation is that of its remaining hours. */
export interface Forecast extends WeatherSnapshot {
  /** That moment, with the city's UTC offset. */
  localTime: OffsetTime;
  /**
   * Where the top-level conditions come from: the `observation` during the snapshot's first hour, then its `hourly` forecast.
   * After two days, or without the hour, they are the `outdated` observation, which must not be presented as current.
   */
  conditionsSource: 'observation' | 'hourly' | 'outdated';
  /** Null when the snapshot lacks the current day. */
  today: DayPoint | null;
  phrase: WeatherPhrase;
}

function selectConditions(snapshot: WeatherSnapshot, now: Date): Conditions & ObservationDetails & Pick<Forecast, 'conditionsSource'> {
  const ageMs = getSnapshotAgeMs(snapshot, now);
  if (ageMs < OBSERVATION_MAX_AGE_MS) return {...snapshot, conditionsSource: 'observation'};
  const currentHour = findHourAt(snapshot.hourly, now);
  if (!currentHour || ageMs >= HOURLY_CONDITIONS_MAX_AGE_MS) return {...snapshot, conditionsSource: 'outdated'};
  return {...conditionsSchema.parse(currentHour), ...NO_OBSERVATION_DETAILS, conditionsSource: 'hourly'};
}

/** Makes each remaining day agree with its hours and with the observation. */
function listReconciledDays(snapshot: WeatherSnapshot, now: Date): DayPoint[] {
  const temperatures = [...snapshot.pastHours, ...snapshot.hourly, {time: snapshot.fetchedAt, temp: snapshot.temp}];
  const hourly = dropPastHours(snapshot.hourly, now);
  return dropPastDays(snapshot.daily, now).map(providedDay => {
    const temps = listDayPoints(temperatures, providedDay).map(({temp}) => temp);
    const day = widenTempRange(providedDay, temps);
    if (Date.parse(day.time) > now.getTime()) return day;
    const remainingHours = hourly.filter(hour => getLocalDate(hour.time) <= getLocalDate(day.time));
    return describeRestOfDay(day, remainingHours);
  });
}

/** Ages `snapshot` to `now`, which may be in the future for a widget timeline or a reminder. */
export function getForecast(snapshot: WeatherSnapshot, now: Date): Forecast {
  const minutes = dropPastMinutes(snapshot.minutes, now);
  const {pastHours, hourly} = splitHours([...snapshot.pastHours, ...snapshot.hourly], now);
  const daily = listReconciledDays(snapshot, now);
  const today = findDayAt(daily, now);
  const conditions = selectConditions(snapshot, now);
  const phrase = derivePhrase(conditions, snapshot.daily, now);
  // An alert may have been issued since, so an old empty list is not an all-clear.
  const areAlertsStale = snapshot.alertsStatus === 'available' && getSnapshotAgeMs(snapshot, now) > SNAPSHOT_MAX_AGE_MS;

  return {
    ...snapshot,
    ...conditions,
    isDaylight: isSunUp(conditions, snapshot.daily, now),
    localTime: toOffsetOf(now, hourly[0]?.time ?? today?.endTime ?? snapshot.fetchedAt),
    phrase: hasLyingSnow(pastHours) ? {...phrase, hasLyingSnow: true} : phrase,
    today,
    ...getSunTimes(daily, now),
    pastHours,
    hourly,
    daily,
    minutes,
    minutesStatus: snapshot.minutesStatus === 'available' && minutes.length === 0 ? 'failed' : snapshot.minutesStatus,
    alerts: listActiveAlerts(snapshot.alerts, now),
    alertsStatus: areAlertsStale ? 'failed' : snapshot.alertsStatus,
  };
}

/** Lists the moments after `now` at which the conditions, the daylight or the day of `getForecast` change. From the last one on, the conditions are outdated. */
export function listForecastChanges(snapshot: WeatherSnapshot, now: Date): Date[] {
  const fetchedAtMs = Date.parse(snapshot.fetchedAt);
  const hourEndsMs = snapshot.hourly.map(hour => Date.parse(hour.time) + millisecondsInHour);
  const conditionEndsMs = [fetchedAtMs + OBSERVATION_MAX_AGE_MS, ...hourEndsMs];
  const lastChangeMs = Math.min(Math.max(...conditionEndsMs), fetchedAtMs + HOURLY_CONDITIONS_MAX_AGE_MS);
  // In a zone such as India's, a day ends between two forecast hours.
  const dayEndsMs = snapshot.daily.map(day => Date.parse(day.endTime));
  const sunEventsMs = snapshot.daily.flatMap(day => [day.sunrise, day.sunset]).flatMap(time => (time === null ? [] : Date.parse(time)));
  const changesMs = [...new Set([...conditionEndsMs, ...dayEndsMs, ...sunEventsMs, lastChangeMs])].filter(changeMs => changeMs > now.getTime() && changeMs <= lastChangeMs);
  return changesMs.sort((first, second) => first - second).map(changeMs => new Date(changeMs));
}

/** Returns the `weather` of a scene request, or null when the snapshot is an hour old or more. */
export function getSceneWeather({conditionsSource, temp, conditionCode, phrase}: Forecast): SceneWeather | null {
  return conditionsSource === 'observation' ? {temp, conditionCode, phrase} : null;
}
