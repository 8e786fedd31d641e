import {group, least} from 'd3-array';

import {estimateTownRadius} from '@veduta/atlas/build/radius';
import {isCitySection, isLikelyDistrict, type SourcePlace} from '@veduta/atlas/build/sourcePlace';
import {createNearbySearch, getDistanceKm} from '@veduta/atlas/geo';
import {selectSettlement} from '@veduta/atlas/locate/coverage';

/** The level of the division that is a municipality, for the countries where GeoNames records it consistently. */
const MUNICIPALITY_LEVELS = new Map([
  ...['BG', 'BR', 'CO', 'DK', 'HR', 'JP', 'MX', 'NL', 'NO', 'PT', 'RO', 'SE'].map(country => [country, 2] as const),
  ...['AT', 'CH', 'CZ', 'ES', 'FI', 'GR', 'IT', 'PH', 'PL'].map(country => [country, 3] as const),
  ...['BE', 'DE', 'FR'].map(country => [country, 4] as const),
]);

/** In these countries a town that is surrounded by a city is usually independent of it. */
const COUNTRIES_WITH_ENCLAVES = new Set(['US', 'CA']);
/** In these countries one city spans many municipalities, so only its region is compared. */
const COUNTRIES_WITH_METROPOLITAN_CITIES = new Set(['AU']);

const CAPITAL_FEATURE_CODES = new Set(['PPLC', 'PPLA']);
const MIN_CANDIDATE_POPULATION = 2000;
/** A smaller town does not absorb the villages beside it. */
const MIN_CITY_POPULATION = 30_000;
const MIN_SURROUNDING_CITY_POPULATION = 200_000;
const MAX_SURROUNDED_POPULATION_SHARE = 0.5;

/** How far from a city's center a district may lie, in city radii, by the strength of the evidence. */
const MAX_DISTANCE_IN_RADII = {citySection: 2, sameMunicipality: 1.1, unknownPopulation: 0.9, surrounded: 0.65};

function hasCompatibleDivisions(place: SourcePlace, city: SourcePlace): boolean {
  const codes = COUNTRIES_WITH_METROPOLITAN_CITIES.has(city.country) ? city.adminCodes.slice(0, 1) : city.adminCodes.slice(0, MUNICIPALITY_LEVELS.get(city.country) ?? 2);
  return place.country === city.country && codes.every((code, index) => !code || !place.adminCodes[index] || code === place.adminCodes[index]);
}

function isInSameMunicipality(place: SourcePlace, city: SourcePlace): boolean {
  const level = MUNICIPALITY_LEVELS.get(city.country);
  return level !== undefined && Boolean(place.adminCodes[level - 1]) && place.adminCodes[level - 1] === city.adminCodes[level - 1];
}

/** The larger a place is relative to the city, the more central it must be to count as a part of it. */
function isSurrounded(place: SourcePlace, city: SourcePlace, distanceInRadii: number): boolean {
  const maxDistanceInRadii = MAX_DISTANCE_IN_RADII.surrounded * (1 - place.population / city.population / MAX_SURROUNDED_POPULATION_SHARE);
  return !COUNTRIES_WITH_ENCLAVES.has(city.country) && city.population >= MIN_SURROUNDING_CITY_POPULATION && distanceInRadii <= maxDistanceInRadii;
}

function canBeDistrictOf(place: SourcePlace, city: SourcePlace): boolean {
  if (place.population >= city.population || CAPITAL_FEATURE_CODES.has(place.featureCode) || !hasCompatibleDivisions(place, city)) {
    return false;
  }
  const distanceInRadii = getDistanceKm(place, city) / estimateTownRadius(city);
  return (
    (isCitySection(place) && distanceInRadii <= MAX_DISTANCE_IN_RADII.citySection) ||
    (isInSameMunicipality(place, city) && distanceInRadii <= MAX_DISTANCE_IN_RADII.sameMunicipality) ||
    (place.population === 0 && distanceInRadii <= MAX_DISTANCE_IN_RADII.unknownPopulation) ||
    isSurrounded(place, city, distanceInRadii)
  );
}

function selectCity(place: SourcePlace, cities: SourcePlace[]): SourcePlace | undefined {
  if (isCitySection(place)) {
    // GeoNames records sections mostly for large cities, so size outweighs distance.
    return least(cities, city => getDistanceKm(place, city) / city.population);
  }
  const settlements = cities.map(city => ({city, lat: city.lat, lon: city.lon, radiusKm: estimateTownRadius(city)}));
  return selectSettlement(settlements, place)?.city;
}

/** Maps each district to its city, from feature codes, divisions and distances. The `citiesWithLimits` can get only places of unknown county. */
export function inferDistricts(places: SourcePlace[], citiesWithLimits: Set<SourcePlace>): Map<SourcePlace, SourcePlace> {
  const listNearby = createNearbySearch(places);
  const isRuledOutByLimits = (place: SourcePlace, city: SourcePlace): boolean => citiesWithLimits.has(place) || (citiesWithLimits.has(city) && Boolean(place.adminCodes[1]));
  const candidatePairs = places
    .filter(city => city.population >= MIN_CANDIDATE_POPULATION && !isCitySection(city))
    .flatMap(city =>
      listNearby(city, {maxDistanceKm: estimateTownRadius(city) * MAX_DISTANCE_IN_RADII.citySection})
        .filter(place => !isRuledOutByLimits(place, city) && canBeDistrictOf(place, city))
        .map(place => ({place, city})),
    );
  // Largest first, so that a place is known to be a district before it could be selected as a city.
  const pairsByPlace = [...group(candidatePairs, pair => pair.place)].sort(([first], [second]) => second.population - first.population);

  const citiesByDistrict = new Map<SourcePlace, SourcePlace>();
  for (const [place, pairs] of pairsByPlace) {
    const candidates = pairs.map(pair => pair.city).filter(city => !citiesByDistrict.has(city));
    const city = selectCity(place, candidates);
    if (city && (isLikelyDistrict(place) || city.population >= MIN_CITY_POPULATION)) {
      citiesByDistrict.set(place, city);
    }
  }
  return citiesByDistrict;
}
