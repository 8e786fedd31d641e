import type {ApiClient} from '@veduta/app/network/apiClient';
import type {SceneFiles} from '@veduta/app/scenes/files';
import type {SceneStores} from '@veduta/app/scenes/sceneStores';
import type {Services} from '@veduta/app/services/services';
import type {Storage} from '@veduta/app/storage/storage';

export interface SceneLibraryDependencies extends Pick<Services, 'clock' | 'files' | 'logger'> {
  api: ApiClient;
  storage: Storage;
}

/** What the scene library's operations work on. */
export interface SceneContext extends SceneLibraryDependencies {
  stores: SceneStores;
  sceneFiles: SceneFiles;
}
