import {findLowerBound, type StringColumn} from '@veduta/atlas/gazetteer/columns';

/** A `code` is an airport's. An `area` key is the name of a country or region, which leads to its main city. */
export const KEY_KINDS = ['name', 'code', 'shortName', 'alternateName', 'area'] as const;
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
  /** The kind of the key that equals the text. Absent for a prefix or a typo. */
  exactKind?: KeyKind;
}

const EXACT_BONUS: Record<KeyKind, number> = {name: 3, code: 3.4, shortName: 2.5, alternateName: 1.9, area: 1};
const PREFIX_BONUS: Record<KeyKind, number> = {name: 1.3, code: -2.5, shortName: 0, alternateName: -1, area: -2.5};
/** An entry can match by dozens of its names, so this is well above the number of results shown. */
const MAX_RANKED_MATCHES = 200;
/** Sort below and above every character of a key. */
const MIN_CHARACTER = '\u0000';
const MAX_CHARACTER = '\uffff';

/** Returns the best `maxCount` matches, best first. */
export function selectBestMatches(matches: Match[], maxCount = MAX_RANKED_MATCHES): Match[] {
  return [...matches].sort((first, second) => second.score - first.score || first.entryIndex - second.entryIndex).slice(0, maxCount);
}

/** Lists at least the best `minCount` matches. A short prefix starts tens of thousands of keys, so the others are skipped where possible. */
function listMatchesInRange(nameIndex: NameIndex, firstKey: string, endKey: string, bonuses: Record<KeyKind, number>, minCount: number): Match[] {
  const {keys, keyKinds, entryIndexes, prominence} = nameIndex;
  const bonusesByKindIndex = KEY_KINDS.map(kind => bonuses[kind]);
  const endIndex = findLowerBound(keys, endKey);
  let matches: Match[] = [];
  let minScore = -Infinity;
  for (let keyIndex = findLowerBound(keys, firstKey); keyIndex < endIndex; keyIndex++) {
    const entryIndex = entryIndexes[keyIndex];
    const score = prominence[entryIndex] + bonusesByKindIndex[keyKinds[keyIndex]];
    if (score < minScore) {
      continue;
    }
    const kind = KEY_KINDS[keyKinds[keyIndex]];
    matches.push({entryIndex, score, isIndirect: kind === 'alternateName' || kind === 'area', exactKind: bonuses === EXACT_BONUS ? kind : undefined});
    if (matches.length === 2 * minCount) {
      matches = selectBestMatches(matches, minCount);
      minScore = matches[minCount - 1].score;
    }
  }
  return matches;
}

/** Finds every namesake, because a qualifier may select the least prominent one. */
export function findExactMatches(nameIndex: NameIndex, key: string): Match[] {
  return listMatchesInRange(nameIndex, key, key + MIN_CHARACTER, EXACT_BONUS, Infinity);
}

export function findPrefixMatches(nameIndex: NameIndex, key: string): Match[] {
  return listMatchesInRange(nameIndex, key + MIN_CHARACTER, key + MAX_CHARACTER, PREFIX_BONUS, MAX_RANKED_MATCHES);
}
