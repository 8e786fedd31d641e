import type {OffsetTime} from '@veduta/domain/time';
import type {Forecast} from '@veduta/domain/weather/forecast';
import {listNextHours} from '@veduta/domain/weather/hours';
import type {HourPoint} from '@veduta/domain/weather/snapshot';
import {findHourAt} from '@veduta/domain/weather/timeSeries';

export const SUN_EVENT_KINDS = ['sunrise', 'sunset'] as const;

export interface SunEvent {
  kind: (typeof SUN_EVENT_KINDS)[number];
  time: OffsetTime;
  /** Midway between its neighbors, which keeps the curve smooth. */
  temp: number;
}

export interface HourlyEntry {
  hour: HourPoint;
  isCurrent: boolean;
  /** The coming events during `hour`. */
  sunEvents: SunEvent[];
}

export function listHourlyEntries(forecast: Forecast): HourlyEntry[] {
  const nowMs = Date.parse(forecast.localTime);
  const hours = listNextHours(forecast);
  const events = forecast.daily
    .flatMap(day => SUN_EVENT_KINDS.map(kind => ({kind, time: day[kind]})))
    .flatMap(({kind, time}) => (time !== null && Date.parse(time) > nowMs ? {kind, time, hour: findHourAt(hours, new Date(time))} : []))
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));

  return hours.map((hour, index) => {
    const temp = (hour.temp + (hours.at(index + 1) ?? hour).temp) / 2;
    return {hour, isCurrent: Date.parse(hour.time) <= nowMs, sunEvents: events.filter(event => event.hour === hour).map(({kind, time}) => ({kind, time, temp}))};
  });
}
