import {expect, test} from 'vitest';

import {mergeSnapshots} from '@veduta/domain/weather/mergeSnapshots';
import {buildAlert, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const previous = buildSnapshot({alerts: [buildAlert()]});

const mergeLater = (overrides = {}) => mergeSnapshots(previous, buildSnapshot({fetchedAt: '2027-04-14T14:20:00+02:00', ...overrides}));

test('ends an alert that a complete list omits', () => {
  expect(mergeLater().alerts).toEqual([]);
});

test('ends a kept alert at its expiry', () => {
  expect(mergeLater({fetchedAt: '2027-04-15T02:00:00+02:00', alertsStatus: 'failed'}).alerts).toEqual([]);
});

test('keeps the text of an alert when its reload fails', () => {
  expect(mergeLater({alerts: [buildAlert({description: null, hasDescriptionFailed: true})]}).alerts).toEqual(previous.alerts);
});

test('keeps the remaining minutes of a failed dataset', () => {
  expect(mergeLater({minutes: [], minutesStatus: 'failed'}).minutes).toHaveLength(45);
});

test('drops a day that overlaps a new one of another UTC offset', () => {
  const shiftedDay = {...previous.daily[1], time: '2027-04-15T00:00:00+13:00', endTime: '2027-04-16T00:00:00+13:00'};
  expect(mergeLater({daily: [shiftedDay]}).daily[0]).toEqual(shiftedDay);
});

test('accumulates past hours', () => {
  expect(mergeLater({fetchedAt: '2027-04-14T17:00:00+02:00'}).pastHours).toEqual(previous.hourly.slice(0, 3));
});

test('ignores a snapshot that is older', () => {
  expect(mergeLater({fetchedAt: '2027-04-14T12:00:00+02:00'})).toBe(previous);
});
