import {max, quickselect} from 'd3-array';

import type {Entry, Gazetteer} from '@veduta/atlas/gazetteer/gazetteer';
import {foldWords} from '@veduta/atlas/search/foldText';
import {findExactMatches, findPrefixMatches, findTypoMatches, type Match, type NameIndex} from '@veduta/atlas/search/nameIndex';
import {applyQualifier} from '@veduta/atlas/search/qualifiers';
import {MAX_SEARCH_QUERY_LENGTH} from '@veduta/domain/place';

/** An entry can match by dozens of its names, so this is well above the number of results shown. */
const MAX_RANKED_MATCHES = 200;
/** With a match this good, the query is assumed to have no typo. */
const CONFIDENT_SCORE = 7;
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

function matchText(gazetteer: Gazetteer, text: string): Match[] {
  const words = foldWords(text).filter(word => !POSTAL_CODE.test(word));
  if (words.length === 0) {
    return [];
  }
  const matches = findPrefixMatches(gazetteer.nameIndex, words.join('')).concat(matchEachSplit(gazetteer, words, words.length, findExactMatches));
  const bestScore = max(matches, match => match.score) ?? 0;
  return bestScore >= CONFIDENT_SCORE ? matches : matches.concat(matchEachSplit(gazetteer, words, MAX_MISSPELLED_NAME_WORDS, findTypoMatches));
}

function compareMatches(first: Match, second: Match): number {
  return second.score - first.score || first.entryIndex - second.entryIndex;
}

function rankEntryIndexes(matches: Match[]): number[] {
  // A one-letter query has tens of thousands of matches, too many to sort in full.
  quickselect(matches, MAX_RANKED_MATCHES, 0, matches.length - 1, compareMatches);
  const bestMatches = matches.slice(0, MAX_RANKED_MATCHES).sort(compareMatches);
  return [...new Set(bestMatches.map(match => match.entryIndex))];
}

/** Finds entries by a name and an optional qualifier, such as "portland, me". The best match comes first. */
export function searchEntries(gazetteer: Gazetteer, text: string): Entry[] {
  if (text.length > MAX_SEARCH_QUERY_LENGTH) {
    return [];
  }
  let matches = matchText(gazetteer, text);
  if (matches.length === 0 && text.includes(',')) {
    // The qualifier is misspelled or unknown. Each result shows its region, so the user can still choose.
    matches = matchText(gazetteer, text.slice(0, text.indexOf(',')));
  }
  return rankEntryIndexes(matches).map(index => gazetteer.getEntry(index));
}
