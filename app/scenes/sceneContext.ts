import type {CoreRuntime} from '@veduta/app/runtime/coreRuntime';
import type {SceneFiles} from '@veduta/app/scenes/files';
import type {SceneStores} from '@veduta/app/scenes/sceneStores';

/** What the scene library's operations work on. */
export interface SceneContext extends CoreRuntime {
  stores: SceneStores;
  sceneFiles: SceneFiles;
}
