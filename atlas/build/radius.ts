import type {SourcePlace} from '@veduta/atlas/build/sourcePlace';
import {MAX_RADIUS_KM} from '@veduta/atlas/locate/coverage';

const PEOPLE_PER_SQUARE_KM = 3000;
const LOW_DENSITY_PEOPLE_PER_SQUARE_KM = 1200;
const LOW_DENSITY_COUNTRIES = new Set(['US', 'CA', 'AU', 'NZ', 'ZA']);

const MIN_TOWN_RADIUS_KM = 0.9;
const MIN_DISTRICT_RADIUS_KM = 2.5;
const MAX_DISTRICT_RADIUS_KM = 5;

export function estimateTownRadius({country, population}: SourcePlace): number {
  const density = LOW_DENSITY_COUNTRIES.has(country) ? LOW_DENSITY_PEOPLE_PER_SQUARE_KM : PEOPLE_PER_SQUARE_KM;
  return Math.min(Math.max(Math.sqrt(population / density / Math.PI), MIN_TOWN_RADIUS_KM), MAX_RADIUS_KM);
}

export function estimateDistrictRadius(district: SourcePlace): number {
  return Math.min(Math.max(estimateTownRadius(district), MIN_DISTRICT_RADIUS_KM), MAX_DISTRICT_RADIUS_KM);
}
