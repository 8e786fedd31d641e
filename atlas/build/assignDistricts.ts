import {applyCityLimits} from '@veduta/atlas/build/cityLimits';
import {inferDistricts} from '@veduta/atlas/build/inferDistricts';
import {createNamesakeSearch, MAX_DISTRICT_OFFSET_KM} from '@veduta/atlas/build/namesakes';
import {readPostcodes} from '@veduta/atlas/build/postcodes';
import {estimateTownRadius} from '@veduta/atlas/build/radius';
import {createNamedPoint, createPlaceLookup, type SourcePlace} from '@veduta/atlas/build/sourcePlace';
import {readTable} from '@veduta/atlas/build/tables';
import {createNearbySearch, getDistanceKm} from '@veduta/atlas/geo';
import {LISTED_CITIES} from '@veduta/atlas/listedCities';
import type {Coordinates} from '@veduta/domain/place';

const MIN_POPULATION_FOR_POSTCODE_DISTRICTS = 100_000;
const MIN_DISTANCE_FROM_SUBURB_KM = 3.5;

type CitiesByDistrict = Map<SourcePlace, SourcePlace>;

interface NamedDistrict extends Coordinates {
  name: string;
  cityId: string;
}

/** Gives each named district its city, a new place for it, and the existing place of that name if there is one. */
function matchNamedDistricts(places: SourcePlace[], districts: NamedDistrict[]): {city: SourcePlace; created: SourcePlace; existing?: SourcePlace}[] {
  const getPlace = createPlaceLookup(places);
  const findNamesake = createNamesakeSearch(places, MAX_DISTRICT_OFFSET_KM);
  return districts.map(district => {
    const city = getPlace(district.cityId);
    const created = createNamedPoint({...district, country: city.country, adminCodes: city.adminCodes}, city);
    return {city, created, existing: findNamesake(created)};
  });
}

/** Assigns the rows of districts.tsv, which override the sources. */
function applyDistrictTable(places: SourcePlace[]): CitiesByDistrict {
  const districts = readTable<'cityId' | 'name' | 'lat' | 'lon'>('districts.tsv').map(row => ({...row, lat: Number(row.lat), lon: Number(row.lon)}));
  return new Map(matchNamedDistricts(places, districts).map(({city, created, existing}) => [existing && existing !== city ? existing : created, city]));
}

/** Creates the listed cities' neighborhoods that `places` lacks, so that they can be searched for. */
function createListedNeighborhoods(places: SourcePlace[]): CitiesByDistrict {
  const districts = LISTED_CITIES.flatMap(city => city.neighborhoods.map(neighborhood => ({...neighborhood, cityId: city.placeId})));
  const missing = matchNamedDistricts(places, districts).filter(({existing}) => !existing);
  return new Map(missing.map(({city, created}) => [created, city]));
}

/** Creates a hidden district at the center of each postcode of a city. They trace the city's shape where a circle cannot, as along a lake. */
function createPostcodeDistricts(places: SourcePlace[], citiesByDistrict: CitiesByDistrict): CitiesByDistrict {
  const placesById = new Map(places.map(place => [place.id, place]));
  const listNearby = createNearbySearch(places);
  const districts: CitiesByDistrict = new Map();
  for (const {code, placeId, center} of readPostcodes()) {
    const city = placesById.get(placeId);
    if (!center || !city || citiesByDistrict.has(city) || city.population < MIN_POPULATION_FOR_POSTCODE_DISTRICTS) {
      continue;
    }
    // The post also gives a city's name to its suburbs.
    const hasOtherTownNearby = listNearby(center, {maxDistanceKm: MIN_DISTANCE_FROM_SUBURB_KM}).some(place => (citiesByDistrict.get(place) ?? place) !== city);
    const district = createNamedPoint({...center, name: code, country: city.country, adminCodes: city.adminCodes}, city);
    if (!hasOtherTownNearby && getDistanceKm(center, city) <= estimateTownRadius(city) && !placesById.has(district.id)) {
      placesById.set(district.id, district);
      districts.set(district, city);
    }
  }
  return districts;
}

/** Decides which places are districts of a city. The returned `places` include the districts that the sources lack. */
export function assignDistricts(sourcePlaces: SourcePlace[]): {places: SourcePlace[]; citiesByDistrict: CitiesByDistrict} {
  const withinLimits = applyCityLimits(sourcePlaces);
  const declared = new Map([...withinLimits, ...applyDistrictTable(sourcePlaces)]);
  const undeclaredPlaces = sourcePlaces.filter(place => !declared.has(place));
  const inferred = inferDistricts(undeclaredPlaces, new Set(withinLimits.values()));
  const listed = createListedNeighborhoods([...undeclaredPlaces, ...declared.keys()]);
  const places = [...undeclaredPlaces, ...declared.keys(), ...listed.keys()];
  const named = new Map([...inferred, ...declared, ...listed]);
  const postal = createPostcodeDistricts(places, named);
  return {places: [...places, ...postal.keys()], citiesByDistrict: new Map([...named, ...postal])};
}
