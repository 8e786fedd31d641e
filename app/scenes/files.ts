import type {ApiClient} from '@veduta/app/network/apiClient';
import {getFilePath} from '@veduta/app/scenes/paths';
import type {SceneRecords} from '@veduta/app/scenes/records';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {Services} from '@veduta/app/services/services';
import {sceneFilesSchema, sceneSchema, type Scene, type SceneFileName} from '@veduta/domain/scene';

const sceneWithFilesSchema = sceneSchema.extend({files: sceneFilesSchema});

export interface SceneFiles {
  /** Resolves to the local URI of the file, after downloading it if it is missing. */
  loadFileUri: (scene: SavedScene, fileName: SceneFileName) => Promise<string>;
  /** Keeps the links of a scene from the server, which saves a request before its download. */
  cacheLinks: (scene: Scene) => void;
  deleteFiles: (scene: SavedScene) => Promise<void>;
}

export function createSceneFiles({api, files, logger}: Pick<Services, 'files' | 'logger'> & {api: ApiClient}, records: SceneRecords): SceneFiles {
  const linksBySceneId = new Map<string, Scene['files']>();
  const pendingLoads = new Map<string, Promise<string>>();

  async function downloadFile(scene: SavedScene, fileName: SceneFileName): Promise<void> {
    const path = getFilePath(scene, fileName);
    const cachedLinks = linksBySceneId.get(scene.id);
    if (cachedLinks) {
      try {
        return await files.downloadFile(api.resolveUrl(cachedLinks[fileName]), path);
      } catch {
        logger.warn(`Downloading ${path} failed. Its link may have expired, so a new one is requested.`);
      }
    }
    const {files: links} = await api.sendRequest({path: `/scenes/${scene.id}`, schema: sceneWithFilesSchema});
    linksBySceneId.set(scene.id, links);
    await files.downloadFile(api.resolveUrl(links[fileName]), path);
  }

  async function findOrDownloadFile(scene: SavedScene, fileName: SceneFileName): Promise<string> {
    const path = getFilePath(scene, fileName);
    const existingUri = files.findFileUri(path);
    if (existingUri) {
      return existingUri;
    }
    await downloadFile(scene, fileName);
    const uri = files.findFileUri(path);
    if (!uri || !records.getState().scenes.some(({id}) => id === scene.id)) {
      await files.deleteFile(path);
      throw new Error(`Scene ${scene.id} was deleted while its ${fileName} was downloading`);
    }
    return uri;
  }

  return {
    loadFileUri(scene, fileName) {
      const path = getFilePath(scene, fileName);
      const load = pendingLoads.get(path) ?? findOrDownloadFile(scene, fileName).finally(() => pendingLoads.delete(path));
      pendingLoads.set(path, load);
      return load;
    },
    cacheLinks: scene => void linksBySceneId.set(scene.id, scene.files),
    async deleteFiles(scene) {
      linksBySceneId.delete(scene.id);
      await Promise.all(sceneFilesSchema.keyof().options.map(fileName => files.deleteFile(getFilePath(scene, fileName))));
    },
  };
}
