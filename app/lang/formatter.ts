import type {IntlShape} from 'react-intl';

import {createUnitFormatter, type UnitFormatter} from '@veduta/app/lang/unitFormatter';
import type {Preferences} from '@veduta/app/storage/preferences';
import {type Clock, getLocalDate, type LocalDate, type OffsetTime, type TimeOfDay, toEpochDayTime, toOffsetOf, toWallClock} from '@veduta/domain/time';
import {convertTemperature} from '@veduta/domain/weather/units';

const DATE_FORMATS = {
  /** 14 April 2027 */
  full: {day: 'numeric', month: 'long', year: 'numeric'},
  /** 14 April */
  dayMonth: {day: 'numeric', month: 'long'},
  /** 14 Apr */
  shortDayMonth: {day: 'numeric', month: 'short'},
  /** 14 Apr 2027 */
  shortFull: {day: 'numeric', month: 'short', year: 'numeric'},
  /** Wed 14 April */
  weekdayDayMonth: {weekday: 'short', day: 'numeric', month: 'long'},
  /** Wednesday 14 April */
  longWeekdayDayMonth: {weekday: 'long', day: 'numeric', month: 'long'},
  /** April 2027 */
  monthYear: {month: 'long', year: 'numeric'},
  /** Wed */
  weekday: {weekday: 'short'},
  /** W */
  narrowWeekday: {weekday: 'narrow'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateFormat = keyof typeof DATE_FORMATS;

const MINUS_SIGN = '−';

/** Formats values in the user's language, units and clock format. A time is shown in its own UTC offset. */
export interface Formatter extends UnitFormatter {
  /** "16°" or "−2°". */
  formatTemperature: (celsius: number) => string;
  /** "20:08" or "8:08 PM". */
  formatTime: (time: OffsetTime) => string;
  formatTimeOfDay: (time: TimeOfDay) => string;
  /** "20:00" or "8 PM". */
  formatHour: (time: OffsetTime) => string;
  /** "2" and "7 PM": `start` omits the day period that it shares with `end`. */
  formatHourRange: (start: OffsetTime, end: OffsetTime) => {start: string; end: string};
  /** Also accepts an `OffsetTime`. */
  formatDate: (date: LocalDate, format: DateFormat) => string;
  /** "14 April 2027, 20:08". */
  formatDateTime: (time: OffsetTime, format: DateFormat) => string;
  /** The time alone if it is today in its own offset. Otherwise it gains its day, and its year if that differs. */
  formatRecentTime: (time: OffsetTime) => string;
}

/** `degrees` is a whole number in the user's unit. */
export function formatDegrees(degrees: number): string {
  return `${degrees < 0 ? MINUS_SIGN : ''}${Math.abs(degrees)}°`;
}

export type FormatPreferences = Pick<Preferences, 'unit' | 'windUnit' | 'precipitationUnit' | 'uses24HourClock'>;

export function createFormatter(intl: IntlShape, preferences: FormatPreferences, clock: Clock): Formatter {
  const {unit, uses24HourClock} = preferences;
  const hourOptions = uses24HourClock ? ({timeZone: 'UTC', hour: '2-digit', hourCycle: 'h23'} as const) : ({timeZone: 'UTC', hour: 'numeric', hourCycle: 'h12'} as const);

  function formatTemperature(celsius: number): string {
    return formatDegrees(convertTemperature(celsius, unit));
  }

  function formatTime(time: OffsetTime): string {
    return intl.formatDate(toWallClock(time), {...hourOptions, minute: '2-digit'});
  }

  function formatHour(time: OffsetTime): string {
    const wallClock = toWallClock(time);
    // Forecast hours start at half past in zones such as India's.
    return uses24HourClock || wallClock.getUTCMinutes() !== 0 ? formatTime(time) : intl.formatDate(wallClock, hourOptions);
  }

  function formatHourRange(startTime: OffsetTime, endTime: OffsetTime): {start: string; end: string} {
    const [start, end] = [formatHour(startTime), formatHour(endTime)];
    const dayPeriod = /\D*$/.exec(end)?.[0] ?? '';
    return {start: getLocalDate(startTime) === getLocalDate(endTime) ? start.replace(dayPeriod, '') : start, end};
  }

  function formatDate(date: LocalDate, format: DateFormat): string {
    return intl.formatDate(new Date(`${getLocalDate(date)}T00:00Z`), {...DATE_FORMATS[format], timeZone: 'UTC'});
  }

  function formatDateTime(time: OffsetTime, format: DateFormat): string {
    return `${formatDate(time, format)}, ${formatTime(time)}`;
  }

  function formatRecentTime(time: OffsetTime): string {
    const today = getLocalDate(toOffsetOf(clock.now(), time));
    if (getLocalDate(time) === today) {
      return formatTime(time);
    }
    const isThisYear = time.startsWith(today.slice(0, 'YYYY'.length));
    return formatDateTime(time, isThisYear ? 'shortDayMonth' : 'shortFull');
  }

  return {
    ...createUnitFormatter(intl, preferences),
    formatTemperature,
    formatTime,
    formatTimeOfDay: time => formatTime(toEpochDayTime(time)),
    formatHour,
    formatHourRange,
    formatDate,
    formatDateTime,
    formatRecentTime,
  };
}
