import {greatest, group, sum} from 'd3-array';

import type {Destination} from '@veduta/atlas/build/destination';
import {readAirports} from '@veduta/atlas/build/readAirports';
import {listSpellingKeys} from '@veduta/atlas/build/spellings';
import {readTable} from '@veduta/atlas/build/tables';
import {parseTerrain} from '@veduta/atlas/build/terrain';
import {readTranslations} from '@veduta/atlas/build/translations';
import {getCountryName} from '@veduta/atlas/describePlace';
import type {Entry} from '@veduta/atlas/gazetteer/gazetteer';
import {foldWords, getSearchKey} from '@veduta/atlas/search/foldText';
import {LANGUAGES} from '@veduta/domain/language';
import {destinationKindSchema} from '@veduta/domain/place';

/** A region is searched for less often than a town of the same population. */
const REGION_PROMINENCE_OFFSET = -0.3;
const MAX_NAMESAKE_SIZE_RATIO = 10;
const ISLAND_COUNTRY_PROMINENCE = 6;

/** Countries and territories that travelers think of as one island or resort area. */
const ISLAND_COUNTRIES = new Set('AG AI AW BB BL BM BS CK CV CW CY DM FJ FO GD GG GP GU IM JE JM KN KY LC MQ MT MU MV NC PF PR RE SC SX TC TO VG VI VU WS'.split(' '));

function readDestinationTable(fileName: string): Destination[] {
  const translations = readTranslations([fileName]);
  return readTable<'id' | 'kind' | 'country' | 'lat' | 'lon' | 'terrain' | 'prominence' | 'en' | 'aliases'>(fileName).map(row => ({
    id: row.id,
    kind: destinationKindSchema.parse(row.kind),
    name: {en: row.en, ...translations.get(row.id)},
    country: row.country,
    lat: Number(row.lat),
    lon: Number(row.lon),
    terrain: parseTerrain(row.terrain),
    prominence: Number(row.prominence),
    keys: {name: row.aliases.split('|').flatMap(listSpellingKeys)},
  }));
}

/** A region has the weather of its largest town. One that is named after any of its larger towns is left to that town. */
function listRegions(towns: Entry[]): Destination[] {
  return [...group(towns, town => town.region)].flatMap(([{code, country, name}, regionTowns]) => {
    const {lat, lon, population: maxPopulation} = greatest(regionTowns, town => town.population) ?? regionTowns[0];
    const regionWords = ` ${foldWords(name?.en ?? '').join(' ')} `;
    const isNamesake = (town: Entry) => Object.values(town.name).some(townName => regionWords.includes(` ${foldWords(townName).join(' ')} `));
    if (!name || maxPopulation === 0 || regionTowns.some(town => town.population >= maxPopulation / MAX_NAMESAKE_SIZE_RATIO && isNamesake(town))) {
      return [];
    }
    return {id: `r-${country}-${code}`, kind: 'region', name, country, lat, lon, prominence: Math.log10(sum(regionTowns, town => town.population)) + REGION_PROMINENCE_OFFSET};
  });
}

function listIslandCountries(towns: Entry[]): Destination[] {
  const islandTowns = towns.filter(town => ISLAND_COUNTRIES.has(town.region.country));
  return [...group(islandTowns, town => town.region.country)].map(([country, countryTowns]) => {
    const {lat, lon} = greatest(countryTowns, town => town.population) ?? countryTowns[0];
    const name = {en: country, ...Object.fromEntries(LANGUAGES.map(language => [language, getCountryName(country, language)]))};
    const keys = {name: listSpellingKeys(name.en.replace('&', 'and').replace(/ Islands$/, ''))};
    return {id: `r-${country}`, kind: 'island', name, country, lat, lon, keys, prominence: ISLAND_COUNTRY_PROMINENCE};
  });
}

/** Of the sources that have the same name in the same country, the earliest wins. */
export function readDestinations(towns: Entry[]): Destination[] {
  const candidates = [...readDestinationTable('destinations.tsv'), ...listIslandCountries(towns), ...listRegions(towns), ...readDestinationTable('naturalFeatures.tsv')];
  const takenKeys = new Set<string>();
  const destinations: Destination[] = [];
  for (const destination of candidates) {
    const {country, keys, name} = destination;
    if (!takenKeys.has(country + getSearchKey(name.en))) {
      destinations.push(destination);
      [...Object.values(name).map(getSearchKey), ...(keys?.name ?? [])].forEach(key => takenKeys.add(country + key));
    }
  }
  return [...destinations, ...readAirports()];
}
