import {expect, it} from 'vitest';

import {measureCoverage} from '@veduta/atlas/coverage/measureCoverage';
import {KM_PER_DEGREE} from '@veduta/atlas/geo';

function createTown(eastKm, population) {
  return {lat: 0, lon: eastKm / KM_PER_DEGREE, population};
}

const CAPITAL = createTown(0, 40);
const PORT = createTown(200, 15);
const INLAND_TOWN = createTown(400, 20);
const TOWNS = [CAPITAL, createTown(49, 10), createTown(51, 5), PORT, createTown(210, 10), INLAND_TOWN];

it('counts the people within 50 km of a listed town', () => {
  expect(measureCoverage(TOWNS, [CAPITAL], 0).coveredFraction).toBe(0.5);
});

it('ranks gaps by the population of their whole area', () => {
  expect(measureCoverage(TOWNS, [CAPITAL], 2).gaps).toEqual([
    {town: PORT, addedFraction: 0.25},
    {town: INLAND_TOWN, addedFraction: 0.2},
  ]);
});

it('stops when everyone is covered', () => {
  expect(measureCoverage(TOWNS, [CAPITAL], 10).gaps).toHaveLength(3);
});
