import {TZDate} from '@date-fns/tz';
import {formatISO} from 'date-fns/formatISO';

import type {OffsetTime} from '@veduta/domain/time';

/** Formats `instant` to the second, with the UTC offset that `timezone` has at that instant. */
export function formatOffsetTime(instant: Date, timezone: string): OffsetTime {
  return formatISO(new TZDate(instant, timezone));
}
