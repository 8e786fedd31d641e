import {addHours} from 'date-fns';

import {findNearestHour, getChartLayout, PLOT_HEIGHT} from '@veduta/app/components/day/chartLayout';
import {DAY_METRICS} from '@veduta/app/weather/metrics';
import {buildDay, buildHour} from '@veduta/domain/weather/testing/buildSnapshot';

const DAY = buildDay('2027-04-14T00:00:00+02:00');
const UNITS = {unit: 'F', windUnit: 'knots', precipitationUnit: 'inches'};

const buildHours = (start, length, getOverrides = _index => ({})) => Array.from({length}, (_, index) => buildHour(addHours(start, index).toISOString(), getOverrides(index)));
const getLayout = overrides => getChartLayout({day: DAY, hours: buildHours(DAY.time, 24), metric: 'temperature', units: UNITS, width: 240, ...overrides});

test.each([
  [23, '2027-03-28T00:00:00+01:00', '2027-03-29T00:00:00+02:00', 0],
  [25, '2027-10-31T00:00:00+02:00', '2027-11-01T00:00:00+01:00', 0],
  [24, '2027-04-14T00:00:00+05:30', '2027-04-15T00:00:00+05:30', 0.5],
])('gives each of the %d hours from %s one slot', (hourCount, time, endTime, firstHour) => {
  const hours = buildHours(addHours(time, firstHour), hourCount);
  expect(getLayout({day: buildDay(time, {endTime}), hours}).slots.map(slot => slot.hour)).toEqual(hours);
});

describe('a day without 03:00 and 04:00', () => {
  const hours = buildHours(DAY.time, 24).filter((_, index) => index !== 3 && index !== 4);

  test('has a gap in its curve', () => {
    expect(getLayout({hours}).slots.flatMap((slot, index) => (slot.y === null ? index : []))).toEqual([3, 4]);
  });

  test('snaps a touch at 04:00 to 05:00', () => {
    expect(findNearestHour(getLayout({hours}), 45)).toBe(hours[3]);
  });
});

test('draws no value for a missing UV index', () => {
  const {slots} = getLayout({metric: 'uv', hours: buildHours(DAY.time, 24, () => ({uvIndex: null}))});
  expect(slots.filter(slot => slot.y !== null)).toEqual([]);
});

test.each(DAY_METRICS)('keeps extreme %s values inside the plot', metric => {
  const hours = buildHours(DAY.time, 24, index => ({temp: index - 40, feelsLike: index - 55, precipAmount: 4 * index, windSpeed: 8 * index, windGust: 11 * index, uvIndex: index}));
  const positions = getLayout({metric, hours}).slots.flatMap(slot => [slot.y, slot.secondaryY]);
  expect(positions.filter(y => y < 0 || y > PLOT_HEIGHT)).toEqual([]);
});
