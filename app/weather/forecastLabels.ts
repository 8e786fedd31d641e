import type {IntlShape} from 'react-intl';

import type {Formatter} from '@veduta/app/lang/formatter';
import {createWeatherFormat} from '@veduta/app/weather/weatherFormat';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {getSnowfall, MIN_POSSIBLE_CHANCE} from '@veduta/domain/weather/precipitation';
import type {DayPoint, HourPoint} from '@veduta/domain/weather/snapshot';

export interface ForecastLabels {
  /** "60%", to the nearest ten. Null for a chance that is too low to mention. */
  formatChance: (precipChance: number) => string | null;
  /** "0.8 in" or "3 in snow". Null for no amount. */
  formatAmount: (point: HourPoint | DayPoint) => string | null;
  /** "Rain, high 12°, low 7°, 60% chance of precipitation". */
  summarizeDay: (day: DayPoint) => string;
  /** These two return what a screen reader says for a point whose visible time is `title`. */
  describeHour: (title: string, hour: HourPoint) => string;
  describeDay: (title: string, day: DayPoint) => string;
}

export function createForecastLabels(intl: IntlShape, {formatPrecipitation, formatSnowfall, formatTemperature}: Formatter): ForecastLabels {
  const {formatCondition} = createWeatherFormat(intl);

  function formatChance(precipChance: number): string | null {
    return precipChance < MIN_POSSIBLE_CHANCE ? null : intl.formatNumber(Math.round(precipChance * 10) / 10, {style: 'percent'});
  }

  function formatAmount(point: HourPoint | DayPoint): string | null {
    const snowfall = getSnowfall(point);
    if (snowfall !== null) return intl.formatMessage({defaultMessage: '{depth} snow', description: 'The snowfall of a day or an hour'}, {depth: formatSnowfall(snowfall)});
    return point.precipAmount ? formatPrecipitation(point.precipAmount) : null;
  }

  function joinWithChance(parts: string[], precipChance: number): string {
    const chance = formatChance(precipChance);
    if (chance === null) return parts.join(', ');
    return [
      ...parts,
      intl.formatMessage({defaultMessage: '{chance} chance of precipitation', description: 'Ends a reminder or a screen reader text; the chance is a percentage'}, {chance}),
    ].join(', ');
  }

  function summarizeDay(day: DayPoint): string {
    const range = intl.formatMessage(WEATHER_MESSAGES.highLowLabel, {high: formatTemperature(day.high), low: formatTemperature(day.low)});
    return joinWithChance([formatCondition(day.conditionCode, true), range], day.precipChance);
  }

  return {
    formatChance,
    formatAmount,
    summarizeDay,
    describeHour: (title, hour) => joinWithChance([title, formatCondition(hour.conditionCode, hour.isDaylight), formatTemperature(hour.temp)], hour.precipChance),
    describeDay: (title, day) => `${title}, ${summarizeDay(day)}`,
  };
}
