import {greatest, group} from 'd3-array';

import {assignDistricts} from '@veduta/atlas/build/assignDistricts';
import {cleanDistrictName, cleanTownName, simplifyRomanization} from '@veduta/atlas/build/displayNames';
import {createRegionLookup, readDivisionNames} from '@veduta/atlas/build/divisions';
import {estimateDistrictRadius, estimateTownRadius} from '@veduta/atlas/build/radius';
import {getDivisionCode, type SourcePlace} from '@veduta/atlas/build/sourcePlace';
import {getClimate, parseTerrain, readTerrain} from '@veduta/atlas/build/terrain';
import {createTimezoneCorrection} from '@veduta/atlas/build/timezones';
import {readTranslations} from '@veduta/atlas/build/translations';
import type {Entry} from '@veduta/atlas/gazetteer/gazetteer';

const DEFAULT_TERRAIN = parseTerrain('flat');

/** An entry together with the source facts that only the name index needs. */
export interface SourcedEntry extends Entry {
  source: SourcePlace;
}

function markSmallerNamesakes(entries: Entry[]): void {
  for (const namesakes of group(entries, ({name, region}) => [name.en, region.country, region.code].join()).values()) {
    const largest = greatest(namesakes, entry => entry.population);
    for (const entry of namesakes) {
      entry.hasLargerNamesake = entry !== largest;
    }
  }
}

/** Combines the source places with the tables in atlas/data. The result is sorted by id. */
export function buildEntries(sourcePlaces: SourcePlace[]): SourcedEntry[] {
  const {places, citiesByDistrict} = assignDistricts(sourcePlaces);
  const sortedPlaces = places.toSorted((first, second) => (first.id < second.id ? -1 : 1));
  const indexesByPlace = new Map(sortedPlaces.map((place, index) => [place, index]));
  const translations = readTranslations(['placeNames.tsv', 'placeNameCorrections.tsv']);
  const terrainById = readTerrain();
  const countyNames = readDivisionNames(2);
  const getRegion = createRegionLookup();
  const correctTimezone = createTimezoneCorrection(sourcePlaces);

  const entries = sortedPlaces.map((place, index): SourcedEntry => {
    const {id, lat, lon, population, elevation} = place;
    const city = citiesByDistrict.get(place);
    const displayName = city ? cleanDistrictName(place, city) : cleanTownName(place);
    return {
      index,
      id,
      name: {en: displayName ?? place.name, ...translations.get(id)},
      lat,
      lon,
      region: getRegion(place),
      county: simplifyRomanization(countyNames.get(getDivisionCode(place, 2)) ?? '', place.country),
      timezone: correctTimezone(place),
      climate: getClimate(place),
      terrain: terrainById.get(id) ?? (city && terrainById.get(city.id)) ?? DEFAULT_TERRAIN,
      population,
      elevation,
      radiusKm: city ? estimateDistrictRadius(place) : estimateTownRadius(place),
      cityIndex: indexesByPlace.get(city ?? place) ?? index,
      isHidden: displayName === null,
      hasLargerNamesake: false,
      source: place,
    };
  });
  markSmallerNamesakes(entries);
  return entries;
}
