import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

import type {DayPoint, HourPoint, MinutePoint} from '@veduta/domain/weather/snapshot';

// Points are selected by timestamp, never by index: a series can start before `now`, and a cached one ages.

export function dropPastMinutes(minutes: MinutePoint[], now: Date): MinutePoint[] {
  return minutes.filter(minute => Date.parse(minute.time) + millisecondsInMinute > now.getTime());
}

export function dropPastHours(hours: HourPoint[], now: Date): HourPoint[] {
  return hours.filter(hour => Date.parse(hour.time) + millisecondsInHour > now.getTime());
}

export function dropPastDays(days: DayPoint[], now: Date): DayPoint[] {
  return days.filter(day => Date.parse(day.endTime) > now.getTime());
}

export function findDayAt(days: DayPoint[], instant: Date): DayPoint | null {
  return dropPastDays(days, instant).find(day => Date.parse(day.time) <= instant.getTime()) ?? null;
}
