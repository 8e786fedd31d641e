import {hasErrorCode} from '@veduta/app/network/requestError';
import {FILE_NAMES, getFilePath} from '@veduta/app/scenes/files';
import {selectPrefetchedScenes, selectRetainedScenes} from '@veduta/app/scenes/rules/fileRetention';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {SceneState} from '@veduta/app/scenes/state';
import type {FilePath, FileRoot, FileStore} from '@veduta/app/services/fileStore';
import type {Logger} from '@veduta/app/services/logger';
import {createSerialTask} from '@veduta/app/utils/serialTask';
import type {SceneFileName} from '@veduta/domain/scene';

const EVICTABLE_FILE_NAMES: SceneFileName[] = ['original', 'preview'];
/** Bounds the requests of one prefetch when the server has lost many files. */
const MAX_RETRIED_FILE_COUNT = 10;

interface FileMaintenanceDependencies {
  files: FileStore;
  logger: Logger;
  state: Pick<SceneState, 'records' | 'sceneFiles' | 'usage'>;
}

function listFiles(scenes: SavedScene[], fileNames: SceneFileName[]): {scene: SavedScene; fileName: SceneFileName; cachePath: FilePath}[] {
  return scenes.flatMap(scene => fileNames.map(fileName => ({scene, fileName, cachePath: getFilePath(scene, fileName)})));
}

/** Returns the task that moves each file to its root, evicts past the storage limit, and downloads what must open offline. */
export function createFileMaintenance({files, logger, state: {records, sceneFiles, usage}}: FileMaintenanceDependencies): () => Promise<void> {
  /** The paths whose last prefetch failed, the least recent first. */
  const failedPaths = new Set<FilePath>();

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

  /** Deletes the originals and previews that exceed the storage limit. Thumbnails stay. */
  async function evictFiles(): Promise<void> {
    // Listed before the records are read, so that a scene that arrives meanwhile keeps its file.
    const storedPaths = await listStoredPaths('cache', EVICTABLE_FILE_NAMES);
    const retainedScenes = selectRetainedScenes(await records.waitUntilLoaded(), usage.getState().openedAtMs);
    const retainedIds = new Set(retainedScenes.map(scene => scene.id));
    const retainedPaths = new Set(listFiles(retainedScenes, EVICTABLE_FILE_NAMES).map(file => file.cachePath));
    await usage.updateState(({openedAtMs}) => ({openedAtMs: Object.fromEntries(Object.entries(openedAtMs).filter(([id]) => retainedIds.has(id)))}));
    await Promise.all([...storedPaths].filter(path => !retainedPaths.has(path)).map(path => files.deleteFile(path)));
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
    // Only a file that cannot be downloaded again belongs in the phone's backup.
    await moveFiles(localOnlyScenes, 'cache', 'documents');
    await moveFiles(serverScenes, 'documents', 'cache');
    await evictFiles();
    for (const {scene, fileName} of await listMissingFiles(serverScenes)) {
      // A change of the records outdates the list, and the sync that follows it starts a new run.
      if (records.getState().scenes !== scenes) {
        return;
      }
      await prefetchFile(scene, fileName);
    }
  });
}
