import {group} from 'd3-array';

import {buildStringColumn} from '@veduta/atlas/gazetteer/columns';
import type {Entry} from '@veduta/atlas/gazetteer/gazetteer';
import {KEY_KINDS, type KeyKind, type NameIndex, type TypoCandidates} from '@veduta/atlas/search/nameIndex';
import {getLetterMask} from '@veduta/atlas/search/typos';

/** An entry together with what only the name index needs. */
export interface SearchableEntry extends Entry {
  prominence: number;
  keys: Partial<Record<KeyKind, string[]>>;
}

/** Maps each search key of an entry to the strongest kind of name that has it. */
function listEntryKeys({keys}: SearchableEntry): Map<string, KeyKind> {
  return new Map(KEY_KINDS.toReversed().flatMap(kind => (keys[kind] ?? []).filter(key => key !== '').map(key => [key, kind] as const)));
}

function groupTypoCandidates(rows: {key: string; kind: KeyKind}[]): Map<number, TypoCandidates> {
  const nameIndexes = [...rows.keys()].filter(index => rows[index].kind === 'name');
  const candidatesByLength = new Map<number, TypoCandidates>();
  for (const [length, keyIndexes] of group(nameIndexes, index => rows[index].key.length)) {
    candidatesByLength.set(length, {keyIndexes: new Uint32Array(keyIndexes), letterMasks: new Uint32Array(keyIndexes.map(index => getLetterMask(rows[index].key)))});
  }
  return candidatesByLength;
}

export function buildNameIndex(entries: SearchableEntry[]): NameIndex {
  const rows = entries
    .filter(entry => !entry.isHidden)
    .flatMap(entry => [...listEntryKeys(entry)].map(([key, kind]) => ({key, kind, entryIndex: entry.index})))
    .sort((first, second) => (first.key < second.key ? -1 : 1));
  return {
    keys: buildStringColumn(rows.map(row => row.key)),
    keyKinds: new Uint8Array(rows.map(row => KEY_KINDS.indexOf(row.kind))),
    entryIndexes: new Uint32Array(rows.map(row => row.entryIndex)),
    typoCandidatesByLength: groupTypoCandidates(rows),
    prominence: new Float32Array(entries.map(entry => entry.prominence)),
  };
}
