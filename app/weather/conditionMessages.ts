import {defineMessage, defineMessages, type MessageDescriptor} from 'react-intl';

import type {ConditionCode} from '@veduta/domain/weather/conditionCodes';

export const CONDITION_MESSAGES: Record<ConditionCode, MessageDescriptor> = defineMessages({
  Clear: {defaultMessage: 'Clear', description: 'Weather condition: a cloudless sky when the sun is low or down'},
  MostlyClear: {defaultMessage: 'Mostly clear', description: 'Weather condition: few clouds when the sun is low or down'},
  PartlyCloudy: {defaultMessage: 'Partly cloudy', description: 'Weather condition'},
  MostlyCloudy: {defaultMessage: 'Mostly cloudy', description: 'Weather condition'},
  Cloudy: {defaultMessage: 'Cloudy', description: 'Weather condition'},
  Foggy: {defaultMessage: 'Fog', description: 'Weather condition'},
  Haze: {defaultMessage: 'Haze', description: 'Weather condition'},
  Smoky: {defaultMessage: 'Smoke', description: 'Weather condition'},
  BlowingDust: {defaultMessage: 'Blowing dust', description: 'Weather condition'},
  Breezy: {defaultMessage: 'Breezy', description: 'Weather condition'},
  Windy: {defaultMessage: 'Windy', description: 'Weather condition'},
  Hot: {defaultMessage: 'Hot', description: 'Weather condition'},
  Frigid: {defaultMessage: 'Bitterly cold', description: 'Weather condition'},
  Drizzle: {defaultMessage: 'Drizzle', description: 'Weather condition'},
  Rain: {defaultMessage: 'Rain', description: 'Weather condition'},
  HeavyRain: {defaultMessage: 'Heavy rain', description: 'Weather condition'},
  SunShowers: {defaultMessage: 'Sun and showers', description: 'Weather condition'},
  IsolatedThunderstorms: {defaultMessage: 'Isolated storms', description: 'Weather condition: isolated thunderstorms'},
  ScatteredThunderstorms: {defaultMessage: 'Scattered storms', description: 'Weather condition: scattered thunderstorms'},
  Thunderstorms: {defaultMessage: 'Thunderstorms', description: 'Weather condition'},
  StrongStorms: {defaultMessage: 'Strong storms', description: 'Weather condition: severe thunderstorms'},
  TropicalStorm: {defaultMessage: 'Tropical storm', description: 'Weather condition'},
  Hurricane: {defaultMessage: 'Hurricane', description: 'Weather condition'},
  Flurries: {defaultMessage: 'Flurries', description: 'Weather condition: light snow'},
  SunFlurries: {defaultMessage: 'Sun and flurries', description: 'Weather condition: light snow with sun'},
  Snow: {defaultMessage: 'Snow', description: 'Weather condition'},
  HeavySnow: {defaultMessage: 'Heavy snow', description: 'Weather condition'},
  BlowingSnow: {defaultMessage: 'Blowing snow', description: 'Weather condition'},
  Blizzard: {defaultMessage: 'Blizzard', description: 'Weather condition'},
  Sleet: {defaultMessage: 'Sleet', description: 'Weather condition'},
  WintryMix: {defaultMessage: 'Wintry mix', description: 'Weather condition: rain and snow'},
  FreezingDrizzle: {defaultMessage: 'Freezing drizzle', description: 'Weather condition'},
  FreezingRain: {defaultMessage: 'Freezing rain', description: 'Weather condition'},
  Hail: {defaultMessage: 'Hail', description: 'Weather condition'},
});

export const DAYLIGHT_CONDITION_MESSAGES: Partial<Record<ConditionCode, MessageDescriptor>> = defineMessages({
  Clear: {defaultMessage: 'Sunny', description: 'Weather condition'},
  MostlyClear: {defaultMessage: 'Mostly sunny', description: 'Weather condition'},
});

export const UNKNOWN_CONDITION_MESSAGE = defineMessage({defaultMessage: 'Mixed weather', description: 'Weather condition that the app has no name for'});
