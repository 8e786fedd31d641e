import anyAscii from 'any-ascii';

import type {SourcePlace} from '@veduta/atlas/build/sourcePlace';
import {getSearchKey} from '@veduta/atlas/search/foldText';

/** GeoNames romanizes these countries' names with scholarly diacritics ("Thāne") that everyday spelling omits. */
const ROMANIZED_COUNTRIES = new Set('AE AF BD BH CY EG ER ET GR IL IN IQ IR JO JP KP KR KW LY NP OM PK PS QA SA SD SY YE'.split(' '));
const ADMINISTRATIVE_SUFFIX = /-(si|shi|ku|gu)$/;

/** As in "Zürich (Kreis 11) / Oerlikon" and "Paris 18 Buttes-Montmartre". */
const CITY_PREFIX = /^.* \/ |^\S+ \d\d (?=\p{Lu})/u;
const MAX_DISTRICT_NAME_LENGTH = 28;
const ADMINISTRATIVE_LABEL_PATTERNS = [
  /[\d/(),]/,
  /\b[IVX]+\b/,
  /\b(arrondissement|bezirk|campus|census|city of|estate|fraccionamiento|industrial|kreis|sector|stadtbezirk|subdistrict|township|unidad|zone?)\b/i,
];

const NON_LATIN_LETTERS = /(?:(?![\p{Script=Latin}\p{Lm}])\p{L})+/gu;
const NON_LATIN_SECOND_NAME = /(?<=\p{Script=Latin}) [^\p{Script=Latin}\d]*\p{Lo}[^\p{Script=Latin}]*$/u;
const STRAY_ARABIC_MARKS = /[\u064b-\u065f]/g;

/** Removes what is no part of a name, such as an appended address or the "?" of a lost quote or dash, and romanizes the rest. */
export function repairName(name: string): string {
  const [firstPart] = name.split(',');
  return firstPart
    .replace(STRAY_ARABIC_MARKS, '')
    .replace(NON_LATIN_SECOND_NAME, '')
    .replace(NON_LATIN_LETTERS, letters => anyAscii(letters))
    .replace(/\s*\?\s*/g, ' ')
    .trim()
    .replace(/^[a-z](?=[a-z]{3})/, letter => letter.toUpperCase());
}

export function simplifyRomanization(name: string, country: string): string {
  if (!ROMANIZED_COUNTRIES.has(country)) {
    return name;
  }
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|^[‘’]|[‘’]$/g, '')
    .replace(ADMINISTRATIVE_SUFFIX, '')
    .normalize('NFC');
}

/** Removes second names, as in "Dolores (La Borrega)". In Germany a parenthesis is part of the name, as in "Halle (Saale)". */
export function cleanTownName({name, country}: SourcePlace): string {
  const [firstName] = simplifyRomanization(repairName(name), country).split(' / ');
  return country === 'DE' ? firstName : firstName.replace(/ [([].*$/, '');
}

/** Returns the name that residents use for a district, or null when the source has only an administrative label. */
export function cleanDistrictName({name, country}: SourcePlace, city: SourcePlace): string | null {
  const shortName = simplifyRomanization(name, country).replace(CITY_PREFIX, '');
  const isAdministrative = shortName.length > MAX_DISTRICT_NAME_LENGTH || ADMINISTRATIVE_LABEL_PATTERNS.some(pattern => pattern.test(shortName));
  return isAdministrative || getSearchKey(shortName) === getSearchKey(city.name) ? null : repairName(shortName);
}
