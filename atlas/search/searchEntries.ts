import {max} from 'd3-array';

import type {Gazetteer} from '@veduta/atlas/gazetteer/gazetteer';
import {foldWords} from '@veduta/atlas/search/foldText';
import {findExactMatches, findPrefixMatches, type Match, type NameIndex, selectBestMatches} from '@veduta/atlas/search/nameIndex';
import {applyQualifier} from '@veduta/atlas/search/qualifiers';
import {findTypoMatches} from '@veduta/atlas/search/typos';
import {MAX_SEARCH_QUERY_LENGTH} from '@veduta/domain/place';

/** With a match this good, the query is assumed to have no typo. */
const CONFIDENT_SCORE = 7;
/** Keeps a village that was once named New York out of the results for "new york". */
const MAX_INDIRECT_SCORE_GAP = 3;
/** Each way to split a query into name and qualifier costs a scan for typos, so only short names are tried. */
const MAX_MISSPELLED_NAME_WORDS = 4;
const POSTAL_CODE = /^\d{4,}$/;

/** Tries each run of leading words as the name, and the remaining words as its qualifier. */
function matchEachSplit(gazetteer: Gazetteer, words: string[], maxNameWords: number, findMatches: (nameIndex: NameIndex, key: string) => Match[]): Match[] {
  return words.slice(0, maxNameWords).flatMap((_, index) => {
    const nameKey = words.slice(0, index + 1).join('');
    return applyQualifier(gazetteer, findMatches(gazetteer.nameIndex, nameKey), words.slice(index + 1));
  });
}

function listQueryWords(text: string): string[] {
  return foldWords(text).filter(word => !POSTAL_CODE.test(word));
}

function matchAsTyped(gazetteer: Gazetteer, words: string[]): Match[] {
  if (words.length === 0) {
    return [];
  }
  return findPrefixMatches(gazetteer.nameIndex, words.join('')).concat(matchEachSplit(gazetteer, words, words.length, findExactMatches));
}

function matchAllowingTypos(gazetteer: Gazetteer, words: string[]): Match[] {
  const matches = matchAsTyped(gazetteer, words);
  const bestScore = max(matches, match => match.score) ?? 0;
  return bestScore >= CONFIDENT_SCORE ? matches : matches.concat(matchEachSplit(gazetteer, words, MAX_MISSPELLED_NAME_WORDS, findTypoMatches));
}

function rankEntryIndexes(matches: Match[]): number[] {
  const bestMatches = selectBestMatches(matches);
  const relevantMatches = bestMatches.filter(match => !match.isIndirect || bestMatches[0].score - match.score <= MAX_INDIRECT_SCORE_GAP);
  return [...new Set(relevantMatches.map(match => match.entryIndex))];
}

/** Finds entries by a name and an optional qualifier, such as "portland, me". Returns their indexes, best match first. */
export function searchEntries(gazetteer: Gazetteer, text: string): number[] {
  if (text.length > MAX_SEARCH_QUERY_LENGTH) {
    return [];
  }
  let matches = matchAllowingTypos(gazetteer, listQueryWords(text));
  if (matches.length === 0 && text.includes(',')) {
    // The qualifier may be misspelled, so it is dropped. The name must then match as typed, or the result would fit neither part.
    matches = matchAsTyped(gazetteer, listQueryWords(text.slice(0, text.indexOf(','))));
  }
  return rankEntryIndexes(matches);
}
