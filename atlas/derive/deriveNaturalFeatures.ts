import {join} from 'node:path';

import {greatest, mean} from 'd3-array';
import {read} from 'shapefile';

import {readSourcePlaces} from '@veduta/atlas/build/readSourcePlaces';
import {writeTable} from '@veduta/atlas/build/tables';
import {readArguments} from '@veduta/atlas/derive/commandLine';
import {type Attributes, type Feature, getAttribute, listLines} from '@veduta/atlas/derive/shapes';
import {isPlainName, TRANSLATED_LANGUAGES} from '@veduta/atlas/derive/translatedNames';
import {createNearbySearch} from '@veduta/atlas/geo';
import type {DestinationKind} from '@veduta/domain/place';

const SHAPEFILES = ['ne_10m_geography_regions_polys.shp', 'ne_10m_geography_regions_points.shp', 'ne_10m_lakes.shp'];
const MAX_TOWN_DISTANCE_KM = 150;

const FEATURE_CLASSES: Partial<Record<string, {kind: DestinationKind; terrain: string; prominence: number}>> = {
  island: {kind: 'island', terrain: 'coast hills', prominence: 4.9},
  'island group': {kind: 'island', terrain: 'coast hills', prominence: 4.9},
  'range/mtn': {kind: 'park', terrain: 'mountains', prominence: 4.5},
  desert: {kind: 'park', terrain: 'flat', prominence: 4.5},
  lake: {kind: 'park', terrain: 'lake hills', prominence: 4},
};

const [directory] = readArguments(['directory of physical shapefiles']);
const listNearby = createNearbySearch(readSourcePlaces());

function buildRow({geometry, properties}: Feature): object[] {
  const attributes = properties as Attributes;
  const className = getAttribute(attributes, 'featurecla').toLowerCase();
  // A lake's translated names lack the word for "lake".
  const isLake = className === 'lake';
  const en = getAttribute(attributes, isLake ? 'name' : 'name_en');
  const outline = greatest(listLines(geometry), line => line.length) ?? [];
  const [lon, lat] = [0, 1].map(axis => Number(mean(outline, point => point[axis])?.toFixed(2)));
  const featureClass = FEATURE_CLASSES[className];
  const [town] = featureClass && isPlainName(en) ? listNearby({lat, lon}, {maxCount: 1, maxDistanceKm: MAX_TOWN_DISTANCE_KM}) : [];
  if (!town) {
    return [];
  }
  const translations = TRANSLATED_LANGUAGES.map(language => {
    const name = getAttribute(attributes, `name_${language}`);
    return [language, !isLake && isPlainName(name) && name !== en && name !== name.toUpperCase() ? name : ''] as const;
  });
  return [{id: `n-${getAttribute(attributes, 'ne_id')}`, ...featureClass, country: town.country, lat, lon, en, ...Object.fromEntries(translations), aliases: ''}];
}

const collections = await Promise.all(SHAPEFILES.map(fileName => read(join(directory, fileName), undefined, {encoding: 'utf-8'})));
writeTable('naturalFeatures.tsv', collections.flatMap(({features}) => features).flatMap(buildRow));
