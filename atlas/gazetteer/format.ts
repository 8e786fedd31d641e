import {join} from 'node:path';

import type {CoastlineData} from '@veduta/atlas/gazetteer/coastline';
import type {DictionaryColumn, StringColumn} from '@veduta/atlas/gazetteer/columns';
import type {LocalizedName} from '@veduta/atlas/listedCity';
import type {NameIndex} from '@veduta/atlas/search/nameIndex';
import type {PostcodeIndex} from '@veduta/atlas/search/postcodes';
import type {Terrain} from '@veduta/domain/brief';
import type {DestinationKind} from '@veduta/domain/place';

/** Where `npm ci` writes the gazetteer file in a checkout. */
export const GAZETTEER_PATH = join(import.meta.dirname, '../dist/gazetteer.bin');

/** A country's first-level division: a state, province or prefecture. */
export interface Region {
  country: string;
  /** The GeoNames admin1 code. Empty when unknown. */
  code: string;
  name: LocalizedName | null;
  /** The search keys of the names and abbreviations of the region and its country. */
  searchKeys: string[];
}

/** One value per entry in each column. `Entry` describes the fields. */
export interface EntryColumns {
  id: StringColumn;
  name: StringColumn;
  kind: DictionaryColumn<DestinationKind | undefined>;
  lat: Float64Array;
  lon: Float64Array;
  region: DictionaryColumn<Region>;
  county: DictionaryColumn<string>;
  timezone: DictionaryColumn<string>;
  climate: DictionaryColumn<string>;
  terrain: DictionaryColumn<Terrain>;
  population: Uint32Array;
  elevation: Int16Array;
  radiusKm: Float32Array;
  cityIndex: Uint32Array;
  isHidden: Uint8Array;
  hasLargerNamesake: Uint8Array;
}

/** The content of the gazetteer file, in V8's serialization format. Entries are sorted by id. */
export interface GazetteerData {
  entries: EntryColumns;
  /** Names in other languages, by entry index. */
  translations: Map<number, Partial<LocalizedName>>;
  /** The buffer of a KDBush index of the entries. */
  spatialIndex: ArrayBufferLike;
  nameIndex: NameIndex;
  postcodeIndex: PostcodeIndex;
  landMask: Uint8Array;
  coastline: CoastlineData;
}
