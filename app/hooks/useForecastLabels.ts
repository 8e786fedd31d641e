import {useIntl} from 'react-intl';

import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {DayPoint, HourPoint} from '@veduta/domain/weather/snapshot';

const MIN_SHOWN_CHANCE = 0.25;

interface ForecastLabels {
  /** "60%", to the nearest ten. Null for a chance that is too low to mention. */
  formatChance: (precipChance: number) => string | null;
  /** These two return what a screen reader says for a point whose visible time is `title`. */
  describeHour: (title: string, hour: HourPoint) => string;
  describeDay: (title: string, day: DayPoint) => string;
}

export function useForecastLabels(): ForecastLabels {
  const intl = useIntl();
  const {formatTemperature} = useFormatter();
  const {formatCondition} = useWeatherFormat();

  function formatChance(precipChance: number): string | null {
    return precipChance < MIN_SHOWN_CHANCE ? null : intl.formatNumber(Math.round(precipChance * 10) / 10, {style: 'percent'});
  }

  function joinWithChance(parts: string[], precipChance: number): string {
    const chance = formatChance(precipChance);
    if (chance === null) return parts.join(', ');
    return [...parts, intl.formatMessage({defaultMessage: '{chance} chance of precipitation', description: 'Screen reader text; the chance is a percentage'}, {chance})].join(', ');
  }

  return {
    formatChance,
    describeHour: (title, hour) => joinWithChance([title, formatCondition(hour.conditionCode, hour.isDaylight), formatTemperature(hour.temp)], hour.precipChance),
    describeDay(title, day) {
      const range = intl.formatMessage(WEATHER_MESSAGES.highLowLabel, {high: formatTemperature(day.high), low: formatTemperature(day.low)});
      return joinWithChance([title, formatCondition(day.conditionCode, true), range], day.precipChance);
    },
  };
}
