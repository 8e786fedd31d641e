import {millisecondsInHour} from 'date-fns/constants';

import {getConditionForm} from '@veduta/domain/weather/conditionCodes';
import type {Forecast} from '@veduta/domain/weather/forecast';
import {isWetMinute, MIN_LIKELY_CHANCE} from '@veduta/domain/weather/precipitation';
import {describeRestOfDay} from '@veduta/domain/weather/reconcileDay';
import {conditionsSchema, type DayPoint, type HourPoint, type MinutePoint} from '@veduta/domain/weather/snapshot';
import {dropPastHours, findHourAt, listDayPoints} from '@veduta/domain/weather/timeSeries';

export const NEXT_HOUR_COUNT = 24;

function applyObservation(hour: HourPoint, forecast: Forecast): HourPoint {
  const observedHour = {...hour, ...conditionsSchema.parse(forecast)};
  return forecast.phrase.precipitation === 'none' ? observedHour : {...observedHour, precipChance: 1, precipForm: getConditionForm(forecast.conditionCode) ?? hour.precipForm};
}

/** Makes precipitation likely in `hour` if one of `wetMinutes` falls in it. */
function applyWetMinutes(hour: HourPoint, wetMinutes: MinutePoint[]): HourPoint {
  const minutes = wetMinutes.filter(minute => findHourAt([hour], new Date(minute.time)));
  if (minutes.length === 0) return hour;
  return {
    ...hour,
    precipChance: Math.max(hour.precipChance, MIN_LIKELY_CHANCE, ...minutes.map(minute => minute.precipChance)),
    precipForm: minutes[0]?.precipForm ?? hour.precipForm,
  };
}

/** Lists the hours of the next 24. The current conditions and the minutes are newer than the hourly forecast, so they override it. */
export function listNextHours(forecast: Forecast): HourPoint[] {
  const now = new Date(forecast.localTime);
  const lastStartMs = now.getTime() + (NEXT_HOUR_COUNT - 1) * millisecondsInHour;
  const observedHour = forecast.conditionsSource === 'observation' ? findHourAt(forecast.hourly, now) : null;
  const wetMinutes = forecast.minutes.filter(isWetMinute);
  return forecast.hourly
    .filter(hour => Date.parse(hour.time) <= lastStartMs)
    .map(hour => (hour === observedHour ? applyObservation(hour, forecast) : hour))
    .map(hour => applyWetMinutes(hour, wetMinutes));
}

/** Lists the hours that start during `day`, past ones included. Their sky and precipitation agree with `listNextHours`. */
export function listDayHours(forecast: Forecast, day: DayPoint): HourPoint[] {
  // The observed temperature belongs to a later moment than its hour's start, so it would put a step in the day's curve.
  const nextHours = listNextHours(forecast).map((hour, index) => {
    const {temp, feelsLike} = forecast.hourly[index] ?? hour;
    return {...hour, temp, feelsLike};
  });
  return listDayPoints([...forecast.pastHours, ...nextHours, ...forecast.hourly.slice(nextHours.length)], day);
}

/** Lists the forecast's days. The precipitation of the current one is that of its remaining `listDayHours`. */
export function listDays(forecast: Forecast): DayPoint[] {
  const now = new Date(forecast.localTime);
  return forecast.daily.map(day => (day === forecast.today ? describeRestOfDay(day, dropPastHours(listDayHours(forecast, day), now)) : day));
}

type HourMetric = 'temp' | 'windSpeed' | 'windGust' | 'uvIndex';

/** Returns the first of `hours` with the highest `metric`, or null if none has a value. */
export function findPeak(hours: HourPoint[], metric: HourMetric): {hour: HourPoint; value: number} | null {
  const value = Math.max(...hours.map(hour => hour[metric] ?? -Infinity));
  const hour = hours.find(candidate => candidate[metric] === value);
  return hour ? {hour, value} : null;
}
