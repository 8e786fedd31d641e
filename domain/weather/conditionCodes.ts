import type {PrecipitationForm} from '@veduta/domain/weather/snapshot';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** What a code says about the sky and the kind of precipitation. Most codes name only one of them, or neither. */
export interface ConditionTraits {
  sky?: 'fog' | 'haze';
  precipitation?: Exclude<WeatherPhrase['precipitation'], 'none'>;
  /** Omitted for liquid rain, and where `precipitation` names the form. */
  form?: PrecipitationForm;
}

/** WeatherKit's 34 condition codes. */
const CONDITION_TRAITS = {
  Clear: {},
  MostlyClear: {},
  PartlyCloudy: {},
  MostlyCloudy: {},
  Cloudy: {},
  Foggy: {sky: 'fog'},
  Haze: {sky: 'haze'},
  Smoky: {sky: 'haze'},
  BlowingDust: {sky: 'haze'},
  Breezy: {},
  Windy: {},
  Hot: {},
  Frigid: {},
  Drizzle: {precipitation: 'drizzle'},
  Rain: {precipitation: 'rain'},
  HeavyRain: {precipitation: 'downpour'},
  SunShowers: {precipitation: 'rain'},
  IsolatedThunderstorms: {precipitation: 'thunderstorm'},
  ScatteredThunderstorms: {precipitation: 'thunderstorm'},
  Thunderstorms: {precipitation: 'thunderstorm'},
  StrongStorms: {precipitation: 'thunderstorm'},
  TropicalStorm: {precipitation: 'downpour'},
  Hurricane: {precipitation: 'downpour'},
  Flurries: {precipitation: 'snow'},
  SunFlurries: {precipitation: 'snow'},
  Snow: {precipitation: 'snow'},
  HeavySnow: {precipitation: 'snow'},
  BlowingSnow: {precipitation: 'snow'},
  Blizzard: {precipitation: 'snow'},
  Sleet: {precipitation: 'sleet'},
  WintryMix: {precipitation: 'sleet', form: 'mix'},
  FreezingDrizzle: {precipitation: 'sleet', form: 'freezingRain'},
  FreezingRain: {precipitation: 'sleet', form: 'freezingRain'},
  Hail: {precipitation: 'sleet', form: 'hail'},
} satisfies Record<string, ConditionTraits>;

export type ConditionCode = keyof typeof CONDITION_TRAITS;
export const CONDITION_CODES = Object.keys(CONDITION_TRAITS) as ConditionCode[];

/** Undocumented codes that WeatherKit has been reported to send. */
const CONDITION_ALIASES = new Map<string, ConditionCode>([
  ['Fog', 'Foggy'],
  ['Smoke', 'Smoky'],
  ['Dust', 'BlowingDust'],
  ['Showers', 'Rain'],
  ['ScatteredShowers', 'Rain'],
  ['MixedRainfall', 'Rain'],
  ['SnowShowers', 'Snow'],
  ['ScatteredSnowShowers', 'Flurries'],
  ['MixedRainAndSleet', 'WintryMix'],
  ['MixedRainAndSnow', 'WintryMix'],
  ['MixedSnowAndSleet', 'WintryMix'],
  ['Thunderstorm', 'Thunderstorms'],
  ['SevereThunderstorm', 'StrongStorms'],
  ['Tornado', 'StrongStorms'],
]);

/** Returns the documented code that `code` stands for, or null for an unfamiliar one. */
export function parseConditionCode(code: string): ConditionCode | null {
  return CONDITION_CODES.find(knownCode => knownCode === code) ?? CONDITION_ALIASES.get(code) ?? null;
}

export function getConditionTraits(code: string): ConditionTraits {
  const knownCode = parseConditionCode(code);
  return knownCode ? CONDITION_TRAITS[knownCode] : {};
}

/** Returns null for a code that names no precipitation. */
export function getConditionForm(code: string): PrecipitationForm | null {
  const {form, precipitation} = getConditionTraits(code);
  if (!precipitation) return null;
  return form ?? (precipitation === 'snow' || precipitation === 'sleet' ? precipitation : 'rain');
}
