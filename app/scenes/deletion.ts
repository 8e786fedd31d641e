import {randomUUID} from 'expo-crypto';
import {z} from 'zod';

import {hasErrorCode} from '@veduta/app/network/requestError';
import {removeLocalScenes} from '@veduta/app/scenes/applyChanges';
import {SCENES_DIRECTORY} from '@veduta/app/scenes/paths';
import type {SceneContext} from '@veduta/app/scenes/sceneContext';

/** Deletes a scene on the phone. `sendPendingDeletes` deletes it on the server. */
export async function deleteScene(context: SceneContext, sceneId: string): Promise<void> {
  await context.stores.sync.updateState(({pendingDeleteIds}) => ({pendingDeleteIds: [...pendingDeleteIds, sceneId]}));
  await removeLocalScenes(context, [sceneId]);
}

export async function sendPendingDeletes({api, stores}: SceneContext): Promise<void> {
  for (const sceneId of stores.sync.getState().pendingDeleteIds) {
    try {
      await api.sendRequest({method: 'DELETE', path: `/scenes/${sceneId}`, schema: z.unknown()});
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
    await stores.sync.updateState(({pendingDeleteIds}) => ({pendingDeleteIds: pendingDeleteIds.filter(id => id !== sceneId)}));
  }
}

/** Deletes every scene on the phone. `sendPendingPurge` deletes them on the server. */
export async function purgeScenes({files, stores}: SceneContext): Promise<void> {
  await stores.purge.updateState({pendingPurgeId: randomUUID()});
  await stores.jobs.updateState({jobs: []});
  const scenes = await stores.records.waitUntilLoaded();
  await stores.records.updateRecords({removedIds: scenes.map(scene => scene.id)});
  await files.deleteDirectory(SCENES_DIRECTORY);
}

export async function sendPendingPurge({api, stores}: SceneContext): Promise<void> {
  const {pendingPurgeId} = stores.purge.getState();
  if (pendingPurgeId !== null) {
    await api.sendRequest({method: 'POST', path: '/purge', body: {id: pendingPurgeId}, schema: z.unknown()});
    await stores.purge.updateState({pendingPurgeId: null});
  }
}
