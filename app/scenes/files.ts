import {z} from 'zod';

import type {ApiClient} from '@veduta/app/network/apiClient';
import {hasErrorCode, RequestError} from '@veduta/app/network/requestError';
import type {SceneRecords} from '@veduta/app/scenes/records';
import {selectPrefetchedScenes, selectRetainedScenes} from '@veduta/app/scenes/rules/fileRetention';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {FilePath, FileRoot, FileStore} from '@veduta/app/services/fileStore';
import type {Logger} from '@veduta/app/services/logger';
import type {PersistedStore} from '@veduta/app/storage/storage';
import {createSerialTask} from '@veduta/app/utils/serialTask';
import {sceneFilesSchema, type Scene, type SceneFileName} from '@veduta/domain/scene';

/** A download is aborted when it has received no data for this long. */
export const DOWNLOAD_STALL_TIMEOUT_MS = 15_000;

const FILE_NAMES = sceneFilesSchema.keyof().options;
const EVICTABLE_FILE_NAMES: SceneFileName[] = ['original', 'preview'];
/** Bounds the requests of one prefetch when the server has lost many files. */
const MAX_RETRIED_FILE_COUNT = 10;

type FileOwner = Pick<SavedScene, 'id' | 'kind'>;

export interface SceneFiles {
  /** Returns null while the file is not on the phone. */
  findFileUri: (scene: FileOwner, fileName: SceneFileName) => string | null;
  /** Resolves to the local URI of the file, after downloading it if it is missing. Rejects with `not_found` if the server lacks the scene. */
  loadFileUri: (scene: SavedScene, fileName: SceneFileName) => Promise<string>;
  /** Calls `listener` when a file of the scene is downloaded or moved. Returns the function that unsubscribes. */
  subscribeToFiles: (sceneId: string, listener: () => void) => () => void;
  /** Keeps the links of a scene from the server, which saves a request before its download. */
  cacheLinks: (scene: Scene) => void;
  moveFile: (scene: FileOwner, fileName: SceneFileName, source: FileRoot, target: FileRoot) => Promise<void>;
  deleteFiles: (scene: FileOwner) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}

interface SceneFilesDependencies {
  api: ApiClient;
  files: FileStore;
  logger: Logger;
  records: SceneRecords;
}

/** Photos and the share sheet take a file's type from its extension. */
export function getFilePath({id, kind}: FileOwner, fileName: SceneFileName, root: FileRoot = 'cache'): FilePath {
  const extension = fileName === 'original' && kind !== 'image' ? 'mp4' : 'jpg';
  return `${root}/scenes/${fileName}/${id}.${extension}`;
}

async function downloadUntilStalled(files: FileStore, url: string, path: FilePath): Promise<void> {
  const controller = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), DOWNLOAD_STALL_TIMEOUT_MS);
  }

  restartStallTimer();
  try {
    await files.downloadFile(url, path, {signal: controller.signal, onProgress: restartStallTimer});
  } finally {
    clearTimeout(stallTimer);
  }
}

export function createSceneFiles({api, files, logger, records}: SceneFilesDependencies): SceneFiles {
  const linksBySceneId = new Map<string, Scene['files']>();
  const pendingDownloads = new Map<FilePath, Promise<string>>();
  const subscriptions = new Set<{sceneId: string; listener: () => void}>();

  function notifySubscribers(scene: FileOwner): void {
    [...subscriptions].filter(({sceneId}) => sceneId === scene.id).forEach(({listener}) => listener());
  }

  function findFileUri(scene: FileOwner, fileName: SceneFileName): string | null {
    return files.findFileUri(getFilePath(scene, fileName, 'cache')) ?? files.findFileUri(getFilePath(scene, fileName, 'documents'));
  }

  async function downloadWithValidLink(scene: FileOwner, fileName: SceneFileName): Promise<void> {
    const path = getFilePath(scene, fileName);
    const cachedLinks = linksBySceneId.get(scene.id);
    if (cachedLinks) {
      try {
        return await downloadUntilStalled(files, api.resolveUrl(cachedLinks[fileName]), path);
      } catch {
        logger.warn(`Downloading ${path} failed. Its link may have expired, so a new one is requested.`);
      }
    }
    const {files: links} = await api.sendRequest({path: `/scenes/${scene.id}`, schema: z.object({files: sceneFilesSchema})});
    linksBySceneId.set(scene.id, links);
    await downloadUntilStalled(files, api.resolveUrl(links[fileName]), path);
  }

  async function downloadFile(scene: FileOwner, fileName: SceneFileName): Promise<string> {
    await downloadWithValidLink(scene, fileName);
    const uri = findFileUri(scene, fileName);
    if (!uri || !records.getState().scenes.some(({id}) => id === scene.id)) {
      await files.deleteFile(getFilePath(scene, fileName));
      throw new Error(`Scene ${scene.id} was deleted while its ${fileName} was downloading`);
    }
    notifySubscribers(scene);
    return uri;
  }

  async function loadFileUri(scene: SavedScene, fileName: SceneFileName): Promise<string> {
    const uri = findFileUri(scene, fileName);
    if (uri) {
      return uri;
    }
    if (scene.isLocalOnly) {
      throw new RequestError('not_found', `Neither the phone nor the server has the ${fileName} of scene ${scene.id}`);
    }
    const path = getFilePath(scene, fileName);
    const download = pendingDownloads.get(path) ?? downloadFile(scene, fileName).finally(() => pendingDownloads.delete(path));
    pendingDownloads.set(path, download);
    return download;
  }

  return {
    findFileUri,
    loadFileUri,
    subscribeToFiles(sceneId, listener) {
      const subscription = {sceneId, listener};
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    cacheLinks: scene => void linksBySceneId.set(scene.id, scene.files),
    async moveFile(scene, fileName, source, target) {
      await files.moveFile(getFilePath(scene, fileName, source), getFilePath(scene, fileName, target));
      notifySubscribers(scene);
    },
    async deleteFiles(scene) {
      linksBySceneId.delete(scene.id);
      const paths = FILE_NAMES.flatMap(fileName => [getFilePath(scene, fileName, 'cache'), getFilePath(scene, fileName, 'documents')]);
      await Promise.all(paths.map(path => files.deleteFile(path)));
    },
    async deleteAllFiles() {
      linksBySceneId.clear();
      await Promise.all([files.deleteDirectory('cache/scenes'), files.deleteDirectory('documents/scenes')]);
    },
  };
}

interface FileMaintenanceDependencies {
  files: FileStore;
  logger: Logger;
  records: SceneRecords;
  sceneFiles: SceneFiles;
  usage: PersistedStore<{openedAtMs: Record<string, number>}>;
}

function listFiles(scenes: SavedScene[], fileNames: SceneFileName[]): {scene: SavedScene; fileName: SceneFileName; cachePath: FilePath}[] {
  return scenes.flatMap(scene => fileNames.map(fileName => ({scene, fileName, cachePath: getFilePath(scene, fileName)})));
}

/** Returns the task that moves each file to its root, evicts past the storage limit, and downloads what must open offline. */
export function createFileMaintenance({files, logger, records, sceneFiles, usage}: FileMaintenanceDependencies): () => Promise<void> {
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
