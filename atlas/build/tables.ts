import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';

import {tsvFormat, tsvParse} from 'd3-dsv';

const DATA_DIRECTORY = join(import.meta.dirname, '../data');

function isCompressed(fileName: string): boolean {
  return fileName.endsWith('.gz');
}

/** Reads a tab-separated table from atlas/data. */
export function readTable<Column extends string>(fileName: string): Record<Column, string>[] {
  const bytes = readFileSync(join(DATA_DIRECTORY, fileName));
  return tsvParse<Column>((isCompressed(fileName) ? gunzipSync(bytes) : bytes).toString());
}

export function writeTable(fileName: string, rows: object[]): void {
  const text = `${tsvFormat(rows)}\n`;
  writeFileSync(join(DATA_DIRECTORY, fileName), isCompressed(fileName) ? gzipSync(text, {level: 9}) : text);
}
