import {readdir, writeFile} from 'node:fs/promises';
import {join, parse} from 'node:path';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

/**
 * Writes the `index.ts` of `directory` and of each directory below it. A module `valueDepth` levels down exports one value under its
 * own name; any module above that level is exported as a namespace.
 */
async function writeIndex(directory: string, valueDepth: number, includesFiles: boolean): Promise<void> {
  const entries = await readdir(join(ROOT_DIRECTORY, directory), {withFileTypes: true});
  const modules = entries.filter(entry => entry.isDirectory() || (includesFiles && entry.name.endsWith('.ts') && entry.name !== 'index.ts'));
  const names = modules.map(entry => parse(entry.name).name).sort();
  const lines = names.map(name => `export ${valueDepth === 1 ? `{${name}}` : `* as ${name}`} from '@veduta/${directory}/${name}';\n`);
  await writeFile(join(ROOT_DIRECTORY, directory, 'index.ts'), lines.join(''));
  for (const subdirectory of modules.filter(entry => entry.isDirectory())) {
    await writeIndex(`${directory}/${subdirectory.name}`, valueDepth - 1, true);
  }
}

await writeIndex('atlas/cities', 2, false);
await writeIndex('painter/models/landmarks', 3, false);
