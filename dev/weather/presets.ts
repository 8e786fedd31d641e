import type {ConditionPreset} from '@veduta/dev/weather/weatherControls';
import type {ConditionCode} from '@veduta/domain/weather/conditionCodes';

export interface Sky {
  conditionCode: ConditionCode;
  cloudCover: number;
  precipIntensity: number;
}

export interface Preset extends Sky {
  windSpeed?: number;
  /** The temperatures at which the sky is plausible, in °C. */
  tempRange?: [min: number, max: number];
  /** When the preset holds, in minutes from now. `end` is exclusive. */
  minuteRange?: [start: number, end: number];
}

const DEFAULT_MINUTE_RANGE: [start: number, end: number] = [-180, 240];
/** The weather turns from the preset's into the site's own over this long. */
const TRANSITION_MINUTES = 240;
/** In mm/h. Precipitation stays measurable until it stops. */
const MIN_WET_INTENSITY = 0.15;
const EDGE_RAMP_MINUTES = 12;

export const PRESETS: Record<ConditionPreset, Preset> = {
  clear: {conditionCode: 'Clear', cloudCover: 0.05, precipIntensity: 0},
  partlyCloudy: {conditionCode: 'PartlyCloudy', cloudCover: 0.45, precipIntensity: 0},
  overcast: {conditionCode: 'Cloudy', cloudCover: 0.95, precipIntensity: 0},
  fog: {conditionCode: 'Foggy', cloudCover: 1, precipIntensity: 0, windSpeed: 3},
  haze: {conditionCode: 'Haze', cloudCover: 0.2, precipIntensity: 0, windSpeed: 5},
  wind: {conditionCode: 'Windy', cloudCover: 0.5, precipIntensity: 0, windSpeed: 58},
  rainSoon: {conditionCode: 'Rain', cloudCover: 0.9, precipIntensity: 5, tempRange: [6, 30], minuteRange: [20, 150]},
  drizzle: {conditionCode: 'Drizzle', cloudCover: 0.9, precipIntensity: 0.3, tempRange: [6, 30]},
  rain: {conditionCode: 'Rain', cloudCover: 1, precipIntensity: 4, tempRange: [6, 30], minuteRange: [-150, 40]},
  downpour: {conditionCode: 'HeavyRain', cloudCover: 1, precipIntensity: 11, tempRange: [6, 30]},
  thunderstorm: {conditionCode: 'Thunderstorms', cloudCover: 1, precipIntensity: 6, windSpeed: 38, tempRange: [12, 32], minuteRange: [-60, 180]},
  sleet: {conditionCode: 'Sleet', cloudCover: 1, precipIntensity: 1, tempRange: [0, 2]},
  snow: {conditionCode: 'Snow', cloudCover: 0.9, precipIntensity: 1.2, tempRange: [-20, -2]},
};

/** 1 while `preset` holds, falling to 0 before and after. `minute` counts from now. */
export function getPresetWeight({minuteRange: [start, end] = DEFAULT_MINUTE_RANGE}: Preset, minute: number): number {
  const distanceMinutes = Math.max(start - minute, minute + 1 - end, 0);
  return Math.max(1 - distanceMinutes / TRANSITION_MINUTES, 0);
}

/** The intensity at a `minute` at which `preset` holds. It comes in slow bands with quick ripples, and tapers at both ends. */
export function getPresetIntensity({precipIntensity, minuteRange: [start, end] = DEFAULT_MINUTE_RANGE}: Preset, minute: number): number {
  if (precipIntensity === 0) return 0;
  const band = 0.65 + 0.35 * Math.cos(minute / 25);
  const ripple = 1 + 0.15 * Math.sin(minute / 4);
  const ramp = Math.min(minute - start, end - minute, EDGE_RAMP_MINUTES) / EDGE_RAMP_MINUTES;
  return Math.max(precipIntensity * band * ripple * ramp, MIN_WET_INTENSITY);
}
