import {range} from 'd3-array';
import getEditDistance from 'damerau-levenshtein';

import {readString} from '@veduta/atlas/gazetteer/columns';
import type {Match, NameIndex} from '@veduta/atlas/search/nameIndex';

const PENALTY_PER_EDIT = 0.6;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_PROMINENCE_FOR_TWO_EDITS = 5;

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

/** Rules out nearly all keys of `length` characters by their letters, without decoding them. */
function listSimilarKeyIndexes({typoCandidatesByLength}: NameIndex, key: string, length: number, maxEdits: number): number[] {
  const candidates = typoCandidatesByLength.get(length);
  if (!candidates) {
    return [];
  }
  const {keyIndexes, letterMasks} = candidates;
  const queryMask = getLetterMask(key);
  // An insertion removes no letter, and a deletion adds none.
  const maxRemovedCount = maxEdits - Math.max(length - key.length, 0);
  const maxAddedCount = maxEdits - Math.max(key.length - length, 0);
  const similarKeyIndexes: number[] = [];
  for (let index = 0; index < letterMasks.length; index++) {
    if (hasAtMostBits(queryMask & ~letterMasks[index], maxRemovedCount) && hasAtMostBits(letterMasks[index] & ~queryMask, maxAddedCount)) {
      similarKeyIndexes.push(keyIndexes[index]);
    }
  }
  return similarKeyIndexes;
}

function hasEditDistance(key: string, candidate: string, editCount: number): boolean {
  // One edit leaves the text on one side of the middle character intact, which is far cheaper to test than the distance.
  const middleIndex = Math.floor(key.length / 2);
  if (editCount === 1 && !candidate.startsWith(key.slice(0, middleIndex)) && !candidate.endsWith(key.slice(middleIndex + 1))) {
    return false;
  }
  return getEditDistance(key, candidate).steps === editCount;
}

function findMatchesAtDistance(nameIndex: NameIndex, key: string, editCount: number, minProminence = 0): Match[] {
  const {keys, entryIndexes, prominence} = nameIndex;
  return range(key.length - editCount, key.length + editCount + 1)
    .flatMap(length => listSimilarKeyIndexes(nameIndex, key, length, editCount).filter(keyIndex => prominence[entryIndexes[keyIndex]] >= minProminence))
    .filter(keyIndex => hasEditDistance(key, readString(keys, keyIndex), editCount))
    .map(keyIndex => entryIndexes[keyIndex])
    .map(entryIndex => ({entryIndex, score: prominence[entryIndex] - editCount * PENALTY_PER_EDIT, isIndirect: true}));
}

/** Finds names one edit from `key`. A long key may be two edits from the name of a prominent town. */
export function findTypoMatches(nameIndex: NameIndex, key: string): Match[] {
  const oneEditMatches = key.length >= MIN_LENGTH_FOR_ONE_EDIT ? findMatchesAtDistance(nameIndex, key, 1) : [];
  const twoEditMatches = key.length >= MIN_LENGTH_FOR_TWO_EDITS ? findMatchesAtDistance(nameIndex, key, 2, MIN_PROMINENCE_FOR_TWO_EDITS) : [];
  return [...oneEditMatches, ...twoEditMatches];
}
