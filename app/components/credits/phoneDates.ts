import {formatISO, isSameDay, isSameYear} from 'date-fns';
import type {IntlShape} from 'react-intl';

import type {Formatter} from '@veduta/app/lang/formatter';

/** Credits belong to no city, so their dates are in the phone's time zone. The year is shown unless it is the current one. */
export function formatPhoneDate(formatter: Formatter, instant: string, now: Date): string {
  return formatter.formatDate(formatISO(instant), isSameYear(instant, now) ? 'dayMonth' : 'full');
}

/** "Today 14:05", or the date of an earlier day. */
export function formatEventTime(intl: IntlShape, formatter: Formatter, instant: string, now: Date): string {
  if (!isSameDay(instant, now)) {
    return formatPhoneDate(formatter, instant, now);
  }
  return intl.formatMessage({defaultMessage: 'Today {time}', description: 'When a line of the credit history happened'}, {time: formatter.formatTime(formatISO(instant))});
}
