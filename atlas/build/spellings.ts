import {foldWords} from '@veduta/atlas/search/foldText';

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['ciudad', 'cd'],
]);
const GERMAN_TRANSCRIPTIONS: Record<string, string> = {ä: 'ae', ö: 'oe', ü: 'ue'};
const ARTICLES = new Set(['the', 'al', 'el', 'la', 'las', 'le', 'les', 'los']);
/** Words that begin the part of a name that people leave out, as in "Newcastle upon Tyne". */
const PREPOSITIONS = new Set(['am', 'an', 'bei', 'da', 'de', 'del', 'di', 'do', 'en', 'im', 'in', 'nad', 'ob', 'on', 'sur', 'upon']);

/** Lists the search keys of the ways to type a name in full: "St. Louis" and "Saint Louis", "München" and "Muenchen". */
export function listSpellingKeys(name: string): string[] {
  const words = foldWords(name);
  const abbreviated = words.map(word => ABBREVIATIONS.get(word) ?? word);
  const expansions = [...ABBREVIATIONS].filter(([, short]) => words.includes(short)).map(([long, short]) => words.map(word => (word === short ? long : word)));
  const transcribed = foldWords(name.toLowerCase().replace(/[äöü]/g, letter => GERMAN_TRANSCRIPTIONS[letter]));
  return [words, abbreviated, ...expansions, transcribed].map(spelling => spelling.join(''));
}

/** Lists the search keys of a name without its leading article or its trailing qualification. */
export function listShortFormKeys(name: string): string[] {
  const words = foldWords(name.replace(/ \(.*\)$/, ''));
  const prepositionIndex = words.findIndex((word, index) => index > 0 && PREPOSITIONS.has(word));
  const withoutQualification = prepositionIndex === -1 ? words : words.slice(0, prepositionIndex);
  const withoutArticle = ARTICLES.has(words[0]) ? words.slice(1) : words;
  return [withoutQualification.join(''), withoutArticle.join('')];
}
