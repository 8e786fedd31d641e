import pLimit from 'p-limit';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import {sortNewestFirst} from '@veduta/app/scenes/rules/gallery';
import {type SavedScene, savedSceneSchema} from '@veduta/app/scenes/schemas';
import type {FileStore} from '@veduta/app/services/fileStore';
import type {Logger} from '@veduta/app/services/logger';
import type {ReadonlyStore} from '@veduta/app/storage/storage';
import {decodeVersionedJson, encodeVersionedJson} from '@veduta/app/storage/versionedJson';
import {getRelease1Crops} from '@veduta/domain/framing';

const RECORDS_DIRECTORY = 'documents/scenes/records';

const version1ShardSchema = z.array(savedSceneSchema.omit({crops: true}));

const SHARD_FORMAT = {
  version: 2,
  schema: z.array(savedSceneSchema),
  migrateData: (data: unknown) => version1ShardSchema.parse(data).map(scene => ({...scene, crops: getRelease1Crops(scene)})),
};

/** The app opens once this many of the newest records are read. The rest load in the background. */
const INITIAL_RECORD_COUNT = 200;

export interface SceneRecordsState {
  /** Newest first. */
  scenes: SavedScene[];
}

/** The records of done scenes, in one file per month. Thousands of them would not fit in Android's AsyncStorage. */
export interface SceneRecords extends ReadonlyStore<SceneRecordsState> {
  /** Rejects if reading a file fails. The next call reads it again. */
  waitUntilLoaded(): Promise<SavedScene[]>;
  /** A record in `added` replaces any record with its id. */
  updateRecords(changes: {added?: SavedScene[]; removedIds?: string[]}): Promise<void>;
  /** Replaces each record that `transformRecord` does not return unchanged. No other change can come between the read and the write. */
  transformRecords(transformRecord: (scene: SavedScene) => SavedScene): Promise<void>;
  /** Also deletes the files that have not been read. */
  deleteAllRecords(): Promise<void>;
}

interface SceneRecordsDependencies {
  files: FileStore;
  logger: Logger;
  /** Called when a file is corrupt, so that the caller can fetch its records again. */
  onRecordsLost: () => Promise<void>;
}

function getShardName(scene: SavedScene): string {
  return `${scene.createdAt.slice(0, 'YYYY-MM'.length)}.json`;
}

export async function openSceneRecords({files, logger, onRecordsLost}: SceneRecordsDependencies): Promise<SceneRecords> {
  let unreadShardNames = (await files.listFileNames(RECORDS_DIRECTORY)).sort().reverse();
  const runExclusively = pLimit(1);
  const {setState, ...store} = createStore<SceneRecordsState>(() => ({scenes: []}));

  async function readShard(shardName: string): Promise<SavedScene[]> {
    const text = await files.readText(`${RECORDS_DIRECTORY}/${shardName}`);
    try {
      return decodeVersionedJson(SHARD_FORMAT, text);
    } catch (error) {
      logger.error(`The scene records in ${shardName} are corrupt`, error);
      await onRecordsLost();
      return [];
    }
  }

  async function loadNewestShards(minRecordCount: number): Promise<void> {
    const shardNames = [...unreadShardNames];
    const scenes: SavedScene[] = [];
    while (shardNames.length > 0 && scenes.length < minRecordCount) {
      scenes.push(...(await readShard(shardNames[0])));
      shardNames.shift();
    }
    unreadShardNames = shardNames;
    if (scenes.length > 0) {
      setState(state => ({scenes: sortNewestFirst([...state.scenes, ...scenes])}));
    }
  }

  async function loadAllRecords(): Promise<SavedScene[]> {
    await loadNewestShards(Infinity);
    return store.getState().scenes;
  }

  function writeShard(shardName: string, allScenes: SavedScene[]): Promise<void> {
    const path = `${RECORDS_DIRECTORY}/${shardName}` as const;
    const scenes = allScenes.filter(scene => getShardName(scene) === shardName);
    return scenes.length === 0 ? files.deleteFile(path) : files.writeText(path, encodeVersionedJson(SHARD_FORMAT, scenes));
  }

  async function storeRecords(scenes: SavedScene[], changedScenes: SavedScene[]): Promise<void> {
    if (changedScenes.length === 0) {
      return;
    }
    for (const shardName of new Set(changedScenes.map(getShardName))) {
      await writeShard(shardName, scenes);
    }
    setState({scenes});
  }

  await loadNewestShards(INITIAL_RECORD_COUNT);
  runExclusively(loadAllRecords).catch((error: unknown) => logger.warn('Loading the older scene records failed', error));

  return {
    ...store,
    waitUntilLoaded: () => runExclusively(loadAllRecords),
    updateRecords: ({added = [], removedIds = []}) =>
      runExclusively(async () => {
        const previousScenes = await loadAllRecords();
        const previousIds = new Set(previousScenes.map(scene => scene.id));
        const newScenes = added.filter(scene => !previousIds.has(scene.id));
        // A Map keeps the first position and the last value of a key, so a replaced record keeps its order among those of the same second.
        const sceneById = new Map([...newScenes, ...previousScenes, ...added].map(scene => [scene.id, scene]));
        removedIds.forEach(id => sceneById.delete(id));
        const removedScenes = previousScenes.filter(scene => !sceneById.has(scene.id));
        await storeRecords(sortNewestFirst([...sceneById.values()]), [...added, ...removedScenes]);
      }),
    transformRecords: transformRecord =>
      runExclusively(async () => {
        const previousScenes = await loadAllRecords();
        const scenes = previousScenes.map(transformRecord);
        const changedScenes = scenes.filter((scene, index) => scene !== previousScenes[index]);
        await storeRecords(scenes, changedScenes);
      }),
    deleteAllRecords: () =>
      runExclusively(async () => {
        await files.deleteDirectory(RECORDS_DIRECTORY);
        unreadShardNames = [];
        setState({scenes: []});
      }),
  };
}
