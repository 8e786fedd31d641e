import {greatest, group} from 'd3-array';

import type {SourcedEntry} from '@veduta/atlas/build/buildEntries';
import {listCountryNames} from '@veduta/atlas/build/divisions';
import {listShortFormKeys, listSpellingKeys} from '@veduta/atlas/build/spellings';
import {readTable} from '@veduta/atlas/build/tables';
import {buildStringColumn} from '@veduta/atlas/gazetteer/columns';
import {findListedCityByPlaceId} from '@veduta/atlas/listedCities';
import {getSearchKey} from '@veduta/atlas/search/foldText';
import {KEY_KINDS, type KeyKind, type NameIndex, type TypoCandidates} from '@veduta/atlas/search/nameIndex';
import {getLetterMask} from '@veduta/atlas/search/typos';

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

/** Maps each search key of an entry to the strongest kind of name that has it. */
function listEntryKeys(entry: SourcedEntry, aliases: string[], isLargestInRegion: boolean): Map<string, KeyKind> {
  const {source, region} = entry;
  const countryNames = source.featureCode === 'PPLC' ? listCountryNames(region.country) : [];
  const regionNames = isLargestInRegion && region.name ? Object.values(region.name) : [];
  const names = [...Object.values({...entry.name, ...findListedCityByPlaceId(entry.id)?.name}), source.name, ...aliases];
  const keysByKind: Record<KeyKind, string[]> = {
    name: [...new Set(names)].flatMap(listSpellingKeys),
    shortName: listShortFormKeys(entry.name.en),
    alternateName: source.alternateNames.map(getSearchKey),
    area: [...countryNames, ...regionNames].map(getSearchKey),
  };
  return new Map(KEY_KINDS.toReversed().flatMap(kind => keysByKind[kind].filter(key => key !== '').map(key => [key, kind] as const)));
}

function groupTypoCandidates(rows: {key: string; kind: KeyKind}[]): Map<number, TypoCandidates> {
  const nameIndexes = [...rows.keys()].filter(index => rows[index].kind === 'name');
  const candidatesByLength = new Map<number, TypoCandidates>();
  for (const [length, keyIndexes] of group(nameIndexes, index => rows[index].key.length)) {
    candidatesByLength.set(length, {keyIndexes: new Uint32Array(keyIndexes), letterMasks: new Uint32Array(keyIndexes.map(index => getLetterMask(rows[index].key)))});
  }
  return candidatesByLength;
}

export function buildNameIndex(entries: SourcedEntry[]): NameIndex {
  const aliasesById = new Map(readTable<'id' | 'aliases'>('placeAliases.tsv').map(row => [row.id, row.aliases.split('|')]));
  const largestInRegion = new Set([...group(entries, entry => entry.region).values()].map(regionEntries => greatest(regionEntries, entry => entry.population)));
  const rows = entries
    .filter(entry => !entry.isHidden)
    .flatMap(entry => [...listEntryKeys(entry, aliasesById.get(entry.id) ?? [], largestInRegion.has(entry))].map(([key, kind]) => ({key, kind, entryIndex: entry.index})))
    .sort((first, second) => (first.key < second.key ? -1 : 1));
  return {
    keys: buildStringColumn(rows.map(row => row.key)),
    keyKinds: new Uint8Array(rows.map(row => KEY_KINDS.indexOf(row.kind))),
    entryIndexes: new Uint32Array(rows.map(row => row.entryIndex)),
    typoCandidatesByLength: groupTypoCandidates(rows),
    prominence: new Float32Array(entries.map(entry => getProminence(entry, entries[entry.cityIndex]))),
  };
}
