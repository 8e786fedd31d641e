import {AFRICAN_CITIES} from '@veduta/atlas/cityLists/africa';
import {ASIAN_CITIES} from '@veduta/atlas/cityLists/asia';
import {EUROPEAN_CITIES} from '@veduta/atlas/cityLists/europe';
import {NORTH_AMERICAN_CITIES} from '@veduta/atlas/cityLists/northAmerica';
import {OCEANIAN_CITIES} from '@veduta/atlas/cityLists/oceania';
import {SOUTH_AMERICAN_CITIES} from '@veduta/atlas/cityLists/southAmerica';
import type {ListedCity} from '@veduta/atlas/listedCity';

/** Every city with modelled landmarks. The painter's page bundles this module, so it must not import Node APIs. */
export const LISTED_CITIES: readonly ListedCity[] = [
  ...NORTH_AMERICAN_CITIES,
  ...SOUTH_AMERICAN_CITIES,
  ...EUROPEAN_CITIES,
  ...ASIAN_CITIES,
  ...AFRICAN_CITIES,
  ...OCEANIAN_CITIES,
];

/** Throws for an unknown id: stored briefs refer to these ids, so a released city is never removed. */
export function getListedCity(id: string): ListedCity {
  const city = LISTED_CITIES.find(candidate => candidate.id === id);
  if (!city) {
    throw new Error(`Unknown listed city id "${id}"`);
  }
  return city;
}

export function findListedCityByPlaceId(placeId: string): ListedCity | undefined {
  return LISTED_CITIES.find(city => city.placeId === placeId);
}
