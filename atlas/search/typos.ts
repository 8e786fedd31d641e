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

/** Rules out nearly all keys by their length and letters, without decoding them. */
function listSimilarKeyIndexes({typoCandidatesByLength}: NameIndex, key: string, maxEdits: number): number[] {
  const queryMask = getLetterMask(key);
  const candidateGroups = range(key.length - maxEdits, key.length + maxEdits + 1).flatMap(length => typoCandidatesByLength.get(length) ?? []);
  const similarKeyIndexes: number[] = [];
  for (const {keyIndexes, letterMasks} of candidateGroups) {
    for (let index = 0; index < letterMasks.length; index++) {
      if (hasAtMostBits(queryMask & ~letterMasks[index], maxEdits) && hasAtMostBits(letterMasks[index] & ~queryMask, maxEdits)) {
        similarKeyIndexes.push(keyIndexes[index]);
      }
    }
  }
  return similarKeyIndexes;
}

function findMatchesAtDistance(nameIndex: NameIndex, key: string, editCount: number, minProminence = 0): Match[] {
  const {keys, entryIndexes, prominence} = nameIndex;
  return listSimilarKeyIndexes(nameIndex, key, editCount)
    .filter(keyIndex => prominence[entryIndexes[keyIndex]] >= minProminence && getEditDistance(key, readString(keys, keyIndex)).steps === editCount)
    .map(keyIndex => entryIndexes[keyIndex])
    .map(entryIndex => ({entryIndex, score: prominence[entryIndex] - editCount * PENALTY_PER_EDIT, isIndirect: true}));
}

/** Finds names one edit from `key`. A long key may be two edits from the name of a prominent town. */
export function findTypoMatches(nameIndex: NameIndex, key: string): Match[] {
  const oneEditMatches = key.length >= MIN_LENGTH_FOR_ONE_EDIT ? findMatchesAtDistance(nameIndex, key, 1) : [];
  const twoEditMatches = key.length >= MIN_LENGTH_FOR_TWO_EDITS ? findMatchesAtDistance(nameIndex, key, 2, MIN_PROMINENCE_FOR_TWO_EDITS) : [];
  return [...oneEditMatches, ...twoEditMatches];
}
