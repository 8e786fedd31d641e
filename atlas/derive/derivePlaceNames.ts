import {readFileSync} from 'node:fs';

import {index} from 'd3-array';
import {tsvParse} from 'd3-dsv';

import {cleanTownName} from '@veduta/atlas/build/displayNames';
import {readSourcePlaces} from '@veduta/atlas/build/readSourcePlaces';
import type {SourcePlace} from '@veduta/atlas/build/sourcePlace';
import {writeTable} from '@veduta/atlas/build/tables';
import {readArguments} from '@veduta/atlas/derive/commandLine';
import {isPlainName, TRANSLATED_LANGUAGES} from '@veduta/atlas/derive/translatedNames';
import type {Language} from '@veduta/domain/language';

const [namesPath] = readArguments(['translated names']);
const sourceRows = index(
  tsvParse<'geonameid' | 'language' | 'name'>(readFileSync(namesPath, 'utf8')),
  row => row.geonameid,
  row => row.language,
);

/** Returns an empty string when the language has no usable name of its own. */
function getTranslation(place: SourcePlace, language: Language): string {
  const name = sourceRows.get(place.id)?.get(language)?.name ?? '';
  return isPlainName(name) && name !== cleanTownName(place) ? name : '';
}

const rows = readSourcePlaces()
  .filter(place => sourceRows.has(place.id) && TRANSLATED_LANGUAGES.some(language => getTranslation(place, language)))
  .map(place => ({id: place.id, ...Object.fromEntries(TRANSLATED_LANGUAGES.map(language => [language, getTranslation(place, language)]))}));
writeTable('placeNames.tsv', rows);
