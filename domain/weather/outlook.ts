import {MIN_INTENSITY} from '@veduta/domain/weather/derivePhrase';
import type {Forecast} from '@veduta/domain/weather/forecast';
import {getPrecipitationForm, isWetHour, isWetMinute} from '@veduta/domain/weather/precipitation';
import type {MinutePoint, PrecipitationForm} from '@veduta/domain/weather/snapshot';
import {findHourAt} from '@veduta/domain/weather/timeSeries';

/** A statement about the whole hour needs most of it; a cached snapshot may have fewer minutes left. */
const MIN_MINUTE_COUNT = 45;
/** A shorter dry interval does not count as the end of the precipitation. */
const MIN_DRY_MINUTE_COUNT = 5;
const MINUTE_ROUNDING_STEP = 5;

/** What the next-hour sentence says. `possible` means that the minutes are dry, but the current conditions or the hours are not. */
export type Outlook =
  | {kind: 'unsupported' | 'unknown'}
  | {kind: 'dry' | 'possible' | 'continuing'; form: PrecipitationForm}
  | {kind: 'starting' | 'stopping' | 'easing'; form: PrecipitationForm; minuteCount: number};

function roundMinuteCount(minuteCount: number): number {
  return minuteCount < MINUTE_ROUNDING_STEP ? minuteCount : Math.round(minuteCount / MINUTE_ROUNDING_STEP) * MINUTE_ROUNDING_STEP;
}

function isHeavyMinute({precipIntensity}: MinutePoint): boolean {
  return precipIntensity >= MIN_INTENSITY.downpour;
}

/** Finds the start of the first interval in which no minute satisfies `predicate`. */
function findEndIndex(minutes: MinutePoint[], predicate: (minute: MinutePoint) => boolean): number {
  const lastIndex = minutes.length - MIN_DRY_MINUTE_COUNT;
  return minutes.findIndex((_minute, index) => index <= lastIndex && !minutes.slice(index, index + MIN_DRY_MINUTE_COUNT).some(predicate));
}

export function getMinuteForm(forecast: Forecast, minute: MinutePoint): PrecipitationForm {
  return minute.precipForm ?? getPrecipitationForm(findHourAt(forecast.hourly, new Date(minute.time)) ?? forecast);
}

function getDryOutlook(forecast: Forecast): Outlook {
  const {hourly, minutes, minutesStatus, phrase} = forecast;
  if (minutesStatus === 'failed' || minutes.length < MIN_MINUTE_COUNT) return {kind: 'unknown'};
  const endMs = Math.max(...minutes.map(minute => Date.parse(minute.time)));
  const wetHour = hourly.find(hour => Date.parse(hour.time) <= endMs && isWetHour(hour));
  return {kind: wetHour || phrase.precipitation !== 'none' ? 'possible' : 'dry', form: getPrecipitationForm(wetHour ?? forecast)};
}

/** Says when precipitation starts or stops in the next hour. */
export function getOutlook(forecast: Forecast): Outlook {
  const {minutes, minutesStatus} = forecast;
  if (minutesStatus === 'unsupported') return {kind: 'unsupported'};
  const startIndex = minutes.findIndex(isWetMinute);
  const firstWetMinute = minutes[startIndex];
  if (!firstWetMinute) return getDryOutlook(forecast);

  const form = getMinuteForm(forecast, firstWetMinute);
  if (startIndex > 0) return {kind: 'starting', form, minuteCount: roundMinuteCount(startIndex)};
  const stopIndex = findEndIndex(minutes, isWetMinute);
  if (stopIndex > 0) return {kind: 'stopping', form, minuteCount: roundMinuteCount(stopIndex)};
  const easeIndex = form === 'rain' ? findEndIndex(minutes, isHeavyMinute) : -1;
  if (easeIndex > 0) return {kind: 'easing', form, minuteCount: roundMinuteCount(easeIndex)};
  return minutes.length < MIN_MINUTE_COUNT ? {kind: 'unknown'} : {kind: 'continuing', form};
}
