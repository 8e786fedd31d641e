import {daysInYear, millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {getPosition} from 'suncalc';

import {getPresetIntensity, getPresetWeight, type Preset, type Sky} from '@veduta/dev/weather/presets';
import type {SampleSite} from '@veduta/dev/weather/sampleSite';
import {type ConditionCode, getConditionTraits} from '@veduta/domain/weather/conditionCodes';
import {MIN_INTENSITY} from '@veduta/domain/weather/derivePhrase';
import {type Conditions, type ObservationDetails, PRESSURE_TRENDS} from '@veduta/domain/weather/snapshot';

const NORTHERN_MIDSUMMER_MS = Date.parse('2026-07-20');
const WARMEST_SOLAR_HOUR = 15;
const GUST_FACTOR = 1.7;
const CLEAR_VISIBILITY_METERS = 28_000;
const OBSCURED_VISIBILITY_METERS = {fog: 300, haze: 4000};
/** Moisture runs from about 0 to 1. It is the cloud cover, and precipitation falls above this value. */
const MIN_PRECIPITATION_MOISTURE = 0.8;
const MIN_STORM = {precipIntensity: 2, temp: 20};

function sampleWave(position: number, period: number, phase = 0): number {
  return Math.cos((2 * Math.PI * position) / period + phase);
}

export function roundToHundredths(value: number): number {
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
  if (precipIntensity >= MIN_STORM.precipIntensity && temp >= MIN_STORM.temp) return 'Thunderstorms';
  if (precipIntensity > 0) return precipIntensity < MIN_INTENSITY.rain ? 'Drizzle' : 'Rain';
  if (cloudCover >= 0.7) return 'Cloudy';
  if (cloudCover >= 0.3) return 'PartlyCloudy';
  return cloudCover >= 0.12 ? 'MostlyClear' : 'Clear';
}

type Weather = Sky & Pick<Conditions, 'temp' | 'windSpeed'>;

/** The site's own weather. `tempOffset` is added to the temperature. */
export function sampleWeather(site: SampleSite, instant: Date, tempOffset: number): Weather {
  const {lon, seed} = site;
  const hours = instant.getTime() / millisecondsInHour;
  const moisture = 0.44 + 0.36 * sampleWave(hours, 107, seed * 2) + 0.2 * sampleWave(hours, 29, seed * 3) + 0.08 * sampleWave(hours, 9, seed);
  const cloudCover = roundToHundredths(Math.min(Math.max(moisture, 0), 1));
  const precipIntensity = moisture > MIN_PRECIPITATION_MOISTURE ? roundToHundredths(0.2 + 11 * (moisture - MIN_PRECIPITATION_MOISTURE)) : 0;
  const afternoonBreeze = 4 * sampleWave(hours + lon / 15 - WARMEST_SOLAR_HOUR, 24);
  const windSpeed = 13 + 7 * sampleWave(hours, 53, seed * 5) + afternoonBreeze + 4 * precipIntensity;
  const temp = sampleTemperature(site, instant) + tempOffset;
  return {conditionCode: selectConditionCode(cloudCover, precipIntensity, temp), cloudCover, precipIntensity, temp, windSpeed};
}

export function clampPresetTemp({tempRange: [min, max] = [-Infinity, Infinity]}: Preset, temp: number): number {
  return Math.min(Math.max(temp, min), max);
}

/** Replaces `weather` with `preset` while that holds, and blends the two in the dry hours around it. `minute` counts from now. */
export function applyPreset(weather: Weather, preset: Preset, minute: number): Weather {
  const weight = getPresetWeight(preset, minute);
  if (weight === 0) return weather;
  const blendValues = (ownValue: number, presetValue = ownValue) => roundToHundredths(ownValue + (presetValue - ownValue) * weight);
  const temp = blendValues(weather.temp, clampPresetTemp(preset, weather.temp));
  const cloudCover = blendValues(weather.cloudCover, preset.cloudCover);
  return {
    conditionCode: weight === 1 ? preset.conditionCode : selectConditionCode(cloudCover, 0, temp),
    precipIntensity: weight === 1 ? roundToHundredths(getPresetIntensity(preset, minute)) : 0,
    windSpeed: blendValues(weather.windSpeed, preset.windSpeed),
    cloudCover,
    temp,
  };
}

/** Adds the values that follow from `weather` and from the sun. */
export function deriveConditions(site: SampleSite, instant: Date, weather: Weather): Conditions {
  const {cloudCover, temp, windSpeed} = weather;
  const {altitude: sunAltitudeDegrees} = getPosition(instant, site.lat, site.lon);

  return {
    ...weather,
    temp: roundToHundredths(temp),
    windSpeed: roundToHundredths(windSpeed),
    feelsLike: roundToHundredths(temp + (temp - 20) / 10 - windSpeed / 20),
    isDaylight: sunAltitudeDegrees > 0,
    windDirection: Math.round(225 + 90 * sampleWave(instant.getTime() / millisecondsInHour, 71, site.seed)),
    windGust: roundToHundredths(windSpeed * GUST_FACTOR),
    humidity: roundToHundredths(0.42 + 0.5 * cloudCover),
    uvIndex: Math.round((Math.max(sunAltitudeDegrees, 0) / 8) * (1 - 0.7 * cloudCover)),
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
