import {formatISO} from 'date-fns';

import {createFormatter} from '@veduta/app/lang/formatter';
import {createAppIntl} from '@veduta/app/lang/intl';
import {formatAlertTiming} from '@veduta/app/weather/alertFormat';
import {buildAlert} from '@veduta/domain/weather/testing/buildSnapshot';

const NOW = new Date('2027-04-14T21:05:00+08:45');
const intl = createAppIntl('en', console);
const formatter = createFormatter(intl, {uses24HourClock: true}, {now: () => NOW});

const formatTiming = overrides => formatAlertTiming({intl, formatter}, buildAlert(overrides), 'Eucla', NOW);

test.each([
  ['Until 23:00 (Eucla time)', {expires: '2027-04-14T23:00:00+08:45'}],
  ['Until Fri, 23:00 (Eucla time)', {expires: '2027-04-16T23:00:00+08:45'}],
  ['Until 21 Apr, 23:00 (Eucla time)', {expires: '2027-04-21T23:00:00+08:45'}],
  ['Starts Fri, 03:00 (Eucla time)', {onset: '2027-04-16T03:00:00+08:45', expires: '2027-04-17T03:00:00+08:45'}],
  ['Until further notice', {expires: '9999-12-30T08:45:00+08:45'}],
])('formats "%s"', (expected, overrides) => {
  expect(formatTiming(overrides)).toBe(expected);
});

test("names no zone for a time in the phone's own", () => {
  expect(formatTiming({expires: formatISO('2027-04-14T16:00:00Z')})).toMatch(/^Until \d\d:\d\d$/);
});
