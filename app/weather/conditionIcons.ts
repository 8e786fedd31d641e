import {type ConditionCode, getConditionTraits, parseConditionCode} from '@veduta/domain/weather/conditionCodes';

export type ConditionIconName = 'sunny' | 'partly-sunny' | 'moon' | 'cloudy-night' | 'cloudy' | 'thermometer' | 'rainy' | 'thunderstorm' | 'snow' | 'fog' | 'haze' | 'wind';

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
