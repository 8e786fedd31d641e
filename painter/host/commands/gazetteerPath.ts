import {fileURLToPath} from 'node:url';

/** Commands run as bundles, where the atlas cannot find its data file relative to its own source. */
export function getGazetteerPath(): string {
  return fileURLToPath(import.meta.resolve('@veduta/atlas/dist/gazetteer.bin'));
}
