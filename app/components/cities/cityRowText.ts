import type {IntlShape} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import type {Formatter} from '@veduta/app/lang/formatter';
import {formatAlertTiming} from '@veduta/app/weather/alertFormat';
import {createWeatherFormat} from '@veduta/app/weather/weatherFormat';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {hasAlertStarted} from '@veduta/domain/weather/alerts';
import type {Forecast} from '@veduta/domain/weather/forecast';

interface Formats {
  intl: IntlShape;
  formatter: Formatter;
}

interface ConditionsText {
  /** "14:05 · Sunny". */
  status?: string;
  temperature?: string;
  highLow?: string;
  /** `highLow` for a screen reader. */
  highLowLabel?: string;
}

/** A row has no room for an update time, so it omits conditions that no longer apply. */
export function formatRowConditions({intl, formatter}: Formats, forecast: Forecast | null): ConditionsText {
  if (!forecast || forecast.conditionsSource === 'outdated') return {};
  const {conditionCode, isDaylight, localTime, temp, today} = forecast;
  const status = `${formatter.formatTime(localTime)} · ${createWeatherFormat(intl).formatCondition(conditionCode, isDaylight)}`;
  const temperature = formatter.formatTemperature(temp);
  if (!today) return {status, temperature};

  const range = {high: formatter.formatTemperature(today.high), low: formatter.formatTemperature(today.low)};
  return {status, temperature, highLow: intl.formatMessage(WEATHER_MESSAGES.highLow, range), highLowLabel: intl.formatMessage(WEATHER_MESSAGES.highLowLabel, range)};
}

/** Names the most urgent alert, with its start unless it is in force, and counts the others: "Flood warning +2". */
export function formatRowAlerts(formats: Formats, city: City, {alerts, localTime}: Forecast): string | null {
  const alert = alerts.at(0);
  if (!alert) return null;
  const now = new Date(localTime);
  const text = hasAlertStarted(alert, now) ? alert.title : `${alert.title} · ${formatAlertTiming(formats, alert, city.place.name, now)}`;
  return alerts.length > 1 ? `${text} +${alerts.length - 1}` : text;
}
