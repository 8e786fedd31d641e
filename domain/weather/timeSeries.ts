import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

import {getLocalDate, type OffsetTime} from '@veduta/domain/time';
import type {DayPoint, HourPoint, MinutePoint, WeatherSnapshot} from '@veduta/domain/weather/snapshot';

// Every series is sorted. Points are selected by timestamp, never by index: a series can start before `now`, and a cached one ages.

export function dropPastMinutes(minutes: MinutePoint[], now: Date): MinutePoint[] {
  return minutes.filter(minute => Date.parse(minute.time) + millisecondsInMinute > now.getTime());
}

export function dropPastHours(hours: HourPoint[], now: Date): HourPoint[] {
  const startIndex = hours.findIndex(hour => Date.parse(hour.time) + millisecondsInHour > now.getTime());
  return startIndex === -1 ? [] : hours.slice(startIndex);
}

export function dropPastDays(days: DayPoint[], now: Date): DayPoint[] {
  return days.filter(day => Date.parse(day.endTime) > now.getTime());
}

export function findDayAt(days: DayPoint[], instant: Date): DayPoint | null {
  return dropPastDays(days, instant).find(day => Date.parse(day.time) <= instant.getTime()) ?? null;
}

export function findHourAt(hours: HourPoint[], instant: Date): HourPoint | null {
  return dropPastHours(hours, instant).find(hour => Date.parse(hour.time) <= instant.getTime()) ?? null;
}

/** Lists the points that start during `day`. */
export function listDayPoints<Point extends {time: OffsetTime}>(points: Point[], day: Pick<DayPoint, 'time'>): Point[] {
  const date = getLocalDate(day.time);
  return points.filter(point => point.time.startsWith(date));
}

export function splitHours(hours: HourPoint[], now: Date): Pick<WeatherSnapshot, 'pastHours' | 'hourly'> {
  const hourly = dropPastHours(hours, now);
  return {pastHours: hours.slice(0, hours.length - hourly.length), hourly};
}

export function getSunTimes(days: DayPoint[], instant: Date): Pick<DayPoint, 'sunrise' | 'sunset'> {
  const day = findDayAt(days, instant);
  return {sunrise: day?.sunrise ?? null, sunset: day?.sunset ?? null};
}
