import {findLowerBound, type StringColumn} from '@veduta/atlas/gazetteer/columns';
import {foldWords} from '@veduta/atlas/search/foldText';
import type {Match, NameIndex} from '@veduta/atlas/search/nameIndex';

/** Sorted by code. A code has one row per town and country. */
export interface PostcodeIndex {
  codes: StringColumn;
  entryIndexes: Uint32Array;
  countries: string[];
}

/** The index has only the first half of a Canadian postcode. */
const CANADIAN_POSTCODE = /^([a-z]\d[a-z])\d[a-z]\d$/;

export function isPostcodeWord(word: string): boolean {
  return /\d/.test(word);
}

export function hasPostcode(text: string): boolean {
  return foldWords(text).some(isPostcodeWord);
}

export function findPostcodeMatches({nameIndex, postcodeIndex: {codes, entryIndexes}}: {nameIndex: NameIndex; postcodeIndex: PostcodeIndex}, word: string): Match[] {
  const code = word.replace(CANADIAN_POSTCODE, '$1');
  const matchingIndexes = entryIndexes.subarray(findLowerBound(codes, code), findLowerBound(codes, `${code}\0`));
  return [...matchingIndexes].map(entryIndex => ({entryIndex, score: nameIndex.prominence[entryIndex], isIndirect: false}));
}
