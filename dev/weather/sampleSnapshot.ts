import {TZDate} from '@date-fns/tz';
import {addDays, addHours, addMinutes, startOfDay, startOfMinute} from 'date-fns';
import {millisecondsInHour} from 'date-fns/constants';
import {getTimes} from 'suncalc';

import {buildSampleAlert} from '@veduta/dev/weather/sampleAlerts';
import {PRESETS, sampleConditions, sampleTemperature} from '@veduta/dev/weather/sampleConditions';
import {getSampleSite, type SampleSite} from '@veduta/dev/weather/sampleSite';
import type {WeatherControls} from '@veduta/dev/weather/weatherControls';
import type {Place} from '@veduta/domain/place';
import {
  type Conditions,
  type DayPoint,
  type HourPoint,
  type MinutePoint,
  SNAPSHOT_DAY_COUNT,
  SNAPSHOT_HOUR_COUNT,
  SNAPSHOT_MINUTE_COUNT,
  type WeatherSnapshot,
} from '@veduta/domain/weather/snapshot';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';
import {DEFAULT_LEGAL_URL} from '@veduta/server/weather/weatherKit/mapSnapshot';

const PRESET_DURATION_HOURS = 4;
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
  return instant => sampleConditions(site, instant, instant < addHours(now, PRESET_DURATION_HOURS) ? preset : null, tempOffset);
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
    return {time: formatOffsetTime(addMinutes(startOfMinute(now), index), timezone), precipChance: getPrecipChance(precipIntensity), precipIntensity};
  });
}

function buildHours({timezone}: SampleSite, getConditions: ConditionsSampler, now: Date): HourPoint[] {
  // WeatherKit's hours follow UTC hours in every zone.
  const firstStartMs = now.getTime() - (now.getTime() % millisecondsInHour);
  return Array.from({length: SNAPSHOT_HOUR_COUNT}, (_, index) => {
    const start = addHours(firstStartMs, index);
    const conditions = getConditions(start);
    return {...conditions, time: formatOffsetTime(start, timezone), precipChance: getPrecipChance(conditions.precipIntensity)};
  });
}

function buildDay({lat, lon, timezone}: SampleSite, getConditions: ConditionsSampler, midnight: TZDate): DayPoint {
  const hours = Array.from({length: 24}, (_, index) => getConditions(addHours(midnight.getTime(), index)));
  const noon = addHours(midnight.getTime(), 12);
  const wettestHour = hours.reduce((wettest, hour) => (hour.precipIntensity > wettest.precipIntensity ? hour : wettest), getConditions(noon));
  const {sunrise, sunset} = getTimes(noon, lat, lon);

  return {
    time: formatOffsetTime(midnight, timezone),
    endTime: formatOffsetTime(startOfDay(addDays(midnight, 1)), timezone),
    high: Math.max(...hours.map(hour => hour.temp)),
    low: Math.min(...hours.map(hour => hour.temp)),
    conditionCode: wettestHour.conditionCode,
    precipChance: getPrecipChance(wettestHour.precipIntensity),
    precipIntensity: hours.reduce((sum, hour) => sum + hour.precipIntensity, 0) / hours.length,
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
  const localNow = new TZDate(now, site.timezone);
  const daily = Array.from({length: SNAPSHOT_DAY_COUNT}, (_, index) => buildDay(site, getConditions, startOfDay(addDays(localNow, index))));

  return {
    cityId: place.id,
    fetchedAt: formatOffsetTime(now, site.timezone),
    ...current,
    sunrise: daily[0].sunrise,
    sunset: daily[0].sunset,
    hourly: buildHours(site, getConditions, now),
    daily,
    minutes: minutesStatus === 'available' ? buildMinutes(site, current, condition, now) : [],
    minutesStatus,
    alerts: alertsStatus === 'available' ? alertSeverities.map((severity, index) => buildSampleAlert(severity, index, site.timezone, now)) : [],
    alertsStatus,
    attribution: {legalUrl: DEFAULT_LEGAL_URL, logoUrls: null},
  };
}
