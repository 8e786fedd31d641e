import {TZDate} from '@date-fns/tz';
import {addDays, addHours, addMinutes, differenceInDays, differenceInHours, differenceInMinutes, startOfDay, startOfMinute} from 'date-fns';
import {millisecondsInHour, minutesInHour} from 'date-fns/constants';
import {getTimes} from 'suncalc';

import {PRESETS} from '@veduta/dev/weather/presets';
import {buildSampleAlerts} from '@veduta/dev/weather/sampleAlerts';
import {applyPreset, clampPresetTemp, deriveConditions, roundToHundredths, sampleObservationDetails, sampleTemperature, sampleWeather} from '@veduta/dev/weather/sampleConditions';
import {getSampleSite, type SampleSite} from '@veduta/dev/weather/sampleSite';
import type {WeatherControls} from '@veduta/dev/weather/weatherControls';
import type {Place} from '@veduta/domain/place';
import {getConditionForm} from '@veduta/domain/weather/conditionCodes';
import {getWettestHour} from '@veduta/domain/weather/precipitation';
import {type Conditions, type DayPoint, type HourPoint, type MinutePoint, SNAPSHOT_DAY_COUNT, SNAPSHOT_MINUTE_COUNT, type WeatherSnapshot} from '@veduta/domain/weather/snapshot';
import {listDayPoints, splitHours} from '@veduta/domain/weather/timeSeries';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';
import {DEFAULT_LEGAL_URL} from '@veduta/server/weather/weatherKit/mapSnapshot';

const PRESSURE_TREND_HOURS = 6;
const SNOW_TO_LIQUID_RATIO = 10;
/** A forecast grows less sure by this fraction a day. */
const DAILY_CONFIDENCE_LOSS = 0.05;
/** The hours that overlap the minute data are sampled by the minute, so that the two agree. */
const MAX_DETAILED_HOUR_DISTANCE = 1;

type ConditionsSampler = (instant: Date) => Conditions;

function createConditionsSampler(site: SampleSite, condition: WeatherControls['condition'], now: Date): ConditionsSampler {
  if (condition === 'auto') return instant => deriveConditions(site, instant, sampleWeather(site, instant, 0));
  const preset = PRESETS[condition];
  const naturalTemp = sampleTemperature(site, now);
  const tempOffset = clampPresetTemp(preset, naturalTemp) - naturalTemp;
  return instant => deriveConditions(site, instant, applyPreset(sampleWeather(site, instant, tempOffset), preset, differenceInMinutes(instant, startOfMinute(now))));
}

function getPrecipChance(precipIntensity: number, leadDays = 0): number {
  return precipIntensity > 0 ? roundToHundredths(Math.min(0.5 + precipIntensity / 5, 0.9) * (1 - DAILY_CONFIDENCE_LOSS * leadDays)) : 0;
}

function buildMinutes({timezone}: SampleSite, getConditions: ConditionsSampler, now: Date): MinutePoint[] {
  return Array.from({length: SNAPSHOT_MINUTE_COUNT}, (_, index) => {
    const start = addMinutes(startOfMinute(now), index);
    const {conditionCode, precipIntensity} = getConditions(start);
    return {time: formatOffsetTime(start, timezone), precipChance: getPrecipChance(precipIntensity), precipIntensity, precipForm: getConditionForm(conditionCode)};
  });
}

function buildHour({timezone}: SampleSite, getConditions: ConditionsSampler, start: Date, now: Date): HourPoint {
  const sampleCount = Math.abs(differenceInHours(start, now)) <= MAX_DETAILED_HOUR_DISTANCE ? minutesInHour : 1;
  const samples = Array.from({length: sampleCount}, (_, index) => getConditions(addMinutes(start, index)));
  const wettestSample = samples.reduce((wettest, sample) => (sample.precipIntensity > wettest.precipIntensity ? sample : wettest));
  const precipAmount = roundToHundredths(samples.reduce((sum, sample) => sum + sample.precipIntensity, 0) / sampleCount);
  const precipForm = getConditionForm(wettestSample.conditionCode);
  return {
    ...samples[0],
    time: formatOffsetTime(start, timezone),
    conditionCode: wettestSample.conditionCode,
    precipChance: getPrecipChance(wettestSample.precipIntensity, differenceInDays(start, now)),
    precipIntensity: precipAmount,
    precipForm,
    precipAmount,
    snowfallAmount: precipForm === 'snow' ? roundToHundredths(precipAmount * SNOW_TO_LIQUID_RATIO) : 0,
  };
}

function buildHours(site: SampleSite, getConditions: ConditionsSampler, midnight: TZDate, now: Date): HourPoint[] {
  // WeatherKit's hours follow UTC hours in every zone.
  const firstStartMs = midnight.getTime() - (midnight.getTime() % millisecondsInHour);
  const hourCount = differenceInHours(addDays(midnight, SNAPSHOT_DAY_COUNT), firstStartMs, {roundingMethod: 'ceil'});
  const starts = Array.from({length: hourCount}, (_, index) => addHours(firstStartMs, index));
  return starts.map(start => buildHour(site, getConditions, start, now));
}

function buildDay({lat, lon, timezone}: SampleSite, allHours: HourPoint[], midnight: TZDate): DayPoint {
  const time = formatOffsetTime(midnight, timezone);
  const hours = listDayPoints(allHours, {time});
  const middayHour = hours[Math.floor(hours.length / 2)];
  const byCloudCover = hours.filter(hour => hour.isDaylight).sort((first, second) => first.cloudCover - second.cloudCover);
  const typicalHour = byCloudCover.at(Math.floor(byCloudCover.length / 2)) ?? middayHour;
  const {conditionCode, precipChance, precipForm} = getWettestHour([typicalHour, ...hours]);
  const precipAmount = hours.reduce((sum, hour) => sum + hour.precipIntensity, 0);
  const {dawn, sunrise, sunset} = getTimes(new Date(middayHour.time), lat, lon);
  return {
    time,
    endTime: formatOffsetTime(startOfDay(addDays(midnight, 1)), timezone),
    high: Math.max(...hours.map(hour => hour.temp)),
    low: Math.min(...hours.map(hour => hour.temp)),
    conditionCode,
    precipChance,
    precipForm,
    precipAmount,
    precipIntensity: precipAmount / hours.length,
    snowfallAmount: hours.reduce((sum, hour) => sum + (hour.snowfallAmount ?? 0), 0),
    firstLight: dawn && formatOffsetTime(dawn, timezone),
    sunrise: sunrise && formatOffsetTime(sunrise, timezone),
    sunset: sunset && formatOffsetTime(sunset, timezone),
  };
}

/** Builds a deterministic snapshot that is plausible for the place, the date and the local hour. */
export function buildSampleSnapshot(place: Place, controls: WeatherControls, now: Date): WeatherSnapshot {
  const {condition, timeOfDay, minutesStatus, alertsStatus} = controls;
  const site = getSampleSite(place, timeOfDay, now);
  const getConditions = createConditionsSampler(site, condition, now);
  const current = getConditions(startOfMinute(now));
  const midnight = startOfDay(new TZDate(now, site.timezone));
  const hours = buildHours(site, getConditions, midnight, now);
  const daily = Array.from({length: SNAPSHOT_DAY_COUNT}, (_, index) => buildDay(site, hours, startOfDay(addDays(midnight, index))));
  return {
    cityId: place.id,
    fetchedAt: formatOffsetTime(now, site.timezone),
    ...current,
    ...sampleObservationDetails(current, getConditions(addHours(now, PRESSURE_TREND_HOURS))),
    sunrise: daily[0].sunrise,
    sunset: daily[0].sunset,
    ...splitHours(hours, now),
    daily,
    minutes: minutesStatus === 'available' ? buildMinutes(site, getConditions, now) : [],
    minutesStatus,
    alerts: alertsStatus === 'available' ? buildSampleAlerts(controls, site.timezone, now) : [],
    alertsStatus,
    areAlertsOmitted: false,
    attribution: {legalUrl: DEFAULT_LEGAL_URL, logoUrls: null},
  };
}
