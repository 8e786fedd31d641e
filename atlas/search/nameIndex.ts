import {findLowerBound, type StringColumn} from '@veduta/atlas/gazetteer/columns';

/** An `area` key is the name of a country or region, which leads to its main city. */
export const KEY_KINDS = ['name', 'shortName', 'alternateName', 'area'] as const;
export type KeyKind = (typeof KEY_KINDS)[number];

export interface TypoCandidates {
  keyIndexes: Uint32Array;
  letterMasks: Uint32Array;
}

/** The search keys of all entries, sorted. */
export interface NameIndex {
  keys: StringColumn;
  /** For each key, an index into `KEY_KINDS`. */
  keyKinds: Uint8Array;
  /** For each key, the index of its entry. */
  entryIndexes: Uint32Array;
  /** The keys of main names, which are also matched with typos. */
  typoCandidatesByLength: Map<number, TypoCandidates>;
  /** For each entry, how likely it is to be searched for. One unit is a tenfold population. */
  prominence: Float32Array;
}

export interface Match {
  entryIndex: number;
  /** The entry's prominence, adjusted for how well the text matches. */
  score: number;
  /** The text is not in the name that the result shows: it matched with a typo, or by another name. */
  isIndirect: boolean;
}

const EXACT_BONUS: Record<KeyKind, number> = {name: 3, shortName: 2.5, alternateName: 1.9, area: 1};
const PREFIX_BONUS: Record<KeyKind, number> = {name: 1.3, shortName: 0, alternateName: -1, area: -2.5};
/** One letter starts tens of thousands of names, of which only the best known can rank. */
const MIN_PROMINENCE_FOR_ONE_LETTER = 6;

/** Sort below and above every character of a key. */
const MIN_CHARACTER = '\u0000';
const MAX_CHARACTER = '\uffff';

function listMatchesInRange(nameIndex: NameIndex, firstKey: string, endKey: string, bonuses: Record<KeyKind, number>, minProminence = 0): Match[] {
  const {keys, keyKinds, entryIndexes, prominence} = nameIndex;
  const matches: Match[] = [];
  const endIndex = findLowerBound(keys, endKey);
  for (let keyIndex = findLowerBound(keys, firstKey); keyIndex < endIndex; keyIndex++) {
    const entryIndex = entryIndexes[keyIndex];
    const kind = KEY_KINDS[keyKinds[keyIndex]];
    if (prominence[entryIndex] >= minProminence) {
      matches.push({entryIndex, score: prominence[entryIndex] + bonuses[kind], isIndirect: kind === 'alternateName' || kind === 'area'});
    }
  }
  return matches;
}

export function findExactMatches(nameIndex: NameIndex, key: string): Match[] {
  return listMatchesInRange(nameIndex, key, key + MIN_CHARACTER, EXACT_BONUS);
}

export function findPrefixMatches(nameIndex: NameIndex, key: string): Match[] {
  return listMatchesInRange(nameIndex, key + MIN_CHARACTER, key + MAX_CHARACTER, PREFIX_BONUS, key.length === 1 ? MIN_PROMINENCE_FOR_ONE_LETTER : 0);
}
