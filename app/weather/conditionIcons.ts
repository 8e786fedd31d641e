import type {ColorName} from '@veduta/app/theme';
import {type ConditionCode, getConditionTraits, parseConditionCode} from '@veduta/domain/weather/conditionCodes';

/** Each name but `fog`, `haze` and `wind` is that of an outline Ionicon. */
export const CONDITION_ICON_COLORS = {
  sunny: 'sun',
  'partly-sunny': 'sun',
  moon: 'textSecondary',
  'cloudy-night': 'textSecondary',
  cloudy: 'textSecondary',
  thermometer: 'textSecondary',
  rainy: 'accent',
  thunderstorm: 'accent',
  snow: 'accent',
  fog: 'textSecondary',
  haze: 'textSecondary',
  wind: 'textSecondary',
} satisfies Record<string, ColorName>;
export type ConditionIconName = keyof typeof CONDITION_ICON_COLORS;

const PRECIPITATION_ICONS = {drizzle: 'rainy', rain: 'rainy', downpour: 'rainy', sleet: 'rainy', thunderstorm: 'thunderstorm', snow: 'snow'} as const;

const DRY_ICONS: Partial<Record<ConditionCode, Record<'day' | 'night', ConditionIconName>>> = {
  Clear: {day: 'sunny', night: 'moon'},
  MostlyClear: {day: 'sunny', night: 'moon'},
  PartlyCloudy: {day: 'partly-sunny', night: 'cloudy-night'},
  Breezy: {day: 'wind', night: 'wind'},
  Windy: {day: 'wind', night: 'wind'},
  Hot: {day: 'sunny', night: 'thermometer'},
  Frigid: {day: 'thermometer', night: 'thermometer'},
};

/** An unfamiliar code gets a cloud. */
export function getConditionIconName(conditionCode: string, isDaylight: boolean): ConditionIconName {
  const {precipitation, sky} = getConditionTraits(conditionCode);
  if (precipitation) return PRECIPITATION_ICONS[precipitation];
  if (sky) return sky;
  const code = parseConditionCode(conditionCode);
  return (code && DRY_ICONS[code]?.[isDaylight ? 'day' : 'night']) ?? 'cloudy';
}
