import {readTable} from '@veduta/atlas/build/tables';
import type {LocalizedName} from '@veduta/atlas/listedCity';
import {type Language, LANGUAGES} from '@veduta/domain/language';

/** Reads tables with an `id` column and a column per language. A name in a later table replaces an earlier one. */
export function readTranslations(fileNames: string[]): Map<string, Partial<LocalizedName>> {
  const namesById = new Map<string, Partial<LocalizedName>>();
  for (const row of fileNames.flatMap(fileName => readTable<'id' | Language>(fileName))) {
    const names = Object.fromEntries(LANGUAGES.filter(language => row[language]).map(language => [language, row[language]]));
    namesById.set(row.id, {...namesById.get(row.id), ...names});
  }
  return namesById;
}
