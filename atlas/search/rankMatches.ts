import {Gazetteer} from '@veduta/atlas/gazetteer/gazetteer';
import {type Match, selectBestMatches} from '@veduta/atlas/search/nameIndex';

/** Keeps a village that was once named New York out of the results for "new york". */
const MAX_INDIRECT_SCORE_GAP = 3;
/** A place this prominent wins over any place that has its name only as an alias or a code. */
const MIN_PROMINENCE_OVER_ALIASES = 5;
const DEMOTION_MARGIN = 0.01;

/** Ranks aliases, codes and corrected typos below a prominent place whose own name equals the text. */
function preferExactName({nameIndex}: Gazetteer, matches: Match[]): Match[] {
  const exactMatch = matches.find(match => match.exactKind === 'name' && nameIndex.prominence[match.entryIndex] >= MIN_PROMINENCE_OVER_ALIASES);
  const maxScore = exactMatch ? exactMatch.score - DEMOTION_MARGIN : Infinity;
  return matches.map(match => (match.isIndirect || match.exactKind === 'code' ? {...match, score: Math.min(match.score, maxScore)} : match));
}

/** Returns the entry indexes of `matches`, best first, after adding `getBonus` to each score. */
export function rankEntryIndexes(gazetteer: Gazetteer, matches: Match[], getBonus: (match: Match) => number): number[] {
  const adjustedMatches = selectBestMatches(matches.map(match => ({...match, score: match.score + getBonus(match)})));
  const bestMatches = selectBestMatches(preferExactName(gazetteer, adjustedMatches));
  const relevantMatches = bestMatches.filter(match => !match.isIndirect || bestMatches[0].score - match.score <= MAX_INDIRECT_SCORE_GAP);
  return [...new Set(relevantMatches.map(match => match.entryIndex))];
}
