import {iso1A2Codes} from '@rapideditor/country-coder';

import type {Entry, Gazetteer} from '@veduta/atlas/gazetteer/gazetteer';
import {getDistanceKm} from '@veduta/atlas/geo';
import {getEdgeDistance, MAX_RADIUS_KM, selectSettlement} from '@veduta/atlas/locate/coverage';
import {findListedNeighborhood} from '@veduta/atlas/locate/neighborhoods';
import type {Coordinates} from '@veduta/domain/place';

const MAX_DISTANCE_ON_LAND_KM = 700;
const MAX_DISTANCE_AT_SEA_KM = 60;

const NEAREST_ENTRY_COUNT = 24;
/** A city of this radius can contain a point without being one of its nearest entries. */
const LARGE_CITY_RADIUS_KM = 3;
/** How many of the nearest entries are taken as evidence of the county that a point is in. */
const COUNTY_SAMPLE_COUNT = 3;
/** How much farther than the nearest town, in any country, a town of the point's own country may be. */
const MAX_DOMESTIC_DISTANCE_RATIO = 4;
const MIN_DOMESTIC_SEARCH_DISTANCE_KM = 10;
/** Rounding coordinates to two decimals moves a point by at most this distance. */
const ROUNDING_ERROR_KM = 0.8;

const SEA_CROSSING_RADIUS_KM = 10;
/** A town on the point's own shore wins over one across the sea if its edge is within this distance. */
const SEA_CROSSING_PENALTY_KM = 3;

/** Returns the most specific of the point's country codes (HK before CN) that the nearby entries use. */
function findCountry(point: Coordinates, nearbyEntries: Entry[]): string {
  // The border data and the gazetteer disagree on disputed areas, where the gazetteer's nearest town must win.
  const maxDistanceKm = Math.max(getDistanceKm(point, nearbyEntries[0]) * MAX_DOMESTIC_DISTANCE_RATIO, MIN_DOMESTIC_SEARCH_DISTANCE_KM);
  const countries = nearbyEntries.filter(entry => getEdgeDistance(entry, point) <= maxDistanceKm).map(entry => entry.region.country);
  return iso1A2Codes([point.lon, point.lat]).find(code => countries.includes(code)) ?? countries[0];
}

function canShareCounty(first: Entry, second: Entry): boolean {
  const isCountyUnknown = first.county === '' || second.county === '';
  return first.cityIndex === second.cityIndex || (first.region.code === second.region.code && (isCountyUnknown || first.county === second.county));
}

/** Returns the town that a resident at `point` would name, which is never a district. */
export function locateCity(gazetteer: Gazetteer, point: Coordinates): Entry | undefined {
  const maxDistanceKm = gazetteer.isNearLand(point) ? MAX_DISTANCE_ON_LAND_KM : MAX_DISTANCE_AT_SEA_KM;
  const nearestEntries = gazetteer.listNearby(point, {maxCount: NEAREST_ENTRY_COUNT, maxDistanceKm});
  if (nearestEntries.length === 0) {
    return undefined;
  }

  const nearbyEntries = [...nearestEntries, ...gazetteer.listNearby(point, {maxDistanceKm: MAX_RADIUS_KM, minRadiusKm: LARGE_CITY_RADIUS_KM})];
  const country = findCountry(point, nearbyEntries);
  const domesticEntries = nearbyEntries.filter(entry => entry.region.country === country);
  const cityIndexes = new Set(domesticEntries.map(entry => entry.cityIndex));
  const listedCity = [...cityIndexes].map(index => gazetteer.getEntry(index)).find(city => findListedNeighborhood(city, point, ROUNDING_ERROR_KM));
  if (listedCity) {
    return listedCity;
  }

  const countySamples = domesticEntries.slice(0, COUNTY_SAMPLE_COUNT);
  const candidates = domesticEntries.filter(entry => countySamples.some(sample => canShareCounty(entry, sample)));
  const isAcrossSea = gazetteer.coastline.createCrossingTest(point, SEA_CROSSING_RADIUS_KM);
  const sameShoreCandidates = candidates.filter(entry => getEdgeDistance(entry, point) <= SEA_CROSSING_PENALTY_KM && !isAcrossSea(entry));
  const settlement = selectSettlement(sameShoreCandidates, point) ?? selectSettlement(candidates, point);
  return settlement && gazetteer.getCity(settlement);
}
