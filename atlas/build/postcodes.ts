import {group} from 'd3-array';

import {readTable} from '@veduta/atlas/build/tables';
import {buildStringColumn} from '@veduta/atlas/gazetteer/columns';
import type {Entry} from '@veduta/atlas/gazetteer/gazetteer';
import {getSearchKey} from '@veduta/atlas/search/foldText';
import type {PostcodeIndex} from '@veduta/atlas/search/postcodes';
import type {Coordinates} from '@veduta/domain/place';

/** A few border postcodes resolve to a foreign town. */
const MIN_COUNTRY_ROW_COUNT = 100;

export interface Postcode {
  code: string;
  placeId: string;
  /** Null where the source has no positions. */
  center: Coordinates | null;
}

export function readPostcodes(): Postcode[] {
  return readTable<'code' | 'placeId' | 'lat' | 'lon'>('postcodes.tsv.gz').map(({code, placeId, lat, lon}) => ({
    code,
    placeId,
    center: lat ? {lat: Number(lat), lon: Number(lon)} : null,
  }));
}

export function buildPostcodeIndex(entries: Entry[]): PostcodeIndex {
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));
  const rows = readPostcodes()
    .flatMap(({code, placeId}) => {
      const entry = entriesById.get(placeId);
      return entry ? {key: getSearchKey(code), entryIndex: entry.isHidden ? entry.cityIndex : entry.index} : [];
    })
    .sort((first, second) => (first.key < second.key ? -1 : 1));
  const rowsByCountry = group(rows, row => entries[row.entryIndex].region.country);
  const countries = [...rowsByCountry].flatMap(([country, countryRows]) => (countryRows.length >= MIN_COUNTRY_ROW_COUNT ? country : []));
  return {codes: buildStringColumn(rows.map(row => row.key)), entryIndexes: new Uint32Array(rows.map(row => row.entryIndex)), countries};
}
