import type {OffsetTime} from '@veduta/domain/time';
import {getConditionTraits} from '@veduta/domain/weather/conditionCodes';
import {MIN_INTENSITY} from '@veduta/domain/weather/derivePhrase';
import type {Forecast} from '@veduta/domain/weather/forecast';
import type {Conditions, MinutePoint} from '@veduta/domain/weather/snapshot';

/** WeatherKit reports an intensity even for points that it expects to stay dry. */
const MIN_EXPECTED_CHANCE = 0.4;
/** A statement about the whole hour needs most of it; a cached snapshot may have fewer minutes left. */
const MIN_MINUTE_COUNT = 45;
/** A shorter dry interval does not count as the end of the precipitation. */
const MIN_DRY_MINUTE_COUNT = 5;
const MINUTE_ROUNDING_STEP = 5;
export const OUTLOOK_HOUR_COUNT = 12;

type PrecipitationForm = 'rain' | 'snow' | 'sleet';

/** What the next-hour sentence says. The kinds that end in `Hour` or `Hours` come from the hourly forecast. */
export type Outlook =
  | {kind: 'unknown'}
  | {kind: 'dry' | 'continuing' | 'dryForHours' | 'continuingForHours'; form: PrecipitationForm}
  | {kind: 'starting' | 'stopping'; form: PrecipitationForm; minuteCount: number}
  | {kind: 'startingAtHour' | 'stoppingAtHour'; form: PrecipitationForm; time: OffsetTime};

export function isPrecipitationExpected({precipChance, precipIntensity}: MinutePoint): boolean {
  return precipIntensity > MIN_INTENSITY.measurable && precipChance >= MIN_EXPECTED_CHANCE;
}

function getPrecipitationForm({conditionCode, temp}: Conditions): PrecipitationForm {
  const {precipitation} = getConditionTraits(conditionCode);
  if (precipitation === 'snow' || precipitation === 'sleet') return precipitation;
  return precipitation === undefined && temp <= 0 ? 'snow' : 'rain';
}

function roundMinuteCount(minuteCount: number): number {
  return minuteCount < MINUTE_ROUNDING_STEP ? minuteCount : Math.round(minuteCount / MINUTE_ROUNDING_STEP) * MINUTE_ROUNDING_STEP;
}

function getMinuteOutlook(forecast: Forecast): Outlook {
  const {minutes} = forecast;
  const form = getPrecipitationForm(forecast);

  const startIndex = minutes.findIndex(isPrecipitationExpected);
  if (startIndex > 0) return {kind: 'starting', form, minuteCount: roundMinuteCount(startIndex)};

  const stopIndex = minutes.findIndex((_minute, index) => !minutes.slice(index, index + MIN_DRY_MINUTE_COUNT).some(isPrecipitationExpected));
  if (stopIndex > 0) return {kind: 'stopping', form, minuteCount: roundMinuteCount(stopIndex)};

  if (minutes.length < MIN_MINUTE_COUNT) return {kind: 'unknown'};
  return {kind: startIndex === 0 ? 'continuing' : 'dry', form};
}

function getHourlyOutlook(forecast: Forecast): Outlook {
  const [currentHour, ...laterHours] = forecast.hourly.slice(0, OUTLOOK_HOUR_COUNT + 1);
  if (!currentHour || laterHours.length < OUTLOOK_HOUR_COUNT || forecast.conditionsSource !== 'observation') return {kind: 'unknown'};

  const form = getPrecipitationForm(forecast);
  if (forecast.phrase.precipitation !== 'none' || isPrecipitationExpected(currentHour)) {
    const dryHour = laterHours.find(hour => !isPrecipitationExpected(hour));
    return dryHour ? {kind: 'stoppingAtHour', form, time: dryHour.time} : {kind: 'continuingForHours', form};
  }

  const wetHour = laterHours.find(isPrecipitationExpected);
  return wetHour ? {kind: 'startingAtHour', form: getPrecipitationForm(wetHour), time: wetHour.time} : {kind: 'dryForHours', form};
}

/** Says when precipitation starts or stops: by the minute where the region has minute data, else by the hour. */
export function getOutlook(forecast: Forecast): Outlook {
  return forecast.minutesStatus === 'unsupported' ? getHourlyOutlook(forecast) : getMinuteOutlook(forecast);
}
