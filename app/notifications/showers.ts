import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

import {getConditionForm} from '@veduta/domain/weather/conditionCodes';
import type {Forecast} from '@veduta/domain/weather/forecast';
import {getMinuteForm} from '@veduta/domain/weather/outlook';
import {getPrecipitationForm, isWetMinute, MIN_LIKELY_CHANCE} from '@veduta/domain/weather/precipitation';
import type {PrecipitationForm} from '@veduta/domain/weather/snapshot';

/** Precipitation that resumes sooner is the same shower. */
const MAX_DRY_INTERVAL_MS = millisecondsInHour;
/** Hours further from the snapshot's time are too uncertain to warn of. */
const HORIZON_MS = 24 * millisecondsInHour;

/** In milliseconds since the Unix epoch. `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** One spell of precipitation. `form` and `certainty` are those of its start. */
export interface Shower extends TimeRange {
  form: PrecipitationForm;
  /** Only an observation or minute data is `definite`. */
  certainty: 'definite' | 'likely' | 'possible';
}

export function isSameShower(first: TimeRange, second: TimeRange): boolean {
  return first.startMs - second.endMs <= MAX_DRY_INTERVAL_MS && second.startMs - first.endMs <= MAX_DRY_INTERVAL_MS;
}

function listObservedSpans(forecast: Forecast): Shower[] {
  if (forecast.conditionsSource !== 'observation' || forecast.phrase.precipitation === 'none') return [];
  const startMs = Math.min(Date.parse(forecast.fetchedAt), Date.parse(forecast.localTime));
  return [{startMs, endMs: startMs + millisecondsInMinute, form: getPrecipitationForm(forecast), certainty: 'definite'}];
}

function listMinuteSpans(forecast: Forecast): Shower[] {
  return forecast.minutes.filter(isWetMinute).map(minute => {
    const startMs = Date.parse(minute.time);
    return {startMs, endMs: startMs + millisecondsInMinute, form: getMinuteForm(forecast, minute), certainty: 'definite'};
  });
}

/** The minutes are more exact, so an hour counts only after their end. */
function listHourSpans({fetchedAt, hourly, minutes}: Forecast): Shower[] {
  const minutesEndMs = Math.max(...minutes.map(minute => Date.parse(minute.time) + millisecondsInMinute));
  return hourly
    .filter(hour => hour.precipChance >= MIN_LIKELY_CHANCE || getConditionForm(hour.conditionCode) !== null)
    .map<Shower>(hour => ({
      startMs: Math.max(Date.parse(hour.time), minutesEndMs),
      endMs: Date.parse(hour.time) + millisecondsInHour,
      form: getPrecipitationForm(hour),
      certainty: hour.precipChance >= MIN_LIKELY_CHANCE ? 'likely' : 'possible',
    }))
    .filter(({startMs, endMs}) => startMs < endMs && startMs < Date.parse(fetchedAt) + HORIZON_MS);
}

/** Lists the showers that are underway or ahead, earliest first. */
export function listShowers(forecast: Forecast): Shower[] {
  const showers: Shower[] = [];
  for (const span of [...listObservedSpans(forecast), ...listMinuteSpans(forecast), ...listHourSpans(forecast)]) {
    const lastShower = showers.at(-1);
    if (lastShower && isSameShower(lastShower, span)) {
      lastShower.endMs = Math.max(lastShower.endMs, span.endMs);
    } else {
      showers.push(span);
    }
  }
  return showers;
}
