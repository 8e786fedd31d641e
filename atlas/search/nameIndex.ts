import getEditDistance from 'damerau-levenshtein';

import {findLowerBound, readString, type StringColumn} from '@veduta/atlas/gazetteer/columns';

/** An `area` key is the name of a country or region, which leads to its main city. */
export const KEY_KINDS = ['name', 'alternateName', 'area'] as const;
export type KeyKind = (typeof KEY_KINDS)[number];

/** The search keys of all entries, sorted. */
export interface NameIndex {
  keys: StringColumn;
  /** For each key, an index into `KEY_KINDS`. */
  keyKinds: Uint8Array;
  /** For each key, the index of its entry. */
  entryIndexes: Uint32Array;
  /** For each key, the mask of its letters. It is 0 for a key that is not matched with typos. */
  letterMasks: Uint32Array;
  /** For each entry, how likely it is to be searched for. One unit is a tenfold population. */
  prominence: Float32Array;
}

export interface Match {
  entryIndex: number;
  /** The entry's prominence, adjusted for how well the text matches. */
  score: number;
}

const EXACT_BONUS: Record<KeyKind, number> = {name: 3, alternateName: 1.9, area: 1};
const PREFIX_BONUS: Record<KeyKind, number> = {name: 1.3, alternateName: -1, area: -2.5};
const PENALTY_PER_EDIT = 0.6;

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_PROMINENCE_FOR_TWO_EDITS = 5;

/** Sort below and above every character of a key. */
const MIN_CHARACTER = '\u0000';
const MAX_CHARACTER = '\uffff';

function listMatchesInRange(nameIndex: NameIndex, firstKey: string, endKey: string, bonuses: Record<KeyKind, number>): Match[] {
  const {keys, keyKinds, entryIndexes, prominence} = nameIndex;
  const matches: Match[] = [];
  const endIndex = findLowerBound(keys, endKey);
  for (let keyIndex = findLowerBound(keys, firstKey); keyIndex < endIndex; keyIndex++) {
    const entryIndex = entryIndexes[keyIndex];
    matches.push({entryIndex, score: prominence[entryIndex] + bonuses[KEY_KINDS[keyKinds[keyIndex]]]});
  }
  return matches;
}

export function findExactMatches(nameIndex: NameIndex, key: string): Match[] {
  return listMatchesInRange(nameIndex, key, key + MIN_CHARACTER, EXACT_BONUS);
}

export function findPrefixMatches(nameIndex: NameIndex, key: string): Match[] {
  return listMatchesInRange(nameIndex, key + MIN_CHARACTER, key + MAX_CHARACTER, PREFIX_BONUS);
}

/** Sets one of 32 bits for each character. An edit sets at most one bit and clears at most one. */
export function getLetterMask(key: string): number {
  let mask = 0;
  for (let index = 0; index < key.length; index++) {
    mask |= 1 << (key.charCodeAt(index) % 32);
  }
  return mask;
}

function hasAtMostBits(mask: number, maxCount: number): boolean {
  let remainingBits = mask;
  for (let count = 0; count < maxCount; count++) {
    // Clears the lowest set bit.
    remainingBits &= remainingBits - 1;
  }
  return remainingBits === 0;
}

/** Rules out nearly all keys without decoding them. */
function listKeysWithSimilarLetters(letterMasks: Uint32Array, key: string, maxEdits: number): number[] {
  const queryMask = getLetterMask(key);
  const keyIndexes: number[] = [];
  for (let keyIndex = 0; keyIndex < letterMasks.length; keyIndex++) {
    const mask = letterMasks[keyIndex];
    if (hasAtMostBits(queryMask & ~mask, maxEdits) && hasAtMostBits(mask & ~queryMask, maxEdits) && mask !== 0) {
      keyIndexes.push(keyIndex);
    }
  }
  return keyIndexes;
}

/** Finds names within one edit of `key`. A long key may be two edits from the name of a prominent town. */
export function findTypoMatches({keys, entryIndexes, letterMasks, prominence}: NameIndex, key: string): Match[] {
  if (key.length < MIN_LENGTH_FOR_ONE_EDIT) {
    return [];
  }
  const maxEdits = key.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return listKeysWithSimilarLetters(letterMasks, key, maxEdits).flatMap(keyIndex => {
    const entryIndex = entryIndexes[keyIndex];
    const allowedEdits = prominence[entryIndex] >= MIN_PROMINENCE_FOR_TWO_EDITS ? maxEdits : 1;
    const candidate = readString(keys, keyIndex);
    if (Math.abs(candidate.length - key.length) > allowedEdits) {
      return [];
    }
    const editCount = getEditDistance(key, candidate).steps;
    return editCount <= allowedEdits ? [{entryIndex, score: prominence[entryIndex] - editCount * PENALTY_PER_EDIT}] : [];
  });
}
