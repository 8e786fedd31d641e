import {daysInYear, millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {getPosition} from 'suncalc';

import type {SampleSite} from '@veduta/dev/weather/sampleSite';
import type {ConditionPreset} from '@veduta/dev/weather/weatherControls';
import {type ConditionCode, getConditionTraits} from '@veduta/domain/weather/conditionCodes';
import {type Conditions, type ObservationDetails, PRESSURE_TRENDS} from '@veduta/domain/weather/snapshot';

const NORTHERN_MIDSUMMER_MS = Date.parse('2026-07-20');
const WARMEST_SOLAR_HOUR = 15;
const GUST_FACTOR = 1.7;
const CLEAR_VISIBILITY_METERS = 28_000;
const OBSCURED_VISIBILITY_METERS = {fog: 300, haze: 4000};
/** Moisture runs from about 0 to 1. It is the cloud cover, and precipitation falls above this value. */
const MIN_PRECIPITATION_MOISTURE = 0.8;

interface Preset {
  conditions: {conditionCode: ConditionCode; cloudCover: number; precipIntensity: number; windSpeed?: number};
  /** The temperatures at which the conditions are plausible, in °C. */
  tempRange?: [min: number, max: number];
}

export const PRESETS: Record<ConditionPreset, Preset> = {
  clear: {conditions: {conditionCode: 'Clear', cloudCover: 0.05, precipIntensity: 0}},
  partlyCloudy: {conditions: {conditionCode: 'PartlyCloudy', cloudCover: 0.45, precipIntensity: 0}},
  overcast: {conditions: {conditionCode: 'Cloudy', cloudCover: 0.95, precipIntensity: 0}},
  fog: {conditions: {conditionCode: 'Foggy', cloudCover: 1, precipIntensity: 0, windSpeed: 3}},
  haze: {conditions: {conditionCode: 'Haze', cloudCover: 0.2, precipIntensity: 0, windSpeed: 5}},
  wind: {conditions: {conditionCode: 'Windy', cloudCover: 0.5, precipIntensity: 0, windSpeed: 58}},
  rainSoon: {conditions: {conditionCode: 'MostlyCloudy', cloudCover: 0.8, precipIntensity: 0}, tempRange: [6, 30]},
  drizzle: {conditions: {conditionCode: 'Drizzle', cloudCover: 0.9, precipIntensity: 0.3}, tempRange: [6, 30]},
  rain: {conditions: {conditionCode: 'Rain', cloudCover: 1, precipIntensity: 2}, tempRange: [6, 30]},
  downpour: {conditions: {conditionCode: 'HeavyRain', cloudCover: 1, precipIntensity: 9}, tempRange: [6, 30]},
  thunderstorm: {conditions: {conditionCode: 'Thunderstorms', cloudCover: 1, precipIntensity: 5, windSpeed: 38}, tempRange: [12, 32]},
  sleet: {conditions: {conditionCode: 'Sleet', cloudCover: 1, precipIntensity: 1}, tempRange: [0, 2]},
  snow: {conditions: {conditionCode: 'Snow', cloudCover: 0.9, precipIntensity: 1.2}, tempRange: [-20, -2]},
};

function sampleWave(position: number, period: number, phase = 0): number {
  return Math.cos((2 * Math.PI * position) / period + phase);
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A rough climate: the latitude's annual mean, plus the season, the hour and a slow variation over days. */
export function sampleTemperature({lat, lon, seed}: SampleSite, instant: Date): number {
  const hours = instant.getTime() / millisecondsInHour;
  const annualMean = 27 - 0.0062 * lat ** 2;
  const season = 0.18 * lat * sampleWave(instant.getTime() - NORTHERN_MIDSUMMER_MS, daysInYear * millisecondsInDay);
  const timeOfDay = 3.5 * sampleWave(hours + lon / 15 - WARMEST_SOLAR_HOUR, 24);
  return annualMean + season + timeOfDay + 3 * sampleWave(hours, 163, seed);
}

function selectConditionCode(cloudCover: number, precipIntensity: number, temp: number): ConditionCode {
  if (precipIntensity > 0 && temp <= 0) return 'Snow';
  if (precipIntensity > 0) return precipIntensity < 0.5 ? 'Drizzle' : 'Rain';
  if (cloudCover >= 0.7) return 'Cloudy';
  if (cloudCover >= 0.3) return 'PartlyCloudy';
  return cloudCover >= 0.12 ? 'MostlyClear' : 'Clear';
}

function sampleSky({seed}: SampleSite, instant: Date, temp: number): Required<Preset['conditions']> {
  const hours = instant.getTime() / millisecondsInHour;
  const moisture = 0.42 + 0.4 * sampleWave(hours, 107, seed * 2) + 0.2 * sampleWave(hours, 29, seed * 3);
  const cloudCover = roundToHundredths(Math.min(Math.max(moisture, 0), 1));
  const precipIntensity = moisture > MIN_PRECIPITATION_MOISTURE ? roundToHundredths(0.2 + 14 * (moisture - MIN_PRECIPITATION_MOISTURE)) : 0;
  const windSpeed = Math.round(13 + 9 * sampleWave(hours, 53, seed * 5));
  return {conditionCode: selectConditionCode(cloudCover, precipIntensity, temp), cloudCover, precipIntensity, windSpeed};
}

/** Deterministic conditions for `site` at `instant`. `preset` replaces the sky, and `tempOffset` is added to the temperature. */
export function sampleConditions(site: SampleSite, instant: Date, preset: Preset | null, tempOffset: number): Conditions {
  const temp = roundToHundredths(sampleTemperature(site, instant) + tempOffset);
  const sky = {...sampleSky(site, instant, temp), ...preset?.conditions};
  const {altitude: sunAltitudeDegrees} = getPosition(instant, site.lat, site.lon);

  return {
    ...sky,
    temp,
    feelsLike: roundToHundredths(temp + (temp - 20) / 10 - sky.windSpeed / 20),
    isDaylight: sunAltitudeDegrees > 0,
    windDirection: Math.round(225 + 90 * sampleWave(instant.getTime() / millisecondsInHour, 71, site.seed)),
    windGust: Math.round(sky.windSpeed * GUST_FACTOR),
    humidity: roundToHundredths(0.42 + 0.5 * sky.cloudCover),
    uvIndex: Math.round((Math.max(sunAltitudeDegrees, 0) / 8) * (1 - 0.7 * sky.cloudCover)),
  };
}

function samplePressure({cloudCover}: Conditions): number {
  return roundToHundredths(1026 - 24 * cloudCover);
}

/** `laterConditions` are those of a few hours ahead, from which the pressure trend follows. */
export function sampleObservationDetails(conditions: Conditions, laterConditions: Conditions): ObservationDetails {
  const {conditionCode, humidity, precipIntensity, temp} = conditions;
  const {sky} = getConditionTraits(conditionCode);
  const pressure = samplePressure(conditions);
  const trendSign = Math.sign(Math.round(samplePressure(laterConditions) - pressure));
  return {
    dewPoint: humidity === null ? null : roundToHundredths(temp - 20 * (1 - humidity)),
    pressure,
    pressureTrend: PRESSURE_TRENDS[trendSign + 1],
    visibility: sky ? OBSCURED_VISIBILITY_METERS[sky] : Math.round(CLEAR_VISIBILITY_METERS / (1 + precipIntensity)),
  };
}
