import {addHours} from 'date-fns';

import {type OffsetTime, toOffsetOf} from '@veduta/domain/time';
import {getConditionForm} from '@veduta/domain/weather/conditionCodes';
import {MIN_INTENSITY} from '@veduta/domain/weather/derivePhrase';
import type {Conditions, DayPoint, HourPoint, MinutePoint, PrecipitationForm} from '@veduta/domain/weather/snapshot';

/** WeatherKit reports an intensity even for points that it expects to stay dry. */
export const MIN_LIKELY_CHANCE = 0.4;
/** The app shows a chance from this value, so no sentence may call such an hour dry. */
export const MIN_POSSIBLE_CHANCE = 0.25;

/** Consecutive wet hours. */
export interface WetPeriod {
  start: OffsetTime;
  /** Exclusive. */
  end: OffsetTime;
  /** False if precipitation is only possible in each of its hours. */
  isLikely: boolean;
  /** The hour with the most expected precipitation. */
  peakHour: HourPoint;
  form: PrecipitationForm;
}

export function isWetMinute({precipChance, precipIntensity, precipForm}: MinutePoint): boolean {
  return precipForm !== null || (precipIntensity > MIN_INTENSITY.measurable && precipChance >= MIN_LIKELY_CHANCE);
}

/** Returns the time of the first wet minute, or null if `minutes` start wet or stay dry. */
export function findImminentStart(minutes: MinutePoint[]): OffsetTime | null {
  const startMinute = minutes.find(isWetMinute);
  return startMinute && startMinute !== minutes[0] ? startMinute.time : null;
}

/** True if the hour's icon or chance shows precipitation. */
export function isWetHour({conditionCode, precipChance}: Pick<HourPoint, 'conditionCode' | 'precipChance'>): boolean {
  return precipChance >= MIN_POSSIBLE_CHANCE || getConditionForm(conditionCode) !== null;
}

/** The temperature decides only if the provider names no form. */
export function getPrecipitationForm({precipForm, conditionCode, temp}: Pick<Conditions, 'conditionCode' | 'temp'> & {precipForm?: PrecipitationForm | null}): PrecipitationForm {
  return precipForm ?? getConditionForm(conditionCode) ?? (temp <= 0 ? 'snow' : 'rain');
}

/** In mm. An hour's mean intensity equals its amount, so it replaces a missing one. */
export function getHourAmount({precipAmount, precipIntensity}: HourPoint): number {
  return precipAmount ?? precipIntensity;
}

/** Returns the depth of new snow in mm, or null unless snow is the main form. */
export function getSnowfall({conditionCode, precipForm, snowfallAmount}: HourPoint | DayPoint): number | null {
  return snowfallAmount && (precipForm ?? getConditionForm(conditionCode)) === 'snow' ? snowfallAmount : null;
}

/** `hours` must not be empty. */
export function getWettestHour(hours: HourPoint[]): HourPoint {
  const getExpectedIntensity = (hour: HourPoint) => hour.precipChance * hour.precipIntensity;
  return hours.reduce((wettest, hour) => (getExpectedIntensity(hour) > getExpectedIntensity(wettest) ? hour : wettest));
}

export function listWetPeriods(hours: HourPoint[]): WetPeriod[] {
  const periods: WetPeriod[] = [];
  for (const hour of hours.filter(isWetHour)) {
    const isContinuation = Date.parse(periods.at(-1)?.end ?? '') === Date.parse(hour.time);
    const period = isContinuation ? periods.pop() : undefined;
    const peakHour = period ? getWettestHour([period.peakHour, hour]) : hour;
    periods.push({
      start: period?.start ?? hour.time,
      end: toOffsetOf(addHours(hour.time, 1), hour.time),
      isLikely: period?.isLikely || hour.precipChance >= MIN_LIKELY_CHANCE,
      peakHour,
      form: getPrecipitationForm(peakHour),
    });
  }
  return periods;
}
