import {addDestinations} from '@veduta/atlas/build/addDestinations';
import {buildEntries} from '@veduta/atlas/build/buildEntries';
import {buildNameIndex} from '@veduta/atlas/build/buildNameIndex';
import {makeTownsSearchable} from '@veduta/atlas/build/makeTownsSearchable';
import {buildPostcodeIndex} from '@veduta/atlas/build/postcodes';
import {readSourcePlaces} from '@veduta/atlas/build/readSourcePlaces';
import {formatTerrain, readCoastSegments, readLandMask} from '@veduta/atlas/build/terrain';
import {buildCoastlineData} from '@veduta/atlas/gazetteer/coastline';
import {buildDictionaryColumn, buildStringColumn} from '@veduta/atlas/gazetteer/columns';
import type {EntryColumns, GazetteerData} from '@veduta/atlas/gazetteer/format';
import type {Entry} from '@veduta/atlas/gazetteer/gazetteer';
import {buildSpatialIndex} from '@veduta/atlas/geo';

function buildEntryColumns(entries: Entry[]): EntryColumns {
  const getColumn = <Field extends keyof Entry>(field: Field): Entry[Field][] => entries.map(entry => entry[field]);
  return {
    id: buildStringColumn(getColumn('id')),
    name: buildStringColumn(getColumn('name').map(name => name.en)),
    kind: buildDictionaryColumn(getColumn('kind')),
    lat: new Float64Array(getColumn('lat')),
    lon: new Float64Array(getColumn('lon')),
    region: buildDictionaryColumn(getColumn('region'), region => `${region.country}.${region.code}`),
    county: buildDictionaryColumn(getColumn('county')),
    timezone: buildDictionaryColumn(getColumn('timezone')),
    climate: buildDictionaryColumn(getColumn('climate')),
    terrain: buildDictionaryColumn(getColumn('terrain'), formatTerrain),
    population: new Uint32Array(getColumn('population')),
    elevation: new Int16Array(getColumn('elevation')),
    radiusKm: new Float32Array(getColumn('radiusKm')),
    cityIndex: new Uint32Array(getColumn('cityIndex')),
    isHidden: new Uint8Array(getColumn('isHidden').map(Number)),
    hasLargerNamesake: new Uint8Array(getColumn('hasLargerNamesake').map(Number)),
  };
}

export function buildGazetteer(): GazetteerData {
  const entries = addDestinations(makeTownsSearchable(buildEntries(readSourcePlaces())));
  const coastSegments = readCoastSegments();
  const translatedEntries = entries.filter(entry => Object.keys(entry.name).length > 1);
  return {
    entries: buildEntryColumns(entries),
    translations: new Map(translatedEntries.map(entry => [entry.index, entry.name])),
    spatialIndex: buildSpatialIndex(entries).data,
    nameIndex: buildNameIndex(entries),
    postcodeIndex: buildPostcodeIndex(entries),
    landMask: readLandMask(coastSegments.flat()),
    coastline: buildCoastlineData(coastSegments),
  };
}
