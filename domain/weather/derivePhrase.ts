import {millisecondsInMinute} from 'date-fns/constants';

import {getConditionTraits} from '@veduta/domain/weather/conditionCodes';
import type {Conditions, DayPoint} from '@veduta/domain/weather/snapshot';
import {findDayAt} from '@veduta/domain/weather/timeSeries';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** Lower bounds in mm/h. `measurable` is exclusive and the others are inclusive. */
export const MIN_INTENSITY = {measurable: 0.1, rain: 0.5, downpour: 7.6};
const MIN_TEMP_CELSIUS = {cold: 0, mild: 10, warm: 20, hot: 30};
const MIN_CLOUD_COVER = {partlyCloudy: 0.3, overcast: 0.7};
const MIN_WIND_SPEED_KMH = {breezy: 20, gale: 50};
const SUN_EVENT_WINDOW_MS = 45 * millisecondsInMinute;

export function deriveWarmth({temp}: Conditions): WeatherPhrase['warmth'] {
  if (temp >= MIN_TEMP_CELSIUS.hot) return 'hot';
  if (temp >= MIN_TEMP_CELSIUS.warm) return 'warm';
  if (temp >= MIN_TEMP_CELSIUS.mild) return 'mild';
  return temp >= MIN_TEMP_CELSIUS.cold ? 'cold' : 'freezing';
}

export function deriveSky({conditionCode, cloudCover}: Conditions): WeatherPhrase['sky'] {
  const {sky} = getConditionTraits(conditionCode);
  if (sky) return sky;
  if (cloudCover >= MIN_CLOUD_COVER.overcast) return 'overcast';
  return cloudCover >= MIN_CLOUD_COVER.partlyCloudy ? 'partlyCloudy' : 'clear';
}

function derivePrecipitation({conditionCode, precipIntensity, temp}: Conditions): WeatherPhrase['precipitation'] {
  const {precipitation} = getConditionTraits(conditionCode);
  // Intensity is liquid equivalent, so visible snowfall can be below the threshold.
  if (precipitation === 'snow') return 'snow';
  if (precipIntensity <= MIN_INTENSITY.measurable) return 'none';
  if (precipitation) return precipitation;
  if (temp <= 0) return 'snow';
  if (precipIntensity >= MIN_INTENSITY.downpour) return 'downpour';
  return precipIntensity >= MIN_INTENSITY.rain ? 'rain' : 'drizzle';
}

function deriveWind({windSpeed}: Conditions): WeatherPhrase['wind'] {
  if (windSpeed >= MIN_WIND_SPEED_KMH.gale) return 'gale';
  return windSpeed >= MIN_WIND_SPEED_KMH.breezy ? 'breezy' : 'calm';
}

function findNearestSunEvent(days: DayPoint[], now: Date): {isSunrise: boolean; elapsedMs: number} | undefined {
  // At high latitudes the nearest event can belong to an adjacent day.
  return days
    .flatMap(({sunrise, sunset}) => [
      {isSunrise: true, time: sunrise},
      {isSunrise: false, time: sunset},
    ])
    .flatMap(({isSunrise, time}) => (time === null ? [] : [{isSunrise, elapsedMs: now.getTime() - Date.parse(time)}]))
    .sort((first, second) => Math.abs(first.elapsedMs) - Math.abs(second.elapsedMs))
    .at(0);
}

/** The sun times of `days` decide, since `conditions` can be an hour old. Without them, `conditions.isDaylight` does. */
export function isSunUp(conditions: Conditions, days: DayPoint[], now: Date): boolean {
  const nearestEvent = findNearestSunEvent(days, now);
  const today = findDayAt(days, now);
  if (!nearestEvent || !today?.sunrise || !today.sunset) return conditions.isDaylight;
  return nearestEvent.isSunrise ? nearestEvent.elapsedMs >= 0 : nearestEvent.elapsedMs < 0;
}

/** The `isDaylight` of a scene, which stores only its phrase. A dawn or golden-hour scene shows the sun. */
export function hasDaylight({time}: Pick<WeatherPhrase, 'time'>): boolean {
  return time !== 'night';
}

function deriveTimeOfDay(conditions: Conditions, days: DayPoint[], now: Date): WeatherPhrase['time'] {
  const nearestEvent = findNearestSunEvent(days, now);
  if (nearestEvent && Math.abs(nearestEvent.elapsedMs) <= SUN_EVENT_WINDOW_MS) return nearestEvent.isSunrise ? 'dawn' : 'golden';
  return isSunUp(conditions, days, now) ? 'day' : 'night';
}

/** Reduces `conditions` to the phrase that a scene shows. `days` supplies the sun times around `now`. */
export function derivePhrase(conditions: Conditions, days: DayPoint[], now: Date): WeatherPhrase {
  return {
    warmth: deriveWarmth(conditions),
    sky: deriveSky(conditions),
    precipitation: derivePrecipitation(conditions),
    wind: deriveWind(conditions),
    time: deriveTimeOfDay(conditions, days, now),
  };
}
