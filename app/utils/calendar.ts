import type {Day, Duration} from 'date-fns';
import {add} from 'date-fns/add';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {endOfWeek} from 'date-fns/endOfWeek';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {startOfWeek} from 'date-fns/startOfWeek';

import {splitIntoChunks} from '@veduta/app/utils/splitIntoChunks';
import type {LocalDate} from '@veduta/domain/time';

const DAYS_PER_WEEK = 7;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Returns the date of `instant` in the time zone of this device. */
export function toDeviceDate(instant: Date): LocalDate {
  return formatISO(instant, {representation: 'date'});
}

export function addToDate(date: LocalDate, duration: Duration): LocalDate {
  return toDeviceDate(add(parseISO(date), duration));
}

/** This and `getDayOfMonth` also accept an `OffsetTime`. */
export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 'YYYY'.length));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice('YYYY-MM-'.length, 'YYYY-MM-DD'.length));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function getYearStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 'YYYY'.length)}-01-01`;
}

export function isInRange(date: LocalDate, {from, to}: DateRange): boolean {
  return from <= date && date <= to;
}

export function clampDate(date: LocalDate, {from, to}: DateRange): LocalDate {
  if (date < from) return from;
  return date > to ? to : date;
}

/** Moves one end of `range` to `date`. The other end follows if they would cross. */
export function setRangeEnd(range: DateRange, end: keyof DateRange, date: LocalDate): DateRange {
  const changedRange = {...range, [end]: date};
  return changedRange.from <= changedRange.to ? changedRange : {from: date, to: date};
}

/** Lists the whole weeks that cover the month of `date`. `weekStartsOn` is 0 for Sunday. */
export function listMonthWeeks(date: LocalDate, weekStartsOn: Day): LocalDate[][] {
  const monthStart = parseISO(getMonthStart(date));
  const dates = eachDayOfInterval({start: startOfWeek(monthStart, {weekStartsOn}), end: endOfWeek(endOfMonth(monthStart), {weekStartsOn})}).map(toDeviceDate);
  return splitIntoChunks(dates, DAYS_PER_WEEK);
}
