import {TZDate} from '@date-fns/tz';
import {addDays, addHours, addMinutes, differenceInHours, startOfDay, startOfMinute} from 'date-fns';
import {millisecondsInHour} from 'date-fns/constants';
import {getTimes} from 'suncalc';

import {buildSampleAlert} from '@veduta/dev/weather/sampleAlerts';
import {PRESETS, sampleConditions, sampleObservationDetails, sampleTemperature} from '@veduta/dev/weather/sampleConditions';
import {getSampleSite, type SampleSite} from '@veduta/dev/weather/sampleSite';
import type {WeatherControls} from '@veduta/dev/weather/weatherControls';
import type {Place} from '@veduta/domain/place';
import {getConditionForm} from '@veduta/domain/weather/conditionCodes';
import {MIN_INTENSITY} from '@veduta/domain/weather/derivePhrase';
import {getPrecipitationForm, getWettestHour} from '@veduta/domain/weather/precipitation';
import {type Conditions, type DayPoint, type HourPoint, type MinutePoint, SNAPSHOT_DAY_COUNT, SNAPSHOT_MINUTE_COUNT, type WeatherSnapshot} from '@veduta/domain/weather/snapshot';
import {listDayPoints, splitHours} from '@veduta/domain/weather/timeSeries';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';
import {DEFAULT_LEGAL_URL} from '@veduta/server/weather/weatherKit/mapSnapshot';

const PRESET_DURATION_HOURS = 4;
const SNOW_TO_LIQUID_RATIO = 10;
const SHOWER_DURATION_MINUTES = 55;
const SHOWER_PEAK_INTENSITY = 5;
/** The presets that show a shower in the minute chart, and the minute at which it starts. */
const SHOWER_START_MINUTES: Partial<Record<WeatherControls['condition'], number>> = {rain: -12, rainSoon: 18};

type ConditionsSampler = (instant: Date) => Conditions;

function createConditionsSampler(site: SampleSite, condition: WeatherControls['condition'], now: Date): ConditionsSampler {
  const preset = condition === 'auto' ? null : PRESETS[condition];
  const [minTemp, maxTemp] = preset?.tempRange ?? [-Infinity, Infinity];
  const naturalTemp = sampleTemperature(site, now);
  const tempOffset = Math.min(Math.max(naturalTemp, minTemp), maxTemp) - naturalTemp;
  return instant => sampleConditions(site, instant, Math.abs(differenceInHours(instant, now)) < PRESET_DURATION_HOURS ? preset : null, tempOffset);
}

function getPrecipChance(precipIntensity: number): number {
  return precipIntensity > 0 ? Math.min(0.5 + precipIntensity / 5, 0.9) : 0;
}

function getShowerIntensity(elapsedMinutes: number): number {
  if (elapsedMinutes <= 0 || elapsedMinutes >= SHOWER_DURATION_MINUTES) return 0;
  const envelope = Math.sin((Math.PI * elapsedMinutes) / SHOWER_DURATION_MINUTES) ** 2;
  return SHOWER_PEAK_INTENSITY * envelope * (1 + 0.5 * Math.sin(elapsedMinutes / 2.7));
}

function buildMinutes({timezone}: SampleSite, current: Conditions, condition: WeatherControls['condition'], now: Date): MinutePoint[] {
  const showerStart = SHOWER_START_MINUTES[condition];
  return Array.from({length: SNAPSHOT_MINUTE_COUNT}, (_, index) => {
    const precipIntensity = showerStart === undefined ? current.precipIntensity : getShowerIntensity(index - showerStart);
    const precipForm = precipIntensity > MIN_INTENSITY.measurable ? getPrecipitationForm(current) : null;
    return {time: formatOffsetTime(addMinutes(startOfMinute(now), index), timezone), precipChance: getPrecipChance(precipIntensity), precipIntensity, precipForm};
  });
}

function buildHour({timezone}: SampleSite, conditions: Conditions, start: Date): HourPoint {
  const {conditionCode, precipIntensity} = conditions;
  const precipForm = getConditionForm(conditionCode);
  return {
    ...conditions,
    time: formatOffsetTime(start, timezone),
    precipChance: getPrecipChance(precipIntensity),
    precipForm,
    precipAmount: precipIntensity,
    snowfallAmount: precipForm === 'snow' ? Math.round(precipIntensity * SNOW_TO_LIQUID_RATIO) : 0,
  };
}

function buildHours(site: SampleSite, getConditions: ConditionsSampler, midnight: TZDate): HourPoint[] {
  // WeatherKit's hours follow UTC hours in every zone.
  const firstStartMs = midnight.getTime() - (midnight.getTime() % millisecondsInHour);
  const hourCount = differenceInHours(addDays(midnight, SNAPSHOT_DAY_COUNT), firstStartMs, {roundingMethod: 'ceil'});
  const starts = Array.from({length: hourCount}, (_, index) => addHours(firstStartMs, index));
  return starts.map(start => buildHour(site, getConditions(start), start));
}

function buildDay({lat, lon, timezone}: SampleSite, allHours: HourPoint[], midnight: TZDate): DayPoint {
  const time = formatOffsetTime(midnight, timezone);
  const hours = listDayPoints(allHours, {time});
  const middayHour = hours[Math.floor(hours.length / 2)];
  const {conditionCode, precipChance, precipForm} = getWettestHour([middayHour, ...hours]);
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
  const {condition, timeOfDay, minutesStatus, alertsStatus, alertSeverities} = controls;
  const site = getSampleSite(place, timeOfDay, now);
  const getConditions = createConditionsSampler(site, condition, now);
  const current = getConditions(now);
  const midnight = startOfDay(new TZDate(now, site.timezone));
  const hours = buildHours(site, getConditions, midnight);
  const daily = Array.from({length: SNAPSHOT_DAY_COUNT}, (_, index) => buildDay(site, hours, startOfDay(addDays(midnight, index))));
  return {
    cityId: place.id,
    fetchedAt: formatOffsetTime(now, site.timezone),
    ...current,
    ...sampleObservationDetails(current, getConditions(addHours(now, PRESET_DURATION_HOURS))),
    sunrise: daily[0].sunrise,
    sunset: daily[0].sunset,
    ...splitHours(hours, now),
    daily,
    minutes: minutesStatus === 'available' ? buildMinutes(site, current, condition, now) : [],
    minutesStatus,
    alerts: alertsStatus === 'available' ? alertSeverities.map((severity, index) => buildSampleAlert(severity, index, site.timezone, now)) : [],
    alertsStatus,
    areAlertsOmitted: false,
    attribution: {legalUrl: DEFAULT_LEGAL_URL, logoUrls: null},
  };
}
