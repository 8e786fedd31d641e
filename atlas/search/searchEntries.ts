import {descending, max, quickselect} from 'd3-array';

import type {Entry, Gazetteer} from '@veduta/atlas/gazetteer/gazetteer';
import {foldWords} from '@veduta/atlas/search/foldText';
import {findExactMatches, findPrefixMatches, type Match, type NameIndex} from '@veduta/atlas/search/nameIndex';
import {applyQualifier} from '@veduta/atlas/search/qualifiers';
import {findTypoMatches} from '@veduta/atlas/search/typos';
import {MAX_SEARCH_QUERY_LENGTH} from '@veduta/domain/place';

/** An entry can match by dozens of its names, so this is well above the number of results shown. */
const MAX_RANKED_MATCHES = 200;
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

function matchText(gazetteer: Gazetteer, text: string): Match[] {
  const words = foldWords(text).filter(word => !POSTAL_CODE.test(word));
  if (words.length === 0) {
    return [];
  }
  const matches = findPrefixMatches(gazetteer.nameIndex, words.join('')).concat(matchEachSplit(gazetteer, words, words.length, findExactMatches));
  const bestScore = max(matches, match => match.score) ?? 0;
  return bestScore >= CONFIDENT_SCORE ? matches : matches.concat(matchEachSplit(gazetteer, words, MAX_MISSPELLED_NAME_WORDS, findTypoMatches));
}

/** A short query has thousands of matches, too many to sort in full. */
function selectBestMatches(matches: Match[]): Match[] {
  const scores = matches.map(match => match.score);
  const minScore = quickselect(scores, MAX_RANKED_MATCHES, 0, scores.length - 1, descending).at(MAX_RANKED_MATCHES) ?? -Infinity;
  return matches.filter(match => match.score >= minScore).sort((first, second) => second.score - first.score || first.entryIndex - second.entryIndex);
}

function rankEntryIndexes(matches: Match[]): number[] {
  const bestMatches = selectBestMatches(matches);
  const relevantMatches = bestMatches.filter(match => !match.isIndirect || bestMatches[0].score - match.score <= MAX_INDIRECT_SCORE_GAP);
  return [...new Set(relevantMatches.map(match => match.entryIndex))];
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
