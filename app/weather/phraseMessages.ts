import {defineMessages, type MessageDescriptor} from 'react-intl';

import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** One whole message per time of day, so that a translation can order its adjectives and make them agree with its own noun. */
export const PHRASE_MESSAGES: Record<WeatherPhrase['time'], MessageDescriptor> = defineMessages({
  day: {
    defaultMessage:
      'A {warmth, select, freezing {freezing} cold {cold} warm {warm} hot {hot} other {mild}}, {weather, select, clear {sunny} partlyCloudy {partly cloudy} fog {foggy} haze {hazy} gale {windy} drizzle {drizzly} rain {rainy} downpour {very wet} thunderstorm {stormy} sleet {sleety} snow {snowy} other {overcast}} day',
    description: 'Describes a scene, such as “A mild, sunny day”. Reorder freely; the adjectives agree with the noun',
  },
  night: {
    defaultMessage:
      'A {warmth, select, freezing {freezing} cold {cold} warm {warm} hot {hot} other {mild}}, {weather, select, clear {clear} partlyCloudy {partly cloudy} fog {foggy} haze {hazy} gale {windy} drizzle {drizzly} rain {rainy} downpour {very wet} thunderstorm {stormy} sleet {sleety} snow {snowy} other {overcast}} night',
    description: 'Describes a scene, such as “A cold, rainy night”. Reorder freely; the adjectives agree with the noun',
  },
  dawn: {
    defaultMessage:
      'A {warmth, select, freezing {freezing} cold {cold} warm {warm} hot {hot} other {mild}}, {weather, select, clear {clear} partlyCloudy {partly cloudy} fog {foggy} haze {hazy} gale {windy} drizzle {drizzly} rain {rainy} downpour {very wet} thunderstorm {stormy} sleet {sleety} snow {snowy} other {overcast}} dawn',
    description: 'Describes a scene, such as “A cold, foggy dawn”. Reorder freely; the adjectives agree with the noun',
  },
  golden: {
    defaultMessage:
      'A {warmth, select, freezing {freezing} cold {cold} warm {warm} hot {hot} other {mild}}, {weather, select, clear {clear golden hour} partlyCloudy {partly cloudy golden hour} fog {foggy evening} haze {hazy golden hour} gale {windy evening} drizzle {drizzly evening} rain {rainy evening} downpour {very wet evening} thunderstorm {stormy evening} sleet {sleety evening} snow {snowy evening} other {overcast evening}}',
    description: 'Describes a scene, such as “A warm, clear golden hour”. Reorder freely; the adjectives agree with the noun',
  },
});
