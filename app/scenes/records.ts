import pLimit from 'p-limit';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import {RECORDS_DIRECTORY} from '@veduta/app/scenes/paths';
import {sortNewestFirst} from '@veduta/app/scenes/rules/gallery';
import {savedSceneSchema, type SavedScene} from '@veduta/app/scenes/schemas';
import type {FilePath} from '@veduta/app/services/fileStore';
import type {Services} from '@veduta/app/services/services';
import type {ReadonlyStore} from '@veduta/app/storage/storage';
import {decodeVersionedJson, encodeVersionedJson} from '@veduta/app/storage/versionedJson';

const SHARD_FORMAT = {version: 1, schema: z.array(savedSceneSchema)};

/** The app opens once this many of the newest records are read. The rest load in the background. */
const INITIAL_RECORD_COUNT = 200;

export interface SceneRecordsState {
  /** Newest first. */
  scenes: SavedScene[];
}

/** The records of done scenes, in one file per month. Thousands of them would not fit in Android's AsyncStorage. */
export interface SceneRecords extends ReadonlyStore<SceneRecordsState> {
  waitUntilLoaded(): Promise<SavedScene[]>;
  updateRecords(changes: {added?: SavedScene[]; removedIds?: string[]}): Promise<void>;
}

function getShardName(scene: SavedScene): string {
  return `${scene.createdAt.slice(0, 'YYYY-MM'.length)}.json`;
}

/** `onRecordsLost` is called when a file is unreadable, so that the caller can fetch its records again. */
export async function openSceneRecords({files, logger}: Pick<Services, 'files' | 'logger'>, onRecordsLost: () => Promise<void>): Promise<SceneRecords> {
  const unreadShardNames = (await files.listFileNames(RECORDS_DIRECTORY)).sort();
  const runExclusively = pLimit(1);

  async function readShard(path: FilePath): Promise<SavedScene[]> {
    try {
      return decodeVersionedJson(SHARD_FORMAT, await files.readText(path));
    } catch (error) {
      logger.error(`The scene records in ${path} are unreadable`, error);
      await onRecordsLost();
      return [];
    }
  }

  async function readNewestShards(minRecordCount: number): Promise<SavedScene[]> {
    const scenes: SavedScene[] = [];
    while (unreadShardNames.length > 0 && scenes.length < minRecordCount) {
      scenes.push(...(await readShard(`${RECORDS_DIRECTORY}/${unreadShardNames.pop()}`)));
    }
    return scenes;
  }

  function writeShard(shardName: string, allScenes: SavedScene[]): Promise<void> {
    const path: FilePath = `${RECORDS_DIRECTORY}/${shardName}`;
    const scenes = allScenes.filter(scene => getShardName(scene) === shardName);
    return scenes.length === 0 ? files.deleteFile(path) : files.writeText(path, encodeVersionedJson(SHARD_FORMAT, scenes));
  }

  const newestScenes = sortNewestFirst(await readNewestShards(INITIAL_RECORD_COUNT));
  const {setState, ...store} = createStore<SceneRecordsState>(() => ({scenes: newestScenes}));
  const loadPromise = runExclusively(async () => setState({scenes: sortNewestFirst([...newestScenes, ...(await readNewestShards(Infinity))])}));

  return {
    ...store,
    waitUntilLoaded: () => loadPromise.then(() => store.getState().scenes),
    updateRecords: ({added = [], removedIds = []}) =>
      runExclusively(async () => {
        const outdatedIds = new Set([...removedIds, ...added.map(scene => scene.id)]);
        const previousScenes = store.getState().scenes;
        const changedScenes = [...added, ...previousScenes.filter(scene => outdatedIds.has(scene.id))];
        if (changedScenes.length === 0) {
          return;
        }
        const scenes = sortNewestFirst([...added, ...previousScenes.filter(scene => !outdatedIds.has(scene.id))]);
        for (const shardName of new Set(changedScenes.map(getShardName))) {
          await writeShard(shardName, scenes);
        }
        setState({scenes});
      }),
  };
}
