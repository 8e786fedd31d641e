import {addHours} from 'date-fns/addHours';
import type {ReactElement} from 'react';
import {type IntlShape, useIntl} from 'react-intl';

import {Row} from '@veduta/app/components/core';
import {CapitalsText, SmallText} from '@veduta/app/components/text';
import {useFormatPreferences, useFormatter} from '@veduta/app/hooks/useFormatter';
import type {Formatter} from '@veduta/app/lang/formatter';
import {UNIT_SYMBOLS} from '@veduta/app/lang/unitFormatter';
import {formatUvLevel, getUvLevel, METRIC_NAMES, MIN_UV_INDEX} from '@veduta/app/weather/metrics';
import {SUMMARY_MESSAGES} from '@veduta/app/weather/summaryMessages';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {toOffsetOf} from '@veduta/domain/time';
import {findPeak} from '@veduta/domain/weather/hours';
import {getHourAmount, isWetHour, listWetPeriods} from '@veduta/domain/weather/precipitation';
import type {HourPoint} from '@veduta/domain/weather/snapshot';

/** "0.8 in, from 2 to 7 PM". Several showers get their total duration instead of a range. */
function formatPrecipitationHeadline(intl: IntlShape, {formatHourRange, formatPrecipitation}: Formatter, hours: HourPoint[]): string {
  const amountMm = hours.reduce((sum, hour) => sum + getHourAmount(hour), 0);
  const amount = formatPrecipitation(amountMm);
  const periods = listWetPeriods(hours);
  if (periods.length === 0) return amountMm > 0 ? amount : intl.formatMessage(WEATHER_MESSAGES.noneExpected);
  if (periods.length === 1) return `${amount}, ${intl.formatMessage(SUMMARY_MESSAGES.range, {day: 'today', ...formatHourRange(periods[0].start, periods[0].end)})}`;
  return intl.formatMessage(
    {defaultMessage: '{amount}, over {count, plural, one {# hour} other {# hours}}', description: 'Headline of the precipitation chart of a day with several showers'},
    {amount, count: hours.filter(isWetHour).length},
  );
}

/** "24 mph, gusts (dashed) to 45". */
function formatWindHeadline(intl: IntlShape, {formatWindSpeed, getWindQuantity}: Formatter, hours: HourPoint[]): string {
  const [windPeak, gustPeak] = [findPeak(hours, 'windSpeed'), findPeak(hours, 'windGust')];
  if (!windPeak) return intl.formatMessage(WEATHER_MESSAGES.noData);
  const speed = formatWindSpeed(windPeak.value);
  if (!gustPeak) return speed;
  return intl.formatMessage(
    {defaultMessage: '{speed}, gusts (dashed) to {gustSpeed}', description: 'Headline of the wind chart, which draws gusts as a dashed line'},
    {speed, gustSpeed: getWindQuantity(gustPeak.value).value},
  );
}

/** "High from 11 AM to 2 PM". A low index needs no times. */
function formatUvHeadline(intl: IntlShape, {formatHourRange}: Formatter, hours: HourPoint[]): string {
  const peak = findPeak(hours, 'uvIndex');
  if (!peak) return intl.formatMessage(WEATHER_MESSAGES.noData);
  const level = formatUvLevel(intl, peak.value);
  if (peak.value < MIN_UV_INDEX.moderate) return level;

  const peakHours = hours.filter(({uvIndex}) => getUvLevel(uvIndex ?? 0) === getUvLevel(peak.value));
  const lastTime = peakHours[peakHours.length - 1].time;
  return `${level} ${intl.formatMessage(SUMMARY_MESSAGES.range, {day: 'today', ...formatHourRange(peakHours[0].time, toOffsetOf(addHours(lastTime, 1), lastTime))})}`;
}

const HEADLINE_FORMATTERS = {precipitation: formatPrecipitationHeadline, wind: formatWindHeadline, uv: formatUvHeadline};

/** Names a chart and its unit, and sums up the hours that it shows. */
export function ChartHeadline({hours, metric}: {hours: HourPoint[]; metric: keyof typeof HEADLINE_FORMATTERS}): ReactElement {
  const intl = useIntl();
  const formatter = useFormatter();
  const {windUnit, precipitationUnit} = useFormatPreferences();
  const titles = {
    precipitation: `${intl.formatMessage(METRIC_NAMES.precipitation)}, ${UNIT_SYMBOLS[precipitationUnit]}`,
    wind: `${intl.formatMessage(METRIC_NAMES.wind)}, ${UNIT_SYMBOLS[windUnit]}`,
    uv: intl.formatMessage(WEATHER_MESSAGES.uvIndex),
  };
  return (
    <Row wrap justify="space-between" style={{columnGap: 8}}>
      <CapitalsText color="textSecondary">{titles[metric]}</CapitalsText>
      <SmallText weight="bold" style={{flexShrink: 1}}>
        {HEADLINE_FORMATTERS[metric](intl, formatter, hours)}
      </SmallText>
    </Row>
  );
}
