import {type Entry, type Gazetteer, isDistrict} from '@veduta/atlas/gazetteer/gazetteer';
import {getDistanceKm} from '@veduta/atlas/geo';
import {getSearchKey} from '@veduta/atlas/search/foldText';
import type {Match} from '@veduta/atlas/search/nameIndex';

/** Ranks "la paz" as a whole name above "la" in an area named "paz". */
const COMPLETE_QUALIFIER_PENALTY = 0.5;
/** Ranks "portland, me" in Maine above a Portland in Mexico. */
const PARTIAL_QUALIFIER_PENALTY = 3;

/** Covers a large city's suburbs, or an island. */
const MAX_QUALIFIER_DISTANCE_KM = 70;

function listAreaKeys(gazetteer: Gazetteer, entry: Entry): string[] {
  const cityNames = isDistrict(entry) ? Object.values(gazetteer.getCity(entry).name) : [];
  return [...entry.region.searchKeys, ...[entry.county, ...cityNames].map(getSearchKey)];
}

/** Tests whether `words` are one or more area names in a row, as in "new york usa". `matchesLastArea` compares the last of them. */
function isAreaSequence(words: string[], areaKeys: string[], matchesLastArea: (areaKey: string, text: string) => boolean): boolean {
  const text = words.join('');
  if (areaKeys.some(areaKey => matchesLastArea(areaKey, text))) {
    return true;
  }
  return words.some((_, index) => index > 0 && areaKeys.includes(words.slice(0, index).join('')) && isAreaSequence(words.slice(index), areaKeys, matchesLastArea));
}

/** Keeps the matches that lie in the city, county, region or country that `words` name. The last word may be incomplete. */
export function applyQualifier(gazetteer: Gazetteer, matches: Match[], words: string[]): Match[] {
  if (words.length === 0) {
    return matches;
  }
  return matches.flatMap(match => {
    const areaKeys = listAreaKeys(gazetteer, gazetteer.getEntry(match.entryIndex));
    if (!isAreaSequence(words, areaKeys, (areaKey, text) => areaKey.startsWith(text))) {
      return [];
    }
    const isComplete = isAreaSequence(words, areaKeys, (areaKey, text) => areaKey === text);
    return [{...match, score: match.score - (isComplete ? COMPLETE_QUALIFIER_PENALTY : PARTIAL_QUALIFIER_PENALTY)}];
  });
}

/** Keeps the matches that lie near the place of `qualifier`. */
export function keepNearbyMatches(gazetteer: Gazetteer, matches: Match[], qualifier: Match): Match[] {
  const center = gazetteer.getEntry(qualifier.entryIndex);
  return matches.filter(match => getDistanceKm(center, gazetteer.getEntry(match.entryIndex)) <= MAX_QUALIFIER_DISTANCE_KM);
}
