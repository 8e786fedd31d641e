import {foldWords} from '@veduta/atlas/search/foldText';
import {LANGUAGES} from '@veduta/domain/language';

/** English comes from the GeoNames main names, since the translation sources have outdated ones, such as "Amoy" for Xiamen. */
export const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');

const ADMINISTRATIVE_TERMS = [
  'autonom\\w*|bezirk|cantone?|cantao|comte|condado|contea|county|departamento|departement|dipartimento|distretto|district|distrikt|distrito|divis\\w+|estado|etat',
  'gemeinde|gobernacion|gouvernement|gouvernorat|governatorato|kanton|komitat|kreis|munici\\w+|oblast|prafektur|prefe\\w+|provin\\w+|regi\\w+|voivod\\w+|woiwodschaft',
  'gespanschaft|lan|opstina|parroquia|rajon|wilaya',
].join('|');
const ADMINISTRATIVE_TERM = new RegExp(`^(${ADMINISTRATIVE_TERMS})$`);

/** Rejects the labels of administrative units, such as "Prefettura di Baoding", and uncapitalized ones. */
export function isPlainName(name: string): boolean {
  const words = foldWords(name);
  return /^\p{Lu}/u.test(name) && !/[(/,]/.test(name) && (words.length === 1 || !words.some(word => ADMINISTRATIVE_TERM.test(word)));
}

/** Turns "État de New York" and "Präfektur Kyōto" into the name alone. */
export function removeAdministrativePrefix(name: string): string {
  return ADMINISTRATIVE_TERM.test(foldWords(name)[0] ?? '') ? name.replace(/^\S+ (de |di |do |da |du |del |d['’])?/, '') : name;
}
