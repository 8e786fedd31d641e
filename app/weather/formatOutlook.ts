import {defineMessages, type IntlShape, type MessageDescriptor} from 'react-intl';

import type {Formatter} from '@veduta/app/lang/formatter';
import {type Outlook, OUTLOOK_HOUR_COUNT} from '@veduta/domain/weather/outlook';

const OUTLOOK_MESSAGES: Record<Outlook['kind'], MessageDescriptor> = defineMessages({
  unknown: {defaultMessage: 'Couldn’t check the next hour', description: 'Next-hour summary: the forecast is missing or too old'},
  dry: {defaultMessage: '{form, select, snow {No snow in the next hour} other {No rain in the next hour}}', description: 'Next-hour summary: it stays dry'},
  continuing: {
    defaultMessage: '{form, select, snow {Snow for the next hour} sleet {Sleet for the next hour} other {Rain for the next hour}}',
    description: 'Next-hour summary: precipitation continues',
  },
  starting: {
    defaultMessage:
      '{form, select, snow {Snow starting in about {minuteCount} min} sleet {Sleet starting in about {minuteCount} min} other {Rain starting in about {minuteCount} min}}',
    description: 'Next-hour summary: precipitation starts',
  },
  stopping: {
    defaultMessage:
      '{form, select, snow {Snow stopping in about {minuteCount} min} sleet {Sleet stopping in about {minuteCount} min} other {Rain stopping in about {minuteCount} min}}',
    description: 'Next-hour summary: precipitation stops',
  },
  dryForHours: {
    defaultMessage: '{form, select, snow {No snow expected for {hourCount} hours} other {No rain expected for {hourCount} hours}}',
    description: 'Next-hour summary: it stays dry for 12 hours',
  },
  continuingForHours: {
    defaultMessage: '{form, select, snow {Snow for the next {hourCount} hours} sleet {Sleet for the next {hourCount} hours} other {Rain for the next {hourCount} hours}}',
    description: 'Next-hour summary: precipitation continues for 12 hours',
  },
  startingAtHour: {
    defaultMessage: '{form, select, snow {Snow expected around {time}} sleet {Sleet expected around {time}} other {Rain expected around {time}}}',
    description: 'Next-hour summary: precipitation starts at a clock time',
  },
  stoppingAtHour: {
    defaultMessage: '{form, select, snow {Snow easing around {time}} sleet {Sleet easing around {time}} other {Rain easing around {time}}}',
    description: 'Next-hour summary: precipitation stops at a clock time',
  },
});

/** "Rain stopping in about 40 min". */
export function formatOutlook(intl: IntlShape, {formatHour}: Formatter, outlook: Outlook): string {
  const time = 'time' in outlook ? formatHour(outlook.time) : '';
  return intl.formatMessage(OUTLOOK_MESSAGES[outlook.kind], {...outlook, time, hourCount: OUTLOOK_HOUR_COUNT});
}
