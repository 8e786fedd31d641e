import {differenceInHours} from 'date-fns/differenceInHours';
import type {IntlShape} from 'react-intl';

import type {Formatter} from '@veduta/app/lang/formatter';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {hasDeviceOffset, type OffsetTime} from '@veduta/domain/time';
import {getAlertStart, hasAlertStarted, isAlertOpenEnded} from '@veduta/domain/weather/alerts';
import type {WeatherAlert} from '@veduta/domain/weather/snapshot';

/** A later time is ambiguous without its weekday, or its date. */
const MAX_HOURS_WITHOUT_WEEKDAY = 12;
const MAX_HOURS_WITHOUT_DATE = 6 * 24;

function formatFutureTime({formatDateTime, formatTime}: Formatter, time: OffsetTime, now: Date): string {
  const hourCount = differenceInHours(time, now);
  if (hourCount < MAX_HOURS_WITHOUT_WEEKDAY) return formatTime(time);
  return formatDateTime(time, hourCount < MAX_HOURS_WITHOUT_DATE ? 'weekday' : 'shortDayMonth');
}

/** "Until 16:15", "Starts Sat, 20:00" or "Until further notice". A time outside the phone's UTC offset adds "(Tokyo time)". */
export function formatAlertTiming({intl, formatter}: {intl: IntlShape; formatter: Formatter}, alert: WeatherAlert, cityName: string, now: Date): string {
  const hasStarted = hasAlertStarted(alert, now);
  if (hasStarted && isAlertOpenEnded(alert)) return intl.formatMessage(WEATHER_MESSAGES.untilFurtherNotice);

  const instant = hasStarted ? alert.expires : getAlertStart(alert);
  const time = formatFutureTime(formatter, instant, now);
  const timing = hasStarted
    ? intl.formatMessage({defaultMessage: 'Until {time}', description: 'When a weather alert ends. The time may include a weekday'}, {time})
    : intl.formatMessage({defaultMessage: 'Starts {time}', description: 'When a weather alert comes into force. The time may include a weekday or a date'}, {time});
  return hasDeviceOffset(instant) ? timing : `${timing} (${intl.formatMessage(WEATHER_MESSAGES.cityTime, {city: cityName})})`;
}
