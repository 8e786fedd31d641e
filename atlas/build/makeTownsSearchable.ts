import {greatest, group} from 'd3-array';

import type {SourcedEntry} from '@veduta/atlas/build/buildEntries';
import type {SearchableEntry} from '@veduta/atlas/build/buildNameIndex';
import {listCountryNames} from '@veduta/atlas/build/divisions';
import {listShortFormKeys, listSpellingKeys} from '@veduta/atlas/build/spellings';
import {readTable} from '@veduta/atlas/build/tables';
import {findListedCityByPlaceId} from '@veduta/atlas/listedCities';
import {getSearchKey} from '@veduta/atlas/search/foldText';
import type {KeyKind} from '@veduta/atlas/search/nameIndex';

const MIN_TOWN_POPULATION = 300;
/** A district is known through its city, so it counts as at least this share of the city's population. */
const MIN_DISTRICT_SHARE = 0.005;
const FEATURE_CODE_BONUS: Partial<Record<string, number>> = {PPLC: 0.4, PPLA: 0.1};
/** A place with names in many languages is better known than its population suggests, as Venice is. */
const ALTERNATE_NAME_WEIGHT = 0.5;

function getProminence(entry: SourcedEntry, city: SourcedEntry): number {
  const {population, urbanPopulation, featureCode, alternateNames} = entry.source;
  const size = Math.max(population, urbanPopulation, city.population * MIN_DISTRICT_SHARE, MIN_TOWN_POPULATION);
  return Math.log10(size) + (FEATURE_CODE_BONUS[featureCode] ?? 0) + ALTERNATE_NAME_WEIGHT * Math.log10(1 + alternateNames.length);
}

function listTownKeys(entry: SourcedEntry, aliases: string[], isLargestInRegion: boolean): Partial<Record<KeyKind, string[]>> {
  const {source, region} = entry;
  const countryNames = source.featureCode === 'PPLC' ? listCountryNames(region.country) : [];
  const regionNames = isLargestInRegion && region.name ? Object.values(region.name) : [];
  const names = [...Object.values({...entry.name, ...findListedCityByPlaceId(entry.id)?.name}), source.name, ...aliases];
  return {
    name: [...new Set(names)].flatMap(listSpellingKeys),
    shortName: listShortFormKeys(entry.name.en),
    alternateName: source.alternateNames.map(getSearchKey),
    area: [...countryNames, ...regionNames].map(getSearchKey),
  };
}

export function makeTownsSearchable(entries: SourcedEntry[]): SearchableEntry[] {
  const aliasesById = new Map(readTable<'id' | 'aliases'>('placeAliases.tsv').map(row => [row.id, row.aliases.split('|')]));
  const largestInRegion = new Set([...group(entries, entry => entry.region).values()].map(regionEntries => greatest(regionEntries, entry => entry.population)));
  return entries.map(entry => ({
    ...entry,
    prominence: getProminence(entry, entries[entry.cityIndex]),
    keys: listTownKeys(entry, aliasesById.get(entry.id) ?? [], largestInRegion.has(entry)),
  }));
}
