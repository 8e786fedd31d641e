import {roundToNearestMinutes} from 'date-fns';
import {millisecondsInHour} from 'date-fns/constants';

import {getLocalDate, type LocalDate, type OffsetTime, toOffsetOf} from '@veduta/domain/time';
import {getConditionTraits} from '@veduta/domain/weather/conditionCodes';
import {describeDayOpening, describeNextOpening, type DryOpening} from '@veduta/domain/weather/dryOpening';
import type {Forecast} from '@veduta/domain/weather/forecast';
import {findPeak, listDayHours, listNextHours, NEXT_HOUR_COUNT} from '@veduta/domain/weather/hours';
import {findImminentStart, getPrecipitationForm, getWettestHour, isWetHour, listWetPeriods, type WetPeriod} from '@veduta/domain/weather/precipitation';
import type {DayPoint, HourPoint, MinutePoint, PrecipitationForm} from '@veduta/domain/weather/snapshot';
import {dropPastHours, listDayPoints} from '@veduta/domain/weather/timeSeries';

/** Wet periods with a shorter interval between them read as one. */
const MIN_DRY_INTERVAL_MS = 3 * millisecondsInHour;
const START_ROUNDING_MINUTES = 5;
const MIN_NOTABLE_GUST_KMH = 55;

/** The first wet period of a summary, joined with those that follow it closely. */
export interface PrecipitationSpan {
  kind: PrecipitationForm | 'thunderstorm';
  certainty: 'likely' | 'intermittent' | 'possible';
  start: OffsetTime;
  /** True if it includes the summary's first hour. */
  isUnderway: boolean;
  /** The first dry hour after it, or null if the hours do not show one. */
  end: OffsetTime | null;
  /** The start of the next wet period. */
  resumption: OffsetTime | null;
}

/** What a sentence may say about a range of hours. */
export interface ForecastSummary {
  scope: 'nextHours' | 'restOfDay' | 'day';
  /** The date that the range starts on. */
  date: LocalDate;
  /** False if an hour of the range is missing, or if its day expects precipitation that none of its hours shows. Nothing may then be called dry. */
  isComplete: boolean;
  opening: DryOpening | null;
  precipitation: PrecipitationSpan | null;
  /** In km/h: the strongest gust of `precipitation`, or else of the range. Null unless it is notable. */
  peakGust: number | null;
}

function joinFirstPeriods(periods: WetPeriod[]): WetPeriod[] {
  const splitIndex = periods.findIndex((period, index) => Date.parse(period.start) - Date.parse(periods[index - 1]?.end ?? period.start) >= MIN_DRY_INTERVAL_MS);
  return splitIndex === -1 ? periods : periods.slice(0, splitIndex);
}

function findPrecipitationSpan(hours: HourPoint[]): PrecipitationSpan | null {
  const allPeriods = listWetPeriods(hours);
  const periods = joinFirstPeriods(allPeriods);
  const [firstPeriod, lastPeriod] = [periods.at(0), periods.at(-1)];
  if (!firstPeriod || !lastPeriod) return null;

  const peakHour = getWettestHour(periods.map(period => period.peakHour));
  const continuity = periods.length > 1 ? 'intermittent' : 'likely';
  return {
    kind: getConditionTraits(peakHour.conditionCode).precipitation === 'thunderstorm' ? 'thunderstorm' : getPrecipitationForm(peakHour),
    certainty: periods.some(period => period.isLikely) ? continuity : 'possible',
    start: firstPeriod.start,
    isUnderway: firstPeriod.start === hours[0]?.time,
    // The hour's own time has the right UTC offset after a clock change.
    end: hours.find(hour => Date.parse(hour.time) === Date.parse(lastPeriod.end))?.time ?? null,
    resumption: allPeriods[periods.length]?.start ?? null,
  };
}

/** `end` is exclusive. An absent bound leaves that side open. */
function sliceHours(hours: HourPoint[], start?: OffsetTime | null, end?: OffsetTime | null): HourPoint[] {
  return hours.filter(({time}) => (!start || Date.parse(time) >= Date.parse(start)) && (!end || Date.parse(time) < Date.parse(end)));
}

/** Precipitation in the current hour is not underway while `minutes` show that it starts later. */
function applyStartMinute(span: PrecipitationSpan, minutes: MinutePoint[]): PrecipitationSpan {
  const imminentStart = findImminentStart(minutes);
  if (!span.isUnderway || !imminentStart) return span;
  const start = roundToNearestMinutes(imminentStart, {nearestTo: START_ROUNDING_MINUTES, roundingMethod: 'floor'});
  return {...span, isUnderway: false, start: toOffsetOf(start, imminentStart)};
}

function summarizeHours(hours: HourPoint[], minutes: MinutePoint[], range: Pick<ForecastSummary, 'scope' | 'date' | 'isComplete'>): ForecastSummary {
  const precipitation = findPrecipitationSpan(hours);
  const describeOpening = range.scope === 'day' ? describeDayOpening : describeNextOpening;
  const peakGust = findPeak(sliceHours(hours, precipitation?.start, precipitation?.end), 'windGust')?.value ?? 0;
  return {
    ...range,
    opening: describeOpening(sliceHours(hours, null, precipitation?.start), precipitation?.start ?? null),
    precipitation: precipitation && applyStartMinute(precipitation, minutes),
    peakGust: peakGust >= MIN_NOTABLE_GUST_KMH ? peakGust : null,
  };
}

export function summarizeNextHours(forecast: Forecast): ForecastSummary {
  const hours = listNextHours(forecast);
  return summarizeHours(hours, forecast.minutes, {scope: 'nextHours', date: getLocalDate(forecast.localTime), isComplete: hours.length === NEXT_HOUR_COUNT});
}

/** Of the current day, only the remaining hours count. */
export function summarizeDay(forecast: Forecast, day: DayPoint): ForecastSummary {
  const now = new Date(forecast.localTime);
  const hours = dropPastHours(listDayHours(forecast, day), now);
  const hasStarted = Date.parse(day.time) <= now.getTime();
  const remainingMs = Date.parse(day.endTime) - Math.max(Date.parse(day.time), now.getTime());
  const isComplete = hours.length * millisecondsInHour >= remainingMs && (hours.some(isWetHour) || !isWetHour(day));
  return summarizeHours(hours, listDayPoints(forecast.minutes, day), {scope: hasStarted ? 'restOfDay' : 'day', date: getLocalDate(day.time), isComplete});
}
