import {max} from 'd3-array';

import type {Gazetteer} from '@veduta/atlas/gazetteer/gazetteer';
import {foldWords} from '@veduta/atlas/search/foldText';
import {findExactMatches, findPrefixMatches, type Match, type NameIndex, selectBestMatches} from '@veduta/atlas/search/nameIndex';
import {findPostcodeMatches, isPostcodeWord} from '@veduta/atlas/search/postcodes';
import {applyQualifier, keepNearbyMatches} from '@veduta/atlas/search/qualifiers';
import {listFallbackForms, removeWeatherWords} from '@veduta/atlas/search/queryForms';
import {rankEntryIndexes} from '@veduta/atlas/search/rankMatches';
import {findTypoMatches} from '@veduta/atlas/search/typos';
import {MAX_SEARCH_QUERY_LENGTH} from '@veduta/domain/place';

/** With a match this good, the query is assumed to have no typo. */
const CONFIDENT_SCORE = 7;
/** Keeps a corrected typo below an exact name. */
const TYPO_MARGIN = 0.01;
/** Each way to split a query into name and qualifier costs a scan for typos, so only short names are tried. */
const MAX_MISSPELLED_NAME_WORDS = 4;
/** In score units: a namesake in the user's country beats one up to thirty times as prominent. */
const DOMESTIC_BONUS = 1.5;
/** Decides between the countries that share a postcode. */
const DOMESTIC_POSTCODE_BONUS = 10;
/** Their own postcodes are never all digits. */
const LETTERED_POSTCODE_COUNTRIES = ['GB', 'IE'];
const UPPERCASE_CODE_BONUS = 3;
/** The letters of a postcode or a country code are no name. */
const MIN_NAME_LENGTH = 4;

/** Tries each run of leading words as the name, and the remaining words as its qualifier. */
function matchEachSplit(gazetteer: Gazetteer, words: string[], maxNameWords: number, findMatches: (nameIndex: NameIndex, key: string) => Match[]): Match[] {
  return words.slice(0, maxNameWords).flatMap((_, index) => {
    const nameKey = words.slice(0, index + 1).join('');
    return applyQualifier(gazetteer, findMatches(gazetteer.nameIndex, nameKey), words.slice(index + 1));
  });
}

function matchAsTyped(gazetteer: Gazetteer, words: string[]): Match[] {
  if (words.length === 0) {
    return [];
  }
  return findPrefixMatches(gazetteer.nameIndex, words.join('')).concat(matchEachSplit(gazetteer, words, words.length, findExactMatches));
}

function matchAllowingTypos(gazetteer: Gazetteer, words: string[]): Match[] {
  const matches = matchAsTyped(gazetteer, words);
  if ((max(matches, match => match.score) ?? 0) >= CONFIDENT_SCORE) {
    return matches;
  }
  const maxTypoScore = (max(matches, match => (match.exactKind === 'name' ? match.score : undefined)) ?? Infinity) - TYPO_MARGIN;
  const typoMatches = matchEachSplit(gazetteer, words, MAX_MISSPELLED_NAME_WORDS, findTypoMatches);
  return matches.concat(typoMatches.map(match => ({...match, score: Math.min(match.score, maxTypoScore)})));
}

function hasExactMatch(matches: Match[]): boolean {
  return matches.some(match => match.exactKind);
}

function findNamedPlace(gazetteer: Gazetteer, words: string[]): Match | undefined {
  const [match] = selectBestMatches(matchEachSplit(gazetteer, words, words.length, findExactMatches), 1);
  return match?.exactKind === 'name' && words.join('').length >= MIN_NAME_LENGTH ? match : undefined;
}

/** Reads the last words as another place, as in "Lahaina Maui". */
function matchNearNamedPlace(gazetteer: Gazetteer, words: string[]): Match[] {
  return words.slice(1, MAX_MISSPELLED_NAME_WORDS).flatMap((_, index) => {
    const qualifier = findNamedPlace(gazetteer, words.slice(index + 1));
    return qualifier ? keepNearbyMatches(gazetteer, findExactMatches(gazetteer.nameIndex, words.slice(0, index + 1).join('')), qualifier) : [];
  });
}

/** For "name, qualifier" that match no place together. A qualifier that names a place stands in for the whole; any other is taken as misspelled. */
function matchOnePart(gazetteer: Gazetteer, text: string): Match[] {
  const [name, ...qualifierParts] = text.split(',');
  const qualifier = findNamedPlace(gazetteer, foldWords(qualifierParts.join(' ')));
  return qualifier ? [qualifier] : matchAsTyped(gazetteer, foldWords(name));
}

function matchName(gazetteer: Gazetteer, text: string, words: string[]): Match[] {
  const matches = matchAllowingTypos(gazetteer, words);
  if (hasExactMatch(matches)) {
    return matches;
  }
  const fallbackMatches = listFallbackForms(text)
    .map(form => matchEachSplit(gazetteer, form, form.length, findExactMatches))
    .find(hasExactMatch);
  const allMatches = [...matches, ...(fallbackMatches ?? matchNearNamedPlace(gazetteer, words))];
  return allMatches.length > 0 ? allMatches : matchOnePart(gazetteer, text);
}

/** Finds entries by a name or a postcode and an optional qualifier, such as "portland, me". Returns their indexes, best match first. */
export function searchEntries(gazetteer: Gazetteer, text: string, userCountry?: string): number[] {
  if (text.length > MAX_SEARCH_QUERY_LENGTH) {
    return [];
  }
  const isDomestic = (match: Match) => gazetteer.getCountry(match.entryIndex) === userCountry;
  const words = removeWeatherWords(foldWords(text));
  const nameWords = words.filter(word => !isPostcodeWord(word));
  const postcode = words.find(isPostcodeWord);
  const isPostcodeQuery = postcode !== undefined && (nameWords.length === 0 || !hasExactMatch(matchAsTyped(gazetteer, words)));
  if (isPostcodeQuery) {
    // A Spaniard's bare postcode is Spanish, whatever foreign town shares its digits.
    const isUncoveredCountry =
      nameWords.length === 0 && userCountry !== undefined && !gazetteer.postcodeIndex.countries.includes(userCountry) && !LETTERED_POSTCODE_COUNTRIES.includes(userCountry);
    const matches = isUncoveredCountry && /^\d+$/.test(postcode) ? [] : applyQualifier(gazetteer, findPostcodeMatches(gazetteer, postcode), nameWords);
    if (matches.length > 0 || !findNamedPlace(gazetteer, nameWords)) {
      return rankEntryIndexes(gazetteer, matches, match => (isDomestic(match) ? DOMESTIC_POSTCODE_BONUS : 0));
    }
  }

  const codeBonus = text === text.toUpperCase() ? UPPERCASE_CODE_BONUS : 0;
  const getBonus = (match: Match) => (isDomestic(match) && !match.isIndirect ? DOMESTIC_BONUS : 0) + (match.exactKind === 'code' ? codeBonus : 0);
  return rankEntryIndexes(gazetteer, matchName(gazetteer, text, isPostcodeQuery ? nameWords : words), getBonus);
}
