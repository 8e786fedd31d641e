import {expect, test} from 'vitest';

import {convertTemperature, convertWindSpeed, getWindUnit} from '@veduta/domain/weather/units';

test.each([
  [20, 'F', 68],
  [-40, 'F', -40],
  [-9.57, 'C', -10],
])('converts %d °C to °%s', (celsius, unit, expected) => {
  expect(convertTemperature(celsius, unit)).toBe(expected);
});

test.each([
  [-0.29, 'C'],
  [0.3, 'C'],
  [-17.9, 'F'],
])('%d °C in °%s is zero, never minus zero', (celsius, unit) => {
  expect(convertTemperature(celsius, unit)).toBe(0);
});

test.each([
  ['US', 22],
  ['GB', 22],
  ['NO', 10],
  ['FR', 36],
  [null, 36],
])('shows 36 km/h in the unit of region %s', (regionCode, expected) => {
  expect(convertWindSpeed(36, getWindUnit(regionCode))).toBe(expected);
});
