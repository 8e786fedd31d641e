import type {IntlShape} from 'react-intl';

import {CONDITION_MESSAGES, DAYLIGHT_CONDITION_MESSAGES, UNKNOWN_CONDITION_MESSAGE} from '@veduta/app/weather/conditionMessages';
import {PHRASE_MESSAGES} from '@veduta/app/weather/phraseMessages';
import {parseConditionCode} from '@veduta/domain/weather/conditionCodes';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

export interface WeatherFormat {
  /** "Mostly sunny", or "Mostly clear" without daylight. */
  formatCondition: (conditionCode: string, isDaylight: boolean) => string;
  /** "A mild, sunny day". */
  formatPhrase: (phrase: WeatherPhrase) => string;
}

export type DominantWeather = Exclude<WeatherPhrase['precipitation'], 'none'> | WeatherPhrase['sky'] | 'gale';

/** The wording has room for one of the phrase's precipitation, wind and sky. */
export function getDominantWeather({precipitation, wind, sky}: WeatherPhrase): DominantWeather {
  if (precipitation !== 'none') return precipitation;
  return wind === 'gale' ? wind : sky;
}

export function createWeatherFormat(intl: IntlShape): WeatherFormat {
  function formatCondition(conditionCode: string, isDaylight: boolean): string {
    const code = parseConditionCode(conditionCode);
    if (!code) return intl.formatMessage(UNKNOWN_CONDITION_MESSAGE);
    const daylightMessage = isDaylight ? DAYLIGHT_CONDITION_MESSAGES[code] : undefined;
    return intl.formatMessage(daylightMessage ?? CONDITION_MESSAGES[code]);
  }

  return {
    formatCondition,
    formatPhrase: phrase => intl.formatMessage(PHRASE_MESSAGES[phrase.time], {warmth: phrase.warmth, weather: getDominantWeather(phrase)}),
  };
}
