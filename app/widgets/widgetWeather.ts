import {differenceInHours} from 'date-fns/differenceInHours';
import type {IntlShape} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {formatPlaceName} from '@veduta/app/cities/placeNames';
import type {Formatter} from '@veduta/app/lang/formatter';
import {SCHEME_COLORS} from '@veduta/app/theme';
import {formatAlertTiming} from '@veduta/app/weather/alertFormat';
import {type ConditionIconName, getConditionIconName} from '@veduta/app/weather/conditionIcons';
import {createSummaryFormat} from '@veduta/app/weather/summaryFormat';
import {createWeatherFormat} from '@veduta/app/weather/weatherFormat';
import {WEATHER_MESSAGES, WEATHER_SERVICE_NAME} from '@veduta/app/weather/weatherMessages';
import {hasAlertStarted} from '@veduta/domain/weather/alerts';
import type {Forecast} from '@veduta/domain/weather/forecast';
import type {AlertSeverity} from '@veduta/domain/weather/snapshot';
import {summarizeNextHours} from '@veduta/domain/weather/summary';

const HOUR_COUNT = 6;
/** Precipitation that starts later gets no line. */
const PRECIPITATION_HORIZON_HOURS = 12;
/** The small widget has room for this many characters beside the temperature. */
const MAX_SHORT_CONDITION_LENGTH = 13;

const {accent, danger, onAccent, tint, warning, warningBackground} = SCHEME_COLORS.light;
const BADGE_COLORS: Record<AlertSeverity, Pick<WidgetAlert, 'background' | 'color'>> = {
  minor: {background: tint, color: accent},
  moderate: {background: warningBackground, color: warning},
  severe: {background: danger, color: onAccent},
  extreme: {background: danger, color: onAccent},
};

export interface WidgetAlert {
  title: string;
  /** "Until 16:15" or "Starts Sat, 20:00". */
  timing: string;
  /** An alert that is not yet in force has a clock. */
  iconName: 'warning' | 'clock';
  background: string;
  color: string;
}

export interface WidgetHour {
  time: string;
  iconName: ConditionIconName;
  temperature: string;
}

export interface WidgetWeather {
  cityName: string;
  temperature: string;
  condition: string;
  /** The small widget shows `iconName` in place of a longer condition. */
  isConditionShort: boolean;
  iconName: ConditionIconName;
  /** `label` is for a screen reader. Absent when the snapshot lacks the current day. */
  highLow?: {text: string; label: string};
  /** The time of an observation, or the word "Forecast", followed by the provider's name. */
  attribution: string;
  /** The most urgent one. */
  alert?: WidgetAlert;
  /** "Rain from 2 PM" or "Rain until 7 PM". */
  precipitationLine?: string;
  hours: WidgetHour[];
}

export interface WidgetFormats {
  intl: IntlShape;
  formatter: Formatter;
}

function formatHighLow({intl, formatter}: WidgetFormats, {today}: Forecast): WidgetWeather['highLow'] {
  if (!today) return undefined;
  const range = {high: formatter.formatTemperature(today.high), low: formatter.formatTemperature(today.low)};
  return {
    text: intl.formatMessage({defaultMessage: 'H {high} L {low}', description: 'Widget text: the high and low temperature. One character fits before each'}, range),
    label: intl.formatMessage(WEATHER_MESSAGES.highLowLabel, range),
  };
}

function formatAlert(formats: WidgetFormats, city: City, {alerts, localTime}: Forecast): WidgetAlert | undefined {
  const alert = alerts.at(0);
  if (!alert) return undefined;
  const now = new Date(localTime);
  const timing = formatAlertTiming(formats, alert, city.place.name, now);
  return {title: alert.title, timing, iconName: hasAlertStarted(alert, now) ? 'warning' : 'clock', ...BADGE_COLORS[alert.severity]};
}

function formatPrecipitationLine({intl, formatter}: WidgetFormats, forecast: Forecast): string | undefined {
  const summary = summarizeNextHours(forecast);
  const span = summary.precipitation;
  if (!span || differenceInHours(span.start, forecast.localTime) >= PRECIPITATION_HORIZON_HOURS) return undefined;
  // There is room for one time, so precipitation that lies ahead gives only its start.
  const precipitation = span.isUnderway ? span : {...span, end: null};
  return createSummaryFormat(intl, formatter).formatPrecipitationLine({...summary, precipitation}) ?? undefined;
}

function formatComingHours({formatHour, formatTemperature}: Formatter, {hourly, localTime}: Forecast): WidgetHour[] {
  return hourly
    .slice(0, HOUR_COUNT + 1)
    .filter(hour => Date.parse(hour.time) > Date.parse(localTime))
    .slice(0, HOUR_COUNT)
    .map(hour => ({time: formatHour(hour.time), iconName: getConditionIconName(hour.conditionCode, hour.isDaylight), temperature: formatTemperature(hour.temp)}));
}

export function formatWidgetWeather(formats: WidgetFormats, city: City, forecast: Forecast): WidgetWeather {
  const {intl, formatter} = formats;
  const condition = createWeatherFormat(intl).formatCondition(forecast.conditionCode, forecast.isDaylight);
  const basis =
    forecast.conditionsSource === 'observation'
      ? formatter.formatTime(forecast.fetchedAt)
      : intl.formatMessage({defaultMessage: 'Forecast', description: 'Widget text: the temperature was forecast, not observed'});
  return {
    cityName: formatPlaceName(intl, city.place),
    temperature: formatter.formatTemperature(forecast.temp),
    condition,
    isConditionShort: condition.length <= MAX_SHORT_CONDITION_LENGTH,
    iconName: getConditionIconName(forecast.conditionCode, forecast.isDaylight),
    highLow: formatHighLow(formats, forecast),
    attribution: `${basis} · ${WEATHER_SERVICE_NAME}`,
    alert: formatAlert(formats, city, forecast),
    precipitationLine: formatPrecipitationLine(formats, forecast),
    hours: formatComingHours(formatter, forecast),
  };
}
