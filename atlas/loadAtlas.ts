import {readFile} from 'node:fs/promises';
import {deserialize} from 'node:v8';

import type {Atlas} from '@veduta/atlas/atlas';
import {createAtlas} from '@veduta/atlas/createAtlas';
import {GAZETTEER_PATH, type GazetteerData} from '@veduta/atlas/gazetteer/format';
import {Gazetteer} from '@veduta/atlas/gazetteer/gazetteer';

export {GAZETTEER_PATH};

export async function loadGazetteer(gazetteerPath: string = GAZETTEER_PATH): Promise<Gazetteer> {
  const bytes = await readFile(gazetteerPath).catch((cause: unknown) => {
    throw new Error(`Cannot read the gazetteer at ${gazetteerPath}. Build it with "npm run build --workspace atlas".`, {cause});
  });
  return new Gazetteer(deserialize(bytes) as GazetteerData);
}

/** A bundled server passes the path of its own copy of the gazetteer file. */
export async function loadAtlas(gazetteerPath: string = GAZETTEER_PATH): Promise<Atlas> {
  return createAtlas(await loadGazetteer(gazetteerPath));
}
