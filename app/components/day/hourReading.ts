import type {IntlShape} from 'react-intl';

import type {Formatter} from '@veduta/app/lang/formatter';
import {createForecastLabels} from '@veduta/app/weather/forecastLabels';
import {type DayMetric, formatUvLevel, formatWindDetails} from '@veduta/app/weather/metrics';
import {createWeatherFormat} from '@veduta/app/weather/weatherFormat';
import {MISSING_VALUE, WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {getHourAmount, getSnowfall} from '@veduta/domain/weather/precipitation';
import type {HourPoint} from '@veduta/domain/weather/snapshot';

/** What a chart says about one hour: "64°", "3 PM · Thunderstorms" and "Feels like 61° · 0.3 in". */
export interface HourReading {
  value: string;
  title: string;
  detail: string;
}

export function formatHourReading(intl: IntlShape, formatter: Formatter, hour: HourPoint, metric: DayMetric): HourReading {
  const {formatAmount, formatChance} = createForecastLabels(intl, formatter);
  const title = `${formatter.formatHour(hour.time)} · ${createWeatherFormat(intl).formatCondition(hour.conditionCode, hour.isDaylight)}`;
  const buildReading = (value: string, ...details: (string | null)[]) => ({value, title, detail: details.filter(Boolean).join(' · ')});

  switch (metric) {
    case 'temperature': {
      const feelsLike = intl.formatMessage(WEATHER_MESSAGES.feelsLike, {temperature: formatter.formatTemperature(hour.feelsLike)});
      return buildReading(formatter.formatTemperature(hour.temp), feelsLike, formatAmount(hour));
    }
    case 'precipitation': {
      const chance = formatChance(hour.precipChance) ?? intl.formatNumber(hour.precipChance, {style: 'percent'});
      const chanceText = intl.formatMessage({defaultMessage: '{chance} chance', description: 'The chance of precipitation, as a percentage'}, {chance});
      return buildReading(formatter.formatPrecipitation(getHourAmount(hour)), chanceText, getSnowfall(hour) === null ? null : formatAmount(hour));
    }
    case 'wind':
      return buildReading(formatter.formatWindSpeed(hour.windSpeed), formatWindDetails(intl, formatter, hour));
    case 'uv':
      return hour.uvIndex === null
        ? buildReading(MISSING_VALUE, intl.formatMessage(WEATHER_MESSAGES.noData))
        : buildReading(intl.formatNumber(hour.uvIndex), formatUvLevel(intl, hour.uvIndex));
  }
}
