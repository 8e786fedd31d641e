import {z} from 'zod';

import type {ApiClient} from '@veduta/app/network/apiClient';
import {RequestError} from '@veduta/app/network/requestError';
import type {SceneRecords} from '@veduta/app/scenes/records';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {FilePath, FileRoot, FileStore} from '@veduta/app/services/fileStore';
import type {Logger} from '@veduta/app/services/logger';
import {type Scene, type SceneFileName, sceneFilesSchema} from '@veduta/domain/scene';

/** A download is aborted when it has received no data for this long. */
export const DOWNLOAD_STALL_TIMEOUT_MS = 15_000;

export const FILE_NAMES = sceneFilesSchema.keyof().options;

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
