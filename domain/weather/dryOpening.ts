import {getLocalHour, type OffsetTime} from '@veduta/domain/time';
import {deriveSky, deriveWarmth} from '@veduta/domain/weather/derivePhrase';
import type {HourPoint} from '@veduta/domain/weather/snapshot';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

const START_HOURS = {morning: 6, afternoon: 12, evening: 17, night: 22};
const MIN_HOUR_COUNT = 2;
/** A sky describes a period only if this fraction of its hours has it. */
const MIN_SKY_SHARE = 2 / 3;

type DayPart = keyof typeof START_HOURS;

/** The dry weather with which a summary begins, such as a mild, sunny morning. */
export interface DryOpening extends Pick<WeatherPhrase, 'warmth'> {
  /** `start` replaces a part of the day during which precipitation begins. */
  period: DayPart | 'day' | 'start';
  sky: WeatherPhrase['sky'] | 'sunny';
}

function getDayPart(time: OffsetTime): DayPart {
  const hour = getLocalHour(time);
  if (hour >= START_HOURS.night || hour < START_HOURS.morning) return 'night';
  if (hour >= START_HOURS.evening) return 'evening';
  return hour >= START_HOURS.afternoon ? 'afternoon' : 'morning';
}

function getPrevailingSky(hours: HourPoint[]): DryOpening['sky'] {
  const isPrevailing = (predicate: (hour: HourPoint) => boolean) => hours.filter(predicate).length >= MIN_SKY_SHARE * hours.length;
  const sky = hours.map(deriveSky).find(candidate => isPrevailing(hour => deriveSky(hour) === candidate)) ?? 'partlyCloudy';
  return sky === 'clear' && isPrevailing(hour => hour.isDaylight) ? 'sunny' : sky;
}

function describeHours(hours: HourPoint[], period: DryOpening['period']): DryOpening | null {
  const medianHour = [...hours].sort((first, second) => first.temp - second.temp).at(Math.floor(hours.length / 2));
  return medianHour ? {period, warmth: deriveWarmth(medianHour), sky: getPrevailingSky(hours)} : null;
}

/** Describes the part of the day that the coming hour is in. `dryHours` run from the current hour to `wetStart`. */
export function describeNextOpening(dryHours: HourPoint[], wetStart: OffsetTime | null): DryOpening | null {
  const comingHours = dryHours.slice(1);
  const firstHour = comingHours.at(0);
  if (!firstHour) return null;
  const dayPart = getDayPart(firstHour.time);
  const endIndex = comingHours.findIndex(hour => getDayPart(hour.time) !== dayPart);
  if (endIndex !== -1) return describeHours(comingHours.slice(0, endIndex), dayPart);
  return describeHours(comingHours, wetStart !== null && getDayPart(wetStart) === dayPart ? 'start' : dayPart);
}

const OPENING_PERIODS: Record<DayPart, DryOpening['period']> = {morning: 'start', afternoon: 'morning', evening: 'day', night: 'day'};

/** Describes a day's morning and afternoon. `dryHours` run from its midnight to `wetStart`. */
export function describeDayOpening(dryHours: HourPoint[], wetStart: OffsetTime | null): DryOpening | null {
  const hours = dryHours.filter(hour => ['morning', 'afternoon'].includes(getDayPart(hour.time)));
  if (hours.length < MIN_HOUR_COUNT) return null;
  return describeHours(hours, wetStart === null ? 'day' : OPENING_PERIODS[getDayPart(wetStart)]);
}
