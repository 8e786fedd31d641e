import {read} from 'shapefile';

import {readDivisionNames} from '@veduta/atlas/build/divisions';
import {writeTable} from '@veduta/atlas/build/tables';
import {readArguments} from '@veduta/atlas/derive/commandLine';
import {type Attributes, getAttribute} from '@veduta/atlas/derive/shapes';
import {isPlainName, removeAdministrativePrefix, TRANSLATED_LANGUAGES} from '@veduta/atlas/derive/translatedNames';
import {getSearchKey} from '@veduta/atlas/search/foldText';

const [shapefilePath] = readArguments(['states and provinces shapefile']);
const {features} = await read(shapefilePath, undefined, {encoding: 'utf-8'});
const englishNames = readDivisionNames(1);

/** GeoNames reuses codes when regions are reorganized, so the English names must agree too. */
function isCurrentRegion(attributes: Attributes): boolean {
  const englishName = englishNames.get(getAttribute(attributes, 'gn_a1_code'));
  return englishName !== undefined && getSearchKey(englishName) === getSearchKey(getAttribute(attributes, 'name_en'));
}

function buildRow(attributes: Attributes): Record<string, string> {
  const id = getAttribute(attributes, 'gn_a1_code');
  const translations = TRANSLATED_LANGUAGES.map(language => {
    const name = removeAdministrativePrefix(getAttribute(attributes, `name_${language}`));
    return [language, isPlainName(name) && name !== englishNames.get(id) ? name : ''] as const;
  });
  const abbreviation = /-([A-Z]{2,3})$/.exec(getAttribute(attributes, 'iso_3166_2'))?.[1] ?? '';
  return {id, abbreviation, ...Object.fromEntries(translations)};
}

const rows = features
  .map(feature => feature.properties as Attributes)
  .filter(isCurrentRegion)
  .map(buildRow)
  .sort((first, second) => first.id.localeCompare(second.id, 'en'));
writeTable('regionNames.tsv', rows);
