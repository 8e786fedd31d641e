import {createPlaceLookup, getDivisionCode, isLikelyDistrict, type SourcePlace} from '@veduta/atlas/build/sourcePlace';
import {readTable} from '@veduta/atlas/build/tables';
import {createNearbySearch, type NearbySearch} from '@veduta/atlas/geo';

const NEIGHBOR_COUNT = 6;
const MIN_NEIGHBORS_IN_CITY = 5;
const MAX_NEIGHBOR_DISTANCE_KM = 3;

function isInDivision(place: SourcePlace, divisionCode: string): boolean {
  return `${getDivisionCode(place, place.adminCodes.length)}.`.startsWith(`${divisionCode}.`);
}

/** GeoNames gives some districts the wrong division. They are recognized by lying among the city's other districts. */
function isMiscodedDistrict(place: SourcePlace, districts: Set<SourcePlace>, listNearby: NearbySearch<SourcePlace>): boolean {
  // The place itself is among the results.
  const neighbors = listNearby(place, {maxCount: NEIGHBOR_COUNT + 1, maxDistanceKm: MAX_NEIGHBOR_DISTANCE_KM});
  const districtCount = neighbors.filter(neighbor => districts.has(neighbor) && neighbor.country === place.country).length;
  return isLikelyDistrict(place) && districtCount >= MIN_NEIGHBORS_IN_CITY;
}

/** Maps every place in the divisions that cityLimits.tsv gives for a city to that city. */
export function applyCityLimits(places: SourcePlace[]): Map<SourcePlace, SourcePlace> {
  const getPlace = createPlaceLookup(places);
  const listNearby = createNearbySearch(places);
  const limits = readTable<'cityId' | 'divisions' | 'maxDistanceKm' | 'exceptions'>('cityLimits.tsv');
  return new Map(
    limits.flatMap(({cityId, divisions, maxDistanceKm, exceptions}) => {
      const city = getPlace(cityId);
      const candidates = listNearby(city, {maxDistanceKm: Number(maxDistanceKm)}).filter(place => place !== city && !exceptions.split('|').includes(place.name));
      const districts = new Set(candidates.filter(place => divisions.split('|').some(code => isInDivision(place, code))));
      return candidates.filter(place => districts.has(place) || isMiscodedDistrict(place, districts, listNearby)).map(place => [place, city] as const);
    }),
  );
}
