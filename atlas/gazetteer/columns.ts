/** Strings packed into one UTF-8 buffer, which loads without creating a heap object per string. */
export interface StringColumn {
  bytes: Buffer;
  /** The start of each string in `bytes`, then the end of the last one. */
  offsets: Uint32Array;
}

export function buildStringColumn(strings: readonly string[]): StringColumn {
  const offsets = new Uint32Array(strings.length + 1);
  strings.forEach((text, index) => {
    offsets[index + 1] = offsets[index] + Buffer.byteLength(text);
  });
  return {bytes: Buffer.from(strings.join('')), offsets};
}

export function readString({bytes, offsets}: StringColumn, index: number): string {
  return bytes.toString('utf8', offsets[index], offsets[index + 1]);
}

/** A column that stores each distinct value once. */
export interface DictionaryColumn<Value> {
  values: Value[];
  valueIndexes: Uint16Array;
}

const MAX_DICTIONARY_SIZE = 2 ** 16;

/** Rows with equal keys share one value. */
export function buildDictionaryColumn<Value>(rows: readonly Value[], getKey: (value: Value) => string = String): DictionaryColumn<Value> {
  const keys = rows.map(row => getKey(row));
  const valuesByKey = new Map(keys.map((key, index) => [key, rows[index]]));
  if (valuesByKey.size > MAX_DICTIONARY_SIZE) {
    throw new RangeError(`A dictionary column holds at most ${MAX_DICTIONARY_SIZE} distinct values, got ${valuesByKey.size}`);
  }
  const indexesByKey = Object.fromEntries([...valuesByKey.keys()].map((key, index) => [key, index]));
  return {values: [...valuesByKey.values()], valueIndexes: Uint16Array.from(keys, key => indexesByKey[key])};
}

export function readValue<Value>({values, valueIndexes}: DictionaryColumn<Value>, index: number): Value {
  return values[valueIndexes[index]];
}

/** Returns the index of the first string that is not less than `text`, in a column that is sorted by code unit. */
export function findLowerBound(column: StringColumn, text: string): number {
  let low = 0;
  let high = column.offsets.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (readString(column, middle) < text) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
