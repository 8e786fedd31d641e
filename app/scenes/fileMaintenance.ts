import type {ApiClient} from '@veduta/app/network/apiClient';
import {hasErrorCode} from '@veduta/app/network/requestError';
import {createFileCheck} from '@veduta/app/scenes/fileCheck';
import {FILE_NAMES, getFilePath, type SceneFiles} from '@veduta/app/scenes/files';
import type {SceneRecords} from '@veduta/app/scenes/records';
import {selectPrefetchedScenes, selectRetainedScenes} from '@veduta/app/scenes/rules/fileRetention';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {FilePath, FileRoot, FileStore} from '@veduta/app/services/fileStore';
import type {Logger} from '@veduta/app/services/logger';
import type {PersistedStore} from '@veduta/app/storage/storage';
import {createSerialTask} from '@veduta/app/utils/serialTask';
import type {SceneFileName} from '@veduta/domain/scene';

const EVICTABLE_FILE_NAMES: SceneFileName[] = ['original', 'preview'];
/** Bounds the requests of one prefetch when the server has lost many files. */
const MAX_RETRIED_FILE_COUNT = 10;

interface FileMaintenanceDependencies {
  api: ApiClient;
  files: FileStore;
  logger: Logger;
  records: SceneRecords;
  sceneFiles: SceneFiles;
  usage: PersistedStore<{openedAtMs: Record<string, number>}>;
}

function listFiles(scenes: SavedScene[], fileNames: SceneFileName[]): {scene: SavedScene; fileName: SceneFileName; cachePath: FilePath}[] {
  return scenes.flatMap(scene => fileNames.map(fileName => ({scene, fileName, cachePath: getFilePath(scene, fileName)})));
}

function listScenesWithFiles(scenes: SavedScene[], root: FileRoot, storedPaths: Set<FilePath>): SavedScene[] {
  return scenes.filter(scene => FILE_NAMES.some(fileName => storedPaths.has(getFilePath(scene, fileName, root))));
}

/** Returns the task that moves each file to its root, evicts past the storage limit, and downloads what must open offline. */
export function createFileMaintenance({api, files, logger, records, sceneFiles, usage}: FileMaintenanceDependencies): () => Promise<void> {
  /** The paths whose last prefetch failed, the least recent first. */
  const failedPaths = new Set<FilePath>();
  const listIntactIds = createFileCheck(api, logger);

  async function listStoredPaths(root: FileRoot, fileNames: SceneFileName[]): Promise<Set<FilePath>> {
    const paths = new Set<FilePath>();
    for (const fileName of fileNames) {
      const directory = `${root}/scenes/${fileName}` as const;
      (await files.listFileNames(directory)).forEach(name => paths.add(`${directory}/${name}`));
    }
    return paths;
  }

  async function moveFiles(scenes: SavedScene[], source: FileRoot, target: FileRoot): Promise<void> {
    const sourcePaths = await listStoredPaths(source, FILE_NAMES);
    for (const {scene, fileName} of listFiles(scenes, FILE_NAMES)) {
      if (sourcePaths.has(getFilePath(scene, fileName, source))) {
        await sceneFiles.moveFile(scene, fileName, source, target);
      }
    }
  }

  function listExcessScenes(): SavedScene[] {
    const {scenes} = records.getState();
    const retainedScenes = new Set(selectRetainedScenes(scenes, usage.getState().openedAtMs));
    return scenes.filter(scene => !retainedScenes.has(scene));
  }

  /** Deletes the originals and previews that have no record, or that exceed the storage limit and belong to `intactIds`. Thumbnails stay. */
  async function evictFiles(intactIds: Set<string>): Promise<void> {
    // Listed before the records are read, so that a scene that arrives meanwhile keeps its file.
    const storedPaths = await listStoredPaths('cache', EVICTABLE_FILE_NAMES);
    const excessScenes = new Set(listExcessScenes());
    const keptScenes = records.getState().scenes.filter(scene => !(excessScenes.has(scene) && intactIds.has(scene.id)));
    const keptIds = new Set(keptScenes.map(scene => scene.id));
    const keptPaths = new Set(listFiles(keptScenes, EVICTABLE_FILE_NAMES).map(file => file.cachePath));
    await usage.updateState(({openedAtMs}) => ({openedAtMs: Object.fromEntries(Object.entries(openedAtMs).filter(([id]) => keptIds.has(id)))}));
    await Promise.all([...storedPaths].filter(path => !keptPaths.has(path)).map(path => files.deleteFile(path)));
  }

  /** A file leaves the phone, or its backup, only once the server has confirmed its own copy. Without that, it moves into the backup. */
  async function arrangeFiles(serverScenes: SavedScene[], localOnlyScenes: SavedScene[]): Promise<void> {
    const backedUpScenes = listScenesWithFiles(serverScenes, 'documents', await listStoredPaths('documents', FILE_NAMES));
    const evictableScenes = listScenesWithFiles(listExcessScenes(), 'cache', await listStoredPaths('cache', EVICTABLE_FILE_NAMES));
    const intactIds = await listIntactIds([...backedUpScenes, ...evictableScenes].map(scene => scene.id));
    const unconfirmedScenes = [...localOnlyScenes, ...evictableScenes.filter(scene => !intactIds.has(scene.id))];
    const confirmedScenes = backedUpScenes.filter(scene => intactIds.has(scene.id));
    await moveFiles(unconfirmedScenes, 'cache', 'documents');
    await moveFiles(confirmedScenes, 'documents', 'cache');
    await evictFiles(intactIds);
  }

  /** Files that failed before come last, so that they delay no others. */
  async function listMissingFiles(scenes: SavedScene[]): Promise<ReturnType<typeof listFiles>> {
    const storedPaths = await listStoredPaths('cache', FILE_NAMES);
    const offlineFiles = [...listFiles(selectPrefetchedScenes(scenes, usage.getState().openedAtMs), EVICTABLE_FILE_NAMES), ...listFiles(scenes, ['thumbnail'])];
    const missingFiles = offlineFiles.filter(file => !storedPaths.has(file.cachePath));
    const missingFileByPath = new Map(missingFiles.map(file => [file.cachePath, file]));
    const failedFiles = [...failedPaths].flatMap(path => missingFileByPath.get(path) ?? []);
    return [...missingFiles.filter(file => !failedPaths.has(file.cachePath)), ...failedFiles.slice(0, MAX_RETRIED_FILE_COUNT)];
  }

  /** Rejects only when no other download could succeed either. */
  async function prefetchFile(scene: SavedScene, fileName: SceneFileName): Promise<void> {
    const path = getFilePath(scene, fileName);
    failedPaths.delete(path);
    try {
      await sceneFiles.loadFileUri(scene, fileName);
    } catch (error) {
      if (hasErrorCode(error, 'unreachable', 'rate_limited')) {
        throw error;
      }
      failedPaths.add(path);
      // The error is left out, because it may hold a signed link.
      logger.warn(`Prefetching ${path} failed`);
    }
  }

  return createSerialTask(async () => {
    const scenes = await records.waitUntilLoaded();
    const localOnlyScenes = scenes.filter(scene => scene.isLocalOnly);
    const serverScenes = scenes.filter(scene => !scene.isLocalOnly);
    await arrangeFiles(serverScenes, localOnlyScenes);
    for (const {scene, fileName} of await listMissingFiles(serverScenes)) {
      // A change of the records outdates the list, and the sync that follows it starts a new run.
      if (records.getState().scenes !== scenes) {
        return;
      }
      await prefetchFile(scene, fileName);
    }
  });
}
