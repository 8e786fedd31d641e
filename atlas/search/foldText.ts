/** Latin letters that Unicode does not decompose, and variant forms in other scripts. */
const LETTER_REPLACEMENTS: Record<string, string> = {ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', æ: 'ae', œ: 'oe', ı: 'i', ħ: 'h', ə: 'a', ς: 'σ', ة: 'ه', ی: 'ي', ک: 'ك'};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'gu');

/** Latin, Hebrew and Arabic diacritics. Marks in other scripts, such as Thai vowels, are part of the spelling. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]/gu;
const APOSTROPHES = /['`‘’ʻʼʾʿ]/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Splits text into lowercase words without accents or punctuation. */
export function foldWords(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter]);
  return folded.match(WORD) ?? [];
}

/** Returns the form in which names are compared. It has no spaces, so "Hong Kong" equals "Hongkong". */
export function getSearchKey(text: string): string {
  return foldWords(text).join('');
}
