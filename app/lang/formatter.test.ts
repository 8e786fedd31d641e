import {createIntl} from 'react-intl';

import {createFormatter} from '@veduta/app/lang/formatter';

// It is already 15 April in Tokyo.
const clock = {now: () => new Date('2027-04-14T20:00:00Z')};
const british = createFormatter(createIntl({locale: 'en-GB'}), {unit: 'C', uses24HourClock: true}, clock);
const american = createFormatter(createIntl({locale: 'en-US'}), {unit: 'F', uses24HourClock: false}, clock);

test.each([
  [15.6, '16°', '60°'],
  [-2, '−2°', '28°'],
  [-0.4, '0°', '31°'],
])('formats %d °C as %s, or %s in Fahrenheit', (celsius, ...expected) => {
  expect([british.formatTemperature(celsius), american.formatTemperature(celsius)]).toEqual(expected);
});

test('formats a time in its own offset', () => {
  expect(british.formatTime('2027-04-15T00:08:00+09:00')).toBe('00:08');
});

test.each([
  ['2027-04-14T20:00:00+02:00', /^8\sPM$/],
  ['2027-04-14T20:30:00+05:30', /^8:30\sPM$/],
])('formats the hour %s on a 12-hour clock', (time, expected) => {
  expect(american.formatHour(time)).toMatch(expected);
});

test('orders a date as the locale does', () => {
  expect([british.formatDate('2027-04-14', 'full'), american.formatDate('2027-04-14', 'full')]).toEqual(['14 April 2027', 'April 14, 2027']);
});

test.each([
  ['2027-04-14T09:00:00+02:00', '09:00'],
  ['2027-04-14T09:00:00+09:00', '14 Apr, 09:00'],
  ['2026-04-14T09:00:00+02:00', '14 Apr 2026, 09:00'],
])('formats the recent time %s as %s', (time, expected) => {
  expect(british.formatRecentTime(time)).toBe(expected);
});
